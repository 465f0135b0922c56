import { isHandsOn } from '@meal-prep/core/catalog/vocabulary';
import { adviceFor } from '@meal-prep/core/cooking/advice';
import { isCooked } from '@meal-prep/core/cooking/finish';
import { forecast, waitOf } from '@meal-prep/core/cooking/forecast';
import * as moves from '@meal-prep/core/cooking/moves';
import { needsReplanning, replanInSlices } from '@meal-prep/core/cooking/replan';
import { MINUTE_MS, sessionSchema, type CookSession } from '@meal-prep/core/cooking/session';
import { keptDishes, stepsOf, takenCount } from '@meal-prep/core/cooking/steps';
import { timersOf } from '@meal-prep/core/cooking/timers';
import { finish } from '@meal-prep/core/planner/slices';
import fc from 'fast-check';
import { anyKitchen, branchingRecipe, dice, unrulyRecipe } from '../planner/support/generate';
import { asRecipe, at, begin, onScreen, START } from './support';

const sessions = fc
  .tuple(fc.nat(), fc.integer({ min: 1, max: 3 }), fc.boolean())
  .map(([seed, count, merged]) => {
    const roll = dice(seed);
    const recipes = Array.from({ length: count }, (_, index) =>
      asRecipe((roll.chance(40) ? branchingRecipe : unrulyRecipe)(`r${index}`, roll))
    );
    return begin(recipes, { merged, kitchen: anyKitchen(roll) });
  });

function replanned(session: CookSession, now: number) {
  if (!needsReplanning(session, forecast(session, now))) return session;
  const result = finish(replanInSlices(session, now));
  expect(onScreen(result)).toBe(onScreen(session));
  expect(timersOf(result).map(({ endsAt }) => endsAt)).toEqual(
    timersOf(session).map(({ endsAt }) => endsAt)
  );
  expect(needsReplanning(result, forecast(result, now))).toBe(false);
  return result;
}

/** Waits when told to, takes `pace` times as long as planned over a hands-on step, and presses Next. */
function cookToTheEnd(start: CookSession, from: number, paceOf: (index: number) => number) {
  let [session, now] = [moves.goTo(moves.resume(start, from), Infinity), from];
  while (takenCount(session) < session.plan.length) {
    const outlook = forecast(session, now);
    const { kind, minutes } = outlook.steps[outlook.nextIndex];
    now = waitOf(session, outlook)?.until ?? now;
    if (isHandsOn(kind)) now += minutes * MINUTE_MS * paceOf(outlook.nextIndex);
    session = moves.next(replanned(session, now), now);
  }
  return { session, now: forecast(session, now).endsAt };
}

function expectEveryStepOnceAndInOrder(session: CookSession) {
  for (const { recipe } of keptDishes(session)) {
    const orders = session.plan
      .filter(({ recipeId }) => recipeId === recipe.id)
      .map(({ stepOrder }) => stepOrder);
    expect([...orders].sort((a, b) => a - b)).toEqual(recipe.steps.map(({ order }) => order));
    for (const { order, dependsOn } of recipe.steps)
      for (const earlier of dependsOn)
        expect(orders.indexOf(earlier)).toBeLessThan(orders.indexOf(order));
  }
}

test('a new session is never forecast to end later than its plan', () => {
  fc.assert(
    fc.property(sessions, (session) => {
      const planned = Math.max(...session.plan.map(({ slotEndMin }) => slotEndMin));
      expect(forecast(session, START).endsAt).toBeLessThanOrEqual(at(planned));
    }),
    { seed: 1, numRuns: 60 }
  );
});

test('at any pace, a cook who waits when told cuts no timer short, and nothing eaten meets a raw board', () => {
  const paces = fc.array(fc.constantFrom(0.3, 0.9, 1, 1.25, 4), { minLength: 5, maxLength: 5 });
  fc.assert(
    fc.property(sessions, paces, (start, pace) => {
      const { session, now } = cookToTheEnd(start, START, (index) => pace[index % pace.length]);
      expectEveryStepOnceAndInOrder(session);
      expect(isCooked(session, now)).toBe(true);

      const outlook = forecast(session, now);
      let rawOnBoard = false;
      stepsOf(session).forEach(({ kind, minutes, toolIds, residue }, index) => {
        const { timer } = session.plan[index];
        if (!isHandsOn(kind)) expect(timer!.endsAt - timer!.startsAt).toBe(minutes * MINUTE_MS);
        if (!toolIds.includes('board')) return;
        const raw = ['fish', 'meat', 'poultry'].includes(residue);
        if (rawOnBoard && !raw)
          expect(
            adviceFor(session, outlook, index)
              .before.map(({ text }) => text)
              .join()
          ).toContain('wash the board');
        rawOnBoard = raw;
      });
    }),
    { seed: 2, numRuns: 25 }
  );
});

test('whatever is pressed and whenever, the session can be stored, shown and cooked to its end', () => {
  const latestTimer = (move) => (session, now) => {
    const step = timersOf(session).findLast((timer) => timer.step)?.step;
    return step ? move(session, step, now) : session;
  };
  const drop = (session, now) => {
    const [first, second] = keptDishes(session);
    return second ? moves.dropDish(session, first.recipe.id, now) : session;
  };
  const { next, back, undo, pause, resume, startTimer, addMinute, dismissTimer } = moves;
  const anyMove = fc.constantFrom(
    next,
    next,
    next,
    next,
    back,
    undo,
    pause,
    resume,
    startTimer,
    latestTimer(addMinute),
    latestTimer(dismissTimer),
    drop,
    replanned
  );
  fc.assert(
    fc.property(
      sessions,
      fc.array(fc.tuple(anyMove, fc.constantFrom(0, 400, 95_000, 900_000)), {
        maxLength: 30,
        size: 'max',
      }),
      (start, presses) => {
        let [session, now] = [start, START];
        for (const [move, delay] of presses) {
          now += delay;
          session = sessionSchema.parse(JSON.parse(JSON.stringify(move(session, now))));
          expect(session.currentIndex).toBeLessThanOrEqual(takenCount(session));
          expect(session.plan.slice(takenCount(session)).filter(({ taken }) => taken)).toEqual([]);
          expect(() =>
            adviceFor(session, forecast(session, now), session.currentIndex)
          ).not.toThrow();
          expectEveryStepOnceAndInOrder(session);
        }
        const end = cookToTheEnd(session, now, () => 1);
        expect(isCooked(end.session, end.now)).toBe(true);
      }
    ),
    { seed: 3, numRuns: 30 }
  );
});
