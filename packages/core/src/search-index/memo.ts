import type { Work } from "../scheduling/pacer";

/** A map that forgets the entry that was used least recently. */
export class RecentlyUsed<Value> {
  readonly entries = new Map<string, Value>();

  constructor(private readonly capacity: number) {}

  get(key: string): Value | undefined {
    const value = this.entries.get(key);
    if (value !== undefined) this.set(key, value);
    return value;
  }

  set(key: string, value: Value): void {
    const { entries } = this;
    entries.delete(key);
    entries.set(key, value);
    if (entries.size > this.capacity) entries.delete(entries.keys().next().value!);
  }
}

/** Remembers, for each segment, the most recently used results of some work on it. */
export function segmentMemo<Value>(capacity: number) {
  const memos = new WeakMap<object, RecentlyUsed<Value>>();
  return function* remember(segment: object, key: string, work: () => Work<Value>): Work<Value> {
    let memo = memos.get(segment);
    if (!memo) memos.set(segment, (memo = new RecentlyUsed(capacity)));
    const value = memo.get(key) ?? (yield* work());
    memo.set(key, value);
    return value;
  };
}
