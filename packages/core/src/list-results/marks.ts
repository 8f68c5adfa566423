import { allOf, flag, not } from "../filter/build";
import { DEFAULT_SORT } from "../filter/filter";
import type { Session } from "../session/client";
import type { Criteria } from "../list-criteria/list-view";
import { resolveView } from "../list-criteria/resolve";
import { firstRefs } from "./order";

const MARKS_AT_ONCE = 1000;

/** Marks every match of a view, and resolves to how many of them changed. */
export async function markAll(
  session: Session,
  view: Criteria,
  mark: "read" | "unread",
): Promise<number> {
  const { cache, clock } = session;
  await cache.ready;
  const { filter } = resolveView(view, session);
  const unmarked = mark === "read" ? flag("unread") : not(flag("unread"));
  const changed = await cache.count(allOf([filter, unmarked]));
  // Read ones too, since a change that they show would make them unread when its facts arrive.
  const results = await cache.search(filter, DEFAULT_SORT);
  await results.finish();

  const refs = firstRefs(results, results.length);
  for (let at = 0; at < refs.length; at += MARKS_AT_ONCE) {
    await clock.yield();
    const slice = refs.slice(at, at + MARKS_AT_ONCE);
    if (mark === "read") cache.readMarks.markRead(slice);
    else cache.readMarks.markUnread(slice);
  }
  return changed;
}
