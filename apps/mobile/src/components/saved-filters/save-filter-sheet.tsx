import type { ListView } from "@issue-client/core/list-criteria/list-view";

import { Sheet } from "@/components/ui/sheet";
import { useSavedFilters, useViews } from "@/hooks/use-views";
import { showToast } from "@/state/toast";

import { NameForm } from "./name-form";

interface SaveFilterSheetProps {
  visible: boolean;
  view: ListView;
  /** The list shows the saved filter by then. */
  onSaved: () => void;
  onClose: () => void;
}

export function SaveFilterSheet({ visible, view, onSaved, onClose }: SaveFilterSheetProps) {
  const views = useViews();
  const origin = useSavedFilters().find(({ id }) => id === view.savedId);
  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title="Save filter"
      subtitle="With its search text, chips and sort"
    >
      <NameForm
        initialName={origin?.name ?? ""}
        submitLabel={(name) => {
          const namesake = views.saved.named(name);
          return namesake ? `Replace “${namesake.name}”` : "Save filter";
        }}
        onSubmit={(name) => {
          const saved = views.saved.save(name, view);
          views.showSaved(saved);
          showToast(`Saved “${saved.name}”`);
          onClose();
          onSaved();
        }}
      />
    </Sheet>
  );
}
