import { ApiError } from "@issue-client/core/api/error";
import { REPLY_HEADERS } from "@issue-client/core/contract/replies";

import { untilAborted } from "../abort";
import type { GitHubSettings } from "./settings";

/** The app gives up after 15 s, and should hear why before then. */
export const UPSTREAM_TIMEOUT_MS = 12_000;

const { limit, remaining, reset, resource, serverTime, responseTime } = REPLY_HEADERS;

export interface UpstreamRequest {
  method?: "GET" | "POST" | "PATCH" | "DELETE";
  headers?: Record<string, string>;
  /** Sent as JSON. */
  body?: unknown;
}

export interface UpstreamReply {
  status: number;
  headers: Headers;
  text: string;
  /** GitHub's clock, in epoch seconds. */
  time: number;
}

/** The calls to GitHub made for one request of the app, under one deadline. */
export class Upstream {
  /** The quota and clock of GitHub's latest reply, and the time that all took, to pass on. */
  readonly replyHeaders = new Map<string, string>();
  readonly settings: GitHubSettings;
  /** Drops the deadline. */
  readonly finish: () => void;
  /** Milliseconds spent waiting for GitHub so far. */
  waited = 0;
  private readonly controller = new AbortController();

  constructor(settings: GitHubSettings) {
    this.settings = settings;
    this.finish = settings.clock.after(UPSTREAM_TIMEOUT_MS, () => this.cancel());
  }

  /** Resolves with any status; follows no redirect. */
  async send(url: string, request: UpstreamRequest = {}): Promise<UpstreamReply> {
    const { signal } = this.controller;
    const { clock } = this.settings;
    const start = clock.now();
    try {
      signal.throwIfAborted();
      return await untilAborted(this.exchange(url, request, signal), signal);
    } catch {
      throw signal.aborted
        ? new ApiError({ code: "timeout", message: "GitHub took too long to answer." })
        : new ApiError({ code: "unreachable", message: "GitHub could not be reached." });
    } finally {
      this.waited += clock.now() - start;
      this.replyHeaders.set(responseTime, String(Math.round(this.waited)));
    }
  }

  cancel(): void {
    this.controller.abort();
  }

  private async exchange(url: string, request: UpstreamRequest, signal: AbortSignal) {
    const hasBody = request.body !== undefined;
    const { fetch, clock } = this.settings;
    const response = await fetch(url, {
      method: request.method ?? "GET",
      headers: {
        accept: "application/json",
        "user-agent": "github-issue-client",
        ...(hasBody && { "content-type": "application/json" }),
        ...request.headers,
      },
      body: hasBody ? JSON.stringify(request.body) : null,
      redirect: "manual",
      signal,
    });
    const { status, headers } = response;
    const time = Math.floor((Date.parse(headers.get("date") ?? "") || clock.now()) / 1000);
    this.replyHeaders.set(serverTime, String(time));
    for (const name of [limit, remaining, reset, resource]) {
      const value = headers.get(name);
      if (value !== null) this.replyHeaders.set(name, value);
    }
    return { status, headers, time, text: await response.text() };
  }
}

export function unexpectedReply(): ApiError {
  return new ApiError({ code: "upstream", message: "GitHub gave an unexpected answer." });
}

export function readJson<Body>(reply: UpstreamReply): Body {
  try {
    return JSON.parse(reply.text) as Body;
  } catch {
    throw unexpectedReply();
  }
}
