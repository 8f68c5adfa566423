import type { Issue } from "@issue-client/core/contract/issue";
import type { Spot } from "@issue-client/core/thread/find";
import type { Post } from "@issue-client/core/thread/posts";
import { createContext, use, type RefObject } from "react";
import type { ViewInstance } from "react-native";

export interface ThreadContextValue {
  issue: Issue;
  /** The search terms to mark. */
  terms: string[];
  spot: Spot | undefined;
  /** Goes on the block that holds `spot`, so that it can be measured. */
  spotView: RefObject<ViewInstance | null>;
  /** Keys of the hidden comments and the runs of events that the reader opened. */
  opened: ReadonlySet<string>;
  open(key: string): void;
  showAnchor(post: Post, anchor: string): void;
  openMenu(post: Post): void;
}

export const ThreadContext = createContext<ThreadContextValue | null>(null);

export function useThreadContext(): ThreadContextValue {
  const value = use(ThreadContext);
  if (!value) throw new Error("This row must be inside a thread.");
  return value;
}
