import { Draft } from './draft';
import { MARKS } from './marks';
import type { Problem } from './problem';

const { NONE } = MARKS;

/** Whether `a` leaves the cook at least as well off as `b` does, with the same tasks placed. */
function dominates(a: Draft, b: Draft, { stands }: Problem): boolean {
  if (a.now > b.now || a.washes > b.washes || a.boardRank !== b.boardRank) return false;
  if (a.lateMin > b.lateMin) return false;
  const { ends: endsA } = a;
  const { ends: endsB, now } = b;
  for (let i = 0; i < endsA.length; i++) if (endsA[i] > now && endsA[i] > endsB[i]) return false;
  for (let i = 0; i < stands.length; i++) {
    const { from, next } = stands[i];
    if (endsA[next.index] === NONE && a.workAt[from.index] < b.workAt[from.index]) return false;
  }
  return true;
}

const REPEAT_PENALTY = 4;
/** The rank of a draft that another has since been found to dominate. */
const BEATEN = Number.MAX_SAFE_INTEGER;

const byRank = (a: Draft, b: Draft): number => a.rank - b.rank || a.serial - b.serial;

/** The most promising drafts of one length, none of them plainly worse than another. */
export class Layer {
  /** Whether a draft has been dropped for lack of room. */
  overflowed = false;
  private drafts: Draft[] = [];
  private readonly byTasksPlaced = new Map<number, Draft[]>();
  private readonly spare: Draft[] = [];

  constructor(private readonly problem: Problem) {}

  copyOf(draft: Draft): Draft {
    const copy = this.spare.pop() ?? new Draft(this.problem);
    copy.copy(draft);
    return copy;
  }

  discard(draft: Draft): void {
    this.spare.push(draft);
  }

  hasBetterThan(draft: Draft): boolean {
    const rivals = this.byTasksPlaced.get(draft.fingerprint);
    if (rivals)
      for (let i = 0; i < rivals.length; i++)
        if (dominates(rivals[i], draft, this.problem)) return true;
    return false;
  }

  add(draft: Draft): void {
    const rivals = this.byTasksPlaced.get(draft.fingerprint);
    if (rivals) {
      for (let i = 0; i < rivals.length; i++)
        if (dominates(draft, rivals[i], this.problem)) rivals[i].rank = BEATEN;
      rivals.push(draft);
    } else this.byTasksPlaced.set(draft.fingerprint, [draft]);
    draft.serial = this.drafts.push(draft);
  }

  /** Hands over the drafts kept, best first, and is then empty. */
  take(width: number): Draft[] {
    const { drafts } = this;
    this.drafts = [];
    this.byTasksPlaced.clear();
    drafts.sort(byRank);
    let alive = drafts.length;
    while (alive > 0 && drafts[alive - 1].rank === BEATEN) alive--;
    if (alive > width) {
      this.overflowed = true;
      if (width > 1) this.spreadBets(drafts);
    }
    for (const dropped of drafts.splice(Math.min(alive, width))) this.discard(dropped);
    return drafts;
  }

  /** Drafts that have taken the same tools tend to fail together, so repeats move down the list. */
  private spreadBets(drafts: Draft[]): void {
    const seen = new Map<number, number>();
    for (const draft of drafts) {
      const repeats = seen.get(draft.holdsFingerprint) ?? 0;
      seen.set(draft.holdsFingerprint, repeats + 1);
      // clz32 gives a whole logarithm, which is the same on every engine.
      draft.rank += REPEAT_PENALTY * (31 - Math.clz32(repeats + 1));
    }
    drafts.sort(byRank);
  }
}
