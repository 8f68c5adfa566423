import { createHash } from "node:crypto";

import type { Context, MiddlewareHandler } from "hono";

import type { Grant } from "../auth/tokens";
import { API_PATH } from "../paths";
import type { State } from "../state";
import { refusal } from "./refusal";

export interface ApiEnv {
  Bindings: State;
  Variables: { grant: Grant | undefined };
}
export type ApiContext = Context<ApiEnv>;

const VERSIONS = ["2022-11-28", "2026-03-10"];

export function grantOf(c: ApiContext): Grant {
  const grant = c.get("grant");
  if (!grant) throw refusal(401, "Requires authentication");
  return grant;
}

/** A 200 with an ETag, or a 304 when the caller already holds this very body under this token. */
export function conditional(c: ApiContext, data: unknown, type = "application/json"): Response {
  const body = Buffer.from(type === "application/json" ? JSON.stringify(data) : String(data));
  const token = c.get("grant")?.token ?? "";
  const tag = `"${createHash("sha256").update(token).update(body).digest("hex")}"`;
  c.header("etag", `W/${tag}`);
  if (c.req.header("if-none-match")?.includes(tag)) return c.body(null, 304);
  return c.body(body, 200, { "content-type": `${type}; charset=utf-8` });
}

/** What every API call passes: its version, its token and both kinds of rate limit. */
export const gate: MiddlewareHandler<ApiEnv> = async (c, next) => {
  const { tokens, limits, settings, changes, clock } = c.env;
  const version = c.req.header("x-github-api-version");
  if (version && !VERSIONS.includes(version)) {
    throw refusal(version < VERSIONS[0]! ? 410 : 400, `API version ${version} is not supported.`);
  }
  const token = c.req.header("authorization")?.match(/^(?:bearer|token) (.*)$/i)?.[1];
  const grant = token === undefined ? undefined : tokens.find(token);
  const isKnown = grant && grant.issuedAt + settings.newTokenDelay <= clock.now();
  if (token !== undefined && !isKnown) throw refusal(401, "Bad credentials");
  c.set("grant", grant);

  const account = grant?.account ?? null;
  const resource = c.req.path === `${API_PATH}/graphql` ? "graphql" : "core";
  const wait = limits.admit(account, resource, c.req.method);
  if (wait !== null) {
    const message = "You have exceeded a secondary rate limit. Please wait before you try again.";
    const headers = { "retry-after": `${wait}` };
    c.res =
      resource === "graphql"
        ? c.json({ errors: [{ message }] }, 200, headers)
        : refusal(settings.limitStatus, message, { headers }).getResponse();
  } else if (limits.figures(account, resource).remaining === 0) {
    const message = `API rate limit exceeded for ${grant?.login ?? "this address"}.`;
    c.res =
      resource === "graphql"
        ? c.json({ errors: [{ type: "RATE_LIMITED", message }] })
        : refusal(settings.limitStatus, message).getResponse();
  } else {
    // Charged first and refunded after, so that calls at the same moment cannot overdraw.
    limits.spend(account, resource, 1);
    limits.spendTime(account, resource, settings.latency);
    changes.settle();
    await next();
    if (c.res.status === 304 && grant) limits.spend(account, resource, -1);
  }

  for (const [name, value] of Object.entries(limits.figures(account, resource))) {
    c.res.headers.set(`x-ratelimit-${name}`, `${value}`);
  }
  if (grant) c.res.headers.set("x-oauth-scopes", grant.scopes.join(", "));
};
