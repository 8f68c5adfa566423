import type { Pace, Pacer } from "../scheduling/pacer";
import type { Surroundings } from "./conditions";
import type { ReadPairs } from "./word-set";

/** All that a search reads. */
export interface Searchable extends Surroundings {
  pacer: Pacer;
  /** For each slot, the searched text of each of the item's parts; none where the item is gone. */
  readTexts(slots: number[], pace: Pace): Promise<string[][]>;
  readPairs: ReadPairs;
}
