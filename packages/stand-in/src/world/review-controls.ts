import { found } from "./found";
import type { ConversationRecord, IssueRecord, LineCommentRecord, ReviewRecord } from "./records";
import type { Repo } from "./repo";
import type { ConversationSpec, LineCommentSpec, ReviewSpec } from "./spec";
import type { RepoRef, World } from "./world";

type Place = Omit<ConversationSpec, "comments">;

/** New posts move a pull request's `updated_at`. Edits, deletions and resolving do not. */
export function reviewControls(
  world: World,
  repo: (ref: RepoRef) => Repo,
  issue: (ref: RepoRef, number: number) => IssueRecord,
) {
  const pull = (ref: RepoRef, number: number) => {
    const item = issue(ref, number);
    return found(item.isPullRequest ? item : undefined, `pull request ${ref}#${number}`);
  };
  const reviews = (ref: RepoRef) => [...repo(ref).issues.values()].flatMap((each) => each.reviews);
  const review = (ref: RepoRef, id: number) =>
    found(
      reviews(ref).find((each) => each.id === id),
      `review ${id}`,
    );
  const lineComment = (ref: RepoRef, id: number) =>
    found(repo(ref).lineComments.byId.get(id), `line comment ${id}`);

  function post(
    ref: RepoRef,
    number: number,
    to: ConversationRecord,
    spec: string | LineCommentSpec,
  ) {
    const comment = world.build.lineComment(repo(ref), number, to, spec, world.now());
    repo(ref).lineComments.add(comment);
    repo(ref).touch(pull(ref, number), world.now());
    return comment;
  }

  return {
    reviews,
    lineComments: (ref: RepoRef): LineCommentRecord[] => [...repo(ref).lineComments.byId.values()],

    /** It also meets a request for its author's review. */
    addReview(ref: RepoRef, number: number, spec: ReviewSpec = {}): ReviewRecord {
      const item = pull(ref, number);
      const added = world.build.review(repo(ref), number, spec, world.now());
      item.reviews.push(added);
      const requestedUsers = item.facts.requestedUsers?.filter((login) => login !== added.author);
      item.facts = { ...item.facts, requestedUsers };
      repo(ref).touch(item, world.now());
      return added;
    },
    editReview(ref: RepoRef, id: number, body: string) {
      Object.assign(review(ref, id), { body, updatedAt: world.now() });
    },
    deleteReview(ref: RepoRef, id: number) {
      const item = pull(ref, review(ref, id).issueNumber);
      item.reviews = item.reviews.filter((other) => other.id !== id);
    },

    /** Starts a conversation. */
    addLineComment(
      ref: RepoRef,
      number: number,
      spec: string | LineCommentSpec,
      place: Place = {},
    ) {
      const empty = { ...place, comments: [] };
      const conversation = world.build.conversation(repo(ref), number, empty, world.now());
      pull(ref, number).conversations.push(conversation);
      return post(ref, number, conversation, spec);
    },
    replyToLineComment(ref: RepoRef, id: number, spec: string | LineCommentSpec) {
      const { issueNumber, conversation } = lineComment(ref, id);
      return post(ref, issueNumber, conversation, spec);
    },
    editLineComment: (ref: RepoRef, id: number, body: string) =>
      repo(ref).lineComments.edit(lineComment(ref, id), body, world.now()),
    /** Without its first comment, a conversation goes on from the next. */
    deleteLineComment(ref: RepoRef, id: number) {
      const comment = lineComment(ref, id);
      const { conversation } = comment;
      const item = pull(ref, comment.issueNumber);
      repo(ref).lineComments.remove(comment);
      conversation.comments = conversation.comments.filter((other) => other !== comment);
      item.conversations = item.conversations.filter(({ comments }) => comments.length > 0);
    },
    /** By the id of any comment in it. */
    editConversation(ref: RepoRef, id: number, state: Pick<Place, "resolved" | "outdated">) {
      Object.assign(lineComment(ref, id).conversation, state);
    },
  };
}
