import { logFault } from "@issue-client/core/faults";
import type { Thread } from "@issue-client/core/records/record";
import { isReviewKey, linkedPost, postKey } from "@issue-client/core/thread/posts";
import { useEffect, useState } from "react";

import { useSession } from "@/state/session";

import { LINK_MARK_MS } from "./link-mark";
import type { Refresh } from "./use-thread";

/** Why a link's post is not in the thread. Only a refresh tells `gone` from `absent`. */
export type LinkLoss = "looking" | "absent" | "gone";

/** The post that a link leads to. It is marked for a moment, from when the thread has it. */
export function useLinkedPost(thread: Thread, link: string | undefined, refresh: Refresh) {
  const { cache } = useSession();
  const post = link === undefined ? undefined : linkedPost(thread, link);
  const key = post ? postKey(post) : link;
  const isFound = post !== undefined;

  const [faded, setFaded] = useState(false);
  useEffect(() => {
    if (!isFound) return;
    const timer = setTimeout(() => setFaded(true), LINK_MARK_MS);
    return () => clearTimeout(timer);
  }, [isFound]);

  // `thread` follows the cache a moment later, so the cache itself is asked what the refresh brought.
  const [refreshedLoss, setRefreshedLoss] = useState<LinkLoss>();
  const { repoId, number } = thread.issue;
  const isRefreshed = refresh.data !== undefined;
  useEffect(() => {
    if (link === undefined || isFound || !isRefreshed) return;
    // A refresh also succeeds when it could not fetch the reviews.
    const mayLackIt = isReviewKey(link) && cache.digest({ repoId, number })?.details !== "current";
    cache.thread({ repoId, number }).then(
      (stored) => {
        if (!stored || !linkedPost(stored, link)) setRefreshedLoss(mayLackIt ? "absent" : "gone");
      },
      (error) => logFault("looking for a linked post", error),
    );
  }, [cache, repoId, number, link, isFound, isRefreshed]);

  const loss: LinkLoss = refreshedLoss ?? (refresh.error ? "absent" : "looking");
  return {
    key,
    markedKey: faded ? undefined : key,
    loss: link === undefined || isFound ? undefined : loss,
  };
}
