import type { Sort } from "@issue-client/core/filter/filter";
import type { ConditionGroup } from "@issue-client/core/list-criteria/conditions";
import { withSort, type ListView } from "@issue-client/core/list-criteria/list-view";
import { useState } from "react";

import { useListView } from "@/hooks/use-views";

interface Edits {
  /** The view that they were made on. */
  base: ListView;
  root: ConditionGroup;
  /** Undefined while it is as in the view. */
  sort?: Sort | null;
}

/**
 * The list's view with the builder's edits on top. They outlive a sheet that is swiped away by
 * accident, and end when the list shows anything else.
 */
export function useFilterDraft() {
  const view = useListView();
  const [kept, setKept] = useState<Edits | null>(null);
  const edited = kept?.base === view;
  const edits: Edits = edited ? kept : { base: view, root: view.root };
  const filtered = { ...view, root: edits.root };
  return {
    draft: edits.sort === undefined ? filtered : withSort(filtered, edits.sort),
    edited,
    setRoot: (root: ConditionGroup) => setKept({ ...edits, root }),
    setSort: (sort: Sort | null) => setKept({ ...edits, sort }),
  };
}
