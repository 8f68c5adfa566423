import * as fc from "fast-check";
import { describe, expect, test, vi } from "vitest";

import { openDocument, Parse, parseMarkdown } from "../../src/markdown/document";
import {
  BLOCK_WEIGHT,
  CELL_LIMIT,
  ELEMENT_LINE_LIMIT,
  NESTING_LIMIT,
  SOURCE_LIMIT,
} from "../../src/markdown/limits";
import { markdownIt } from "../../src/markdown/markdown-it";
import { nodesOf } from "./outline";

const numbered = (count, line) => Array.from({ length: count }, (_, n) => line(`w${n}w`)).join("");
const wordsOf = (text) => text.match(/w\d+w/g) ?? [];
const textOf = (blocks) => blocks.map((block) => block.text).join("\n");
const depthOf = (node) => 1 + Math.max(0, ...node.children.map(depthOf));

describe("a long element comes in light pieces, with every word in order", () => {
  test.each([
    ["paragraph", numbered(9000, (word) => `${word} `)],
    ["lines", numbered(5000, (word) => `*${word}* #1\n`)],
    ["code", "```\n" + numbered(5000, (word) => `${word}\n`)],
    ["one line of code", "```\n" + numbered(9000, (word) => `${word} `)],
    ["list in a quote", numbered(3000, (word) => `> 1. ${word}\n`)],
    ["table", "a|b\n-|-\n" + numbered(3000, (word) => `${word}|x\n`)],
    ["table cell", "<table><td>" + numbered(3000, (word) => `<p>${word}`)],
    ["summary", "<details><summary>" + numbered(3000, (word) => `${word} `)],
    ["unclosed brackets", numbered(5000, (word) => `[${word} ![ (`)],
    ["unclosed tags", numbered(5000, (word) => `<div><b>${word} `)],
    ["nested quotes", numbered(200, (word) => `${">".repeat(500)} ${word}\n`)],
    ["nested lists", numbered(300, (word) => `${"  ".repeat(parseInt(word.slice(1)))}- ${word}\n`)],
    ["nested tables", numbered(500, (word) => `<table><tr><td>${word} `)],
    ["nested emphasis", numbered(900, (word) => `*${word} `) + " a*".repeat(900)],
    ["short quotes", numbered(8000, (word) => `> # a\n${word}\n`)],
  ])("%s", (_name, text) => {
    const blocks = parseMarkdown(text);
    expect(wordsOf(textOf(blocks))).toEqual(wordsOf(text));
    expect(Math.max(...blocks.map((block) => block.weight))).toBeLessThan(1.5 * BLOCK_WEIGHT);
    expect(Math.max(...blocks.map((block) => depthOf(block.node)))).toBeLessThan(NESTING_LIMIT + 3);
    expect(new Set(blocks.map((block) => block.key)).size).toBe(blocks.length);
  });
});

test("pieces of code share one listing, and are marked to join", () => {
  const code = numbered(100, (word) => `${word}\n\n`) + "end";
  const pieces = parseMarkdown("```JS title\n" + code + "\n```").map((block) => block.node);
  expect(pieces.map((piece) => piece.text).join("\n")).toBe(code);
  expect(pieces[0]).toMatchObject({ continued: false, continues: true });
  expect(pieces.at(-1)).toMatchObject({ continued: true, continues: false });
  expect(pieces.at(-1).listing).toMatchObject({ text: code, language: "js" });
});

test("later pieces of a long fold say which fold hides them", () => {
  const [first, second] = parseMarkdown(`<details>\n\n${numbered(200, (word) => `- ${word}\n`)}`);
  expect(first.within).toEqual([]);
  expect(second.within).toEqual([first.node.fold]);
  expect(wordsOf(first.node.fold.texts.join(" "))).toHaveLength(200);
});

test("a row of too many cells loses none", () => {
  const text = "<table><tr>" + numbered(100, (word) => `<td>${word}`);
  expect(wordsOf(textOf(parseMarkdown(text))).sort()).toEqual(wordsOf(text).sort());
});

test("a list past its limit goes on as a new one, and a table's further rows as text", () => {
  const starts = (text) =>
    parseMarkdown(text).flatMap(({ node }) => (node.continued ? [] : node.type));
  expect(starts("- a\n".repeat(ELEMENT_LINE_LIMIT))).toEqual(["list"]);
  expect(starts("- a\n".repeat(ELEMENT_LINE_LIMIT + 1))).toEqual(["list", "list"]);
  const table = (cells) => "|a|\n|-|\n" + numbered(cells - 1, (word) => `|${word}|\n`);
  expect(starts(table(CELL_LIMIT))).toEqual(["table"]);
  expect(starts(table(CELL_LIMIT + 500))).toEqual(["table", "paragraph"]);
  expect(wordsOf(textOf(parseMarkdown(table(CELL_LIMIT + 500))))).toHaveLength(CELL_LIMIT + 499);
  expect(starts("~~~\n" + "a\n".repeat(2 * ELEMENT_LINE_LIMIT))).toEqual(["code"]);
});

test("past the limit the rest shows as plain text", () => {
  const blocks = parseMarkdown(
    `${"```\n" + "x".repeat(999) + "\n```\n"}`.repeat(SOURCE_LIMIT / 1000) + "**END**",
  );
  expect(blocks.at(-1).text.endsWith("**END**")).toBe(true);
});

test("a long document starts at once and finishes in slices", async () => {
  const text = numbered(5000, (word) => `Paragraph ${word}\n\n`);
  const document = openDocument(text);
  const firstScreens = document.blocks;
  expect(firstScreens.length).toBeGreaterThan(50);
  expect(document.complete).toBe(false);
  await document.finish();
  expect(document.blocks[0]).toBe(firstScreens[0]);
  expect(document.blocks).toEqual(new Parse(text, "comment").advance(Infinity));
  expect(parseMarkdown(text)).toBe(document.blocks);
});

test.each([
  ["paragraphs", "Words.\n\n"],
  ["quotes", "> # a\nb\n"],
  ["paragraphs of HTML", "<p>Words &amp; more</p>"],
])("a slice takes in few of many %s", (_name, pattern) => {
  const parse = new Parse(pattern.repeat(5000), "comment");
  const push = vi.spyOn(markdownIt.block.State.prototype, "push");
  expect(parse.advance().length).toBeGreaterThan(50);
  expect(parse.blocks.length).toBeLessThan(1000);
  expect(push.mock.calls.length).toBeLessThan(2000);
  push.mockRestore();
});

test("a definition at the end of a long text serves a link at its start", () => {
  const text = `[docs] and[^n]\r\n\r\n${"Words.\r\n\r\n".repeat(2000)}[docs]: /d\r\n\r\n[^n]: Note`;
  const blocks = parseMarkdown(text);
  expect(blocks[0].node.spans.map(({ href }) => href)).toEqual(["/d", undefined, "#fn-1"]);
  expect(blocks).toHaveLength(2002);
});

test("any mix of markup keeps its words, and spans know their place in the block's text", async () => {
  const markup = fc.constantFrom(
    ..."\n \n\n > * ** ~ ` # | -|- [ ] [^1] [^1]: &amp; <br> <hr> <x> :a: @a #1".split(" "),
    ...`- ,1. ,\n~~~\n,    ,- [ ] ,> [!TIP]\n,<img src="x">`.split(","),
    ..."details summary table tr td ul li p pre b a h2 div blockquote"
      .split(" ")
      .flatMap((tag) => [`<${tag}>`, `</${tag}>`]),
    ...Array(12).fill("WORD"),
  );
  await fc.assert(
    fc.property(fc.array(markup, { maxLength: 60, size: "max" }), (parts) => {
      const text = parts.map((part, n) => (part === "WORD" ? ` w${n}w ` : part)).join("");
      // A link definition is not shown, nor are a table's surplus cells.
      fc.pre(!/\]:|-\|-/.test(text.replaceAll(/^\[\^1\]:/gm, "")));
      const blocks = parseMarkdown(text);
      expect(wordsOf(textOf(blocks)).sort()).toEqual(wordsOf(text).sort());
      for (const block of blocks) {
        for (const span of nodesOf([block]).flatMap((node) => node.spans ?? [])) {
          expect(block.text.startsWith(span.text, span.offset)).toBe(true);
        }
      }
    }),
    { seed: 1, numRuns: 2000 },
  );
});
