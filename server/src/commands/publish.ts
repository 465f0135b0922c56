import countBy from 'lodash/countBy';
import { addPictures } from '../pictures/publish';
import { readSoundCatalog } from '../publishing/folder';
import { publishCatalog } from '../publishing/publish';
import { withDatabase, type Settings } from '../settings';

export async function check(folder: string): Promise<void> {
  const { recipes, ingredients, features, books } = await readSoundCatalog(folder);
  // Photos are decoded only here and on publishing.
  for (const recipe of recipes) await addPictures(recipe);
  const counts = Object.entries({ recipes, ingredients, features, books }).map(
    ([kind, entries]) => `${kind} ${entries.length}`
  );
  console.log(`The catalog has no faults: ${counts.join(', ')}.`);
}

export async function publish(settings: Settings, folder: string, dryRun: boolean): Promise<void> {
  console.error(`Checking ${folder}`);
  const catalog = await readSoundCatalog(folder);
  const total = catalog.recipes.length;
  const onProgress = (done: number): void => {
    if (done % 250 === 0 || done === total) console.error(`Prepared ${done} of ${total} recipes`);
  };
  const changes = await withDatabase(settings, (db) =>
    publishCatalog(db, catalog, { dryRun, onProgress })
  );

  for (const { action, kind, id } of changes) console.log(`${action.padEnd(6)} ${kind}/${id}`);
  const { add = 0, change = 0, remove = 0 } = countBy(changes, 'action');
  console.log(
    dryRun
      ? `Would add ${add}, change ${change} and remove ${remove}. Nothing was published.`
      : `Published: ${add} added, ${change} changed, ${remove} removed.`
  );
}
