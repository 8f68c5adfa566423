import { POST_KINDS, type Comment, type PostKind } from "../contract/issue";
import type { LineComment, Review } from "../contract/review";

/** An item's replies, in a list for each kind, oldest first. */
export interface Posts {
  comments: Comment[];
  reviews: Review[];
  lineComments: LineComment[];
}

export const LIST_OF_KIND = {
  comment: "comments",
  review: "reviews",
  "line-comment": "lineComments",
} as const satisfies Record<PostKind, keyof Posts>;

export const POST_LISTS = POST_KINDS.map((kind) => LIST_OF_KIND[kind]);

export type PostOf<Kind extends PostKind> = Posts[(typeof LIST_OF_KIND)[Kind]][number];

/** Makes each list in turn. `make` must keep the posts of a list to that list's kind. */
export function eachList(make: (list: keyof Posts) => Comment[]): Posts {
  return {
    comments: make("comments"),
    reviews: make("reviews") as Review[],
    lineComments: make("lineComments") as LineComment[],
  };
}

export const NO_POSTS = eachList(() => []);

export function allPosts(posts: Posts): Comment[] {
  return ([] as Comment[]).concat(...POST_LISTS.map((list) => posts[list]));
}

/** Merges by id. A copy older than the known one is ignored. */
export function mergePosts<Post extends Comment>(known: Post[], added: Post[]): Post[] {
  const byId = new Map<number, Post>();
  for (const post of known.concat(added)) {
    const other = byId.get(post.id);
    if (!other || Date.parse(other.updatedAt) <= Date.parse(post.updatedAt))
      byId.set(post.id, post);
  }
  return oldestFirst(Array.from(byId.values()));
}

export function oldestFirst<Post extends Comment>(posts: Post[]): Post[] {
  return posts.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt) || a.id - b.id);
}
