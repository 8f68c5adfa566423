import { withPendingState, stateChangesOf } from "@issue-client/core/actions/state-changes";
import { issueKey } from "@issue-client/core/contract/issue";
import type { Repository } from "@issue-client/core/contract/repository";
import { draftsOf } from "@issue-client/core/drafts/drafts";
import type { Thread } from "@issue-client/core/records/record";
import { anchorPosition, firstPostWith } from "@issue-client/core/thread/find";
import { arrivalAt, type Destination, type Position } from "@issue-client/core/thread/position";
import { commentKey, isReply, postKey, type Post } from "@issue-client/core/thread/posts";
import { threadRows } from "@issue-client/core/thread/rows";
import { useSelector } from "@legendapp/state/react";
import { useEffect, useEffectEvent, useState } from "react";

import { useOnPosted } from "@/components/drafts/use-on-posted";
import { useBlockVisibility } from "@/components/markdown/folds";
import { Screen } from "@/components/ui/screen";
import { useSession } from "@/state/session";
import { orToast } from "@/state/toast";

import { departureOf } from "./departure";
import { FindBar } from "./find-bar";
import { isHidden, scopeOf } from "./post-rules";
import { PostMenu } from "./post-menu";
import { ThreadContext, type ThreadContextValue } from "./thread-context";
import { ThreadDock } from "./thread-dock";
import { ThreadHeader } from "./thread-header";
import { ThreadList } from "./thread-list";
import { ThreadNotices } from "./thread-notices";
import { UnreadChip } from "./unread-chip";
import { useFind } from "./use-find";
import { useFolds } from "./use-folds";
import { useLinkedPost } from "./use-linked-post";
import { useLongPosts } from "./use-long-posts";
import { useReadingPlace } from "./use-reading-place";
import { useSteadyEvents } from "./use-steady-events";
import type { Refresh } from "./use-thread";

/** What a thread opens at. The first that is given wins. */
export interface Opening {
  position?: Position;
  linkedKey?: string;
  terms: string[];
}

interface ThreadViewProps {
  repository: Repository;
  thread: Thread;
  opening: Opening;
  refresh: Refresh;
  onCover: (position: Position) => void;
}

const NO_POSTS: Post[] = [];

export function ThreadView({ repository, thread, opening, refresh, onCover }: ThreadViewProps) {
  const session = useSession();
  const pendingState = useSelector(() => stateChangesOf(session).pending(thread.issue));
  const issue = withPendingState(thread.issue, pendingState);

  const [matched] = useState(() => firstPostWith(thread, opening.terms));
  const linked = useLinkedPost(thread, opening.linkedKey, refresh);
  const targetKey = linked.key ?? (matched && postKey(matched));
  const place = useReadingPlace({
    thread,
    opening: opening.position ?? (targetKey === undefined ? undefined : arrivalAt(targetKey)),
    onCover,
  });
  const { reading, keeper, start, destination, inView, moveTo } = place;

  const newPosts = reading.newPosts(thread);
  const unread = useSelector(() => reading.unshown(newPosts.filter(isReply)));

  // A thread that is new altogether needs no marks to say which part is.
  const news = newPosts[0] === thread.issue ? NO_POSTS : newPosts;
  const { opened, open, setOpen, isOpen, reveal } = useFolds({
    thread,
    startKey: start.postKey,
    news,
  });
  function goTo(to: Destination) {
    reveal(to.postKey);
    moveTo(to);
  }

  // A link to a blank review finds its post only once the line comments are stored.
  const followLink = useEffectEvent((key: string) => {
    if (key !== start.postKey && !opening.position) goTo(arrivalAt(key));
  });
  useEffect(() => {
    if (linked.key) followLink(linked.key);
  }, [linked.key]);
  useOnPosted(draftsOf(session), ({ ref, commentId }) => {
    const isHere = commentId !== null && issueKey(ref) === issueKey(issue);
    if (isHere) goTo(arrivalAt(commentKey(commentId)));
  });

  const [menu, setMenu] = useState<{ post: Post; visible: boolean }>({
    post: issue,
    visible: false,
  });

  const topPost = inView?.atTop ? undefined : inView?.posts[0];
  const find = useFind({
    thread,
    initial: { terms: opening.terms, postKey: targetKey },
    readerAt: topPost && postKey(topPost),
    onSpot: goTo,
  });
  const { marks } = find;

  const steady = useSteadyEvents(thread.events);
  const refreshAll = () => refresh.refetch().then(steady.showAll);
  const longPosts = useLongPosts(thread, start.postKey, inView !== undefined);
  const isShown = useBlockVisibility();
  const rows = threadRows(thread, {
    events: steady.events,
    news,
    isOpen,
    unfolded: opened,
    blocksOf(post) {
      const terms = marks.termsIn(postKey(post));
      if (isHidden(post, opened, terms)) return [];
      const scope = scopeOf(thread.issue, post, terms);
      return longPosts.get(post.body)?.filter((block) => isShown(block, scope));
    },
  });

  const context: ThreadContextValue = {
    repository,
    thread,
    issue,
    marks,
    destination,
    setMarker: keeper.setMarker,
    linkedKey: linked.markedKey,
    opened,
    open,
    setOpen,
    showAnchor(post, anchor) {
      const scope = scopeOf(issue, post, marks.termsIn(postKey(post)));
      const position = anchorPosition(post, anchor, (block) => isShown(block, scope));
      if (position) goTo(position);
    },
    openMenu: (post) => setMenu({ post, visible: true }),
  };
  const departure = departureOf(refresh);

  return (
    <Screen>
      <ThreadHeader
        repository={repository}
        issue={issue}
        withTitle={!place.showsTitle}
        onFind={() => find.setText(find.text === null ? "" : null)}
        onMenu={() => context.openMenu(issue)}
      />
      {find.text !== null && <FindBar find={find} />}
      <ThreadContext value={context}>
        <ThreadList
          rows={rows}
          keeper={keeper}
          start={start}
          inView={inView}
          destination={destination}
          onView={steady.onView}
          onRefresh={refreshAll}
        >
          <UnreadChip thread={thread} unread={unread} inView={inView} onJump={goTo} />
        </ThreadList>
      </ThreadContext>
      <ThreadNotices
        thread={thread}
        refresh={refresh}
        departure={departure}
        lostLink={linked.loss}
      />
      <ThreadDock
        repository={repository}
        issue={issue}
        writable={!departure}
        atEnd={inView?.atEnd ?? false}
        onJump={goTo}
      />
      <PostMenu
        {...menu}
        repository={repository}
        onMarkRead={
          unread.length > 0 ? () => orToast(() => reading.markAllRead(thread)) : undefined
        }
        onJump={goTo}
        onRefresh={refreshAll}
        onClose={() => setMenu((shown) => ({ ...shown, visible: false }))}
      />
    </Screen>
  );
}
