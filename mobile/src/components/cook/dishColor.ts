import type { Portion } from '@meal-prep/core/cooking/session';

/** Each carries white text at 4.5:1 or better, and none is the red or amber of a warning. */
const DISH_COLORS = [
  '#1D5FB8',
  '#B0246F',
  '#0B7468',
  '#6D3FC0',
  '#5C6E12',
  '#7A4A2B',
  '#0E6F92',
  '#4A5568',
];

export function dishColor(portions: readonly Portion[], recipeId: string): string {
  const index = portions.findIndex(({ recipe }) => recipe.id === recipeId);
  return DISH_COLORS[index % DISH_COLORS.length];
}
