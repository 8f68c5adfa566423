import { anchorName, headingAnchors } from "./anchors";
import {
  type Alignment,
  createNode,
  type Flavor,
  type Node,
  type NodeContent,
  type Span,
} from "./ast";
import { readsRightToLeft } from "./direction";
import type { Attributes, HtmlSink } from "./html";
import { InlineRun } from "./inline-run";
import { NESTING_LIMIT, OPEN_TAG_LIMIT } from "./limits";
import { separatePictures, trimSpans } from "./lines";
import { columnsOf, layOutTable } from "./tables";
import * as tags from "./tags";

interface Frame {
  tag: string;
  /** Absent for a tag that only groups or aligns. */
  node?: Node;
  align?: Alignment;
  headingLevel?: number;
  /** The next item's number, in an ordered list. */
  nextNumber?: number;
}

const NO_ATTRIBUTES: Attributes = new Map();
const SUMMARY_LIMIT = 500;

const textOf = (spans: Span[]) => spans.map(({ text }) => text).join("");
const holdsContent = ({ node }: Frame) => !!node && node.type !== "table" && node.type !== "row";

/**
 * Builds one tree from Markdown's elements and HTML's tags, which may interleave. Only the
 * allowed tags and the few attributes read here have any effect.
 */
export class TreeBuilder implements HtmlSink {
  readonly run: InlineRun;
  /** Top-level elements, each added once it is complete. */
  readonly finished: Node[] = [];
  private readonly frames: Frame[] = [];
  private readonly headingAnchor = headingAnchors();
  private pendingAnchors: string[] = [];
  /** The content of an open `<pre>`. */
  private preformatted: { text: string; language: string } | undefined;

  constructor(flavor: Flavor) {
    this.run = new InlineRun(flavor);
  }

  text(text: string): void {
    if (this.preformatted) this.preformatted.text += text;
    else this.run.text(text);
  }

  lineBreak(): void {
    if (this.preformatted) this.preformatted.text += "\n";
    else this.run.lineBreak();
  }

  anchor(name: string | undefined): void {
    if (name) this.pendingAnchors.push(anchorName(name));
  }

  openTag(name: string, attributes: Attributes): boolean {
    if (name === "source") {
      this.run.source(attributes);
      // Only inside these is it HTML rather than a word in angle brackets.
      return this.run.isOpen("picture") || this.run.isOpen("video");
    }
    if (!tags.isAllowedTag(name)) return false;
    if (this.frames.length + this.run.depth >= OPEN_TAG_LIMIT) return false;

    if (name === "br") this.lineBreak();
    else if (name === "hr") this.leaf({ type: "rule" });
    else if (name === "img") this.run.picture(tags.pictureOf(attributes));
    else if (name === "video") this.openVideo(attributes.get("src"));
    else if (tags.INLINE_TAGS.has(name)) {
      this.run.open(name, name === "a" ? attributes.get("href") : undefined);
    } else if (tags.BLOCK_TAGS.has(name)) this.open(name, attributes);
    this.anchor(attributes.get("id") ?? attributes.get("name"));
    return true;
  }

  closeTag(name: string): boolean {
    if (tags.BLOCK_TAGS.has(name)) this.close(name);
    else if (name === "br") this.lineBreak();
    else this.run.close(name);
    return tags.isAllowedTag(name);
  }

  /** `content` stands in for the node that the tag would make. */
  open(tag: string, attributes = NO_ATTRIBUTES, content?: NodeContent): void {
    const headingLevel = /^h[1-6]$/.test(tag) ? Number(tag[1]) : undefined;
    if (tag !== "p" && !headingLevel) this.closeOpen(["summary"], ["details"]);
    const implied = tags.IMPLIED_ENDS.get(tag);
    if (implied) this.closeOpen(implied.closes, implied.within);
    if (this.top?.tag === "p") this.close("p");
    if ((tag === "td" || tag === "th") && this.parent?.type === "table") this.open("tr");
    this.endParagraph();

    const isTooDeep = this.frames.filter(({ node }) => node).length >= NESTING_LIMIT;
    // Also when it is replaced, since a task takes its number in a list.
    const usual = this.contentOf(tag, attributes);
    const made = isTooDeep ? undefined : (content ?? usual);
    this.frames.push({
      tag,
      node: made && createNode(made),
      align:
        tag === "center" ? "center" : (tags.alignmentOf(attributes) ?? this.inheritedAlign(made)),
      headingLevel,
      nextNumber: tag === "ol" ? (tags.numberOf(attributes, "start") ?? 1) : undefined,
    });
    if (tag === "pre") this.preformatted ??= { text: "", language: attributes.get("lang") ?? "" };
  }

  close(tag: string): void {
    // A stray `</p>` still ends a paragraph, but never reaches out of a container.
    if (tag === "p" && this.top?.tag !== "p") this.endParagraph();
    else this.closeOpen([tag], []);
  }

  closeAll(): void {
    while (this.frames.length > 0) this.pop();
    this.endParagraph();
  }

  code(source: string, language: string): void {
    const text = source.replace(/\n$/, "");
    const lines = text.split("\n");
    const width = lines.reduce((most, line) => Math.max(most, columnsOf(line)), 0);
    const listing = { text, language: language.toLowerCase(), lineCount: lines.length, width };
    this.leaf({ type: "code", listing, text, start: 0, offset: 0 });
  }

  leaf(content: NodeContent): void {
    this.closeOpen(["summary"], ["details"]);
    this.endParagraph();
    this.add(createNode(content));
  }

  endParagraph(): void {
    if (this.preformatted) return;
    if (this.top?.tag === "summary" || this.frames[this.frames.length - 2]?.tag === "summary") {
      return this.run.text(" ");
    }
    const spans = this.run.take();
    if (spans.length === 0) return;
    const align = this.top?.align;
    const level = this.top?.headingLevel;
    if (level) this.anchor(this.headingAnchor(textOf(trimSpans(spans))));
    for (const stretch of separatePictures(spans)) {
      if ("pictures" in stretch) this.add(createNode({ type: "gallery", align, ...stretch }));
      else if (level) this.add(createNode({ type: "heading", level, align, ...stretch }));
      else this.add(createNode({ type: "paragraph", align, ...stretch }));
    }
  }

  private get top(): Frame | undefined {
    return this.frames[this.frames.length - 1];
  }

  private get parent(): Node | undefined {
    return this.innermost(({ node }) => !!node)?.node;
  }

  private innermost(test: (frame: Frame) => boolean): Frame | undefined {
    for (let at = this.frames.length - 1; at >= 0; at--) {
      if (test(this.frames[at]!)) return this.frames[at];
    }
  }

  private inheritedAlign(content: NodeContent | undefined): Alignment | undefined {
    return content || this.top?.tag === "table" ? undefined : this.top?.align;
  }

  private contentOf(tag: string, attributes: Attributes): NodeContent | undefined {
    switch (tag) {
      case "blockquote":
        return { type: "quote" };
      case "ul":
      case "ol":
        return { type: "list" };
      case "li": {
        const list = this.innermost(({ node }) => node?.type === "list");
        const depth = this.frames.filter(({ node }) => node?.type === "item").length;
        return list?.nextNumber === undefined
          ? { type: "item", marker: { kind: "bullet", depth } }
          : { type: "item", marker: { kind: "number", number: list.nextNumber++ } };
      }
      case "details": {
        const fold = { startsOpen: attributes.has("open"), texts: [] };
        return { type: "details", fold, spans: [] };
      }
      case "table":
        return { type: "table", columns: [] };
      case "tr":
        return this.parent?.type === "table" ? { type: "row" } : undefined;
      case "td":
      case "th": {
        if (this.parent?.type !== "row") return;
        const columnSpan = tags.numberOf(attributes, "colspan") || 1;
        const rowSpan = tags.numberOf(attributes, "rowspan") || 1;
        return { type: "cell", header: tag === "th", column: 0, columnSpan, rowSpan };
      }
    }
  }

  private openVideo(src: string | undefined): void {
    if (src) {
      this.run.open("a", src);
      this.run.text("Video");
      this.run.close("a");
    }
    this.run.open("video");
  }

  private closeOpen(closes: string[], within: string[]): void {
    const frame = this.innermost(({ tag }) => closes.includes(tag) || within.includes(tag));
    if (!frame || !closes.includes(frame.tag)) return;
    while (this.pop() !== frame);
  }

  private pop(): Frame {
    this.endParagraph();
    const frame = this.frames.pop()!;
    const { tag, node } = frame;
    if (tag === "summary") this.endSummary();
    if (tag === "pre" && this.preformatted) {
      const { text, language } = this.preformatted;
      this.preformatted = undefined;
      this.code(text.replace(/^\n/, ""), language);
    }
    if (node?.type === "row" || node?.type === "cell") this.parent!.children.push(node);
    else if (
      node &&
      (node.children.length > 0 || node.type === "item" || node.type === "details")
    ) {
      if (node.type === "table") layOutTable(node);
      this.add(node);
    }
    return frame;
  }

  /** A summary that has no `<details>` to name, or is too long for one, stays a paragraph. */
  private endSummary(): void {
    const { parent } = this;
    const spans = trimSpans(this.run.take());
    const fits = spans.length < SUMMARY_LIMIT / 10 && textOf(spans).length < SUMMARY_LIMIT;
    if (parent?.type === "details" && parent.spans.length === 0 && fits) parent.spans = spans;
    else if (spans.length > 0) this.add(createNode({ type: "paragraph", spans }));
  }

  /** Content that strays between the cells of a table goes before the table, as in a browser. */
  private add(node: Node): void {
    if (this.pendingAnchors.length > 0) {
      node.anchors = this.pendingAnchors;
      this.pendingAnchors = [];
    }
    node.rtl = readsRightToLeft(node);
    const siblings = this.innermost(holdsContent)?.node!.children;
    if (siblings?.length === 0) node.leads = true;
    (siblings ?? this.finished).push(node);
  }
}
