import type { IssueLink } from "@issue-client/core/contract/issue";
import * as Linking from "expo-linking";
import { router, type Href } from "expo-router";
import { Platform } from "react-native";

import { showToast } from "@/state/toast";

export interface OpenIssueOptions {
  /** Opens at this comment. */
  commentId?: number;
  /** Opens at a post of any kind, named as in GitHub's addresses: `discussion_r7`. */
  post?: string;
  /** Opens at the first match of these search terms, and marks them all. */
  terms?: string[];
}

export function issueHref(
  { repoName, number }: IssueLink,
  { commentId, post, terms = [] }: OpenIssueOptions = {},
): Href {
  const [owner = "", name = ""] = repoName.split("/");
  return {
    pathname: "/issue/[owner]/[name]/[number]",
    params: {
      owner,
      name,
      number,
      ...(commentId !== undefined && { comment: commentId }),
      ...(post !== undefined && { post }),
      ...(terms.length > 0 && { terms: terms.join("\n") }),
    },
  };
}

export function openIssue(link: IssueLink, options?: OpenIssueOptions): void {
  router.push(issueHref(link, options));
}

/** Opens a list of exactly this query on top, so that Back leads here again. */
export function searchFor(query: string): void {
  router.push({ pathname: "/search", params: { q: query } });
}

/** A screen that a link opened has nothing under it, so Back leads to the list. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

/** Strangers write the links, so no scheme that could start another app's action is opened. */
export function openExternal(url: string): void {
  if (!/^(https?|mailto):/i.test(url)) return;
  // On web, `openURL` would replace the app with the page.
  if (Platform.OS === "web") window.open(url, "_blank", "noopener,noreferrer");
  else Linking.openURL(url).catch(() => showToast("No app can open this link", "error"));
}
