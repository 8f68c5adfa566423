import { Hono } from "hono";

import { assetRoutes } from "./assets/routes";
import { authControls } from "./auth/controls";
import { DeviceCodes } from "./auth/device-codes";
import { webRoutes } from "./auth/routes";
import { Tokens } from "./auth/tokens";
import { API_PATH, ASSETS_PATH, STATUS_PATH, WEB_PATH } from "./paths";
import { notFound } from "./rest/refusal";
import { apiRoutes } from "./rest/routes";
import { DEFAULT_SETTINGS, type Settings } from "./settings";
import type { State } from "./state";
import { type ServiceStatus, statusSummary } from "./status";
import { type Clock, realClock } from "./time";
import { trafficControls } from "./traffic/controls";
import { Limits } from "./traffic/limits";
import { Traffic } from "./traffic/traffic";
import { Changes } from "./world/changes";
import { worldControls } from "./world/controls";
import { DEFAULT_VIEWER, type RepoSpec } from "./world/spec";
import { World } from "./world/world";

export interface StandInOptions extends Partial<Settings> {
  repos?: RepoSpec[];
  clock?: Clock;
  /** The login of whoever approves a sign-in. */
  viewer?: string;
  /** The viewer's teams, as `ORG/TEAM`. */
  teams?: string[];
}

export type StandIn = ReturnType<typeof createStandIn>;

const app = new Hono<{ Bindings: State }>()
  .route(API_PATH, apiRoutes)
  .route(WEB_PATH, webRoutes)
  .route(ASSETS_PATH, assetRoutes)
  .get(`${STATUS_PATH}/api/v2/summary.json`, (c) => {
    const { indicator } = c.env.status;
    if (indicator === "unreachable") return c.text("Service Unavailable", 503);
    return c.json(statusSummary(indicator, c.env.clock.now()));
  })
  .notFound(() => notFound().getResponse());

/** A GitHub in memory. Its controls are plain methods, which no request can reach. */
export function createStandIn(options: StandInOptions = {}) {
  const { repos = [], clock = realClock, viewer = DEFAULT_VIEWER, teams = [], ...given } = options;
  const settings = { ...DEFAULT_SETTINGS, ...given };
  const world = new World(clock, viewer);
  world.teams.set(viewer, teams);
  // Read once, or a second that ends meanwhile would put the later repositories first.
  const now = world.now();
  for (const repo of repos) world.addRepo(repo, now);

  const state: State = {
    clock,
    settings,
    world,
    changes: new Changes(world, settings),
    tokens: new Tokens(clock, settings),
    codes: new DeviceCodes(clock, settings),
    limits: new Limits(clock, settings),
    status: { indicator: "none" },
  };
  const traffic = new Traffic(state);

  async function answer(request: Request): Promise<Response> {
    const response = await app.fetch(request, state);
    response.headers.set("date", new Date(clock.now()).toUTCString());
    return response;
  }

  return {
    fetch(request: Request): Promise<Response> {
      // What a browser loads is no part of the traffic between the backend and GitHub.
      const { pathname } = new URL(request.url);
      const browsed = pathname.startsWith(ASSETS_PATH) || pathname === `${WEB_PATH}/login/device`;
      return browsed ? answer(request) : traffic.carry(request, () => answer(request));
    },
    controls: {
      ...authControls(state),
      ...worldControls(world, state.changes),
      ...trafficControls(state, traffic),
      configure(changed: Partial<Settings>) {
        Object.assign(settings, changed);
      },
      setStatus(indicator: ServiceStatus["indicator"]) {
        state.status.indicator = indicator;
      },
    },
  };
}
