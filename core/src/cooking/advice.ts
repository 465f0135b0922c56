import { isHandsOn, isRaw } from '../catalog/vocabulary';
import type { Tool } from '../planner/washing';
import { coolingAdvice } from './chilling';
import type { Forecast } from './forecast';
import type { CookSession } from './session';
import { dueForFridge, isResting, leavesRawFood, usesFoodFromFridge } from './standing';
import { dishOf, stepsOf, takenCount } from './steps';
import { listOf, toolName } from './words';

export interface Note {
  topic: 'wash' | 'no-wash' | 'fridge' | 'cool';
  text: string;
}

/** What to do before a step's own instruction, and after it. */
export interface Advice {
  before: Note[];
  after: Note[];
}

const named = (tools: Tool[]): string[] =>
  [...new Set(tools)].map((tool) => `the ${toolName(tool)}`);

function washNotes({ washing }: Forecast, index: number): Note[] {
  const { wash, reuse } = washing.steps[index] ?? { wash: [], reuse: [] };
  const hands = index === 0 || washing.steps[index - 1].washHandsAfter;
  const notes: Note[] = [];
  if (wash.length > 0) {
    const text = `First wash ${listOf(named(wash))} in hot, soapy water${hands ? ', then your hands' : ''}.`;
    notes.push({ topic: 'wash', text });
  } else if (hands) {
    notes.push({ topic: 'wash', text: 'First wash your hands with soap.' });
  }
  const unwashed = reuse.filter((tool) => !wash.includes(tool));
  if (unwashed.length > 0) {
    const tools = unwashed.map((tool) =>
      tool === 'board'
        ? 'the same board and knife'
        : `the ${toolName(tool)} that had only water or vegetables in it`
    );
    notes.push({ topic: 'no-wash', text: `No wash needed: use ${listOf([...new Set(tools)])}.` });
  }
  return notes;
}

function fridgeNote(session: CookSession, { steps, nextIndex }: Forecast, index: number): Note {
  const step = steps[index];
  const state = leavesRawFood(step) ? `raw ${step.residue}` : 'cooked food';
  const food =
    index === nextIndex ? 'it' : `the ${state} for ${dishOf(session, step.recipeId).recipe.title}`;
  const text = leavesRawFood(step)
    ? `Cover ${food} and keep it on the fridge’s bottom shelf until it is needed.`
    : `Spread ${food} out to cool, then keep it in the fridge until it is needed.`;
  return { topic: 'fridge', text };
}

/** For the step at `index`, or for the wait before Finish when that is one past the last. */
export function adviceFor(session: CookSession, outlook: Forecast, index: number): Advice {
  const { steps, nextIndex, washing } = outlook;
  const before = washNotes(outlook, index);
  const after: Note[] = [];
  const step = steps[index];
  if (!step) return { before, after };

  if (index === nextIndex)
    for (const due of dueForFridge(session, outlook))
      (due === index ? after : before).push(fridgeNote(session, outlook, due));
  if (!isResting(step) && usesFoodFromFridge(session, steps, index))
    before.push({
      topic: 'fridge',
      text: 'Get what you made earlier for this dish out of the fridge.',
    });

  const { recipe, status } = dishOf(session, step.recipeId);
  const isLastOfDish = !steps.slice(index + 1).some(({ recipeId }) => recipeId === recipe.id);
  if (isLastOfDish && status !== 'dropped') {
    const advice = coolingAdvice(recipe);
    after.push({
      topic: 'cool',
      text: isHandsOn(step.kind) ? advice : `When its timer ends: ${advice}`,
    });
  }
  if (index === steps.length - 1 && washing.steps[index].washHandsAfter)
    after.push({ topic: 'wash', text: 'Then wash your hands with soap.' });
  return { before, after };
}

/** Whether the cook has raw food on their hands, from this step or the one before. */
export function hasRawHands(session: CookSession): boolean {
  const index = takenCount(session);
  return stepsOf(session)
    .slice(Math.max(0, index - 1), index + 1)
    .some(({ kind, residue }) => isHandsOn(kind) && isRaw(residue));
}
