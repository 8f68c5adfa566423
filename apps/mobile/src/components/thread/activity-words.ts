import type { IssueEvent } from "@issue-client/core/contract/issue";
import type { Activity } from "@issue-client/core/thread/activity";

import type { Tone } from "@/constants/theme";
import { humanize, shortReference } from "@/lib/format";

const VERBS: Record<IssueEvent["kind"], { verb: string; tone: Tone }> = {
  closed: { verb: "Closed", tone: "violet" },
  reopened: { verb: "Reopened", tone: "mint" },
  merged: { verb: "Merged", tone: "violet" },
  labeled: { verb: "Labelled", tone: "text" },
  unlabeled: { verb: "Unlabelled", tone: "text" },
  assigned: { verb: "Assigned", tone: "text" },
  unassigned: { verb: "Unassigned", tone: "text" },
  milestoned: { verb: "Added to", tone: "text" },
  demilestoned: { verb: "Removed from", tone: "text" },
  renamed: { verb: "Renamed", tone: "text" },
  locked: { verb: "Locked", tone: "amber" },
  unlocked: { verb: "Unlocked", tone: "amber" },
  referenced: { verb: "Referenced", tone: "blue" },
  "cross-referenced": { verb: "Referenced", tone: "blue" },
};

/** A verb, and what it was done with: "Closed", "as not planned". */
export function activityWords(activity: Activity, repoName: string | undefined) {
  return { ...VERBS[activity[0].kind], object: objectOf(activity, repoName) };
}

function objectOf(activity: Activity, repoName: string | undefined): string {
  const [{ label, assigneeLogin, milestone, rename, source, reason, commitId }] = activity;
  if (label) return activity.map((event) => event.label?.name).join(", ");
  if (assigneeLogin) return activity.map((event) => event.assigneeLogin).join(", ");
  if (rename) return `from “${rename.from}”`;
  if (source) return `in ${shortReference(source, repoName)} “${source.title}”`;
  if (reason) return `as ${humanize(reason)}`;
  if (commitId) return `in ${commitId.slice(0, 7)}`;
  return milestone ?? "";
}
