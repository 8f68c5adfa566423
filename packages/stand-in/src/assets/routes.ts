import { type Context, Hono } from "hono";

import type { State } from "../state";
import { isSigned } from "./attachments";
import { avatarImage } from "./avatar";
import { CUSTOM_EMOJI, unicodeEmojiImage } from "./emoji";
import { bannerImage, screenshotImage } from "./screenshot";

const stem = (file: string) => file.replace(/\.\w+$/, "");

function image(c: Context, drawing: string | undefined, caching = "public, max-age=86400") {
  if (drawing === undefined) return c.notFound();
  return c.body(drawing, 200, { "content-type": "image/svg+xml", "cache-control": caching });
}

export const assetRoutes = new Hono<{ Bindings: State }>()
  .get("/avatars/:file", (c) => image(c, avatarImage(stem(c.req.param("file")))))
  .get("/emoji/unicode/:file", (c) => image(c, unicodeEmojiImage(stem(c.req.param("file")))))
  .get("/emoji/:file", (c) => {
    const name = stem(c.req.param("file"));
    return image(c, CUSTOM_EMOJI.includes(name) ? avatarImage(name) : undefined);
  })
  .get("/screenshots/:size{[1-9][0-9]{0,4}x[1-9][0-9]{0,4}}/:file", (c) => {
    const [width, height] = c.req.param("size").split("x").map(Number) as [number, number];
    return image(c, screenshotImage(c.req.param("file"), width, height));
  })
  .get("/raw/:path{.+[.](?:svg|png|jpg|gif)}", (c) => {
    const path = c.req.param("path");
    return image(c, path.includes("banner") ? bannerImage(path) : screenshotImage(path, 1000, 600));
  })
  .get("/private-user-images/:user/:file", (c) => {
    const file = c.req.param("file");
    const signed = isSigned(file, c.req.query("jwt") ?? "", c.env.clock.now());
    return image(c, signed ? screenshotImage(`chart ${file}`, 1200, 600) : undefined, "no-store");
  });
