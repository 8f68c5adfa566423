import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";

/** Where Expo's export keeps the files whose names hold a hash of their content. */
const HASHED = /^\/(?:_expo\/static|assets)\//;

/** Serves Expo's web export. Any path that is no file is a route of the app, dots or not. */
export function webApp(root: string): Hono {
  return new Hono()
    .get("*", async (c, next) => {
      await next();
      const immutable = c.res.ok && HASHED.test(c.req.path);
      c.res.headers.set(
        "cache-control",
        immutable ? "public, max-age=31536000, immutable" : "no-cache",
      );
    })
    .get("*", serveStatic({ root, precompressed: true }))
    .get("*", async (c, next) => (HASHED.test(c.req.path) ? c.notFound() : next()))
    .get("*", serveStatic({ root, path: "index.html" }));
}
