import type { Thread } from "@issue-client/core/records/record";
import { findInPosts, type Spot } from "@issue-client/core/thread/find";
import { postsOf } from "@issue-client/core/thread/posts";
import { useEffect, useEffectEvent, useState } from "react";

import { useSession } from "@/state/session";

export interface Find {
  /** Null while the find bar is closed. */
  text: string | null;
  /** The terms that `count` is for. */
  terms: string[];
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
  onSpot(spot: Spot | undefined): void;
}

const NO_TERMS: string[] = [];

export function useFind({ thread, initial, onSpot }: FindOptions): Find {
  const { clock } = useSession();
  const [query, setQuery] = useState({
    text: initial.terms.length > 0 ? initial.terms.join(" ") : null,
    terms: initial.terms,
    from: initial.postKey,
  });
  const [found, setFound] = useState({
    terms: initial.terms,
    spots: [] as Spot[],
    position: -1,
    done: false,
  });

  const show = useEffectEvent((spots: Spot[]) => {
    const { terms, from } = query;
    // The thread was refreshed: the count follows, and the reader stays in place.
    if (found.done && found.terms === terms) {
      setFound({
        ...found,
        spots,
        position: Math.max(0, Math.min(found.position, spots.length - 1)),
      });
      return;
    }
    const position = Math.max(
      0,
      spots.findIndex((spot) => spot.postKey === from),
    );
    setFound({ terms, spots, position, done: true });
    onSpot(spots[position]);
  });

  useEffect(() => {
    if (query.terms.length === 0) return;
    const stale = new AbortController();
    void findInPosts(postsOf(thread), query.terms, clock, stale.signal).then((spots) => {
      if (!stale.signal.aborted) show(spots);
    });
    return () => stale.abort();
  }, [thread, query.terms, clock]);

  const count = found.spots.length;
  return {
    text: query.text,
    terms: found.terms,
    count: found.done ? count : null,
    onlyHidden: found.done && count === 0 && query.from !== undefined,
    position: found.position,
    setText(text) {
      const term = text?.trim();
      setQuery({ text, terms: term ? [term] : NO_TERMS, from: undefined });
      if (term) return;
      setFound({ terms: NO_TERMS, spots: [], position: -1, done: false });
      onSpot(undefined);
    },
    step(by) {
      if (count === 0) return;
      const position = (found.position + by + count) % count;
      setFound({ ...found, position });
      // A copy, so that the only match is brought back into view too.
      onSpot({ ...found.spots[position]! });
    },
  };
}
