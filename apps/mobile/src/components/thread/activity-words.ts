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
  review_requested: { verb: "Review requested", tone: "text" },
  review_request_removed: { verb: "Review request removed", tone: "text" },
  review_dismissed: { verb: "Review dismissed", tone: "amber" },
  ready_for_review: { verb: "Ready for review", tone: "mint" },
  convert_to_draft: { verb: "Marked as draft", tone: "text" },
  committed: { verb: "Committed", tone: "text" },
  head_ref_force_pushed: { verb: "Force-pushed", tone: "text" },
  marked_as_duplicate: { verb: "Marked as duplicate", tone: "text" },
  unmarked_as_duplicate: { verb: "Unmarked as duplicate", tone: "text" },
  duplicate_added: { verb: "Duplicate added", tone: "text" },
  duplicate_removed: { verb: "Duplicate removed", tone: "text" },
  transferred: { verb: "Transferred", tone: "text" },
  connected: { verb: "Linked", tone: "blue" },
  disconnected: { verb: "Unlinked", tone: "text" },
  sub_issue_added: { verb: "Sub-issue added", tone: "blue" },
  sub_issue_removed: { verb: "Sub-issue removed", tone: "text" },
  parent_issue_added: { verb: "Parent added", tone: "blue" },
  parent_issue_removed: { verb: "Parent removed", tone: "text" },
  blocked_by_added: { verb: "Blocked", tone: "amber" },
  blocked_by_removed: { verb: "Unblocked", tone: "text" },
  blocking_added: { verb: "Blocking", tone: "amber" },
  blocking_removed: { verb: "No longer blocking", tone: "text" },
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
