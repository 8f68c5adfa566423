const MAX_LENGTH = 140;
/** More than enough to hold a line of prose, and quick to go through. */
const MAX_READ = 4000;

const LEFT_OUT = /<!--[^]*?(?:-->|$)|^ *(```|~~~)[^]*?(?:^ *\1|(?![^]))|^ *>.*|^ *#{1,6} .*/gm;
const PICTURE = /!\[[^\]]*\]\([^)]*\)|<img\b[^>]*>/gi;
const LINK = /\[([^\]]*)\]\([^)]*\)/g;
const TAG = /<\/?(?:a|b|br|code|details|div|i|kbd|p|sub|summary|sup)\b[^>]*>/gi;
const SIGNS = /^ *(?:[-*+] (?:\[.\] )?|[-*_]{3,} *$)|`|\*\*|~~/gm;

/** How a post begins, on one line: what its author says, without quotes, code blocks and headings. */
export function firstWords(markdown: string): string {
  const start = markdown.slice(0, MAX_READ);
  return (
    plain(start.replace(LEFT_OUT, "")) || plain(start.replace(/<!--[^]*?(?:-->|$)|^ *[>#]+/gm, ""))
  );
}

function plain(markdown: string): string {
  const words = markdown.replace(PICTURE, " (image) ").replace(LINK, "$1").replace(TAG, " ");
  const line = words.replace(SIGNS, "").replace(/\s+/g, " ").trim();
  return Array.from(line.slice(0, 2 * MAX_LENGTH))
    .slice(0, MAX_LENGTH)
    .join("");
}
