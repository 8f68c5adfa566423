import type { NameCount } from "../cache/cache";
import type { Bits } from "./bits";
import type { IssueField } from "./fields";
import { NAME_SECTIONS, type Segment } from "./segment";
import { countDocs, termsOf } from "./term-table";

/** Counts by folded name, each under the first spelling that was met. */
export type NameTally = Map<string, NameCount>;

export function addName(tally: NameTally, folded: string, name: string, count: number): void {
  const entry = tally.get(folded);
  if (entry) entry.count += count;
  else tally.set(folded, { name, folded, count });
}

/** Adds the names that the given documents have. */
export function tallyNames(tally: NameTally, segment: Segment, field: IssueField, docs: Bits) {
  const section = NAME_SECTIONS.indexOf(field);
  let term = segment.names.sectionStarts[section]!;
  for (const text of termsOf(segment.names, section)) {
    const count = countDocs(segment.names, term++, docs);
    if (count === 0) continue;
    const [folded = "", spelling] = text.split("\t");
    addName(tally, folded, spelling || folded, count);
  }
}

export function mostUsedFirst(tally: NameTally): NameCount[] {
  return Array.from(tally.values()).sort((a, b) => b.count - a.count || (a.name < b.name ? -1 : 1));
}
