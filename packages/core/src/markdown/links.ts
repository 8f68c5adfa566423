import type { IssueLink, PostKind } from "../contract/issue";
import { anchorName } from "./anchors";
import { decoded, isHere, type Place, resolveAddress, websitePath } from "./place";

export type LinkTarget =
  | { kind: "anchor"; name: string }
  /** `post` is as in the website's addresses: `discussion_r7`. `url` is for an uncached issue. */
  | { kind: "issue"; issue: IssueLink; post?: string; url: string }
  | { kind: "external"; url: string };

const OPENABLE_SCHEMES = ["http:", "https:", "mailto:"];
const ISSUE_PATH = /^\/([^/]+\/[^/]+)\/(?:issues|pull)\/(\d{1,10})(\/(?:files|changes).*|\/)?$/;
const POST_PREFIXES = new Map<string, PostKind>([
  ["issuecomment-", "comment"],
  ["pullrequestreview-", "review"],
  ["discussion_r", "line-comment"],
]);
/** On a pull request's page of changes, a line comment has a shorter name. */
const LINE_COMMENT = /^#r(\d+)$/;
const WHOLE_ISSUE = /^(?:|#top|#issue-\d+)$/;

/** The reply that an address names after its `#`. */
export function replyNamed(fragment = ""): { id: number; kind: PostKind } | undefined {
  const [, prefix = "", id] = /^(\D+)(\d+)$/.exec(fragment) ?? [];
  const kind = POST_PREFIXES.get(prefix);
  return kind && { id: Number(id), kind };
}

function issueTarget(url: URL): LinkTarget | undefined {
  const [, repoName, number, tab = "/"] = ISSUE_PATH.exec(websitePath(url) ?? "") ?? [];
  const fragment = url.hash.replace(LINE_COMMENT, "#discussion_r$1").slice(1);
  const post = replyNamed(fragment) && fragment;
  // The app has no diff, so a link into one stays with the website.
  if (!repoName || !(post || (tab === "/" && WHOLE_ISSUE.test(url.hash)))) return;
  return { kind: "issue", issue: { repoName, number: Number(number) }, post, url: url.href };
}

/** A README is found at its own address, and at its repository's. */
function isThisReadme(url: URL, place: Place): boolean {
  if (!place.readme) return false;
  const [, repoName] = /^\/([^/]+\/[^/]+)\/?$/.exec(websitePath(url) ?? "") ?? [];
  const tab = url.searchParams.get("tab") ?? "readme";
  const isFront = repoName !== undefined && isHere(repoName, place) && tab.startsWith("readme");
  return isFront || url.origin + url.pathname === place.readme.htmlUrl;
}

const anchor = (hash: string): LinkTarget => ({
  kind: "anchor",
  name: anchorName(decoded(hash.slice(1))),
});

/** Undefined for a link that must not open, such as a `javascript:` one. */
export function classifyLink(href: string, place: Place): LinkTarget | undefined {
  if (href.startsWith("#") && !replyNamed(href.slice(1))) return anchor(href);
  const url = href.trim() === "" ? undefined : resolveAddress(href, place, "htmlUrl");
  if (!url || !OPENABLE_SCHEMES.includes(url.protocol)) return;
  if (url.hash !== "" && isThisReadme(url, place)) return anchor(url.hash);
  return issueTarget(url) ?? { kind: "external", url: url.href };
}

/** The commits of a fork are found in its parent too, so only `owner/name@` leads elsewhere. */
export function commitUrl(id: string, repoName: string | null, { repository }: Place): string {
  return `${repoName === null ? repository.htmlUrl : `https://github.com/${repoName}`}/commit/${id}`;
}
