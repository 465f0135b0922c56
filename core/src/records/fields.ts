import * as z from 'zod/mini';
import { MAX_SERVINGS, MIN_SERVINGS } from '../catalog/vocabulary';

export const text = (maxLength: number): z.ZodMiniString<string> =>
  z.string().check(z.maxLength(maxLength));

export const wholeNumber = (min: number, max: number): z.ZodMiniNumberFormat =>
  z.int().check(z.minimum(min), z.maximum(max));

export const identifier = text(200);
export const servings = wholeNumber(MIN_SERVINGS, MAX_SERVINGS);
export const instant = z.iso.datetime({ offset: true });

/** The default of a time that every real record sets. */
export const EPOCH = '1970-01-01T00:00:00.000Z';
