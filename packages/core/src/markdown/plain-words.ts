import type { Work } from "../scheduling/pacer";
import type { Block } from "./ast";
import { Parse } from "./document";

/** All of a text's blocks, with pauses. They are not remembered, so they push out none on screen. */
export function* blocksOf(text: string): Work<Block[]> {
  const parse = new Parse(text, "comment");
  for (parse.advance(); !parse.complete; parse.advance()) yield;
  return parse.blocks;
}

/**
 * A post as it reads, with a line for each paragraph, item, cell or line of code. Markdown's signs,
 * HTML's tags and comments, and the addresses behind links are gone. Folded words are kept.
 */
export function* plainWords(text: string): Work<string> {
  return wordsIn(yield* blocksOf(text));
}

export function wordsIn(blocks: Block[]): string {
  return blocks.flatMap((block) => block.text.replace(/^\n+|\n+$/g, "") || []).join("\n");
}

/** The words from `start` to `end` on one line, with no emoji cut in half. */
export function oneLine(words: string, start: number, end: number): string {
  const whole = (at: number) => ((words.charCodeAt(at) & 0xfc00) === 0xdc00 ? at + 1 : at);
  return words.slice(whole(start), whole(end)).replace(/\s+/g, " ").trim();
}
