import { createHash, randomBytes } from 'node:crypto';
import type { Database } from '../database/schema';

const DAY_MS = 86_400_000;
/** Counted from its last use, to the nearest day. */
export const TOKEN_LIFE_MS = 90 * DAY_MS;

/** The owner of a token, and where their records stood when the call began. */
export interface Caller {
  userId: string;
  revision: number;
  mark: string;
  tokenHash: string;
}

const hashOf = (token: string): string => createHash('sha256').update(token).digest('base64url');

export async function issueToken(db: Database, userId: string, now: number): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .deleteFrom('tokens')
    .where('user_id', '=', userId)
    .where('expires_at', '<=', now)
    .execute();
  await db
    .insertInto('tokens')
    .values({ hash: hashOf(token), user_id: userId, expires_at: now + TOKEN_LIFE_MS })
    .execute();
  return token;
}

export async function findCaller(
  db: Database,
  token: string,
  now: number
): Promise<Caller | undefined> {
  const tokenHash = hashOf(token);
  const found = await db
    .selectFrom('tokens')
    .innerJoin('users', 'users.id', 'tokens.user_id')
    .select(['user_id', 'expires_at', 'revision', 'mark'])
    .where('hash', '=', tokenHash)
    .executeTakeFirst();
  if (!found || found.expires_at <= now) return undefined;

  const expires_at = now + TOKEN_LIFE_MS;
  if (expires_at - found.expires_at > DAY_MS) {
    await db.updateTable('tokens').set({ expires_at }).where('hash', '=', tokenHash).execute();
  }
  return { userId: found.user_id, revision: found.revision, mark: found.mark, tokenHash };
}

export async function revokeToken(db: Database, { tokenHash }: Caller): Promise<void> {
  await db.deleteFrom('tokens').where('hash', '=', tokenHash).execute();
}
