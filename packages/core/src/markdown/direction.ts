import type { Node } from "./ast";

/** Hebrew, Arabic and their neighbours. */
const RIGHT_TO_LEFT = /[\u05d0-\u08c9\ufb1d-\ufdff\ufe70-\ufefc]/;
const LETTER = /[a-z\u00c0-\u08c9\u0904-\u1ffc\u3041-\ud7ff\ufb1d-\ufdff\ufe70-\ufefc]/i;

/**
 * As in a browser, an element's first letter decides. Logins, addresses and code are passed over,
 * since they are Latin in every language. Undefined if it has no letter.
 */
export function readsRightToLeft(node: Node): boolean | undefined {
  for (const { text, entity, formats } of "spans" in node ? node.spans : []) {
    const letter = entity || formats.includes("code") ? null : LETTER.exec(text);
    if (letter) return RIGHT_TO_LEFT.test(letter[0]);
  }
  return node.children.find(({ rtl }) => rtl !== undefined)?.rtl;
}
