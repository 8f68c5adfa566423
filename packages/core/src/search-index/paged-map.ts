const PAGE_SIZE = 128;

/** Maps issue numbers to slots. Numbers lie close together, so arrays take far less than a `Map`. */
export class PagedMap {
  private readonly pages = new Map<number, Int32Array>();

  get(key: number): number | undefined {
    const offset = key % PAGE_SIZE;
    return this.pages.get(key - offset)?.[offset] || undefined;
  }

  put(key: number, value: number | undefined): void {
    const offset = key % PAGE_SIZE;
    let page = this.pages.get(key - offset);
    if (!page) this.pages.set(key - offset, (page = new Int32Array(PAGE_SIZE)));
    page[offset] = value ?? 0;
  }

  keys(): number[] {
    const keys: number[] = [];
    this.pages.forEach((page, first) => {
      for (let offset = 0; offset < PAGE_SIZE; offset++)
        if (page[offset]) keys[keys.length] = first + offset;
    });
    return keys;
  }
}
