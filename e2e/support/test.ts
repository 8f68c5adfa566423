import { setTimeout } from "node:timers/promises";

import { createStandIn, type StandInOptions } from "@issue-client/stand-in/stand-in";
import { expect, test as base } from "@playwright/test";

import { serveApp, type App } from "./app";

interface Fixtures {
  /** Starts a backend over this world, and opens nothing. */
  serve: (world: StandInOptions) => Promise<App>;
  /** Starts a backend, signs in, and waits on the list until all is synced. */
  launch: (world: StandInOptions) => Promise<App>;
  /** What the pages tried to fetch from anywhere but the backend. Each was aborted. */
  outsideRequests: string[];
}

export const test = base.extend<Fixtures>({
  outsideRequests: [
    async ({ context }, use) => {
      const urls: string[] = [];
      await context.route(
        (url) => url.hostname !== "127.0.0.1",
        (route) => {
          urls.push(route.request().url());
          return route.abort();
        },
      );
      await use(urls);
    },
    { auto: true },
  ],

  async serve({ page }, use) {
    const apps: App[] = [];
    const faults: string[] = [];
    page.on("pageerror", (error) => faults.push(error.stack ?? error.message));
    page.on("console", (message) => {
      if (message.text().includes("Content Security Policy")) faults.push(message.text());
    });
    await use(async (world) => {
      const app = await serveApp(page, createStandIn(world));
      apps.push(app);
      return app;
    });
    await Promise.all(apps.map((app) => app.close()));
    expect(faults, "uncaught errors and policy violations").toEqual([]);
  },

  async launch({ serve }, use) {
    await use(async (world) => {
      const app = await serve(world);
      await app.signIn();
      await app.synced();
      return app;
    });
  },
});

export { expect };

/** GitHub's times are whole seconds, and all within the first sync's second counts as read. */
export const nextSecond = () => setTimeout(1100);
