import { ApiError } from "@issue-client/core/api/error";
import type { components } from "@octokit/openapi-types";

import { GoneError, isGone, refusalOf, RETIRED_VERSION } from "./refusal";
import {
  readJson,
  unexpectedReply,
  type Upstream,
  type UpstreamReply,
  type UpstreamRequest,
} from "./upstream";

export type Schema<Name extends keyof components["schemas"]> = components["schemas"][Name];

export const API_HEADERS = {
  accept: "application/vnd.github+json",
  "x-github-api-version": "2026-03-10",
};

const REDIRECT_STATUSES = new Set([301, 302, 307, 308]);
const REDIRECT_LIMIT = 3;
const NEVER_GONE = "/user";

export interface RestRequest extends UpstreamRequest {
  query?: Record<string, string>;
  /**
   * Repositories are addressed by id, which survives a rename, so under an issue's path a redirect
   * means a transfer. Following it would read or write an issue other than the one asked for.
   */
  underIssue?: boolean;
  /** Called at each redirect, whether or not it can be followed. */
  onRedirect?(): void;
}

/** GitHub sent the request to nowhere, in a circle, or out of its API. */
export class UnusableRedirect extends ApiError {
  constructor() {
    super(unexpectedReply());
  }
}

/** GitHub's API, as one user. */
export class Rest {
  readonly upstream: Upstream;
  private readonly token: string;

  constructor(upstream: Upstream, token: string) {
    this.upstream = upstream;
    this.token = token;
  }

  /** Resolves with a success or a 304, and rejects with what any other status means. */
  async send(path: string, request: RestRequest = {}): Promise<UpstreamReply> {
    const query = new URLSearchParams(request.query).toString();
    const headers = { ...API_HEADERS, authorization: `Bearer ${this.token}`, ...request.headers };
    let url = this.upstream.settings.apiUrl + path + (query && `?${query}`);
    for (let hops = 0; hops <= REDIRECT_LIMIT; hops++) {
      const reply = await this.upstream.send(url, { ...request, headers });
      if (reply.status < 300 || reply.status === 304) return reply;
      if (!REDIRECT_STATUSES.has(reply.status)) throw await this.refusal(path, reply);
      if (request.underIssue) throw new GoneError("moved");
      request.onRedirect?.();
      url = this.redirectTarget(reply, url);
    }
    throw new UnusableRedirect();
  }

  async json<Body>(path: string, request?: RestRequest): Promise<Body> {
    return readJson<Body>(await this.send(path, request));
  }

  /** A retired API version answers 410 to everything, and must not pass for deleted issues. */
  private async refusal(path: string, reply: UpstreamReply): Promise<ApiError> {
    const error = refusalOf(reply);
    if (!isGone(error, "unknown")) return error;
    if (path === NEVER_GONE) return new ApiError(RETIRED_VERSION);
    await this.send(NEVER_GONE);
    return error;
  }

  /** The token goes along, so only an address within the API will do. */
  private redirectTarget(reply: UpstreamReply, from: string): string {
    const location = reply.headers.get("location") ?? "";
    const target = URL.canParse(location, from) ? new URL(location, from).href : from;
    if (target === from || !target.startsWith(`${this.upstream.settings.apiUrl}/`)) {
      throw new UnusableRedirect();
    }
    return target;
  }
}
