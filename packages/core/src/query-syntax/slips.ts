import { isQualifierKey } from "./qualifiers";
import type { Term } from "./syntax";

const OPERATOR_WORD = /^(and|or|not|&&?|\|\|?)$/i;
/** Leaves out `std::vector`, `error:` and `a.cpp:12`. */
const UNKNOWN_KEY = /^(?!localhost)([a-z][a-z_-]+[:：])[^:：/]/i;
/** A key with `=` or a comparison for its colon, or with no space before it. */
const MISPLACED_KEY = /(?:^|[^\w.:-])([a-z][a-z-]+)[:：=<>][^:：/]/i;

const wordOf = (term: Term | undefined) =>
  term?.body.kind === "text" && !term.body.quoted ? term.body.text : "";

const isSyntax = (term: Term | undefined) => term !== undefined && term.body.kind !== "text";

/** Remarks on the word at `at`, where it is searched as text but was probably meant as syntax. */
export function slipNotice(terms: Term[], at: number): string | undefined {
  const word = wordOf(terms[at]);
  if (word === "" || word.includes("://")) return undefined;
  const asText = `“${word}” is searched as text.`;
  const before = terms[at - 1];
  const after = terms[at + 1];

  if (OPERATOR_WORD.test(word) && (isSyntax(after) || OPERATOR_WORD.test(wordOf(after)))) {
    const joinsSyntax = isSyntax(before) || word.toLowerCase() === "not";
    if (joinsSyntax) return `${asText} The operators are AND, OR and NOT, in capitals.`;
  }
  const list = before?.body.kind === "qualifier" ? before.body.values : [];
  if (list.length > 1 && list.at(-1)?.text === "") {
    return `${asText} A list has no space after its commas.`;
  }

  const unknownKey = UNKNOWN_KEY.exec(word)?.[1];
  if (unknownKey) return `“${unknownKey}” is not a qualifier, so ${asText}`;
  const keyAlone = /^[:：]/.test(wordOf(after)) ? word : undefined;
  const key = (MISPLACED_KEY.exec(word)?.[1] ?? keyAlone)?.toLowerCase();
  return key && isQualifierKey(key)
    ? `${asText} The qualifier is “${key}:”, with a space before it and none inside.`
    : undefined;
}
