import { describe, expect, test } from "vitest";

import { classifyLink } from "../../src/markdown/links";
import { pictureSource } from "../../src/markdown/pictures";
import { shortLabel } from "../../src/markdown/short-links";

const repository = { fullName: "acme/tool", htmlUrl: "https://github.com/acme/tool" };
const inIssue = { repository, issueNumber: 3 };
const inReadme = {
  repository,
  readme: {
    path: "docs/README.md",
    htmlUrl: "https://github.com/acme/tool/blob/main/docs/README.md",
    rawUrl: "https://raw.githubusercontent.com/acme/tool/main/docs/README.md",
  },
};
const inDemo = { repository, standInOrigin: "http://127.0.0.1:8787" };

describe("links", () => {
  test.each([
    ["https://github.com/acme/tool/issues/7", "acme/tool", 7, undefined],
    ["http://www.GitHub.com/Other/x.js/pull/7/?a=b", "Other/x.js", 7, undefined],
    ["https://github.com/acme/tool/issues/7#issuecomment-99", "acme/tool", 7, "issuecomment-99"],
    ["#issuecomment-99", "acme/tool", 3, "issuecomment-99"],
    ["https://github.com/acme/tool/pull/7#discussion_r5", "acme/tool", 7, "discussion_r5"],
    ["https://github.com/acme/tool/pull/7/files#r5", "acme/tool", 7, "discussion_r5"],
    ["https://github.com/acme/tool/pull/7/files/1a2b3c4#r5", "acme/tool", 7, "discussion_r5"],
    ["#pullrequestreview-6", "acme/tool", 3, "pullrequestreview-6"],
    ["../pull/8", "acme/tool", 8, undefined],
  ])("%s is an issue", (href, repoName, number, post) => {
    const issue = { repoName, number };
    expect(classifyLink(href, inIssue)).toMatchObject({ kind: "issue", issue, post });
  });

  test.each([
    "https://github.com/acme/tool/pull/7/files",
    "https://github.com/acme/tool/pull/7/files#diff-1R2",
    "https://github.com.example.com/acme/tool/issues/7",
    "https://github.com@example.com/acme/tool/issues/7",
    "mailto:ann@example.com",
  ])("%s opens outside", (url) => {
    expect(classifyLink(url, inIssue)).toEqual({ kind: "external", url });
  });

  test.each([
    "javascript:alert(1)",
    " JaVa\tScript:alert(1)",
    "data:text/html,x",
    "file:///a",
    "tel:1",
    "intent://x",
    "http://",
    "",
  ])("%j does not open", (href) => {
    expect(classifyLink(href, inIssue)).toBeUndefined();
  });

  test.each([
    ["#user-content-%C3%9Cber", "über"],
    ["#100%", "100%"],
    ["README.md#part", "part"],
    ["/docs/README.md#Part", "part"],
    ["https://github.com/acme/tool?tab=readme-ov-file#part", "part"],
  ])("%s is an anchor", (href, name) => {
    expect(classifyLink(href, inReadme)).toEqual({ kind: "anchor", name });
  });

  test.each([
    ["guide.md", "https://github.com/acme/tool/blob/main/docs/guide.md"],
    ["/README.md#part", "https://github.com/acme/tool/blob/main/README.md#part"],
    ["/LICENSE", "https://github.com/acme/tool/blob/main/LICENSE"],
    ["//example.com/a", "https://example.com/a"],
  ])("%s in a README", (href, url) => {
    expect(classifyLink(href, inReadme).url).toBe(url);
  });

  test.each([
    ["https://github.com/Acme/tool/issues/7", "#7"],
    ["https://github.com/a/b/pull/7#issuecomment-1", "a/b#7 (comment)"],
    ["https://github.com/acme/tool/pull/7/files", "#7 (files)"],
    ["https://github.com/a/b/commit/0123456789abcdef", "a/b@0123456"],
    [
      `https://github.com/acme/tool/blob/${"a1".repeat(20)}/src/a%20b.c#L10-L12`,
      "src/a b.c#L10-L12",
    ],
    ["https://github.com/a/b/blob/main/x.c#L3", "a/b/x.c#L3"],
    ["https://github.com/acme/tool/blob/main/x.c", undefined],
    ["https://github.com/acme/tool/compare/v1...v2", "v1...v2"],
    [`https://github.com/a/b/compare/${"a1".repeat(20)}..main`, "a/b@a1a1a1a..main"],
    ["https://github.com/acme/tool/pull/7#pullrequestreview-1", "#7 (review)"],
    ["https://example.com/a/b/issues/7", undefined],
  ])("%s is shortened to %s", (href, label) => {
    expect(shortLabel(href, inIssue)).toBe(label);
  });
});

describe("pictures", () => {
  test.each([
    ["art/map.png", "https://raw.githubusercontent.com/acme/tool/main/docs/art/map.png"],
    ["/art/map.png", "https://raw.githubusercontent.com/acme/tool/main/art/map.png"],
    ["https://github.com/a/blob/blob/main/x.png", "https://github.com/a/blob/raw/main/x.png"],
    ["http://user-images.githubusercontent.com/x", "https://user-images.githubusercontent.com/x"],
  ])("%s loads by itself from %s", (src, url) => {
    expect(pictureSource(src, inReadme)).toMatchObject({ url, trusted: true });
  });

  test.each([
    "https://example.com/x.png",
    "//example.com/x.png",
    "https://ann.github.io/x.png",
    "https://evilgithubusercontent.com/x.png",
    "https://raw.githubusercontent.com.example.com/x.png",
    "https://raw.githubusercontent.com@example.com/x.png",
    "https://example.com\\@raw.githubusercontent.com/x.png",
    "https://github.com/login/oauth/authorize?client_id=1",
    "https://github.com/user-attachments/../login/oauth/authorize",
    "http://127.0.0.1:8787/x.png",
  ])("%s waits for a tap", (src) => {
    expect(pictureSource(src, inIssue).trusted).toBe(false);
  });

  test.each(["file:///x.png", "data:image/svg+xml,<svg/>", "javascript:1", ""])(
    "%j never loads",
    (src) => {
      expect(pictureSource(src, inIssue)).toBeUndefined();
    },
  );

  test("the stand-in is trusted in the demo, on its own port only", () => {
    expect(pictureSource("http://127.0.0.1:8787/demo/x.png", inDemo).trusted).toBe(true);
    expect(pictureSource("http://127.0.0.1:878/x.png", inDemo).trusted).toBe(false);
  });

  test("an upload is known by its id", () => {
    const id = "0a1b2c3d-0000-4000-8000-0123456789ab";
    const source = pictureSource(`https://github.com/user-attachments/assets/${id}`, inIssue);
    expect(source).toMatchObject({ trusted: true, attachmentId: id });
  });
});
