import { once } from "node:events";
import { createServer } from "node:http";
import { isIPv6, type AddressInfo } from "node:net";

import { getRequestListener } from "@hono/node-server";
import { ASSETS_PATH, WEB_PATH } from "@issue-client/stand-in/paths";
import type { StandIn } from "@issue-client/stand-in/stand-in";
import { Hono, type Context } from "hono";

import { createApi, limitBody } from "./api";
import { demoGitHub } from "./demo";
import { realGitHub, type OAuthApp } from "./github/settings";
import { UPSTREAM_TIMEOUT_MS } from "./github/upstream";
import { developmentCors, securityHeaders } from "./http/browser-policy";
import { clientOrigin } from "./http/client";
import { compressed } from "./http/compressed";
import { signInLimit } from "./http/sign-in-limit";
import { webApp } from "./http/web-app";
import { errorReply } from "./routes/errors";

export type ServerOptions = ({ standIn: StandIn } | { github: OAuthApp }) & {
  /** 0 takes any free port. */
  port: number;
  host?: string;
  /** The folder of Expo's web export. Without it only the API is served. */
  webRoot?: string | undefined;
  /** How many reverse proxies stand in front. */
  proxies?: number;
};

export interface RunningServer {
  url: string;
  /** Stops listening and drops every connection, after `graceMs` for requests under way. */
  close(graceMs?: number): Promise<void>;
}

/** Long enough for any write that is under way to get its answer. */
export const FULL_GRACE_MS = UPSTREAM_TIMEOUT_MS + 1000;

function createApp(options: ServerOptions): Hono {
  const { webRoot, proxies = 0 } = options;
  const app = new Hono().onError(errorReply);
  app.use(securityHeaders);
  app.use("/api/*", developmentCors);
  app.post("/api/auth/*", signInLimit(proxies));

  if ("standIn" in options) {
    const { standIn } = options;
    app.route(
      "/",
      createApi((c) => demoGitHub(standIn, clientOrigin(c, proxies))),
    );
    const pass = (c: Context) => standIn.fetch(c.req.raw);
    app.on(["GET", "POST"], `${WEB_PATH}/login/device`, limitBody, pass);
    app.get(`${WEB_PATH}/settings/*`, pass);
    app.get(`${ASSETS_PATH}/*`, pass);
  } else {
    const settings = realGitHub(options.github);
    app.route(
      "/",
      createApi(() => settings),
    );
  }
  app.all("/demo/*", (c) => c.notFound());
  if (webRoot) app.route("/", webApp(webRoot));
  return app;
}

export async function startServer(options: ServerOptions): Promise<RunningServer> {
  const { port, host = "127.0.0.1" } = options;
  // Tests run this in their own process, whose Request and Response must stay the real ones.
  const listener = getRequestListener(createApp(options).fetch, { overrideGlobalObjects: false });
  // A load balancer reuses connections for a minute, and fails on one that we closed meanwhile.
  const server = createServer({ keepAliveTimeout: 65_000 }, compressed(listener));
  await once(server.listen(port, host), "listening");
  return {
    url: `http://${isIPv6(host) ? `[${host}]` : host}:${(server.address() as AddressInfo).port}`,
    async close(graceMs = 0) {
      const closed = new Promise((resolve) => server.close(resolve));
      const sweep = setInterval(() => server.closeIdleConnections(), 50);
      const deadline = setTimeout(() => server.closeAllConnections(), graceMs);
      await closed;
      clearInterval(sweep);
      clearTimeout(deadline);
    },
  };
}
