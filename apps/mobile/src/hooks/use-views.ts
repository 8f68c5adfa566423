import type { ListView } from "@issue-client/core/list-criteria/list-view";
import type { SavedFilter } from "@issue-client/core/list-criteria/saved-filters";
import type { Views } from "@issue-client/core/list-criteria/views";
import { useSelector } from "@legendapp/state/react";

import { useList } from "@/state/list";

export function useViews(): Views {
  return useList().views;
}

/** Picks one part of the view, so that typing renders only what shows the text. */
export function useViewPart<Value>(pick: (view: ListView) => Value): Value {
  const views = useViews();
  return useSelector(() => pick(views.current()));
}

export function useListView(): ListView {
  return useViewPart((view) => view);
}

export function useSavedFilters(): SavedFilter[] {
  const { saved } = useViews();
  return useSelector(() => saved.all());
}
