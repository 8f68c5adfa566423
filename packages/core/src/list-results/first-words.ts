import { blocksOf, oneLine, wordsIn } from "../markdown/plain-words";
import { runAtOnce } from "../scheduling/pacer";

const LENGTH = 160;
/** Enough to get past a template's instructions, and quick to parse. */
const MAX_PARSED = 3000;
const NOT_PROSE = ["heading", "quote", "code", "details"];

/** How a post begins, on one line: what its author says, unless it only has quotes or code. */
export function firstWords(markdown: string): string {
  const blocks = runAtOnce(blocksOf(markdown.slice(0, MAX_PARSED)));
  const prose = blocks.filter(({ node }) => !NOT_PROSE.includes(node.type));
  return oneLine(wordsIn(prose).trim() || wordsIn(blocks), 0, LENGTH);
}
