import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Seeded chance. */
export class Dice {
  private readonly generator: ReturnType<typeof mersenne>;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  between(low: number, high: number): number {
    return low + uniformFloat64(this.generator) * (high - low);
  }

  /** Mostly near `middle`, and never more than `spread` away. */
  around(middle: number, spread: number): number {
    return middle + this.between(0, spread) - this.between(0, spread);
  }

  chance(probability: number): boolean {
    return this.between(0, 1) < probability;
  }

  uuid(): string {
    return [8, 4, 4, 4, 12]
      .map((digits) =>
        Math.floor(this.between(0, 16 ** digits))
          .toString(16)
          .padStart(digits, '0'),
      )
      .join('-');
  }
}
