import type { DeviceCode, Grant, Health, PollResult, Viewer } from "../contract/auth";
import type { DetailsPage, TimelinePage, TimelineRequest } from "../contract/details";
import type { FactsRequest } from "../contract/facts";
import type { Comment, Issue, IssueRef, Label, Person, PostKind } from "../contract/issue";
import type { Attachments, IssueLookup, Page, RepositoryPage } from "../contract/replies";
import type { Milestone, Readme } from "../contract/repository";
import type { LineComment } from "../contract/review";
import type { EmojiEntry, StatusSnapshot } from "../contract/service";
import type { IssuePatch, NewComment, NewIssue } from "../contract/writes";

export interface ListOptions {
  page?: string;
  /** From 1 to 100, which is the default. It may differ from one page of a list to the next. */
  pageSize?: number;
  /** The ETag of an earlier reply to the same request. */
  etag?: string;
}

export interface FeedOptions extends ListOptions {
  since?: string;
}

export interface IssueListOptions extends FeedOptions {
  /** `all` unless given. */
  state?: "all" | "open";
}

export interface PostFeedOptions extends FeedOptions {
  /** By the time of the last update; `oldest` first unless given. */
  order?: "oldest" | "newest";
}

export interface Conditional<Data> {
  /** Null when the given ETag still holds. */
  data: Data | null;
  etag: string | null;
  /** GitHub's clock as it answered, in epoch milliseconds. */
  serverTime: number;
}

/** The backend, route by route, under `/api`. Every call rejects with an `ApiError`. */
export interface Api {
  /** GET /health */
  health(): Promise<Health>;
  /** POST /auth/device */
  startDeviceFlow(): Promise<DeviceCode>;
  /** POST /auth/poll */
  pollDeviceFlow(deviceCode: string): Promise<PollResult>;
  /** POST /auth/refresh */
  refreshGrant(refreshToken: string): Promise<Grant>;
  /** POST /auth/revoke */
  revokeToken(): Promise<void>;
  /** GET /me */
  viewer(): Promise<Viewer>;
  /** GET /me/teams, each as `ORG/TEAM`. */
  teams(options?: ListOptions): Promise<Conditional<Page<string>>>;
  /** GET /repos */
  repositories(options?: ListOptions): Promise<Conditional<RepositoryPage>>;
  /** GET /repos/:id/issues, most recently updated first. */
  issues(repoId: number, options?: IssueListOptions): Promise<Conditional<Page<Issue>>>;
  /** GET /repos/:id/comments */
  commentFeed(repoId: number, options?: PostFeedOptions): Promise<Conditional<Page<Comment>>>;
  /** GET /repos/:id/line-comments */
  lineCommentFeed(
    repoId: number,
    options?: PostFeedOptions,
  ): Promise<Conditional<Page<LineComment>>>;
  /** GET /repos/:id/collaborators: the assignable users, whom anyone with read access may list. */
  collaborators(repoId: number, options?: ListOptions): Promise<Conditional<Page<Person>>>;
  /** GET /repos/:id/labels */
  labels(repoId: number, options?: ListOptions): Promise<Conditional<Page<Label>>>;
  /** GET /repos/:id/milestones, closed ones included. */
  milestones(repoId: number, options?: ListOptions): Promise<Conditional<Page<Milestone>>>;
  /** GET /repos/:id/readme; `not_found` when there is none. */
  readme(repoId: number): Promise<Readme>;
  /** GET /issues/:id */
  issue(ref: IssueRef): Promise<IssueLookup>;
  /** GET /issues/:id/comments, oldest first. */
  comments(ref: IssueRef, options?: FeedOptions): Promise<Conditional<Page<Comment>>>;
  /** GET /issues/:id/line-comments, oldest first. Only a pull request has them. */
  lineComments(ref: IssueRef, options?: ListOptions): Promise<Conditional<Page<LineComment>>>;
  /** GET /issues/:id/attachments?comment=&kind=, for the body or for one post. */
  attachments(ref: IssueRef, postId?: number, kind?: PostKind): Promise<Attachments>;
  /** POST /details: facts, related items and the latest page of each timeline. See `readDetails`. */
  details(request: FactsRequest): Promise<DetailsPage[]>;
  /** POST /timeline: an earlier page, or null when GitHub no longer knows the item. */
  timeline(request: TimelineRequest): Promise<TimelinePage | null>;
  /** POST /issues */
  createIssue(issue: NewIssue): Promise<Issue>;
  /** POST /issues/:id/comments */
  createComment(ref: IssueRef, comment: NewComment): Promise<Comment>;
  /** PATCH /issues/:id */
  updateIssue(ref: IssueRef, patch: IssuePatch): Promise<Issue>;
  /** GET /emoji */
  emoji(options?: Pick<ListOptions, "etag">): Promise<Conditional<EmojiEntry[]>>;
  /** GET /status, which needs no token. */
  status(): Promise<StatusSnapshot>;
}
