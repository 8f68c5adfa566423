import type { Alignment, Format, Picture } from "./ast";
import type { Attributes } from "./html";

const names = (list: string) => list.split(" ");
const formatted = (format: Format | null, list: string) =>
  names(list).map((name) => [name, format] as const);

/** The allowed inline tags. Those with no format only let their content through. */
export const INLINE_TAGS: ReadonlyMap<string, Format | null> = new Map([
  ...formatted("bold", "b strong mark"),
  ...formatted("italic", "i em var cite dfn"),
  ...formatted("strike", "s del strike"),
  ...formatted("underline", "u ins"),
  ...formatted("code", "code tt samp"),
  ...formatted("key", "kbd"),
  ...formatted("sub", "sub"),
  ...formatted("sup", "sup"),
  ...formatted("small", "small"),
  ...formatted(null, "a span font abbr q ruby rt rp picture themed-picture video g-emoji"),
]);

export const BLOCK_TAGS: ReadonlySet<string> = new Set([
  ...names("p div center section figure figcaption blockquote pre details summary"),
  ...names("h1 h2 h3 h4 h5 h6 ul ol li dl dt dd"),
  ...names("table caption colgroup thead tbody tfoot tr th td"),
]);

const VOID_TAGS: ReadonlySet<string> = new Set(names("br hr img wbr col"));

export const isAllowedTag = (name: string) =>
  INLINE_TAGS.has(name) || BLOCK_TAGS.has(name) || VOID_TAGS.has(name);

/** Tags whose end may be left out: each closes these open ones, looking no further than `within`. */
export const IMPLIED_ENDS: ReadonlyMap<string, { closes: string[]; within: string[] }> = new Map([
  ["li", { closes: ["li"], within: ["ul", "ol"] }],
  ["dt", { closes: ["dt", "dd"], within: ["dl"] }],
  ["dd", { closes: ["dt", "dd"], within: ["dl"] }],
  ["tr", { closes: ["tr"], within: ["table"] }],
  ["td", { closes: ["td", "th"], within: ["table"] }],
  ["th", { closes: ["td", "th"], within: ["table"] }],
]);

/** A count or a length in pixels. Percentages and nonsense give undefined. */
export function numberOf(attributes: Attributes, name: string): number | undefined {
  const digits = /^\s*(\d{1,9})(?:\.\d+)?(?:px)?\s*$/.exec(attributes.get(name) ?? "")?.[1];
  return digits === undefined ? undefined : Number(digits);
}

export function alignmentOf(attributes: Attributes): Alignment | undefined {
  const align = attributes.get("align")?.toLowerCase();
  return align === "left" || align === "center" || align === "right" ? align : undefined;
}

export function pictureOf(attributes: Attributes): Picture {
  return {
    src: attributes.get("src")?.trim() ?? "",
    alt: attributes.get("alt")?.trim() ?? "",
    width: numberOf(attributes, "width") || undefined,
    height: numberOf(attributes, "height") || undefined,
  };
}
