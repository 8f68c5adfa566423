import type { IssueRow } from "@issue-client/core/cache/cache";
import { termsBeyondTitle } from "@issue-client/core/list-results/excerpts";
import { termsOfRow } from "@issue-client/core/list-results/page";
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
      const terms = termsOfRow(feed.page(), row);
      const inText = termsBeyondTitle(row.title, terms).length > 0;
      Keyboard.dismiss();
      feed.visit({ repoId: row.repoId, number: row.number });
      views.recent.add(views.current().text);
      openIssue(row, { terms: inText ? terms.text : [] });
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
