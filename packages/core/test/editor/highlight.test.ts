import * as fc from "fast-check";
import { describe, expect, it } from "vitest";

import { catchUp, highlight } from "../../src/editor/highlight";
import { LINE_HIGHLIGHT_LIMIT } from "../../src/editor/line-spans";

const spansOf = (blocks) => blocks.flatMap((block) => block.spans);
const marked = (text) =>
  spansOf(highlight(text))
    .filter(({ kind }) => kind !== "plain")
    .map(({ kind, text }) => `${kind} ${text}`);
const kindsByCharacter = (blocks) =>
  spansOf(blocks)
    .map(({ kind, text }) => `${kind},`.repeat(text.length))
    .join("");

function settled(blocks) {
  const next = catchUp(blocks);
  return next === blocks ? blocks : settled(next);
}

describe("highlighting", () => {
  it.each([
    ["## Steps", ["heading ## Steps"]],
    ["# Fix #12", ["heading # Fix ", "reference #12"]],
    ["a *b* _c_", ["emphasis *b*", "emphasis _c_"]],
    ["a **b** __c__", ["strong **b**", "strong __c__"]],
    ["*a **b** c*", ["emphasis *a ", "strong **b**", "emphasis  c*"]],
    ["run `a *b* @c`", ["code `a *b* @c`"]],
    ["``a ` b`` c", ["code ``a ` b``"]],
    ["```js\n# a\n```\nb", ["code ```js\n# a\n```\n"]],
    ["````\n```\n*a*\n````\r\n*b*", ["code ````\n```\n*a*\n````\r\n", "emphasis *b*"]],
    ["~~~\nnever closed", ["code ~~~\nnever closed"]],
    ["> ```\n> a\nb", ["quote >", "code  ```\n> a\n"]],
    ["[a](http://x.test/b_(c)) ![d](e.png)", ["link [a](http://x.test/b_(c))", "link ![d](e.png)"]],
    ["see https://x.test/a_b_#1.", ["link https://x.test/a_b_#1"]],
    ["- a\n  12. b\n* [x] c", ["list - ", "list   12. ", "list * [x] "]],
    ["> a @b", ["quote > a ", "mention @b"]],
    ["> - one", ["quote >", "list  - ", "quote one"]],
    ["(@mona-1, #7)", ["mention @mona-1", "reference #7"]],
  ])("marks %j", (text, expected) => {
    expect(marked(text)).toEqual(expected);
  });

  it.each([
    "#nospace",
    "####### seven",
    "2 * 3 * 4",
    "snake_case_name",
    "**never closed",
    "\\*escaped\\*",
    "`never closed",
    "[text] (gap)",
    "-dash",
    "mona@example.com",
    `@${"a".repeat(40)}`,
    "a#1 #1a",
  ])("leaves %j plain, since it is not valid syntax", (text) => {
    expect(marked(text)).toEqual([]);
  });

  it("leaves the end of a very long line plain", () => {
    expect(marked(`*a*${" ".repeat(LINE_HIGHLIGHT_LIMIT)}*b*\n*c*`)).toEqual([
      "emphasis *a*",
      "emphasis *c*",
    ]);
  });

  it("reads one block again for a keystroke in 65,536 characters", () => {
    const text = "- a **bold** line for @mona\n".repeat(2400).slice(0, 65_536);
    const before = highlight(text);
    const after = highlight(`${text.slice(0, 30_000)}x${text.slice(30_000)}`, before);
    expect(before.length).toBeGreaterThan(50);
    expect(after.filter((block) => !before.includes(block))).toHaveLength(1);
  });

  it("spreads the effect of an opened fence over small steps", () => {
    const text = "- a **bold** line\n".repeat(3000);
    const opened = highlight(`\`\`\`\n${text}`, highlight(text));
    expect(catchUp(opened).filter((block) => !opened.includes(block))).toHaveLength(4);
    expect(spansOf(settled(opened)).filter(({ kind }) => kind !== "code")).toEqual([]);
  });

  it("gives after any edits what a fresh reading gives, and loses no character", async () => {
    const pieces = [
      "\n",
      "\n",
      "```",
      "> ",
      "- ",
      "# ",
      "*",
      "_",
      "`",
      "@a",
      "#1",
      "😀",
      "word ".repeat(60),
    ];
    const markdown = fc.string({ unit: fc.constantFrom(...pieces), maxLength: 120, size: "max" });
    const edit = fc.tuple(
      fc.nat(),
      fc.nat(900),
      fc.oneof(fc.constantFrom("", ...pieces), markdown),
    );
    const property = fc.property(markdown, fc.array(edit), (first, edits) => {
      let text = first;
      let blocks = highlight(text);
      for (const [position, removed, inserted] of edits) {
        const start = position % (text.length + 1);
        text = text.slice(0, start) + inserted + text.slice(start + (removed % 3 ? 0 : removed));
        blocks = highlight(text, blocks);
        expect(
          spansOf(blocks)
            .map((span) => span.text)
            .join(""),
        ).toBe(text);
        expect(kindsByCharacter(settled(blocks))).toBe(kindsByCharacter(highlight(text)));
        expect(new Set(blocks.map(({ key }) => key)).size).toBe(blocks.length);
      }
    });
    await fc.assert(property, { seed: 5, numRuns: 200 });
  });
});
