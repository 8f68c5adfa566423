import { existsSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { afterAll, describe, expect, it } from "vitest";

import { createDemo } from "../src/demo/create";
import { demoRepos } from "../src/demo/repos";
import { parseDump } from "../src/dump/parse";
import { readDump } from "../src/dump/read";
import { generateRepos } from "../src/generate/repos";
import { scaleRepos } from "../src/generate/scale";
import { lineCommentsOf } from "../src/world/records";
import { setUp, START } from "./harness";

const REAL_DUMP = join(import.meta.dirname, "../../../../shared/data/gui.json");

const everyIssue = (controls) => controls.repos().flatMap((repo) => controls.issues(repo.id));
const issuesOf = (repos) => everyIssue(setUp({ repos }).controls);
const textOf = (issue) =>
  [issue.title, issue.body, ...issue.comments.map((c) => c.body)].join("\n");
const vocabulary = (issues) =>
  new Set(issues.flatMap((issue) => textOf(issue).toLowerCase().match(/\w+/g) ?? [])).size;

function isConsistent(issue) {
  const times = [
    issue.createdAt,
    ...issue.comments.map((c) => c.createdAt),
    issue.updatedAt,
    START,
  ];
  return (
    times.every((time, index) => index === 0 || times[index - 1] <= time) &&
    issue.comments.every((comment) => comment.updatedAt <= START) &&
    (issue.closedAt ?? 0) <= issue.updatedAt &&
    (issue.state === "closed") === (issue.closedAt !== null)
  );
}

describe("the demo", () => {
  const { controls, status } = setUp({ repos: demoRepos(START) });
  const issues = everyIssue(controls);

  it("has a few thousand consistent items with varied titles", () => {
    expect(issues.length).toBeGreaterThan(2500);
    expect(issues.filter((issue) => !isConsistent(issue))).toEqual([]);
    expect(new Set(issues.map((issue) => issue.title)).size / issues.length).toBeGreaterThan(0.95);
  });

  it("has each kind of repository, and says that it is made up", () => {
    const repos = controls.repos();
    expect(repos.filter((repo) => !repo.allows(controls.viewer, "push"))).toHaveLength(1);
    expect(repos.filter((repo) => repo.traits.archived)).toHaveLength(1);
    expect(repos.filter((repo) => repo.traits.private)).toHaveLength(1);
    for (const repo of repos) expect(repo.traits.readme).toMatch(/made up[^]+END-MARKER\n$/);
  });

  it("refers only to issues and images that exist", async () => {
    const dangling = issues.flatMap((issue) =>
      [...textOf(issue).matchAll(/([\w-]+\/[\w-]+)?#(\d+)/g)].filter(
        ([, name, number]) => !controls.repo(name ?? issue.repoId).issues.has(Number(number)),
      ),
    );
    expect(dangling).toEqual([]);
    const images = issues.flatMap((issue) => textOf(issue).match(/(?<=\{assets\})[^")]+/g) ?? []);
    expect(images.length).toBeGreaterThan(50);
    for (const path of images) expect(await status(`http://any.test/demo/assets${path}`)).toBe(200);
  });
});

describe("generated issues", () => {
  const issues = issuesOf(generateRepos({ issues: 5000, now: START }));

  it("are as many as asked for, and the same for one seed", () => {
    const make = (seed) => generateRepos({ issues: 30, seed, now: START });
    expect(issues).toHaveLength(5000);
    expect(issuesOf(generateRepos({ issues: 1, now: START }))).toHaveLength(1);
    expect(issues.filter((issue) => !isConsistent(issue))).toEqual([]);
    expect(make(2)).toEqual(make(2));
    expect(make(2)).not.toEqual(make(3));
  });

  it("have reviews and line comments, written while their pull requests were active", () => {
    const posts = issues.flatMap((issue) =>
      [...issue.reviews, ...lineCommentsOf(issue)].map(({ createdAt }) => ({ issue, createdAt })),
    );
    expect(posts.length).toBeGreaterThan(issues.length);
    const isAmiss = ({ issue, createdAt }) =>
      !issue.isPullRequest || createdAt < issue.createdAt || createdAt > issue.updatedAt;
    expect(posts.filter(isAmiss)).toEqual([]);
  });

  it("scale with their reviews, which keep their line comments under new ids", () => {
    const source = generateRepos({ issues: 100, now: START });
    const [once, twice] = [100, 200].map((total) => issuesOf(scaleRepos(source, total)));
    for (const postsOf of [lineCommentsOf, ({ reviews }) => reviews, ({ events }) => events]) {
      const ids = new Set(twice.flatMap(postsOf).map(({ id }) => id));
      expect(ids.size).toBe(2 * once.flatMap(postsOf).length);
    }
    for (const pull of twice.filter(({ conversations }) => conversations.length > 0)) {
      expect(pull.conversations[0].comments[0].reviewId).toBe(pull.reviews[0].id);
    }
  });

  it("are as hard to search as real ones", () => {
    const texts = issues.map(textOf);
    const share = (pattern) => texts.filter((text) => pattern.test(text)).length / texts.length;
    expect(texts.join("").length / texts.length).toBeGreaterThan(2048);
    expect(Math.max(...texts.map((text) => text.length))).toBeGreaterThan(40_000);
    expect(share(/[一-龥]{6}/)).toBeCloseTo(0.1, 1);
    for (const pattern of [/```/, /https:/, /\r\n/]) expect(share(pattern)).toBeGreaterThan(0.3);
    expect(vocabulary(issues)).toBeGreaterThan(68_000);
    expect(vocabulary(issues)).toBeGreaterThan(1.5 * vocabulary(issues.slice(0, 2500)));
  });

  it("scale to an exact size with a growing vocabulary", () => {
    const source = generateRepos({ issues: 200, now: START });
    const scaled = issuesOf(scaleRepos(source, 900));
    expect(scaled).toHaveLength(900);
    expect(vocabulary(scaled)).toBeGreaterThan(1.8 * vocabulary(issuesOf(source)));
    expect(issuesOf(scaleRepos(source, 7))).toHaveLength(7);
    expect(() => scaleRepos([{ name: "a/b" }], 7)).toThrow("no issues to scale");
  });
});

describe("dumps", () => {
  const folder = mkdtempSync(join(tmpdir(), "dumps-"));
  afterAll(() => rmSync(folder, { recursive: true }));
  function file(name, text) {
    writeFileSync(join(folder, name), text);
    return join(folder, name);
  }
  const issue = {
    id: 1,
    number: 7,
    title: "Crash",
    comments: 3,
    labels: ["bug"],
    body: "`${assets}/a`",
  };
  const dump = {
    repo: "a/b",
    issues: [issue],
    comments: [{ issue_url: "x/issues/7", body: "Hi" }],
  };

  it("are filled in, keeping their text and reported comment counts", async () => {
    const { get } = setUp({ repos: [readDump(file("bom.json", `\uFEFF${JSON.stringify(dump)}`))] });
    expect(await get("/repos/a/b/issues/7")).toMatchObject({
      ...issue,
      labels: [{ name: "bug", color: expect.stringMatching(/^[\da-f]{6}$/) }],
      state: "open",
      user: null,
    });
    expect(await get("/repos/a/b/issues/7/comments")).toMatchObject([{ body: "Hi" }]);
  });

  it.each([
    [[], "top level: Invalid input: expected object"],
    [{ ...dump, repo: "b" }, "repo: expected OWNER/NAME"],
    [
      { ...dump, issues: [{ ...issue, created_at: "May" }] },
      "issues[0].created_at: expected a time",
    ],
    [{ ...dump, issues: [issue, issue] }, "two issues have the number 7"],
    [{ ...dump, issues: [] }, "issue 7, which is not in the file"],
  ])("name what is wrong with them (%#)", (given, message) => {
    expect(() => parseDump(given)).toThrow(message);
  });

  it.each(["2026-01-05 09:30:00Z", "2026-01-05T15:00:00+0530", "2026-01-05 04:30:00 -0500"])(
    "may write a time as %s",
    (created_at) => {
      const [{ createdAt }] = issuesOf([
        parseDump({ ...dump, issues: [{ ...issue, created_at }] }),
      ]);
      expect(createdAt).toBe(Date.parse("2026-01-05T09:30:00Z"));
    },
  );

  it("name the file that cannot be read", () => {
    expect(() => readDump(file("cut.json", "{"))).toThrow(
      /Cannot load .*cut\.json: it is not JSON/,
    );
    expect(() => readDump(join(folder, "none.json"))).toThrow(/none\.json: .*no such file/);
    expect(() => readDump(folder)).toThrow("it is a folder");
    expect(() => readDump(file("lines.json", "[\n\nNaN]"))).toThrow(/^[^\n]+$/);
    for (const encoding of ["latin1", "utf16le"]) {
      const bytes = Buffer.from(JSON.stringify({ ...dump, note: "café" }), encoding);
      expect(() => readDump(file("other.json", bytes))).toThrow("it is not UTF-8 text");
    }
  });

  it("share no ids with each other, and cannot be given twice", () => {
    const dataFiles = ["a/b", "a/c"].map((repo) =>
      file(repo.at(-1), JSON.stringify({ ...dump, repo })),
    );
    const { controls } = createDemo({ dataFiles });
    expect(new Set(everyIssue(controls).map(({ id }) => id)).size).toBe(2);
    expect(createDemo({ dataFiles, issueCount: 1 }).controls.repo("a/b").id).toBe(
      controls.repo("a/b").id,
    );
    expect(() => createDemo({ dataFiles: [dataFiles[0], dataFiles[0]] })).toThrow(
      `a/b is already loaded from ${dataFiles[0]}`,
    );
  });

  it.skipIf(!existsSync(REAL_DUMP))("serve a real one in full", async () => {
    const { walk } = setUp({ repos: [readDump(REAL_DUMP)] });
    expect(await walk("/repositories/1/issues?state=all&sort=updated&per_page=100")).toHaveLength(
      878,
    );
    expect(await walk("/repositories/1/issues/comments?per_page=100")).toHaveLength(5197);
  });
});
