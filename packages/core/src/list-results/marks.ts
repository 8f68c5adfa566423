import { allOf, flag, not } from "../filter/build";
import { DEFAULT_SORT } from "../filter/filter";
import type { Session } from "../session/client";
import type { Criteria } from "../list-criteria/list-view";
import { resolveView } from "../list-criteria/resolve";
import { firstRefs } from "./order";

const MARKS_AT_ONCE = 1000;

export interface Marked {
  /** How many items changed. */
  changed: number;
  /** Puts back what was read of each. */
  undo(): Promise<void>;
}

/** Marks every match of a view. */
export async function markAll(
  session: Session,
  view: Criteria,
  mark: "read" | "unread",
): Promise<Marked> {
  const { cache, clock } = session;
  await cache.ready;
  const { filter } = resolveView(view, session);
  const unmarked = mark === "read" ? flag("unread") : not(flag("unread"));
  const changed = await cache.count(allOf([filter, unmarked]));
  // Read ones too, since a change that they show would make them unread when its facts arrive.
  const results = await cache.search(filter, DEFAULT_SORT);
  await results.finish();

  const refs = firstRefs(results, results.length);
  const undos: (() => void)[] = [];
  for (let at = 0; at < refs.length; at += MARKS_AT_ONCE) {
    await clock.yield();
    const slice = refs.slice(at, at + MARKS_AT_ONCE);
    undos.push(cache.readMarks[mark === "read" ? "markRead" : "markUnread"](slice));
  }
  return {
    changed,
    async undo() {
      for (const undoSlice of undos) {
        undoSlice();
        await clock.yield();
      }
    },
  };
}
