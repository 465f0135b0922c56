import { canFinish, dishesToStore, finishSession } from '@meal-prep/core/cooking/finish';
import { bindingBlockers, forecast, waitOf } from '@meal-prep/core/cooking/forecast';
import { dropDish, endLastSteps, next, startTimer } from '@meal-prep/core/cooking/moves';
import type { CookSession, Dish } from '@meal-prep/core/cooking/session';
import { keptDishes, takenCount, updateDish } from '@meal-prep/core/cooking/steps';
import { earlyWarning } from '@meal-prep/core/cooking/waiting';
import { finishChanges } from '@meal-prep/core/shopping/leaveCookList';
import { storeCookedDish } from '@meal-prep/core/storage/dishes';
import { router } from 'expo-router';
import { armAlarm } from '@/services/alarm';
import { confirm } from './confirm';
import { askToNotify } from './notices';
import { saveChanges } from './records';
import { changeSession, sessionUnderWay } from './session';
import { shoppingState } from './shoppingList';
import { discardSession } from './startCooking';

/** Makes a move that would end steps that are still running only if the cook says that they are ready. */
async function whenReady(
  move: (session: CookSession, now: number) => CookSession
): Promise<boolean> {
  armAlarm();
  const session = sessionUnderWay();
  if (!session) return false;
  const outlook = forecast(session, Date.now());
  const blockers =
    session.currentIndex === outlook.nextIndex ? bindingBlockers(waitOf(session, outlook)) : [];
  if (blockers.length > 0) {
    const detail = earlyWarning(session, outlook, blockers);
    const question = {
      title: 'Is it ready early?',
      detail,
      confirmTitle: 'It is ready',
      cancelTitle: 'Keep waiting',
    };
    if (!(await confirm(question))) return false;
  }
  changeSession(move);
  return true;
}

export const goOn = (): Promise<boolean> => whenReady(next);

export const startStepTimer = (): Promise<boolean> => whenReady(startTimer);

export async function goToFinish(): Promise<void> {
  if (!(await goOn())) return;
  const session = sessionUnderWay();
  if (!session || takenCount(session) < session.plan.length) return;
  changeSession(endLastSteps);
  router.navigate('/finish');
}

export async function askToDrop({ recipe }: Dish): Promise<void> {
  const session = sessionUnderWay();
  if (!session) return;
  if (keptDishes(session).length === 1) return discardSession();
  const sure = await confirm({
    title: `Drop ${recipe.title}?`,
    detail:
      'Its remaining steps go, and the rest are planned again. It will not be stored. Take it off the heat, and put its raw food in the fridge.',
    confirmTitle: 'Drop dish',
    cancelTitle: 'Keep it',
    danger: true,
  });
  if (sure) changeSession((current, now) => dropDish(current, recipe.id, now));
}

export const changeDish = (
  recipeId: string,
  change: Partial<Pick<Dish, 'method' | 'status'>>
): void => changeSession((session) => updateDish(session, recipeId, change));

export const confirmAllChilled = (): void =>
  changeSession((session) => ({
    ...session,
    dishes: session.dishes.map((dish) =>
      dish.status === 'out' ? { ...dish, status: 'chilled' } : dish
    ),
  }));

/** The session ends last, so a Finish that was cut short can be repeated, and stores nothing twice. */
export async function finish(): Promise<void> {
  const session = sessionUnderWay();
  if (!session || !canFinish(session, Date.now())) return;
  const stored = await saveChanges([
    ...dishesToStore(session).map(storeCookedDish),
    ...finishChanges(shoppingState(), keptDishes(session)),
  ]);
  if (!stored || !sessionUnderWay()) return;
  router.dismissTo('/storage');
  changeSession(finishSession);
  void askToNotify();
}
