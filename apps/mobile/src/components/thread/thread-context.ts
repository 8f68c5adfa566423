import type { Issue } from "@issue-client/core/contract/issue";
import type { Repository } from "@issue-client/core/contract/repository";
import type { Thread } from "@issue-client/core/records/record";
import type { CodeConversation } from "@issue-client/core/thread/entries";
import type { Destination } from "@issue-client/core/thread/position";
import type { Post } from "@issue-client/core/thread/posts";
import { createContext, use } from "react";
import type { ViewInstance } from "react-native";

import type { Marks } from "./use-find";

export interface ThreadContextValue {
  repository: Repository;
  thread: Thread;
  /** With a change of state that GitHub has yet to answer. */
  issue: Issue;
  marks: Marks;
  destination: Destination;
  /** The ref for the destination's block or match, by which it is measured. */
  setMarker(view: ViewInstance | null): void;
  /** The post that a link led to, for as long as it is marked. */
  linkedKey: string | undefined;
  /** Keys of the hidden comments, runs of events and folded groups that the reader opened. */
  opened: ReadonlySet<string>;
  open(key: string): void;
  setOpen(conversation: CodeConversation, open: boolean): void;
  showAnchor(post: Post, anchor: string): void;
  openMenu(post: Post): void;
}

export const ThreadContext = createContext<ThreadContextValue | null>(null);

export function useThreadContext(): ThreadContextValue {
  const value = use(ThreadContext);
  if (!value) throw new Error("This row must be inside a thread.");
  return value;
}
