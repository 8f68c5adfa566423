import { issueKey, type IssueRef } from "../contract/issue";
import type { BulkStore } from "../storage/storage";
import { parseStored } from "../storage/stored-json";

/** An item that the stored index may be behind on. */
export interface Touched {
  ref: IssueRef;
  /** In its text, and not only in its row. */
  withText: boolean;
}

/** Three numbers for each item: repository, number, and 1 for `withText`. */
export type PackedItems = number[];

const PREFIX = "journal.";

export function packItems(items: Touched[]): PackedItems {
  return items.flatMap(({ ref, withText }) => [ref.repoId, ref.number, Number(withText)]);
}

/** Names each item once. */
export function unpackItems(lists: PackedItems[]): Touched[] {
  const items = new Map<string, Touched>();
  for (const list of lists) {
    for (let at = 0; at < list.length; at += 3) {
      const ref = { repoId: list[at]!, number: list[at + 1]! };
      const withText = list[at + 2] === 1 || items.get(issueKey(ref))?.withText === true;
      items.set(issueKey(ref), { ref, withText });
    }
  }
  return Array.from(items.values());
}

/** The items written since the index was last stored. Each write adds one small value. */
export function openJournal(store: BulkStore) {
  let keys: string[] = [];
  let nextId = 0;
  let length = 0;

  return {
    /** How many writes of items it names. */
    length: () => length,
    /** Undefined when it is damaged. */
    async read(): Promise<PackedItems[] | undefined> {
      const found = (await store.keys()).filter((key) => key.startsWith(PREFIX));
      const lists = (await store.read(found)).map((value) => parseStored<PackedItems>(value));
      if (!lists.every((list) => list !== undefined)) return undefined;
      keys = found;
      nextId = found.reduce((next, key) => Math.max(next, Number(key.slice(PREFIX.length)) + 1), 0);
      length = lists.reduce((sum, list) => sum + list.length / 3, 0);
      return lists;
    },
    async add(items: Touched[]) {
      const key = PREFIX + nextId++;
      await store.write([[key, JSON.stringify(packItems(items))]]);
      keys.push(key);
      length += items.length;
    },
    async clear() {
      await store.write(keys.map((key) => [key, undefined]));
      keys = [];
      length = 0;
    },
  };
}
