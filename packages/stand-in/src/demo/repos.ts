import { generateRepos } from "../generate/repos";

export const DEMO_TEAM = "fernlight/core";

export const demoRepos = (now: number) => generateRepos({ issues: 1200, now });
