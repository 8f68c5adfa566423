import { ApiError } from "@issue-client/core/api/error";
import type { ApiErrorCode, ErrorReply } from "@issue-client/core/contract/replies";
import { framesOf } from "@issue-client/core/stack-frames";
import type { Context } from "hono";
import { routePath } from "hono/route";
import type { ContentfulStatusCode } from "hono/utils/http-status";

import { unexpectedReply } from "../github/upstream";

const STATUSES: Record<ApiErrorCode, ContentfulStatusCode> = {
  invalid: 400,
  unauthorized: 401,
  forbidden: 403,
  sso_required: 403,
  organization_restricted: 403,
  not_found: 404,
  gone: 410,
  too_large: 413,
  rate_limited: 429,
  misconfigured: 500,
  upstream: 502,
  unreachable: 502,
  timeout: 504,
};

/** An error's message can quote what was being read, so only its kind and frames are logged. */
function logFault(error: Error, c: Context): void {
  console.error(
    [`${error.name} in ${c.req.method} ${routePath(c)}`, ...framesOf(error)].join("\n"),
  );
}

/** A fault of our own counts as `upstream`: it may have come after GitHub applied a write. */
export function errorReply(error: Error, c: Context): Response {
  if (!(error instanceof ApiError)) logFault(error, c);
  const { code, message, field, retryAfter } =
    error instanceof ApiError ? error : unexpectedReply();
  if (retryAfter !== undefined) c.header("retry-after", String(retryAfter));
  return c.json<ErrorReply>({ error: { code, message, field, retryAfter } }, STATUSES[code]);
}
