import { type Context, Hono } from "hono";

import type { State } from "../state";
import { isSigned } from "./attachments";
import { avatarImage } from "./avatar";
import { CUSTOM_EMOJI, unicodeEmojiImage } from "./emoji";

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
  .get("/private-user-images/:user/:file", (c) => {
    const file = c.req.param("file");
    const signed = isSigned(file, c.req.query("jwt") ?? "", c.env.clock.now());
    return image(c, signed ? avatarImage(file) : undefined, "no-store");
  });
