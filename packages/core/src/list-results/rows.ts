import type { IssueCache, IssueRow } from "../cache/cache";
import { issueKey, type IssueRef } from "../contract/issue";

interface Known {
  revision: number;
  json: string | undefined;
  row: IssueRow | undefined;
}

/** Many screens' worth. Forgetting a row that is in view costs one needless redraw. */
const MAX_KNOWN = 400;

/** Reads rows so that an unchanged one stays the same object, and a sync redraws only what it changed. */
export function stableRows(
  cache: IssueCache,
  onTurnedUnread: (key: string) => void,
): (ref: IssueRef) => IssueRow | undefined {
  const known = new Map<string, Known>();
  return (ref) => {
    const key = issueKey(ref);
    const revision = cache.revision$.get();
    const last = known.get(key);
    if (last?.revision === revision) return last.row;

    const fresh = cache.row(ref);
    const json = JSON.stringify(fresh);
    const row = last && last.json === json ? last.row : fresh;
    if (row?.unread && last?.row?.unread === false) onTurnedUnread(key);
    known.delete(key);
    known.set(key, { revision, json, row });
    if (known.size > MAX_KNOWN) known.delete(known.keys().next().value!);
    return row;
  };
}
