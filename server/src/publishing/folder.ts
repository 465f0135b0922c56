import { formatFault } from '../catalog/faults';
import { readCatalog } from '../catalog/readCatalog';
import type { CompiledCatalog } from '../catalog/types';
import { OperatorError } from '../errors';

/** Reads a catalog folder, or refuses it with each fault's file, line and reason. */
export async function readSoundCatalog(folder: string): Promise<CompiledCatalog> {
  const { catalog, faults } = await readCatalog(folder);
  if (faults.length === 0) {
    // Publishing it would take every recipe off every phone.
    if (catalog.recipes.length === 0) throw new OperatorError(`There are no recipes in ${folder}.`);
    return catalog;
  }
  const lines = faults.map(formatFault);
  const count = faults.length === 1 ? 'a fault' : `${faults.length} faults`;
  throw new OperatorError([...lines, `The catalog in ${folder} has ${count}.`].join('\n'));
}
