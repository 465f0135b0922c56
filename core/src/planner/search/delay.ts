import type { Bounds } from './bounds';
import { Draft } from './draft';
import { MARKS } from './marks';
import type { Problem } from './problem';

const { NONE } = MARKS;

const MAX_ROUNDS = 4;

/** Starts tasks later where their food would otherwise stand too long: the oven waits to be lit. */
export class Delays {
  private readonly starts: Int32Array;
  private readonly trial: Draft;

  constructor(
    private readonly problem: Problem,
    private readonly bounds: Bounds,
    private readonly root: Draft
  ) {
    this.starts = new Int32Array(problem.tasks.length);
    this.trial = new Draft(problem);
  }

  /** Takes the draft that `bounds` judged last, and keeps its order. */
  apply(draft: Draft): void {
    const { trial, starts } = this;
    const { tasks } = this.problem;
    for (let round = 0; round < MAX_ROUNDS && draft.lateMin > 0; round++) {
      if (!this.chooseStarts(draft)) return;
      trial.copy(this.root);
      trial.queueUntil.set(draft.queueUntil);
      while (trial.placed < draft.placed) {
        const task = tasks[draft.order[trial.placed]];
        const earliest = trial.earliestStart(task);
        trial.place(task, earliest > starts[task.index] ? earliest : starts[task.index]);
      }
      this.bounds.judge(trial);
      if (trial.lateMin >= draft.lateMin) return;
      draft.copy(trial);
    }
  }

  /** False if no later start can help. */
  private chooseStarts(draft: Draft): boolean {
    const { starts } = this;
    const { tasks, stands } = this.problem;
    for (let i = 0; i < tasks.length; i++) starts[i] = this.bounds.ends[i] - tasks[i].minutes;
    let moved = false;
    for (let again = true; again; moved ||= again) {
      again = false;
      for (let i = stands.length - 1; i >= 0; i--) {
        const { from, next, maxMin } = stands[i];
        if (from.history || draft.ends[from.index] === NONE) continue;
        const start = starts[next.index] - maxMin - from.minutes;
        if (start <= starts[from.index]) continue;
        starts[from.index] = start;
        again = true;
      }
    }
    return moved;
  }
}
