import type { IssueEvent } from "@issue-client/core/contract/issue";
import { withEmoji } from "@issue-client/core/markdown/emoji";
import { plainTitle } from "@issue-client/core/markdown/title";
import { isPush, nameIn, type Activity } from "@issue-client/core/thread/activity";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import Ban from "lucide-react-native/icons/ban";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDot from "lucide-react-native/icons/circle-dot";
import Copy from "lucide-react-native/icons/copy";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import GitCommit from "lucide-react-native/icons/git-commit-horizontal";
import GitMerge from "lucide-react-native/icons/git-merge";
import GitPullRequest from "lucide-react-native/icons/git-pull-request";
import GitPullRequestDraft from "lucide-react-native/icons/git-pull-request-draft";
import Link from "lucide-react-native/icons/link";
import ListTree from "lucide-react-native/icons/list-tree";
import Lock from "lucide-react-native/icons/lock";
import LockOpen from "lucide-react-native/icons/lock-open";
import Milestone from "lucide-react-native/icons/milestone";
import Pencil from "lucide-react-native/icons/pencil";
import Tag from "lucide-react-native/icons/tag";
import Unlink from "lucide-react-native/icons/unlink";
import User from "lucide-react-native/icons/user";

import type { Glyph } from "@/components/ui/icon";
import { stateLook } from "@/components/ui/issue-state";
import type { Tone } from "@/constants/theme";
import { humanize, plural, shortReference } from "@/lib/format";

/** `link` is the word between the verb and what it was done with. Only changes of state have a tone. */
type Look = [verb: string, glyph: Glyph, more?: { link?: string; tone?: Tone }];

const LOOKS: Record<IssueEvent["kind"], Look> = {
  closed: ["Closed", CircleCheck, { link: "in" }],
  reopened: ["Reopened", CircleDot, { tone: "mint" }],
  merged: ["Merged", GitMerge, { link: "in", tone: "violet" }],
  labeled: ["Labelled", Tag],
  unlabeled: ["Removed", Tag],
  assigned: ["Assigned", User],
  unassigned: ["Unassigned", User],
  milestoned: ["Added to", Milestone],
  demilestoned: ["Removed from", Milestone],
  renamed: ["Renamed", Pencil, { link: "from" }],
  locked: ["Locked", Lock, { tone: "amber" }],
  unlocked: ["Unlocked", LockOpen, { tone: "amber" }],
  referenced: ["Referenced", GitCommit, { link: "in" }],
  "cross-referenced": ["Referenced", Link, { link: "in" }],
  review_requested: ["Review requested", Eye, { link: "from" }],
  review_request_removed: ["Request removed", EyeOff, { link: "for" }],
  review_dismissed: ["Dismissed review", EyeOff, { link: "of" }],
  ready_for_review: ["Marked ready", GitPullRequest, { tone: "mint" }],
  convert_to_draft: ["Marked as draft", GitPullRequestDraft],
  committed: ["Pushed", GitCommit],
  head_ref_force_pushed: ["Force-pushed", GitCommit],
  marked_as_duplicate: ["Duplicate", Copy, { link: "of" }],
  unmarked_as_duplicate: ["No duplicate", Copy, { link: "of" }],
  duplicate_added: ["Duplicate added", Copy],
  duplicate_removed: ["Duplicate removed", Copy],
  transferred: ["Transferred", ArrowRightLeft, { link: "from" }],
  connected: ["Linked", Link, { link: "to" }],
  disconnected: ["Unlinked", Unlink, { link: "from" }],
  sub_issue_added: ["Sub-issue added", ListTree],
  sub_issue_removed: ["Sub-issue removed", ListTree],
  parent_issue_added: ["Parent added", ListTree],
  parent_issue_removed: ["Parent removed", ListTree],
  blocked_by_added: ["Blocked", Ban, { link: "on" }],
  blocked_by_removed: ["No longer blocked", Ban, { link: "on" }],
  blocking_added: ["Blocking", Ban],
  blocking_removed: ["No longer blocking", Ban],
};

/** An activity in words: "Closed", "as not planned". Labels are left to their pills. */
export function activityLook(activity: Activity, repoName: string, isPullRequest: boolean) {
  // Of a run of pushes, the last forced one tells most.
  const event = activity.findLast(({ kind }) => kind === "head_ref_force_pushed") ?? activity[0];
  const [verb, glyph, { link, tone } = {}] = LOOKS[event.kind];
  const { reason, source } = event;
  const thing = isPush(event) ? pushesIn(activity) : thingIn(activity, repoName);
  // GitHub gives "reopened" as the reason for reopening.
  const hasReason = reason && !source && event.kind !== "reopened";
  const object = hasReason ? `as ${humanize(reason)}` : thing && link ? `${link} ${thing}` : thing;
  const icon = event.kind === "closed" ? closedLook(reason, isPullRequest) : { glyph, tone };
  return { event, verb, object, glyph: icon.glyph, tone: icon.tone };
}

/** As the state's pill shows it. */
function closedLook(reason: string | undefined, isPullRequest: boolean) {
  const stateReason = reason === "not_planned" || reason === "duplicate" ? reason : null;
  return stateLook({ state: "closed", stateReason, isPullRequest, draft: false, merged: false });
}

function thingIn(activity: Activity, here: string): string | undefined {
  const [first] = activity;
  const { label, milestone, rename, source, commitId, repoName } = first;
  if (label) return;
  if (nameIn(first)) return activity.map(nameIn).join(", ");
  if (rename) return `“${plainTitle(rename.from)}”`;
  if (source) return `${shortReference(source, here)} ${plainTitle(source.title)}`;
  if (commitId) return (repoName ? `${repoName}@` : "") + commitId.slice(0, 7);
  return milestone ? withEmoji(milestone) : repoName;
}

function pushesIn(pushes: Activity): string | undefined {
  const commits = pushes.filter(({ kind }) => kind === "committed");
  const forced = pushes.length - commits.length;
  if (forced > 1) return `${forced} times`;
  if (forced === 0 && commits.length === 1 && pushes[0].message) return `“${pushes[0].message}”`;
  return commits.length > 0 ? plural(commits.length, "commit") : undefined;
}
