import type { Draft } from './draft';
import { MARKS } from './marks';
import type { Outlook } from './outlook';
import type { Problem } from './problem';

const { NEVER, NONE, OVEN } = MARKS;

/** Follows the chains of tasks from a draft, to find the earliest that each can end. */
export class ChainBounds {
  /** The session lasts at least this long, by its longest chain and by the microwave's queue. */
  finish = 0;
  microwaveFinish = 0;
  /** One bit for each residue that is still to come on the board. */
  ranksToCome = 0;

  constructor(
    private readonly problem: Problem,
    private readonly outlook: Outlook,
    private readonly ends: Int32Array
  ) {}

  judge(draft: Draft): void {
    this.ends.set(draft.ends);
    this.followChains(draft);
    this.holdBackForStands(draft);
  }

  /** This is the search's hottest loop, so it does all its sums in one pass. */
  private followChains(draft: Draft): void {
    const { ends } = this;
    const { ordered, after, tails, keepsBoardOrder } = this.outlook;
    const { now, placedOf, queueUntil } = draft;
    let ranksToCome = 0;
    let boardRank = NONE;
    let boardOpensAt = now;
    let rankFirstStart = now;
    let rankLastEnd = now;
    let rankMinutes = 0;
    let microwaveStart = NEVER;
    let microwaveMinutes = 0;
    let microwaveTail = NEVER;
    let finish = this.problem.historyEndMin;
    for (let i = 0; i < ordered.length; i++) {
      const task = ordered[i];
      const { index } = task;
      if (ends[index] !== NONE) {
        if (ends[index] > finish) finish = ends[index];
        continue;
      }
      const { dependsOn, holds, minutes } = task;
      let start = now;
      const fixed = after[index];
      for (let f = 0; f < fixed.length; f++) if (ends[fixed[f]] > start) start = ends[fixed[f]];
      for (let d = 0; d < dependsOn.length; d++) {
        const end = ends[dependsOn[d].index];
        if (end > start) start = end;
      }
      for (let h = 0; h < holds.length; h++) {
        const { tool, index, ovenSetting } = holds[h];
        if (
          queueUntil[tool] > start &&
          placedOf[index] === 0 &&
          (tool !== OVEN || ovenSetting !== draft.ovenSetting)
        )
          start = queueUntil[tool];
      }
      if (task.boardRank !== NONE) {
        ranksToCome |= 1 << task.boardRank;
        if (keepsBoardOrder) {
          if (task.boardRank !== boardRank) {
            boardOpensAt = rankFirstStart + rankMinutes;
            if (rankLastEnd > boardOpensAt) boardOpensAt = rankLastEnd;
            boardRank = task.boardRank;
            rankFirstStart = NEVER;
            rankMinutes = 0;
          }
          if (boardOpensAt > start) start = boardOpensAt;
          if (start < rankFirstStart) rankFirstStart = start;
          if (start + minutes > rankLastEnd) rankLastEnd = start + minutes;
          rankMinutes += minutes;
        }
      }
      if (task.microwave) {
        if (draft.microwaveFreeAt > start) start = draft.microwaveFreeAt;
        if (start < microwaveStart) microwaveStart = start;
        if (tails[index] < microwaveTail) microwaveTail = tails[index];
        microwaveMinutes += minutes;
      }
      const end = start + minutes;
      ends[index] = end;
      if (end + tails[index] > finish) finish = end + tails[index];
    }
    this.ranksToCome = ranksToCome;
    this.microwaveFinish = microwaveMinutes ? microwaveStart + microwaveMinutes + microwaveTail : 0;
    this.finish = finish;
  }

  /** A task whose food cannot stand ends no sooner than the next task allows. */
  private holdBackForStands(draft: Draft): void {
    const { ends } = this;
    const { stands } = this.problem;
    for (let i = stands.length - 1; i >= 0; i--) {
      const { from, next, maxMin } = stands[i];
      const end = ends[next.index] - next.minutes - maxMin;
      if (end > ends[from.index] && draft.ends[from.index] === NONE) ends[from.index] = end;
    }
  }
}
