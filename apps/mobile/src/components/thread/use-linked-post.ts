import type { Thread } from "@issue-client/core/records/record";
import { findPost } from "@issue-client/core/thread/posts";
import { useEffect, useState } from "react";

import { LINK_MARK_MS } from "./link-mark";

/** The post that a link leads to is marked for a moment, from when the thread has it. */
export function useLinkedPost(thread: Thread, key: string | undefined) {
  const isMissing = key !== undefined && !findPost(thread, key);
  const [faded, setFaded] = useState(false);
  useEffect(() => {
    if (key === undefined || isMissing) return;
    const timer = setTimeout(() => setFaded(true), LINK_MARK_MS);
    return () => clearTimeout(timer);
  }, [key, isMissing]);
  return { markedKey: faded ? undefined : key, isMissing };
}
