import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteAdapter, SqliteDialect, type Dialect } from 'kysely';
import memoize from 'lodash/memoize';
import { OperatorError, reasonOf } from '../errors';
import { migrate } from './migrations';
import type { Database, Tables } from './schema';

export type DatabaseLocation = { url: string } | { file: string };

/** Longer statements are bulk ones, whose text differs with the number of rows. */
const LONGEST_KEPT_SQL = 400;

export const sqliteFile = (dataDir: string): string => join(dataDir, 'meal-prep.sqlite');

/** SQLite can undo a half-run migration, though Kysely assumes that it cannot. */
class AtomicSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class AtomicSqliteDialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new AtomicSqliteAdapter();
  }
}

function sqliteDialect(file: string): Dialect {
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  // Anything less lets a power cut undo a write that was acknowledged.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // A deleted account must not linger in free pages.
  database.pragma('secure_delete = ON');
  const prepare = (sql: string): Sqlite.Statement => database.prepare(sql);
  const prepareOnce = memoize(prepare);
  return new AtomicSqliteDialect({
    database: {
      prepare: (sql) => (sql.length <= LONGEST_KEPT_SQL ? prepareOnce(sql) : prepare(sql)),
      close: () => database.close(),
    },
  });
}

async function postgresDialect(connectionString: string): Promise<Dialect> {
  const { Pool, TypeOverrides, types: builtIn } = await import('pg');
  const types = new TypeOverrides();
  types.setTypeParser(builtIn.builtins.INT8, Number);
  const pool = new Pool({ connectionString, types, connectionTimeoutMillis: 5000 });
  // A lost connection fails its next query. Unheard, its error event would end the process.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}

/** Opens the database and brings it up to this version's format. */
export async function openDatabase(location: DatabaseLocation): Promise<Database> {
  let db: Database | undefined;
  try {
    const dialect =
      'url' in location ? await postgresDialect(location.url) : sqliteDialect(location.file);
    db = new Kysely<Tables>({ dialect });
    await migrate(db);
    return db;
  } catch (error) {
    await db?.destroy();
    // The address may hold a password, so it is never shown.
    const name = 'url' in location ? 'at DATABASE_URL' : location.file;
    throw new OperatorError(`Cannot use the database ${name}: ${reasonOf(error)}.`);
  }
}
