import type { Block } from "./ast";

/** ASCII and general punctuation, symbols and emoji, which GitHub leaves out of an anchor. */
const NOT_IN_ANCHOR =
  /[!-,./:-@[-^`{-~\u00a0-\u00bf\u2000-\u2bff\u3000-\u3004\ud83c-\ud83e\uff01-\uff0f\udc00-\udfff\uff1a-\uff20]/g;

/** The one spelling by which a link and its target find each other. */
export function anchorName(written: string): string {
  return written.toLowerCase().replace(/^user-content-/, "");
}

/**
 * Names the headings of one text in order, and numbers those that repeat. As on the website, the
 * space before a badge leaves a hyphen.
 */
export function headingAnchors(): (title: string) => string {
  const usesOf = new Map<string, number>();
  return (title) => {
    const name = title.toLowerCase().replace(NOT_IN_ANCHOR, "").replace(/\s/g, "-");
    const uses = usesOf.get(name) ?? 0;
    usesOf.set(name, uses + 1);
    return uses === 0 ? name : `${name}-${uses}`;
  };
}

const TOP = ["", "top", "readme"];
/** Writers often leave out the hyphen that a badge or an emoji puts at the end of a name. */
const bare = (name: string) => name.replace(/^-+|-+$/g, "");

/** The block that an in-page link leads to. A target inside a closed fold leads to that fold. */
export function anchorTarget(
  blocks: Block[],
  name: string,
  isShown: (block: Block) => boolean,
): Block | undefined {
  const exact = blocks.findIndex(({ anchors }) => anchors.includes(name));
  const isAlike = (anchor: string) => name !== "" && bare(anchor) === bare(name);
  const target = exact >= 0 ? exact : blocks.findIndex(({ anchors }) => anchors.some(isAlike));
  if (target < 0) return TOP.includes(name) ? blocks[0] : undefined;
  return blocks.slice(0, target + 1).findLast(isShown);
}
