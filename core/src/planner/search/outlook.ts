import { dependencyOrder } from '../steps';
import { MARKS } from './marks';
import type { Hold, Problem, Task } from './problem';

const { NONE, OVEN, TRAY } = MARKS;

export interface HoldOutlook {
  hold: Hold;
  /** The tasks that can begin the hold, and those that can end it. */
  firsts: Task[];
  lasts: Task[];
  /** The least that it lasts, and the least that the session goes on after it. */
  minutes: number;
  tail: number;
  /** How long its tasks are on a tray. */
  trayMinutes: number;
  /** Other holds that must begin before this one can end. */
  awaits: Hold[];
}

/** What holds in every plan of a problem, worked out once before the search. */
export interface Outlook {
  keepsBoardOrder: boolean;
  /** By task: others that it is made to follow, to narrow the search. */
  after: number[][];
  /** The tasks still to start, each after all that it must follow. */
  ordered: Task[];
  /** By task: the least that the session goes on after it. */
  tails: number[];
  /** The hands-on tasks still to start, longest tail first. */
  handsOn: Task[];
  /** By tool. The oven's are grouped by setting. */
  holds: HoldOutlook[][];
}

/** By task, the tasks still to start that it must directly follow. */
function predecessors(tasks: Task[], keepsBoardOrder: boolean): number[][] {
  const before = tasks.map(({ dependsOn }) =>
    dependsOn.filter((task) => !task.history).map((task) => task.index)
  );
  const onBoard = tasks.filter((task) => task.boardRank !== NONE && !task.history);
  if (keepsBoardOrder)
    for (const { index, boardRank } of onBoard) {
      const lower = onBoard.filter((task) => task.boardRank < boardRank);
      const nextLower = Math.max(...lower.map((task) => task.boardRank));
      for (const task of lower) if (task.boardRank === nextLower) before[index].push(task.index);
    }
  return before;
}

/** `follows[a][b]` is 1 when task a comes after task b in every plan. */
function closure(before: number[][], order: number[]): Uint8Array[] {
  const follows = before.map(() => new Uint8Array(before.length));
  for (const index of order) {
    const row = follows[index];
    for (const earlier of before[index]) {
      const inherited = follows[earlier];
      for (let other = 0; other < row.length; other++) row[other] |= inherited[other];
      row[earlier] = 1;
    }
  }
  return follows;
}

/** A tail is the longest chain after the task, or more if the cook has much to do by then. */
function tailsOf(
  ordered: Task[],
  before: number[][],
  follows: Uint8Array[]
): Pick<Outlook, 'tails' | 'handsOn'> {
  const tails = before.map(() => 0);
  const handsOn: Task[] = [];
  for (const task of [...ordered].reverse()) {
    const { index } = task;
    let work = 0;
    for (const later of handsOn) {
      if (!follows[later.index][index]) continue;
      work += later.minutes;
      tails[index] = Math.max(tails[index], work + tails[later.index]);
    }
    for (const earlier of before[index])
      tails[earlier] = Math.max(tails[earlier], task.minutes + tails[index]);
    if (!task.handsOn) continue;
    const place = handsOn.findIndex((other) => tails[other.index] < tails[index]);
    handsOn.splice(place < 0 ? handsOn.length : place, 0, task);
  }
  return { tails, handsOn };
}

function leastMinutes(hold: Hold, ordered: Task[], before: number[][]): number {
  const ends = before.map(() => -Infinity);
  for (const task of ordered) {
    let start = task.holds.includes(hold) ? 0 : -Infinity;
    for (const earlier of before[task.index]) if (ends[earlier] > start) start = ends[earlier];
    ends[task.index] = start + task.minutes;
  }
  const work = hold.tasks.reduce((sum, task) => sum + (task.handsOn ? task.minutes : 0), 0);
  return Math.max(work, ...hold.tasks.map((task) => ends[task.index]));
}

/** What `outlookOf` costs, in the units of the search's effort. */
export const outlookEffort = ({ tasks }: Problem): number => 2 * tasks.length ** 2 + 500;

/** Null when the recipes' own dependencies rule out the board's order. */
export function outlookOf(
  { tasks, holds }: Problem,
  keepsBoardOrder: boolean,
  after: number[][] = tasks.map(() => [])
): Outlook | null {
  const before = predecessors(tasks, keepsBoardOrder);
  after.forEach((earlier, index) => before[index].push(...earlier));
  const order = dependencyOrder(before);
  if (!order) return null;
  const ordered = order.map((index) => tasks[index]).filter((task) => !task.history);
  const follows = closure(before, order);
  const { tails, handsOn } = tailsOf(ordered, before, follows);
  const isAfter = (a: Task, b: Task): boolean => follows[a.index][b.index] === 1;

  const byTool = Array.from({ length: OVEN + 1 }, (): HoldOutlook[] => []);
  for (const hold of holds) {
    const lasts = hold.tasks.filter((task) => !hold.tasks.some((other) => isAfter(other, task)));
    const isAwaited = (task: Task): boolean =>
      lasts.some((last) => last === task || isAfter(last, task));
    byTool[hold.tool].push({
      hold,
      firsts: hold.tasks.filter((task) => !hold.tasks.some((other) => isAfter(task, other))),
      lasts,
      minutes: leastMinutes(hold, ordered, before),
      trayMinutes: hold.tasks.reduce(
        (sum, task) => sum + (task.holds.some(({ tool }) => tool === TRAY) ? task.minutes : 0),
        0
      ),
      tail: Math.min(...lasts.map((task) => tails[task.index])),
      awaits: holds.filter((other) => other !== hold && other.tasks.some(isAwaited)),
    });
  }
  byTool[OVEN].sort(
    (a, b) => a.hold.ovenSetting - b.hold.ovenSetting || a.hold.index - b.hold.index
  );
  return { keepsBoardOrder, after, ordered, tails, handsOn, holds: byTool };
}
