import type { Draft } from './draft';
import type { HoldOutlook, Outlook } from './outlook';
import { MARKS } from './marks';
import type { Problem } from './problem';

const { NEVER, NONE, OVEN, TRAY } = MARKS;

/** What the queues for vessels and the oven must still cost, given each task's earliest end. */
export class ToolBounds {
  /** The session lasts at least this long. */
  finish = 0;
  /** At least this many more vessels will need washing. */
  washes = 0;
  /** By tool: the least that the session lasts on account of its queue. */
  private readonly finishes: number[] = Array(OVEN + 1).fill(0);
  /** When each vessel of one kind can be free, soonest first. */
  private readonly freeTimes: number[] = [];

  constructor(
    private readonly problem: Problem,
    private readonly outlook: Outlook,
    private readonly ends: Int32Array
  ) {}

  judge(draft: Draft): void {
    const { holds } = this.outlook;
    this.finish = 0;
    this.washes = 0;
    for (let tool = 0; tool <= OVEN; tool++) {
      if (holds[tool].length === 0) continue;
      const finish = tool === OVEN ? this.ovenFinish(draft) : this.vesselFinish(draft, tool);
      this.finishes[tool] = finish;
      if (finish > this.finish) this.finish = finish;
    }
  }

  /** The sum of the tools' finishes, each counted as no less than `floor`, and the oven's twice. */
  crowding(floor: number): number {
    const { finishes } = this;
    let sum = finishes[OVEN] > floor ? finishes[OVEN] : floor;
    for (let tool = 0; tool <= OVEN; tool++) sum += finishes[tool] > floor ? finishes[tool] : floor;
    return sum;
  }

  /** Also adds the vessel's washes to `washes`. */
  private vesselFinish(draft: Draft, tool: number): number {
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
    if (firstStart === NEVER) return 0;

    const { firstVessel } = this.problem;
    for (let vessel = firstVessel[tool]; vessel < firstVessel[tool + 1]; vessel++) {
      if (draft.freeAt[vessel] !== NEVER) count = this.addFreeTime(count, draft.freeAt[vessel]);
      reusable += draft.reusable[vessel];
    }
    if (dirtying > reusable) this.washes += dirtying - reusable;
    else if (reusable === 0) this.washes++;

    // The holds are poured into the vessels that are free soonest, as if they could be split.
    const { freeTimes } = this;
    draft.queueUntil[tool] = freeTimes[0];
    let level = NEVER;
    for (let used = 0; used < count && freeTimes[used] < level; used++) {
      minutes += freeTimes[used] > firstStart ? freeTimes[used] : firstStart;
      const shared = ((minutes + used) / (used + 1)) | 0;
      if (shared < level) level = shared;
    }
    return level + leastTail > freeTimes[0] + longest ? level + leastTail : freeTimes[0] + longest;
  }

  /** Each setting other than the present one needs the oven to itself for its longest hold. */
  private ovenFinish(draft: Draft): number {
    const holds = this.outlook.holds[OVEN];
    let freeAt = draft.ovenFreeAt;
    let firstStart = NEVER;
    let leastTail = NEVER;
    let minutes = 0;
    let setting = NONE;
    let onTrays = 0;
    const trays = this.problem.firstVessel[TRAY + 1] - this.problem.firstVessel[TRAY] || 1;
    let longest = 0;
    for (let i = 0; i < holds.length; i++) {
      const outlook = holds[i];
      const { hold } = outlook;
      if (draft.placedOf[hold.index] > 0) {
        const end = this.endOf(outlook);
        if (end > freeAt) freeAt = end;
      } else if (hold.ovenSetting !== draft.ovenSetting) {
        if (hold.ovenSetting !== setting) {
          longest = 0;
          onTrays = 0;
        }
        setting = hold.ovenSetting;
        onTrays += outlook.trayMinutes;
        const shared = ((onTrays + trays - 1) / trays) | 0;
        const turn = outlook.minutes > shared ? outlook.minutes : shared;
        if (turn > longest) {
          minutes += turn - longest;
          longest = turn;
        }
        const start = this.startOf(outlook);
        if (start < firstStart) firstStart = start;
        if (outlook.tail < leastTail) leastTail = outlook.tail;
      }
    }
    if (firstStart === NEVER) return 0;
    draft.queueUntil[OVEN] = freeAt;
    // A hold at the present setting either joins in now or takes a turn of its own.
    const opensAt = freeAt > firstStart ? freeAt : firstStart;
    let finish = opensAt;
    for (let i = 0; i < holds.length; i++) {
      const outlook = holds[i];
      if (outlook.hold.ovenSetting !== draft.ovenSetting || draft.placedOf[outlook.hold.index] > 0)
        continue;
      const joined = this.endOf(outlook);
      const end = joined < opensAt + outlook.minutes ? joined : opensAt + outlook.minutes;
      if (end > finish) finish = end;
      if (outlook.tail < leastTail) leastTail = outlook.tail;
    }
    return finish + minutes + leastTail;
  }

  /** The hold's last `minutes` begin no sooner than this. */
  private startOf(outlook: HoldOutlook): number {
    const { firsts } = outlook;
    let start = NEVER;
    for (let i = 0; i < firsts.length; i++) {
      const own = this.ends[firsts[i].index] - firsts[i].minutes;
      if (own < start) start = own;
    }
    const lastStretch = this.endOf(outlook) - outlook.minutes;
    return lastStretch > start ? lastStretch : start;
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
