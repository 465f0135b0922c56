import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import type { Database, Publisher } from '../database/schema';
import { OperatorError, reasonOf } from '../errors';
import { readSoundCatalog } from './folder';
import { publishCatalog } from './publish';

export interface BundledCatalog {
  folder: string;
  /** The running program's file. Another program may read the same catalog differently. */
  programFile: string;
}

function fingerprint({ folder, programFile }: BundledCatalog): string {
  const hash = createHash('sha256').update(readFileSync(programFile));
  try {
    const files = readdirSync(folder, { recursive: true, withFileTypes: true })
      .filter((entry) => entry.isFile())
      .map((entry) => join(entry.parentPath, entry.name));
    for (const file of files.sort()) hash.update(relative(folder, file)).update(readFileSync(file));
  } catch (error) {
    throw new OperatorError(`Cannot read the catalog in ${folder}: ${reasonOf(error)}.`);
  }
  return hash.digest('hex');
}

/** Publishes the catalog that came with the program, if it is new and no editor has taken over. */
export async function loadBundledCatalog(db: Database, bundled: BundledCatalog): Promise<void> {
  const last = await db.selectFrom('catalog_state').select('publisher').executeTakeFirstOrThrow();
  if (last.publisher === 'editor') return;
  try {
    const publisher: Publisher = `bundled:${fingerprint(bundled)}`;
    if (publisher === last.publisher) return;
    await publishCatalog(db, await readSoundCatalog(bundled.folder), { publisher });
  } catch (error) {
    if (last.publisher === 'nobody' || !(error instanceof OperatorError)) throw error;
    console.error(`${error.message}\nServing the catalog as it was last published.`);
  }
}
