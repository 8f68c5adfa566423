import type { Block, Fold, Node } from "./ast";
import type { Piece } from "./pieces";

/** The folds of which a node is nothing but a later piece. */
function foldsAround(node: Node): Fold[] {
  if (!node.continued) return [];
  const inner = node.children.length === 1 ? foldsAround(node.children[0]!) : [];
  return node.type === "details" ? [node.fold, ...inner] : inner;
}

/** The first blocks, as many as fit in `weight`, but at least one. */
export function leadingBlocks(blocks: Block[], weight: number): Block[] {
  let left = weight;
  const full = blocks.findIndex((block) => (left -= block.weight) < 0);
  return full === -1 ? blocks : blocks.slice(0, Math.max(1, full));
}

/** Joins a piece's words into one text, and tells each of its nodes where it lies in that text. */
export function toBlock({ node: root, weight }: Piece, index: number): Block {
  const lines: string[] = [];
  const anchors: string[] = [];
  let length = 0;
  const addLine = (line: string) => {
    lines.push(line);
    length += line.length + 1;
  };

  const visit = (node: Node, position: number) => {
    node.key = String(position);
    for (const anchor of node.anchors ?? []) anchors.push(anchor);
    if (node.type === "code") {
      node.offset = length;
      addLine(node.text);
    } else if ("spans" in node && !(node.type === "details" && node.continued)) {
      let line = "";
      for (const span of node.spans) {
        span.offset = length + line.length;
        line += span.text;
      }
      addLine(line);
    }
    const firstLine = lines.length;
    node.children.forEach(visit);
    if (node.type === "details") node.fold.texts.push(lines.slice(firstLine).join("\n"));
  };

  visit(root, index);
  if (index === 0) root.leads = true;
  const text = lines.join("\n");
  return { key: root.key, node: root, text, anchors, weight, within: foldsAround(root) };
}
