import { parseMarkdown } from "../../src/markdown/document";

function span({ text, formats, href, entity }) {
  let shown = text;
  if (entity?.kind === "picture") shown = `img<${entity.picture.src}>`;
  else if (entity) shown = `${entity.kind}<${text}>`;
  for (const format of formats) shown = `${format}<${shown}>`;
  return href === undefined ? shown : `${shown}→${href}`;
}

function label(node) {
  switch (node.type) {
    case "paragraph":
      return "p";
    case "heading":
      return `h${node.level}`;
    case "quote":
      return node.alert ?? "quote";
    case "details":
      return node.fold.isMail ? "mail" : "details";
    case "item":
      return { bullet: "•", number: `${node.marker.number}.`, task: node.marker.done ? "☑" : "☐" }[
        node.marker.kind
      ];
    default:
      return node.type;
  }
}

function describe(node) {
  const parts = [
    node.spans?.map(span).join(""),
    node.text,
    ...(node.pictures ?? []).map(({ src, href }) => (href ? `${src}→${href}` : src)),
    ...node.children.map(describe),
  ];
  return `${label(node)}${node.align ? `:${node.align}` : ""}(${parts.filter(Boolean).join(" ")})`;
}

/** A text's tree on one line, such as `quote(list(•(p(one))))`. */
export function outline(text, flavor = "comment") {
  return parseMarkdown(text, flavor)
    .map((block) => describe(block.node))
    .join(" ");
}

export function nodesOf(blocks) {
  const flatten = (node) => [node, ...node.children.flatMap(flatten)];
  return blocks.flatMap((block) => flatten(block.node));
}
