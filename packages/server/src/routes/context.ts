import { ApiError } from "@issue-client/core/api/error";
import type { Context } from "hono";

import { Rest } from "../github/rest";
import type { Upstream } from "../github/upstream";

export interface ApiEnv {
  Variables: { upstream: Upstream };
}
export type ApiContext = Context<ApiEnv>;

export function bearerToken(c: ApiContext): string {
  const token = c.req.header("authorization")?.match(/^Bearer ([\w.~+/=-]{1,2000})$/i)?.[1];
  if (token === undefined) {
    throw new ApiError({ code: "unauthorized", message: "Sign in first.", field: "authorization" });
  }
  return token;
}

/** GitHub's API as the user who sent this request. */
export function restOf(c: ApiContext): Rest {
  return new Rest(c.var.upstream, bearerToken(c));
}
