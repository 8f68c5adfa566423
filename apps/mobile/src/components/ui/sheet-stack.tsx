import { observable } from "@legendapp/state";
import { useSelector } from "@legendapp/state/react";
import { useEffect, useEffectEvent, useId, type ReactNode } from "react";
import { Platform, View } from "react-native";

/** The ids of the open sheets, from the lowest. */
const stack$ = observable<string[]>([]);

/** Keeps a screen reader, and a browser's keyboard, out of what a sheet covers. */
function outOfReach(covered: boolean) {
  return { "aria-hidden": covered, ...(Platform.OS === "web" && { inert: covered }) };
}

/** Enters a sheet in the stack while it is open, and gives the props for its frame. */
export function useSheetLayer(open: boolean, onEscape: () => void) {
  const id = useId();
  useEffect(() => {
    if (!open) return;
    stack$.set((ids) => [...ids, id]);
    return () => void stack$.set((ids) => ids.filter((other) => other !== id));
  }, [id, open]);

  const onKey = useEffectEvent(({ key }: KeyboardEvent) => {
    if (key === "Escape" && stack$.peek().at(-1) === id) onEscape();
  });
  useEffect(() => {
    if (Platform.OS !== "web") return;
    // Captured, since a text input stops its keys from bubbling.
    document.addEventListener("keydown", onKey, true);
    return () => document.removeEventListener("keydown", onKey, true);
  }, []);
  return outOfReach(useSelector(() => stack$.get().slice(0, -1).includes(id)));
}

/** Holds the screens. `aria-modal` cannot hide them: it is for iOS only, and for siblings only. */
export function UnderSheets({ children }: { children: ReactNode }) {
  const covered = useSelector(() => stack$.get().length > 0);
  return (
    <View {...outOfReach(covered)} collapsable={false} style={FILL}>
      {children}
    </View>
  );
}

const FILL = { flex: 1 };
