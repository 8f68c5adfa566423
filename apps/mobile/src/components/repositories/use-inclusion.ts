import { withIncluded } from "@issue-client/core/user/settings";
import { useSelector } from "@legendapp/state/react";

import { plural } from "@/lib/format";
import { useSession } from "@/state/session";
import { orToast, showToast } from "@/state/toast";

/** How many of some repositories are included in sync, and what includes or excludes them all. */
export function useInclusion(repoIds: number[]) {
  const { settings } = useSession();
  const excludedIds = () => {
    const excluded = new Set(settings.get().excludedRepoIds);
    return repoIds.filter((id) => excluded.has(id));
  };
  const includedCount = useSelector(() => repoIds.length - excludedIds().length);
  const write = (ids: number[], included: boolean) =>
    settings.set(withIncluded(settings.get(), ids, included));

  function setIncluded(included: boolean) {
    const excluded = new Set(excludedIds());
    const changing = repoIds.filter((id) => excluded.has(id) === included);
    write(changing, included);
    if (changing.length < 2) return;
    const what = plural(changing.length, "repository", "repositories");
    showToast(`${included ? "Included" : "Excluded"} ${what}`, "info", {
      label: "Undo",
      onPress: () => write(changing, !included),
    });
  }
  return {
    includedCount,
    setIncluded: (included: boolean) => orToast(() => setIncluded(included)),
  };
}
