import { MINUTE } from "../scheduling/clock";
import type { IssueEvent } from "../contract/issue";

/** Events of one kind that one person caused in one go, such as adding two labels, or a run of pushes. */
export type Activity = [IssueEvent, ...IssueEvent[]];

type Kind = IssueEvent["kind"];

const ONE_GO = 5 * MINUTE;
const JOINED: Kind[] = ["labeled", "unlabeled", "assigned", "unassigned", "review_requested"];
const STATE_CHANGES: Kind[] = [
  "closed",
  "reopened",
  "merged",
  "marked_as_duplicate",
  "transferred",
];
/** In characters: what fits on a phone beside the verb, the person and the date. */
const NAMES_ON_A_LINE = 14;
const UNFOLDED_LIMIT = 3;

export function toActivities(events: IssueEvent[]): Activity[] {
  const activities: Activity[] = [];
  for (const event of events) {
    const last = activities.at(-1);
    if (last && joins(last, event)) last.push(event);
    // GitHub reports a merge as a close too.
    else if (event.kind !== "closed" || last?.[0].kind !== "merged") activities.push([event]);
  }
  return activities;
}

export const isPush = ({ kind }: IssueEvent) =>
  kind === "committed" || kind === "head_ref_force_pushed";

/** The label or the person that an event adds or removes. */
export const nameIn = ({ label, assigneeLogin, reviewer }: IssueEvent) =>
  label?.name ?? assigneeLogin ?? reviewer;

function joins(activity: Activity, event: IssueEvent): boolean {
  const [first] = activity;
  if (isPush(first)) return isPush(event);
  const names = [...activity, event].map(nameIn);
  return (
    names.join(", ").length <= NAMES_ON_A_LINE &&
    first.kind === event.kind &&
    JOINED.includes(event.kind) &&
    first.actorLogin === event.actorLogin &&
    Date.parse(event.createdAt) - Date.parse(first.createdAt) <= ONE_GO
  );
}

/** What stays in view of a run between two comments: a long one keeps only its changes of state. */
export function shownWhenFolded(run: Activity[]): Activity[] {
  const shown = run.filter(([event]) => STATE_CHANGES.includes(event.kind));
  return run.length > UNFOLDED_LIMIT && run.length - shown.length > 1 ? shown : run;
}
