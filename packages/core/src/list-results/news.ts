import type { Comment, Issue, IssueEvent, PostKind } from "../contract/issue";
import { isBlankReview, type Review } from "../contract/review";
import { findMentions } from "../records/mentions";
import type { Thread } from "../records/record";
import { plural } from "../text/numbers";
import { firstWords } from "./first-words";

/** Why an item is unread. */
export interface News {
  /** Such as "Mentions you" or "3 new posts". */
  headline: string;
  /** It asks something of the reader. */
  calls: boolean;
  /** Such as "ana: Still there?". Empty when there is nothing to add. */
  detail: string;
}

export interface Reader {
  login: string;
  /** Each as `ORG/TEAM`. */
  teams: string[];
  /** What happened up to this time, in epoch milliseconds, was read. */
  readUpTo(kind?: PostKind): number;
}

type Post = Issue | Comment | Review;

interface Reason {
  text: string;
  /** What brought it about, where that is known. */
  event?: Pick<IssueEvent, "actorLogin">;
}

const VERDICTS: Partial<Record<Review["verdict"], string>> = {
  approved: "approved",
  changes_requested: "requested changes",
};

const CHANGES: Partial<Record<IssueEvent["kind"], string>> = {
  reopened: "Reopened",
  labeled: "Labels changed",
  unlabeled: "Labels changed",
  assigned: "Assignees changed",
  unassigned: "Assignees changed",
  milestoned: "Milestone changed",
  demilestoned: "Milestone changed",
  renamed: "Renamed",
  locked: "Locked",
  unlocked: "Unlocked",
};

export function newsOf(thread: Thread, reader: Reader): News {
  const { issue, facts } = thread;
  const own = new Set([reader.login, ...reader.teams].map((name) => name.toLowerCase()));
  const isOwn = (name = "") => own.has(name.toLowerCase());
  const isUnread = (time: string | null, kind?: PostKind) =>
    time !== null && Date.parse(time) > reader.readUpTo(kind);
  const byOthers = (it: { actorLogin: string; createdAt: string }) =>
    isUnread(it.createdAt) && !isOwn(it.actorLogin);

  const isNew = isUnread(issue.createdAt) && !isOwn(issue.authorLogin);
  const replies = repliesOf(thread)
    .filter(({ post, kind, at }) => isUnread(at, kind) && !isOwn(post.authorLogin))
    .sort((one, other) => Date.parse(one.at) - Date.parse(other.at))
    .map(({ post }) => post);
  const posts: Post[] = isNew ? [issue, ...replies] : replies;
  const mention = posts.findLast(({ body }) => findMentions(body).some(isOwn));
  const events = thread.events.filter(byOthers);
  const change = facts?.lastChanges?.find(byOthers);

  const isOpen = issue.state === "open";
  const asked = [...(facts?.requestedUsers ?? []), ...(facts?.requestedTeams ?? [])];
  const awaitsReview = isOpen && asked.some(isOwn);
  const request = events.findLast((it) => it.kind === "review_requested" && isOwn(it.reviewer));
  const assignment =
    issue.assignees.some(({ login }) => isOwn(login)) &&
    events.findLast((it) => it.kind === "assigned" && isOwn(it.assigneeLogin));
  const ending = events.findLast(({ kind }) => kind === "closed" || kind === "merged");

  const calls: Reason[] = [];
  if (mention) calls.push({ text: "Mentions you" });
  if (awaitsReview) calls.push({ text: "Awaits your review", event: request });
  if (assignment) calls.push({ text: "Assigned to you", event: assignment });
  const reasons: Reason[] = isNew ? [{ text: "New" }, ...calls] : [...calls];
  if (!isOpen && isUnread(issue.closedAt)) {
    reasons.push({ text: issue.mergedAt ? "Merged" : "Closed", event: ending });
  }
  if (reasons.length === 0) reasons.push(lesserReason(replies.length, events, change));

  const shown = mention ?? posts.at(-1);
  const actor = reasons.at(-1)?.event?.actorLogin;
  return {
    headline: reasons.map(({ text }) => text).join(" · "),
    calls: calls.length > 0,
    detail: shown ? quote(shown) : actor ? `by ${actor}` : "",
  };
}

function lesserReason(newPosts: number, events: IssueEvent[], change: Reason["event"]): Reason {
  if (newPosts > 0) return { text: plural(newPosts, "new post") };
  const event = events.findLast(({ kind }) => kind in CHANGES);
  const text = (event && CHANGES[event.kind]) ?? (change ? "Changed" : "Marked unread");
  return { text, event: event ?? change };
}

/** Each with the time at which others could first see it. */
function repliesOf({ comments, reviews, lineComments }: Thread) {
  const submitted = new Map(reviews.map(({ id, createdAt }) => [id, createdAt]));
  const reply = (kind: PostKind, post: Post, notBefore = "") => ({
    kind,
    post,
    at: notBefore > post.createdAt ? notBefore : post.createdAt,
  });
  return [
    ...comments.map((post) => reply("comment", post)),
    ...lineComments.map((post) => reply("line-comment", post, submitted.get(post.reviewId ?? -1))),
    ...reviews.filter((post) => !isBlankReview(post)).map((post) => reply("review", post)),
  ];
}

function quote(post: Post): string {
  const verdict = "verdict" in post && VERDICTS[post.verdict];
  const who = verdict ? `${post.authorLogin} ${verdict}` : post.authorLogin;
  const words = "hiddenReason" in post && post.hiddenReason ? "(hidden)" : firstWords(post.body);
  return words ? `${who}: ${words}` : who;
}
