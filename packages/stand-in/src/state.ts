import type { DeviceCodes } from "./auth/device-codes";
import type { Tokens } from "./auth/tokens";
import type { Settings } from "./settings";
import type { ServiceStatus } from "./status";
import type { Clock } from "./time";
import type { Limits } from "./traffic/limits";
import type { Changes } from "./world/changes";
import type { World } from "./world/world";

/** One stand-in's state. Routes get it with each request, so they are compiled once for all. */
export interface State {
  clock: Clock;
  settings: Settings;
  world: World;
  changes: Changes;
  tokens: Tokens;
  codes: DeviceCodes;
  limits: Limits;
  status: ServiceStatus;
}
