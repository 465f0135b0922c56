import { accessSync, constants, mkdirSync } from 'node:fs';
import { resolve } from 'node:path';
import envPaths from 'env-paths';
import pickBy from 'lodash/pickBy';
import * as z from 'zod/mini';
import { openDatabase, sqliteFile } from './database/open';
import type { Database } from './database/schema';
import { OperatorError, reasonOf } from './errors';
import { DEFAULT_RATE_LIMITS, type RateLimits } from './http/rateLimits';

const wholeNumber = (max: number, fallback: number) => {
  const error = `must be a whole number from 0 to ${max}`;
  const number = z.pipe(z.string().check(z.regex(/^\d+$/, error)), z.transform(Number));
  return z._default(number.check(z.refine((value) => value <= max, error)), fallback);
};

const isAddress = (text: string): boolean =>
  z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]).safeParse(text).success ||
  ['loopback', 'linklocal', 'uniquelocal'].includes(text);

const environmentSchema = z.object({
  PORT: wholeNumber(65_535, 3000),
  HOST: z._default(z.string(), '127.0.0.1'),
  DATA_DIR: z._default(z.string(), envPaths('meal-prep-recipe', { suffix: '' }).data),
  DATABASE_URL: z.optional(
    z.string().check(z.regex(/^postgres(ql)?:\/\//, 'must begin with postgres://'))
  ),
  TRUST_PROXY: z.optional(
    z
      .string()
      .check(
        z.refine(
          (list) => list.split(',').every((text) => isAddress(text.trim())),
          "must list your proxies' addresses or ranges, such as 127.0.0.1,10.0.0.0/8"
        )
      )
  ),
  RATE_LIMIT: wholeNumber(1e9, DEFAULT_RATE_LIMITS.publicCalls),
  SIGN_IN_RATE_LIMIT: wholeNumber(1e9, DEFAULT_RATE_LIMITS.signIn),
});

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl?: string;
  trustProxy?: string;
  rateLimits: RateLimits;
}

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  // An empty variable is an unset one.
  const { data, error } = environmentSchema.safeParse(pickBy(environment));
  if (error) throw new OperatorError(`${error.issues[0].path.join()} ${error.issues[0].message}.`);
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    trustProxy: data.TRUST_PROXY,
    rateLimits: { publicCalls: data.RATE_LIMIT, signIn: data.SIGN_IN_RATE_LIMIT },
  };
}

/** Makes the data folder too, which holds drawn pictures whichever database is used. */
export function openConfiguredDatabase({ dataDir, databaseUrl }: Settings): Promise<Database> {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    accessSync(dataDir, constants.W_OK);
  } catch (error) {
    throw new OperatorError(
      `Cannot write to the data folder ${dataDir} (${reasonOf(error)}). Set DATA_DIR to another.`
    );
  }
  return openDatabase(databaseUrl ? { url: databaseUrl } : { file: sqliteFile(dataDir) });
}

export async function withDatabase<T>(
  settings: Settings,
  work: (db: Database) => Promise<T>
): Promise<T> {
  const db = await openConfiguredDatabase(settings);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
}
