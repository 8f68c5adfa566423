import { getConnInfo } from "@hono/node-server/conninfo";
import type { Context } from "hono";

/**
 * The address that a request came from. Each proxy appends its own peer to X-Forwarded-For, so
 * only the last `proxies` entries are theirs; a client can write anything before those.
 */
export function clientAddress(c: Context, proxies: number): string {
  const forwarded = proxies > 0 ? c.req.header("x-forwarded-for")?.split(",") : undefined;
  return forwarded?.slice(-proxies)[0]?.trim() || (getConnInfo(c).remote.address ?? "");
}

/** The origin that the client typed, which is https when a proxy ends TLS. */
export function clientOrigin(c: Context, proxies: number): string {
  const url = new URL(c.req.url);
  const secure = proxies > 0 && c.req.header("x-forwarded-proto")?.startsWith("https");
  return secure ? `https://${url.host}` : url.origin;
}
