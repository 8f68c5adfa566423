import { GONE_WORDS } from "@issue-client/core/actions/departure";
import { hasErrorCode } from "@issue-client/core/api/error";

import { openIssue } from "@/lib/navigation";

import type { Refresh } from "./use-thread";

export interface Departure {
  message: string;
  action?: { label: string; onPress: () => void };
}

/** Why GitHub no longer has the issue here, if that is so. */
export function departureOf({ data, error }: Refresh): Departure | null {
  if (data?.status === "deleted") return { message: GONE_WORDS[data.reason] };
  if (data?.status === "transferred") {
    const { to } = data;
    return {
      message: `This issue was transferred to ${to.repoName}#${to.number}`,
      action: { label: "Open", onPress: () => openIssue(to) },
    };
  }
  // GitHub answers so both for what is gone and for what the viewer may not see.
  return hasErrorCode(error, "not_found") ? { message: "GitHub shows you no such issue" } : null;
}
