import { expect, test } from "vitest";

import { toFilter } from "../../src/list-criteria/condition-filter";
import { goneNameNotice } from "../../src/list-criteria/resolve";
import { foldTerm } from "../../src/text/fold";
import { context as base, show } from "../query-syntax/support";

const KNOWN = [":bug: defect", "🚧 stuck", "defects"];
const context = {
  ...base,
  names: () => KNOWN.map((name) => ({ name, count: 1, folded: foldTerm(name) })),
};

test.each([
  ["label", "is", "🐛 defect", "or(label=🐛 defect label=:bug: defect)"],
  ["label", "is", ":bug: defect", "label=:bug: defect"],
  ["label", "contains", "🐛", "or(label~🐛 label=:bug: defect)"],
  ["label", "contains", "defect", "label~defect"],
  [
    "milestone",
    "isNot",
    ":construction: stuck",
    "!or(milestone=:construction: stuck milestone=🚧 stuck)",
  ],
])("%s %s %s goes by how names look", (field, operator, value, meaning) => {
  const condition = { field, operator, value };
  expect(show(toFilter({ op: "and", items: [condition] }, context))).toBe(meaning);
  expect(goneNameNotice(condition, context)).toBeNull();
});
