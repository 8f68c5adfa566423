/** Comments break at single newlines and link references and mentions; READMEs do neither. */
export type Flavor = "comment" | "readme" | "plain";

export type Format =
  | "bold"
  | "italic"
  | "strike"
  | "underline"
  | "code"
  | "key"
  | "sub"
  | "sup"
  | "small"
  | "verbatim";

export type Alignment = "left" | "center" | "right";

export interface Picture {
  /** As written: it may be relative, or on a host that must not be asked. */
  src: string;
  alt: string;
  width?: number;
  height?: number;
  href?: string;
}

/** What a stretch of text may stand for. Whether it links or is known is decided when it is shown. */
export type Entity =
  | { kind: "url"; href: string }
  | { kind: "reference"; repoName: string | null; number: number }
  | { kind: "mention"; login: string }
  /** Forty hex digits that are no commit's id: a checksum, or part of a path. */
  | { kind: "hash" }
  /** `repoName` is that of `owner/name@id`. */
  | { kind: "commit"; id: string; repoName: string | null }
  | { kind: "emoji"; shortcode: string }
  | { kind: "picture"; picture: Picture };

/** Inline content is flat: each span carries every format that applies to it. */
export interface Span {
  text: string;
  /** Where `text` starts in its block's text. */
  offset: number;
  formats: readonly Format[];
  href?: string;
  entity?: Entity;
}

export const ALERT_KINDS = ["note", "tip", "important", "warning", "caution"] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

export type Marker =
  | { kind: "bullet"; depth: number }
  | { kind: "number"; number: number }
  | { kind: "task"; done: boolean };

/** Widths are in characters. */
export interface Column {
  min: number;
  max: number;
}

/** Shared by all pieces of one code block. */
export interface Listing {
  text: string;
  language: string;
  lineCount: number;
  /** How many columns its longest line takes. */
  width: number;
}

/** Shared by all pieces of one `<details>`, or of the mail that a reply quotes. */
export interface Fold {
  isMail?: boolean;
  startsOpen: boolean;
  /** The visible words of each piece, for finding out whether it holds a match. */
  texts: string[];
}

export type NodeContent =
  | { type: "paragraph"; spans: Span[]; align?: Alignment }
  | { type: "heading"; spans: Span[]; align?: Alignment; level: number }
  | { type: "gallery"; pictures: Picture[]; align?: Alignment }
  /** `start` is where `text` lies in the listing, `offset` where it lies in the block's text. */
  | { type: "code"; listing: Listing; text: string; start: number; offset: number }
  | { type: "rule" }
  | { type: "quote"; alert?: AlertKind }
  | { type: "list" }
  | { type: "item"; marker: Marker }
  /** `spans` is the summary. */
  | { type: "details"; fold: Fold; spans: Span[] }
  | { type: "table"; columns: Column[] }
  | { type: "row" }
  | { type: "cell"; header: boolean; column: number; columnSpan: number; rowSpan: number }
  | { type: "footnotes" };

/** In the shape that react-native-markdown-display walks: `type`, `key` and `children`. */
export type Node = NodeContent & {
  key: string;
  children: Node[];
  anchors?: string[];
  /** Whether its words read from right to left. Undefined if it has none. */
  rtl?: boolean;
  /** The first child of its parent, which needs no space above. */
  leads?: boolean;
  /** A piece of a long element that has another piece before it, or after it. */
  continued?: boolean;
  continues?: boolean;
};

export type NodeOf<Type extends Node["type"]> = Extract<Node, { type: Type }>;

/** A top-level element, or a piece of a long one: one row of a virtualised list. */
export interface Block {
  key: string;
  node: Node;
  /** Its visible words, folded ones included. */
  text: string;
  /** The in-page link targets that it holds. */
  anchors: string[];
  /** About as much as that many characters of prose take to render and to show. */
  weight: number;
  /** It shows nothing unless all of these are open. */
  within: Fold[];
}

export function createNode(content: NodeContent, children: Node[] = []): Node {
  return Object.assign(content, { key: "", children });
}
