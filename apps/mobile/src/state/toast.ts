import { messageOf } from "@issue-client/core/api/error";
import { observable, opaqueObject } from "@legendapp/state";
import { AccessibilityInfo } from "react-native";

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface Toast {
  message: string;
  kind: "info" | "error";
  action?: ToastAction;
}

const VISIBLE_MS = { info: 2200, error: 5000, withAction: 8000 };

export const toast$ = observable<Toast | null>(null);
let timer: ReturnType<typeof setTimeout> | undefined;

export function showToast(
  message: string,
  kind: Toast["kind"] = "info",
  action?: ToastAction,
): void {
  clearTimeout(timer);
  toast$.set(opaqueObject({ message, kind, action }));
  AccessibilityInfo.announceForAccessibility(message);
  timer = setTimeout(hideToast, VISIBLE_MS[action ? "withAction" : kind]);
}

export function hideToast(): void {
  clearTimeout(timer);
  toast$.set(null);
}

export function showFailure(error: unknown): void {
  showToast(messageOf(error), "error");
}

/** Runs a write that the device may refuse, and shows why if it does. */
export function orToast(write: () => void): void {
  try {
    write();
  } catch (error) {
    showFailure(error);
  }
}
