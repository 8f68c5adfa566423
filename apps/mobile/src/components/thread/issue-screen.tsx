import { issueKey, type IssueRef } from "@issue-client/core/contract/issue";
import type { Repository } from "@issue-client/core/contract/repository";
import type { Position } from "@issue-client/core/thread/position";
import { commentKey } from "@issue-client/core/thread/posts";
import { useLocalSearchParams, useRoute } from "expo-router";
import { useNavigationState } from "expo-router/react-navigation";
import { useState } from "react";

import { useCacheValue } from "@/hooks/use-cache-value";

import { AbsentIssue, UnknownRepository } from "./absent-issue";
import { ThreadView, type Opening } from "./thread-view";
import { useThread } from "./use-thread";

type Params = {
  owner: string;
  name: string;
  number: string;
  comment?: string;
  post?: string;
  terms?: string;
};

/** The screen on top, and the one that a swipe back uncovers. */
const MOUNTED_SCREENS = 2;

export function IssueScreen() {
  const { owner, name, number, comment, post, terms } = useLocalSearchParams<Params>();
  const repoName = `${owner}/${name}`;
  const repository = useCacheValue((cache) => cache.repositoryNamed(repoName));
  // The route holds the name, which a sync may change while the thread is open.
  const [known, setKnown] = useState({ repoName, repository });
  if (known.repoName !== repoName || (repository && repository !== known.repository)) {
    setKnown({ repoName, repository });
  }

  if (!known.repository || !/^[1-9]\d{0,9}$/.test(number)) {
    return <UnknownRepository repoName={repoName} number={number} />;
  }
  const issueRef = { repoId: known.repository.id, number: Number(number) };
  const linkedKey = comment ? commentKey(Number(comment)) : post;
  return (
    <StackedIssue
      key={issueKey(issueRef)}
      repository={known.repository}
      issueRef={issueRef}
      opening={{ linkedKey, terms: terms?.split("\n") ?? [] }}
    />
  );
}

/** A thread far down the stack keeps only its position, and is built again on the way back. */
function StackedIssue({ opening, ...props }: Omit<CachedIssueProps, "onCover">) {
  const { key } = useRoute();
  const isBuried = useNavigationState(({ routes }) =>
    routes.slice(0, -MOUNTED_SCREENS).some((route) => route.key === key),
  );
  const [position, setPosition] = useState<Position>();
  const [wasBuried, setWasBuried] = useState(false);
  if (isBuried && !wasBuried) setWasBuried(true);

  if (isBuried) return null;
  const again = wasBuried && position && { position, terms: [] };
  return <CachedIssue {...props} opening={again || opening} onCover={setPosition} />;
}

interface CachedIssueProps {
  repository: Repository;
  issueRef: IssueRef;
  opening: Opening;
  onCover: (position: Position) => void;
}

function CachedIssue({ repository, issueRef, opening, onCover }: CachedIssueProps) {
  const { thread, isLoading, refresh } = useThread(issueRef);
  if (!thread) {
    return (
      <AbsentIssue
        repository={repository}
        number={issueRef.number}
        refresh={refresh}
        waiting={isLoading}
      />
    );
  }
  return (
    <ThreadView
      repository={repository}
      thread={thread}
      opening={opening}
      refresh={refresh}
      onCover={onCover}
    />
  );
}
