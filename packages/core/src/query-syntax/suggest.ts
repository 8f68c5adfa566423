import type { NameCount } from "../search-index/names";
import { foldTerm } from "../text/fold";
import { formatCount } from "../text/numbers";
import type { QueryContext } from "./context";
import type { NameField } from "../filter/filter";
import {
  FIELD_PREFIX,
  FILTER_QUALIFIERS,
  findQualifier,
  IN_QUALIFIER,
  isQualifierKey,
  SORT_QUALIFIER,
} from "./qualifiers";
import { MAX_QUERY_LENGTH } from "./syntax";
import { quoteValue, tokenize, type QualifierToken, type Span } from "./tokens";

export interface Suggestion {
  kind: "qualifier" | "value";
  /** Unique among the suggestions. */
  label: string;
  hint?: string;
  /** The whole query and its caret once the suggestion is taken. */
  query: string;
  caret: number;
}

const MAX_SUGGESTIONS = 20;

/** The best `limit` entries that hold `typed`: its equal, those that start with it, the others. */
export function bestMatches<Entry extends { folded: string }>(
  entries: Entry[],
  typed: string,
  limit: number,
): Entry[] {
  const wanted = foldTerm(typed);
  const starting: Entry[] = [];
  const holding: Entry[] = [];
  for (const entry of entries) {
    const at = entry.folded.indexOf(wanted);
    if (at > 0) holding.push(entry);
    else if (entry.folded === wanted) starting.unshift(entry);
    else if (at === 0 && starting.length < limit) starting.push(entry);
  }
  return starting.concat(holding).slice(0, limit);
}

/** What could complete the word at the caret. Between words, that is any qualifier. */
export function suggest(query: string, caret: number, context: QueryContext): Suggestion[] {
  if (query.length > MAX_QUERY_LENGTH) return [];
  const token = tokenize(query, isQualifierKey).find((it) => it.start < caret && caret <= it.end);
  if (token?.kind === "qualifier") return suggestValues(query, caret, token, context);
  if (token?.kind === "text" && !token.quoted && token.text !== "") {
    return suggestQualifiers(query, token, context);
  }
  const startsTerm = !token || /[-(（]/.test(query.charAt(caret - 1));
  return startsTerm ? suggestQualifiers(query, { start: caret, end: caret }, context) : [];
}

function suggestQualifiers(query: string, span: Span, context: QueryContext): Suggestion[] {
  const typed = query.slice(span.start, span.end).toLowerCase();
  const fields = context
    .fieldNames()
    .map((name) => ({ key: FIELD_PREFIX + quoteValue(name), hint: "Issue field" }));
  const rest = query.slice(span.end);
  return [...FILTER_QUALIFIERS, IN_QUALIFIER, SORT_QUALIFIER, ...fields]
    .filter(({ key }) => key.toLowerCase().startsWith(typed))
    .map(({ key, hint }) => {
      const head = `${query.slice(0, span.start)}${key}:`;
      const gap = /^[^\s)]/.test(rest) ? " " : "";
      return {
        kind: "qualifier",
        label: `${key}:`,
        hint,
        query: head + gap + rest,
        caret: head.length,
      };
    });
}

function suggestValues(
  query: string,
  caret: number,
  token: QualifierToken,
  context: QueryContext,
): Suggestion[] {
  const current = token.values.find(({ start, end }) => start <= caret && caret <= end);
  const values = findQualifier(token.key)?.values;
  if (!current || !values) return [];

  const offers = (values.offers ?? []).map(({ value, hint }) => ({
    name: value,
    folded: value.toLowerCase(),
    written: value,
    hint,
  }));
  // Teams are mentioned like people, and only their names have a slash.
  const suits = (field: NameField, { name }: NameCount) =>
    field !== "mention" || name.includes("/") === (token.key === "team");
  const cached = (values.fields ?? []).flatMap((field) => {
    const known = context.names(field).filter((name) => suits(field, name));
    return bestMatches(known, current.text.replace(/^@/, ""), MAX_SUGGESTIONS).map((it) => ({
      ...it,
      written: quoteValue(it.name),
      hint: values.fields?.length === 1 ? formatCount(it.count) : undefined,
    }));
  });

  const taken = new Set(
    token.values.filter((it) => it !== current).map(({ text }) => foldTerm(text)),
  );
  const rest = query.slice(current.end);
  const endsTerm = !/^[,，)）]/.test(rest);
  return [...bestMatches(offers, current.text, offers.length), ...cached]
    .filter(({ folded }) => !taken.has(folded) && taken.add(folded))
    .slice(0, Math.max(MAX_SUGGESTIONS, offers.length))
    .map(({ name, written, hint }) => {
      const head = query.slice(0, current.start) + written + (endsTerm ? " " : "");
      return {
        kind: "value",
        label: name,
        hint,
        query: head + rest.trimStart(),
        caret: head.length,
      };
    });
}
