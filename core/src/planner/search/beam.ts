import { WASH_MINUTES } from '../washing';
import { Bounds, LATE_COST } from './bounds';
import { isDeadlocked } from './deadlock';
import { Delays } from './delay';
import { Draft } from './draft';
import type { Layer } from './layer';
import { MARKS } from './marks';
import { Moves } from './moves';
import type { Outlook } from './outlook';
import type { Problem, Task } from './problem';

const { NEVER } = MARKS;

/** About 3 ms on Hermes. */
const SLICE_EFFORT = 5000;
/** How many tasks a dive first takes back at a dead end. */
const SETBACK = 6;

/** Each slice of work yields the best plan so far, if there is one. */
export type Slices<Result = void> = Generator<Draft | undefined, Result>;

/** Builds plans one task at a time, keeping only the most promising drafts of each length. */
export class Beam {
  best: Draft | undefined;
  /** By task: the earliest that it can end in any plan. */
  readonly earliestEnds: Int32Array;
  private triedAll = false;
  private sliceEnd = SLICE_EFFORT;
  private readonly root: Draft;
  private readonly bounds: Bounds;
  private readonly delays: Delays;
  private readonly moves: Moves;

  /** Only plans that cost less than `ceiling` are wanted. */
  constructor(
    readonly problem: Problem,
    readonly outlook: Outlook,
    readonly layer: Layer,
    public ceiling: number
  ) {
    this.root = Draft.fromHistory(problem);
    this.bounds = new Bounds(problem, outlook);
    this.delays = new Delays(problem, this.bounds, this.root);
    this.moves = new Moves(problem, outlook);
    this.bounds.judge(this.root);
    this.earliestEnds = this.bounds.ends.slice();
  }

  /** Work done so far, counted so that it is the same on every machine. */
  get effort(): number {
    return this.bounds.effort;
  }

  /** True once no further pass can find a better plan. */
  get exhausted(): boolean {
    return this.triedAll || this.root.bound >= this.ceiling;
  }

  /** One pass that keeps `width` drafts of each length. */
  *pass(width: number): Slices {
    this.layer.overflowed = false;
    let drafts = this.exhausted ? [] : [this.layer.copyOf(this.root)];
    while (this.isUnfinished(drafts)) drafts = yield* this.advance(drafts, width);
    for (const draft of drafts) this.offer(draft);
    this.triedAll = !this.layer.overflowed && !this.moves.skippedAny;
    yield this.best;
  }

  /** Finds a first plan greedily. At a dead end it goes back, each time further, wider and warier. */
  *dive(maxEffort: number): Slices {
    const { layer } = this;
    const trail = [this.root];
    let deadEnd = 0;
    let width = 1;
    while (!this.best && !this.exhausted && this.effort < maxEffort) {
      const fromRoot = trail.length === 1;
      layer.overflowed = false;
      let drafts = [layer.copyOf(trail[trail.length - 1])];
      while (this.isUnfinished(drafts) && this.effort < maxEffort) {
        if (trail.length > deadEnd + SETBACK) width = 1;
        this.bounds.caution = deadEnd > 0 ? width : 0;
        drafts = yield* this.advance(drafts, width);
        if (drafts.length > 0) trail.push(layer.copyOf(drafts[0]));
      }
      if (this.isUnfinished(drafts)) break;
      for (const draft of drafts) this.offer(draft);
      this.triedAll = fromRoot && !layer.overflowed && !this.moves.skippedAny;
      deadEnd = Math.max(deadEnd, trail.length);
      const kept = Math.max(1, trail.length - SETBACK * width);
      for (const draft of trail.splice(kept)) layer.discard(draft);
      width *= 2;
    }
    this.bounds.caution = 0;
    yield this.best;
  }

  /** Considers the plan that does the tasks in this order, each no sooner than `notBefore`. */
  follow(order: Task[], notBefore: (task: Task) => number): void {
    const draft = this.layer.copyOf(this.root);
    for (const task of order) {
      const start = draft.earliestStart(task);
      if (start === NEVER) return;
      draft.place(task, Math.max(start, notBefore(task)));
    }
    if (this.isUnfinished([draft])) return;
    this.bounds.judge(draft);
    this.delays.apply(draft);
    this.offer(draft);
  }

  offer(plan: Draft): void {
    if (plan.bound >= this.ceiling) return;
    this.best = plan;
    this.ceiling = plan.bound;
  }

  private isUnfinished(drafts: Draft[]): boolean {
    return drafts.length > 0 && drafts[0].placed < this.problem.tasks.length;
  }

  /** The best drafts that are one task longer than these. */
  private *advance(drafts: Draft[], width: number): Slices<Draft[]> {
    for (const draft of drafts) {
      this.expand(draft);
      this.layer.discard(draft);
      if (this.effort < this.sliceEnd) continue;
      yield this.best;
      this.sliceEnd = this.effort + SLICE_EFFORT;
    }
    return this.layer.take(width);
  }

  private expand(parent: Draft): void {
    const { moves } = this;
    moves.find(parent, this.ceiling > LATE_COST);
    for (let i = 0; i < moves.count; i++) {
      const task = moves.tasks[i];
      let start = moves.starts[task.index];
      if (task === moves.harmless) this.extend(parent, task, start);
      else
        for (; start < moves.horizon; start = parent.nextReuse(task, start))
          this.extend(parent, task, start);
    }
  }

  private extend(parent: Draft, task: Task, start: number): void {
    const { layer } = this;
    const finish = start + task.minutes + this.outlook.tails[task.index];
    if (finish + WASH_MINUTES * parent.washes >= this.ceiling) return;
    const draft = layer.copyOf(parent);
    draft.place(task, start);
    if (layer.hasBetterThan(draft)) return layer.discard(draft);
    if (task.holds.length > 0 && isDeadlocked(draft, this.problem, this.outlook))
      return layer.discard(draft);
    this.bounds.judge(draft);
    if (draft.lateMin > 0 && draft.bound - LATE_COST * draft.lateMin < this.ceiling)
      this.delays.apply(draft);
    if (draft.bound < this.ceiling) layer.add(draft);
    else layer.discard(draft);
  }
}
