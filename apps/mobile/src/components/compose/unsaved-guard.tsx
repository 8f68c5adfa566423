import { usePreventRemove } from "expo-router";
import { useState } from "react";

import { ConfirmSheet } from "@/components/ui/sheet-form";
import { goBack } from "@/lib/navigation";

/** Asks before leaving text that a full disk refused to store. */
export function UnsavedGuard({ unsaved }: { unsaved: boolean }) {
  const [asking, setAsking] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const allowLeaving = usePreventRemove(unsaved && !leaving, () => setAsking(true));
  return (
    <ConfirmSheet
      visible={asking}
      onClose={() => setAsking(false)}
      title="Leave without saving?"
      message="Your latest text could not be stored, and will be lost when the app closes."
      confirmLabel="Leave"
      onConfirm={() => {
        setLeaving(true);
        allowLeaving();
        goBack();
      }}
    />
  );
}
