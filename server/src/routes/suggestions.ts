import { isKit } from '@meal-prep/core/catalog/schema';
import { createAvoidance } from '@meal-prep/core/discover/avoid';
import { autoPick, pickRequestSchema, pickSchema } from '@meal-prep/core/suggestions/autoPick';
import {
  rearrangementsFor,
  rearrangeRequestSchema,
  suggestionsSchema,
} from '@meal-prep/core/suggestions/rearrange';
import type { Api, Context } from '../context';
import { Refusal } from '../errors';

const pick = {
  summary: 'A set of recipes chosen for the user',
  tags: ['suggestions'],
  body: pickRequestSchema,
  response: { 200: pickSchema },
};

const rearrange = {
  summary: 'Up to three new meals from a stored dish',
  tags: ['suggestions'],
  body: rearrangeRequestSchema,
  response: { 200: suggestionsSchema },
};

export function suggestionRoutes(api: Api, { catalog, limitPublicCalls }: Context): void {
  api.post('/autopick', { schema: pick, onRequest: limitPublicCalls }, async ({ body }) => {
    const view = await catalog.current();
    return autoPick(view.recipes(), body, createAvoidance(body, view.ingredients()), Math.random);
  });

  api.post('/rearrange', { schema: rearrange, onRequest: limitPublicCalls }, async ({ body }) => {
    const view = await catalog.current();
    const recipe = view.recipes().find(({ id }) => id === body.recipeId);
    if (recipe && isKit(recipe))
      throw new Refusal(422, 'A freezer kit is raw, so it cannot be rearranged.');
    const traits = recipe?.traits ?? body.traits;
    if (!traits) throw new Refusal(404, 'No recipe has that recipeId. Send its traits too.');

    const ingredients = view.ingredients();
    const nameOf = (staple: string): string =>
      ingredients.find(({ id }) => id === staple)?.name ?? staple;
    const fitting = rearrangementsFor(
      traits,
      view.rearrangements(),
      createAvoidance(body, ingredients)
    );
    return {
      suggestions: fitting.map(({ id, title, minutes, staples, steps }) => ({
        id,
        title,
        minutes,
        staples: staples.map(nameOf),
        steps,
      })),
    };
  });
}
