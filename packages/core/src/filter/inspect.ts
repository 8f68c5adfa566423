import type { IssueRef } from "../contract/issue";
import type { FactField, Filter, TextFilter, TextScope } from "./filter";

interface Leaf {
  filter: Filter;
  negated: boolean;
}

export function leaves(filter: Filter, negated = false): Leaf[] {
  if ("items" in filter) return filter.items.flatMap((item) => leaves(item, negated));
  return filter.kind === "not" ? leaves(filter.item, !negated) : [{ filter, negated }];
}

/** The words and phrases that a match may hold in any of `scopes`, and not those that it must lack. */
export function wantedTexts(filter: Filter, scopes: TextScope[]): TextFilter[] {
  return leaves(filter).flatMap(({ filter: leaf, negated }) =>
    leaf.kind === "text" && !negated && leaf.scopes.some((it) => scopes.includes(it)) ? [leaf] : [],
  );
}

export function wantedTerms(filter: Filter, scopes: TextScope[]): string[] {
  return wantedTexts(filter, scopes).map(({ text }) => text);
}

/** The items that a match should be like. */
export function wantedLikes(filter: Filter): IssueRef[] {
  return leaves(filter).flatMap(({ filter: leaf, negated }) =>
    leaf.kind === "similar" && !negated ? [leaf.to] : [],
  );
}

const FROM_POSTS = [
  "commenter",
  "lastCommenter",
  "lastSpeaker",
  "mention",
  "botSpokeLast",
  "answered",
];

/** Whether an item's replies can decide that it matches. */
export function readsPosts(filter: Filter): boolean {
  return leaves(filter).some(({ filter: leaf }) => {
    if (leaf.kind === "text") return leaf.scopes.includes("comments");
    if (leaf.kind === "flag") return FROM_POSTS.includes(leaf.flag);
    return (leaf.kind === "name" || leaf.kind === "has") && FROM_POSTS.includes(leaf.field);
  });
}

const FACT_SUBJECTS: Record<FactField | "queued", string> = {
  linked: "Links",
  project: "Projects",
  blockedBy: "Dependencies",
  blocking: "Dependencies",
  head: "Branches",
  base: "Branches",
  review: "Reviews",
  reviewedBy: "Reviews",
  requestedUser: "Review requests",
  requestedTeam: "Review requests",
  checkStatus: "Checks",
  commit: "Commits",
  queued: "Merge queues",
};

/** The facts that a filter reads, each with what to call it. */
export function factsUsed(filter: Filter): { fact: string; subject: string }[] {
  const used = new Set(
    leaves(filter).map(({ filter: leaf }): string | null => {
      if (leaf.kind === "name" || leaf.kind === "has") return leaf.field;
      return leaf.kind === "flag" && leaf.flag === "queued" ? leaf.flag : null;
    }),
  );
  return Object.entries(FACT_SUBJECTS)
    .filter(([fact]) => used.has(fact))
    .map(([fact, subject]) => ({ fact, subject }));
}
