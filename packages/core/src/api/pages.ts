import { z } from "zod";

import type { Page } from "../contract/replies";
import type { Conditional, ListOptions } from "./api";
import { PAGE_SIZE } from "./page-size";

export type FetchPage<Data> = (options: ListOptions) => Promise<Conditional<Data>>;

export interface KnownPage<Data> {
  page: string | null;
  etag: string | null;
  data: Data;
}

export const knownPagesSchema = <Data extends z.ZodType>(data: Data) =>
  z.array(z.object({ page: z.string().nullable(), etag: z.string().nullable(), data }));

/** An ETag covers the items alone, so a full last page looks unchanged when another follows it. */
function mayHideMore({ items, next }: Page<unknown>): boolean {
  return next === null && items.length === PAGE_SIZE;
}

/** Follows a list to its end. Pages that are still as `known` has them cost no quota. */
export async function readPages<Data extends Page<unknown>>(
  fetchPage: FetchPage<Data>,
  known: KnownPage<Data>[] = [],
): Promise<KnownPage<Data>[]> {
  const pages: KnownPage<Data>[] = [];
  let page: string | null = null;
  do {
    const earlier = known.find((candidate) => candidate.page === page);
    const reply = await fetchPage({ page: page ?? undefined, etag: earlier?.etag ?? undefined });
    const data: Data = reply.data ?? earlier!.data;
    pages.push({ page, etag: mayHideMore(data) ? null : reply.etag, data });
    page = data.next;
  } while (page !== null);
  return pages;
}

export function itemsOf<Item>(pages: KnownPage<Page<Item>>[]): Item[] {
  return pages.flatMap(({ data }) => data.items);
}

export async function readAll<Item>(fetchPage: FetchPage<Page<Item>>): Promise<Item[]> {
  return itemsOf(await readPages(fetchPage));
}
