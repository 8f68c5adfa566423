import { isQualifierKey } from "./qualifiers";
import { quoteValue, tokenize } from "./tokens";

/** A list or search page of the website, or the end of its address. */
const SEARCH_PAGE =
  /^(?:https?:\/\/)?(?:(?:www\.)?github\.com)?(?:\/(?:issues|pulls)(?:\/[\w-]+)?|\/search|\/([\w.-]+\/[\w.-]+)\/(?:issues|pulls|search))?\/?\?(\S+)$/i;
/** Any page of the website, or the dashboard's tabs alone. Other bare paths may be words of a report. */
const PAGE =
  /^(?:(?:https?:\/\/)?(?:www\.)?github\.com|(?=\/(?:issues|pulls)\/[a-z-]+$))(\/[^?#]+?)\/?(?:\?([^#]*))?(?:#.*)?$/i;
const IN_REPOSITORY = /^\/([\w.-]+\/[\w.-]+)\/(issues|pulls|labels|milestone)(?:\/(.+))?$/;

const openItems = (terms: string) => `is:open ${terms} archived:false`;

/** What the website lists on each tab of its dashboard. */
const DASHBOARD = new Map([
  ["/issues", openItems("is:issue assignee:@me")],
  ["/issues/assigned", openItems("is:issue assignee:@me")],
  ["/issues/created", openItems("is:issue author:@me")],
  ["/issues/mentioned", openItems("is:issue mentions:@me")],
  ["/issues/recent", "is:issue involves:@me updated:>@today-1w"],
  ["/pulls", openItems("is:pr author:@me")],
  ["/pulls/assigned", openItems("is:pr assignee:@me")],
  ["/pulls/mentioned", openItems("is:pr mentions:@me")],
  ["/pulls/review-requested", openItems("is:pr review-requested:@me")],
]);
const PERSON_TABS = new Map([
  ["created_by", "author"],
  ["assigned", "assignee"],
  ["mentioned", "mentions"],
  ["review-requested", "review-requested"],
]);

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

/** What a repository's page narrows its open items to. `rest` is the path after `section`. */
function termsOfSection(repoName: string, section: string, rest: string): string | undefined {
  if (section === "labels") {
    // In a path, a plus is a plus.
    const label = decode(rest.replaceAll("+", "%2B"));
    return label ? `label:${quoteValue(label)}` : undefined;
  }
  if (section === "milestone")
    return /^\d+$/.test(rest) ? `milestone:${repoName}#${rest}` : undefined;

  const kind = section === "pulls" ? "is:pr" : "is:issue";
  if (rest === "") return kind;
  const [, tab = "", login = ""] = /^([\w-]+)\/(.+)$/.exec(rest) ?? [];
  const key = PERSON_TABS.get(tab);
  if (key) return `${kind} ${key}:${quoteValue(decode(login) ?? login)}`;
  return section === "pulls" && /^(?!\d+$)[\w-]+$/.test(rest)
    ? `${kind} author:${rest}`
    : undefined;
}

/** The dashboard opens an item beside its list, as `issue=OWNER|NAME|NUMBER`. */
function itemInPanel(parameters: string): string | undefined {
  const item = /^([\w.-]+)\|([\w.-]+)\|(\d+)$/.exec(parameter(parameters, "issue") ?? "");
  return item ? `${item[1]}/${item[2]}#${item[3]}` : undefined;
}

/** The search that a list page stands for when its address holds none. */
function defaultOfPage(address: string): string | undefined {
  const [, path = "", parameters = ""] = PAGE.exec(address) ?? [];
  if (/(^|&)q=[^&]/.test(parameters)) return undefined;
  const tab = DASHBOARD.get(path);
  if (tab) return itemInPanel(parameters) ?? tab;

  const [, repoName, section = "", rest = ""] = IN_REPOSITORY.exec(path) ?? [];
  const terms = repoName && termsOfSection(repoName, section, rest);
  const state = parameter(parameters, "closed") === "1" ? "is:closed" : "is:open";
  return terms && `repo:${repoName} ${state} ${terms}`;
}

function encodedSearch(word: string): string | undefined {
  if (!ENCODED.test(word) || word.includes("://")) return undefined;
  const query = parameter(`q=${word.replace(/^q=/, "")}`, "q");
  return query && holds(query, "qualifier") ? query : undefined;
}

/** Writes out each search that was pasted from the browser's address bar. */
export function withAddressesRead(query: string): string {
  if (!/[%+?/]/.test(query)) return query;
  return tokenize(query, isQualifierKey).reduceRight((text, { start, end }) => {
    const word = query.slice(start, end);
    const search = searchOfPage(word) ?? defaultOfPage(word) ?? encodedSearch(word);
    return search ? text.slice(0, start) + search + text.slice(end) : text;
  }, query);
}
