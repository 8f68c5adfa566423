import { ApiError } from "@issue-client/core/api/error";
import type { ErrorReply } from "@issue-client/core/contract/replies";
import { z } from "zod";

import { readJson, type UpstreamReply } from "./upstream";

type Refusal = ErrorReply["error"];

/** GitHub's advice for a secondary limit that names no wait. */
const DEFAULT_WAIT_SECONDS = 60;
const THROTTLED = /rate limit|abuse detection|submitted too quickly|login attempts exceeded/i;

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

const RETIRED_VERSION: Refusal = {
  code: "misconfigured",
  message: "GitHub no longer accepts this server's API version. The server needs an update.",
};

export const ISSUE_DELETED = "This issue was deleted.";

/** A retired API version answers 410 too, so only GitHub's own words count as a deletion. */
function gone(said: string): Refusal {
  if (/\bdeleted\b/i.test(said)) return { code: "gone", message: ISSUE_DELETED };
  if (/\bdisabled\b/i.test(said)) {
    return { code: "gone", message: "Issues are turned off in this repository." };
  }
  return RETIRED_VERSION;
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
    case 410:
      return gone(said);
    case 413:
      return { code: "too_large", message: "This is more than GitHub accepts." };
    case 429:
      return rateLimited(reply);
    case 400:
    case 422:
      if (THROTTLED.test(said)) return rateLimited(reply);
      if (/api.version/i.test(said)) return RETIRED_VERSION;
      return { code: "invalid", message: `GitHub refused this (${said})`, field };
    default:
      return { code: "upstream", message: `GitHub failed with status ${reply.status}.` };
  }
}

/** The error that an unsuccessful reply of GitHub stands for. */
export function refusalOf(reply: UpstreamReply): ApiError {
  return new ApiError(classify(reply));
}
