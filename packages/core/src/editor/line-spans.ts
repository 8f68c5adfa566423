import { inlineSpans, type Span } from "./inline-spans";

/** The opening marks of the code fence that a line is in, after `>` if it is quoted; else "". */
export type Fence = string;

/** The rest of a longer line stays plain, which bounds the work of one keystroke. */
export const LINE_HIGHLIGHT_LIMIT = 3000;

const CONTAINER = /^[ \t]*(?:(>)|(?:[-*+]|\d{1,9}[.)])[ \t](?:\[[ xX]\][ \t])?)/;
const FENCE_OPENING = /^\s*(`{3,}(?=[^`]*$)|~{3,})/;
const FENCE_CLOSING = /^\s*(`{3,}|~{3,})\s*$/;
const HEADING = /^ {0,3}#{1,6}(?:\s|$)/;

function codeLine(line: string, marks: string, fence: Fence) {
  const content = marks === fence ? line : line.replace(/^[\s>]+/, "");
  const closes = FENCE_CLOSING.exec(content)?.[1]?.startsWith(marks);
  return { spans: [{ kind: "code", text: line } satisfies Span], fence: closes ? "" : fence };
}

/** The spans of one line, its line break included, and the fence that is open after it. */
export function lineSpans(line: string, fence: Fence): { spans: Span[]; fence: Fence } {
  if (fence.startsWith(">")) {
    if (line.trimStart().startsWith(">")) return codeLine(line, fence.slice(1), fence);
  } else if (fence) return codeLine(line, fence, fence);

  const spans: Span[] = [];
  const overflow = line.slice(LINE_HIGHLIGHT_LIMIT);
  let rest = line.slice(0, LINE_HIGHLIGHT_LIMIT);
  let quoted = false;
  for (let match = CONTAINER.exec(rest); match; match = CONTAINER.exec(rest)) {
    quoted ||= match[1] !== undefined;
    spans.push({ kind: match[1] ? "quote" : "list", text: match[0] });
    rest = rest.slice(match[0].length);
  }

  const marks = FENCE_OPENING.exec(rest)?.[1];
  if (marks) {
    spans.push({ kind: "code", text: rest + overflow });
    return { spans, fence: quoted ? `>${marks}` : marks };
  }
  const base = HEADING.test(rest) ? "heading" : quoted ? "quote" : "plain";
  spans.push(...inlineSpans(rest, base), { kind: base, text: overflow });
  return { spans, fence: "" };
}
