import type { Api } from "../api/api";
import { readAll } from "../api/pages";
import { MINUTE } from "../scheduling/clock";
import type { IssueEvent, IssueRef } from "../contract/issue";

/** Events of one kind that one person caused in one go, such as adding three labels. */
export type Activity = [IssueEvent, ...IssueEvent[]];

type Kind = IssueEvent["kind"];

const ONE_GO = 5 * MINUTE;
const JOINED: Kind[] = ["labeled", "unlabeled", "assigned", "unassigned"];
const STATE_CHANGES: Kind[] = ["closed", "reopened", "merged"];
const UNFOLDED_LIMIT = 3;

export function fetchEvents(api: Api, ref: IssueRef): Promise<IssueEvent[]> {
  return readAll((options) => api.events(ref, options));
}

export function toActivities(events: IssueEvent[]): Activity[] {
  const activities: Activity[] = [];
  for (const event of events) {
    const last = activities.at(-1);
    if (last && joins(last[0], event)) last.push(event);
    // GitHub reports a merge as a close too.
    else if (event.kind !== "closed" || last?.[0].kind !== "merged") activities.push([event]);
  }
  return activities;
}

function joins(first: IssueEvent, event: IssueEvent): boolean {
  return (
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
