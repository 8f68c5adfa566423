import { issueKey, type IssueRef } from "@issue-client/core/contract/issue";
import type { Repository } from "@issue-client/core/contract/repository";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { useCacheValue } from "@/hooks/use-cache-value";
import type { OpenIssueOptions } from "@/lib/navigation";

import { AbsentIssue, UnknownRepository } from "./absent-issue";
import { ThreadView } from "./thread-view";
import { useEvents } from "./use-events";
import { useThread } from "./use-thread";

type Params = { owner: string; name: string; number: string; comment?: string; terms?: string };

export function IssueScreen() {
  const { owner, name, number, comment, terms } = useLocalSearchParams<Params>();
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
  return (
    <CachedIssue
      key={issueKey(issueRef)}
      repository={known.repository}
      issueRef={issueRef}
      opening={{ commentId: comment ? Number(comment) : undefined, terms: terms?.split("\n") }}
    />
  );
}

interface CachedIssueProps {
  repository: Repository;
  issueRef: IssueRef;
  opening: OpenIssueOptions;
}

function CachedIssue({ repository, issueRef, opening }: CachedIssueProps) {
  const { thread, reading, refresh } = useThread(issueRef);
  const events = useEvents(issueRef, thread?.issue.updatedAt);

  // Cached events go into the first paint, where they push no text aside.
  if (!thread || events.restoring) {
    const waiting = reading || events.restoring;
    return (
      <AbsentIssue
        repository={repository}
        number={issueRef.number}
        refresh={refresh}
        waiting={waiting}
      />
    );
  }
  return (
    <ThreadView
      repository={repository}
      thread={thread}
      events={events.list}
      opening={opening}
      refresh={refresh}
      onRefresh={() => Promise.all([refresh.refetch(), events.refetch()])}
    />
  );
}
