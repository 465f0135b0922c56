import { Migrator, sql, type CreateTableBuilder, type Kysely, type Migration } from 'kysely';
import { OperatorError } from '../errors';
import type { Database } from './schema';

/** Every column is `not null` unless it is listed in `nullable`. */
function table(
  db: Kysely<unknown>,
  name: string,
  columns: Record<string, 'text' | 'integer' | 'bigint' | 'bytea'>,
  { key, nullable = [] }: { key: string[]; nullable?: string[] }
): CreateTableBuilder<string, string> {
  let builder: CreateTableBuilder<string, string> = db.schema.createTable(name);
  for (const [column, type] of Object.entries(columns)) {
    builder = builder.addColumn(column, type, (it) =>
      nullable.includes(column) ? it : it.notNull()
    );
  }
  builder = builder.addPrimaryKeyConstraint(`${name}_key`, key);
  if (!('user_id' in columns)) return builder;
  return builder.addForeignKeyConstraint(`${name}_user`, ['user_id'], 'users', ['id'], (it) =>
    it.onDelete('cascade')
  );
}

async function createCatalog(db: Kysely<unknown>): Promise<void> {
  const byRevision = { key: ['revision'] };
  await table(
    db,
    'catalog_state',
    { revision: 'integer', publisher: 'text' },
    byRevision
  ).execute();
  await sql`insert into catalog_state values (0, 'nobody')`.execute(db);
  await table(db, 'catalog_revisions', { revision: 'integer', mark: 'text' }, byRevision).execute();
  await table(
    db,
    'catalog_entries',
    {
      kind: 'text',
      id: 'text',
      revision: 'integer',
      body: 'text',
      picture_source: 'text',
      release_day: 'text',
      first_day: 'text',
    },
    { key: ['kind', 'id'], nullable: ['body', 'picture_source'] }
  ).execute();
  await table(
    db,
    'photos',
    { recipe_id: 'text', step_order: 'integer', size: 'text', bytes: 'bytea' },
    { key: ['recipe_id', 'step_order', 'size'] }
  ).execute();
}

async function createAccounts(db: Kysely<unknown>): Promise<void> {
  await table(
    db,
    'users',
    {
      id: 'text',
      email: 'text',
      password_hash: 'text',
      created_at: 'bigint',
      revision: 'bigint',
      mark: 'text',
      record_count: 'integer',
      record_bytes: 'bigint',
    },
    { key: ['id'] }
  )
    .addUniqueConstraint('users_email', ['email'])
    .execute();
  await table(
    db,
    'tokens',
    { hash: 'text', user_id: 'text', expires_at: 'bigint' },
    { key: ['hash'] }
  ).execute();
  await db.schema.createIndex('tokens_by_user').on('tokens').column('user_id').execute();
  await table(
    db,
    'records',
    { user_id: 'text', collection: 'text', id: 'text', revision: 'bigint', body: 'text' },
    { key: ['user_id', 'collection', 'id'] }
  ).execute();
  await db.schema
    .createIndex('records_by_revision')
    .on('records')
    .columns(['user_id', 'collection', 'revision'])
    .execute();
  await table(
    db,
    'record_revisions',
    { user_id: 'text', revision: 'bigint', mark: 'text' },
    { key: ['user_id', 'revision'] }
  ).execute();
}

/** The database's format version is the last of these that it has run. Never edit a released one. */
const MIGRATIONS: Record<string, Migration> = {
  '0001-catalog': { up: createCatalog },
  '0002-accounts': { up: createAccounts },
};

async function unknownMigration(db: Database): Promise<string | undefined> {
  const { rows } = await sql<{ name: string }>`select name from kysely_migration`.execute(db);
  return rows.map(({ name }) => name).find((name) => !(name in MIGRATIONS));
}

export async function migrate(db: Database): Promise<void> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return;
  const newer = await unknownMigration(db).catch(() => undefined);
  if (!newer) throw error;
  throw new OperatorError(
    `it was written by a newer version (format ${newer}). Upgrade meal-prep-recipe, or restore an older backup`
  );
}
