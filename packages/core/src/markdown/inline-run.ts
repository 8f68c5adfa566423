import type { Entity, Flavor, Format, Picture, Span } from "./ast";
import { findEntities, type FoundEntity } from "./entities";
import type { Attributes } from "./html";
import { INLINE_TAGS } from "./tags";
import { darkSourceOf, forDarkPage } from "./themed-pictures";

interface OpenTag {
  name: string;
  href?: string;
  darkSource?: string;
}

const SPACES = /[ \t\n\f]{2,}|[\t\n\f]/g;

const isLiteral = (formats: readonly Format[]) =>
  formats.includes("code") || formats.includes("key") || formats.includes("verbatim");

/** A text cut at the edges of its entities. */
export function spansAround(
  text: string,
  entities: FoundEntity[],
  { formats, href }: Pick<Span, "formats" | "href">,
): Span[] {
  const spans: Span[] = [];
  let at = 0;
  const addUpTo = (end: number, entity?: Entity) => {
    if (end > at) spans.push({ text: text.slice(at, end), offset: 0, formats, href, entity });
    at = end;
  };
  for (const { start, end, entity } of entities) {
    addUpTo(start);
    addUpTo(end, entity);
  }
  addUpTo(text.length);
  return spans;
}

/** Collects the inline content between two block boundaries as flat spans. */
export class InlineRun {
  /** Inline tags outlive a run, as in `<a href="…"><p>…</p></a>`. */
  private readonly tags: OpenTag[] = [];
  private formats: readonly Format[] = [];
  private href: string | undefined;
  private spans: Span[] = [];
  /** Text with the present formats that is not a span yet. */
  private pending = "";
  private atLineStart = true;
  private afterSpace = false;

  constructor(private readonly flavor: Flavor) {}

  get depth(): number {
    return this.tags.length;
  }

  isOpen(name: string): boolean {
    return this.tags.some((tag) => tag.name === name);
  }

  open(name: string, href?: string): void {
    if (name === "a") this.close("a");
    this.tags.push({ name, href });
    this.restyle();
  }

  close(name: string): void {
    const at = this.tags.map((tag) => tag.name).lastIndexOf(name);
    if (at < 0) return;
    this.tags.splice(at, 1);
    this.restyle();
  }

  closeDownTo(depth: number): void {
    if (this.tags.length <= depth) return;
    this.tags.length = depth;
    this.restyle();
  }

  /** White space collapses, as in a browser. */
  text(text: string): void {
    let words = text.replace(SPACES, " ");
    if ((this.atLineStart || this.afterSpace) && words.startsWith(" ")) words = words.slice(1);
    if (words === "") return;
    this.pending += words;
    this.atLineStart = false;
    this.afterSpace = words.endsWith(" ");
  }

  lineBreak(): void {
    this.pending += "\n";
    this.atLineStart = true;
  }

  literal(text: string, format: Format): void {
    this.atom(text, [...this.formats, format]);
  }

  picture(picture: Picture): void {
    const src = this.tags.findLast(({ darkSource }) => darkSource)?.darkSource ?? picture.src;
    const shown = forDarkPage({ ...picture, src, href: this.href });
    if (shown) this.atom("", this.formats, { kind: "picture", picture: shown });
  }

  /** A `<source>` in a `<picture>`. As in a browser, the first that fits replaces the `<img>`. */
  source(attributes: Attributes): void {
    const picture = this.tags.findLast(({ name }) => name === "picture");
    if (picture) picture.darkSource ??= darkSourceOf(attributes);
  }

  /** Ends the run. */
  take(): Span[] {
    this.settle();
    const spans = this.spans;
    this.spans = [];
    this.atLineStart = true;
    return spans;
  }

  private atom(text: string, formats: readonly Format[], entity?: Entity): void {
    this.settle();
    this.spans.push({ text, offset: 0, formats, href: this.href, entity });
    this.atLineStart = this.afterSpace = false;
  }

  private restyle(): void {
    this.settle();
    const formats: Format[] = [];
    this.href = undefined;
    for (const { name, href } of this.tags) {
      const format = INLINE_TAGS.get(name);
      if (format && !formats.includes(format)) formats.push(format);
      this.href = href ?? this.href;
    }
    this.formats = formats;
  }

  private settle(): void {
    const { pending: text, formats, href } = this;
    if (text === "") return;
    this.pending = "";
    const found = isLiteral(formats) ? [] : findEntities(text);
    const allowed = found.filter(({ entity }) => this.allows(entity));
    for (const span of spansAround(text, allowed, { formats, href })) this.spans.push(span);
  }

  private allows({ kind }: Entity): boolean {
    if (kind === "emoji") return true;
    return this.href === undefined && (kind === "url" || this.flavor === "comment");
  }
}
