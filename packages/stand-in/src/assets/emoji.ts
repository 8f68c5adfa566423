import { gemoji } from "gemoji";

import { svg } from "./svg";

/** GitHub has a few emoji that Unicode lacks. */
export const CUSTOM_EMOJI = ["shipit", "octocat", "bowtie"];

/** As on GitHub, a file's name leaves out joiners and variation selectors. */
const fileOf = (emoji: string) =>
  Array.from(emoji, (character) => character.codePointAt(0)!.toString(16).padStart(4, "0"))
    .filter((code) => code !== "200d" && code !== "fe0f")
    .join("-");

const GLYPHS = new Map(gemoji.map(({ emoji }) => [fileOf(emoji), emoji]));

const FILES = [
  ...gemoji.flatMap(({ emoji, names }) => names.map((name) => [name, `unicode/${fileOf(emoji)}`])),
  ...CUSTOM_EMOJI.map((name) => [name, name]),
];

export function emojiUrls(assets: string): Record<string, string> {
  return Object.fromEntries(FILES.map(([name, file]) => [name, `${assets}/emoji/${file}.svg`]));
}

export function unicodeEmojiImage(file: string): string | undefined {
  const glyph = GLYPHS.get(file);
  return (
    glyph && svg(64, 64, `<text x="32" y="50" font-size="51" text-anchor="middle">${glyph}</text>`)
  );
}
