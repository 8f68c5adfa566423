import { readDumps } from "../dump/read";
import { generateRepos } from "../generate/repos";
import { scaleRepos } from "../generate/scale";
import { hash } from "../hash";
import { createStandIn, type StandIn, type StandInOptions } from "../stand-in";
import { issueSpecs, type RepoSpec } from "../world/spec";
import { DEMO_TEAM } from "./cast";
import { demoRepos } from "./repos";

export interface DemoOptions extends Omit<StandInOptions, "repos"> {
  dataFiles?: string[];
  issueCount?: number;
}

function chooseRepos(dataFiles: string[], issueCount: number | undefined, now: number): RepoSpec[] {
  const dumps = readDumps(dataFiles);
  if (issueCount === undefined) return dumps.length > 0 ? dumps : demoRepos(now);
  return dumps.length > 0
    ? scaleRepos(dumps, issueCount)
    : generateRepos({ issues: issueCount, now });
}

/** The stand-in as `npm start` runs it: on the demo's data, on dumps or on generated issues. */
export function createDemo({ dataFiles = [], issueCount, ...options }: DemoOptions = {}): StandIn {
  // A device keeps its cache between runs, so other data must not come under the same id.
  const repos = chooseRepos(dataFiles, issueCount, options.clock?.now() ?? Date.now()).map(
    (repo) => ({
      ...repo,
      id: (hash(`${repo.name} ${issueSpecs(repo).length}`) >>> 1) + 1,
    }),
  );
  return createStandIn({ repos, teams: [DEMO_TEAM], separateSignIns: true, ...options });
}
