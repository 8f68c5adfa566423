import type { Viewer } from "@issue-client/core/contract/auth";
import { Hono } from "hono";

import type { Schema } from "../github/rest";
import { relayPage } from "./conditional";
import { restOf, type ApiEnv } from "./context";

export const viewerRoutes = new Hono<ApiEnv>()
  .get("/", async (c) => {
    const { mode, webUrl, clientId } = c.var.upstream.settings;
    const user = await restOf(c).json<Schema<"public-user">>("/user");
    return c.json<Viewer>({
      mode,
      id: Number(user.id),
      login: user.login,
      avatarUrl: user.avatar_url,
      accessUrl: `${webUrl}/settings/connections/applications/${encodeURIComponent(clientId)}`,
    });
  })
  .get("/teams", (c) =>
    relayPage(c, "/user/teams", {
      toItems: (team: Schema<"team-full">) => `${team.organization.login}/${team.slug}`,
    }),
  );
