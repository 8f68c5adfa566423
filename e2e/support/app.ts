import { fileURLToPath } from "node:url";

import { startServer } from "@issue-client/server/server";
import type { StandIn } from "@issue-client/stand-in/stand-in";
import type { Page } from "@playwright/test";

const WEB_ROOT = fileURLToPath(new URL("../../apps/mobile/dist", import.meta.url));

export type App = Awaited<ReturnType<typeof serveApp>>;

/** Serves the built app and the real backend over `standIn`, for `page` to use. */
export async function serveApp(page: Page, standIn: StandIn) {
  const server = await startServer({ port: 0, standIn, webRoot: WEB_ROOT });
  const github = standIn.controls;
  const goto = (path: string) => page.goto(server.url + path);
  const synced = (timeout = 60_000) =>
    page
      .getByTestId("sync-state")
      .filter({ hasText: /^Synced/ })
      .waitFor({ timeout });

  return {
    url: server.url,
    close: () => server.close(),
    /** The stand-in's controls. */
    github,
    goto,
    synced,
    /** Starts the app anew, with tokens that GitHub has revoked. */
    async restartRevoked() {
      // Or a chore that is still running might meet the refusal first.
      await page.goto("about:blank");
      github.revokeTokens();
      await goto("/");
    },
    /** Approves the code behind the app's back, and returns as the first sync starts. */
    async signIn(path = "/") {
      await goto(path);
      await page.getByRole("button", { name: "Sign in" }).click();
      await page.getByTestId("user-code").waitFor();
      github.approve();
      await page.getByTestId("user-code").waitFor({ state: "detached" });
    },
  };
}
