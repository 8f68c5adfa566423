import { expect, test } from "vitest";

import { findMentions } from "../../src/records/mentions";

test.each([
  ["@ada, (@Bob-1) and _@cy_. cc @acme/core-team.", ["ada", "Bob-1", "cy", "acme/core-team"]],
  ["ada@example.com a_@b https://site.test/@ada @example.com", []],
  ["`@ada` ``a ` @bob`` <code>@cy</code> <!-- @di --> @ed", ["ed"]],
  ["`` `a` @ada ``` @bob `", ["ada", "bob"]],
  ["a stray ` and @ada\r\n\r\nanother `", ["ada"]],
  ["```js\r\n@decorator\r\n~~~\r\n@still\r\n```\r\n@ada", ["ada"]],
  ["> ~~~\n> @quoted\n> ~~~\n> @ada", ["ada"]],
  ["@ada_acme, and @snake_case_name", ["ada_acme"]],
  ["```\n@unclosed", []],
  ["text\n\n    @indented\n\n@ada", ["ada"]],
  ["- item\n\n    @ada", ["ada"]],
  [`@${"a".repeat(40)}`, []],
])("%j mentions %j", (markdown, mentions) => {
  expect(findMentions(markdown)).toEqual(mentions);
});
