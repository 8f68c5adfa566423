import { z } from "zod";

import { isRefusal } from "../api/error";
import { itemsOf, knownPagesSchema, readPages, type FetchPage, type KnownPage } from "../api/pages";
import { DAY, hasPassed } from "../scheduling/clock";
import { pageSchema, type Page } from "../contract/replies";
import type { BulkStore } from "../storage/storage";
import { logFault } from "../faults";
import { parseJson } from "../json";

interface Shelf {
  documents: BulkStore;
  serverNow(): number;
  onChange(): void;
}

interface List<Item> {
  fetchedAt: number;
  pages: KnownPage<Page<Item>>[];
  items: Item[];
}

/** Lists of one kind that are stored whole, loaded when first needed, and fetched again daily. */
export function dailyLists<Item>({ documents, serverNow, onChange }: Shelf, item: z.ZodType<Item>) {
  const schema = z.object({ fetchedAt: z.number(), pages: knownPagesSchema(pageSchema(item)) });
  const empty: List<Item> = { fetchedAt: 0, pages: [], items: [] };
  const lists = new Map<string, List<Item>>();
  const loads = new Map<string, Promise<void>>();

  function show(key: string, stored: z.infer<typeof schema>) {
    lists.set(key, { ...stored, items: itemsOf(stored.pages) });
    onChange();
  }

  async function read(key: string) {
    try {
      const [text] = await documents.read([key]);
      const stored = parseJson(text as string | undefined, schema);
      if (stored) show(key, stored);
    } catch (error) {
      logFault("reading the directory", error);
    }
  }

  function load(key: string): Promise<void> {
    if (!loads.has(key)) loads.set(key, read(key));
    return loads.get(key)!;
  }

  return {
    load,
    items(key: string): Item[] {
      void load(key);
      return (lists.get(key) ?? empty).items;
    },
    async refresh(key: string, fetchPage: FetchPage<Page<Item>>, maxAge = DAY) {
      await load(key);
      const known = lists.get(key) ?? empty;
      if (!hasPassed(maxAge, known.fetchedAt, serverNow())) return;
      const pages = await readPages(fetchPage, known.pages).catch((error) => {
        // Asking again at every sync would only spend quota.
        if (isRefusal(error)) return known.pages;
        throw error;
      });
      const stored = { fetchedAt: serverNow(), pages };
      show(key, stored);
      await documents.write([[key, JSON.stringify(stored)]]);
    },
  };
}
