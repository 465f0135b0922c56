import { Beam } from './beam';
import { LATE_COST, T } from './bounds';
import type { Draft } from './draft';
import { outlookOf } from './outlook';
import type { Problem } from './problem';

/** The rules to plan under, strictest first. The first that gives a plan is used. */
const RULES = [
  { keepsBoardOrder: true, ceiling: LATE_COST },
  { keepsBoardOrder: false, ceiling: LATE_COST },
  { keepsBoardOrder: false, ceiling: Infinity },
];

export function* search(problem: Problem, budget: number): Generator<Draft | undefined, void> {
  for (const { keepsBoardOrder, ceiling } of RULES) {
    const outlook = outlookOf(problem, keepsBoardOrder);
    if (!outlook) continue;
    const beam = new Beam(problem, outlook, ceiling);
    beam.follow([...problem.planned.keys()], () => 0);
    beam.follow([...problem.planned.keys()], (task) => problem.planned.get(task) ?? 0);
    for (let width = 1; !beam.exhausted; width *= T.g ?? 3) {
      const before = beam.effort;
      for (const _ of beam.pass(width)) yield beam.best;
      yield beam.best;
      T.log?.(width, beam);
      if (beam.effort + (T.g ?? 3) * (beam.effort - before) > (T.b ?? budget)) break;
    }
    if (beam.best) return;
  }
}
