import { isQualifierKey } from "./qualifiers";
import { tokenize } from "./tokens";

/** A list or search page of the website, or the end of its address. */
const SEARCH_PAGE =
  /^(?:https?:\/\/)?(?:(?:www\.)?github\.com)?(?:\/(?:issues|pulls)(?:\/[\w-]+)?|\/search|\/([\w.-]+\/[\w.-]+)\/(?:issues|pulls|search))?\/?\?(\S+)$/i;
/** `is%3Aopen` or `is:open+label:bug`, as they stand after `q=`. */
const ENCODED = /^(?:q=)?[a-z-]+(?:%3A|:[^"“]*\+-?[a-z-]+:)/i;

function decode(value: string): string | undefined {
  try {
    return decodeURIComponent(value.replace(/\+/g, " ")).trim();
  } catch {
    return undefined;
  }
}

function parameter(parameters: string, name: string): string | undefined {
  const pair = parameters.split(/[&#]/).find((it) => it.startsWith(`${name}=`));
  return pair && decode(pair.slice(name.length + 1));
}

const holds = (query: string, kind: "or" | "qualifier") =>
  tokenize(query, isQualifierKey).some((token) => token.kind === kind);

function searchOfPage(address: string): string | undefined {
  const [, repoName, parameters = ""] = SEARCH_PAGE.exec(address) ?? [];
  const query = parameter(parameters, "q");
  if (!query) return undefined;
  const state = parameter(parameters, "state");
  const sort = parameter(parameters, "s");
  return [
    repoName && `repo:${repoName}`,
    parameter(parameters, "type") === "pullrequests" && "is:pr",
    state && `state:${state}`,
    holds(query, "or") ? `(${query})` : query,
    sort && `sort:${sort}-${parameter(parameters, "o") || "desc"}`,
  ]
    .filter(Boolean)
    .join(" ");
}

function encodedSearch(word: string): string | undefined {
  if (!ENCODED.test(word) || word.includes("://")) return undefined;
  const query = parameter(`q=${word.replace(/^q=/, "")}`, "q");
  return query && holds(query, "qualifier") ? query : undefined;
}

/** Writes out each search that was pasted from the browser's address bar. */
export function withAddressesRead(query: string): string {
  if (!/[%+?]/.test(query)) return query;
  return tokenize(query, isQualifierKey).reduceRight((text, { start, end }) => {
    const word = query.slice(start, end);
    const search = searchOfPage(word) ?? encodedSearch(word);
    return search ? text.slice(0, start) + search + text.slice(end) : text;
  }, query);
}
