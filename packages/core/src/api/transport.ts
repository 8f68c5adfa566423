import { z } from "zod";

import { SECOND, type Clock } from "../scheduling/clock";
import { errorReplySchema, REPLY_HEADERS } from "../contract/replies";
import { tryJson } from "../json";
import { ApiError } from "./error";

// Zod would compile its checks with `new Function`, which the web build's security policy forbids.
z.config({ jitless: true });

const TIMEOUT = 15 * SECOND;

/** GitHub counts REST and GraphQL requests apart. */
export type Resource = "core" | "graphql";

export interface Call {
  method: "GET" | "POST" | "PATCH";
  /** Below `/api`. */
  path: string;
  /** The quota that the call draws on, if any. */
  resource: Resource | null;
  query?: Record<string, string | number | undefined>;
  body?: unknown;
  etag?: string;
  token?: string;
}

export interface Quota {
  limit: number;
  remaining: number;
  /** Milliseconds from the reply, so that a wrong device clock does no harm. */
  resetsIn: number;
}

export interface Reply {
  status: number;
  /** Undefined when the body is empty or is not JSON. */
  json: unknown;
  etag: string | null;
  /** GitHub's clock in epoch milliseconds; null when GitHub was not asked. */
  serverTime: number | null;
  /** Milliseconds that GitHub took, as the backend measured them; 0 when it was not asked. */
  responseTime: number;
  quota: Quota | null;
}

/** Resolves with whatever the backend answered, and rejects only when no answer came. */
export type Transport = (call: Call) => Promise<Reply>;

export interface Connection {
  /** The backend's origin, without `/api`. */
  baseUrl: string;
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
  clock: Clock;
}

export function createHttpTransport({ baseUrl, fetch, clock }: Connection): Transport {
  async function exchange(call: Call, signal: AbortSignal): Promise<Reply> {
    const response = await fetch(`${baseUrl}/api${call.path}${queryString(call)}`, {
      method: call.method,
      headers: requestHeaders(call),
      body: call.body === undefined ? undefined : JSON.stringify(call.body),
      signal,
    });
    return readReply(response.status, response.headers, await response.text());
  }

  return (call) =>
    new Promise((resolve, reject) => {
      const controller = new AbortController();
      const cancelTimeout = clock.after(TIMEOUT, () => {
        reject(new ApiError({ code: "timeout", message: "The server took too long to answer." }));
        controller.abort();
      });
      exchange(call, controller.signal)
        .then(resolve, () => reject(unreachable()))
        .finally(cancelTimeout);
    });
}

function unreachable(): ApiError {
  return new ApiError({ code: "unreachable", message: "The server could not be reached." });
}

/** Null for a reply that succeeded. */
export function errorOf({ status, json }: Reply): ApiError | null {
  if (status < 400) return null;
  const named = errorReplySchema.safeParse(json);
  // Anything else is a proxy or a captive portal speaking, whose 401 must not sign anyone out.
  return named.success ? new ApiError(named.data.error) : unreachable();
}

function queryString({ query = {} }: Call): string {
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encodeURIComponent(value)}`,
  );
  return pairs.length > 0 ? `?${pairs.join("&")}` : "";
}

function requestHeaders({ body, etag, token }: Call): Record<string, string> {
  const headers: Record<string, string> = { accept: "application/json" };
  if (body !== undefined) headers["content-type"] = "application/json";
  if (etag) headers["if-none-match"] = etag;
  if (token) headers.authorization = `Bearer ${token}`;
  return headers;
}

function readReply(status: number, headers: Headers, text: string): Reply {
  const figure = (name: string) => Number.parseInt(headers.get(name) ?? "", 10);
  const serverTime = figure(REPLY_HEADERS.serverTime) * SECOND;
  const quota = {
    limit: figure(REPLY_HEADERS.limit),
    remaining: figure(REPLY_HEADERS.remaining),
    resetsIn: figure(REPLY_HEADERS.reset) * SECOND - serverTime,
  };
  return {
    status,
    json: tryJson(text),
    etag: headers.get("etag"),
    serverTime: Number.isNaN(serverTime) ? null : serverTime,
    responseTime: figure(REPLY_HEADERS.responseTime) || 0,
    quota: Object.values(quota).some(Number.isNaN) ? null : quota,
  };
}
