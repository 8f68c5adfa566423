import type { IssueFacts } from "../contract/facts";
import type { BulkValue } from "../storage/storage";
import { parseStored } from "../storage/stored-json";
import { emptyRecord, type IssueRecord } from "./record";

type AddedFacts = "approvedBy" | "changesRequestedBy" | "hasChecks";

/** What the first release stored: all of an item in one value, with no number for its format. */
interface FirstRecord extends Pick<
  IssueRecord,
  "repoId" | "number" | "issue" | "comments" | "factsAt" | "factsStale"
> {
  facts: (Omit<IssueFacts, AddedFacts | "lastChanges"> & Partial<IssueFacts>) | null;
}

/**
 * Reads a record of an earlier format; undefined for any other value. Its facts stay searchable. It
 * has no details yet, so sync fetches what the defaults stand for.
 */
export function upgradeRecord(value: BulkValue | undefined): IssueRecord | undefined {
  const old = parseStored<FirstRecord>(value);
  if (!old || Array.isArray(old)) return undefined;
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
