import type { Step } from '@meal-prep/core/catalog/schema';
import type { Drawing } from '../catalog/types';

/** The order of the finished dish's picture. Steps count from 1. */
export const DISH = 0;

export const SIZES = {
  card: { width: 480, height: 360, quality: 54, maxBytes: 20_000 },
  full: { width: 1120, height: 840, quality: 76, maxBytes: 200_000 },
} as const;
export type Size = keyof typeof SIZES;

export type DrawnStep = Pick<
  Step,
  'order' | 'text' | 'kind' | 'toolIds' | 'dependsOn' | 'ingredientIds'
>;

/** All that a recipe's drawings depend on. */
export interface Subject extends Drawing {
  id: string;

  steps: DrawnStep[];
}

/** What the database keeps, as JSON, so that any server can answer for a recipe's pictures. */
export interface PictureSource {
  hash: string;
  subject: Subject;
  /** The pictures that are an editor's photos. */
  photoOrders: number[];
}

export interface StoredPhoto {
  order: number;
  size: Size;
  bytes: Buffer;
}

export const pictureUrl = (recipeId: string, hash: string, order: number): string =>
  `/pictures/${recipeId}/${hash}/${order === DISH ? 'dish' : order}`;
