import { DEFAULT_SORT } from "../filter/filter";
import type { IssueCache } from "./cache";
import type { IssueRow } from "./rows";
import { parseStored } from "../storage/stored-json";
import { logFault } from "../faults";

export interface FirstScreen {
  rows: IssueRow[];
  count: number;
}

type StoredScreen = FirstScreen & { viewKey: string };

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
  const stored = parseStored<StoredScreen>(cache.extras.get(KEY));
  if (stored?.rows[0] && stored.rows[0].createdAt === undefined) return upgrade(stored, viewKey);
  return stored?.viewKey === viewKey ? { rows: stored.rows, count: stored.count } : undefined;
}

/**
 * The screen that 0.2.0 kept is the only way to threads while its cache is converted. Its rows lack
 * some fields, and its key spells out the default sort.
 */
function upgrade(stored: StoredScreen, viewKey: string): FirstScreen | undefined {
  const formerKey = viewKey.replace('"sort":null', `"sort":${JSON.stringify(DEFAULT_SORT)}`);
  if (stored.viewKey !== formerKey) return undefined;
  const added = { reactions: {}, review: null, checkStatus: null };
  const rows = stored.rows.map((row) => ({ ...row, ...added, createdAt: row.updatedAt }));
  return { rows, count: stored.count };
}

export function forgetFirstScreen(cache: Source): void {
  cache.extras.delete(KEY);
}
