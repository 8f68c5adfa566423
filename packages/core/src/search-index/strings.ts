import type { NumberArray } from "./number-array";

/** Strings end to end, and where each begins. */
interface Pool {
  text: string;
  starts: NumberArray;
}

/**
 * Each distinct string of a segment's rows. ASCII strings have even ids and a pool of their own,
 * because one wide character doubles the size of a whole string in memory.
 */
export type Strings = [Pool, Pool];

export const NON_ASCII = /[\u0080-\uffff]/;

export function stringWithId(strings: Strings, id: number): string {
  const { text, starts } = strings[id & 1]!;
  return text.slice(starts[id >> 1], starts[(id >> 1) + 1]);
}

export class StringsDraft {
  private readonly ids = new Map([["", 0]]);
  private readonly pools: [string[], string[]] = [[""], []];

  idOf(text: string, pool = Number(NON_ASCII.test(text))): number {
    let id = this.ids.get(text);
    if (id === undefined) this.ids.set(text, (id = (this.pools[pool]!.push(text) - 1) * 2 + pool));
    return id;
  }

  copy(strings: Strings, id: number): number {
    return this.idOf(stringWithId(strings, id), id & 1);
  }

  pack(): Strings {
    return [packPool(this.pools[0]), packPool(this.pools[1])];
  }
}

function packPool(texts: string[]): Pool {
  const starts = new Uint32Array(texts.length + 1);
  for (let at = 0; at < texts.length; at++) starts[at + 1] = starts[at]! + texts[at]!.length;
  return { text: texts.join(""), starts };
}
