import { RESIDUES } from '../../catalog/vocabulary';
import { needsWash } from '../washing';
import { MARKS } from './marks';
import type { Hold, Problem, Task } from './problem';

const { NEVER, NONE, OVEN } = MARKS;

const BOARD_WASH = RESIDUES.map((last) => RESIDUES.map((next) => needsWash(last, next)));

export const needsBoardWash = (lastRank: number, nextRank: number): boolean =>
  lastRank !== NONE && BOARD_WASH[lastRank][nextRank];

/** The first tasks of a plan, in cooking order, and the kitchen as they leave it. */
export class Draft {
  /** One buffer behind the arrays below, so that a draft is copied in one move. */
  private readonly cells: Int32Array;
  /** By task: when it ends, or `NONE` until it is placed. */
  readonly ends: Int32Array;
  /** By task: the cook's minutes of work up to and including it. */
  readonly workAt: Int32Array;
  readonly order: Int32Array;
  /** By hold: how many of its tasks are placed. */
  readonly placedOf: Int32Array;
  /** By vessel: when it is free, which is `NEVER` while it is held. */
  readonly freeAt: Int32Array;
  /** By vessel: 1 if it is used and the next recipe can take it unwashed. */
  readonly reusable: Int32Array;
  /** By tool, set by `Bounds`: no recipe that is waiting for it can have it sooner. */
  readonly queueUntil: Int32Array;

  placed = 0;
  /** When the cook can start the next task. */
  now = 0;
  work = 0;
  washes = 0;
  boardRank = NONE;
  boardFreeAt = 0;
  microwaveFreeAt = 0;
  ovenFreeAt = 0;
  ovenHolders = 0;
  ovenSetting = NONE;
  ovenC = NONE;
  /** The same for all drafts that have placed the same tasks. */
  fingerprint = 0;
  /** The same for all drafts that have begun the same holds. */
  holdsFingerprint = 0;

  /** Set by `Bounds`: no plan that begins this way costs less, or leaves food standing for less. */
  bound = 0;
  lateMin = 0;
  /** Set by `Bounds`: the lower, the more promising. */
  rank = 0;
  /** Set by `Layer`, to break ties alike on engines whose sort is not stable. */
  serial = 0;

  constructor(private readonly problem: Problem) {
    const tasks = problem.tasks.length;
    const vessels = problem.firstVessel[OVEN];
    this.cells = new Int32Array(3 * tasks + problem.holds.length + 2 * vessels + OVEN + 1);
    let used = 0;
    const take = (length: number): Int32Array => this.cells.subarray(used, (used += length));
    this.ends = take(tasks).fill(NONE);
    this.workAt = take(tasks);
    this.order = take(tasks);
    this.placedOf = take(problem.holds.length);
    this.freeAt = take(vessels);
    this.reusable = take(vessels);
    this.queueUntil = take(OVEN + 1);
  }

  /** The draft that holds just what has really happened. */
  static fromHistory(problem: Problem): Draft {
    const draft = new Draft(problem);
    let now = problem.nowMin;
    for (const task of problem.tasks) {
      if (!task.history) break;
      draft.place(task, task.history.slotStartMin);
      now = Math.max(now, draft.now);
    }
    draft.now = now;
    return draft;
  }

  copy(other: Draft): void {
    this.cells.set(other.cells);
    this.placed = other.placed;
    this.now = other.now;
    this.work = other.work;
    this.washes = other.washes;
    this.boardRank = other.boardRank;
    this.boardFreeAt = other.boardFreeAt;
    this.microwaveFreeAt = other.microwaveFreeAt;
    this.ovenFreeAt = other.ovenFreeAt;
    this.ovenHolders = other.ovenHolders;
    this.ovenSetting = other.ovenSetting;
    this.ovenC = other.ovenC;
    this.fingerprint = other.fingerprint;
    this.holdsFingerprint = other.holdsFingerprint;
    this.bound = other.bound;
    this.lateMin = other.lateMin;
    this.rank = other.rank;
  }

  /** When the task can start if it comes next, or `NEVER` if it cannot come next. */
  earliestStart(task: Task): number {
    const { dependsOn, holds } = task;
    let start = this.now;
    for (let i = 0; i < dependsOn.length; i++) {
      const end = this.ends[dependsOn[i].index];
      if (end === NONE) return NEVER;
      if (end > start) start = end;
    }
    if (task.microwave && this.microwaveFreeAt > start) start = this.microwaveFreeAt;
    if (task.boardRank !== NONE && this.boardFreeAt > start) start = this.boardFreeAt;
    for (let i = 0; i < holds.length; i++) {
      const hold = holds[i];
      const free = hold.tool === OVEN ? this.ovenReadyAt(task, hold) : this.vesselReadyAt(holds, i);
      if (free > start) start = free;
    }
    return start;
  }

  /** The first minute after `start` at which waiting could save the task a wash, or `NEVER`. */
  nextReuse(task: Task, start: number): number {
    const { firstVessel } = this.problem;
    let next = NEVER;
    for (let i = 0; i < task.holds.length; i++) {
      const { tool, index } = task.holds[i];
      if (tool === OVEN || this.placedOf[index] > 0) continue;
      for (let vessel = firstVessel[tool]; vessel < firstVessel[tool + 1]; vessel++) {
        const free = this.freeAt[vessel];
        if (this.reusable[vessel] && free > start && free < next) next = free;
      }
    }
    return next;
  }

  place(task: Task, start: number): void {
    const { index, holds } = task;
    const end = start + task.minutes;
    this.ends[index] = end;
    this.order[this.placed++] = index;
    this.fingerprint ^= task.fingerprint;
    this.now = task.handsOn ? end : start;
    if (task.handsOn) this.work += task.minutes;
    this.workAt[index] = this.work;
    if (task.microwave && end > this.microwaveFreeAt) this.microwaveFreeAt = end;
    if (task.boardRank !== NONE) {
      if (this.boardRank === NONE || needsBoardWash(this.boardRank, task.boardRank)) this.washes++;
      this.boardRank = task.boardRank;
      this.boardFreeAt = end;
    }
    for (let i = 0; i < holds.length; i++) {
      const hold = holds[i];
      if (this.placedOf[hold.index] === 0) this.holdsFingerprint ^= hold.fingerprint;
      if (hold.tool === OVEN) this.useOven(task, hold, end);
      else if (this.placedOf[hold.index] === 0) this.takeVessel(hold.tool, start);
    }
    for (let i = 0; i < holds.length; i++)
      if (++this.placedOf[holds[i].index] === holds[i].tasks.length) this.release(holds[i]);
  }

  private ovenReadyAt(task: Task, hold: Hold): number {
    if (hold.ovenSetting === this.ovenSetting)
      return task.ovenC === this.ovenC ? 0 : this.ovenFreeAt;
    return this.ovenHolders > 0 && this.placedOf[hold.index] === 0 ? NEVER : this.ovenFreeAt;
  }

  /** When there is a vessel for `holds[at]` as well as for the same task's holds before it. */
  private vesselReadyAt(holds: Hold[], at: number): number {
    const { tool, index } = holds[at];
    if (this.placedOf[index] > 0) return 0;
    let wanted = 1;
    for (let i = 0; i < at; i++)
      if (holds[i].tool === tool && this.placedOf[holds[i].index] === 0) wanted++;
    const { freeAt } = this;
    const first = this.problem.firstVessel[tool];
    const last = this.problem.firstVessel[tool + 1];
    let ready = NEVER;
    for (let vessel = first; vessel < last; vessel++) {
      if (freeAt[vessel] >= ready) continue;
      let free = 0;
      for (let other = first; other < last; other++) if (freeAt[other] <= freeAt[vessel]) free++;
      if (free >= wanted) ready = freeAt[vessel];
    }
    return ready;
  }

  private useOven(task: Task, hold: Hold, end: number): void {
    if (this.placedOf[hold.index] === 0) this.ovenHolders++;
    this.ovenSetting = hold.ovenSetting;
    this.ovenC = task.ovenC;
    if (end > this.ovenFreeAt) this.ovenFreeAt = end;
  }

  private takeVessel(tool: number, start: number): void {
    const { freeAt, reusable } = this;
    const { firstVessel } = this.problem;
    let taken = firstVessel[tool];
    for (let vessel = taken + 1; vessel < firstVessel[tool + 1]; vessel++)
      if (freeAt[vessel] <= start && (reusable[vessel] || freeAt[taken] > start)) taken = vessel;
    if (!reusable[taken]) this.washes++;
    freeAt[taken] = NEVER;
    reusable[taken] = 0;
  }

  private release({ tool, tasks, plain }: Hold): void {
    if (tool === OVEN) {
      this.ovenHolders--;
      return;
    }
    const { firstVessel } = this.problem;
    let vessel = firstVessel[tool];
    while (this.freeAt[vessel] !== NEVER && vessel + 1 < firstVessel[tool + 1]) vessel++;
    let end = 0;
    for (let i = 0; i < tasks.length; i++)
      if (this.ends[tasks[i].index] > end) end = this.ends[tasks[i].index];
    this.freeAt[vessel] = end;
    this.reusable[vessel] = plain ? 1 : 0;
  }
}
