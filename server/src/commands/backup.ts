import { spawnSync } from 'node:child_process';
import { closeSync, existsSync, fsyncSync, openSync, renameSync, rmSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { sqliteFile } from '../database/open';
import { OperatorError, reasonOf } from '../errors';
import type { Settings } from '../settings';

function copySqlite(source: string, target: string): void {
  if (!existsSync(source)) throw new Error(`there is no database at ${source}`);
  const database = new Sqlite(source, { fileMustExist: true });
  try {
    database.prepare('vacuum into ?').run(target);
  } finally {
    database.close();
  }
}

function dumpPostgres(databaseUrl: string, target: string): void {
  // Anyone on the machine can read a command's arguments, so the password goes another way.
  const url = new URL(databaseUrl);
  const password = url.searchParams.get('password') ?? decodeURIComponent(url.password);
  url.password = '';
  if (url.searchParams.has('password')) url.searchParams.delete('password');
  const { error, status, stderr } = spawnSync(
    'pg_dump',
    ['--format=custom', '--no-password', `--file=${target}`, `--dbname=${url}`],
    { env: { ...process.env, ...(password && { PGPASSWORD: password }) }, encoding: 'utf8' }
  );
  if (error) throw new Error("pg_dump could not be run. Install PostgreSQL's client programs");
  if (status !== 0) throw new Error(stderr.trim());
}

/** Safe beside a running server. The file gets its name only once it is whole and on disk. */
export function backup({ dataDir, databaseUrl }: Settings, file: string): void {
  if (existsSync(file)) throw new OperatorError(`${file} already exists. Choose another name.`);
  const partial = `${file}.${process.pid}.partial`;
  let handle: number | undefined;
  try {
    handle = openSync(partial, 'wx', 0o600);
    if (databaseUrl) dumpPostgres(databaseUrl, partial);
    else copySqlite(sqliteFile(dataDir), partial);
    fsyncSync(handle);
    renameSync(partial, file);
  } catch (error) {
    if (handle !== undefined) rmSync(partial, { force: true });
    throw new OperatorError(`Cannot back up to ${file}: ${reasonOf(error)}.`);
  } finally {
    if (handle !== undefined) closeSync(handle);
  }
  console.log(`Backed up to ${file}.`);
}
