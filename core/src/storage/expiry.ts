import moment from 'moment';
import type { StoredDish } from '../records/collections';

const DAY_MS = 24 * 60 * 60 * 1000;
const MINUTE_MS = 60 * 1000;

type Keeping = Pick<StoredDish, 'cookedAt' | 'method' | 'fridgeDays' | 'freezerDays' | 'frozenMs'>;
type Dated = Pick<StoredDish, 'expiresAt'>;

export type Freshness = 'ok' | 'soon' | 'expired';

/** Time in the freezer stops the fridge's clock, but never past the freezer's own limit. */
function keepDays({ method, fridgeDays, freezerDays, frozenMs }: Keeping): number {
  if (freezerDays === null) return fridgeDays;
  if (method === 'freezer') return freezerDays;
  return Math.max(fridgeDays, Math.min(fridgeDays + Math.floor(frozenMs / DAY_MS), freezerDays));
}

/** 23:59 local time, in calendar days from the date on which it was cooked, wherever that was. */
export function expiryOf(dish: Keeping): string {
  const cookedOn = moment(dish.cookedAt.slice(0, 'YYYY-MM-DD'.length));
  return cookedOn.add(keepDays(dish), 'days').set({ hour: 23, minute: 59 }).format();
}

/** Read from that day's noon, so that a journey east does not name the day after. */
export const lastDayOf = ({ expiresAt }: Dated): moment.Moment =>
  moment(expiresAt).subtract(12, 'hours').startOf('day');

/** 0 on its last day. */
export const daysLeft = (dish: Dated, now: number): number =>
  Math.round(lastDayOf(dish).diff(moment(now).startOf('day')) / DAY_MS);

/** A dish is good through the whole minute 23:59. */
export const isExpired = ({ expiresAt }: Dated, now: number): boolean =>
  now >= Date.parse(expiresAt) + MINUTE_MS;

export function freshnessOf(dish: Dated, now: number): Freshness {
  if (isExpired(dish, now)) return 'expired';
  return daysLeft(dish, now) <= 1 ? 'soon' : 'ok';
}

export const formatLastDay = (dish: Dated): string => lastDayOf(dish).format('ddd D MMM');
