import type { Span } from "./inline-spans";
import { lineSpans, type Fence } from "./line-spans";

/** A run of whole lines. One that an edit did not touch stays the same object, so views skip it. */
export interface Block {
  key: number;
  text: string;
  spans: Span[];
  fenceBefore: Fence;
  fenceAfter: Fence;
}

/** A block ends with the line that reaches this many characters. */
const BLOCK_SIZE = 600;
const CATCH_UP_BLOCKS = 4;

function readBlock(text: string, key: number, fenceBefore: Fence): Block {
  const spans: Span[] = [];
  let fence = fenceBefore;
  for (let start = 0; start < text.length;) {
    const end = lineEnd(text, start);
    const line = lineSpans(text.slice(start, end), fence);
    for (const span of line.spans) {
      const last = spans[spans.length - 1];
      if (last?.kind === span.kind) last.text += span.text;
      else if (span.text) spans.push(span);
    }
    fence = line.fence;
    start = end;
  }
  return { key, text, spans, fenceBefore, fenceAfter: fence };
}

const lineEnd = (text: string, from: number) => text.indexOf("\n", from) + 1 || text.length;

/**
 * Highlights `text`, reading again only what differs from the text that gave `previous`. A fence
 * that the edit opened or closed also changes the blocks after it, which is left to `catchUp`.
 */
export function highlight(text: string, previous: Block[] = []): Block[] {
  const blocks: Block[] = [];
  let start = 0;
  for (const block of previous) {
    if (!block.text.endsWith("\n") || !text.startsWith(block.text, start)) break;
    blocks.push(block);
    start += block.text.length;
  }

  const tail: Block[] = [];
  let end = text.length;
  // The first block that differs is always read again, so that typing breeds no tiny blocks.
  for (const block of previous.slice(blocks.length + 1).reverse()) {
    const from = end - block.text.length;
    if (from < start || text[from - 1] !== "\n" || !text.startsWith(block.text, from)) break;
    tail.unshift(block);
    end = from;
  }

  const freedKeys = previous
    .slice(blocks.length, previous.length - tail.length)
    .map(({ key }) => key);
  let lastKey = Math.max(0, ...previous.map(({ key }) => key));
  const openFence = () => blocks[blocks.length - 1]?.fenceAfter ?? "";
  while (start < end) {
    const stop = end - start < 2 * BLOCK_SIZE ? end : lineEnd(text, start + BLOCK_SIZE);
    blocks.push(readBlock(text.slice(start, stop), freedKeys.shift() ?? ++lastKey, openFence()));
    start = stop;
  }
  return [...blocks, ...tail];
}

/** Reads again a few of the blocks that a fence has changed. Gives `blocks` itself when none is left. */
export function catchUp(blocks: Block[]): Block[] {
  let fence = "";
  let read = 0;
  const next = blocks.map((old) => {
    const isDue = old.fenceBefore !== fence && read++ < CATCH_UP_BLOCKS;
    const block = isDue ? readBlock(old.text, old.key, fence) : old;
    fence = block.fenceAfter;
    return block;
  });
  return read === 0 ? blocks : next;
}
