import { MINUTE } from "@issue-client/core/scheduling/clock";

import { useCachedQuery } from "@/hooks/use-cached-query";
import { useSession } from "@/state/session";

const REFRESH_INTERVAL = 5 * MINUTE;

export function useServiceStatus() {
  const { api } = useSession();
  return useCachedQuery({
    key: "status",
    fetch: () => api.status(),
    staleTime: REFRESH_INTERVAL,
    refetchInterval: REFRESH_INTERVAL,
  });
}
