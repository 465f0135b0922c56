import type { Recipe } from '@meal-prep/core/catalog/schema';
import { Image } from 'expo-image';
import { toCookIds, useCatalogStore } from './catalog';
import { pictureUrl } from './pictures';
import { useRecords } from './records';

const fetched = new Set<string>();

function picturesOf({ photoUrl, steps }: Recipe): string[] {
  const paths = [photoUrl, ...steps.flatMap((step) => step.photoUrl ?? [])];
  return paths.flatMap((path) => [pictureUrl(path, 'card'), pictureUrl(path, 'full')]);
}

let queue = Promise.resolve();

/** One at a time, so that the pictures on screen are never kept waiting. */
function fetchAhead(url: string): void {
  fetched.add(url);
  queue = queue.then(async () => {
    if (!(await Image.prefetch(url, 'disk').catch(() => false))) fetched.delete(url);
  });
}

function fetchMissing(): void {
  const { recipesById, offline } = useCatalogStore.getState();
  if (offline) return;
  toCookIds()
    .flatMap((id) => recipesById.get(id) ?? [])
    .flatMap(picturesOf)
    .filter((url) => !fetched.has(url))
    .forEach(fetchAhead);
}

/** Keeps the pictures of the recipes on To Cook on the phone, for a kitchen with no signal. */
export function fetchPicturesAhead(): () => void {
  fetchMissing();
  const stops = [
    useCatalogStore.subscribe(fetchMissing),
    useRecords.subscribe((now, before) => {
      if (now['cook-list'] !== before['cook-list']) fetchMissing();
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
