import { foldTerm } from "../text/fold";
import { anyOf, has, inRange, named, NOTHING } from "../filter/build";
import { withEmoji } from "../markdown/emoji";
import { absenceNotice } from "./absence";
import type { QueryContext } from "./context";
import type { CountField, DateField, Filter, NameField } from "../filter/filter";
import type { NameCount } from "../search-index/names";
import { attempt, QueryProblem } from "./problem";
import { readCount, readDate, readDecimal, readRange } from "./ranges";

/** One value of one qualifier, as it is being read. */
export interface Reading {
  text: string;
  quoted: boolean;
  /** The caret is at the value, so it may be only the start of what is meant. */
  typing: boolean;
  context: QueryContext;
  notify(notice: string): void;
}

export interface Offer {
  value: string;
  hint?: string;
}

/** How the values of a qualifier are read and what is suggested for them. */
export interface Values<Meaning = Filter> {
  /** Throws a `QueryProblem` for a value that it cannot answer. */
  read(reading: Reading): Meaning;
  offers?: Offer[];
  /** Fields whose cached names are suggested after `offers`. */
  fields?: NameField[];
}

const ME = "@me";
const COPILOT = "@copilot";
const COPILOT_LOGINS = ["Copilot", "copilot-swe-agent[bot]", "copilot-pull-request-reviewer[bot]"];

const spelling = (text: string) =>
  text.normalize("NFKC").toLowerCase().replace(/—/g, "--").replace(/[\s_]/g, "-");

/** A fixed set of words. `aliases` are accepted but not suggested. */
export function choice<Meaning>(
  words: Record<string, Meaning>,
  aliases: Record<string, Meaning | QueryProblem> = {},
): Values<Meaning> {
  const listed = Object.keys(words);
  const meanings = new Map(
    Object.entries({ ...words, ...aliases }).map(([word, meaning]) => [spelling(word), meaning]),
  );
  return {
    offers: listed.map((value) => ({ value })),
    read({ text, typing }) {
      const typed = spelling(text);
      const begun = listed.map(spelling).filter((word) => word.startsWith(typed));
      const [onlyWord] = typing && begun.length === 1 ? begun : [];
      const meaning = meanings.get(typed) ?? meanings.get(onlyWord ?? typed);
      if (meaning instanceof QueryProblem) throw meaning;
      if (meaning !== undefined) return meaning;
      const shown = listed.slice(0, 6).join(", ");
      throw new QueryProblem(
        listed.length > 6 ? `Use a value such as ${shown}.` : `Use one of ${shown}.`,
        [...meanings.keys()].some((word) => word.startsWith(typed)),
      );
    },
  };
}

export const isAny = ({ text, quoted }: Reading): boolean => !quoted && spelling(text) === "*";

const inAny = (fields: NameField[], name: string, match?: "prefix") =>
  anyOf(fields.map((field) => named(field, name, match)));

const prefixNotice = (noun: string, text: string) =>
  `Matching every ${noun} that starts with “${text}”.`;

function readName(noun: string, fields: NameField[], reading: Reading): Filter {
  const { text, typing, context, notify } = reading;
  if (isAny(reading)) return anyOf(fields.map(has));
  const typed = foldTerm(text);
  const someName = (test: (name: string) => boolean) =>
    fields.some((field) => context.names(field).some(({ folded }) => test(folded)));

  if (someName((name) => name === typed)) return inAny(fields, text);
  if (typing && someName((name) => name.startsWith(typed))) {
    notify(prefixNotice(noun, text));
    return inAny(fields, text, "prefix");
  }
  notify(absenceNotice(noun, text, context, fields[0]));
  return inAny(fields, text);
}

/** A name from the cache, or `*` for any. */
export function names(noun: string, field: NameField): Values {
  return { fields: [field], read: (reading) => readName(noun, [field], reading) };
}

/** A name as it is shown, folded. */
export const shownName = ({ name, folded }: NameCount): string =>
  folded.includes(":") ? foldTerm(withEmoji(name)) : folded;

/** As `names`, where `🐛 defect` and `:bug: defect` are one name, since they look the same. */
export function emojiNames(noun: string, field: NameField): Values {
  return {
    fields: [field],
    read(reading) {
      const { text, typing, context, notify } = reading;
      const [written, typed] = [foldTerm(text), foldTerm(withEmoji(text))];
      const begun = context.names(field).filter((it) => shownName(it).startsWith(typed));
      const whole = begun.filter((it) => shownName(it) === typed);
      const meant = whole.length === 0 && typing ? begun : whole;
      if (meant.every(({ folded }) => folded.startsWith(written))) {
        return readName(noun, [field], reading);
      }
      if (whole.length === 0) notify(prefixNotice(noun, text));
      return anyOf(meant.map(({ name }) => named(field, name)));
    },
  };
}

/** The logins meant by one with or without `@`, by `@me`, by `@copilot` or by `app/NAME`. */
export function loginsMeant(written: string, viewerLogin: string): string[] {
  const text = written.normalize("NFKC");
  if (text.toLowerCase() === ME) return [viewerLogin];
  if (text.toLowerCase() === COPILOT) return COPILOT_LOGINS;
  return [text.replace(/^@(?=.)/, "").replace(/^app\/(.+)/i, "$1[bot]")];
}

/** `@me`, or the start of it at the caret. */
export function saysMe({ text, typing }: Reading): boolean {
  return typing ? ME.startsWith(spelling(text)) : spelling(text) === ME;
}

export function people(noun: string, ...fields: NameField[]): Values {
  return {
    fields,
    offers: [{ value: ME, hint: "You" }],
    read(reading) {
      const { text, context } = reading;
      if (saysMe(reading)) return inAny(fields, context.login);
      const logins = loginsMeant(text, context.login);
      if (logins.length > 1) return anyOf(logins.map((login) => inAny(fields, login)));
      return readName(noun, fields, { ...reading, text: logins[0]! });
    },
  };
}

/** The project, issue or repository whose page the text is the address of, or else the text. */
export function nameInAddress(text: string): string {
  return text
    .replace(/^https?:\/\/[^/]+\/(?:orgs|users)\/([^/]+)\/projects\/(\d+).*$/, "$1/$2")
    .replace(/^https?:\/\/[^/]+\/([^/]+\/[^/]+)\/(?:issues|pull)\/(\d+).*$/, "$1#$2")
    .replace(/^https?:\/\/[^/]+\/([^/]+\/[^/]+)\/?$/, "$1");
}

/** A name that starts with its owner. Without one, it stands for every cached name that ends so. */
export function ownedNames(noun: string, field: NameField, separator: "/" | "#"): Values {
  return {
    fields: [field],
    read(reading) {
      // Logins are mentioned like teams, and must not pass for one.
      if (isAny(reading)) return named(field, separator, "contains");
      const known = reading.context.names(field).filter((it) => it.folded.includes(separator));
      const text = nameInAddress(reading.text).replace(/^[@#]/, "");
      const ending = separator + foldTerm(text);
      const begun = known.filter((it) => it.folded.includes(ending));
      const whole = begun.filter((it) => it.folded.endsWith(ending));
      if (whole.length > 0) return anyOf(whole.map(({ name }) => named(field, name)));
      if (reading.typing && begun.length > 0) {
        reading.notify(prefixNotice(noun, text));
        return named(field, ending, "contains");
      }
      if (text.includes(separator)) return readName(noun, [field], { ...reading, text });
      const owned = known.filter((it) => reading.typing && it.folded.startsWith(foldTerm(text)));
      reading.notify(
        owned.length > 0
          ? prefixNotice(noun, text)
          : absenceNotice(noun, text, reading.context, field),
      );
      // No name is a bare ending. Unlike `NOTHING`, it still tells which facts the query needs.
      return owned.length > 0
        ? anyOf(owned.map(({ name }) => named(field, name)))
        : named(field, ending);
    },
  };
}

export function counts(field: CountField): Values {
  return {
    offers: ["0", ">0", ">10", "1..5"].map((value) => ({ value })),
    read: ({ text }) => inRange(field, readRange(text, readCount)),
  };
}

export function dates(field: DateField): Values {
  return {
    offers: [
      { value: "@today", hint: "Today" },
      { value: ">@today-1w", hint: "In the last week" },
      { value: ">@today-1m", hint: "In the last month" },
      { value: "<@today-1m", hint: "Over a month ago" },
      { value: "<@today-1y", hint: "Over a year ago" },
    ],
    read: ({ text, context }) =>
      inRange(
        field,
        readRange(text, (point) => readDate(point, context.now)),
      ),
  };
}

/** Finer than any number that people give an issue field. */
const FIELD_STEP = 1e-6;

/** An organisation's issue field. Its type is unknown here, so a value is read in every way that fits. */
export function fieldValues(writtenName: string): Values {
  return {
    offers: [{ value: "*", hint: "Any value" }],
    read(reading) {
      const { text, quoted, context, notify } = reading;
      const field = context.fieldNames().find((it) => spelling(it) === spelling(writtenName));
      if (field === undefined) {
        notify(absenceNotice("field", writtenName, context));
        return NOTHING;
      }
      if (isAny(reading)) return { kind: "field", field, value: null };

      const asNumber = attempt(() => readRange(text, readDecimal, FIELD_STEP));
      const range =
        asNumber instanceof QueryProblem
          ? attempt(() => readRange(text, (point) => readDate(point, context.now, Date.UTC)))
          : asNumber;
      const asName: Filter = { kind: "field", field, value: text };
      if (!(range instanceof QueryProblem)) {
        return anyOf([asName, { kind: "field", field, value: range }]);
      }
      if (!quoted && /^[<>≤≥]|\.\./.test(text)) {
        throw new QueryProblem("Compare with a number or a date.", range.unfinished);
      }
      return asName;
    },
  };
}
