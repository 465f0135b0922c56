import { Draft } from './draft';
import { NONE, type Problem } from './problem';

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

const byRank = (a: Draft, b: Draft): number => a.rank - b.rank;

/** The most promising drafts of one length, none of them plainly worse than another. */
export class Layer {
  /** Whether a draft has been dropped for lack of room since `begin`. */
  overflowed = false;
  private width = 0;
  /** Drafts that rank no better than this will not be kept. */
  private cutoff = Infinity;
  private drafts: Draft[] = [];
  private readonly byTasksPlaced = new Map<number, Draft[]>();
  private readonly spare: Draft[] = [];

  constructor(private readonly problem: Problem) {}

  begin(width: number): void {
    this.width = width;
    this.overflowed = false;
  }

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
    if (draft.rank >= this.cutoff) return this.discard(draft);
    const rivals = this.byTasksPlaced.get(draft.fingerprint);
    if (rivals) {
      for (let i = 0; i < rivals.length; i++)
        if (dominates(draft, rivals[i], this.problem)) rivals[i].rank = Infinity;
      rivals.push(draft);
    } else this.byTasksPlaced.set(draft.fingerprint, [draft]);
    this.drafts.push(draft);
  }

  /** Hands over the drafts kept, best first, and is then empty. */
  take(): Draft[] {
    const kept = this.drafts.sort(byRank);
    while (
      kept.length > 0 &&
      (kept.length > this.width || kept[kept.length - 1].rank === Infinity)
    ) {
      const draft = kept.pop() as Draft;
      if (draft.rank < Infinity) this.overflowed = true;
      this.discard(draft);
    }
    this.drafts = [];
    this.byTasksPlaced.clear();
    return kept;
  }
}
