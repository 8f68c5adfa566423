import { existsSync, readFileSync } from "node:fs";

import { describe, expect, test } from "vitest";

import { splitMailReply } from "../../src/markdown/mail";
import { outline } from "./outline";

const FOOTER =
  "—\nReply to this email directly, view it on GitHub\nhttps://github.com/a/b/issues/1";
const quoted = (text) => text.replace(/^/gm, "> ");
const MAIL = quoted(`Which version?\n\n${FOOTER}`);

test.each([
  ["in English, wrapped", `On Fri, 6 Feb 2026 at 17:02, Ann ***@***.***>\nwrote:\n\n${MAIL}`],
  ["in German", `Am 06.02.2026 um 17:02 schrieb Ann:\n${MAIL}`],
  ["in Chinese", `Ann ***@***.***> 于2026年2月6日周五 17:02写道：\n\n${MAIL}`],
  ["with the sender quoted too", `> Le 6 févr. 2026 à 17:02, Ann a écrit :\n>\n${MAIL}`],
  ["with headers", `Von: Ann <ann@example.com>\nAn: a/b\nBetreff: Re: Hang\n\nWhich?\n\n${FOOTER}`],
  ["under a rule", `------ 原始邮件 ------\n发件人: Ann\n\nWhich?\n\n${FOOTER}`],
  ["without a footer", "On 6 Feb 2026 17:02, Ann <ann@example.com> wrote:\n> Which version?"],
  ["that is only the footer", FOOTER],
])("a quoted mail %s is folded", (_, mail) => {
  const reply = splitMailReply(`The one of 2025\n${mail}`.replaceAll("\n", "\r\n"));
  expect(reply).toEqual({ before: "The one of 2025", quoted: mail, after: "" });
});

test("what is written under the mail shows", () => {
  const text = `On 6 Feb 2026, Ann wrote:\n${MAIL}\n\nVersion **2**.`;
  expect(outline(text)).toMatch(/^mail\(p\(On 6 Feb[^]*\) p\(Version bold<2>\.\)$/);
});

test("quotes that are answered one by one stay, and only the footer goes", () => {
  const before = "On 6 Feb 2026, Ann <ann@example.com> wrote:\n> Which?\n\nTwo.\n\n> Sure?";
  expect(splitMailReply(`${before}\n${quoted(FOOTER)}`).before).toBe(before);
});

test.each([
  "Agreed.\n\n> Mail ann@example.com about it",
  "As Ann wrote in 2024:\n> Mail ann@example.com about it",
  "On 6 Feb 2026, Ann <ann@example.com> wrote:\n> Which?\n\nVersion 2.",
  "The log:\n\nAuthor: Ann <ann@example.com>\nDate: Fri Feb 6 2026\nSubject: Fix\n\n> note",
  "It says “Reply to this email directly” twice.",
  `Our mails end in\n\`\`\`\n${FOOTER}\n\`\`\``,
  `On 6 Feb 2026, Ann wrote:\n${MAIL}`,
])("%j is not folded", (text) => {
  expect(splitMailReply(text)).toBeUndefined();
});

const REAL = ["gui", "duplicates"].map(
  (name) => new URL(`../../../../../shared/data/${name}.json`, import.meta.url),
);

describe.skipIf(!REAL.every(existsSync))("where the real posts are at hand", () => {
  test("nearly every mail is folded, and nothing else is", () => {
    const posts = REAL.map((file) => JSON.parse(readFileSync(file, "utf8")))
      .flatMap((dump) => [dump.issues, dump.comments, dump.reviews, dump.review_comments].flat())
      .map((post) => post?.body ?? "");
    const mails = posts.filter((post) => post.includes("Reply to this email directly"));
    expect(mails.filter(splitMailReply).length / mails.length).toBeGreaterThan(0.99);

    const folded = posts.flatMap((post) => splitMailReply(post)?.quoted ?? []);
    const isMail = (text) => /Reply to this|You are receiving|^.*@.*wrote:/.test(text);
    expect(folded.filter((text) => !isMail(text))).toEqual([]);
  });
});
