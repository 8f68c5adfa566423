import type { Bits } from "./bits";
import type { IssueField } from "./fields";
import type { Work } from "../scheduling/pacer";
import { NAME_SECTIONS } from "./row-segment";
import type { RowMember } from "./row-set";
import { sortInSteps } from "./sort";
import { countSlots, termsOf } from "./term-table";

export interface NameCount {
  name: string;
  /** As names are compared: after `foldTerm`. */
  folded: string;
  count: number;
}

/** Counts by folded name, each under the first spelling that was met. */
export type NameTally = Map<string, NameCount>;

const NAMES_IN_A_STEP = 500;

export function addName(tally: NameTally, folded: string, name: string, count: number): void {
  const entry = tally.get(folded);
  if (entry) entry.count += count;
  else tally.set(folded, { name, folded, count });
}

/** Adds the names that the given items have. */
export function* tallyNames(
  tally: NameTally,
  { segment, slots }: RowMember,
  field: IssueField,
  items: Bits,
): Work {
  const section = NAME_SECTIONS.indexOf(field);
  const first = segment.names.sectionStarts[section]!;
  const terms = termsOf(segment.names, section);
  for (let at = 0; at < terms.length; at++) {
    if (at % NAMES_IN_A_STEP === 0) yield;
    const count = countSlots(segment.names, slots, first + at, items);
    if (count === 0) continue;
    const term = terms[at]!;
    const tab = term.indexOf("\t");
    const folded = term.slice(0, tab);
    addName(tally, folded, term.slice(tab + 1) || folded, count);
  }
}

export function mostUsedFirst(tally: NameTally): Work<NameCount[]> {
  return sortInSteps(
    Array.from(tally.values()),
    (a, b) => b.count - a.count || (a.name < b.name ? -1 : 1),
  );
}
