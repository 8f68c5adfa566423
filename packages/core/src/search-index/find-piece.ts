import type { Work } from "../scheduling/pacer";
import { findTerms, type TermTable } from "./term-table";
import { NON_ASCII_SECTION, type Piece } from "./words";

/** A walk through the sections of the dictionary that may hold a piece. */
interface Finding {
  terms: number[];
  section: number;
  /** The work so far, in units of reading one posting. */
  cost: number;
  optional: boolean;
}

const TERM_COST = 12;
/** This many characters of the dictionary are searched in the time of one posting. */
const CHARACTERS_PER_POSTING = 30;
const SECTIONS_IN_A_STEP = 128;

/**
 * The terms that hold a piece, and what it costs to read their postings. It stops early once that
 * passes `budget`. For an `optional` piece, the walk through the dictionary counts as well.
 */
export function* termsWithPiece(
  table: TermTable,
  piece: Piece,
  budget: number,
  optional: boolean,
): Work<Pick<Finding, "terms" | "cost">> {
  const finding: Finding = { terms: [], section: piece.section, cost: 0, optional };
  while (findMore(table, piece, finding, budget)) yield;
  return finding;
}

/** Goes on through the piece's sections for one step. Returns whether there is more to do. */
function findMore(
  table: TermTable,
  { needle, section: own, spreads }: Piece,
  finding: Finding,
  budget: number,
): boolean {
  const { sections } = table;
  const end = spreads ? NON_ASCII_SECTION : own + 1;
  let { section } = finding;
  let characters = 0;
  for (let left = SECTIONS_IN_A_STEP; left > 0 && section < end; left--) {
    const text = sections[section]!;
    if (text !== "") {
      characters += text.length;
      if (text.includes(needle) && !takeTerms(table, section, needle, finding, budget))
        return false;
    }
    section = (section + 1) | own;
  }
  if (finding.optional) finding.cost += characters / CHARACTERS_PER_POSTING;
  finding.section = section;
  return section < end && finding.cost <= budget;
}

/** Returns whether the cost is still within the budget. */
function takeTerms(
  table: TermTable,
  section: number,
  needle: string,
  finding: Finding,
  budget: number,
) {
  const { postingStarts } = table;
  const { terms } = finding;
  let { cost } = finding;
  let counted = terms.length;
  findTerms(table, section, needle, terms, budget / TERM_COST + 1);
  for (; counted < terms.length; counted++) {
    const term = terms[counted]!;
    cost += TERM_COST + postingStarts[term + 1]! - postingStarts[term]!;
  }
  finding.cost = cost;
  return cost <= budget;
}
