import { expect, test } from "vitest";

import { withEmoji } from "../../src/markdown/emoji";
import { plainTitle, titleParts } from "../../src/markdown/title";
import { parseQuery } from "../../src/query-syntax/parse";
import { foldTerm } from "../../src/text/fold";
import { context, show } from "../query-syntax/support";

test.each([
  ["Hang in `open()` at exit", "Hang in <open()> at exit"],
  ["`a` and `b`", "<a> and <b>"],
  ["Quote `` ` `` in `` a`b ``", "Quote <`> in <a`b>"],
  ["It`s **not** _markup_ :bug: #1", "It`s **not** _markup_ :bug: #1"],
  ["``a` b", "``a` b"],
])("the title %s shows as %s", (title, shown) => {
  const parts = titleParts(title);
  expect(parts.map(({ text, isCode }) => (isCode ? `<${text}>` : text)).join("")).toBe(shown);
  for (const { text, offset } of parts)
    expect(plainTitle(title).startsWith(text, offset)).toBe(true);
});

test.each([
  [":bug: defect", "🐛 defect"],
  [":+1::woman_technologist:", "👍👩‍💻"],
  ["area:ui:list :constructor:", "area:ui:list :constructor:"],
  ["kind:bug:ui", "kind:bug:ui"],
])("the label %s shows as %s", (name, shown) => {
  expect(withEmoji(name)).toBe(shown);
});

test.each([
  ['label:"🐛 defect"', "label=:bug: defect"],
  ['label:":bug: defect"', "label=:bug: defect"],
  ['label:":construction: stuck"', "label=🚧 stuck"],
  ['-label:"⚠ risk"', "!or(label=:warning: risk label=⚠️ risk)"],
  ['milestone:"🐛 defect"', "milestone=:bug: defect"],
  ["label:🐛", "label=:bug: defect"],
])("%s finds the names that look so", (query, meaning) => {
  const known = [":bug: defect", "🚧 stuck", ":warning: risk", "⚠️ risk"];
  const names = () => known.map((name) => ({ name, count: 1, folded: foldTerm(name) }));
  expect(show(parseQuery(query, { ...context, names }, query.length).filter)).toBe(meaning);
});
