import type { ListView } from "@issue-client/core/views/list-view";
import type { SavedFilter } from "@issue-client/core/views/saved-filters";
import { viewsOf, type Views } from "@issue-client/core/views/views";
import { useSyncExternalStore } from "react";

import { useSession } from "@/state/session";

export function useViews(): Views {
  return viewsOf(useSession());
}

export function useListView(): ListView {
  const views = useViews();
  return useSyncExternalStore((notify) => views.current$.onChange(notify), views.current);
}

export function useSavedFilters(): SavedFilter[] {
  const { saved } = useViews();
  return useSyncExternalStore((notify) => saved.all$.onChange(notify), saved.all);
}
