import type { IssueCache } from "./cache";
import type { IssueRow } from "./rows";
import { parseStored } from "../storage/stored-json";
import { logFault } from "../faults";

export interface FirstScreen {
  rows: IssueRow[];
  count: number;
}

const KEY = "firstScreen";
const MAX_ROWS = 30;

type Source = Pick<IssueCache, "extras">;

/** Keeps the top of one view for the next launch. It is only a head start, so a full disk is no error. */
export function saveFirstScreen(cache: Source, viewKey: string, screen: FirstScreen): void {
  const json = JSON.stringify({
    viewKey,
    count: screen.count,
    rows: screen.rows.slice(0, MAX_ROWS),
  });
  try {
    if (cache.extras.get(KEY) !== json) cache.extras.set(KEY, json);
  } catch (error) {
    logFault("keeping the first screen", error);
    forgetFirstScreen(cache);
  }
}

/** Readable before `ready`, at a cost that does not grow with the cache. */
export function readFirstScreen(cache: Source, viewKey: string): FirstScreen | undefined {
  const stored = parseStored<FirstScreen & { viewKey: string }>(cache.extras.get(KEY));
  return stored?.viewKey === viewKey
    ? { rows: stored.rows.map(upgradeRow), count: stored.count }
    : undefined;
}

/** The first release's rows lack some fields. They lead to threads while its cache is converted. */
function upgradeRow(row: IssueRow): IssueRow {
  if (row.createdAt !== undefined) return row;
  return { ...row, createdAt: row.updatedAt, reactions: {}, review: null, checkStatus: null };
}

export function forgetFirstScreen(cache: Source): void {
  cache.extras.delete(KEY);
}
