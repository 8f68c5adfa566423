import type { SavedFilter } from "@issue-client/core/list-criteria/saved-filters";
import ArrowUpToLine from "lucide-react-native/icons/arrow-up-to-line";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";

import { Row } from "@/components/ui/row";
import { Sheet } from "@/components/ui/sheet";
import { ConfirmSheet } from "@/components/ui/sheet-form";
import { useViews } from "@/hooks/use-views";
import { orToast } from "@/state/toast";

import { NameForm } from "./name-form";

/** Opens when it is mounted. */
export function SavedFilterMenu({ filter }: { filter: SavedFilter }) {
  const { saved } = useViews();
  const [step, setStep] = useState<"menu" | "rename" | "delete" | null>("menu");
  const close = () => setStep(null);
  return (
    <>
      <Sheet visible={step !== null} onClose={close} title={filter.name}>
        <Row title="Rename" glyph={Pencil} onPress={() => setStep("rename")} />
        {filter.position > 0 && (
          <Row
            title="Move to top"
            glyph={ArrowUpToLine}
            onPress={() => {
              close();
              orToast(() => saved.move(filter.id, 0));
            }}
          />
        )}
        <Row title="Delete" glyph={Trash} tone="red" onPress={() => setStep("delete")} />
      </Sheet>
      <Sheet visible={step === "rename"} onClose={close} title="Rename filter">
        <NameForm
          initialName={filter.name}
          submitLabel={() => "Save name"}
          onSubmit={(name) => {
            saved.rename(filter.id, name);
            close();
          }}
        />
      </Sheet>
      <ConfirmSheet
        visible={step === "delete"}
        onClose={close}
        title={`Delete “${filter.name}”?`}
        message="The filter is removed from this device. No issue is changed."
        confirmLabel="Delete filter"
        onConfirm={() => orToast(() => saved.remove(filter.id))}
      />
    </>
  );
}
