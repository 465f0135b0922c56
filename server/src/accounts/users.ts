import { randomUUID } from 'node:crypto';
import type { Credentials, Session } from '@meal-prep/core/account/credentials';
import { newMark } from '../database/mark';
import type { Database } from '../database/schema';
import { hashPassword, passwordMatches } from './passwords';
import { issueToken } from './tokens';

/** Gives nothing when the address is taken. */
export function createUser(
  db: Database,
  email: string,
  passwordHash: string,
  now: number
): Promise<Session | undefined> {
  const userId = randomUUID();
  const start = { revision: 0, mark: newMark() };
  return db.transaction().execute(async (trx) => {
    const user = { id: userId, email, password_hash: passwordHash, created_at: now };
    const created = await trx
      .insertInto('users')
      .values({ ...user, ...start, record_count: 0, record_bytes: 0 })
      .onConflict((conflict) => conflict.column('email').doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!created) return undefined;
    await trx
      .insertInto('record_revisions')
      .values({ user_id: userId, ...start })
      .execute();
    return { token: await issueToken(trx, userId, now), userId, email };
  });
}

export async function signIn(
  db: Database,
  { email, password }: Credentials,
  now: number
): Promise<Session | undefined> {
  const user = await db
    .selectFrom('users')
    .select(['id', 'password_hash'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!(await passwordMatches(password, user?.password_hash)) || !user) return undefined;

  return db.transaction().execute(async (trx) => {
    // Locks the user, and finds nobody if a reset or a deletion came while the password was checked.
    const unchanged = await trx
      .updateTable('users')
      .set({ email })
      .where('id', '=', user.id)
      .where('password_hash', '=', user.password_hash)
      .returning('id')
      .executeTakeFirst();
    return unchanged && { token: await issueToken(trx, user.id, now), userId: user.id, email };
  });
}

/** Signs the user out everywhere too. Gives false when there is no such user. */
export async function resetPassword(db: Database, credentials: Credentials): Promise<boolean> {
  const password_hash = await hashPassword(credentials.password);
  return db.transaction().execute(async (trx) => {
    const user = await trx
      .updateTable('users')
      .set({ password_hash })
      .where('email', '=', credentials.email)
      .returning('id')
      .executeTakeFirst();
    if (user) await trx.deleteFrom('tokens').where('user_id', '=', user.id).execute();
    return user !== undefined;
  });
}

/** The user's tokens and records go with them, by their foreign keys. */
export async function deleteUser(db: Database, userId: string): Promise<void> {
  await db.deleteFrom('users').where('id', '=', userId).execute();
}
