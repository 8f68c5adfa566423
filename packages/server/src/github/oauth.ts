import { ApiError } from "@issue-client/core/api/error";
import type { DeviceCode, Grant, PollResult } from "@issue-client/core/contract/auth";
import { z } from "zod";

import { rateLimited, refusalOf } from "./refusal";
import { API_HEADERS } from "./rest";
import { readJson, unexpectedReply, type Upstream, type UpstreamReply } from "./upstream";

const SCOPES = "repo read:org read:project";
const TOKEN_PATH = "/login/oauth/access_token";

const failureSchema = z.object({ error: z.string(), interval: z.number().optional() });

const deviceCodeSchema = z.object({
  device_code: z.string(),
  user_code: z.string(),
  verification_uri: z.string(),
  interval: z.number().default(5),
  expires_in: z.number(),
});

const tokenSchema = z.object({
  access_token: z.string().min(1),
  refresh_token: z.string().optional(),
  scope: z.string().default(""),
});

/** GitHub sends OAuth errors with status 200 as well as with others, so the body decides. */
async function post(upstream: Upstream, path: string, parameters: Record<string, string>) {
  const { webUrl, clientId } = upstream.settings;
  const reply = await upstream.send(webUrl + path, {
    method: "POST",
    body: { client_id: clientId, ...parameters },
  });
  if (reply.status === 429 || reply.status === 403) throw new ApiError(rateLimited(reply));
  if (reply.status >= 500) throw refusalOf(reply);
  const body = readJson<unknown>(reply);
  const failure = failureSchema.safeParse(body).data;
  if (!failure && reply.status !== 200) throw unexpectedReply();
  return { reply, body, failure };
}

function finalFailure(error: string, reply: UpstreamReply): ApiError {
  if (error === "slow_down") return new ApiError(rateLimited(reply));
  const cause =
    error === "device_flow_disabled"
      ? "its OAuth app does not have the device flow enabled"
      : `GitHub refused its OAuth app (${error.slice(0, 100)}). Check GITHUB_CLIENT_ID`;
  return new ApiError({ code: "misconfigured", message: `The server is not set up: ${cause}.` });
}

function toGrant(body: unknown): Grant {
  const grant = tokenSchema.parse(body);
  return {
    token: grant.access_token,
    refreshToken: grant.refresh_token || null,
    scopes: grant.scope.split(/[\s,]+/).filter(Boolean),
  };
}

export async function startDeviceFlow(upstream: Upstream): Promise<DeviceCode> {
  const { reply, body, failure } = await post(upstream, "/login/device/code", { scope: SCOPES });
  if (failure) throw finalFailure(failure.error, reply);
  const code = deviceCodeSchema.parse(body);
  return {
    deviceCode: code.device_code,
    userCode: code.user_code,
    verificationUri: code.verification_uri,
    interval: code.interval,
    expiresIn: code.expires_in,
  };
}

export async function pollDeviceFlow(upstream: Upstream, deviceCode: string): Promise<PollResult> {
  const { reply, body, failure } = await post(upstream, TOKEN_PATH, {
    device_code: deviceCode,
    grant_type: "urn:ietf:params:oauth:grant-type:device_code",
  });
  if (!failure) return { status: "approved", grant: toGrant(body) };
  switch (failure.error) {
    case "authorization_pending":
    case "slow_down":
      return { status: "pending", interval: failure.interval };
    case "access_denied":
      return { status: "denied" };
    case "expired_token":
    case "token_expired":
    case "incorrect_device_code":
      return { status: "expired" };
    default:
      throw finalFailure(failure.error, reply);
  }
}

export async function refreshGrant(upstream: Upstream, refreshToken: string): Promise<Grant> {
  const { reply, body, failure } = await post(upstream, TOKEN_PATH, {
    refresh_token: refreshToken,
    grant_type: "refresh_token",
  });
  if (!failure) return toGrant(body);
  if (failure.error === "slow_down") throw new ApiError(rateLimited(reply));
  // A dead token gets `bad_refresh_token`, or with no secret `incorrect_client_credentials`. Whatever
  // the error, only a new sign-in can help, and that reports a server which is really not set up.
  throw new ApiError({ code: "unauthorized", message: "This sign-in has expired." });
}

/** Ends this device's token alone; the user's other devices stay signed in. */
export async function revokeToken(upstream: Upstream, token: string): Promise<void> {
  const { apiUrl, clientId, clientSecret } = upstream.settings;
  const needsSecret = new ApiError({
    code: "misconfigured",
    message: "The server cannot revoke tokens without the right GITHUB_CLIENT_SECRET.",
  });
  if (!clientSecret) throw needsSecret;
  const reply = await upstream.send(
    `${apiUrl}/applications/${encodeURIComponent(clientId)}/token`,
    {
      method: "DELETE",
      headers: { ...API_HEADERS, authorization: `Basic ${btoa(`${clientId}:${clientSecret}`)}` },
      body: { access_token: token },
    },
  );
  if (reply.status === 401) throw needsSecret;
  // 404 and 422 mean that the token is dead already.
  if (![204, 404, 422].includes(reply.status)) throw refusalOf(reply);
}
