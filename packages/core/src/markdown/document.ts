import { systemClock } from "../scheduling/clock";
import { type Block, createNode, type Flavor } from "./ast";
import { toBlock } from "./blocks";
import { cutIntoParts, cutPoint } from "./cut";
import { findEntities } from "./entities";
import { spansAround } from "./inline-run";
import { INLINE_LIMIT, SOURCE_LIMIT } from "./limits";
import { splitMailReply } from "./mail";
import { piecesOf } from "./pieces";
import { readMarkdown } from "./tokens";
import { TreeBuilder } from "./tree";

/** In characters of source. */
const SLICE = 6_000;
const REMEMBERED_LENGTH = 2_000_000;
/** What an entry costs beyond its text, so that very short texts are forgotten too. */
const ENTRY_LENGTH = 500;

function* readComment(text: string, tree: TreeBuilder): Generator<number, void> {
  const reply = splitMailReply(text);
  yield* readMarkdown(reply?.before ?? text, "comment", tree);
  if (!reply) return;
  const fold = { isMail: true, startsOpen: false, texts: [] };
  tree.open("details", undefined, { type: "details", fold, spans: [] });
  yield* readMarkdown(reply.quoted, "comment", tree);
  yield* readMarkdown(reply.after, "comment", tree);
}

function* readSource(text: string, flavor: Flavor, tree: TreeBuilder): Generator<number, void> {
  const markdownEnd = flavor === "plain" ? 0 : cutPoint(text, 0, SOURCE_LIMIT);
  const markdown = text.slice(0, markdownEnd);
  yield* flavor === "comment" ? readComment(markdown, tree) : readMarkdown(markdown, flavor, tree);
  const parts = cutIntoParts(text.slice(markdownEnd).replace(/\r\n?/g, "\n"), INLINE_LIMIT);
  for (const part of parts) {
    const lines = part.replace(/\n$/, "");
    const addresses = findEntities(lines).filter(({ entity }) => entity.kind === "url");
    const spans = spansAround(lines, addresses, { formats: ["verbatim"] });
    tree.finished.push(createNode({ type: "paragraph", spans }));
    yield part.length;
  }
}

/** A parse that can be paused. */
export class Parse {
  /** The blocks parsed so far. It is replaced by a longer array as parsing goes on. */
  blocks: Block[] = [];
  complete = false;
  private readonly tree: TreeBuilder;
  private readonly steps: Generator<number, void>;

  constructor(text: string, flavor: Flavor) {
    this.tree = new TreeBuilder(flavor);
    this.steps = readSource(text, flavor, this.tree);
  }

  /** Takes in about `length` more characters. */
  advance(length = SLICE): Block[] {
    for (let left = length; left > 0 && !this.complete;) {
      const step = this.steps.next();
      if (step.done) this.complete = true;
      else left -= step.value;
    }
    const pieces = this.tree.finished.splice(0).flatMap(piecesOf);
    if (pieces.length > 0) {
      const { blocks } = this;
      this.blocks = blocks.concat(pieces.map((piece, at) => toBlock(piece, blocks.length + at)));
    }
    return this.blocks;
  }

  /** Parses the rest in slices that leave frames free. */
  async finish(clock = systemClock): Promise<void> {
    while (!this.complete) {
      await clock.yield();
      this.advance();
    }
  }
}

/** Least recently used first. */
const remembered = new Map<string, { flavor: Flavor; parse: Parse }>();
let rememberedLength = 0;

/** For a text of any length: its first screens are parsed at once, the rest by `finish`. */
export function openDocument(text: string, flavor: Flavor = "comment"): Parse {
  let entry = remembered.get(text);
  if (!remembered.delete(text)) rememberedLength += text.length + ENTRY_LENGTH;
  if (entry?.flavor !== flavor) {
    entry = { flavor, parse: new Parse(text, flavor) };
    entry.parse.advance();
  }
  remembered.set(text, entry);
  for (const oldest of remembered.keys()) {
    if (rememberedLength <= REMEMBERED_LENGTH || oldest === text) break;
    remembered.delete(oldest);
    rememberedLength -= oldest.length + ENTRY_LENGTH;
  }
  return entry.parse;
}

/** All of a text's blocks at once. */
export function parseMarkdown(text: string, flavor: Flavor = "comment"): Block[] {
  return openDocument(text, flavor).advance(Infinity);
}
