import { observable } from "@legendapp/state";
import { useSelector } from "@legendapp/state/react";
import { useEffect, useEffectEvent, useId, type ReactNode } from "react";
import { Platform, View } from "react-native";

import { takeBackKey } from "@/lib/back-key";
import { ignoreSecondTap } from "@/state/double-tap";

/** The ids of the open sheets, from the lowest. */
const stack$ = observable<string[]>([]);

function restack(change: (ids: string[]) => string[]): void {
  stack$.set(change);
  ignoreSecondTap();
}

/** Keeps a screen reader, and a browser's keyboard, out of what a sheet covers. */
function outOfReach(covered: boolean) {
  return { "aria-hidden": covered, ...(Platform.OS === "web" && { inert: covered }) };
}

/**
 * Enters a sheet in the stack while it is open, and gives the props for its frame. Android's back
 * button and Escape close the top one.
 */
export function useSheetLayer(open: boolean, onClose: () => void) {
  const id = useId();
  useEffect(() => {
    if (!open) return;
    restack((ids) => [...ids, id]);
    return () => restack((ids) => ids.filter((other) => other !== id));
  }, [id, open]);

  const onTop = useSelector(() => stack$.get().at(-1) === id);
  const close = useEffectEvent(onClose);
  useEffect(() => (onTop ? takeBackKey(() => close()) : undefined), [onTop]);

  return outOfReach(useSelector(() => stack$.get().slice(0, -1).includes(id)));
}

export function useAnySheetOpen(): boolean {
  return useSelector(() => stack$.get().length > 0);
}

/** Holds the screens. `aria-modal` cannot hide them: it is for iOS only, and for siblings only. */
export function UnderSheets({ children }: { children: ReactNode }) {
  const covered = useAnySheetOpen();
  return (
    <View {...outOfReach(covered)} collapsable={false} style={FILL}>
      {children}
    </View>
  );
}

const FILL = { flex: 1 };
