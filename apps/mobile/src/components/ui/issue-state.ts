import type { IssueRow } from "@issue-client/core/cache/cache";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDot from "lucide-react-native/icons/circle-dot";
import CircleSlash from "lucide-react-native/icons/circle-slash";
import GitMerge from "lucide-react-native/icons/git-merge";
import GitPullRequest from "lucide-react-native/icons/git-pull-request";
import GitPullRequestClosed from "lucide-react-native/icons/git-pull-request-closed";
import GitPullRequestDraft from "lucide-react-native/icons/git-pull-request-draft";

import type { Tone } from "@/constants/theme";

import type { Glyph } from "./icon";

export interface StateLook {
  text: string;
  glyph: Glyph;
  tone: Tone;
}

const LOOKS = {
  open: { text: "Open", glyph: CircleDot, tone: "mint" },
  completed: { text: "Closed as completed", glyph: CircleCheck, tone: "violet" },
  not_planned: { text: "Closed as not planned", glyph: CircleSlash, tone: "soft" },
  duplicate: { text: "Closed as duplicate", glyph: CircleSlash, tone: "soft" },
  openPull: { text: "Open", glyph: GitPullRequest, tone: "mint" },
  draft: { text: "Draft", glyph: GitPullRequestDraft, tone: "soft" },
  merged: { text: "Merged", glyph: GitMerge, tone: "violet" },
  closedPull: { text: "Closed", glyph: GitPullRequestClosed, tone: "red" },
} satisfies Record<string, StateLook>;

type StateFields = Pick<IssueRow, "state" | "stateReason" | "isPullRequest" | "draft" | "merged">;

/** Each state has a shape and a name of its own, besides its colour. */
export function stateLook({
  state,
  stateReason,
  isPullRequest,
  draft,
  merged,
}: StateFields): StateLook {
  if (isPullRequest) {
    if (state === "closed") return merged ? LOOKS.merged : LOOKS.closedPull;
    return draft ? LOOKS.draft : LOOKS.openPull;
  }
  if (state === "open") return LOOKS.open;
  return stateReason === "not_planned" || stateReason === "duplicate"
    ? LOOKS[stateReason]
    : LOOKS.completed;
}
