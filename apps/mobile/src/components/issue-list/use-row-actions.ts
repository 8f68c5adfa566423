import type { IssueRow } from "@issue-client/core/cache/cache";
import { termsToFind } from "@issue-client/core/list-results/excerpts";
import { Keyboard } from "react-native";

import { useViews } from "@/hooks/use-views";
import { openIssue } from "@/lib/navigation";
import { useFeed } from "@/state/list-feed";
import { useSession } from "@/state/session";
import { showFailure, showToast } from "@/state/toast";

export interface RowActions {
  open(row: IssueRow): void;
  toggleRead(row: IssueRow): void;
}

export const toggleReadLabel = (unread: boolean) => `Mark as ${unread ? "read" : "unread"}`;

export function useRowActions(): RowActions {
  const { cache } = useSession();
  const feed = useFeed();
  const views = useViews();
  return {
    open(row) {
      const terms = termsToFind(feed.page(), row);
      Keyboard.dismiss();
      feed.visit({ repoId: row.repoId, number: row.number });
      views.recent.add(views.current().text);
      openIssue(row, { terms });
    },
    toggleRead({ repoId, number, unread }) {
      const ref = { repoId, number };
      feed.keep(ref);
      cache.ready
        .then(() => {
          const undo = cache.readMarks[unread ? "markRead" : "markUnread"]([ref]);
          const message = `Marked #${number} as ${unread ? "read" : "unread"}`;
          showToast(message, "info", { label: "Undo", onPress: undo });
        })
        .catch(showFailure);
    },
  };
}
