import { z } from "zod";

import { SECOND, toStamp } from "../time";
import type { Sorted } from "../world/sorted";
import type { ApiContext } from "./gate";
import { refusal, validated } from "./refusal";

const DEFAULT_PAGE_SIZE = 30;

const sinceSchema = z.object({ since: z.iso.datetime({ offset: true }).optional() });

function positiveQuery(c: ApiContext, name: string, fallback: number): number {
  const value = Number.parseInt(c.req.query(name) ?? "", 10);
  return value > 0 ? value : fallback;
}

function pageOf(c: ApiContext) {
  const size = Math.min(
    positiveQuery(c, "per_page", DEFAULT_PAGE_SIZE),
    c.env.settings.maxPageSize,
  );
  const page = positiveQuery(c, "page", 1);
  return { size, page, offset: (page - 1) * size };
}

function link(c: ApiContext, rel: string, query: Record<string, string | number>): string {
  const url = new URL(c.req.url);
  for (const [name, value] of Object.entries(query)) url.searchParams.set(name, `${value}`);
  return `<${url.href}>; rel="${rel}"`;
}

/** The earliest `updated_at` that the request's `since` lets through. */
export function earliestUpdate(c: ApiContext): number {
  const { since } = validated("Issue", sinceSchema, c.req.query());
  if (since === undefined) return -Infinity;
  return toStamp(since) + (c.env.settings.sinceInclusive ? 0 : SECOND);
}

/** The latest `updated_at` that lists have caught up with. */
export function latestListed(c: ApiContext): number {
  const { clock, settings } = c.env;
  return settings.listLag === 0 ? Infinity : clock.now() - settings.listLag;
}

/** Pages by offset, so that items shift when the list changes. Gives the range to answer with. */
export function numberedRange(c: ApiContext, total: number, depth = Infinity): [number, number] {
  const { size, page, offset } = pageOf(c);
  if (offset >= depth) {
    throw refusal(
      422,
      "In order to keep the API fast for everyone, pagination is limited for this resource.",
    );
  }
  const last = Math.ceil(total / size);
  const links = [
    ...(page > 1 ? [link(c, "prev", { page: page - 1 })] : []),
    ...(page < last ? [link(c, "next", { page: page + 1 }), link(c, "last", { page: last })] : []),
    ...(page > 1 ? [link(c, "first", { page: 1 })] : []),
  ];
  if (links.length > 0) c.header("link", links.join(", "));
  return [Math.min(offset, total), Math.min(offset + size, total)];
}

export function numberedPage<Item>(c: ApiContext, items: readonly Item[]): Item[] {
  return items.slice(...numberedRange(c, items.length));
}

function readCursor(cursor: string): [key: number, id: number] {
  const place =
    z.base64().safeParse(cursor).success && atob(cursor).match(/^cursor:v2:(-?\d+):(\d+)$/);
  if (!place) throw refusal(422, "The `after` cursor is not valid.");
  return [Number(place[1]), Number(place[2])];
}

interface Walk<Item> {
  ascending: boolean;
  /** Items whose key is lower are not looked at. */
  lowestKey: number;
  keep(item: Item): boolean;
}

/** Pages by an `after` cursor, as issue lists do. Page numbers alone work only near the start. */
export function cursorPage<Item extends { id: number }>(
  c: ApiContext,
  order: Sorted<Item>,
  { ascending, lowestKey, keep }: Walk<Item>,
): Item[] {
  const { size, page, offset } = pageOf(c);
  const after = c.req.query("after");
  if (after === undefined && offset >= c.env.settings.issuePageDepth) {
    throw refusal(
      422,
      "Pagination with the page parameter is not supported for large datasets, please use cursor based pagination (after/before)",
    );
  }
  const all = order.all();
  let low = order.rank(lowestKey);
  let high = all.length;
  if (after !== undefined) {
    const [key, id] = readCursor(after);
    if (ascending) low = Math.max(low, order.rank(key, id + 1));
    else high = order.rank(key, id);
  }

  const items: Item[] = [];
  let skip = after === undefined ? offset : 0;
  while (low < high && items.length <= size) {
    const item = all[ascending ? low++ : --high]!;
    if (keep(item) && skip-- <= 0) items.push(item);
  }
  if (items.length > size) {
    items.pop();
    const last = items.at(-1)!;
    const cursor = btoa(`cursor:v2:${order.keyOf(last)}:${last.id}`);
    c.header("link", link(c, "next", { page: page + 1, after: cursor }));
  }
  return items;
}
