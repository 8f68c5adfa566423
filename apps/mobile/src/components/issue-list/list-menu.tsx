import { markAll } from "@issue-client/core/list-results/marks";
import Mail from "lucide-react-native/icons/mail";
import MailOpen from "lucide-react-native/icons/mail-open";

import { Row } from "@/components/ui/row";
import { useMatchCount, useUnreadCount } from "@/hooks/use-match-count";
import { useListView } from "@/hooks/use-views";
import { plural } from "@/lib/format";
import { useFeed } from "@/state/list-feed";
import { useSession } from "@/state/session";
import { showFailure, showToast } from "@/state/toast";

import { ListSheet } from "./list-sheet";

export function ListMenu({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  return (
    <ListSheet visible={visible} onClose={onClose} title="This list">
      <MarkRows onClose={onClose} />
    </ListSheet>
  );
}

function MarkRows({ onClose }: { onClose: () => void }) {
  const session = useSession();
  const feed = useFeed();
  const view = useListView();
  const all = useMatchCount(view)?.count;
  const unread = useUnreadCount(view);
  const read = all === undefined || unread === undefined ? undefined : all - unread;

  function mark(as: "read" | "unread") {
    onClose();
    markAll(session, view, as).then(({ changed, undo }) => {
      feed.restart();
      showToast(`Marked ${plural(changed, "item")} as ${as}`, "info", {
        label: "Undo",
        onPress: () => void undo().then(feed.restart, showFailure),
      });
    }, showFailure);
  }

  return (
    <>
      <Row
        glyph={MailOpen}
        title="Mark all as read"
        subtitle={unread === undefined ? "Counting…" : plural(unread, "unread item")}
        disabled={unread === 0}
        onPress={() => mark("read")}
      />
      <Row
        glyph={Mail}
        title="Mark all as unread"
        subtitle={read === undefined ? "Counting…" : plural(read, "read item")}
        disabled={read === 0}
        onPress={() => mark("unread")}
      />
    </>
  );
}
