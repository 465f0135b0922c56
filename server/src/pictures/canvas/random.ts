import { createHash } from 'node:crypto';

const MODULUS = 2 ** 31 - 1;

/** Seeded chance (Park and Miller's), so that a recipe always gives the same picture. */
export class Random {
  private state: number;

  constructor(seed: string) {
    this.state = (createHash('sha256').update(seed).digest().readUInt32BE() % (MODULUS - 1)) + 1;
  }

  between(low: number, high: number): number {
    this.state = (this.state * 48271) % MODULUS;
    return low + ((high - low) * this.state) / MODULUS;
  }

  /** Up to `spread` either side of zero. */
  about(spread: number): number {
    return this.between(-spread, spread);
  }

  angle(): number {
    return this.about(Math.PI);
  }

  chance(probability: number): boolean {
    return this.between(0, 1) < probability;
  }

  pick<T>(choices: readonly T[]): T {
    return choices[Math.floor(this.between(0, choices.length))];
  }
}
