const FENCE = /^[\s>]*(?:(?:[-*+]|\d+[.)]) +)?(`{3,}(?=[^`]*$)|~{3,})(.*)/;
const INDENTED = /^(?: {4}|\t)/;
const LIST_ITEM = /^\s*(?:[-*+]|\d+[.)])\s/;
const INLINE_CODE =
  /(?<!`)(`+)(?!`)(?:[^\n]|\n(?!\s*\n))*?(?<!`)\1(?!`)|<!--[^]*?(?:-->|$)|<(pre|code)[\s>][^]*?(?:<\/\2>|$)/gi;
/**
 * Not inside an e-mail address or a path, and not the start of a host's name. The login of an
 * account that an enterprise manages ends in `_` and its short code.
 */
const MENTION =
  /@(?<![a-z\d/@]@|[a-z\d]_@)([a-z\d][a-z\d-]{0,38}(?:_[a-z\d]+)?(?:\/[a-z\d][\w-]*)?)(?![a-z\d/-]|[._][a-z\d])/gi;

/** The logins and `ORG/TEAM` names that Markdown mentions outside code, as written. */
export function findMentions(markdown: string): string[] {
  if (!markdown.includes("@")) return [];
  const prose = withoutCodeBlocks(markdown).replace(INLINE_CODE, " ");
  return (prose.match(MENTION) ?? []).map((mention) => mention.slice(1));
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
