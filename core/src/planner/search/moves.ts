import type { Draft } from './draft';
import { MARKS } from './marks';
import type { Outlook } from './outlook';
import type { Problem, Task } from './problem';

const { NEVER, NONE } = MARKS;

/** Only very large sessions offer more tasks at once than this. */
const MAX_MOVES = 20;

function beginsHold(draft: Draft, { holds }: Task): boolean {
  for (let i = 0; i < holds.length; i++) if (draft.placedOf[holds[i].index] === 0) return true;
  return false;
}

/** Finds the tasks worth trying next after a draft. */
export class Moves {
  /** The first `count` are the tasks found. */
  readonly tasks: Task[] = [];
  count = 0;
  /** By task: its earliest start. */
  readonly starts: Int32Array;
  /** No other task need start at or after `horizon`, as `harmless` could come first for free. */
  horizon = NEVER;
  harmless: Task | undefined;
  /** Whether a task has ever been left out only because there were too many. */
  skippedAny = false;

  constructor(
    private readonly problem: Problem,
    private readonly outlook: Outlook
  ) {
    this.starts = new Int32Array(problem.tasks.length);
  }

  find(draft: Draft, mayBeLate: boolean): void {
    const { ordered, keepsBoardOrder } = this.outlook;
    const { ends } = draft;
    let boardRank = NONE;
    this.count = 0;
    this.horizon = NEVER;
    this.harmless = undefined;
    for (let i = 0; i < ordered.length; i++) {
      const task = ordered[i];
      if (ends[task.index] !== NONE) continue;
      if (keepsBoardOrder && task.boardRank !== NONE) {
        if (boardRank === NONE) boardRank = task.boardRank;
        if (task.boardRank !== boardRank) continue;
      }
      const start = this.earliestStart(draft, task);
      if (start === NEVER || (task.handsOn && !mayBeLate && this.spoilsFood(draft, task))) continue;
      this.tasks[this.count++] = task;
      this.starts[task.index] = start;
      const handsFreeAt = task.handsOn ? start + task.minutes : start;
      if (handsFreeAt < this.horizon && this.isHarmless(draft, task)) {
        this.horizon = handsFreeAt;
        this.harmless = task;
      }
    }
    if (this.count > MAX_MOVES) this.keepMostUrgent(draft);
  }

  private earliestStart(draft: Draft, task: Task): number {
    const after = this.outlook.after[task.index];
    let start = draft.earliestStart(task);
    for (let i = 0; i < after.length; i++) {
      const end = draft.ends[after[i]];
      if (end === NONE) return NEVER;
      if (end > start) start = end;
    }
    return start;
  }

  /** Whether starting the task sooner can stand in the way of nothing but the cook's hands. */
  private isHarmless(draft: Draft, task: Task): boolean {
    if (task.hasStand || task.microwave || beginsHold(draft, task)) return false;
    return task.boardRank === NONE || (task.handsOn && this.outlook.keepsBoardOrder);
  }

  /** Whether the task keeps the cook from food that is standing, however the times are shifted. */
  private spoilsFood(draft: Draft, task: Task): boolean {
    const { stands } = this.problem;
    const { ends } = draft;
    for (let i = 0; i < stands.length; i++) {
      const { from, next, maxMin } = stands[i];
      if (ends[from.index] === NONE || ends[next.index] !== NONE || next === task) continue;
      const allowed = maxMin + (from.handsOn ? 0 : from.minutes);
      if (draft.work + task.minutes - draft.workAt[from.index] > allowed) return true;
    }
    return false;
  }

  /** Keeps what carries on with a tool in use or standing food, and the longest of the rest. */
  private keepMostUrgent(draft: Draft): void {
    const { starts } = this;
    const { tails } = this.outlook;
    const all = this.tasks
      .slice(0, this.count)
      .sort(
        (a, b) =>
          starts[a.index] - starts[b.index] || tails[b.index] - tails[a.index] || a.index - b.index
      );
    let beginning = 0;
    let others = 0;
    this.count = 0;
    for (const task of all) {
      const urgent =
        task === this.harmless ||
        task.holds.some((hold) => draft.placedOf[hold.index] > 0) ||
        task.dependsOn.some((earlier) => earlier.hasStand);
      if (urgent || (beginsHold(draft, task) ? beginning++ : others++) < MAX_MOVES / 2)
        this.tasks[this.count++] = task;
      else this.skippedAny = true;
    }
  }
}
