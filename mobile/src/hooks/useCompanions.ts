import type { Portion } from '@meal-prep/core/cooking/session';
import {
  bestCompanions,
  shortlistCompanions,
  type Companion,
} from '@meal-prep/core/discover/alongside';
import { estimateMerged } from '@meal-prep/core/planner/plan';
import { useEffect, useState } from 'react';
import { mapInSlices } from '@/services/catalog/slices';
import { withMinutes } from '@/stores/plans';
import { useSuitableRecipes } from './useAvoidance';
import { useIngredients, useRecipesById } from './useCatalog';
import { useCookList } from './useCookList';
import { useSetting } from './useSetting';

const SHOWN = 6;

/** Long enough for the page to open, and for a few taps on its stepper. */
const DELAY_MS = 300;

/** The dishes that add least to cooking this one with what is in To Cook. Empty until planned. */
export function useCompanions({ recipe, servings }: Portion): Companion[] {
  const candidates = useSuitableRecipes();
  const recipesById = useRecipesById();
  const ingredients = useIngredients();
  const cookList = useCookList();
  const kitchen = useSetting('kitchen');
  const watts = useSetting('microwaveWatts');
  const [companions, setCompanions] = useState<Companion[]>([]);

  useEffect(() => {
    let wanted = true;
    const queued = cookList.flatMap((item): Portion[] => {
      const other = recipesById.get(item.id);
      return other && other.id !== recipe.id ? [{ recipe: other, servings: item.servings }] : [];
    });
    const session = [...queued, { recipe, servings }];
    const minutesOf = (portions: Portion[]): number =>
      estimateMerged(
        withMinutes(portions, watts).map((portion) => portion.recipe),
        kitchen
      ).minutes;

    async function plan(): Promise<void> {
      const recipes = session.map((portion) => portion.recipe);
      const shortlist = shortlistCompanions(candidates, { recipes, ingredients });
      const before = minutesOf(session);
      const planned = await mapInSlices(shortlist, (companion) => {
        const added = { recipe: companion.recipe, servings: companion.recipe.baseServings };
        return { ...companion, addedMin: Math.max(0, minutesOf([...session, added]) - before) };
      });
      if (wanted) setCompanions(bestCompanions(planned).slice(0, SHOWN));
    }

    const timer = setTimeout(plan, DELAY_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [recipe, servings, candidates, recipesById, ingredients, cookList, kitchen, watts]);
  return companions;
}
