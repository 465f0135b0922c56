import type { Step } from '../catalog/schema';
import { isHandsOn } from '../catalog/vocabulary';
import { BOARD } from '../planner/kitchen';
import { chillDeadline, coolingAdvice } from './chilling';
import type { Forecast } from './forecast';
import { isResting, leavesRawFood } from './heat';
import { MINUTE_MS, type CookSession } from './session';
import { dueForFridge, rawFoodInDoubt, usesFoodFromFridge } from './standing';
import { dishOf, follows, stepsOf, takenCount } from './steps';
import { lengthOf, listOf, timeOfDay, toolName } from './words';

export interface Note {
  topic: 'wash' | 'no-wash' | 'fridge' | 'cool' | 'unsafe';
  text: string;
}

/** What to do before a step's own instruction, and after it. */
export interface Advice {
  before: Note[];
  after: Note[];
}

/** Raw meat or fish goes into the pan, so the hands meet it although the step leaves none behind. */
function cooksRawFood(session: CookSession, steps: Step[], step: Step): boolean {
  const { ingredients } = dishOf(session, step.recipeId).recipe;
  const addsRaw = ingredients.some(
    ({ ingredientId, aisle }) =>
      step.ingredientIds.includes(ingredientId) && (aisle === 'Meat' || aisle === 'Fish')
  );
  const takesRaw = steps.some((earlier) => follows(step, earlier) && leavesRawFood(earlier));
  return step.kind === 'stove' && (addsRaw || takesRaw);
}

/** Whether the cook may have raw food on their hands, from this step or the one before. */
export function hasRawHands(session: CookSession): boolean {
  const [steps, index] = [stepsOf(session), takenCount(session)];
  return steps
    .slice(Math.max(0, index - 1), index + 1)
    .some(
      (step) => (isHandsOn(step.kind) && leavesRawFood(step)) || cooksRawFood(session, steps, step)
    );
}

const handsNeedWashAfter = (
  session: CookSession,
  { steps, washing }: Forecast,
  index: number
): boolean => washing.steps[index].washHandsAfter || cooksRawFood(session, steps, steps[index]);

function washNotes(session: CookSession, outlook: Forecast, index: number): Note[] {
  const { wash, reuse } = outlook.washing.steps[index] ?? { wash: [], reuse: [] };
  const hands = index === 0 || handsNeedWashAfter(session, outlook, index - 1);
  const dirty = [...new Set(wash)].map((tool) => `the ${toolName(tool)}`);
  const notes: Note[] = [];
  if (dirty.length > 0)
    notes.push({
      topic: 'wash',
      text: `First wash ${listOf(dirty)} in hot, soapy water${hands ? ', then your hands' : ''}.`,
    });
  else if (hands) notes.push({ topic: 'wash', text: 'First wash your hands with soap.' });

  const reuses = [...new Set(reuse)].map((tool) =>
    tool === BOARD
      ? 'just clear the board'
      : `reuse the ${toolName(tool)} that had only water or vegetables in it`
  );
  if (reuses.length > 0)
    notes.push({ topic: 'no-wash', text: `No wash needed: ${listOf(reuses)}.` });
  return notes;
}

function foodOf(session: CookSession, step: Step): string {
  const food = leavesRawFood(step) ? `raw ${step.residue}` : 'food';
  return `the ${food} for ${dishOf(session, step.recipeId).recipe.title}`;
}

function fridgeNote(session: CookSession, { steps, nextIndex }: Forecast, index: number): Note {
  const food = index === nextIndex ? 'it' : foodOf(session, steps[index]);
  const text = leavesRawFood(steps[index])
    ? `Cover ${food} and keep it on the fridge’s bottom shelf until it is needed.`
    : `Spread ${food} out to cool, then keep it in the fridge until it is needed.`;
  const afterwards = index === nextIndex && isHandsOn(steps[index].kind);
  return { topic: 'fridge', text: afterwards ? `After this step: ${text}` : text };
}

const doubtNote = (session: CookSession, { steps, spans }: Forecast, index: number): Note => ({
  topic: 'unsafe',
  text: `If ${foodOf(session, steps[index])} has been out of the fridge since ${timeOfDay(spans[index].endsAt)}, throw it away and drop that dish.`,
});

function coolingNote(session: CookSession, { steps, spans, now }: Forecast, index: number): Note {
  const { recipe } = dishOf(session, steps[index].recipeId);
  const handsOn = isHandsOn(steps[index].kind);
  const done = handsOn ? Math.min(now, spans[index].endsAt) : spans[index].endsAt;
  const minutes = Math.floor((chillDeadline(session, recipe, done) - done) / MINUTE_MS);
  if (minutes <= 0)
    return {
      topic: 'unsafe',
      text: 'It was cooked too long ago. Unless it has been in the fridge, throw it away.',
    };
  const advice = `${coolingAdvice(recipe)} A timer gives you ${lengthOf(minutes)} at most to chill it.`;
  return { topic: 'cool', text: handsOn ? advice : `Once it is done: ${advice}` };
}

/** For the step at `index`, or for the wait before Finish when that is one past the last. */
export function adviceFor(session: CookSession, outlook: Forecast, index: number): Advice {
  const { steps, nextIndex } = outlook;
  const before = washNotes(session, outlook, index);
  const after: Note[] = [];
  const step = steps[index];
  if (!step) return { before, after };

  if (index === nextIndex) {
    const inDoubt = rawFoodInDoubt(session, outlook);
    before.unshift(...inDoubt.map((raw) => doubtNote(session, outlook, raw)));
    // Next takes these as done, so they stand first, where they cannot be missed.
    for (const due of dueForFridge(session, outlook))
      if (!inDoubt.includes(due)) before.push(fridgeNote(session, outlook, due));
  }
  if (!isResting(step, steps) && usesFoodFromFridge(session, steps, index))
    before.push({
      topic: 'fridge',
      text: 'Get what you made earlier for this dish out of the fridge.',
    });

  const isLastOfDish = !steps.slice(index + 1).some(({ recipeId }) => recipeId === step.recipeId);
  if (isLastOfDish && dishOf(session, step.recipeId).status === 'out')
    after.push(coolingNote(session, outlook, index));
  if (index === steps.length - 1 && handsNeedWashAfter(session, outlook, index))
    after.push({ topic: 'wash', text: 'Then wash your hands with soap.' });
  return { before, after };
}
