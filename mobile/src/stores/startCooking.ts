import type { Recipe } from '@meal-prep/core/catalog/schema';
import { resume } from '@meal-prep/core/cooking/moves';
import { startSession, type Menu, type Portion } from '@meal-prep/core/cooking/session';
import { keptDishes } from '@meal-prep/core/cooking/steps';
import { listOf } from '@meal-prep/core/cooking/words';
import { planInTurn } from '@meal-prep/core/planner/plan';
import { router } from 'expo-router';
import uuid from 'react-native-uuid';
import { confirm } from './confirm';
import { finalPlan, planningOf, withMinutes } from './plans';
import { isPremium } from './premium';
import { profileOf } from './profile';
import { changeSession, sessionUnderWay, setSession } from './session';

async function mayDiscardSession(title: string, confirmTitle: string): Promise<boolean> {
  const session = sessionUnderWay();
  if (!session) return true;
  const dishes = listOf(keptDishes(session).map(({ recipe }) => recipe.title));
  return confirm({
    title,
    detail: `You are cooking ${dishes}. The timers will stop and nothing will be stored. Turn off anything that is on the heat.`,
    confirmTitle,
    cancelTitle: 'Keep it',
    danger: true,
  });
}

async function menuOf(wanted: Portion[]): Promise<Menu> {
  const { kitchen, microwaveWatts } = profileOf();
  if (wanted.length > 1 && isPremium()) {
    const { portions, merged } = await finalPlan(planningOf(wanted, kitchen, microwaveWatts));
    return { portions, kitchen, plan: merged };
  }
  const portions = withMinutes(wanted, microwaveWatts);
  return {
    portions,
    kitchen,
    plan: planInTurn(
      portions.map(({ recipe }) => recipe),
      kitchen
    ),
  };
}

let starting = false;

/** Opens Cook Mode: merged with premium, one after another without. Asks before it discards a session. */
export async function startCooking(portions: Portion[]): Promise<void> {
  if (starting) return;
  starting = true;
  try {
    if (!(await mayDiscardSession('Discard the session under way?', 'Discard and start'))) return;
    const menu = await menuOf(portions);
    const { cyclicRecipeIds } = menu.plan;
    if (cyclicRecipeIds.length > 0)
      console.error(
        `Cooking one after another: the steps of ${listOf(cyclicRecipeIds)} form a cycle.`
      );
    setSession(startSession(uuid.v4(), menu, Date.now()));
    router.navigate('/cook');
  } finally {
    starting = false;
  }
}

export const cookNow = (recipe: Recipe, servings: number): Promise<void> =>
  startCooking([{ recipe, servings }]);

export function resumeCooking(): void {
  changeSession(resume);
  router.navigate('/cook');
}

export async function discardSession(): Promise<void> {
  if (!(await mayDiscardSession('Discard this session?', 'Discard session'))) return;
  router.dismissTo('/to-cook');
  setSession(null);
}
