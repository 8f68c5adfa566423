import { groupBy } from "../group-by";
import type { Head } from "../records/head";
import { LIST_OF_KIND } from "../records/posts";
import { withDetails, withIssue, withPosts, withPostsReplaced } from "../records/record";
import type { IssueWriter } from "./cache";
import { remove, type Change } from "./commit";
import type { Stores } from "./stores";
import type { Upkeep } from "./upkeep";
import type { WriteQueue } from "./write-queue";

export function openWriter(stores: Stores, queue: WriteQueue, upkeep: Upkeep): IssueWriter {
  const change = (changes: Change[]) => queue.change(changes).finally(upkeep.afterWrite);

  return {
    putIssues: (issues) =>
      change(
        issues.map((issue) => ({
          ref: issue,
          mayAlter: (head) => head.issue !== null,
          apply: (record) => withIssue(record, issue),
        })),
      ),
    removeIssues: (refs) =>
      queue.enqueue((pace) => remove(stores, refs, pace)).finally(upkeep.afterWrite),
    putPosts: (kind, repoId, posts) =>
      change(
        Array.from(
          groupBy(posts, (post) => post.issueNumber),
          ([number, added]) => ({
            ref: { repoId, number },
            mayAlter({ summary }: Head) {
              const known: number[] = summary.ids[LIST_OF_KIND[kind]] ?? [];
              return added.some(({ id }) => known.includes(id));
            },
            apply: (record) => withPosts(record, kind, added),
          }),
        ),
      ),
    replacePosts: (kind, ref, replace) =>
      change([
        {
          ref,
          mayAlter: ({ summary }) => LIST_OF_KIND[kind] in summary.ids,
          apply: (record) => withPostsReplaced(record, kind, replace),
        },
      ]),
    putDetails: (entries, time) =>
      change(
        entries.map((entry) => ({
          ref: entry.ref,
          mayAlter: ({ hasHistory, summary }) => hasHistory || "reviews" in summary.ids,
          apply: (record) => withDetails(record, entry, time),
        })),
      ),
  };
}
