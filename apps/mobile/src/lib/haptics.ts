import * as Haptics from "expo-haptics";

/** A light tick. A device without haptics is no error. */
export function tick(): void {
  Haptics.selectionAsync().catch(() => {});
}
