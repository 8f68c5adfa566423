import { CHANGE_KINDS, GHOST_LOGIN, type IssueEvent } from "@issue-client/core/contract/issue";

import { toIssueLink, toLabel } from "./issues";
import type { Schema } from "./rest";

/** An app of 0.2.0 knows only these, and would refuse a page with any other. */
const KINDS = [...CHANGE_KINDS, "referenced", "cross-referenced"] as const;

/** The fields that we read, across the three dozen shapes of a timeline entry. */
export interface TimelineEntry {
  event?: string;
  created_at: string;
  actor?: { login: string } | null;
  label?: { name: string; color: string };
  assignee?: { login: string } | null;
  milestone?: { title: string };
  rename?: { from: string; to: string };
  state_reason?: string | null;
  lock_reason?: string | null;
  commit_id?: string | null;
  source?: { issue?: Schema<"issue"> };
}

/** One event, or none for a kind that the app does not show. */
export function toEvents(entry: TimelineEntry): IssueEvent[] {
  const kind = KINDS.find((known) => known === entry.event);
  const source = entry.source?.issue;
  if (kind === undefined || (kind === "cross-referenced" && !source)) return [];
  return [
    {
      kind,
      actorLogin: entry.actor?.login ?? GHOST_LOGIN,
      createdAt: entry.created_at,
      label: entry.label && toLabel(entry.label),
      assigneeLogin: entry.assignee === null ? GHOST_LOGIN : entry.assignee?.login,
      milestone: entry.milestone?.title,
      rename: entry.rename && { from: entry.rename.from, to: entry.rename.to },
      reason: entry.state_reason ?? entry.lock_reason ?? undefined,
      commitId: entry.commit_id ?? undefined,
      source: source && { ...toIssueLink(source.url), title: source.title },
    },
  ];
}
