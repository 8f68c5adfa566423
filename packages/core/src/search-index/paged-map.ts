const PAGE_SIZE = 128;

/** Maps whole numbers that lie close together to positive ones, in an eighth of a `Map`'s memory. */
export class PagedMap {
  private readonly pages = new Map<number, Float64Array>();

  get(key: number): number | undefined {
    const slot = key % PAGE_SIZE;
    return this.pages.get(key - slot)?.[slot] || undefined;
  }

  /** Returns whether the key had no value before. */
  put(key: number, value: number | undefined): boolean {
    const slot = key % PAGE_SIZE;
    let page = this.pages.get(key - slot);
    if (!page) this.pages.set(key - slot, (page = new Float64Array(PAGE_SIZE)));
    const wasFree = page[slot] === 0;
    page[slot] = value ?? 0;
    return wasFree;
  }

  keys(): number[] {
    const keys: number[] = [];
    this.pages.forEach((page, first) => {
      for (let slot = 0; slot < PAGE_SIZE; slot++) if (page[slot]) keys[keys.length] = first + slot;
    });
    return keys;
  }
}
