import { checkDoneness } from './check/doneness';
import { checkEquipment } from './check/equipment';
import { checkKeepDays } from './check/keepDays';
import { checkLabels } from './check/labels';
import { checkPortions } from './check/portions';
import { checkSchedule } from './check/schedule';
import { checkWording } from './check/wording';
import type { Report } from './faults';
import { compileRecipe } from './recipe/compile';
import { Dish } from './recipe/dish';
import type { FoodTable } from './source/foods';
import type { FrontMatter } from './source/frontMatter';
import { parseRecipeFile } from './source/recipeFile';
import type { CompiledRecipe } from './types';

export interface ReadRecipe extends CompiledRecipe {
  /** Records a fault at a key of its front matter. */
  refuse: (key: keyof FrontMatter, reason: string) => void;
}

/** Reads one recipe, and reports every fault that shows without the rest of the catalog. */
export function readRecipe(
  id: string,
  text: string,
  table: FoodTable,
  report: Report
): ReadRecipe | null {
  const written = parseRecipeFile(text, table, report);
  if (!written) return null;
  const dish = new Dish(written);
  const { compiled, plan } = compileRecipe(id, dish);
  checkSchedule(dish, compiled.recipe.steps, plan, report);
  checkLabels(dish, compiled.recipe.tags, report);
  for (const check of [checkEquipment, checkDoneness, checkKeepDays, checkPortions, checkWording]) {
    check(dish, report);
  }
  return { ...compiled, refuse: (key, reason) => report(dish.head.lineOf(key), reason) };
}
