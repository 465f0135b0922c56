import { randomBytes } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { signUpSchema } from '@meal-prep/core/account/credentials';
import { resetPassword } from '../accounts/users';
import { OperatorError } from '../errors';
import { withDatabase, type Settings } from '../settings';

/** A password is never an argument, which the shell's history and the process list would show. */
export async function setNewPassword(
  settings: Settings,
  email: string,
  fromStdin: boolean
): Promise<void> {
  const password = fromStdin
    ? (await text(process.stdin)).replace(/\r?\n$/, '')
    : randomBytes(12).toString('base64url');
  const { data, error } = signUpSchema.safeParse({ email, password });
  if (error) throw new OperatorError(`${error.issues[0].path.join()}: ${error.issues[0].message}.`);
  if (!(await withDatabase(settings, (db) => resetPassword(db, data)))) {
    throw new OperatorError(`There is no account for ${data.email}.`);
  }
  console.log(`${data.email} is signed out everywhere, and has a new password.`);
  if (!fromStdin) console.log(password);
}
