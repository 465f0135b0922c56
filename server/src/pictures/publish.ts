import { type Recipe } from '@meal-prep/core/catalog/schema';
import { createHash } from 'node:crypto';
import type { CompiledRecipe } from '../catalog/types';
import { DRAWING_VERSION, placeholderColor } from './draw';
import { averageColor, processPhoto } from './photos';
import { DISH, pictureUrl, type PictureSource, type StoredPhoto, type Subject } from './source';

const HASH_LENGTH = 8;

export interface PicturedRecipe {
  recipe: Recipe;
  source: PictureSource;
  photos: StoredPhoto[];
}

export function subjectOf({ recipe, drawing }: CompiledRecipe): Subject {
  return {
    ...drawing,
    id: recipe.id,

    steps: recipe.steps.map(({ order, text, kind, toolIds, dependsOn, ingredientIds }) => ({
      order,
      text,
      kind,
      toolIds,
      dependsOn,
      ingredientIds,
    })),
  };
}

function contentHash(subject: Subject, photos: StoredPhoto[]): string {
  const hash = createHash('sha256').update(JSON.stringify([DRAWING_VERSION, subject]));
  for (const { order, bytes } of photos) hash.update(`${order}:`).update(bytes);
  return hash.digest('hex').slice(0, HASH_LENGTH);
}

/** Gives a recipe its pictures' addresses, and draws nothing. A bad photo throws a PhotoError. */
export async function addPictures(compiled: CompiledRecipe): Promise<PicturedRecipe> {
  const photos: StoredPhoto[] = [];
  for (const [order, file] of Object.entries(compiled.photos)) {
    photos.push(...(await processPhoto(file, Number(order))));
  }
  const subject = subjectOf(compiled);
  const hash = contentHash(subject, photos);
  const dishPhoto = photos.find(({ order }) => order === DISH);
  return {
    recipe: {
      ...compiled.recipe,
      photoUrl: pictureUrl(subject.id, hash, DISH),
      illustrated: !dishPhoto,
      color: dishPhoto ? await averageColor(dishPhoto.bytes) : placeholderColor(subject),
      steps: compiled.recipe.steps.map((step) => ({
        ...step,
        photoUrl: pictureUrl(subject.id, hash, step.order),
      })),
    },
    source: { hash, subject, photoOrders: Object.keys(compiled.photos).map(Number) },
    photos,
  };
}
