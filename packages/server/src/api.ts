import { ApiError } from "@issue-client/core/api/error";
import { API_VERSION, type Health } from "@issue-client/core/contract/auth";
import type { EmojiEntry } from "@issue-client/core/contract/service";
import { Hono, type Context } from "hono";
import { bodyLimit } from "hono/body-limit";

import type { GitHubSettings } from "./github/settings";
import { createStatusFeed } from "./github/status";
import { readJson, Upstream } from "./github/upstream";
import { authRoutes } from "./routes/auth";
import { relay } from "./routes/conditional";
import type { ApiEnv } from "./routes/context";
import { detailRoutes } from "./routes/details";
import { errorReply } from "./routes/errors";
import { issueRoutes } from "./routes/issues";
import { repositoryRoutes } from "./routes/repositories";
import { viewerRoutes } from "./routes/viewer";

/** Fits the longest body that GitHub takes, even with every character escaped. */
export const REQUEST_BYTE_LIMIT = 1024 * 1024;

export const limitBody = bodyLimit({
  maxSize: REQUEST_BYTE_LIMIT,
  onError() {
    throw new ApiError({
      code: "too_large",
      message: "A request can hold at most 1 MB.",
      field: "request",
    });
  },
});

/** Every route under `/api`, on web-standard APIs alone. */
export function createApi(settingsFor: (c: Context) => GitHubSettings): Hono<ApiEnv> {
  const statusFeed = createStatusFeed();
  const api = new Hono<ApiEnv>().basePath("/api").onError(errorReply);

  api.use(async (c, next) => {
    const upstream = new Upstream(settingsFor(c));
    c.set("upstream", upstream);
    c.req.raw.signal.addEventListener("abort", () => upstream.cancel(), { once: true });
    await next().finally(() => upstream.finish());
    c.res.headers.set("cache-control", "no-store");
    for (const [name, value] of upstream.replyHeaders) c.res.headers.set(name, value);
  });
  api.on(["POST", "PATCH"], "*", limitBody);

  api.route("/auth", authRoutes);
  api.route("/me", viewerRoutes);
  api.route("/repos", repositoryRoutes);
  api.route("/issues", issueRoutes);
  api.route("/", detailRoutes);
  api.get("/health", (c) =>
    c.json<Health>({ mode: c.var.upstream.settings.mode, apiVersion: API_VERSION }),
  );
  api.get("/status", async (c) => c.json(await statusFeed(c.var.upstream)));
  api.get("/emoji", (c) =>
    relay(c, "/emojis", {}, (reply): EmojiEntry[] =>
      Object.entries(readJson<Record<string, string>>(reply)).map(([shortcode, imageUrl]) => ({
        shortcode,
        imageUrl,
      })),
    ),
  );
  api.all("*", () => {
    throw new ApiError({ code: "not_found", message: "The server has no such route." });
  });
  return api;
}
