import { type Cast, inventHistory } from "../generate/history";
import { Random } from "../generate/random";
import { inventReviews } from "../generate/reviews";
import { hash } from "../hash";
import { DAY } from "../time";
import type { IssueSpec, LabelSpec, MilestoneSpec, RepoSpec } from "../world/spec";
import { FERNLIGHT, TIDEPOOL_CAST } from "./cast";
import type { Project } from "./project";
import { CLIPPER, HANDBOOK, NOTEBOOK, OPERATIONS, SYNC_SERVER, TIDEPOOL } from "./projects";
import { demoReadme } from "./readme";
import { reviewer } from "./remarks";
import { storyteller } from "./stories";
import { type Ago, agoFrom } from "./threads/ago";
import { NOTEBOOK_THREADS } from "./threads/notebook";
import {
  outageReview,
  poolExhausted,
  releaseNotes,
  skippedKey,
  stalePushes,
} from "./threads/others";

const LABELS: LabelSpec[] = Object.entries({
  bug: "d73a4a",
  enhancement: "a2eeef",
  question: "d876e3",
  documentation: "0075ca",
  "good first issue": "7057ff",
  "help wanted": "008672",
  regression: "e99695",
  "needs repro": "fbca04",
  performance: "f9a03f",
  "data loss": "b60205",
  dependencies: "0366d6",
  chore: "cfd3d7",
  release: "0e8a16",
  incident: "d93f0b",
}).map(([name, color]) => ({ name, color }));

const AREA_COLOR = "c5def5";

interface Blueprint {
  repo: RepoSpec & { description: string };
  project: Project;
  cast?: Cast;
  command: string;
  releases: string[];
  /** How many everyday items there are. The written threads take the numbers after them. */
  count: number;
  threads: ((ago: Ago) => IssueSpec)[];
  /** Days since the last everyday item, so that the written threads head the list. */
  quietFor?: number;
}

const BLUEPRINTS: Blueprint[] = [
  {
    repo: {
      name: "fernlight/notebook",
      description: "Notes that work offline, on every device",
      language: "TypeScript",
      role: "admin",
    },
    project: NOTEBOOK,
    command: "npm install && npm start",
    releases: ["2.0", "2.1", "2.2", "3.0", "3.1", "3.2"],
    count: 1400,
    threads: NOTEBOOK_THREADS,
  },
  {
    repo: {
      name: "fernlight/sync-server",
      description: "The server that keeps notebooks in step",
      language: "Go",
    },
    project: SYNC_SERVER,
    command: "go run ./cmd/server",
    releases: ["1.4", "1.5", "1.6", "2.0"],
    count: 560,
    threads: [stalePushes, poolExhausted],
  },
  {
    repo: {
      name: "tidepool-db/tidepool",
      description: "A small embedded database",
      language: "Rust",
      role: "pull",
    },
    project: TIDEPOOL,
    cast: TIDEPOOL_CAST,
    command: "cargo test",
    releases: ["0.6", "0.7", "0.8", "0.9"],
    count: 420,
    threads: [skippedKey],
  },
  {
    repo: { name: "fernlight/handbook", description: "Guides and release notes", language: "MDX" },
    project: HANDBOOK,
    command: "npm install && npm run dev",
    releases: ["3.0", "3.1", "3.2"],
    count: 120,
    threads: [releaseNotes],
  },
  {
    repo: {
      name: "fernlight/operations",
      description: "Deployments, alerts and incident reviews",
      language: "HCL",
      private: true,
    },
    project: OPERATIONS,
    command: "terraform plan",
    releases: ["1.6", "2.0"],
    count: 90,
    threads: [outageReview],
  },
  {
    repo: {
      name: "fernlight/web-clipper",
      description: "A browser extension, now part of the app",
      language: "JavaScript",
      archived: true,
    },
    project: CLIPPER,
    command: "npm install && npm run build",
    releases: ["1.0", "1.1"],
    count: 110,
    threads: [],
    quietFor: 400,
  },
];

/** The last release is due soon, the one before it is late, and the earlier ones are done. */
function milestonesOf(releases: string[], until: number): MilestoneSpec[] {
  return releases.map((title, index) => {
    const behind = releases.length - 1 - index;
    const daysLeft = behind === 0 ? 14 : -7 - (behind - 1) * 180;
    return { title, state: behind > 1 ? "closed" : "open", dueOn: until + daysLeft * DAY };
  });
}

function build(blueprint: Blueprint, order: number, now: number): RepoSpec {
  const {
    repo,
    project,
    cast = FERNLIGHT,
    command,
    releases,
    count,
    threads,
    quietFor = 2,
  } = blueprint;
  const random = new Random(hash(repo.name));
  const ago = agoFrom(now);
  const until = now - quietFor * DAY;
  const write = storyteller(random, project, ({ number }) => {
    const release = releases[Math.floor(((number - 1) / count) * releases.length)];
    return `${release}.${random.between(0, 4)}`;
  });
  const history = inventHistory(random, {
    count,
    cast,
    from: until - 1100 * DAY,
    until,
    milestones: releases,
    write,
  });
  inventReviews(random, history, cast, reviewer(random, project));
  return {
    ...repo,
    milestones: milestonesOf(releases, until),
    readme: demoReadme(repo.name, repo.description, command),
    collaborators: cast.maintainers,
    labels: [
      ...LABELS,
      ...project.areas.map(({ name }) => ({ name: `area: ${name}`, color: AREA_COLOR })),
    ],
    pushedAt: repo.archived ? until : ago(order + 1, "h"),
    issues: [...history, ...threads.map((thread) => thread(ago))],
  };
}

/** Made-up repositories, the same on every run but for their dates, which lead up to `now`. */
export function demoRepos(now: number): RepoSpec[] {
  return BLUEPRINTS.map((blueprint, order) => build(blueprint, order, now));
}
