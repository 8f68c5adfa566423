import type { Context } from "hono";

/** Where the stand-in answers for api.github.com, github.com, githubstatus.com and image hosts. */
export const API_PATH = "/demo/api";
export const WEB_PATH = "/demo/web";
export const STATUS_PATH = "/demo/status";
export const ASSETS_PATH = "/demo/assets";

export function originOf(c: Context): string {
  return new URL(c.req.url).origin;
}
