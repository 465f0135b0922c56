import { argon2id, hash, verify } from 'argon2';

/** OWASP's setting for Argon2id. Four at once, which is Node's pool, take 76 MB. */
const COST = { type: argon2id, memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 } as const;

/** Keyboards differ in how they compose one accented letter. */
const asTyped = (password: string): string => password.normalize('NFKC');

export const hashPassword = (password: string): Promise<string> => hash(asTyped(password), COST);

/** Takes as long for an unknown address as for a wrong password. */
export async function passwordMatches(password: string, stored?: string): Promise<boolean> {
  if (stored) return verify(stored, asTyped(password));
  await hashPassword(password);
  return false;
}
