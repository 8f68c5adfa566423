import { allOf, anyOf, inRange, named } from "./build";
import { ALL_SCOPES, type Filter, type TextScope } from "./filter";
import type { TextToken } from "./tokens";

const ISSUE_NUMBER = /^([\w.-]+\/[\w.-]+)?[#＃](\d{1,15})$/;
const COMMIT_ID = /^[\da-f]{7,40}$/i;
/** Leaves out `std::vector`, URLs, `localhost:8080` and `error:`. */
const QUALIFIER_LOOKALIKE = /^([a-z][a-z-]+:)[a-z"“@<>*]/i;

/** What a word or phrase outside any qualifier asks for. */
export function wordFilter({ text, quoted }: TextToken, scopes: TextScope[]): Filter {
  const asText = (words: string): Filter => ({ kind: "text", text: words, scopes });
  if (quoted) return asText(text);

  const [, repoName, digits] = ISSUE_NUMBER.exec(text) ?? [];
  if (digits) {
    const numbered = inRange("number", { min: Number(digits), max: Number(digits) });
    return repoName ? allOf([named("repo", repoName), numbered]) : numbered;
  }
  if (COMMIT_ID.test(text) && scopes.length === ALL_SCOPES.length) {
    return anyOf([asText(text), named("commit", text, "prefix")]);
  }
  // iOS turns the two hyphens of `--flag` into a dash.
  if (text.includes("—")) return anyOf([asText(text), asText(text.replace(/—/g, "--"))]);
  return asText(text);
}

export function wordNotice({ text, quoted }: TextToken): string | undefined {
  const key = quoted ? undefined : QUALIFIER_LOOKALIKE.exec(text)?.[1];
  return key && `“${key}” is not a qualifier, so “${text}” is searched as text.`;
}
