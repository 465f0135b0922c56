import { VESSELS } from '../../catalog/vocabulary';

/**
 * Modules unpack these once. Read as imports, which CommonJS turns into getters, they would
 * double the time of the search.
 */
export const MARKS = {
  /** Later than any plan, and still a small integer, which engines handle fastest. */
  NEVER: 1 << 28,
  NONE: -1,
  /** The oven's tool number. The vessels' numbers are their places in `VESSELS`. */
  OVEN: VESSELS.length,
  TRAY: VESSELS.indexOf('tray'),
};
