import type { Pace } from "../scheduling/pacer";
import type { SearchIndex } from "../search-index/search-index";
import { ROW_CODEC, WORD_CODEC } from "../search-index/segment-codec";
import type { BulkStore } from "../storage/storage";
import { parseStored } from "../storage/stored-json";
import { openJournal, packItems, unpackItems, type PackedItems, type Touched } from "./journal";
import { textAddressAt } from "./rows";
import { listingOf, openSegmentStore, sweepSegments, type Listing } from "./segment-store";
import { encodeVerdicts, restoreVerdicts, type VerdictsListing } from "./stored-verdicts";

/** An index of any other format is rebuilt. A test fails when its bytes change and this does not. */
export const INDEX_FORMAT = 6;
const MANIFEST = "manifest";

interface Manifest {
  format: number;
  rows: Listing[];
  words: Listing[];
  /** The items with text that is in no segment yet. */
  backlog: PackedItems;
  /** The shards that a rebuild has yet to reach. */
  unindexed: number[];
  verdicts: VerdictsListing;
  /** Saves take turns at two keys, so that one cut short leaves the last one's verdicts whole. */
  verdictsKey: "verdicts.a" | "verdicts.b";
}

export type IndexStore = ReturnType<typeof openIndexStore>;

/**
 * The stored copy of the index. It trails the shards, and the journal names the items by which.
 * Writing the manifest is what commits a save.
 */
export function openIndexStore(bulk: (name: string) => BulkStore, index: SearchIndex) {
  const { rows, words, matches } = index;
  const store = bulk("index");
  const journal = openJournal(store);
  const rowStore = openSegmentStore(bulk, "rows-", ROW_CODEC);
  const wordStore = openSegmentStore(bulk, "words-", WORD_CODEC);
  let verdictsKey: Manifest["verdictsKey"] = "verdicts.a";
  let savedState = state();

  function state(): string {
    const ids = [rows, words].map(({ segments }) => segments.members.map(({ id }) => id));
    return JSON.stringify([rows.version, matches.version, ids]);
  }

  async function readAll<Read>(
    listings: Listing[],
    read: (listing: Listing) => Promise<Read | undefined>,
    pace: Pace,
  ) {
    const all: Read[] = [];
    for (const listing of listings) {
      await pace.breathe();
      const found = await read(listing);
      if (!found) return undefined;
      all.push(found);
    }
    return all;
  }

  const sweep = (pace: Pace) =>
    sweepSegments(bulk, (key) => rowStore.owns(key) || wordStore.owns(key), pace);

  return {
    announce: journal.add,
    journalLength: journal.length,
    isBehind: () => journal.length() > 0 || state() !== savedState,
    readPairs: wordStore.readPairs,
    sweep,

    /** Returns what is still to be indexed, or undefined when there is no sound index to load. */
    async load(pace: Pace): Promise<{ touched: Touched[]; unindexed: number[] } | undefined> {
      const manifest = parseStored<Manifest>((await store.read([MANIFEST]))[0]);
      if (manifest?.format !== INDEX_FORMAT) return undefined;
      const rowMembers = await readAll(manifest.rows, rowStore.read, pace);
      const wordMembers = rowMembers && (await readAll(manifest.words, wordStore.read, pace));
      const written = wordMembers && (await journal.read());
      if (!written) return undefined;

      for (const { id, segment, slots } of rowMembers) {
        await pace.breathe();
        rows.add(segment, slots, id);
        rowStore.adopt(id);
      }
      for (const { id, segment, slots } of wordMembers) {
        words.segments.add(segment, slots, words.version, id);
        wordStore.adopt(id);
      }
      verdictsKey = manifest.verdictsKey;
      restoreVerdicts(matches, manifest.verdicts, (await store.read([verdictsKey]))[0]);
      savedState = state();
      return {
        touched: unpackItems([manifest.backlog, ...written]),
        unindexed: manifest.unindexed,
      };
    },

    /** Deletes all of it before a rebuild, whose segments would take the ids of the old ones. */
    async abandon(pace: Pace) {
      const keys = await store.keys();
      if (keys.length === 0) return;
      await store.write([MANIFEST, ...keys].map((key) => [key, undefined]));
      await sweep(pace);
    },

    /** No write may run meanwhile. Indexing and merges may, so it takes the state at one moment. */
    async save(pace: Pace, unindexed: number[] = []) {
      const rowMembers = rows.segments.snapshot();
      const wordMembers = words.segments.snapshot();
      const waiting = Array.from(new Set(words.backlog.map(({ slot }) => slot)));
      const backlog = waiting.map((slot) => ({
        ref: textAddressAt(rows.at(slot)!),
        withText: true,
      }));
      const [verdicts, sets] = encodeVerdicts(matches);
      const saving = state();

      await rowStore.write(rowMembers, pace);
      await wordStore.write(wordMembers, pace);
      await pace.breathe();
      const formerKey = verdictsKey;
      const manifest: Manifest = {
        format: INDEX_FORMAT,
        rows: rowMembers.map(listingOf),
        words: wordMembers.map(listingOf),
        backlog: packItems(backlog),
        unindexed,
        verdicts,
        verdictsKey: formerKey === "verdicts.a" ? "verdicts.b" : "verdicts.a",
      };
      await store.write([
        [manifest.verdictsKey, verdicts.length > 0 ? sets : undefined],
        [MANIFEST, JSON.stringify(manifest)],
      ]);
      verdictsKey = manifest.verdictsKey;
      savedState = saving;

      await journal.clear();
      await store.write([[formerKey, undefined]]);
      await rowStore.keepOnly(rowMembers);
      await wordStore.keepOnly(wordMembers);
    },
  };
}
