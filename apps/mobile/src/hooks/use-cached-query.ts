import { tryJson } from "@issue-client/core/json";
import { logFault } from "@issue-client/core/faults";
import { useQuery } from "@tanstack/react-query";

import { useSession } from "@/state/session";

interface CachedQueryOptions<Data> {
  /** Unique within the account, such as `readme/42`. */
  key: string;
  fetch: () => Promise<Data>;
  staleTime?: number;
  /** Runs in the foreground only. */
  refetchInterval?: number;
}

interface Stored<Data> {
  data: Data;
  fetchedAt: number;
}

/** An on-demand read whose last answer stays in the cache, for good, and shows until a newer one arrives. */
export function useCachedQuery<Data>({
  key,
  fetch,
  staleTime = 0,
  refetchInterval,
}: CachedQueryOptions<Data>) {
  const { cache, clock } = useSession();

  const stored = useQuery({
    queryKey: ["stored", key],
    staleTime: Infinity,
    queryFn: async () => {
      const [text] = await cache.documents.read([key]);
      return typeof text === "string" ? ((tryJson(text) as Stored<Data>) ?? null) : null;
    },
  });

  const fetched = useQuery({
    queryKey: ["fetched", key],
    staleTime,
    refetchInterval,
    queryFn: async (): Promise<Stored<Data>> => {
      const answer = { data: await fetch(), fetchedAt: clock.now() };
      // A full disk is no reason to hide the answer; sync reports it.
      await cache.documents
        .write([[key, JSON.stringify(answer)]])
        .catch((error) => logFault("storing an answer", error));
      return answer;
    },
  });

  const latest = fetched.data ?? stored.data;
  return {
    data: latest?.data,
    fetchedAt: latest?.fetchedAt,
    /** Why the last fetch failed. `data` may still hold an older answer. */
    error: fetched.error,
    /** The device's copy has not been read yet. */
    restoring: stored.isPending,
    fetching: fetched.isFetching,
    refetch: fetched.refetch,
  };
}
