import { MARKS } from './marks';
import type { HoldOutlook, Outlook } from './outlook';
import type { Problem } from './problem';
import { scatter, SCATTER_RANGE } from './scatter';

const { OVEN } = MARKS;

/** The largest share of the recipes that one proposal moves. */
const MOVED_SHARE = 0.7;

interface Turn {
  outlook: HoldOutlook;
  start: number;
  minutes: number;
}

/** Pairs of turns in which the second waits for the first, given the turns in their order. */
function waits(turns: Turn[], tool: number, { firstVessel }: Problem): [Turn, Turn][] {
  if (tool === OVEN)
    return turns.flatMap((turn, place) =>
      turns
        .slice(0, place)
        .filter(({ outlook }) => outlook.hold.ovenSetting !== turn.outlook.hold.ovenSetting)
        .map((earlier): [Turn, Turn] => [earlier, turn])
    );
  const pairs: [Turn, Turn][] = [];
  const holding: Turn[] = [];
  for (const turn of turns) {
    if (holding.length === firstVessel[tool + 1] - firstVessel[tool]) {
      holding.sort((a, b) => a.start + a.minutes - b.start - b.minutes);
      const [earlier] = holding.splice(0, 1);
      pairs.push([earlier, turn]);
      turn.start = Math.max(turn.start, earlier.start + earlier.minutes);
    }
    holding.push(turn);
  }
  return pairs;
}

/**
 * Proposes orders in which the recipes take the oven and each vessel. A wrong order shows too late
 * for a beam to mend it, whereas with the order given, the bounds see its cost from the start.
 */
export class Queues {
  private bits = 12_345;

  constructor(
    private readonly problem: Problem,
    private readonly outlook: Outlook
  ) {}

  /** Whether any recipe can ever have to wait for a vessel or the oven. */
  get exist(): boolean {
    const { firstVessel } = this.problem;
    return this.outlook.holds.some((holds, tool) =>
      tool === OVEN
        ? holds.some(({ hold }) => hold.ovenSetting !== holds[0].hold.ovenSetting)
        : holds.length > firstVessel[tool + 1] - firstVessel[tool]
    );
  }

  /** The order that these ends imply, with some recipes moved: by task, the tasks it must follow. */
  propose(ends: Int32Array): number[][] {
    const { tasks } = this.problem;
    const shifts = this.shifts(Math.max(...ends) - this.problem.nowMin);
    const after = tasks.map((): number[] => []);
    this.outlook.holds.forEach((holds, tool) => {
      const turns = holds
        .filter(({ hold }) => hold.tasks.some((task) => !task.history))
        .map((outlook): Turn => {
          const { firsts, lasts, hold } = outlook;
          const end = Math.max(...lasts.map((task) => ends[task.index]));
          const start = Math.min(...firsts.map((task) => ends[task.index] - task.minutes));
          const shift = shifts.get(hold.tasks[0].ref.recipeId) ?? 0;
          return { outlook, start: start + shift, minutes: end - start };
        });
      const begun = ({ outlook }: Turn): number =>
        Number(outlook.hold.tasks.some((task) => task.history));
      turns.sort(
        (a, b) =>
          begun(b) - begun(a) || a.start - b.start || a.outlook.hold.index - b.outlook.hold.index
      );
      for (const [earlier, later] of waits(turns, tool, this.problem)) {
        if (begun(later)) continue;
        const lasts = earlier.outlook.lasts.filter((task) => !task.history);
        for (const first of later.outlook.firsts)
          after[first.index].push(...lasts.map((task) => task.index));
      }
    });
    return after;
  }

  private shifts(spanMin: number): Map<string, number> {
    const ids = [...new Set(this.outlook.ordered.map((task) => task.ref.recipeId))];
    const count = Math.ceil(ids.length * MOVED_SHARE * this.next());
    const shifts = new Map<string, number>();
    while (shifts.size < count) {
      const [id] = ids.splice(Math.floor(this.next() * ids.length), 1);
      shifts.set(id, (2 * this.next() - 1) * spanMin);
    }
    return shifts;
  }

  /** The next of a fixed, evenly spread sequence between 0 and 1. */
  private next(): number {
    this.bits = scatter(this.bits);
    return this.bits / SCATTER_RANGE;
  }
}
