import { messageOf } from "@issue-client/core/api/error";
import { observable } from "@legendapp/state";
import { AccessibilityInfo } from "react-native";

export interface Toast {
  message: string;
  kind: "info" | "error";
}

const VISIBLE_MS = { info: 2200, error: 5000 };

export const toast$ = observable<Toast | null>(null);
let timer: ReturnType<typeof setTimeout> | undefined;

export function showToast(message: string, kind: Toast["kind"] = "info"): void {
  clearTimeout(timer);
  toast$.set({ message, kind });
  AccessibilityInfo.announceForAccessibility(message);
  timer = setTimeout(() => toast$.set(null), VISIBLE_MS[kind]);
}

/** Runs a write that the device may refuse, and shows why if it does. */
export function orToast(write: () => void): void {
  try {
    write();
  } catch (error) {
    showToast(messageOf(error), "error");
  }
}
