import { expect, test } from "vitest";

import { inlineSpans } from "../../src/editor/inline-spans";
import { findEntities } from "../../src/markdown/entities";
import { findMentions } from "../../src/records/mentions";

test.each([
  ["@ada, (@Bob-1). @cy.", ["ada", "Bob-1", "cy"]],
  ["@ada_acme and @snake_case_name", ["ada_acme"]],
  ["@ann/@bob", ["ann", "bob"]],
  ["node_modules/@babel @example.com @-x @@y ada@b", []],
  [`@${"a".repeat(40)}`, []],
])("posts, the editor and search agree that %j mentions %j", (text, logins) => {
  const linked = findEntities(text).flatMap(({ entity }) => entity.login ?? []);
  const highlighted = inlineSpans(text, "plain").filter(({ kind }) => kind === "mention");

  expect(linked).toEqual(logins);
  expect(highlighted.map((span) => span.text.slice(1))).toEqual(logins);
  expect(findMentions(text)).toEqual(logins);
});
