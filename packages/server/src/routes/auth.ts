import { pollRequestSchema, refreshRequestSchema } from "@issue-client/core/contract/auth";
import { Hono } from "hono";

import { pollDeviceFlow, refreshGrant, revokeToken, startDeviceFlow } from "../github/oauth";
import { bearerToken, type ApiEnv } from "./context";
import { bodyOf } from "./input";

export const authRoutes = new Hono<ApiEnv>()
  .post("/device", async (c) => c.json(await startDeviceFlow(c.var.upstream)))
  .post("/poll", async (c) => {
    const { deviceCode } = await bodyOf(c, pollRequestSchema);
    return c.json(await pollDeviceFlow(c.var.upstream, deviceCode));
  })
  .post("/refresh", async (c) => {
    const { refreshToken } = await bodyOf(c, refreshRequestSchema);
    return c.json(await refreshGrant(c.var.upstream, refreshToken));
  })
  .post("/revoke", async (c) => {
    await revokeToken(c.var.upstream, bearerToken(c));
    return c.body(null, 204);
  });
