import type { Draft } from './draft';
import type { HoldOutlook, Outlook } from './outlook';
import { NEVER, NONE, OVEN, type Problem } from './problem';

/** What the queues for vessels and the oven must still cost, given each task's earliest end. */
export class ToolBounds {
  /** The session lasts at least this long. */
  finish = 0;
  /** At least this many more vessels will need washing. */
  washes = 0;
  /** When each vessel of one kind can be free, soonest first. */
  private readonly freeTimes: number[] = [];

  constructor(
    private readonly problem: Problem,
    private readonly outlook: Outlook,
    private readonly ends: Int32Array
  ) {}

  judge(draft: Draft): void {
    const { holds } = this.outlook;
    this.finish = holds[OVEN].length > 1 ? this.ovenFinish(draft) : 0;
    this.washes = 0;
    for (let tool = 0; tool < OVEN; tool++)
      if (holds[tool].length > 0) this.judgeVessel(draft, tool);
  }

  private judgeVessel(draft: Draft, tool: number): void {
    const holds = this.outlook.holds[tool];
    const { placedOf } = draft;
    let count = 0;
    let reusable = 0;
    let dirtying = 0;
    let firstStart = NEVER;
    let minutes = 0;
    let longest = 0;
    let leastTail = NEVER;
    for (let i = 0; i < holds.length; i++) {
      const outlook = holds[i];
      const { hold } = outlook;
      const placed = placedOf[hold.index];
      if (placed === 0) {
        const start = this.startOf(outlook);
        if (start < firstStart) firstStart = start;
        if (outlook.tail < leastTail) leastTail = outlook.tail;
        if (outlook.minutes + outlook.tail > longest) longest = outlook.minutes + outlook.tail;
        minutes += outlook.minutes;
        if (!hold.plain) dirtying++;
      } else if (placed < hold.tasks.length) {
        count = this.addFreeTime(count, this.endOf(outlook));
        if (hold.plain) reusable++;
      }
    }
    if (firstStart === NEVER) return;

    const { firstVessel } = this.problem;
    for (let vessel = firstVessel[tool]; vessel < firstVessel[tool + 1]; vessel++) {
      if (draft.freeAt[vessel] !== NEVER) count = this.addFreeTime(count, draft.freeAt[vessel]);
      reusable += draft.reusable[vessel];
    }
    if (dirtying > reusable) this.washes += dirtying - reusable;
    else if (reusable === 0) this.washes++;

    // The holds are poured into the vessels that are free soonest, as if they could be split.
    const { freeTimes } = this;
    let level = NEVER;
    for (let used = 0; used < count && freeTimes[used] < level; used++) {
      minutes += freeTimes[used] > firstStart ? freeTimes[used] : firstStart;
      const shared = ((minutes + used) / (used + 1)) | 0;
      if (shared < level) level = shared;
    }
    if (level + leastTail > this.finish) this.finish = level + leastTail;
    if (freeTimes[0] + longest > this.finish) this.finish = freeTimes[0] + longest;
  }

  /** Each setting other than the present one needs the oven to itself for its longest hold. */
  private ovenFinish(draft: Draft): number {
    const holds = this.outlook.holds[OVEN];
    let freeAt = draft.ovenFreeAt;
    let firstStart = NEVER;
    let leastTail = NEVER;
    let minutes = 0;
    let setting = NONE;
    let longest = 0;
    for (let i = 0; i < holds.length; i++) {
      const outlook = holds[i];
      const { hold } = outlook;
      if (draft.placedOf[hold.index] > 0) {
        const end = this.endOf(outlook);
        if (end > freeAt) freeAt = end;
      } else if (hold.ovenSetting !== draft.ovenSetting) {
        if (hold.ovenSetting !== setting) longest = 0;
        setting = hold.ovenSetting;
        if (outlook.minutes > longest) {
          minutes += outlook.minutes - longest;
          longest = outlook.minutes;
        }
        const start = this.startOf(outlook);
        if (start < firstStart) firstStart = start;
        if (outlook.tail < leastTail) leastTail = outlook.tail;
      }
    }
    if (firstStart === NEVER) return 0;
    return (freeAt > firstStart ? freeAt : firstStart) + minutes + leastTail;
  }

  private startOf({ firsts }: HoldOutlook): number {
    let start = NEVER;
    for (let i = 0; i < firsts.length; i++) {
      const own = this.ends[firsts[i].index] - firsts[i].minutes;
      if (own < start) start = own;
    }
    return start;
  }

  private endOf({ lasts }: HoldOutlook): number {
    let end = 0;
    for (let i = 0; i < lasts.length; i++)
      if (this.ends[lasts[i].index] > end) end = this.ends[lasts[i].index];
    return end;
  }

  private addFreeTime(count: number, minute: number): number {
    const { freeTimes } = this;
    let place = count;
    for (; place > 0 && freeTimes[place - 1] > minute; place--)
      freeTimes[place] = freeTimes[place - 1];
    freeTimes[place] = minute;
    return count + 1;
  }
}
