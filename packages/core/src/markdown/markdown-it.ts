import MarkdownIt, { type Delimiter, type StateInline } from "markdown-it";
// @ts-expect-error The plugin ships no types.
import footnotes from "markdown-it-footnote";

import { schemeStart, urlEnd } from "./entities";
import { NESTING_LIMIT } from "./limits";

/** A marker of its own, so that `~` never pairs with `~~`. */
const SINGLE_TILDE = -0x7e;

/** Takes a bare address as text in one piece, so that its `_` and `*` start no emphasis. */
function bareUrl(state: StateInline, silent: boolean): boolean {
  if (silent || state.linkLevel > 0 || schemeStart(state.src, state.pos) < 0) return false;
  const end = Math.min(urlEnd(state.src, state.pos + 3), state.posMax);
  state.pending += state.src.slice(state.pos, end);
  state.pos = end;
  return true;
}

/** GitHub strikes through `~this~` as well. */
function singleTilde(state: StateInline, silent: boolean): boolean {
  if (silent || state.src[state.pos] !== "~") return false;
  const { can_open: open, can_close: close } = state.scanDelims(state.pos++, true);
  state.push("text", "", 0).content = "~";
  const token = state.tokens.length - 1;
  state.delimiters.push({ marker: SINGLE_TILDE, length: 0, token, end: -1, open, close });
  return true;
}

function pairSingleTildes(state: StateInline): void {
  const pair = (delimiters: Delimiter[]) => {
    for (const { marker, token, end } of delimiters) {
      if (marker !== SINGLE_TILDE || end < 0) continue;
      Object.assign(state.tokens[token]!, { type: "s_open", tag: "s", nesting: 1 });
      const closer = state.tokens[delimiters[end]!.token]!;
      Object.assign(closer, { type: "s_close", tag: "s", nesting: -1 });
    }
  };
  pair(state.delimiters);
  for (const meta of state.tokens_meta) pair(meta?.delimiters ?? []);
}

/** GitHub's dialect. Its block and inline parsers are called apart, each as far as is needed. */
export const markdownIt = new MarkdownIt({ html: true, maxNesting: NESTING_LIMIT + 4 })
  .use(footnotes)
  .disable(["linkify", "footnote_inline"]);

markdownIt.inline.ruler.after("text", "bare_url", bareUrl);
markdownIt.inline.ruler.after("strikethrough", "single_tilde", singleTilde);
markdownIt.inline.ruler2.after("strikethrough", "single_tilde", pairSingleTildes);
// Addresses stay as written. They are resolved and checked when shown, as those of HTML are.
markdownIt.validateLink = () => true;
markdownIt.normalizeLink = (url) => url;
markdownIt.normalizeLinkText = (url) => url;
