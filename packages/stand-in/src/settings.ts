import { HOUR, SECOND } from "./time";

export const DEFAULT_SETTINGS = {
  /** Milliseconds before each reply. */
  latency: 0,
  /** Requests a user may make in an hour, REST and GraphQL each. */
  hourlyLimit: 5000,
  /** A read costs one point and a write five. */
  pointsPerMinute: 900,
  creationsPerMinute: 80,
  /** The sum of a minute's response times, of which GraphQL may take two thirds. */
  responseTimePerMinute: 90 * SECOND,
  /** Milliseconds that a GraphQL query takes for each item, beside the latency. It ends at 10 s. */
  queryTimePerItem: 0,
  concurrencyLimit: 100,
  /** GitHub refuses with either status. */
  limitStatus: 403 as 403 | 429,
  /** Seconds between polls of a device code. */
  pollInterval: 1,
  /** Milliseconds; null for an app that opted out of expiring tokens. */
  tokenLifetime: (8 * HOUR) as number | null,
  /** Milliseconds in which a new token answers 401; up to 3,000 on GitHub. */
  newTokenDelay: 0,
  /** What the user grants, when it is less than the app asked for. */
  grantedScopes: null as string[] | null,
  /** Answers a dead refresh token with `bad_refresh_token` even when no secret is sent. */
  documentedRefreshError: false,
  deviceFlowEnabled: true,
  /** Gives each sign-in its own limits, so that the visitors of one demo do not starve each other. */
  separateSignIns: false,
  /** The largest `per_page` honoured. Lower it to get many pages from few items. */
  maxPageSize: 100,
  /** How many issues `page=N` reaches before a cursor is demanded. */
  issuePageDepth: 1000,
  /** How many comments the repository-wide feed reaches. */
  commentFeedDepth: 30_000,
  /** GitHub's docs say both "after" and "at or after". */
  sinceInclusive: true,
  /** Milliseconds until a new comment moves its issue's `updated_at`; about 2,000 on GitHub. */
  commentLag: 0,
  /** Milliseconds in which a repository's lists and feeds leave out an item that has changed. */
  listLag: 0,
};

export type Settings = typeof DEFAULT_SETTINGS;
