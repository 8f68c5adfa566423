import { Tokenizer } from "htmlparser2";

import { cutIntoParts } from "./cut";

const PART = 2_000;

export type Attributes = ReadonlyMap<string, string>;

export interface HtmlSink {
  /** Returns false to refuse the tag, which then shows as it was written. */
  openTag(name: string, attributes: Attributes): boolean;
  closeTag(name: string): boolean;
  text(text: string): void;
}

/**
 * Reads a fragment of HTML, whose elements may open or close in other fragments. Comments are
 * hidden. All else that is not an accepted tag stays visible: `<char>`, `<?xml?>`, half a tag.
 * It yields the length of each part that it has read.
 */
export function* readHtml(html: string, sink: HtmlSink): Generator<number, void> {
  let shownUpTo = 0;
  let name = "";
  let attributes = new Map<string, string>();
  let attribute = "";
  let value = "";

  const showUpTo = (end: number) => {
    if (end > shownUpTo) sink.text(html.slice(shownUpTo, end));
    shownUpTo = Math.max(shownUpTo, end);
  };
  const endMarkup = (end: number, accepted: boolean) => {
    if (accepted) shownUpTo = end;
    else showUpTo(end);
  };
  const endOpenTag = (last: number) => endMarkup(last + 1, sink.openTag(name, attributes));
  const showMarkup = (_start: number, last: number) => showUpTo(last + 1);

  const tokenizer = new Tokenizer(
    {},
    {
      ontext: (_start, end) => showUpTo(end),
      ontextentity(codePoint, end) {
        sink.text(String.fromCodePoint(codePoint));
        shownUpTo = end;
      },
      onopentagname(start, end) {
        name = html.slice(start, end).toLowerCase();
        attributes = new Map();
      },
      onattribname: (start, end) => (attribute = html.slice(start, end).toLowerCase()),
      onattribdata: (start, end) => (value += html.slice(start, end)),
      onattribentity: (codePoint) => (value += String.fromCodePoint(codePoint)),
      onattribend() {
        if (!attributes.has(attribute)) attributes.set(attribute, value);
        value = "";
      },
      onopentagend: endOpenTag,
      onselfclosingtag: endOpenTag,
      onclosetag(start, end) {
        const last = html.indexOf(">", end);
        if (last >= 0) endMarkup(last + 1, sink.closeTag(html.slice(start, end).toLowerCase()));
      },
      oncomment(_start, last) {
        endMarkup(last + 1, html.startsWith("<!--", shownUpTo) && html[last] === ">");
      },
      oncdata: showMarkup,
      ondeclaration: showMarkup,
      onprocessinginstruction: showMarkup,
      onend: () => showUpTo(html.length),
    },
  );
  for (const part of cutIntoParts(html, PART)) {
    tokenizer.write(part);
    yield part.length;
  }
  tokenizer.end();
}
