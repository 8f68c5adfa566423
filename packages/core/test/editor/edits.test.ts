import { describe, expect, it } from "vitest";

import { applyTool } from "../../src/editor/edits";
import { acceptSuggestion, triggerAt } from "../../src/editor/suggestions";

/** `|` is the caret, and `‹…›` a selection. */
function stateOf(picture) {
  const start = picture.search(/[|‹]/);
  const end = picture.includes("›") ? picture.indexOf("›") - 1 : start;
  return { text: picture.replace(/[|‹›]/g, ""), selection: { start, end } };
}

describe("the keyboard row", () => {
  it.each([
    ["bold", "a |", "a **|**"],
    ["bold", "a ‹word ›b", "a **‹word›** b"],
    ["bold", "**‹word›**", "‹word›"],
    ["bold", "‹**word**›", "‹word›"],
    ["italic", "**‹word›**", "**_‹word›_**"],
    ["italic", "un‹believ›able", "un*‹believ›*able"],
    ["italic", "un*‹believ›*able", "un‹believ›able"],
    ["italic", "un**‹believ›**able", "un***‹believ›***able"],
    ["italic", "un***‹believ›***able", "un**‹believ›**able"],
    ["italic", "这‹很›好", "这*‹很›*好"],
    ["italic", "“_‹word›_”", "“‹word›”"],
    ["code", "‹main()›", "`‹main()›`"],
    ["code", "a\nb‹c\nd\n›e", "a\n```\n‹bc\nd›\n```\ne"],
    ["link", "|", "[|](url)"],
    ["link", "‹docs›", "[docs](‹url›)"],
    ["link", "‹https://x.test›", "[|](https://x.test)"],
    ["list", "|", "- |"],
    ["list", "|\na", "- |\na"],
    ["list", "a\nb|c", "a\n- b|c"],
    ["list", "|- a", "|a"],
    ["list", "‹a\n\n- b\nc›", "‹- a\n\n- b\n- c›"],
    ["list", "‹- a\n- b\n›c", "‹a\nb›\nc"],
    ["mention", "thanks|", "thanks @|"],
    ["mention", "‹mona›", "@mona|"],
    ["reference", "(|", "(#|"],
    ["emoji", ":smile:|", ":smile: :|"],
  ])("%s turns %j into %j", (tool, before, after) => {
    expect(applyTool(stateOf(before), tool)).toEqual(stateOf(after));
  });
});

describe("the word that asks for suggestions", () => {
  it.each([
    ["@|", { sign: "@", query: "" }],
    ["a\n(@Mo|", { sign: "@", query: "Mo" }],
    ["see #cra|", { sign: "#", query: "cra" }],
    [`${"long ".repeat(40)}:smi|`, { sign: ":", query: "smi" }],
    ["请看@mo|", { sign: "@", query: "mo" }],
    ["好的，@|", { sign: "@", query: "" }],
    ["修复了#崩溃|", { sign: "#", query: "崩溃" }],
    ["见#12然后问@mo|", { sign: "@", query: "mo" }],
    ["ありがとう:smi|", { sign: ":", query: "smi" }],
    ["@mona_ac|", { sign: "@", query: "mona_ac" }],
    ["voilà:|", null],
    ["mona@exa|", null],
    ["at 10:3|", null],
    ["https:|", null],
    [":smile:|", null],
    ["##|", null],
    ["@mona |", null],
    ["@‹mo›", null],
  ])("in %j is %j", (picture, trigger) => {
    expect(triggerAt(stateOf(picture))).toEqual(trigger);
  });

  it.each([
    ["hi @mo|", "@mona ", "hi @mona |"],
    ["@mo|xy there", "@mona ", "@mona |xy there"],
    ["请看@mo|谢谢", "@mona ", "请看@mona |谢谢"],
    ["#cra|\nnext", "#12 ", "#12 |\nnext"],
    [":smi| there", ":smile: ", ":smile: |there"],
    [":smi|Note: this", ":smile: ", ":smile: |Note: this"],
  ])("in %j gives way to %j", (before, insert, after) => {
    expect(acceptSuggestion(stateOf(before), { insert })).toEqual(stateOf(after));
  });

  it.each([
    ["mention", "@mona "],
    ["reference", "#12 "],
    ["emoji", ":smile: "],
  ])("started by the %s button takes no word with it, wherever the caret is", (tool, insert) => {
    const text = "Never merge: this-one 修复";
    for (let caret = 0; caret <= text.length; caret++) {
      const started = applyTool({ text, selection: { start: caret, end: caret } }, tool);
      const [before, after] = acceptSuggestion(started, { insert }).text.split(insert);
      expect([before.trimEnd(), after]).toEqual([
        text.slice(0, caret).trimEnd(),
        text.slice(caret).trimStart(),
      ]);
    }
  });
});
