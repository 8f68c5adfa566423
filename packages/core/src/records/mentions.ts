import { MENTION } from "../text/mention";

const FENCE = /^[\s>]*(?:(?:[-*+]|\d+[.)]) +)?(`{3,}(?=[^`]*$)|~{3,})(.*)/;
const INDENTED = /^(?: {4}|\t)/;
const LIST_ITEM = /^\s*(?:[-*+]|\d+[.)])\s/;
const CODE_SIGNS = ["`", "~~~", "<", "    ", "\t"];
const CODE_START = /`+|<!--[^]*?(?:-->|$)|<(pre|code)[\s>][^]*?(?:<\/\1>|$)/gi;
const MENTION_HERE = new RegExp(MENTION, "y");

/** The logins and `ORG/TEAM` names that Markdown mentions outside code, as written. */
export function findMentions(markdown: string): string[] {
  if (!markdown.includes("@")) return [];
  const mayHaveCode = CODE_SIGNS.some((sign) => markdown.includes(sign));
  const prose = mayHaveCode ? withoutInlineCode(withoutCodeBlocks(markdown)) : markdown;
  const mentions: string[] = [];
  // On Hermes, `indexOf` finds the signs many times faster than the pattern would.
  for (let at = prose.indexOf("@"); at >= 0; at = prose.indexOf("@", at + 1)) {
    MENTION_HERE.lastIndex = at;
    if (MENTION_HERE.test(prose)) mentions.push(prose.slice(at + 1, MENTION_HERE.lastIndex));
  }
  return mentions;
}

function withoutInlineCode(text: string): string {
  if (!text.includes("`") && !text.includes("<")) return text;
  const spanEnds = codeSpanEnds(text);
  const prose: string[] = [];
  let from = 0;
  for (let code; (code = CODE_START.exec(text));) {
    const end = code[0].startsWith("`") ? spanEnds.get(code.index) : CODE_START.lastIndex;
    if (end === undefined) continue;
    prose.push(text.slice(from, code.index));
    from = CODE_START.lastIndex = end;
  }
  return [...prose, text.slice(from)].join(" ");
}

/** Maps the start of each run of backticks to the end of the run that would close its code span. */
function codeSpanEnds(text: string): Map<number, number> {
  const ends = new Map<number, number>();
  const startsByRun = new Map<string, number>();
  for (const { 0: run, index } of text.includes("`") ? text.matchAll(/`+|\n\n/g) : []) {
    if (run === "\n\n") startsByRun.clear();
    else {
      const start = startsByRun.get(run);
      if (start !== undefined) ends.set(start, index + run.length);
      startsByRun.set(run, index);
    }
  }
  return ends;
}

function withoutCodeBlocks(markdown: string): string {
  let fence: string | undefined;
  let inParagraph = false;
  let inList = false;

  function isProse(line: string): boolean {
    const [, marks, rest] = FENCE.exec(line) ?? [];
    if (fence !== undefined) {
      if (marks?.startsWith(fence) && rest?.trim() === "") fence = undefined;
      return false;
    }
    fence = marks;
    const indented = INDENTED.test(line);
    if (marks || line.trim() === "" || (indented && !inParagraph && !inList)) return false;
    inList = LIST_ITEM.test(line) || (inList && (inParagraph || /^\s/.test(line)));
    return true;
  }

  return markdown
    .split("\n")
    .map((line) => {
      inParagraph = isProse(line);
      return inParagraph ? line : "";
    })
    .join("\n");
}
