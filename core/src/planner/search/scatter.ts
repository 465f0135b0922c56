export const SCATTER_RANGE = 2 ** 31 - 1;

/** The number after `bits` in Lehmer's sequence, which looks random and is always the same. */
export const scatter = (bits: number): number => (bits * 48_271) % SCATTER_RANGE;
