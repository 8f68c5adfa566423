import { hash } from "../hash";
import { API_PATH, ASSETS_PATH, originOf } from "../paths";
import { ASSETS } from "../world/spec";
import type { World } from "../world/world";
import { type ApiContext, grantOf } from "./gate";

export const GITHUB = "https://github.com";

/** What a reply's addresses and contents depend on. */
export interface Site {
  world: World;
  api: string;
  assets: string;
  login: string;
  now: number;
  /** Whether `body_html` was asked for. */
  rendered: boolean;
}

export function siteOf(c: ApiContext): Site {
  const origin = originOf(c);
  return {
    world: c.env.world,
    api: origin + API_PATH,
    assets: origin + ASSETS_PATH,
    login: grantOf(c).login,
    now: c.env.clock.now(),
    rendered: /\.(full|html)\b/.test(c.req.header("accept") ?? ""),
  };
}

/** Code in a real dump may hold `${assets}`, which stays as it is. */
export const withAssets = (site: Site, text: string) =>
  text.replaceAll(`${ASSETS}/`, (marker, at: number) =>
    text[at - 1] === "$" ? marker : `${site.assets}/`,
  );

/** Names one account everywhere, with no table of users to keep. */
export const userId = (login: string) => hash(login.toLowerCase());

export const nodeId = (kind: string, id: number) => `${kind}_kwDO${id.toString(36)}`;

export function idOfNode(node: string): number | undefined {
  const digits = node.match(/^(?:I|PR)_kwDO([\da-z]+)$/)?.[1];
  return digits === undefined ? undefined : Number.parseInt(digits, 36);
}
