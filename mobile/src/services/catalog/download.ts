import { catalogPageSchema, recipeSchema, type CatalogPage } from '@meal-prep/core/catalog/schema';
import * as z from 'zod/mini';
import { api } from '@/services/api';
import { mapInSlices } from './slices';

const envelopeSchema = z.extend(catalogPageSchema, { recipes: z.array(z.unknown()) });

/** Rejects when the server is out of reach, too slow, or not ours (a captive portal). */
export async function downloadPage(cursor: string | null): Promise<CatalogPage> {
  const { data } = await api.get<unknown>('/catalog', {
    params: { updatedSince: cursor ?? undefined },
  });
  const envelope = envelopeSchema.parse(data);
  const recipes = await mapInSlices(envelope.recipes, (recipe) => recipeSchema.parse(recipe));
  return { ...envelope, recipes };
}
