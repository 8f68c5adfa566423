import { FILTER_QUALIFIERS, IN_QUALIFIER } from "../../src/query-syntax/qualifiers";
import { SORT_FIELDS } from "../../src/query-syntax/sorts";

const isWord = ({ value }) => /^[a-z]/.test(value);

/** The start of a term for each qualifier, each of its fixed words and each sort. */
export const ALL_TERMS = [
  ...[...FILTER_QUALIFIERS, IN_QUALIFIER].flatMap(({ key, values }) => [
    `${key}:`,
    ...(values.offers ?? []).filter(isWord).map(({ value }) => `${key}:${value}`),
  ]),
  "field.",
  ...SORT_FIELDS.map(({ keyword }) => `sort:${keyword}`),
];
