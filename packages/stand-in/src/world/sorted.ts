/** Items in the order of a key, then of id. Sorts only when read after a change. */
export class Sorted<Item extends { id: number }> {
  private items: Item[] = [];
  private stale = false;

  constructor(readonly keyOf: (item: Item) => number) {}

  add(item: Item): void {
    this.items.push(item);
    this.stale = true;
  }

  remove(item: Item): void {
    this.items.splice(this.items.indexOf(item), 1);
  }

  keyChanged(): void {
    this.stale = true;
  }

  all(): readonly Item[] {
    if (this.stale) this.items.sort((a, b) => this.keyOf(a) - this.keyOf(b) || a.id - b.id);
    this.stale = false;
    return this.items;
  }

  /** The number of items that come before this place. */
  rank(key: number, id = 0): number {
    const items = this.all();
    let low = 0;
    let high = items.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      const item = items[middle]!;
      if ((this.keyOf(item) - key || item.id - id) < 0) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
