import type { BulkValue } from "../storage/storage";
import { parseStored } from "../storage/stored-json";
import type { Head } from "./head";
import { FACTS_LAYOUT, ISSUE_LAYOUT, layoutOf, SUMMARY_LAYOUT } from "./layouts";
import { RECORD_FORMAT } from "./versions";

const HEAD_LAYOUT = layoutOf<Omit<Head, "issue" | "facts" | "summary">>()([
  "repoId",
  "number",
  "factsAt",
  "factsStale",
  "detailsVersion",
  "textVersion",
  "partCount",
  "hasHistory",
  "lineCommentCount",
]);

type Stored = [
  format: number,
  head: unknown[],
  summary: unknown[],
  issue: unknown[] | null,
  facts: unknown[] | null,
];

export function encodeHead(head: Head): string {
  const { summary, issue, facts } = head;
  const stored: Stored = [
    RECORD_FORMAT,
    HEAD_LAYOUT.pack(head),
    SUMMARY_LAYOUT.pack(summary),
    issue && ISSUE_LAYOUT.pack(issue),
    facts && FACTS_LAYOUT.pack(facts),
  ];
  return JSON.stringify(stored);
}

/** Undefined when the value is missing, damaged or of another format. */
export function decodeHead(value: BulkValue | undefined): Head | undefined {
  const stored = typeof value === "string" && value[0] === "[" && parseStored<Stored>(value);
  if (!stored || stored[0] !== RECORD_FORMAT) return undefined;
  const head = HEAD_LAYOUT.unpack(stored[1]) as Head;
  head.summary = SUMMARY_LAYOUT.unpack(stored[2]);
  head.issue = stored[3] && ISSUE_LAYOUT.unpack(stored[3]);
  head.facts = stored[4] && FACTS_LAYOUT.unpack(stored[4]);
  return head;
}
