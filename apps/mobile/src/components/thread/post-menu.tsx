import type { Repository } from "@issue-client/core/contract/repository";
import { threadEnd, threadTop, type Position } from "@issue-client/core/thread/position";
import { isReply, isReview, postUrl, type Post } from "@issue-client/core/thread/posts";
import ArrowDownToLine from "lucide-react-native/icons/arrow-down-to-line";
import ArrowUpToLine from "lucide-react-native/icons/arrow-up-to-line";
import Copy from "lucide-react-native/icons/copy";
import ExternalLink from "lucide-react-native/icons/external-link";
import Link from "lucide-react-native/icons/link";
import Mail from "lucide-react-native/icons/mail";
import MailOpen from "lucide-react-native/icons/mail-open";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import ShareIcon from "lucide-react-native/icons/share";
import TextSelect from "lucide-react-native/icons/square-dashed-text";
import { useState } from "react";
import { Platform, Share } from "react-native";

import { SelectTextSheet } from "@/components/markdown/select-text";
import type { Glyph } from "@/components/ui/icon";
import { Row } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { copyText } from "@/lib/clipboard";
import { fullDate } from "@/lib/format";
import { goBack, openExternal } from "@/lib/navigation";
import { useSession } from "@/state/session";
import { orToast } from "@/state/toast";

interface PostMenuProps {
  repository: Repository;
  /** The issue itself gets the actions on the whole thread too. */
  post: Post;
  visible: boolean;
  /** Given while the thread has unread posts. */
  onMarkRead: (() => void) | undefined;
  onJump: (to: Position) => void;
  onRefresh: () => unknown;
  onClose: () => void;
}

export function PostMenu({ post, visible, onClose, ...thread }: PostMenuProps) {
  const [selecting, setSelecting] = useState(false);
  return (
    <>
      <Sheet
        visible={visible}
        onClose={onClose}
        title={`${isReview(post) ? "Review" : isReply(post) ? "Comment" : `#${post.number}`} by ${post.authorLogin}`}
        subtitle={fullDate(Date.parse(post.createdAt))}
      >
        <Actions {...thread} post={post} onSelect={() => setSelecting(true)} onClose={onClose} />
      </Sheet>
      <SelectTextSheet text={post.body} visible={selecting} onClose={() => setSelecting(false)} />
    </>
  );
}

function Actions(props: Omit<PostMenuProps, "visible"> & { onSelect: () => void }) {
  const { repository, post, onMarkRead, onJump, onRefresh, onSelect, onClose } = props;
  const { cache } = useSession();
  const url = postUrl(repository.htmlUrl, post);
  const actions: [string, Glyph, () => unknown][] = [
    ["Select text", TextSelect, onSelect],
    ["Copy as Markdown", Copy, () => copyText(post.body, "Markdown")],
    ["Copy link", Link, () => copyText(url, "Link")],
    ["Share", ShareIcon, () => share(url)],
    ["Open on GitHub", ExternalLink, () => openExternal(url)],
  ];
  if (!isReply(post)) {
    const leaveUnread = () => {
      orToast(() => cache.readMarks.markUnread([post]));
      goBack();
    };
    if (onMarkRead) actions.push(["Mark as read", MailOpen, onMarkRead]);
    actions.push(
      ["Mark as unread", Mail, leaveUnread],
      ["Refresh", RefreshCw, onRefresh],
      ["Jump to top", ArrowUpToLine, () => onJump(threadTop())],
      ["Jump to end", ArrowDownToLine, () => onJump(threadEnd())],
    );
  }
  return actions.map(([title, glyph, act]) => (
    <Row
      key={title}
      title={title}
      glyph={glyph}
      onPress={() => {
        onClose();
        act();
      }}
    />
  ));
}

function share(url: string) {
  // Android shares only a message. A desktop browser has no share sheet, and rejects.
  return Share.share(Platform.OS === "android" ? { message: url } : { url }).catch(
    (error: Error) => {
      if (error.name !== "AbortError") void copyText(url, "Link");
    },
  );
}
