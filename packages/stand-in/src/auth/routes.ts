import { type Context, Hono } from "hono";

import { originOf, WEB_PATH } from "../paths";
import { readJson } from "../rest/refusal";
import type { State } from "../state";
import { SECOND } from "../time";
import { CODE_LIFETIME } from "./device-codes";
import { type Grant, REFRESH_LIFETIME } from "./tokens";
import { accessPage, answeredPage, codePage } from "./pages";

const DEVICE_GRANT = "urn:ietf:params:oauth:grant-type:device_code";

const DESCRIPTIONS = {
  authorization_pending: "The authorization request is still pending.",
  slow_down: "Too many requests have been made in the same timeframe.",
  expired_token: "The device_code has expired.",
  access_denied: "The user has denied your application access.",
  incorrect_device_code: "The device_code provided is not valid.",
  incorrect_client_credentials: "The client_id and/or client_secret passed are incorrect.",
  unsupported_grant_type: "The grant type is not supported.",
  device_flow_disabled: "Device Flow must be explicitly enabled for this App",
  bad_refresh_token: "The refresh token passed is incorrect or expired.",
};

/** GitHub takes these from the query, a form or JSON alike. */
async function readParameters(c: Context): Promise<(name: string) => string> {
  const given: Record<string, unknown> = c.req.header("content-type")?.includes("json")
    ? Object(await readJson(c))
    : Object.fromEntries(new URLSearchParams(await c.req.text()));
  return (name) => {
    const value = given[name] ?? c.req.query(name);
    return typeof value === "string" ? value : "";
  };
}

function reply(c: Context, fields: Record<string, string | number>): Response {
  if (c.req.header("accept")?.includes("json")) return c.json(fields);
  const form = new URLSearchParams(
    Object.entries(fields).map(([key, value]): [string, string] => [key, `${value}`]),
  );
  return c.body(form.toString(), 200, { "content-type": "application/x-www-form-urlencoded" });
}

const refusal = (error: keyof typeof DESCRIPTIONS) => ({
  error,
  error_description: DESCRIPTIONS[error],
});

const grantFields = ({ token, refreshToken, scopes, issuedAt, expiresAt }: Grant) => ({
  access_token: token,
  token_type: "bearer",
  scope: scopes.join(","),
  ...(refreshToken && {
    expires_in: Math.round((expiresAt - issuedAt) / SECOND),
    refresh_token: refreshToken,
    refresh_token_expires_in: REFRESH_LIFETIME / SECOND,
  }),
});

/** What github.com itself serves. Errors come with status 200, as they do there. */
export const webRoutes = new Hono<{ Bindings: State }>()
  .post("/login/device/code", async (c) => {
    const parameter = await readParameters(c);
    if (!parameter("client_id")) return reply(c, refusal("incorrect_client_credentials"));
    if (!c.env.settings.deviceFlowEnabled) return reply(c, refusal("device_flow_disabled"));
    const code = c.env.codes.start(parameter("scope").split(/[ ,]/).filter(Boolean));
    return reply(c, {
      device_code: code.deviceCode,
      user_code: code.userCode,
      verification_uri: `${originOf(c)}${WEB_PATH}/login/device?user_code=${code.userCode}`,
      expires_in: CODE_LIFETIME / SECOND,
      interval: code.interval,
    });
  })
  .post("/login/oauth/access_token", async (c) => {
    const { codes, tokens } = c.env;
    const parameter = await readParameters(c);
    if (!parameter("client_id")) return reply(c, refusal("incorrect_client_credentials"));
    if (parameter("grant_type") === "refresh_token") {
      const grant = tokens.refresh(parameter("refresh_token"));
      if (grant) return reply(c, grantFields(grant));
      // The docs name only the first error. Apps that send no secret report the second.
      const error =
        parameter("client_secret") || c.env.settings.documentedRefreshError
          ? "bad_refresh_token"
          : "incorrect_client_credentials";
      return reply(c, refusal(error));
    }
    if (parameter("grant_type") !== DEVICE_GRANT)
      return reply(c, refusal("unsupported_grant_type"));
    const outcome = codes.poll(parameter("device_code"));
    if ("error" in outcome) return reply(c, { ...refusal(outcome.error), ...outcome });
    return reply(c, grantFields(tokens.issue(outcome.login, outcome.scopes)));
  })
  .get("/login/device", (c) => c.html(codePage(c.env.world.viewer, c.req.query("user_code") ?? "")))
  .post("/login/device", async (c) => {
    const { codes, world } = c.env;
    const parameter = await readParameters(c);
    const code = codes.waiting(parameter("user_code"));
    if (!code) {
      const problem = "That code is unknown, used or expired. Get a new one in the app.";
      return c.html(codePage(world.viewer, parameter("user_code"), problem), 400);
    }
    const approved = parameter("answer") === "approve";
    code.answer = approved ? { login: world.viewer } : "denied";
    return c.html(answeredPage(approved));
  })
  .get("/settings/connections/applications/:clientId", (c) => c.html(accessPage()));
