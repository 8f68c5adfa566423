import { draftPlace, type Draft } from "@issue-client/core/drafts/draft";

import { plural } from "@/lib/format";

export function signOutWarning(drafts: Draft[]): string {
  const wiped = "Cached issues, saved filters and settings will be removed from this device.";
  if (drafts.length === 0) return wiped;
  const names = drafts.map(
    (draft) => `• ${draft.kind === "issue" ? "New issue in" : "Comment on"} ${draftPlace(draft)}`,
  );
  return `${plural(drafts.length, "unsent draft")} will be lost:\n${names.join("\n")}\n\n${wiped}`;
}
