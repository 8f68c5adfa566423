import { issueKey, type IssueRef } from "../contract/issue";
import type { Pace } from "../scheduling/pacer";
import { decodeFilters } from "../search-index/pairs";
import { decodeSegment, encodeSegment, SEGMENT_PARTS } from "../search-index/segment-codec";
import type { Member, SegmentSet } from "../search-index/segment-set";
import type { BulkStore } from "../storage/storage";
import { parseStored } from "../storage/stored-json";

/** An index of any other format is rebuilt, so raise this when segments or folding change. */
const FORMAT = 5;
const MANIFEST = "manifest";
const JOURNAL = "journal";
/** Segments are spread over instances, since one that grows is rewritten whole. */
const INSTANCE_COUNT = 16;

interface Manifest {
  format: number;
  members: { id: number; live: number[] }[];
  /** The shards that a rebuild has yet to reach. */
  unindexed: number[];
}

export type IndexStore = ReturnType<typeof openIndexStore>;

/**
 * The stored copy of the segments. Writing the manifest is what commits a change. The journal names
 * the issues whose records may be ahead of the manifest.
 */
export function openIndexStore(bulk: (name: string) => BulkStore, segments: SegmentSet) {
  const index = bulk("index");
  const storeOf = (id: number) => bulk(`segments-${id % INSTANCE_COUNT}`);
  const keysOf = (id: number) => SEGMENT_PARTS.map((part) => `${id}.${part}`);
  const pairsKey = (id: number) => `${id}.pairs`;
  const storedIds = new Set<number>();
  const journal = new Map<string, IssueRef>();

  function remember(refs: IssueRef[]) {
    for (const { repoId, number } of refs) {
      journal.set(issueKey({ repoId, number }), { repoId, number });
    }
  }

  return {
    /** Returns what is still to be indexed, or undefined when there is no sound index to load. */
    async load(pace: Pace): Promise<{ journal: IssueRef[]; unindexed: number[] } | undefined> {
      const [storedManifest, storedJournal = "[]"] = await index.read([MANIFEST, JOURNAL]);
      const manifest = parseStored<Manifest>(storedManifest);
      const refs = parseStored<IssueRef[]>(storedJournal);
      if (manifest?.format !== FORMAT || !refs) return undefined;

      const members = [];
      for (const { id, live } of manifest.members) {
        await pace.breathe();
        const segment = decodeSegment(await storeOf(id).read(keysOf(id)));
        if (!segment) return undefined;
        members.push({ id, segment, live: new Int32Array(live) });
      }
      for (const { id, segment, live } of members) {
        await pace.breathe();
        segments.restore(id, segment, live);
        storedIds.add(id);
      }
      remember(refs);
      return { journal: refs, unindexed: manifest.unindexed };
    },

    async readPairs({ id, segment }: Member) {
      return (
        segment.pairs ?? decodeFilters((await storeOf(id).read([pairsKey(id)]))[0], segment.size)
      );
    },

    /** Before a rebuild, whose segments take the ids that the old manifest names. */
    abandon: () => index.write([[MANIFEST, undefined]]),

    announce(refs: IssueRef[]): Promise<void> {
      remember(refs);
      return index.write([[JOURNAL, JSON.stringify(Array.from(journal.values()))]]);
    },

    /** The segments must agree with the records when this is called. */
    async save(pace: Pace, unindexed: number[] = []) {
      const members = segments.members.map(({ id, segment, live }) => ({ id, segment, live }));
      for (const { id, segment } of members) {
        if (storedIds.has(id)) continue;
        await pace.breathe();
        const parts = encodeSegment(segment);
        await pace.breathe();
        await storeOf(id).write(keysOf(id).map((key, at) => [key, parts[at]]));
        await pace.breathe();
        await storeOf(id).write([[pairsKey(id), segment.pairs?.buffer]]);
        segment.pairs = undefined;
        storedIds.add(id);
      }
      const manifest: Manifest = {
        format: FORMAT,
        members: members.map(({ id, live }) => ({ id, live: Array.from(live) })),
        unindexed,
      };
      await index.write([
        [MANIFEST, JSON.stringify(manifest)],
        [JOURNAL, undefined],
      ]);
      journal.clear();

      for (const id of Array.from(storedIds)) {
        if (members.some((member) => member.id === id)) continue;
        await storeOf(id).write([...keysOf(id), pairsKey(id)].map((key) => [key, undefined]));
        storedIds.delete(id);
      }
    },

    /** Deletes the segments that a killed run left behind. */
    async sweep(pace: Pace) {
      for (let instance = 0; instance < INSTANCE_COUNT; instance++) {
        await pace.breathe();
        const keys = await storeOf(instance).keys();
        const strays = keys.filter((key) => !storedIds.has(parseInt(key, 10)));
        if (strays.length > 0) await storeOf(instance).write(strays.map((key) => [key, undefined]));
      }
    },
  };
}
