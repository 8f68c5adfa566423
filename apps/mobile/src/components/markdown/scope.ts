import {
  standInOriginOf,
  type Place,
  type ReadmeLocation,
} from "@issue-client/core/markdown/place";
import { createContext, use } from "react";

import type { Matches } from "@/components/ui/marked-text";
import { useCacheValue } from "@/hooks/use-cache-value";
import { useSession } from "@/state/session";

/** Whose text this is, and how it is being read. Keep it the same object between renders. */
export interface MarkdownScope {
  repoId: number;
  issueNumber?: number;
  /** The post's key in its thread. A reply's is the fragment of its address: `discussion_r7`. */
  post?: string;
  /** The code that a line comment is on, which a suggested change in it replaces. */
  commentedLines?: string[];
  readme?: ReadmeLocation;
  /** Search terms to mark. */
  terms?: string[];
  /** An in-page link was tapped. Its target is the block whose `anchors` hold the name. */
  onAnchor?: (name: string) => void;
}

export const ScopeContext = createContext<MarkdownScope>({ repoId: 0 });

/** The matches within the block being rendered, and which of them is the current one. */
export const MatchContext = createContext<Matches>({ matches: [] });

export function textId({ repoId, issueNumber, post }: MarkdownScope): string {
  return [repoId, issueNumber, post].join("/");
}

/** For a text whose repository has left the cache while it is shown. */
const NO_REPOSITORY = { fullName: "-/-", htmlUrl: "https://github.com/-/-" };

export function usePlace(): Place {
  const { repoId, issueNumber, readme } = use(ScopeContext);
  const repository = useCacheValue((cache) => cache.repository(repoId)) ?? NO_REPOSITORY;
  const standInOrigin = standInOriginOf(useSession().account);
  return { repository, issueNumber, readme, standInOrigin };
}
