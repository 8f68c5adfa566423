import { describe, expect, test } from "vitest";

import { parseMarkdown } from "../../src/markdown/document";
import { nodesOf, outline } from "./outline";

describe("Markdown", () => {
  test.each([
    ["## Title\ntext", "h2(Title) p(text)"],
    ["one\r\ntwo", "p(one\ntwo)"],
    ['"a" (c) -- ...', 'p("a" (c) -- ...)'],
    ["**a *b*** ~~c~~ ~d~ ~5 to ~6", "p(bold<a >italic<bold<b>> strike<c> strike<d> ~5 to ~6)"],
    ["~~a ~5 b~~", "p(strike<a ~5 b>)"],
    ["> - one", "quote(list(•(p(one))))"],
    ["3. a\n4. b", "list(3.(p(a)) 4.(p(b)))"],
    ["- a\n\n  b", "list(•(p(a) p(b)))"],
    ["- [ ] a\n- [X] b\n- [y] c", "list(☐(p(a)) ☑(p(b)) •(p([y] c)))"],
    ["> [!WARNING]\n> Careful", "warning(p(Careful))"],
    ["> [!OTHER]\n> x", "quote(p([!OTHER]\nx))"],
    ["a\n\n---", "p(a) rule()"],
    ["[a][r]\n\n[r]: /x", "p(a→/x)"],
    ["`host:key:port` :key:", "p(code<host:key:port> emoji<:key:>)"],
    [
      "```\na &amp; b <!-- keep -->\n```\na <!-- hide --> b",
      "code(a &amp; b <!-- keep -->) p(a b)",
    ],
    ["a|b\n-|-:\n1|2", "table(row(cell(p(a)) cell(p:right(b))) row(cell(p(1)) cell(p:right(2))))"],
    ["see ![a](x.png) here", "p(see) gallery(x.png) p(here)"],
    ["[![a](x.png)](/to)\n![b](y.png)", "gallery(x.png→/to y.png)"],
    ["CI ![ok](https://img.shields.io/a) runs", "p(CI img<https://img.shields.io/a> runs)"],
  ])("%j", (text, expected) => {
    expect(outline(text)).toBe(expected);
  });

  test("a README joins lines, and links neither references nor mentions", () => {
    expect(outline("one\ntwo #7 @ann :tada:", "readme")).toBe("p(one two #7 @ann emoji<:tada:>)");
  });

  test("plain text keeps its markup and its indentation", () => {
    expect(outline("# a\r\n  <b>#7", "plain")).toBe("p(verbatim<# a\n  <b>#7>)");
  });

  test("footnotes are numbered by first mention, link both ways, and none is lost", () => {
    const text = "[^a]: First\n[^b]: Second\n[^c]: Unused\n\nx[^b] y[^a]";
    expect(outline(text)).toBe(
      "p(xsup<[1]>→#fn-1 ysup<[2]>→#fn-2) " +
        "footnotes(1.(p(Second ↩︎→#fnref-1)) 2.(p(First ↩︎→#fnref-2)) 3.(p(Unused)))",
    );
    expect(parseMarkdown(text).map((block) => block.anchors)).toEqual([
      ["fnref-1", "fnref-2"],
      ["fn-1", "fn-2", "fn-3"],
    ]);
  });

  test("headings get the website's anchors", () => {
    const blocks = parseMarkdown(
      '# Set-up, step 1!\n# Über `a_b`\n# FAQ\n# FAQ\n<a name="X"></a>y',
    );
    expect(blocks.flatMap((block) => block.anchors)).toEqual([
      "set-up-step-1",
      "über-a_b",
      "faq",
      "faq-1",
      "x",
    ]);
  });
});

describe("addresses, references, mentions and emoji in prose", () => {
  test.each([
    ["(#7) GH-7 acme/tool#7.", "(reference<#7>) reference<GH-7> reference<acme/tool#7>."],
    ["C#7 #7a #0 high-5 a/b/c#7", "C#7 #7a #0 high-5 a/b/c#7"],
    ["@ann, @a-b/@c.", "mention<@ann>, mention<@a-b>/mention<@c>."],
    [`@types/node @${"z".repeat(40)}`, `@types/node @${"z".repeat(40)}`],
    ["ann@example.com.", "url<ann@example.com>."],
    ["git@example.com:a/b pkg@1.2.3", "git@example.com:a/b pkg@1.2.3"],
    ["www.example.com/a, README.md", "url<www.example.com/a>, README.md"],
    ["(https://example.com/a_(b)).", "(url<https://example.com/a_(b)>)."],
    ["https://example.com/__init__.py#7", "url<https://example.com/__init__.py#7>"],
    ["**https://example.com**", "bold<url<https://example.com>>"],
    ["见https://example.com，好", "见url<https://example.com>，好"],
    ["<https://example.com/a>", "url<https://example.com/a>"],
    ["[#7 @ann](/x)", "#7 @ann→/x"],
    [":+1::tada: 12:30:45 std::x::y", "emoji<:+1:>emoji<:tada:> 12:30:45 std::x::y"],
    [`ACK ${"1a".repeat(20)}.`, `ACK commit<${"1a".repeat(20)}>.`],
    ["<code>#7 :key:</code>", "code<#7 :key:>"],
  ])("%j", (text, expected) => {
    expect(outline(text)).toBe(`p(${expected})`);
  });
});

describe("HTML", () => {
  test.each([
    [
      "<details><summary>Log</summary>\n<p>\n\n```\nx\n```\n</p>\n</details>\n\nafter",
      "details(Log code(x)) p(after)",
    ],
    ["a <details><summary><b>S</b></summary>in</details> b", "p(a) details(bold<S> p(in)) p(b)"],
    ["<details>\n<summary>\n\n### S\n\n</summary>\n\nin", "details(S p(in))"],
    ["<details><summary>S\n\n- in", "details(S list(•(p(in))))"],
    ['<p>Press <kbd>Tab</kbd></p>\n<img src="x.png">', "p(Press key<Tab>) gallery(x.png)"],
    ["H<sub>2</sub>O<br>x<sup>2</sup>", "p(Hsub<2>O\nxsup<2>)"],
    ["<pre lang=c>\n a &lt;\n\n  <b>b</b> <T></pre>", "code( a <\n\n  b <T>)"],
    ["<ol start=2><li>a<li>b<ul><li>c</ol>", "list(2.(p(a)) 3.(p(b) list(•(p(c)))))"],
    [
      "<table>x<td>a<td>b<tr><td>c</table>",
      "p(x) table(row(cell(p(a)) cell(p(b))) row(cell(p(c)) cell()))",
    ],
    ["<table><tr><td>\n\n- a\n\n</td></tr></table>", "table(row(cell(list(•(p(a))))))"],
    [
      '<div align="center">\n\n# T\n\n<a href="/a"><img src="x"></a>\n</div>\n\nb',
      "h1:center(T) gallery:center(x→/a) p(b)",
    ],
    ['<picture>\n<source srcset="d">\n<img src="x">\n</picture>', "gallery(x)"],
    ['<video src="v.mp4"></video>', "p(Video→v.mp4)"],
    ["<!-- a\n\nb -->\nc", "p(c)"],
    ["a <b>b\n\nc", "p(a bold<b>) p(c)"],
    ["vector<char> and </Foo > <source>", "p(vector<char> and </Foo > <source>)"],
    ["<char>\n**b**", "p(<char>\nbold<b>)"],
    ["<?xml v?>", "p(<?xml v?>)"],
    ["<!-- never closed", "p(<!-- never closed)"],
    ['<div>a <img src="half', 'p(a <img src="half)'],
    ["<script>alert(1)</script>", "p(<script>alert(1)</script>)"],
    [
      "<p><style>a{}</style><iframe src=x></iframe>",
      "p(<style>a{}</style><iframe src=x></iframe>)",
    ],
    ["<constructor> <__proto__>", "p(<constructor> <bold<proto>>)"],
  ])("%j", (text, expected) => {
    expect(outline(text)).toBe(expected);
  });

  test("no attribute but the allowed ones reaches the tree", () => {
    const text = '<p style="evil" onclick="evil"><img src=x onerror=evil srcset=evil width=40px>';
    const [{ node }] = parseMarkdown(text);
    expect(node.pictures).toEqual([{ src: "x", alt: "", width: 40 }]);
    expect(JSON.stringify(node)).not.toContain("evil");
  });

  test("an emoji's shortcode does not widen its column", () => {
    const [{ node }] = parseMarkdown("|Done|\n|-|\n|:white_check_mark:|");
    expect(node.columns).toEqual([{ min: 4, max: 4 }]);
  });

  test("cells that span keep the columns aligned", () => {
    const text = "<table><tr><td rowspan=2>a<td colspan=2>b<tr><td>c<td>d</table>";
    const rows = nodesOf(parseMarkdown(text)).filter((node) => node.type === "row");
    expect(rows.map((row) => row.children.map((cell) => [cell.column, cell.columnSpan]))).toEqual([
      [
        [0, 1],
        [1, 2],
      ],
      [
        [0, 1],
        [1, 1],
        [2, 1],
      ],
    ]);
  });
});
