import type { Thread } from "@issue-client/core/records/record";
import type { Comment } from "@issue-client/core/contract/issue";
import { unreadComments } from "@issue-client/core/thread/posts";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";

import { useSession } from "@/state/session";
import { orToast } from "@/state/toast";

/** What was unread when the thread opened, or came since. Showing the thread marks it read. */
export function useUnread(thread: Thread): Comment[] {
  const { cache, account } = useSession();
  const [readUpTo] = useState(() => cache.readMarks.readUpTo(thread.issue));
  const focused = useIsFocused();

  useEffect(() => {
    if (focused) orToast(() => cache.readMarks.markRead([thread.issue]));
  }, [cache, thread, focused]);

  return unreadComments(thread, readUpTo, account.login);
}
