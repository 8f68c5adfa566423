import { existsSync } from "node:fs";
import { join } from "node:path";

import { parseMarkdown } from "@issue-client/core/markdown/document";
import { generateRepos } from "@issue-client/stand-in/generate/repos";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { fireEvent, render, screen } from "@testing-library/react-native";
import MarkdownIt from "markdown-it";
import { View } from "react-native";

import { Markdown } from "@/components/markdown/markdown";
import { MarkdownBlock } from "@/components/markdown/markdown-block";
import { openExternal, openIssue, searchFor } from "@/lib/navigation";
import { SessionContext } from "@/state/session";

import { signIn } from "./support/app";

jest.mock("@/lib/navigation");
// Colours arrive at any time after a render; the core's and the browser's tests cover them.
jest.mock("@issue-client/core/markdown/colors", () => ({ colorsOf: async () => [] }));

const REAL_DATA = join(__dirname, "../../../../shared/data/gui.json");
const SCOPE = { repoId: 1, issueNumber: 1 };

let wrapper;

beforeEach(async () => {
  const { session } = await signIn({ repos: [{ name: "acme/tool", issues: 7 }] });
  const queries = new QueryClient();
  wrapper = ({ children }) => (
    <SessionContext value={session}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </SessionContext>
  );
  jest.clearAllMocks();
});

const show = (text, props = {}) =>
  render(<Markdown text={text} scope={SCOPE} {...props} />, { wrapper });

test("every form of reference opens a cached issue, and an uncached one is text", async () => {
  await show("(#7) GH-7 ACME/tool#7 https://github.com/acme/tool/issues/7 #8 other/tool#7");
  const links = screen.getAllByRole("link");
  for (const link of links) await fireEvent.press(link);
  expect(openIssue.mock.calls.map(([issue]) => issue)).toEqual(
    Array(4).fill({ repoName: "acme/tool", number: 7 }),
  );
  expect(links).toHaveLength(4);
});

test("a mention filters by author, an uncached URL opens outside, and a script is no link", async () => {
  await show("@ann https://github.com/acme/tool/issues/8 [run](javascript:alert(1))");
  for (const link of screen.getAllByRole("link")) await fireEvent.press(link);
  expect(searchFor.mock.calls).toEqual([["author:ann"]]);
  expect(openExternal.mock.calls).toEqual([["https://github.com/acme/tool/issues/8"]]);
});

test("details open to their code, stay open when mounted again, and open for a match", async () => {
  const text = "<details><summary>Log</summary>\n\n```\nsegfault here\n```\n</details>";
  const first = await show(text);
  expect(screen.queryByText(/segfault/)).toBeNull();
  await fireEvent.press(screen.getByRole("button", { name: "Log" }));
  await first.unmount();
  const second = await show(text);
  expect(screen.getByText("segfault here")).toBeOnTheScreen();
  await second.unmount();

  await show(text, { scope: { ...SCOPE, post: "issuecomment-5", terms: ["SEGFAULT"] } });
  expect(screen.getByTestId("match")).toHaveTextContent("segfault");
});

test("a phrase is marked across formats", async () => {
  await show("one **two** three", { scope: { ...SCOPE, terms: ["ne tw"] } });
  expect(screen.getAllByTestId("match").map((part) => part.children.join(""))).toEqual([
    "ne ",
    "tw",
  ]);
});

describe("texts render without losing words", () => {
  const wordsOf = (text) => text.toLowerCase().match(/[a-z]{3,}/g) ?? [];
  const textOf = (node) => (typeof node === "string" ? node : node.children.map(textOf).join(""));
  const stock = new MarkdownIt({ html: true });

  /** What a browser shows of the stock parser's HTML, less what we shorten or draw. */
  const visibleWords = (text) =>
    wordsOf(
      stock
        .render(text)
        .replace(/<!--[^]*?-->|<\/?[a-z][^>]*>|&#?\w+;/gi, " ")
        .replace(
          /https?:\/\/(www\.)?github\.com\S+|\b[\da-f]{40}\b|:(?!https?:)[\w+-]+:|\[\^\w+\]/g,
          " ",
        ),
    );

  async function lostWords(texts) {
    // Every fold holds one of these, and so is open.
    const terms = Array.from("aeiou");
    const lost = [];
    for (let at = 0; at < texts.length; at += 50) {
      const batch = texts.slice(at, at + 50);
      const view = await render(
        batch.map((text, index) => (
          <View key={index} testID="text">
            {parseMarkdown(text).map((block) => (
              <MarkdownBlock
                key={block.key}
                block={block}
                scope={/<details|@.*\.|this email/.test(text) ? { ...SCOPE, terms } : SCOPE}
              />
            ))}
          </View>
        )),
        { wrapper },
      );
      screen.getAllByTestId("text").forEach((node, index) => {
        const shown = textOf(node).toLowerCase();
        lost.push(...visibleWords(batch[index]).filter((word) => !shown.includes(word)));
      });
      await view.unmount();
    }
    return lost;
  }

  test("generated ones", async () => {
    const issues = generateRepos({ issues: 60 }).flatMap((repo) => repo.issues);
    const texts = issues
      .flatMap((issue) => [issue, ...issue.comments])
      .map(({ body }) => body ?? "");
    expect(texts.length).toBeGreaterThan(100);
    expect(await lostWords(texts)).toEqual([]);
  });

  (existsSync(REAL_DATA) ? describe : describe.skip)("where the real issues are at hand", () => {
    test("real ones", async () => {
      const { issues, comments } = require(REAL_DATA);
      expect(await lostWords([...issues, ...comments].map(({ body }) => body ?? ""))).toEqual([]);
    }, 600_000);
  });
});
