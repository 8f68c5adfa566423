import type { Cast } from "../generate/history";
import { madeUpLogins } from "../generate/people";
import { DEFAULT_VIEWER } from "../world/spec";

export const ME = DEFAULT_VIEWER;
export const HERON = "amber-heron";
export const LYNX = "brisk-lynx";
export const GECKO = "lunar-gecko";
export const OTTER = "quiet-otter";

export const DEMO_TEAM = "fernlight/core";

const crowd = madeUpLogins(180).slice(4);

export const FERNLIGHT: Cast = {
  maintainers: [ME, HERON, LYNX, GECKO, OTTER],
  crowd,
  team: DEMO_TEAM,
};

/** A project that the viewer only reports to. */
export const TIDEPOOL_CAST: Cast = {
  maintainers: ["cobalt-stoat", "velvet-ibis", "rusty-crane"],
  crowd: [...crowd.slice(60, 64), ME, ...crowd.slice(100)],
  team: "tidepool-db/reviewers",
};
