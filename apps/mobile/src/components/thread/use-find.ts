import type { Thread } from "@issue-client/core/records/record";
import { findInThread, firstSpotFrom, HEADING } from "@issue-client/core/thread/find";
import type { Spot } from "@issue-client/core/thread/position";
import { useEffect, useEffectEvent, useState } from "react";

import { useSession } from "@/state/session";

/** What Find does to the posts. */
export interface Marks {
  /** The current match, or the last one before Find was cleared. */
  spot: Spot | undefined;
  /** Find was cleared, so no match is coloured. */
  unmarked: boolean;
  termsIn(postKey: string): string[];
}

export interface Find {
  /** Null while the find bar is closed. */
  text: string | null;
  marks: Marks;
  /** Null until the thread has been searched. */
  count: number | null;
  /** The search that opened the thread matched only what Markdown does not show. */
  onlyHidden: boolean;
  position: number;
  setText(text: string | null): void;
  step(by: 1 | -1): void;
}

interface FindOptions {
  thread: Thread;
  /** The terms of the search that opened the thread, and the post in which it found them. */
  initial: { terms: string[]; postKey: string | undefined };
  /** The key of the first post on the screen, unless the title is there too. */
  readerAt: string | undefined;
  onSpot(spot: Spot): void;
}

const NO_TERMS: string[] = [];

const isSameSpot = (a: Spot, b: Spot) =>
  a.postKey === b.postKey && a.blockKey === b.blockKey && a.match === b.match;

export function useFind({ thread, initial, readerAt, onSpot }: FindOptions): Find {
  const { clock } = useSession();
  const [query, setQuery] = useState({
    text: initial.terms.length > 0 ? initial.terms.join(" ") : null,
    terms: initial.terms,
    from: initial.postKey,
  });
  // Typed words are looked for from where the reader was when the bar opened.
  const [openedAt, setOpenedAt] = useState<string>();
  const [found, setFound] = useState({
    terms: initial.terms,
    spots: [] as Spot[],
    position: -1,
    done: false,
  });

  const spot = found.spots[found.position];
  // The post of the last match keeps the layout that its terms gave it, such as open `details`.
  const [left, setLeft] = useState<{ spot: Spot; terms: string[] }>();
  const kept = found.terms.length === 0 ? left : undefined;

  const show = useEffectEvent((spots: Spot[]) => {
    const { terms, from } = query;
    // The thread was refreshed: the count follows, and a reader who is at a match stays in place.
    if (found.spots.length > 0 && found.terms === terms) {
      const same = spots.findIndex((other) => spot && isSameSpot(other, spot));
      const nearest = Math.max(0, Math.min(found.position, spots.length - 1));
      setFound({ ...found, spots, position: same >= 0 ? same : nearest });
      return;
    }
    const searched = spots.findIndex((spot) => spot.postKey === from && spot.blockKey !== HEADING);
    const position = searched >= 0 ? searched : firstSpotFrom(thread, spots, openedAt);
    setFound({ terms, spots, position, done: true });
    if (spots[position]) onSpot(spots[position]);
  });

  useEffect(() => {
    if (query.terms.length === 0) return;
    const stale = new AbortController();
    void findInThread(thread, query.terms, clock, stale.signal).then((spots) => {
      if (!stale.signal.aborted) show(spots);
    });
    return () => stale.abort();
  }, [thread, query.terms, clock]);

  const count = found.spots.length;
  return {
    text: query.text,
    marks: {
      spot: spot ?? kept?.spot,
      unmarked: found.terms.length === 0,
      termsIn: (key) => (kept?.spot.postKey === key ? kept.terms : found.terms),
    },
    count: found.done ? count : null,
    onlyHidden: found.done && count === 0 && query.from !== undefined,
    position: found.position,
    setText(text) {
      if (query.text === null) setOpenedAt(readerAt);
      const term = text?.trim();
      setQuery({ text, terms: term ? [term] : NO_TERMS, from: undefined });
      if (term) return;
      if (spot) setLeft({ spot, terms: found.terms });
      setFound({ terms: NO_TERMS, spots: [], position: -1, done: false });
    },
    step(by) {
      if (count === 0) return;
      const position = (found.position + by + count) % count;
      setFound({ ...found, position });
      onSpot(found.spots[position]!);
    },
  };
}
