import { STEP, type Work } from "../scheduling/pacer";

/** A stable merge sort, since the built-in sort cannot be paused. Reuses `items` as scratch space. */
export function* sortInSteps<Item>(
  items: Item[],
  compare: (a: Item, b: Item) => number,
): Work<Item[]> {
  let from = items;
  let to = items.slice();
  for (let width = 1; width < items.length; width *= 2) {
    for (let start = 0; start < items.length; start += 2 * width) {
      const middle = Math.min(start + width, items.length);
      const end = Math.min(middle + width, items.length);
      for (let at = start, left = start, right = middle; at < end; at++) {
        const takeLeft = left < middle && (right >= end || compare(from[left]!, from[right]!) <= 0);
        to[at] = from[takeLeft ? left++ : right++]!;
        if (at % STEP === STEP - 1) yield;
      }
    }
    [from, to] = [to, from];
  }
  return from;
}
