import type { Env, Token } from "markdown-it";

import { ALERT_KINDS, type Flavor, type NodeContent } from "./ast";
import { cutIntoParts } from "./cut";
import { readHtml } from "./html";
import { INLINE_LIMIT } from "./limits";
import { markdownIt } from "./markdown-it";
import { structureOf } from "./structure";
import { isAllowedTag } from "./tags";
import type { TreeBuilder } from "./tree";

interface Environment extends Env {
  /** Filled by the footnote plugin, in the order in which notes are first referred to. */
  footnotes?: { list?: { label: string }[] };
}

interface Reading {
  tree: TreeBuilder;
  flavor: Flavor;
  env: Environment;
  notes: Map<string, Token[]>;
}

/** Each step yields how many characters it took in, so that the caller can pause. */
type Steps = Generator<number, void>;

const TOKEN_COST = 10;
const FINDING_COST = 3;
const ALERT = /^\[!(\w+)\][ \t]*(?:\n|$)/;
const TASK = /^\[([ xX])\](?:\s+|$)/;

function altText(tokens: Token[] | null): string {
  return (tokens ?? []).map((token) => token.content).join("");
}

function readInlineToken(token: Token, { tree, flavor }: Reading): void {
  const { run } = tree;
  const href = String(token.attrGet("href"));
  switch (token.type) {
    case "softbreak":
      return flavor === "comment" ? tree.lineBreak() : tree.text("\n");
    case "hardbreak":
      return tree.lineBreak();
    case "code_inline":
      return run.literal(token.content, "code");
    case "html_inline":
      return void Array.from(readHtml(token.content, tree));
    case "image":
      return run.picture({ src: String(token.attrGet("src")), alt: altText(token.children) });
    case "link_open":
      // An address in angle brackets is then found like a bare one, and shortened like one.
      if (token.markup === "autolink" && /^https?:\/\/\S*[\w/]$/.test(href)) return run.open("a");
      return run.open("a", href);
    case "footnote_ref": {
      const { id, subId } = token.meta as { id: number; subId: number };
      if (subId === 0) tree.anchor(`fnref-${id + 1}`);
      run.open("a", `#fn-${id + 1}`);
      run.literal(`[${id + 1}]`, "sup");
      return run.close("a");
    }
    default:
      if (token.nesting === 0) tree.text(token.content);
      // Emphasis can nest without limit, and looks the same from the second level on.
      else if (token.level > 8 && token.tag !== "a") return;
      else if (token.nesting > 0) run.open(token.tag);
      else run.close(token.tag);
  }
}

function* readInline(source: string, reading: Reading): Steps {
  const { run } = reading.tree;
  const { depth } = run;
  for (const part of cutIntoParts(source, INLINE_LIMIT)) {
    const tokens: Token[] = [];
    markdownIt.inline.parse(part, markdownIt, reading.env, tokens);
    for (const token of tokens) readInlineToken(token, reading);
    yield part.length;
  }
  run.closeDownTo(depth);
}

/** A line that starts with something like `<char>` is prose, although CommonMark calls it HTML. */
function* readHtmlBlock(html: string, reading: Reading): Steps {
  const name = /^\s*<(?:\/?([a-z][\w-]*)|!--)/i.exec(html);
  if (
    name &&
    (name[1] === undefined || isAllowedTag(name[1].toLowerCase()) || name[1] === "source")
  ) {
    yield* readHtml(html, reading.tree);
  } else {
    yield* readInline(html, reading);
  }
  reading.tree.endParagraph();
}

/** Reads the `[!NOTE]` that opens an alert or the `[x]` that opens a task, and takes it off. */
function takePrefix(container: Token, paragraph: Token, inline: Token): NodeContent | undefined {
  if (paragraph.type !== "paragraph_open") return;
  const isQuote = container.tag === "blockquote";
  const match = (isQuote ? ALERT : TASK).exec(inline.content);
  const word = match?.[1]!.toLowerCase();
  const alert = ALERT_KINDS.find((kind) => kind === word);
  if (!match || (isQuote && !alert)) return;
  inline.content = inline.content.slice(match[0].length);
  if (isQuote) return { type: "quote", alert };
  return { type: "item", marker: { kind: "task", done: word === "x" } };
}

function openElement(tokens: Token[], at: number, tree: TreeBuilder): void {
  const token = tokens[at]!;
  const attributes = new Map<string, string>();
  for (const [name, value] of token.attrs ?? []) {
    if (name === "style") attributes.set("align", String(value).replace("text-align:", ""));
    else attributes.set(name, String(value));
  }
  const hasPrefix = token.tag === "blockquote" || token.tag === "li";
  const content = hasPrefix ? takePrefix(token, tokens[at + 1]!, tokens[at + 2]!) : undefined;
  tree.open(token.tag, attributes, content);
}

/** Sets a footnote's text aside for the end, and returns the index of its last token. */
function setNoteAside(tokens: Token[], start: number, { notes }: Reading): number {
  const { level, meta } = tokens[start]!;
  let end = start + 1;
  while (tokens[end]!.level > level) end++;
  const { label } = meta as { label: string };
  const note = notes.get(label) ?? [];
  for (let at = start + 1; at < end; at++) note.push(tokens[at]!);
  notes.set(label, note);
  return end;
}

function* readBlocks(tokens: Token[], reading: Reading): Steps {
  const { tree } = reading;
  for (let at = 0; at < tokens.length; at++) {
    const token = tokens[at]!;
    switch (token.type) {
      case "inline":
        yield* readInline(token.content, reading);
        break;
      case "html_block":
        yield* readHtmlBlock(token.content, reading);
        break;
      case "paragraph_open":
      case "paragraph_close":
        tree.close("p");
        break;
      case "fence":
      case "code_block":
        tree.code(token.content, token.info.trim().split(/[\s,{]/, 1)[0]!);
        break;
      case "hr":
        tree.leaf({ type: "rule" });
        break;
      case "plain":
        tree.run.literal(token.content, "verbatim");
        tree.lineBreak();
        break;
      case "footnote_reference_open":
        at = setNoteAside(tokens, at, reading);
        break;
      default:
        if (token.nesting > 0) openElement(tokens, at, tree);
        else tree.close(token.tag);
        yield TOKEN_COST;
    }
  }
}

/** Notes come in the order of their first mention, and those never mentioned come last. */
function* readNotes(reading: Reading): Steps {
  const { tree, notes, env } = reading;
  tree.closeAll();
  tree.run.closeDownTo(0);
  tree.open("section", undefined, { type: "footnotes" });
  for (let number = 1; notes.size > 0; number++) {
    const mentioned = env.footnotes?.list?.[number - 1]?.label;
    const label = mentioned ?? notes.keys().next().value!;
    const tokens = notes.get(label) ?? [];
    notes.delete(label);
    const last = tokens[tokens.length - 2];
    if (mentioned && last?.type === "inline") last.content += ` [↩\ufe0e](#fnref-${number})`;
    tree.open("li", undefined, { type: "item", marker: { kind: "number", number } });
    tree.anchor(`fn-${number}`);
    yield* readBlocks(tokens, reading);
    tree.close("li");
  }
}

export function* readMarkdown(source: string, flavor: Flavor, tree: TreeBuilder): Steps {
  // The budget bounds how much a few long link definitions can be multiplied.
  const env: Environment = { referenceBudget: Math.max(100_000, source.length) };
  const reading: Reading = { tree, flavor, env, notes: new Map() };
  // A definition gives meaning to the text above it, which then has to wait until all is found.
  const mayDefine = source.includes("]:");
  const waiting: Token[][] = [];
  for (const tokens of structureOf(source, env)) {
    yield tokens.length * FINDING_COST;
    if (mayDefine) waiting.push(tokens);
    else yield* readBlocks(tokens, reading);
  }
  for (const tokens of waiting) yield* readBlocks(tokens, reading);
  if (reading.notes.size > 0) yield* readNotes(reading);
  tree.closeAll();
  tree.run.closeDownTo(0);
}
