import { expect, test } from "vitest";

import { withAddressesRead } from "../../src/query-syntax/address";
import { qualifierText, withoutSort } from "../../src/query-syntax/edit";
import { show, typed } from "./support";

test.each([
  [
    "https://github.com/acme/tool/issues?q=is%3Aopen+label%3A%22help+wanted%22",
    'repo:acme/tool is:open label:"help wanted"',
  ],
  ["github.com/acme/tool/pulls?page=2&q=a%20OR%20b#top crash", "repo:acme/tool (a OR b) crash"],
  ["https://github.com/issues/assigned?q=sort%3Areactions-%2B1-desc", "sort:reactions-+1-desc"],
  [
    "https://github.com/search?q=%E5%B4%A9%E6%BA%83&type=pullrequests&s=created&o=asc",
    "is:pr 崩溃 sort:created-asc",
  ],
  ["github.com/pulls/review-requested?q=is%3Aopen", "is:open"],
  ["https://github.com/search?q=crash&state=closed", "state:closed crash"],
  ["/issues?q=state:open+is:issue", "state:open is:issue"],
  ["-label%3Abug+is%3Aopen", "-label:bug is:open"],
  ["label:bug,bugfix+-is:open", "label:bug,bugfix -is:open"],
  ["https://github.com/acme/tool/issues?page=2", "repo:acme/tool is:open is:issue"],
  ["github.com/acme/tool/pulls/", "repo:acme/tool is:open is:pr"],
  ["https://github.com/acme/tool/pulls/ana", "repo:acme/tool is:open is:pr author:ana"],
  ["https://github.com/acme/tool/labels/c++%20ui", 'repo:acme/tool is:open label:"c++ ui"'],
  ["https://github.com/issues/recent", "is:issue involves:@me updated:>@today-1w"],
  ["https://github.com/issues/recent?issue=acme%7Ctool%7C9", "acme/tool#9"],
  ["https://github.com/acme/tool/milestone/3", "repo:acme/tool is:open milestone:acme/tool#3"],
  ["github.com/acme/tool/milestone/3?closed=1", "repo:acme/tool is:closed milestone:acme/tool#3"],
  ["github.com/acme/tool/issues/created_by/ana", "repo:acme/tool is:open is:issue author:ana"],
  ["github.com/acme/tool/issues/assigned/%40me", "repo:acme/tool is:open is:issue assignee:@me"],
  ["https://github.com/issues/assigned", "is:open is:issue assignee:@me archived:false"],
  ["/pulls/review-requested", "is:open is:pr review-requested:@me archived:false"],
])("%s is read as %s", (address, query) => {
  expect(withAddressesRead(address)).toBe(query);
});

test.each([
  "https://github.com/acme/tool/issues/12",
  "https://github.com/acme/tool/issues/new",
  "https://github.com/acme/tool/pulls/12",
  "https://github.com/acme/tool/labels",
  "https://github.com/acme/tool/blob/main/issues",
  "GET /api/v1/issues /issues",
  "https://example.com/issues?q=is%3Aopen",
  "“see https://github.com/issues?q=is%3Aopen”",
  "https://github.com/issues?q=100%",
  "label:c++ sort:reactions-+1 created:2026-01-05T01:00+07:00",
  "http%3A c++size:5",
])("%s stays as it is", (query) => {
  expect(withAddressesRead(query)).toBe(query);
});

test("the search says how it read the address, and guesses at no value", () => {
  const { filter, notice } = typed("/issues?q=label:bu");
  expect(show(filter)).toBe("label=bu");
  expect(notice).toContain("The address is read as “label:bu”.");
});

test("a cached item's address finds it, and those that quote it", () => {
  const address = "https://github.com/acme/tool/pull/12";
  expect(show(typed(address).filter)).toBe(`or(and(repo=acme/tool number[12,12]) <${address}>)`);
  for (const other of [address.replace("github", "example"), address.replace("acme", "other")]) {
    expect(show(typed(other).filter)).toBe(`<${other}>`);
  }
});

test("a name that looks like an address is quoted", () => {
  expect(show(typed(qualifierText("label", "c+type:bug")).filter)).toBe("label=c+type:bug");
});

test("the sort menu can override the sort in an address", () => {
  expect(withoutSort("/issues?q=crash+sort:created")).toBe("crash");
});
