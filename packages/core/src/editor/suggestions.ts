import { GHOST_LOGIN } from "../contract/issue";
import type { Filter } from "../filter/filter";
import { bestMatches } from "../query-syntax/suggest";
import type { Session } from "../session/client";
import { MENTION_START } from "../text/mention";
import { splice, type EditorState } from "./edits";

/** The word before the caret, when it starts with one of the three signs. */
export interface Trigger {
  sign: "@" | "#" | ":";
  query: string;
}

export interface Suggestion {
  /** What takes the place of the typed word. It ends in a space. */
  insert: string;
  label: string;
  detail?: string;
  imageUrl?: string;
}

type Sources = Pick<Session, "cache" | "directory">;

const SUGGESTION_LIMIT = 20;
const LOOK_BEHIND = 80;
/** Chinese, Japanese and Thai put no space before a word, so any of their characters will do. */
const BEFORE_SIGN = /[\s([{>*_~,"“\u0E00-\u0E7F\u2E80-\u9FFF\uFF00-\uFFEF]/;
/** A reference's word can run on through such text, so it is tried last. */
const TRIGGERS = [MENTION_START, /:[\w+-]*/, /#[^\s#]*/].map(
  ({ source }) => new RegExp(`${BEFORE_SIGN.source}(${source})$`),
);
const COMMON_EMOJI = ["+1", "-1", "smile", "tada", "heart", "rocket", "eyes", "thinking", "bug"];

export function triggerAt({ text, selection: { start, end } }: EditorState): Trigger | null {
  if (start !== end) return null;
  const before =
    start > LOOK_BEHIND ? text.slice(start - LOOK_BEHIND, start) : ` ${text.slice(0, start)}`;
  const word = TRIGGERS.map((trigger) => trigger.exec(before)?.[1]).find(Boolean);
  return word ? { sign: word[0] as Trigger["sign"], query: word.slice(1) } : null;
}

export function acceptSuggestion(state: EditorState, { insert }: Suggestion): EditorState {
  const trigger = triggerAt(state);
  if (!trigger) return state;
  const { text, selection } = state;
  const start = selection.end - trigger.query.length - 1;
  // What follows the caret is the user's. A space there serves as the suggestion's own.
  const end = text[selection.end] === " " ? selection.end + 1 : selection.end;
  return splice(text, { start, end }, insert);
}

/** From what is on the device, best first. */
export async function suggest(
  sources: Sources,
  repoId: number,
  { sign, query }: Trigger,
): Promise<Suggestion[]> {
  if (sign === ":") return suggestEmoji(sources, query.toLowerCase());
  await sources.cache.ready;
  return sign === "@"
    ? suggestPeople(sources, repoId, query.toLowerCase())
    : suggestIssues(sources, repoId, query);
}

/** Logins and shortcodes are ASCII, so lower case is all the folding that they need. */
function bestNames(names: string[], query: string): string[] {
  const entries = names.map((name) => ({ name, folded: name.toLowerCase() }));
  return bestMatches(entries, query, SUGGESTION_LIMIT).map(({ name }) => name);
}

function suggestPeople({ cache, directory }: Sources, repoId: number, query: string): Suggestion[] {
  const logins = new Set([
    ...directory.collaborators(repoId).map(({ login }) => login),
    ...cache.names("author", repoId).map(({ name }) => name),
    ...cache.names("commenter", repoId).map(({ name }) => name),
  ]);
  const canMention = (login: string) => login !== GHOST_LOGIN && !login.endsWith("[bot]");
  return bestNames([...logins].filter(canMention), query).map((login) => ({
    insert: `@${login} `,
    label: `@${login}`,
  }));
}

function suggestEmoji({ directory }: Sources, query: string): Suggestion[] {
  const shortcodes =
    query === ""
      ? COMMON_EMOJI.filter((shortcode) => directory.emojiUrl(shortcode))
      : directory
          .emoji()
          .map(({ shortcode }) => shortcode)
          .filter((shortcode) => shortcode.includes(query))
          .sort((one, other) => one.length - other.length || (one < other ? -1 : 1));
  return bestNames(shortcodes, query).map((shortcode) => ({
    insert: `:${shortcode}: `,
    label: `:${shortcode}:`,
    imageUrl: directory.emojiUrl(shortcode),
  }));
}

async function suggestIssues(
  { cache }: Sources,
  repoId: number,
  query: string,
): Promise<Suggestion[]> {
  const repository = cache.repository(repoId);
  if (!repository) return [];
  const inRepository: Filter = {
    kind: "name",
    field: "repo",
    name: repository.fullName,
    match: "exact",
  };
  const numbersOf = async (filter: Filter, dir: "asc" | "desc") => {
    const found = await cache.search(
      { kind: "and", items: [inRepository, filter] },
      { field: "number", dir },
    );
    const length = Math.min(found.length, SUGGESTION_LIMIT);
    return Array.from({ length }, (_, position) => found.refAt(position).number);
  };
  const byNumber = /^[1-9]\d*$/.test(query)
    ? await numbersOf(numberStartsWith(Number(query)), "asc")
    : [];
  const inTitle: Filter =
    query === "" ? inRepository : { kind: "text", text: query, scopes: ["title"] };
  const numbers = new Set([...byNumber, ...(await numbersOf(inTitle, "desc"))]);
  return [...numbers].slice(0, SUGGESTION_LIMIT).map((number) => ({
    insert: `#${number} `,
    label: `#${number}`,
    detail: cache.row({ repoId, number })?.title,
  }));
}

/** For 12: 12 itself, 120 to 129, 1200 to 1299 and so on. */
function numberStartsWith(prefix: number): Filter {
  const items = [1, 10, 100, 1000, 10_000, 100_000].map((scale): Filter => ({
    kind: "range",
    field: "number",
    bounds: { min: prefix * scale, max: (prefix + 1) * scale - 1 },
  }));
  return { kind: "or", items };
}
