import * as Clipboard from "expo-clipboard";

import { showToast } from "@/state/toast";

/** `what` starts the confirmation: "Link" gives "Link copied". */
export async function copyText(text: string, what: string): Promise<void> {
  const copied = await Clipboard.setStringAsync(text).catch(() => false);
  if (copied) showToast(`${what} copied`);
  else showToast("The clipboard is not available", "error");
}
