/** Seeded randomness (Mulberry32), so that made-up data is the same on every run. */
export class Random {
  constructor(private state: number) {}

  /** From 0 up to, but never, 1. */
  next(): number {
    this.state = (this.state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(this.state ^ (this.state >>> 15), this.state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }

  chance(probability: number): boolean {
    return this.next() < probability;
  }

  /** Both ends included. */
  between(low: number, high: number): number {
    return low + Math.floor(this.next() * (high - low + 1));
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[Math.floor(this.next() * items.length)]!;
  }

  /** The first items far more often than the last, as by Zipf's law. */
  favour<Item>(items: readonly Item[]): Item {
    return items[Math.floor(Math.exp(Math.log(items.length + 1) * this.next())) - 1]!;
  }

  /** Log-normal: mostly near the median, now and then many times more. */
  longTailed(median: number, spread: number): number {
    const normal = Math.sqrt(-2 * Math.log(1 - this.next())) * Math.cos(2 * Math.PI * this.next());
    return median * Math.exp(spread * normal);
  }

  hex(length: number): string {
    return this.several(length, () => this.between(0, 15).toString(16)).join("");
  }

  several<Item>(count: number, make: (index: number) => Item): Item[] {
    const items = Array<Item>(count);
    for (let index = 0; index < count; index++) items[index] = make(index);
    return items;
  }
}
