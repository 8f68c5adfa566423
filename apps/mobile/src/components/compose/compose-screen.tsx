import { draftsOf } from "@issue-client/core/drafts/drafts";
import { likelyRepositoryId } from "@issue-client/core/drafts/repository-choices";
import { router } from "expo-router";
import FolderGit from "lucide-react-native/icons/folder-git-2";
import { useState } from "react";

import { EmptyState } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { Screen } from "@/components/ui/screen";
import { useSession } from "@/state/session";
import { orToast, showToast } from "@/state/toast";

import { Composer } from "./composer";

interface ComposeScreenProps {
  repoId?: number;
  /** With `repoId`, makes it a comment on that issue. */
  issueNumber?: number;
}

export function ComposeScreen({ repoId: givenRepoId, issueNumber }: ComposeScreenProps) {
  const session = useSession();
  const [repoId, setRepoId] = useState(() => givenRepoId ?? likelyRepositoryId(session));

  if (repoId === undefined) {
    return (
      <Screen>
        <Header title="New issue" />
        <EmptyState
          glyph={FolderGit}
          title="No repository takes new issues"
          message="Archived repositories, and those with issues turned off, cannot be written to."
          action={{ label: "Show repositories", onPress: () => router.replace("/repositories") }}
        />
      </Screen>
    );
  }

  const target = { repoId, issueNumber: givenRepoId === undefined ? null : (issueNumber ?? null) };

  function moveTo(nextRepoId: number) {
    if (nextRepoId === target.repoId) return;
    const drafts = draftsOf(session);
    const next = { repoId: nextRepoId, issueNumber: null };
    if (drafts.move(target, next)) {
      void drafts
        .dropUnoffered(next)
        .then((missing) => missing && showToast(`Not available here: ${missing}.`, "error"));
    } else showToast("This repository has its own draft. The other one is in Drafts.");
    setRepoId(nextRepoId);
  }

  return <Composer target={target} onRepository={(id) => orToast(() => moveTo(id))} />;
}
