import type { IssueRow } from "@issue-client/core/cache/cache";
import { issueKey, type PostKind } from "@issue-client/core/contract/issue";
import { newsOf, type News } from "@issue-client/core/list-results/news";
import { threadReaderOf } from "@issue-client/core/list-results/thread-reader";
import { useEffect, useState } from "react";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "@/components/ui/text";
import { useCacheValue } from "@/hooks/use-cache-value";
import { useSession } from "@/state/session";

const BLANK_LINE = "\u00a0";

/** What an unread row has to tell. It holds its place while it loads, so the rows below do not jump. */
export function RowNews({ row }: { row: IssueRow }) {
  const news = useNews(row);
  return (
    <Text testID="row-news" variant="small" tone="secondary" numberOfLines={1}>
      {news ? (
        <Text variant="small" tone={news.calls ? "amber" : "blue"} style={styles.headline}>
          {news.headline}
        </Text>
      ) : (
        BLANK_LINE
      )}
      {news?.detail ? ` · ${news.detail}` : null}
    </Text>
  );
}

function useNews({ repoId, number }: IssueRow): News | undefined {
  const session = useSession();
  const [loaded, setLoaded] = useState<{ key: string; news: News }>();
  // A post can arrive, or be read, without changing anything that the row holds.
  const version = useCacheValue((cache) =>
    JSON.stringify([
      cache.digest({ repoId, number }),
      cache.readMarks.readUpTo({ repoId, number }),
    ]),
  );
  useEffect(() => {
    const { account, cache, directory } = session;
    const ref = { repoId, number };
    return threadReaderOf(session)(ref, (thread) => {
      if (!thread) return;
      const readUpTo = (kind?: PostKind) => cache.readMarks.readUpTo(ref, kind);
      const news = newsOf(thread, { login: account.login, teams: directory.teams(), readUpTo });
      setLoaded({ key: issueKey(ref), news });
    });
  }, [session, repoId, number, version]);
  // Rows are recycled, so what was loaded may be another issue's.
  return loaded?.key === issueKey({ repoId, number }) ? loaded.news : undefined;
}

const styles = StyleSheet.create({ headline: { fontWeight: "600" } });
