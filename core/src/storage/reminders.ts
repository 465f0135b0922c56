import type { StoredDish } from '../records/collections';
import { lastDayOf } from './expiry';

/** A local notification that should arrive. */
export interface Notice {
  /** The dish or timer that it is about. */
  subjectId: string;
  at: number;
  title: string;
  body: string;
}

/** iOS keeps 64 pending notifications, and cooking timers need some of them. */
export const MAX_REMINDERS = 44;

function remindersOf(dish: StoredDish, notifyHour: number): Notice[] {
  const verb = dish.raw ? 'Cook' : 'Eat';
  return (['tomorrow', 'today'] as const).map((when) => ({
    subjectId: dish.id,
    at: lastDayOf(dish)
      .subtract(when === 'tomorrow' ? 1 : 0, 'days')
      .hour(notifyHour)
      .valueOf(),
    title: `${dish.title}: use by ${when}`,
    body: `It is in the ${dish.method}. ${verb} it by the end of ${when}.`,
  }));
}

/** The nearest reminders that are still to come. */
export const wantedReminders = (
  dishes: Iterable<StoredDish>,
  notifyHour: number,
  now: number
): Notice[] =>
  [...dishes]
    .filter((dish) => dish.state === 'stored')
    .flatMap((dish) => remindersOf(dish, notifyHour))
    .filter((notice) => notice.at > now)
    .sort((a, b) => a.at - b.at)
    .slice(0, MAX_REMINDERS);
