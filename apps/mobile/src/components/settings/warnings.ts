import { draftPlace, type Draft } from "@issue-client/core/drafts/draft";

import { plural } from "@/lib/format";
import { pausedMessage } from "@/lib/sync-messages";

export function signOutWarning(drafts: Draft[], offline: boolean): string {
  const names = drafts.map(
    (draft) => `• ${draft.kind === "issue" ? "New issue in" : "Comment on"} ${draftPlace(draft)}`,
  );
  return paragraphs(
    drafts.length > 0 &&
      `${plural(drafts.length, "unsent draft")} will be lost:\n${names.join("\n")}`,
    "Cached issues, saved filters and settings will be removed from this device.",
    offline &&
      "You are offline, so GitHub cannot be told to end this sign-in. The app tries for an hour, and only while it stays open.",
  );
}

export function clearCacheWarning(offline: boolean, pausedUntil: number | null): string {
  return paragraphs(
    "All issues will be downloaded again. Drafts, saved filters and settings are kept.",
    offline && "You are offline, so there will be nothing to read until you reconnect.",
    pausedUntil !== null &&
      `${pausedMessage(pausedUntil)}, so there will be nothing to read before then.`,
  );
}

function paragraphs(...texts: (string | false)[]): string {
  return texts.filter(Boolean).join("\n\n");
}
