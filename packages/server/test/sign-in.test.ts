import { expect, test } from "vitest";

import { API, json, scriptedGitHub, TOKEN } from "./support/scripted-github";

test("the device flow starts on the web host, with the scopes and without the secret", async () => {
  const { api, requests } = scriptedGitHub(
    json({
      device_code: "d",
      user_code: "AB-12",
      verification_uri: "https://github.com/login/device",
      interval: 5,
      expires_in: 900,
    }),
  );
  expect(await api.startDeviceFlow()).toMatchObject({ userCode: "AB-12", expiresIn: 900 });
  expect(requests[0].url.href).toBe("https://github.com/login/device/code");
  expect(requests[0].headers.accept).toBe("application/json");
  expect(requests[0].json).toEqual({ client_id: "id", scope: "repo read:org read:project" });
});

test.each([
  [{ error: "authorization_pending" }, { status: "pending" }],
  [
    { error: "slow_down", interval: 10 },
    { status: "pending", interval: 10 },
  ],
  [{ error: "access_denied" }, { status: "denied" }],
  [{ error: "expired_token" }, { status: "expired" }],
  [{ error: "token_expired" }, { status: "expired" }],
  [{ error: "incorrect_device_code" }, { status: "expired" }],
  [
    { access_token: "t", scope: "" },
    { status: "approved", grant: { token: "t", refreshToken: null, scopes: [] } },
  ],
  [
    { access_token: "t", refresh_token: "r", scope: "read:org,repo" },
    { status: "approved", grant: { token: "t", refreshToken: "r", scopes: ["read:org", "repo"] } },
  ],
])("a poll answered with %j", async (answer, result) => {
  expect(await scriptedGitHub(json(answer)).api.pollDeviceFlow("d")).toEqual(result);
});

test.each([
  ["device_flow_disabled", 400, /device flow enabled/],
  ["incorrect_client_credentials", 200, /GITHUB_CLIENT_ID/],
  ["Not Found", 404, /GITHUB_CLIENT_ID/],
])("%s is a fault of the set-up", async (error, status, message) => {
  await expect(scriptedGitHub(json({ error }, status)).api.startDeviceFlow()).rejects.toMatchObject(
    { code: "misconfigured", message: expect.stringMatching(message) },
  );
});

test.each([
  [json({ error: "bad_refresh_token" }), "unauthorized"],
  [json({ error: "incorrect_client_credentials" }), "unauthorized"],
  [json({ error: "slow_down" }), "rate_limited"],
  [json({ error: "server_error" }, 500), "upstream"],
  [json({ message: "Who are you?" }, 401), "upstream"],
  [new Response("Too many requests", { status: 429 }), "rate_limited"],
])("only a dead refresh token ends a sign-in (%#)", async (answer, code) => {
  await expect(scriptedGitHub(answer).api.refreshGrant("r")).rejects.toMatchObject({ code });
});

test.each([204, 404, 422])("revoking succeeds on GitHub's %i", async (status) => {
  const { api, requests } = scriptedGitHub(new Response(null, { status }));
  await api.revokeToken();
  expect(requests[0].url.href).toBe(`${API}/applications/id/token`);
  expect(requests[0]).toMatchObject({
    method: "DELETE",
    headers: { authorization: `Basic ${btoa("id:shh")}` },
    json: { access_token: TOKEN },
  });
});

test("revoking says so when the server has no secret", async () => {
  const { api, requests, settings } = scriptedGitHub();
  settings.clientSecret = undefined;
  await expect(api.revokeToken()).rejects.toMatchObject({ code: "misconfigured" });
  expect(requests).toEqual([]);
});
