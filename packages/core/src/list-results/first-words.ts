import { openDocument } from "../markdown/document";

const MAX_LENGTH = 140;
/** Enough to get past a template's instructions, and quick to parse. */
const MAX_PARSED = 3000;
const NOT_PROSE = ["heading", "quote", "code", "details"];

/** How a post begins, on one line: what its author says, unless it only has quotes or code. */
export function firstWords(markdown: string): string {
  const { blocks } = openDocument(markdown.slice(0, MAX_PARSED));
  const prose = blocks.filter(
    ({ node, text }) => !NOT_PROSE.includes(node.type) && text.trim() !== "",
  );
  const text = (prose.length > 0 ? prose : blocks).map((block) => block.text).join(" ");
  const line = text.replace(/[\s\ufffc]+/g, " ").trim();
  // By characters, so that no emoji is cut in half.
  return Array.from(line.slice(0, 2 * MAX_LENGTH))
    .slice(0, MAX_LENGTH)
    .join("");
}
