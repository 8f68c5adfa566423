import * as fc from "fast-check";
import { describe, expect, test } from "vitest";

import { narrowQuery, qualifierText, withoutSort } from "../../src/query-syntax/edit";
import { parseQuery } from "../../src/query-syntax/parse";
import { FILTER_QUALIFIERS } from "../../src/query-syntax/qualifiers";
import { suggest } from "../../src/query-syntax/suggest";
import { context, expectMeanings, parse, show, typed } from "./support";

describe("boolean syntax", () => {
  expectMeanings([
    ["", "and()"],
    ['crash "on start"', "and(<crash> <on start>)"],
    ["a AND b OR c d", "or(and(<a> <b>) and(<c> <d>))"],
    ["a (b OR c)", "and(<a> or(<b> <c>))"],
    ["(a OR b)AND(c OR d)", "and(or(<a> <b>) or(<c> <d>))"],
    ['a NOT b -c -"d e"', "and(<a> !<b> !<c> !<d e>)"],
    ["-(a OR is:open) NOT(b)", "and(!or(<a> open) !<b>)"],
    ["NOT -a", "<a>"],
    ['a NOT"b c"', "and(<a> !<b c>)"],
    ["(a OR) b", "and(<a> <b>)"],
    ["-no:label", "label=*"],
    ['label:bug,"help wanted" label:bugfix', "and(or(label=bug label=help wanted) label=bugfix)"],
    ["-label:bug,bugfix", "!or(label=bug label=bugfix)"],
    ["(label:bug)", "label=bug"],
  ]);
});

describe("the website's meanings", () => {
  expectMeanings([
    [
      "repo:acme/tool is:open org:zed user:@me",
      "and(or(repo=acme/tool owner=zed owner=viewer) open)",
    ],
    ["org:acme AND repo:zed/tool", "and(owner=acme repo=zed/tool)"],
    ["org:acme -repo:acme/site -repo:acme/tool", "and(owner=acme !repo=acme/site !repo=acme/tool)"],
    ["org:ACME repo:acme/tool", "and(owner=ACME repo=acme/tool)"],
    ["repo:tool org:zed", "and(owner=zed or(repo=acme/tool repo=zed/tool))"],
    ["(org:acme OR repo:acme/tool) a", "and(or(owner=acme repo=acme/tool) <a>)"],
    ["author:ana author:bo", "or(author=ana author=bo)"],
    ["assignee:ana assignee:bo", "and(assignee=ana assignee=bo)"],
    ["review:none", "or(review=none and(review=required !reviewedBy=*))"],
    ["draft:false", "and(pullRequest !draft)"],
    ["-linked:pr", "and(!pullRequest !and(!pullRequest linked=*))"],
    ["author:app/robot", "author=robot[bot]"],
    ["a OR b in:title", "or(<a>title <b>title)"],
    ["a in:title OR b in:body,comment", "or(<a>title <b>body+comments)"],
    ["(a in:title) b", "and(<a>title <b>)"],
    ["(a OR b) -in:comments", "or(<a>title+body <b>title+body)"],
    ["a in:title -in:body", "<a>title"],
    ["a -in:title -in:body", "<a>comments"],
    ['field."target date":*', "Target date:null"],
    ["field.story-points:2..5", "or(Story Points:2..5 Story Points:[2,5])"],
  ]);

  test("the last sort wins, and a query without one leaves the choice open", () => {
    expect(parse("sort:created sort:reactions--1-asc").sort).toEqual({
      field: "reactions:-1",
      dir: "asc",
    });
    expect(parse("bug").sort).toBeNull();
  });
});

describe("text that looks like syntax", () => {
  expectMeanings(
    [
      "std::vector",
      "main()",
      "--flag",
      "->",
      "-1",
      "https://example.com/a_(b)?q=is:open",
      "label::new",
      "C#",
      "a.cpp:12",
      "ORDER",
      "NOTE",
      '5"',
      "错误：崩溃",
      "__proto__:1",
      ":)",
      "#000000",
      "other/repo#12",
      "ool#12",
    ].map((text) => [text, `<${text}>`]),
  );
  expectMeanings([
    ["error: foo", "and(<error:> <foo>)"],
    ["this or that", "and(<this> <or> <that>)"],
    ["(main() OR max(a, b))", "or(<main()> and(<max(a,> <b)>))"],
    ["f( (a OR b) c", "and(<f(> or(<a> <b>) <c>)"],
    ["wallet - crash", "and(<wallet> <crash>)"],
    ['"is:open" "#12" "OR"', "and(<is:open> <#12> <OR>)"],
    ["label:type:docs", "label=type:docs"],
    ["label:constructor", "label=constructor"],
  ]);
});

describe("as typed on a phone", () => {
  expectMeanings([
    ["label:“help wanted” „on start“", "and(label=help wanted <on start>)"],
    ["label:‘help wanted’", "label=help wanted"],
    ["Label:Bug IS:Open", "and(label=Bug open)"],
    ["崩溃　label：缺陷，bug", "and(<崩溃> or(label=缺陷 label=bug))"],
    ["（a OR b）\u00a0c\r\nd", "and(or(<a> <b>) <c> <d>)"],
    ["comments:＞１０", "comments[11,Infinity]"],
    ["comments:1…5", "comments[1,5]"],
    ["—flag", "or(<—flag> <--flag>)"],
    ["“run —flag”", "or(<run —flag> <run --flag>)"],
    ["\u200eis:open\u202c", "open"],
    ["author:＠me assignee:＊", "and(author=viewer assignee=*)"],
    ["site＃１２", "and(repo=acme/site number[12,12])"],
    ["repo:https://github.com/acme/tool/", "repo=acme/tool"],
    ["project:https://github.com/orgs/acme/projects/7/views/1", "project=acme/7"],
    ['reason:"Not Planned"', "reason=not_planned"],
    ["author:@Ana", "author=Ana"],
    ["repo:tool", "or(repo=acme/tool repo=zed/tool)"],
    ["parent-issue:https://github.com/acme/tool/issues/3", "parent=acme/tool#3"],
  ]);
});

describe("dates", () => {
  const day = (year, month, date) => new Date(year, month - 1, date).getTime();
  const utc = (text) => Date.parse(text);

  test.each([
    ["2026-01-05", day(2026, 1, 5), day(2026, 1, 6)],
    ["2026-1-5", day(2026, 1, 5), day(2026, 1, 6)],
    ["2026/01/05", day(2026, 1, 5), day(2026, 1, 6)],
    ["2026.1.5..2026.1.7", day(2026, 1, 5), day(2026, 1, 8)],
    ["2024-02", day(2024, 2, 1), day(2024, 3, 1)],
    ["2025", day(2025, 1, 1), day(2026, 1, 1)],
    [">2026-01-05", day(2026, 1, 6), Infinity],
    [">=2026-01-05", day(2026, 1, 5), Infinity],
    ["<2026-01-05", -Infinity, day(2026, 1, 5)],
    ["*..2026-01-05", -Infinity, day(2026, 1, 6)],
    ["2026-01-05..*", day(2026, 1, 5), Infinity],
    ["@today", day(2026, 3, 31), day(2026, 4, 1)],
    ["Yesterday", day(2026, 3, 30), day(2026, 3, 31)],
    [">@today-7d", day(2026, 3, 25), Infinity],
    ["@today-2w..@today-1", day(2026, 3, 17), day(2026, 3, 31)],
    ["@today-1m", day(2026, 2, 28), day(2026, 3, 1)],
    ["<@today-1y", -Infinity, day(2025, 3, 31)],
    ["2026-01-05T01:00:00+07:00", utc("2026-01-04T18:00:00Z"), utc("2026-01-04T18:00:01Z")],
    [">=2026-01-05T14:11:00Z", utc("2026-01-05T14:11:00Z"), Infinity],
    ["<2026-01-05T09:30", -Infinity, new Date(2026, 0, 5, 9, 30).getTime()],
  ])("created:%s", (value, min, end) => {
    expect(parse(`created:${value}`).filter.bounds).toEqual({ min, max: end - 1 });
  });
});

describe("half-typed queries", () => {
  test.each([
    ["crash label:", "<crash>"],
    ["crash label:bug,", "and(<crash> label=bug)"],
    ["crash label:bu", "and(<crash> label^bu)"],
    ["crash label:bug", "and(<crash> label=bug)"],
    ['label:"help w', "label^help w"],
    ['label:"bu"', "label=bu"],
    ["repo:si", "repo~/si"],
    ["repo:ze", "repo=zed/tool"],
    ["team:a", "mention=acme/core"],
    ["type:iss", "!pullRequest"],
    ["review-requested:@m", "or(requestedUser=viewer requestedTeam=acme/core)"],
    ["assignee:@m", "assignee=viewer"],
    ["crash is:op", "and(<crash> open)"],
    ["crash is:un", "<crash>"],
    ["crash created:>202", "<crash>"],
    ["crash OR", "<crash>"],
    ["crash OR label:", "<crash>"],
    ["crash -", "<crash>"],
    ["crash NOT", "<crash>"],
    ["crash (a OR", "and(<crash> <a>)"],
    ['crash "on st', "and(<crash> <on st>)"],
    ["crash is:open)", "and(<crash> open)"],
  ])("%s", (query, meaning) => {
    expect(show(typed(query).filter)).toBe(meaning);
  });

  test.each([
    'is:issue -label:"help wanted",bug (author:@me OR no:assignee) sort:reactions-+1-desc',
    "created:2026-01-05..2026-11-30 comments:5..100 updated:>=@today-7d reactions:*..3",
    "closed:2017-01-01T01:00:00+07:00..2017-03-01T15:30:15Z in:title,body",
    'reason:"not planned" review:changes_requested field."target date":>=2026-03-01',
  ])("no keystroke of %s is an error", (query) => {
    const starts = Array.from(query, (_, at) => query.slice(0, at + 1));
    expect(starts.filter((start) => typed(start).error !== null)).toEqual([]);
  });

  test("a guess is made only at the caret, and is owned up to", () => {
    expect(typed("label:bu").notice).toBe("Matching every label that starts with “bu”.");
    expect(typed("created:>202").notice).toContain("“created:>202” is left out");
    expect(show(parse("label:bu").filter)).toBe("label=bu");
    expect(parse("label:bu").notice).toBe("Nothing cached has the label “bu”.");
    expect(parse("is:op").error).toContain("“is:op”");
    expect(parse("label: bug").notice).toContain("“label:” is left out");
  });
});

describe("refusals", () => {
  test.each([
    ["is:opne", "such as open, closed"],
    ["is:constructor", "such as open, closed"],
    ["state:stale", "one of open, closed"],
    ["in:code", "one of title, body, comments"],
    ["comments:many", "whole number"],
    ["comments:1,000", "whole number"],
    ["created:2026..2025", "ends before it starts"],
    ["created:01/05/2026", "ambiguous"],
    ["created:2026-02-30", "calendar has no 2026-02-30"],
    ["created:2026-01-05T25:00", "no such time"],
    ["updated:soon", "Use a date"],
    ["field.priority:>high", "number or a date"],
    ["is:archived", "archived:true"],
    ["project:acme/tool/1", "classic project"],
    ["team-review-requested-user:ana", "your own teams"],
    ["sort:author-date", "only commits"],
    ["sort:created,updated", "one sort"],
    ["stars:>10", "put it in quotes"],
  ])("%s is named, and nothing is listed", (term, reason) => {
    const { error, filter } = typed(`crash ${term}`);
    expect(error).toContain(`“${term}”`);
    expect(error).toContain(reason);
    expect(show(filter)).toBe("or()");
  });

  test("a backward range and an in: that leaves no text are refused", () => {
    expect(parse("comments:9..2").error).toContain("ends before it starts");
    expect(parse("crash in:title -in:title").error).toContain("nowhere to look for “crash”");
  });

  test("the limits are 1,000 characters and ten levels, with no cap on operators", () => {
    const nested = (levels) => `${"(".repeat(levels)}a${")".repeat(levels)}`;
    expect(parse(nested(10)).error).toBeNull();
    expect(parse(nested(11)).error).toContain("10 levels");
    expect(parse("a OR ".repeat(200)).filter.items).toHaveLength(200);
    expect(parse("a".repeat(1001)).error).toContain("1,000 characters");
  });
});

describe("properties", () => {
  const options = { seed: 7, numRuns: 2000 };
  const pieces = [
    ...FILTER_QUALIFIERS.map(({ key }) => `${key}:`),
    ..."in: sort: field. AND OR NOT ( ) （ - \" “ ” ' \\ , : .. * > <= @me @today # 0 2026 -01 T10:00".split(
      " ",
    ),
    ...Array(12).fill(" "),
  ];
  const anyText = fc.string({ unit: "binary", maxLength: 6 });
  const queries = fc
    .array(fc.oneof({ weight: 8, arbitrary: fc.constantFrom(...pieces) }, anyText), {
      maxLength: 25,
    })
    .map((parts) => parts.join(""));

  test("no text makes the parser or the suggestions throw", async () => {
    await fc.assert(
      fc.property(queries, fc.nat(), (query, seed) => {
        const caret = seed % (query.length + 1);
        expect(show(parseQuery(query, context, caret).filter)).not.toMatch(/\[NaN|NaN\]/);
        for (const taken of suggest(query, caret, context)) {
          expect(taken.caret).toBeLessThanOrEqual(taken.query.length);
        }
      }),
      options,
    );
  });

  test("any label survives being written into a query", async () => {
    await fc.assert(
      fc.property(queries, (name) => {
        fc.pre(name.trim() !== "");
        expect(show(parse(`(${qualifierText("label", name)}) a`).filter)).toBe(
          `and(label=${name} <a>)`,
        );
      }),
      options,
    );
  });
});

describe("editing", () => {
  test("narrowing keeps alternatives together and repeats nothing", () => {
    expect(narrowQuery("a OR b", "label:bug")).toBe("(a OR b) label:bug");
    expect(narrowQuery("a label:bug ", "label:bug")).toBe("a label:bug");
    expect(narrowQuery("org:acme", "repo:acme/tool")).toBe("(org:acme) repo:acme/tool");
    expect(narrowQuery('a OR "b c', "label:bug")).toBe('label:bug (a OR "b c');
    expect(narrowQuery("-(a b", "label:bug")).toBe("label:bug (-(a b");
    expect(narrowQuery("-(a label:bug)", "label:bug")).toBe("-(a label:bug) label:bug");
    expect(narrowQuery("", "label:bug")).toBe("label:bug");
  });

  test("a sort is taken out, and a phrase that looks like one is kept", () => {
    expect(withoutSort('a Sort:created "sort:x" sort:updated-asc')).toBe('a "sort:x"');
  });
});
