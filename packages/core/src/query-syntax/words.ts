import { allOf, anyOf, inRange, named } from "../filter/build";
import type { QueryContext } from "./context";
import { ALL_SCOPES, type Filter, type TextScope } from "../filter/filter";
import { exactly } from "./ranges";
import type { TextToken } from "./tokens";
import { nameInAddress } from "./values";

/** `#000` is a colour. */
const ISSUE_NUMBER = /^([\w./-]*)#([1-9]\d{0,14})$/;
const GITHUB_ADDRESS = /^https?:\/\/(?:www\.)?github\.com\//i;
const COMMIT_ID = /^[\da-f]{7,40}$/i;

export function textFilter(text: string, scopes: TextScope[]): Filter {
  // iOS turns the two hyphens of `--flag` into a dash.
  const spellings = new Set([text, text.replace(/—/g, "--")]);
  return anyOf(Array.from(spellings, (words) => ({ kind: "text", text: words, scopes })));
}

/** A reference to a repository that is not cached names no item, but issues may quote it. */
function itemFilter(reference: string, context: QueryContext): Filter | undefined {
  const [, repoName, digits] = ISSUE_NUMBER.exec(reference.normalize("NFKC")) ?? [];
  if (!digits) return undefined;
  const numbered = inRange("number", exactly(Number(digits)));
  if (!repoName) return numbered;
  const repositories = context
    .names("repo")
    .filter(({ folded }) => `/${folded}`.endsWith(`/${repoName.toLowerCase()}`))
    .map(({ name }) => named("repo", name));
  return repositories.length > 0 ? allOf([anyOf(repositories), numbered]) : undefined;
}

/** What a word or phrase outside any qualifier asks for. */
export function wordFilter(
  { text, quoted }: TextToken,
  scopes: TextScope[],
  context: QueryContext,
): Filter {
  const asText = textFilter(text, scopes);
  if (quoted) return asText;
  if (COMMIT_ID.test(text) && scopes.length === ALL_SCOPES.length) {
    return anyOf([asText, named("commit", text, "prefix")]);
  }
  const reference = GITHUB_ADDRESS.test(text) ? nameInAddress(text) : text;
  const item = itemFilter(reference, context);
  if (!item) return asText;
  // An address is also how other issues refer to the item.
  return reference === text ? item : anyOf([item, asText]);
}
