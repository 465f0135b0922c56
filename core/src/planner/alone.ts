import { kitchenFor } from './kitchen';
import { NOT_STARTED } from './progress';
import { solve } from './search/solve';
import { hasCycle, inWrittenOrder, stepFinder } from './steps';
import { endOf } from './timeline';
import type { PlanRecipe, Progress, Slot } from './types';

const BUDGET = 1_000_000;

type Search = Generator<Slot[] | undefined, void>;

/** With its own vessels and the oven to itself, a recipe always has a plan. */
function searchAlone(recipe: PlanRecipe, progress = NOT_STARTED): Search {
  const recipes = [hasCycle(recipe) ? inWrittenOrder(recipe) : recipe];
  return solve({ recipes, kitchen: kitchenFor(recipes), progress, alone: [] }, BUDGET);
}

/** Runs the search until it finds slots that will do, or to its end. */
function until(search: Search, willDo: (slots: Slot[]) => boolean): Slot[] {
  let best: Slot[] = [];
  for (let slice = search.next(); !slice.done; slice = search.next())
    if (slice.value && willDo((best = slice.value))) break;
  return best;
}

const slotsAlone = (recipe: PlanRecipe, progress?: Progress): Slot[] =>
  until(searchAlone(recipe, progress), () => false);

function keepsStands(recipe: PlanRecipe, slots: Slot[]): boolean {
  const stepOf = stepFinder([recipe]);
  return slots.every((from) => {
    const latestMin = from.slotEndMin + (stepOf(from).maxStandMin ?? Infinity);
    return slots.every(
      (next) => next.slotStartMin <= latestMin || !stepOf(next).dependsOn.includes(from.stepOrder)
    );
  });
}

/** Slots for each recipe alone that need not be the quickest, but let no food stand needlessly. */
export const roughlyAlone = (recipes: PlanRecipe[]): Slot[][] =>
  recipes.map((recipe) => until(searchAlone(recipe), (slots) => keepsStands(recipe, slots)));

/** Each recipe's slots alone: valid ones first and the best last, in a new array on any change. */
export function* aloneInSlices(recipes: PlanRecipe[]): Generator<Slot[][], void> {
  const searches = recipes.map((recipe) => searchAlone(recipe));
  let alone = searches.map((search) => until(search, () => true));
  yield alone;
  for (const [index, search] of searches.entries())
    for (const better of search) {
      if (better) alone = alone.map((slots, other) => (other === index ? better : slots));
      yield alone;
    }
}

const shifted = (slot: Slot, minutes: number): Slot => ({
  ...slot,
  slotStartMin: slot.slotStartMin + minutes,
  slotEndMin: slot.slotEndMin + minutes,
});

/** Each recipe's slots after those of the one before. */
export function oneAfterAnother(recipeSlots: Slot[][], fromMin = 0): Slot[] {
  return recipeSlots.flatMap((slots) => {
    const startMin = fromMin;
    fromMin += endOf(slots);
    return slots.map((slot) => shifted(slot, startMin));
  });
}

/** What has happened, then the rest of any recipe under way, then the others in their order. */
export function slotsInTurn(recipes: PlanRecipe[], progress: Progress): Slot[] {
  const slots = [...progress.started];
  const startedOf = ({ id }: PlanRecipe): Slot[] =>
    progress.started.filter((slot) => slot.recipeId === id);
  let nowMin = progress.nowMin;
  for (const recipe of recipes) {
    const started = startedOf(recipe);
    if (started.length === 0 || started.length === recipe.steps.length) continue;
    const own = slotsAlone(recipe, { nowMin, started, planned: progress.planned });
    slots.push(...own.slice(started.length));
    nowMin = Math.max(nowMin, endOf(slots));
  }
  const untouched = recipes.filter((recipe) => startedOf(recipe).length === 0);
  const rest = untouched.map((recipe) => slotsAlone(recipe));
  return [...slots, ...oneAfterAnother(rest, Math.max(nowMin, endOf(slots)))];
}
