import { hasErrorCode, isUnanswered } from "@issue-client/core/api/error";
import { readmeKey } from "@issue-client/core/sync/directory";
import { useLocalSearchParams } from "expo-router";
import BookOpen from "lucide-react-native/icons/book-open";
import CloudOff from "lucide-react-native/icons/cloud-off";
import ExternalLink from "lucide-react-native/icons/external-link";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";

import { EmptyState, Loading } from "@/components/ui/empty-state";
import { Header } from "@/components/ui/header";
import { IconButton } from "@/components/ui/icon-button";
import { Screen } from "@/components/ui/screen";
import { useCacheValue } from "@/hooks/use-cache-value";
import { useCachedQuery } from "@/hooks/use-cached-query";
import { openExternal } from "@/lib/navigation";
import { useSession } from "@/state/session";

import { ReadmeText } from "./readme-text";

export function ReadmeScreen() {
  const repoId = Number(useLocalSearchParams<{ repoId: string }>().repoId);
  const repository = useCacheValue((cache) => cache.repository(repoId));
  return (
    <Screen testID="readme">
      <Header
        title="README"
        subtitle={repository?.fullName}
        right={
          repository && (
            <IconButton
              label="Open on GitHub"
              glyph={ExternalLink}
              onPress={() => openExternal(repository.htmlUrl)}
            />
          )
        }
      />
      {repository ? (
        <ReadmeBody repoId={repoId} />
      ) : (
        <EmptyState
          glyph={BookOpen}
          title="Unknown repository"
          message="It is not among your repositories. Pick one under Repositories."
        />
      )}
    </Screen>
  );
}

function ReadmeBody({ repoId }: { repoId: number }) {
  const { api } = useSession();
  const { data, error, restoring, fetching, refetch } = useCachedQuery({
    key: readmeKey(repoId),
    // That there is none is an answer too, and is remembered like one.
    fetch: () =>
      api.readme(repoId).catch((failure: unknown) => {
        if (hasErrorCode(failure, "not_found")) return null;
        throw failure;
      }),
  });

  if (data?.text.trim()) return <ReadmeText repoId={repoId} readme={data} />;
  if (data !== undefined) {
    const message = data ? "Its README is empty." : "This repository does not have one.";
    return <EmptyState glyph={BookOpen} title="No README" message={message} />;
  }
  if (restoring || fetching || !error) return <Loading label="Loading the README" />;

  const retry = { label: "Retry", onPress: () => void refetch() };
  return isUnanswered(error) ? (
    <EmptyState
      glyph={CloudOff}
      title="Not downloaded yet"
      message="Open it once while online, and it stays on this device."
      action={retry}
    />
  ) : (
    <EmptyState
      glyph={TriangleAlert}
      title="The README did not load"
      message={error.message}
      action={retry}
    />
  );
}
