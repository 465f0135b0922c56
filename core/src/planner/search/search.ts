import { Beam, type Slices } from './beam';
import { LATE_COST } from './bounds';
import type { Draft } from './draft';
import { Layer } from './layer';
import { outlookEffort, outlookOf } from './outlook';
import type { Problem } from './problem';
import { Queues } from './queues';

/** The rules to plan under, strictest first. The first that gives a plan is used. */
const RULES = [
  { keepsBoardOrder: true, ceiling: LATE_COST },
  { keepsBoardOrder: false, ceiling: LATE_COST },
  { keepsBoardOrder: false, ceiling: Infinity },
];

/** Each pass is this much wider than the one before, and the last takes what is left. */
const WIDENING = 3;
const LEAST_WIDENING = 1.5;
/** The share of the budget that ever wider passes may take. The rest goes on proposed queues. */
const WIDENING_SHARE = 0.6;
const QUEUE_WIDTH = 10;
/** While there is no plan at all, the search goes on for this many budgets and a little more. */
const OVERRUN = 2;
const LEAST_OVERRUN = 500_000;

/** The rest of the plan being followed, timed afresh, if its order still works. */
function followed(problem: Problem, layer: Layer): Draft | undefined {
  const outlook = problem.planned.size > 0 && outlookOf(problem, false);
  if (!outlook) return undefined;
  const beam = new Beam(problem, outlook, layer, Infinity);
  const order = [...problem.planned.keys()];
  beam.follow(order, (task) => problem.planned.get(task) ?? 0);
  beam.follow(order, () => 0);
  return beam.best;
}

/** A dive, wider and wider passes, and then narrow ones with the tools' queues fixed in many orders. */
function* improve(beam: Beam, budget: number): Slices {
  const { problem, outlook, layer } = beam;
  const queues = new Queues(problem, outlook);
  const share = queues.exist ? WIDENING_SHARE : 1;
  const allowance = (): number => (beam.best ? budget : OVERRUN * budget + LEAST_OVERRUN);

  yield* beam.dive(queues.exist ? allowance() / 2 : allowance());
  for (let width = 1, lastPass = beam.effort; !beam.exhausted;) {
    const before = beam.effort;
    const affordable = (share * allowance() - before) / lastPass;
    if (affordable < LEAST_WIDENING) break;
    width = Math.ceil(width * (affordable < 2 * WIDENING ? affordable : WIDENING));
    yield* beam.pass(width);
    lastPass = beam.effort - before;
  }

  for (let effort = beam.effort; queues.exist && effort < allowance() && !beam.exhausted;) {
    const after = queues.propose(beam.best?.ends ?? beam.earliestEnds);
    const narrowed = outlookOf(problem, outlook.keepsBoardOrder, after);
    effort += outlookEffort(problem);
    yield beam.best;
    if (!narrowed) continue;
    const trial = new Beam(problem, narrowed, layer, beam.ceiling);
    for (const plan of trial.pass(QUEUE_WIDTH)) {
      if (plan) beam.offer(plan);
      yield beam.best;
    }
    effort += trial.effort;
  }
}

/** Yields the best plan so far, if there is one, after each slice of work. */
export function* search(problem: Problem, budget: number): Slices {
  const layer = new Layer(problem);
  const current = followed(problem, layer);
  for (const { keepsBoardOrder, ceiling } of RULES) {
    if (ceiling > LATE_COST && !problem.mayBeLate) return;
    const outlook = outlookOf(problem, keepsBoardOrder);
    if (!outlook) continue;
    const beam = new Beam(problem, outlook, layer, ceiling);
    if (current) beam.offer(current);
    yield current;
    for (const plan of improve(beam, budget)) yield plan ?? current;
    if (beam.best) return;
  }
}
