import { ApiError } from "@issue-client/core/api/error";
import type { components } from "@octokit/openapi-types";

import { refusalOf } from "./refusal";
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

export interface RestRequest extends UpstreamRequest {
  query?: Record<string, string>;
  /**
   * Repositories are addressed by id, which survives a rename, so under an issue's path a redirect
   * means a transfer. Following it would read or write an issue other than the one asked for.
   */
  underIssue?: boolean;
}

export interface RestReply extends UpstreamReply {
  redirected: boolean;
}

/** GitHub's API, as one user. */
export class Rest {
  private readonly upstream: Upstream;
  private readonly token: string;

  constructor(upstream: Upstream, token: string) {
    this.upstream = upstream;
    this.token = token;
  }

  /** Resolves with a success or a 304, and rejects with what any other status means. */
  async send(path: string, request: RestRequest = {}): Promise<RestReply> {
    const query = new URLSearchParams(request.query).toString();
    const headers = { ...API_HEADERS, authorization: `Bearer ${this.token}`, ...request.headers };
    let url = this.upstream.settings.apiUrl + path + (query && `?${query}`);
    for (let hops = 0; hops <= REDIRECT_LIMIT; hops++) {
      const reply = await this.upstream.send(url, { ...request, headers });
      if (reply.status < 300 || reply.status === 304) return { ...reply, redirected: hops > 0 };
      if (!REDIRECT_STATUSES.has(reply.status)) throw refusalOf(reply);
      if (request.underIssue) {
        throw new ApiError({ code: "gone", message: "This issue moved to another repository." });
      }
      url = this.redirectTarget(reply, url);
    }
    throw unexpectedReply();
  }

  async json<Body>(path: string, request?: RestRequest): Promise<Body> {
    return readJson<Body>(await this.send(path, request));
  }

  /** The token goes along, so only an address within the API will do. */
  private redirectTarget(reply: UpstreamReply, from: string): string {
    const target = new URL(reply.headers.get("location") ?? "", from).href;
    if (target === from || !target.startsWith(`${this.upstream.settings.apiUrl}/`)) {
      throw unexpectedReply();
    }
    return target;
  }
}
