import type { Node, NodeOf, Span } from "./ast";
import { cutIntoParts, cutPoint } from "./cut";
import { BLOCK_WEIGHT } from "./limits";
import { isSmall } from "./pictures";

export interface Piece {
  node: Node;
  weight: number;
}

const NODE_WEIGHT = 30;
const SPAN_WEIGHT = 12;
const LINE_WEIGHT = 45;
const PICTURE_WEIGHT = 400;
const SMALL_PICTURE_WEIGHT = 80;
const LEAF_WEIGHT = BLOCK_WEIGHT - 10 * NODE_WEIGHT;

const sum = (pieces: { weight: number }[]) => pieces.reduce((all, { weight }) => all + weight, 0);

/** Fills groups in order. A group is over the limit only if it has a single member. */
function pack<Item extends { weight: number }>(items: Item[], limit: number): Item[][] {
  const groups: Item[][] = [[]];
  let weight = 0;
  for (const item of items) {
    if (weight > 0 && weight + item.weight > limit) {
      groups.push([]);
      weight = 0;
    }
    groups[groups.length - 1]!.push(item);
    weight += item.weight;
  }
  return groups;
}

/** A copy of `node` for each part, marked so that the copies join without a seam. */
function copies(node: Node, parts: { fields: Partial<Node>; weight: number }[]): Piece[] {
  return parts.map(({ fields, weight }, index) => ({
    weight: weight + NODE_WEIGHT,
    node: {
      ...node,
      ...fields,
      anchors: index === 0 ? node.anchors : undefined,
      continued: index > 0,
      continues: index < parts.length - 1,
    } as Node,
  }));
}

function textWeight(text: string): number {
  if (!text.includes("\n")) return text.length;
  const lines = text.split("\n");
  const last = lines.pop()!;
  return lines.reduce((all, line) => all + Math.max(line.length + 1, LINE_WEIGHT), last.length);
}

const spanWeight = ({ text, entity }: Span) =>
  entity?.kind === "picture" ? SMALL_PICTURE_WEIGHT : SPAN_WEIGHT + textWeight(text);

/** Cuts spans after each line, and within a long line after a sentence, so that pieces end there. */
function spanGroups(spans: Span[]): { spans: Span[]; weight: number }[] {
  const groups: { spans: Span[]; weight: number }[] = [];
  let open = false;
  const add = (span: Span) => {
    const weight = spanWeight(span);
    const last = groups[groups.length - 1];
    if (open && last && last.weight + weight <= LEAF_WEIGHT) {
      last.spans.push(span);
      last.weight += weight;
    } else {
      groups.push({ spans: [span], weight });
    }
    open = !span.text.endsWith("\n");
  };
  for (const span of spans) {
    if (span.text === "") add(span);
    for (const line of span.text.match(/[^\n]*\n|[^\n]+/g) ?? []) {
      for (const text of cutIntoParts(line, LEAF_WEIGHT / 2)) add({ ...span, text });
    }
  }
  return groups;
}

function proseParts(node: NodeOf<"paragraph" | "heading">) {
  const weight = node.spans.reduce((all, span) => all + spanWeight(span), 0);
  if (weight <= LEAF_WEIGHT) return [{ fields: {}, weight }];
  return pack(spanGroups(node.spans), LEAF_WEIGHT).map((groups) => {
    const spans = groups.flatMap((group) => group.spans);
    // The next piece starts on a new line anyway.
    const last = spans[spans.length - 1]!;
    last.text = last.text.replace(/\n$/, "");
    return { fields: { spans }, weight: sum(groups) };
  });
}

function codeParts({ text }: NodeOf<"code">) {
  const lines: { start: number; end: number; weight: number }[] = [];
  let start = 0;
  for (const line of text.split("\n")) {
    let at = 0;
    do {
      const end = cutPoint(line, at, LEAF_WEIGHT);
      lines.push({ start: start + at, end: start + end, weight: Math.max(end - at, LINE_WEIGHT) });
      at = end;
    } while (at < line.length);
    start += line.length + 1;
  }
  return pack(lines, LEAF_WEIGHT).map((group) => {
    const [first, last] = [group[0]!, group[group.length - 1]!];
    const fields = { start: first.start, text: text.slice(first.start, last.end) };
    return { fields, weight: sum(group) };
  });
}

function galleryParts({ pictures }: NodeOf<"gallery">) {
  const weighed = pictures.map((picture) => ({
    picture,
    weight: isSmall(picture) ? SMALL_PICTURE_WEIGHT : PICTURE_WEIGHT,
  }));
  return pack(weighed, LEAF_WEIGHT).map((group) => ({
    fields: { pictures: group.map(({ picture }) => picture) },
    weight: sum(group),
  }));
}

/** Cells stand side by side, so each piece of a row holds the next piece of every cell. */
function rowParts(row: Node) {
  const cells = row.children.map(piecesOf);
  const length = Math.max(1, ...cells.map((pieces) => pieces.length));
  return Array.from({ length }, (_, index) => {
    const pieces = cells.map(
      (cell) => cell[index] ?? { node: { ...cell[0]!.node, children: [] }, weight: NODE_WEIGHT },
    );
    return { fields: { children: pieces.map(({ node }) => node) }, weight: sum(pieces) };
  });
}

function containerParts({ children }: Node) {
  return pack(children.flatMap(piecesOf), BLOCK_WEIGHT - NODE_WEIGHT).map((pieces) => ({
    fields: { children: pieces.map(({ node }) => node) },
    weight: sum(pieces),
  }));
}

/** An element in pieces that are each quick to render. Every piece repeats its containers. */
export function piecesOf(node: Node): Piece[] {
  switch (node.type) {
    case "paragraph":
    case "heading":
      return copies(node, proseParts(node));
    case "code":
      return copies(node, codeParts(node));
    case "gallery":
      return copies(node, galleryParts(node));
    case "row":
      return copies(node, rowParts(node));
    default:
      return copies(node, containerParts(node));
  }
}
