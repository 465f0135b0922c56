import type { Slot } from '../types';
import type { Draft } from './draft';
import { toProblem, type Problem, type Session, type Task } from './problem';
import { search } from './search';
import { tighten } from './tighten';

function toSlots(problem: Problem, draft: Draft): Slot[] {
  const { tasks } = problem;
  const order = Array.from(draft.order, (index) => tasks[index]);
  const found = tasks.map((task) => draft.ends[task.index] - task.minutes);
  const starts = tighten(problem, order, found);
  // Within one minute, the cook sets unattended steps going before taking up hands-on work.
  const key = (task: Task): number =>
    task.history ? -1 : 2 * starts[task.index] + Number(task.handsOn && task.minutes > 0);
  return order
    .map((task, place) => ({ task, place }))
    .sort((a, b) => key(a.task) - key(b.task) || a.place - b.place)
    .map(({ task }) => ({
      ...task.ref,
      slotStartMin: starts[task.index],
      slotEndMin: starts[task.index] + task.minutes,
    }));
}

/**
 * Searches in slices for the best times of the steps.
 * A slice gives the steps in cooking order if it found a better plan.
 */
export function* solve(session: Session, budget: number): Generator<Slot[] | undefined, void> {
  const problem = toProblem(session);
  let best: Draft | undefined;
  for (const draft of search(problem, budget)) {
    yield draft && draft !== best ? toSlots(problem, draft) : undefined;
    best = draft;
  }
}
