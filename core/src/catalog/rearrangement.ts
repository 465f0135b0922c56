import * as z from 'zod/mini';
import { ALLERGENS, TRAITS } from './vocabulary';

/** A way to turn a stored dish into another meal with common staples. */
export const rearrangementSchema = z.object({
  id: z.string(),
  title: z.string(),
  minutes: z.int(),
  /** Suits a dish that has any of these traits. */
  suits: z.array(z.enum(TRAITS)),
  /** Unless the dish has any of these. */
  except: z.array(z.enum(TRAITS)),
  /** Ingredient ids. */
  staples: z.array(z.string()),
  allergens: z.array(z.enum(ALLERGENS)),
  steps: z.array(z.string()),
});
export type Rearrangement = z.infer<typeof rearrangementSchema>;
