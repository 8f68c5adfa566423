import type { CommentRecord } from "./records";
import { Sorted } from "./sorted";

/** A repository's posts of one kind, by id and in the two orders that GitHub lists them in. */
export class Feed<Post extends CommentRecord> {
  readonly byId = new Map<number, Post>();
  readonly created = new Sorted<Post>((post) => post.createdAt);
  readonly updated = new Sorted<Post>((post) => post.updatedAt);

  add(post: Post): void {
    this.byId.set(post.id, post);
    this.created.add(post);
    this.updated.add(post);
  }

  edit(post: Post, body: string, at: number): void {
    post.body = body;
    post.updatedAt = at;
    this.updated.keyChanged();
  }

  remove(post: Post): void {
    this.byId.delete(post.id);
    this.created.remove(post);
    this.updated.remove(post);
  }
}
