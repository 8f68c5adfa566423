import { ApiError } from "@issue-client/core/api/error";
import type { ErrorReply, GoneReason } from "@issue-client/core/contract/replies";
import { z } from "zod";

import { readJson, type UpstreamReply } from "./upstream";

type Refusal = ErrorReply["error"];

/** GitHub's advice for a secondary limit that names no wait. */
const DEFAULT_WAIT_SECONDS = 60;
export const THROTTLED =
  /rate limit|abuse detection|submitted too quickly|login attempts exceeded/i;
const NAMES_VERSION = /api.version/i;

const errorBodySchema = z.object({
  message: z.string(),
  errors: z
    .array(z.object({ field: z.string().optional(), message: z.string().optional() }))
    .catch([]),
});

function explanationOf(reply: UpstreamReply): { said: string; field?: string | undefined } {
  try {
    const { message, errors } = errorBodySchema.parse(readJson(reply));
    const [detail] = errors;
    const cause = detail?.message ?? (detail?.field && `${detail.field} is not valid`);
    return { said: (cause ? `${message}: ${cause}` : message).slice(0, 300), field: detail?.field };
  } catch {
    return { said: `status ${reply.status}` };
  }
}

function namedWait({ headers, time }: UpstreamReply): number | undefined {
  const retryAfter = Number(headers.get("retry-after"));
  if (retryAfter > 0) return retryAfter;
  if (headers.get("x-ratelimit-remaining") !== "0") return undefined;
  return Math.max(1, Number(headers.get("x-ratelimit-reset")) - time);
}

export function rateLimited(reply: UpstreamReply): Refusal {
  return {
    code: "rate_limited",
    message: "GitHub's request limit is reached. Try again later.",
    retryAfter: namedWait(reply) ?? DEFAULT_WAIT_SECONDS,
  };
}

function forbidden(reply: UpstreamReply, said: string): Refusal {
  if (namedWait(reply) !== undefined || THROTTLED.test(said)) return rateLimited(reply);
  if (reply.headers.get("x-github-sso")?.startsWith("required") || /\bSAML\b/.test(said)) {
    return {
      code: "sso_required",
      message:
        "This organisation needs single sign-on. Sign in to it on GitHub, then choose Sign in again in Settings.",
    };
  }
  if (/OAuth App access restrictions/i.test(said)) {
    return {
      code: "organization_restricted",
      message: "This organisation has not approved the app. Ask for access on GitHub.",
    };
  }
  return { code: "forbidden", message: `No permission (GitHub: ${said})` };
}

export const RETIRED_VERSION: Refusal = {
  code: "misconfigured",
  message: "GitHub no longer accepts this server's API version. The server needs an update.",
};

const GONE_MESSAGES: Record<GoneReason, string> = {
  deleted: "This issue was deleted.",
  moved: "This issue moved to another repository.",
  issues_off: "Issues are turned off in this repository.",
  unknown: "GitHub no longer has this.",
};

export class GoneError extends ApiError {
  readonly reason: GoneReason;

  constructor(reason: GoneReason) {
    super({ code: "gone", message: GONE_MESSAGES[reason] });
    this.reason = reason;
  }
}

export const isGone = (error: unknown, reason: GoneReason): boolean =>
  error instanceof GoneError && error.reason === reason;

function gone(said: string): ApiError {
  if (/\bdeleted\b/i.test(said)) return new GoneError("deleted");
  if (/\bdisabled\b/i.test(said)) return new GoneError("issues_off");
  return NAMES_VERSION.test(said) ? new ApiError(RETIRED_VERSION) : new GoneError("unknown");
}

function classify(reply: UpstreamReply): Refusal {
  const { said, field } = explanationOf(reply);
  switch (reply.status) {
    case 401:
      return { code: "unauthorized", message: "GitHub no longer accepts this sign-in." };
    case 403:
    case 451:
      return forbidden(reply, said);
    case 404:
      return { code: "not_found", message: "GitHub has no such item, or you may not see it." };
    case 413:
      return { code: "too_large", message: "This is more than GitHub accepts." };
    case 429:
      return rateLimited(reply);
    case 400:
    case 422:
      if (THROTTLED.test(said)) return rateLimited(reply);
      if (NAMES_VERSION.test(said)) return RETIRED_VERSION;
      return { code: "invalid", message: `GitHub refused this (${said})`, field };
    default:
      return { code: "upstream", message: `GitHub failed with status ${reply.status}.` };
  }
}

/** The error that an unsuccessful reply of GitHub stands for. */
export function refusalOf(reply: UpstreamReply): ApiError {
  return reply.status === 410 ? gone(explanationOf(reply).said) : new ApiError(classify(reply));
}
