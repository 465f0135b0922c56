import { isHandsOn } from '../catalog/vocabulary';
import type { CookedDish } from '../storage/dishes';
import { chillBy } from './chilling';
import { runningIndexes, type Forecast } from './forecast';
import type { CookSession, Dish } from './session';
import { doneAt, keptDishes, takenCount } from './steps';

/** Nothing is left to start or wait for but the step on screen, or every step was taken. */
export function leadsToFinish(session: CookSession, outlook: Forecast): boolean {
  const { currentIndex, plan } = session;
  if (currentIndex === plan.length) return true;
  const isLast = currentIndex === plan.length - 1 && isHandsOn(outlook.steps[currentIndex].kind);
  return isLast && runningIndexes(session, outlook).length === 0;
}

/** Every step was taken and has ended. */
export const isCooked = (session: CookSession, now: number): boolean =>
  takenCount(session) === session.plan.length &&
  keptDishes(session).every(({ recipe }) => (doneAt(session, recipe.id) ?? Infinity) <= now);

/** Their time to chill passed unconfirmed, so only the cook knows whether they are safe. */
const dishesInDoubt = (session: CookSession, now: number): Dish[] =>
  session.dishes.filter((dish) => now >= (chillBy(session, dish) ?? Infinity));

export const canFinish = (session: CookSession, now: number): boolean =>
  session.state !== 'finished' &&
  isCooked(session, now) &&
  dishesInDoubt(session, now).length === 0;

export const asCooked = (session: CookSession, { recipe, servings, method }: Dish): CookedDish => ({
  sessionId: session.id,
  recipe,
  servings,
  method,
  cookedAt: doneAt(session, recipe.id) ?? session.startedAt,
});

export const dishesToStore = (session: CookSession): CookedDish[] =>
  keptDishes(session)
    .filter(({ status }) => status !== 'spoiled')
    .map((dish) => asCooked(session, dish));

/** Chill timers run on, because the dishes may still be cooling. */
export const finishSession = (session: CookSession): CookSession => ({
  ...session,
  state: 'finished',
  plan: session.plan.map((slot) => ({
    ...slot,
    timer: slot.timer && { ...slot.timer, dismissed: true },
  })),
});
