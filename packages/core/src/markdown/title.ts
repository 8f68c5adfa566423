export interface TitlePart {
  text: string;
  /** Where `text` starts in the plain title. */
  offset: number;
  isCode: boolean;
}

/** As in Markdown, a run of backticks opens a span that only a run of the same length closes. */
const CODE_SPAN = /(^|[^`])(`+)([^`]|[^`].*?[^`])\2(?!`)/g;

/** A title's code spans, without their backticks. Nothing else in a title is Markdown. */
export function titleParts(title: string): TitlePart[] {
  const parts: TitlePart[] = [];
  let at = 0;
  let offset = 0;
  const addUpTo = (end: number, isCode: boolean) => {
    if (end > at) parts.push({ text: title.slice(at, end), offset, isCode });
    offset += end - at;
  };
  for (const span of title.includes("`") ? title.matchAll(CODE_SPAN) : []) {
    const [whole, before = "", ticks = "", code = ""] = span;
    const padding = /^ .*\S.* $/.test(code) ? 1 : 0;
    const end = span.index + whole.length;
    addUpTo(span.index + before.length, false);
    at = span.index + before.length + ticks.length + padding;
    addUpTo(end - ticks.length - padding, true);
    at = end;
  }
  addUpTo(title.length, false);
  return parts;
}

/** The words that a title shows: for finding matches, and where only a string will do. */
export function plainTitle(title: string): string {
  return titleParts(title)
    .map(({ text }) => text)
    .join("");
}
