/** The largest page of memory on a phone, and so the smallest file. */
export const PAGE_BYTES = 16_384;

/**
 * How large MMKV makes an instance's file, for the phone's tests and the benchmark. Values are
 * appended. A full file is compacted, and doubles until there is room for half as many values again,
 * or for at least eight. Only `trim` and `clear` shrink it.
 */
export class MmkvFile {
  size = PAGE_BYTES;
  liveBytes = 0;
  private end = 0;
  private readonly entries = new Map<string, number>();

  /** An undefined length deletes the key. */
  put(key: string, length: number | undefined): void {
    const former = this.entries.get(key);
    if (former === undefined && length === undefined) return;
    const bytes = key.length + (length ?? 0);
    if (this.end + bytes >= this.size) this.makeRoom(bytes);
    this.end += bytes;
    this.liveBytes += (length === undefined ? 0 : bytes) - (former ?? 0);
    if (length === undefined) this.entries.delete(key);
    else this.entries.set(key, bytes);
  }

  trim(): void {
    this.end = this.liveBytes;
    while (this.size > Math.max(PAGE_BYTES, 2 * this.end)) this.size /= 2;
  }

  clear(): void {
    this.entries.clear();
    this.liveBytes = 0;
    this.trim();
  }

  private makeRoom(bytes: number) {
    this.end = this.liveBytes;
    const needed = this.end + bytes;
    const count = this.entries.size + 1;
    const reserve = (needed / count) * Math.max(8, count / 2);
    while (needed + reserve >= this.size) this.size *= 2;
  }
}
