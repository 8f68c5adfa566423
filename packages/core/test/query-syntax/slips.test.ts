import { expect, test } from "vitest";

import { parse } from "./support";

test.each([
  ["lable:bug", "“lable:” is not a qualifier"],
  ["coments:5", "“coments:” is not a qualifier"],
  ["lable：缺陷", "is not a qualifier"],
  ["review_requested:@me", "is not a qualifier"],
  ["comments>10", "The qualifier is “comments:”"],
  ["label=bug", "The qualifier is “label:”"],
  ["label :bug", "The qualifier is “label:”"],
  ["!label:bug", "The qualifier is “label:”"],
  ["崩溃is:open", "The qualifier is “is:”"],
  ["label:bug or label:bugfix", "“or” is searched as text. The operators are"],
  ["is:open || (a b)", "“||” is searched as text"],
  ["crash not is:open", "“not” is searched as text"],
  ["label:bug, bugfix", "A list has no space"],
  ["comments:>1,500", "Write a number without commas"],
  ["org:acme repo:acme/tool repo:zed/tool", "“zed/tool” is left out"],
  ["org:acme org:zed repo:acme/tool", "“zed” is left out"],
  ["label: bug lable:bug", /“label:” is left out.*“lable:” is not/],
])("%s is not misread in silence", (query, notice) => {
  expect(parse(query).notice).toMatch(notice);
});

test.each([
  "std::vector error: localhost:80 https://a.example/?is:open a.cpp:12 this.state=1",
  "is:open does not start or stop",
  "search and replace is:open",
  'is:open, label:bug "lable:bug"',
  "org:acme repo:acme/tool",
  "number:1,500 comments:1,2",
])("%s draws no remark", (query) => {
  expect(parse(query).notice).toBe("");
});
