import { withPendingState, stateChangesOf } from "@issue-client/core/actions/state-changes";
import type { Thread } from "@issue-client/core/records/record";
import type { IssueEvent } from "@issue-client/core/contract/issue";
import type { Repository } from "@issue-client/core/contract/repository";
import { excerpt } from "@issue-client/core/list-results/excerpt";
import { anchorSpot, type Spot } from "@issue-client/core/thread/find";
import { BODY_KEY, commentKey, postKey, type Post } from "@issue-client/core/thread/posts";
import { threadRows } from "@issue-client/core/thread/rows";
import { useSelector } from "@legendapp/state/react";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";

import { useBlockVisibility } from "@/components/markdown/folds";
import { Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import type { OpenIssueOptions } from "@/lib/navigation";
import { useSession } from "@/state/session";

import { departureOf } from "./departure";
import { FindBar } from "./find-bar";
import { isHidden, scopeOf } from "./post-rules";
import { PostMenu } from "./post-menu";
import { ThreadContext, type ThreadContextValue } from "./thread-context";
import { ThreadDock } from "./thread-dock";
import { ThreadList } from "./thread-list";
import { ThreadNotices } from "./thread-notices";
import { useFind } from "./use-find";
import { useLongPosts } from "./use-long-posts";
import { useReveal } from "./use-reveal";
import { useSteadyEvents } from "./use-steady-events";
import type { Refresh } from "./use-thread";
import { useUnread } from "./use-unread";

interface ThreadViewProps {
  repository: Repository;
  thread: Thread;
  events: IssueEvent[];
  opening: OpenIssueOptions;
  refresh: Refresh;
  onRefresh: () => Promise<unknown>;
}

/** The post that a link or a search points at. */
function targetKey(
  thread: Thread,
  { commentId, terms = [] }: OpenIssueOptions,
): string | undefined {
  if (commentId !== undefined) return commentKey(commentId);
  const match = terms.length > 0 ? excerpt(thread, terms) : undefined;
  return match && (match.commentId === null ? BODY_KEY : commentKey(match.commentId));
}

export function ThreadView({
  repository,
  thread,
  events,
  opening,
  refresh,
  onRefresh,
}: ThreadViewProps) {
  const changes = stateChangesOf(useSession());
  const pendingState = useSelector(() => changes.pending(thread.issue));
  const issue = withPendingState(thread.issue, pendingState);

  const unread = useUnread(thread);
  const firstUnreadId = unread[0]?.id;
  const [target] = useState(() => targetKey(thread, opening));
  const [spot, setSpot] = useState<Spot>();
  const find = useFind({
    thread,
    initial: { terms: opening.terms ?? [], postKey: target },
    onSpot: setSpot,
  });
  const { terms } = find;

  const [opened, setOpened] = useState<ReadonlySet<string>>(new Set());
  const open = (key: string) => setOpened((keys) => new Set(keys).add(key));
  const [menu, setMenu] = useState<{ post: Post; visible: boolean }>({
    post: issue,
    visible: false,
  });

  const steady = useSteadyEvents(events);
  const refreshAll = () => onRefresh().then(steady.showAll);
  const longPosts = useLongPosts(thread);
  const isShown = useBlockVisibility();
  const rows = threadRows(thread, {
    events: steady.events,
    firstUnreadId,
    unfolded: opened,
    blocksOf(post) {
      if (isHidden(post, opened, terms)) return [];
      const scope = scopeOf(thread.issue, post, terms);
      return longPosts.get(post.body)?.filter((block) => isShown(block, scope));
    },
  });
  const { list, frame, spotView } = useReveal(spot, rows);

  const context: ThreadContextValue = {
    issue,
    terms,
    spot,
    spotView,
    opened,
    open,
    showAnchor(post, anchor) {
      const scope = scopeOf(issue, post, terms);
      setSpot(anchorSpot(post, anchor, (block) => isShown(block, scope)) ?? spot);
    },
    openMenu: (post) => setMenu({ post, visible: true }),
  };
  const firstUnreadKey = unread[0] && postKey(unread[0]);
  const departure = departureOf(refresh);

  return (
    <Screen>
      <Header
        title={`${issue.isPullRequest ? "PR" : "Issue"} #${issue.number}`}
        subtitle={repository.fullName}
        slots={2}
        right={
          <>
            <IconButton
              label="Find in thread"
              glyph={Search}
              onPress={() => find.setText(find.text === null ? "" : null)}
            />
            <IconButton
              label="More actions"
              glyph={Ellipsis}
              onPress={() => context.openMenu(issue)}
            />
          </>
        }
      />
      {find.text !== null && <FindBar find={find} />}
      <ThreadContext value={context}>
        <ThreadList
          list={list}
          frame={frame}
          rows={rows}
          openAt={target ?? firstUnreadKey}
          unread={{ key: firstUnreadKey, count: unread.length }}
          onView={steady.onView}
          onRefresh={refreshAll}
        />
      </ThreadContext>
      <ThreadNotices refresh={refresh} departure={departure} />
      <ThreadDock
        repository={repository}
        issue={issue}
        writable={!departure}
        list={list}
        changing={pendingState !== undefined}
      />
      <PostMenu
        {...menu}
        repository={repository}
        list={list}
        onRefresh={refreshAll}
        onClose={() => setMenu((shown) => ({ ...shown, visible: false }))}
      />
    </Screen>
  );
}
