import { WASH_MINUTES } from '../washing';
import { Bounds, LATE_COST } from './bounds';
import { isDeadlocked } from './deadlock';
import { Delays } from './delay';
import { Draft } from './draft';
import { Layer } from './layer';
import type { Outlook } from './outlook';
import { NEVER, NONE, type Problem, type Task } from './problem';

/** About 3 ms on Hermes. */
const SLICE_EFFORT = 6000;

/** Builds plans one task at a time, keeping only the most promising drafts of each length. */
export class Beam {
  best: Draft | undefined;
  /** True once a pass has dropped nothing that could beat `best`. */
  exhausted = false;
  private judged = 0;
  private readonly root: Draft;
  private readonly bounds: Bounds;
  private readonly delays: Delays;
  private readonly layer: Layer;
  private readonly ready: Task[] = [];
  private readonly readyAt: number[] = [];

  /** Only plans that cost less than `ceiling` are wanted. */
  constructor(
    private readonly problem: Problem,
    private readonly outlook: Outlook,
    private ceiling: number
  ) {
    this.root = Draft.fromHistory(problem);
    this.bounds = new Bounds(problem, outlook);
    this.delays = new Delays(problem, this.bounds, this.root);
    this.layer = new Layer(problem);
    this.bounds.judge(this.root);
  }

  /** Work done so far, counted in tasks looked at, so that it is the same on every machine. */
  get effort(): number {
    return this.judged * (this.outlook.ordered.length + 10) + 4 * this.delays.effort;
  }

  /** One pass that keeps `width` drafts of each length, in slices. */
  *pass(width: number): Generator<void, void> {
    const { layer } = this;
    layer.begin(width);
    let sliceEnd = this.effort + SLICE_EFFORT;
    let drafts = this.root.bound < this.ceiling ? [layer.copyOf(this.root)] : [];
    while (drafts.length > 0 && drafts[0].placed < this.problem.tasks.length) {
      for (const draft of drafts) {
        this.expand(draft);
        layer.discard(draft);
        if (this.effort < sliceEnd) continue;
        yield;
        sliceEnd = this.effort + SLICE_EFFORT;
      }
      drafts = layer.take();
    }
    for (const draft of drafts) this.offer(draft);
    this.exhausted = !layer.overflowed || this.root.bound >= this.ceiling;
  }

  /** Considers the plan that does the tasks in this order, each no sooner than `notBefore`. */
  follow(order: Task[], notBefore: (task: Task) => number): void {
    const draft = this.layer.copyOf(this.root);
    for (const task of order) {
      const start = draft.earliestStart(task);
      if (start === NEVER) return;
      draft.place(task, Math.max(start, notBefore(task)));
    }
    if (draft.placed < this.problem.tasks.length) return;
    this.bounds.judge(draft);
    this.delays.apply(draft);
    this.offer(draft);
  }

  private offer(plan: Draft): void {
    if (plan.bound >= this.ceiling) return;
    this.best = plan;
    this.ceiling = plan.bound;
  }

  private expand(parent: Draft): void {
    const { ready, readyAt } = this;
    const { ordered, keepsBoardOrder } = this.outlook;
    const { ends } = parent;
    let count = 0;
    let boardRank = NONE;
    // Nothing need start at or after `horizon`: `harmless` could have come first at no cost.
    let horizon = NEVER;
    let harmless: Task | undefined;
    for (let i = 0; i < ordered.length; i++) {
      const task = ordered[i];
      if (ends[task.index] !== NONE) continue;
      if (keepsBoardOrder && task.boardRank !== NONE) {
        if (boardRank === NONE) boardRank = task.boardRank;
        if (task.boardRank !== boardRank) continue;
      }
      const start = parent.earliestStart(task);
      if (start === NEVER) continue;
      ready[count] = task;
      readyAt[count++] = start;
      const handsFreeAt = task.handsOn ? start + task.minutes : start;
      if (handsFreeAt < horizon && this.isHarmless(parent, task)) {
        horizon = handsFreeAt;
        harmless = task;
      }
    }
    this.judged++;
    for (let i = 0; i < count; i++) {
      const task = ready[i];
      if (task.handsOn && this.ceiling <= LATE_COST && this.spoilsFood(parent, task)) continue;
      if (task === harmless) this.extend(parent, task, readyAt[i]);
      else
        for (let start = readyAt[i]; start < horizon; start = parent.nextReuse(task, start))
          this.extend(parent, task, start);
    }
  }

  /** Whether starting the task sooner can stand in the way of nothing but the cook's hands. */
  private isHarmless(draft: Draft, task: Task): boolean {
    if (task.maxStandMin < NEVER || task.microwave) return false;
    if (task.boardRank !== NONE && !(task.handsOn && this.outlook.keepsBoardOrder)) return false;
    for (let i = 0; i < task.holds.length; i++)
      if (draft.placedOf[task.holds[i].index] === 0) return false;
    return true;
  }

  /** Whether the task keeps the cook from food that is standing, however the times are shifted. */
  private spoilsFood(draft: Draft, task: Task): boolean {
    const { stands } = this.problem;
    const { ends } = draft;
    for (let i = 0; i < stands.length; i++) {
      const { from, next } = stands[i];
      if (ends[from.index] === NONE || ends[next.index] !== NONE || next === task) continue;
      const allowed = from.maxStandMin + (from.handsOn ? 0 : from.minutes);
      if (draft.work + task.minutes - draft.workAt[from.index] > allowed) return true;
    }
    return false;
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
    this.judged++;
    this.bounds.judge(draft);
    if (draft.lateMin > 0 && draft.bound - LATE_COST * draft.lateMin < this.ceiling)
      this.delays.apply(draft);
    if (draft.bound < this.ceiling) layer.add(draft);
    else layer.discard(draft);
  }
}
