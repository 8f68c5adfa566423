import { hasErrorCode } from "@issue-client/core/api/error";
import type { Repository } from "@issue-client/core/contract/repository";
import CloudOff from "lucide-react-native/icons/cloud-off";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactNode } from "react";

import { EmptyState, Loading } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { useSyncState } from "@/hooks/use-sync-state";
import { openExternal } from "@/lib/navigation";

import { departureOf } from "./departure";
import type { Refresh } from "./use-thread";

interface FrameProps {
  repoName: string;
  number: string | number;
  children: ReactNode;
}

function Frame({ repoName, number, children }: FrameProps) {
  return (
    <Screen>
      <Header title={`#${number}`} subtitle={repoName} slots={2} />
      {children}
    </Screen>
  );
}

function openOnGitHub(repoName: string, number: string | number) {
  const path = [...repoName.split("/"), "issues", number].map(encodeURIComponent).join("/");
  return { label: "Open on GitHub", onPress: () => openExternal(`https://github.com/${path}`) };
}

export function UnknownRepository({ repoName, number }: { repoName: string; number: string }) {
  const listing = useSyncState((state) => state.running && state.total === null);
  return (
    <Frame repoName={repoName} number={number}>
      {listing ? (
        <Loading label="Looking for the repository" />
      ) : (
        <EmptyState
          glyph={SearchX}
          title="Not on this device"
          message="This link leads to no issue in your repositories."
          action={openOnGitHub(repoName, number)}
        />
      )}
    </Frame>
  );
}

interface AbsentIssueProps {
  repository: Repository;
  number: number;
  refresh: Refresh;
  /** The cache has not answered yet, which takes too short a time for a spinner. */
  waiting: boolean;
}

export function AbsentIssue({ repository, number, refresh, waiting }: AbsentIssueProps) {
  return (
    <Frame repoName={repository.fullName} number={number}>
      {!waiting && <Reason repository={repository} number={number} refresh={refresh} />}
    </Frame>
  );
}

function Reason({ repository, number, refresh }: Omit<AbsentIssueProps, "waiting">) {
  const elsewhere = openOnGitHub(repository.fullName, number);
  const departure = departureOf(refresh);
  if (departure)
    return (
      <EmptyState
        glyph={SearchX}
        title={departure.message}
        action={departure.action ?? elsewhere}
      />
    );
  if (!refresh.error || refresh.isFetching) return <Loading label="Fetching the issue" />;
  const offline = hasErrorCode(refresh.error, "unreachable");
  return (
    <EmptyState
      glyph={CloudOff}
      title="Not downloaded yet"
      message={offline ? "Connect to the internet to read this issue." : refresh.error.message}
      action={{ label: "Retry", onPress: () => void refresh.refetch() }}
      alternative={elsewhere}
    />
  );
}
