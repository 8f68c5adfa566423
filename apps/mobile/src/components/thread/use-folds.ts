import type { Thread } from "@issue-client/core/records/record";
import { conversationsOf, type CodeConversation } from "@issue-client/core/thread/entries";
import { conversationHolding, postKey, type Post } from "@issue-client/core/thread/posts";
import { useState } from "react";

interface FoldOptions {
  thread: Thread;
  /** The post that the thread opens at. */
  startKey: string;
  news: Post[];
}

const isLive = ({ resolved, outdated }: CodeConversation) => !resolved && !outdated;

/** What the reader has opened or closed in a thread, outside the posts' own text. */
export function useFolds({ thread, startKey, news }: FoldOptions) {
  const [opened, setOpened] = useState<ReadonlySet<string>>(new Set());
  // What starts open stays open, so that a refresh folds nothing away from the reader.
  const [choices, setChoices] = useState<ReadonlyMap<string, boolean>>(
    () =>
      new Map(
        conversationsOf(thread)
          .filter(isLive)
          .map(({ key }) => [key, true]),
      ),
  );
  const setOpen = ({ key }: CodeConversation, open: boolean) =>
    setChoices((known) => (known.get(key) === open ? known : new Map(known).set(key, open)));
  const wanted = new Set([startKey, ...news.map(postKey)]);

  return {
    opened,
    open: (key: string) => setOpened((keys) => new Set(keys).add(key)),
    setOpen,
    /** A resolved or outdated conversation starts folded, unless the reader came for a post in it. */
    isOpen: (it: CodeConversation) =>
      choices.get(it.key) ??
      (isLive(it) || it.comments.some((comment) => wanted.has(postKey(comment)))),
    /** Opens the conversation that holds this post, if one does. */
    reveal(key: string) {
      const conversation = conversationHolding(thread, key);
      if (conversation) setOpen(conversation, true);
    },
  };
}
