import type { IssueFacts } from "../contract/facts";
import { emptyRecord, type IssueRecord } from "./record";

type AddedFacts = "approvedBy" | "changesRequestedBy" | "hasChecks";

/** What the first release stored: all of an item in one value, with no number for its format. */
export interface FirstRecord extends Pick<
  IssueRecord,
  "repoId" | "number" | "issue" | "comments" | "factsAt" | "factsStale"
> {
  format?: undefined;
  facts: (Omit<IssueFacts, AddedFacts | "lastChanges"> & Partial<IssueFacts>) | null;
}

/** Its facts stay searchable. It has no details yet, so sync fetches what the defaults stand for. */
export function upgradeFirstRecord(old: FirstRecord): IssueRecord {
  const { issue, comments, facts, factsAt, factsStale } = old;
  return {
    ...emptyRecord(old),
    issue,
    comments,
    factsAt,
    factsStale,
    facts: facts && {
      approvedBy: [],
      changesRequestedBy: [],
      hasChecks: facts.checkStatus === "success" || facts.checkStatus === "failure",
      lastChanges: [],
      ...facts,
    },
  };
}
