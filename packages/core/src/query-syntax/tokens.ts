export interface Span {
  start: number;
  end: number;
}

/** One entry of a qualifier's comma list. Its span includes its quotes. */
export interface Value extends Span {
  text: string;
  quoted: boolean;
  /** Its closing quote is there, so nothing more of it is to come. */
  closed?: boolean;
}

export interface QualifierToken extends Span {
  kind: "qualifier";
  /** In lower case, without its colon. */
  key: string;
  /** Never empty: a missing value has empty text. */
  values: Value[];
}

export interface TextToken extends Value {
  kind: "text";
}

export type Token =
  | QualifierToken
  | TextToken
  | (Span & { kind: "open" | "close" | "and" | "or" | "not" });

// Phone keyboards curl quotes, and East Asian ones type full-width punctuation.
const DOUBLE_QUOTES = '"“”„‟«»＂';
const SINGLE_QUOTES = "'‘’";
const OPENERS = "(（";
const CLOSERS = ")）";
const COMMAS = ",，";
/** With the invisible marks that come along when text is copied from a page. */
const SPACES = "\\s\\u200b\\u200e\\u200f\\u202a-\\u202e\\u2060\\u2066-\\u2069";

const SPACE = new RegExp(`[${SPACES}]`);
const OPERATOR = new RegExp(`^(AND|OR|NOT)(?=$|[${SPACES}${OPENERS}${CLOSERS}${DOUBLE_QUOTES}])`);
const OPERATORS = { AND: "and", OR: "or", NOT: "not" } as const;
/** `--flag`, `->` and `-1` are text. */
const NEGATION = /^[-－−–](?=$|[\sA-Za-z"(#@]|[^ -~])/;
const QUOTED_FIELD = `field\\.[${DOUBLE_QUOTES}][^${DOUBLE_QUOTES}]*[${DOUBLE_QUOTES}]`;
const KEY = new RegExp(`^(${QUOTED_FIELD}|[^${SPACES}:：()]+)[:：](?![:：]|//)`, "i");
const ANY_DOUBLE_QUOTE = new RegExp(`[${DOUBLE_QUOTES}]`, "g");
const NEEDS_QUOTES = new RegExp(
  `[${SPACES}${DOUBLE_QUOTES}${OPENERS}${CLOSERS}${COMMAS}]|^[${SINGLE_QUOTES}:：/]|^\\*?$|\\+.*:`,
);
const NEEDS_ESCAPE = new RegExp(`[\\\\${DOUBLE_QUOTES}]`, "g");

/** Writes a name so that it is read back as one value. */
export function quoteValue(name: string): string {
  return NEEDS_QUOTES.test(name) ? `"${name.replace(NEEDS_ESCAPE, "\\$&")}"` : name;
}

/** Splits any text. `key:value` is a qualifier only where `isKey` knows the key. */
export function tokenize(query: string, isKey: (key: string) => boolean): Token[] {
  const tokens: Token[] = [];
  let at = 0;
  // A parenthesis that opens inside a word, as in `max(a, b)`, is text, and so is its closer.
  const unclosed: ("group" | "text")[] = [];

  const isAt = (characters: string) => at < query.length && characters.includes(query.charAt(at));

  function readQuoted(quotes: string, escapable: string): Value {
    const start = at++;
    let text = "";
    while (at < query.length && !isAt(quotes)) {
      const next = query.charAt(at + 1);
      if (isAt("\\") && next !== "" && escapable.includes(next)) at++;
      text += query.charAt(at++);
    }
    const closed = at < query.length;
    if (closed) at++;
    return { start, end: at, text, quoted: true, closed };
  }

  function readBare(isValue: boolean): Value {
    const start = at;
    for (; at < query.length && !SPACE.test(query.charAt(at)); at++) {
      if (isValue && isAt(COMMAS)) break;
      if (isAt(OPENERS)) unclosed.push("text");
      else if (isAt(CLOSERS)) {
        if (unclosed.at(-1) === "text") unclosed.pop();
        else if (unclosed.length > 0 || isValue) break;
      }
    }
    return { start, end: at, text: query.slice(start, at), quoted: false };
  }

  function readValues(): Value[] {
    const values: Value[] = [];
    for (;;) {
      if (isAt(DOUBLE_QUOTES)) values.push(readQuoted(DOUBLE_QUOTES, `${DOUBLE_QUOTES}\\`));
      else if (isAt(SINGLE_QUOTES)) values.push(readQuoted(SINGLE_QUOTES, SINGLE_QUOTES));
      else values.push(readBare(true));
      if (!isAt(COMMAS)) return values;
      at++;
    }
  }

  function readToken(): Token {
    const start = at;
    const rest = query.slice(at);
    if (isAt(OPENERS)) {
      unclosed.push("group");
      return { kind: "open", start, end: ++at };
    }
    if (isAt(CLOSERS) && unclosed.at(-1) !== "text") {
      unclosed.pop();
      return { kind: "close", start, end: ++at };
    }
    if (isAt(DOUBLE_QUOTES)) return { kind: "text", ...readQuoted(DOUBLE_QUOTES, DOUBLE_QUOTES) };
    if (NEGATION.test(rest)) {
      at++;
      // A dash on its own, as in a pasted title, negates nothing.
      const alone = at === query.length || SPACE.test(query.charAt(at));
      return alone
        ? { kind: "text", start, end: at, text: "", quoted: false }
        : { kind: "not", start, end: at };
    }
    const operator = OPERATOR.exec(rest)?.[1] as keyof typeof OPERATORS | undefined;
    if (operator) {
      at += operator.length;
      return { kind: OPERATORS[operator], start, end: at };
    }
    const [written = "", writtenKey = ""] = KEY.exec(rest) ?? [];
    const key = writtenKey.replace(ANY_DOUBLE_QUOTE, "").normalize("NFKC").toLowerCase();
    if (!isKey(key)) return { kind: "text", ...readBare(false) };
    at += written.length;
    const values = readValues();
    return { kind: "qualifier", start, end: at, key, values };
  }

  while (at < query.length) {
    if (SPACE.test(query.charAt(at))) at++;
    else tokens.push(readToken());
  }
  return tokens;
}
