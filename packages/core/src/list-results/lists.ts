import { viewsOf, type Views } from "../list-criteria/views";
import type { Session } from "../session/client";
import { perSession } from "../session/per-session";
import { openFeed, type Feed } from "./feed";

/** What one list screen shows: its criteria, and the rows that they give. */
export interface List {
  views: Views;
  feed: Feed;
  /** The home list outlives a restart. Any other lasts as long as its screen. */
  isHome: boolean;
}

export const homeListOf = perSession((session): List => {
  const views = viewsOf(session);
  return { views, feed: openFeed(session, views, { showsAtLaunch: true }), isHome: true };
});

/** A list of its own for a query, which leaves the home list as it is. */
export function openSideList(session: Session, query: string): List {
  const views = viewsOf(session).aside(query);
  return { views, feed: openFeed(session, views, { showsAtLaunch: false }), isHome: false };
}
