import type { Recipe } from '@meal-prep/core/catalog/schema';
import type { Portion } from '@meal-prep/core/cooking/session';
import { comparePlansInSlices } from '@meal-prep/core/planner/compare';
import { withMinutesFor } from '@meal-prep/core/planner/minutes';
import type { Comparison, Kitchen } from '@meal-prep/core/planner/types';
import { runInSlices } from '@/services/slices';

const CACHE_SIZE = 24;

export interface Planned extends Comparison {
  /** With their minutes set for the servings and the microwave. */
  portions: Portion[];
  kitchen: Kitchen;
  /** False while a better plan may still be found. */
  done: boolean;
}

/** The planning of one set of dishes. It works only while someone is subscribed. */
export interface Planning {
  current(): Planned | null;
  subscribe(listener: () => void): () => void;
}

export const withMinutes = (portions: readonly Portion[], watts: number): Portion[] =>
  portions.map(({ recipe, servings }) => ({
    recipe: withMinutesFor(recipe, servings, watts),
    servings,
  }));

function createPlanning(portions: Portion[], kitchen: Kitchen): Planning {
  const work = comparePlansInSlices(
    portions.map(({ recipe }) => recipe),
    kitchen
  );
  const listeners = new Set<() => void>();
  let planned: Planned | null = null;
  let stop: (() => void) | undefined;

  function publish({ value, done = false }: IteratorResult<Comparison, Comparison>): void {
    // The search starts from one after another, which is not worth showing as merged.
    if (!done && (value.merged === value.inTurn || value.merged === planned?.merged)) return;
    planned = { ...value, portions, kitchen, done };
    for (const listener of [...listeners]) listener();
  }

  return {
    current: () => planned,
    subscribe(listener) {
      if (listeners.size === 0 && !planned?.done) stop = runInSlices(work, publish);
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) stop?.();
      };
    },
  };
}

/** The most recently used come last. */
let cache: { key: string; recipes: Recipe[]; planning: Planning }[] = [];

/** The same dishes in the same kitchen are planned once. An edited recipe is a new object, so it is planned anew. */
export function planningOf(
  portions: readonly Portion[],
  kitchen: Kitchen,
  watts: number
): Planning {
  const recipes = portions.map(({ recipe }) => recipe);
  const key = JSON.stringify([portions.map(({ servings }) => servings), kitchen, watts]);
  const entry = cache.find(
    (cached) =>
      cached.key === key && cached.recipes.every((recipe, index) => recipe === recipes[index])
  ) ?? { key, recipes, planning: createPlanning(withMinutes(portions, watts), kitchen) };
  cache = [...cache.filter((cached) => cached !== entry), entry].slice(-CACHE_SIZE);
  return entry.planning;
}

export const finalPlan = (planning: Planning): Promise<Planned> =>
  new Promise((resolve) => {
    const unsubscribe = planning.subscribe(check);
    function check(): void {
      const planned = planning.current();
      if (!planned?.done) return;
      unsubscribe();
      resolve(planned);
    }
    check();
  });
