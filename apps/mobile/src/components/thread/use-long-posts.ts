import type { Thread } from "@issue-client/core/records/record";
import type { Block } from "@issue-client/core/markdown/ast";
import { openDocument } from "@issue-client/core/markdown/document";
import { postKey, postsOf, type Post } from "@issue-client/core/thread/posts";
import { isLong } from "@issue-client/core/thread/rows";
import { useEffect, useState } from "react";

import { useSession } from "@/state/session";

/** Each delivery lays the list out again, so they are spaced. */
const DELIVERY_MS = 200;

/**
 * Parses a thread's long posts once `enabled`, starting with the one that it opens at, and
 * gives their blocks by their text.
 */
export function useLongPosts(
  thread: Thread,
  firstKey: string,
  enabled: boolean,
): ReadonlyMap<string, Block[]> {
  const { clock } = useSession();
  const [parsed, setParsed] = useState<ReadonlyMap<string, Block[]>>(new Map());

  useEffect(() => {
    if (!enabled) return;
    let current = true;
    async function parseAll() {
      const isFirst = (post: Post) => Number(postKey(post) === firstKey);
      const long = postsOf(thread).filter(isLong);
      long.sort((a, b) => isFirst(b) - isFirst(a));
      const fresh: [string, Block[]][] = [];
      let deliveredAt = -Infinity;
      for (const post of long) {
        await clock.yield();
        const document = openDocument(post.body);
        await document.finish(clock);
        if (!current) return;
        fresh.push([post.body, document.blocks]);
        if (post !== long.at(-1) && clock.now() - deliveredAt < DELIVERY_MS) continue;
        const batch = fresh.splice(0);
        setParsed((known) => new Map([...known, ...batch]));
        deliveredAt = clock.now();
      }
    }
    void parseAll();
    return () => {
      current = false;
    };
  }, [thread, firstKey, enabled, clock]);

  return parsed;
}
