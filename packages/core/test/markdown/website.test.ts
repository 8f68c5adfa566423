import { describe, expect, test } from "vitest";

import { anchorTarget } from "../../src/markdown/anchors";
import { parseMarkdown } from "../../src/markdown/document";
import { findEntities } from "../../src/markdown/entities";
import { plainWords } from "../../src/markdown/plain-words";
import { runAtOnce } from "../../src/scheduling/pacer";
import { nodesOf, outline } from "./outline";

describe("commit ids", () => {
  const id = "fedcba9876543210".repeat(3).slice(0, 40);
  const commitsIn = (text) =>
    findEntities(text).flatMap(({ start, end, entity }) =>
      entity.kind === "commit" ? [[text.slice(start, end), entity.repoName]] : [],
    );

  test.each([
    [`ACK ${id}.`, id, null],
    [`(${id})`, id, null],
    [`in ann@${id}`, `ann@${id}`, null],
    [`in ann/tool.js@${id},`, `ann/tool.js@${id}`, "ann/tool.js"],
  ])("%s holds one", (text, written, repoName) => {
    expect(commitsIn(text)).toEqual([[written, repoName]]);
  });

  test.each([
    "defaced, effaced and 1234567",
    "a".repeat(40),
    "1".repeat(40),
    id.toUpperCase(),
    `0x${id} ${id}ab`,
    `patches/${id} tool-${id} ${id}.patch`,
    `OP_HASH160 ${id}, SHA-1: ${id}, BuildID=${id}`,
  ])("%s holds none", (text) => {
    expect(commitsIn(text)).toEqual([]);
  });
});

test.each([
  '<picture>\n<source media="(prefers-color-scheme: light)" srcset="day.png">\n<source media="(prefers-color-scheme: dark)" srcset="night.png, big.png 2x">\n<img src="day.png">\n</picture>',
  '<picture><source media="(prefers-color-scheme: light)" srcset="day.png"><img src="night.png"></picture>',
  '<themed-picture><picture><source media="(prefers-color-scheme:dark)" srcset="night.png"><img src="day.png"></picture></themed-picture>',
  "![](day.png#gh-light-mode-only)\n![](night.png#gh-dark-mode-only)",
  '<img src="night.png#gh-dark-mode-only"> <img src="day.png#gh-light-mode-only">',
  "[![](day.png)](x#gh-light-mode-only) [![](night.png)](x#gh-dark-mode-only)",
])("only the picture for a dark page is in %s", (text) => {
  expect(outline(`${text}\n\n![](next.png)`).replace(/→[^)]+/, "")).toBe(
    "gallery(night.png) gallery(next.png)",
  );
});

test("lists, quotes and paragraphs take their direction from their first word", () => {
  const text = "- @ann `x` 12 أهلا\n- Hello\n\n> שלום\n\nHello أهلا\n\n123";
  expect(parseMarkdown(text).map(({ node }) => node.rtl)).toEqual([true, true, false, undefined]);
});

test("a task takes its number in a list", () => {
  expect(outline("3. [x] a\n4. b\n5. [ ] c\n6. d")).toBe("list(☑(p(a)) 4.(p(b)) ☐(p(c)) 6.(p(d)))");
});

test("code is as wide as its tabs and Chinese letters make it", () => {
  expect(nodesOf(parseMarkdown("```\n\t汉字x\n```"))[0].listing.width).toBe(9);
});

test.each([
  ["tool-", "Tool "],
  ["tool", "Tool"],
  ["use", "Use "],
  ["-start", " Start"],
])("#%s leads to its heading beside a badge", (name, heading) => {
  const badge = "![](https://img.shields.io/x)";
  const text = `x\n# Tool ${badge}\n# Tool\n# Use ${badge} ${badge}\n# ${badge} Start`;
  const block = anchorTarget(parseMarkdown(text, "readme"), name, () => true);
  expect(block.text.replace("  ", " ")).toBe(heading);
});

test("a plain README links its addresses, and nothing else", () => {
  expect(outline("*See* https://example.com/a_b, #1 :bug:", "plain")).toBe(
    "p(verbatim<*See* >verbatim<url<https://example.com/a_b>>verbatim<, #1 :bug:>)",
  );
});

test("plain words are a post without its signs", () => {
  const text =
    "## A **b**\n<!-- c -->\n![d](e.png)\n- [f](g) `h`\n\n<details>\n\n    i &amp;\n</details>";
  expect(runAtOnce(plainWords(text))).toBe("A b\nf h\ni &amp;");
  expect(runAtOnce(plainWords("word\n\n".repeat(5000))).split("\n")).toHaveLength(5000);
});
