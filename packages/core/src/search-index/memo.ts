import type { Work } from "../scheduling/pacer";
import type { Segment } from "./segment";

/** Remembers, for each segment, the most recently used results of some work on it. */
export function segmentMemo<Value>(capacity: number) {
  const memos = new WeakMap<Segment, Map<string, Value>>();
  return function* remember(segment: Segment, key: string, work: () => Work<Value>): Work<Value> {
    let memo = memos.get(segment);
    if (!memo) memos.set(segment, (memo = new Map<string, Value>()));
    const value = memo.get(key) ?? (yield* work());
    memo.delete(key);
    memo.set(key, value);
    if (memo.size > capacity) memo.delete(memo.keys().next().value!);
    return value;
  };
}
