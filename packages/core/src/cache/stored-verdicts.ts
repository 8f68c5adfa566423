import type { MatchMemory } from "../search-index/match-memory";
import type { BulkValue } from "../storage/storage";

/** For each remembered term: its key, the length of each of its two sets, and its count of reads. */
export type VerdictsListing = [key: string, length: number, reads: number][];

/** The sets go end to end in one value. */
export function encodeVerdicts(matches: MatchMemory): [VerdictsListing, ArrayBuffer] {
  const all = matches.all();
  const listing: VerdictsListing = all.map(([key, { sure, reads }]) => [key, sure.length, reads]);
  const sets = new Int32Array(lengthOf(listing));
  let end = 0;
  for (const [, { sure, maybe }] of all) {
    sets.set(sure, end);
    sets.set(maybe, end + sure.length);
    end += 2 * sure.length;
  }
  return [listing, sets.buffer];
}

/** They only save work, so a damaged value is passed over. */
export function restoreVerdicts(
  matches: MatchMemory,
  listing: VerdictsListing,
  stored: BulkValue | undefined,
): void {
  if (typeof stored !== "object" || stored.byteLength !== 4 * lengthOf(listing)) return;
  const sets = new Int32Array(stored);
  let end = 0;
  for (const [key, length, reads] of listing) {
    const sure = sets.slice(end, (end += length));
    matches.restore(key, { sure, maybe: sets.slice(end, (end += length)), reads });
  }
}

function lengthOf(listing: VerdictsListing): number {
  return listing.reduce((sum, [, length]) => sum + 2 * length, 0);
}
