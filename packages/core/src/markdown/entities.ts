import { isTeam, MENTION } from "../text/mention";
import type { Entity } from "./ast";

export interface FoundEntity {
  start: number;
  end: number;
  entity: Entity;
}

const TRIGGER = /[:@#]|www\.|gh-|\b[\da-f]{40}\b/gi;
const WORD = /\w/;
/** White space, `<` and the full-width punctuation of East Asian prose end an address. */
const URL_BODY = /[\w[\u00c0-\u2fff\u3040-\ufeff][^\s<\u3000-\u303f\uff01-\uff20]*/y;
const URL_TRAILER = "?!.,:;*_~'\"’”…>";
const SHORTCODE = /:([\w+-]{1,60}):(?![a-z\d])/iy;
const MENTION_HERE = new RegExp(MENTION, "y");
const MAIL_DOMAIN = /@(?:[\w-]{1,63}\.){1,8}[a-z]{2,24}(?![\w-]|:[\w~/])/iy;
const MAIL_USER = /[\w.+-]/;
const NUMBER = /[1-9]\d{0,9}(?!\w)/y;
const COMMIT_ID = /(?=\d*[a-f])(?=[a-f]*\d)[\da-f]{40}(?![\w/]|[.-]\w)/y;
const BEFORE_OTHER_HASH = /(?:[/=$'"-]|(?:hash160|sha-?1|sum|fingerprint|key)\W*)$/i;
const REPOSITORY_LETTER = /[\w./-]/;
const REPOSITORY = /^[a-z\d-]{1,39}\/[\w.-]{1,100}$/i;

function matchAt(pattern: RegExp, text: string, at: number) {
  pattern.lastIndex = at;
  return pattern.exec(text);
}

/** Where the run of such letters that ends at `end` starts, looking back no further than `floor`. */
function runStart(text: string, end: number, floor: number, letter: RegExp): number {
  let start = end;
  while (start > floor && letter.test(text[start - 1]!)) start--;
  return start;
}

const followsWord = (text: string, at: number) => WORD.test(text.charAt(at - 1));
const count = (text: string, letter: string) => text.split(letter).length - 1;

/** Where a bare address ends, by GFM's rule: before trailing punctuation and unpaired brackets. */
export function urlEnd(text: string, hostStart: number): number {
  const body = matchAt(URL_BODY, text, hostStart)?.[0] ?? "";
  const unpaired = {
    ")": count(body, ")") - count(body, "("),
    "]": count(body, "]") - count(body, "["),
  };
  let length = body.length;
  for (; length > 0; length--) {
    const last = body[length - 1]!;
    const trails = last === ")" || last === "]" ? unpaired[last]-- > 0 : URL_TRAILER.includes(last);
    if (!trails) break;
  }
  return hostStart + length;
}

/** Where `http` or `https` starts if it stands before the `://` at `colon`, or -1. */
export function schemeStart(text: string, colon: number): number {
  if (!text.startsWith("://", colon)) return -1;
  const scheme = /(?:^|[^a-z])(https?)$/i.exec(text.slice(Math.max(0, colon - 6), colon));
  return scheme ? colon - scheme[1]!.length : -1;
}

function url(text: string, start: number, hostStart: number, prefix = ""): FoundEntity | undefined {
  const end = urlEnd(text, hostStart);
  if (end === hostStart) return;
  return { start, end, entity: { kind: "url", href: prefix + text.slice(start, end) } };
}

function emoji(text: string, start: number, floor: number): FoundEntity | undefined {
  // `12:30:45` and `std::x::y` hold none, but `:+1::tada:` holds two.
  if (start > floor && /[a-z\d:]/i.test(text[start - 1]!)) return;
  const match = matchAt(SHORTCODE, text, start);
  if (!match) return;
  return { start, end: start + match[0].length, entity: { kind: "emoji", shortcode: match[1]! } };
}

function mailAddress(text: string, at: number, floor: number): FoundEntity | undefined {
  const domain = matchAt(MAIL_DOMAIN, text, at);
  if (!domain) return;
  const start = runStart(text, at, floor, MAIL_USER);
  const end = at + domain[0].length;
  return { start, end, entity: { kind: "url", href: `mailto:${text.slice(start, end)}` } };
}

function mention(text: string, start: number): FoundEntity | undefined {
  const login = matchAt(MENTION_HERE, text, start)?.[0].slice(1);
  if (!login || isTeam(login)) return;
  return { start, end: start + 1 + login.length, entity: { kind: "mention", login } };
}

function reference(text: string, start: number, digitsAt: number, repoName: string | null) {
  const digits = matchAt(NUMBER, text, digitsAt)?.[0];
  if (!digits) return;
  const entity: Entity = { kind: "reference", repoName, number: Number(digits) };
  return { start, end: digitsAt + digits.length, entity };
}

function hashReference(text: string, at: number, floor: number): FoundEntity | undefined {
  if (!followsWord(text, at)) return reference(text, at, at + 1, null);
  const start = runStart(text, at, floor, REPOSITORY_LETTER);
  const repoName = text.slice(start, at);
  return REPOSITORY.test(repoName) ? reference(text, start, at + 1, repoName) : undefined;
}

/** `user@id` or `owner/name@id`. */
function ownedCommit(text: string, at: number, floor: number): FoundEntity | undefined {
  const id = matchAt(COMMIT_ID, text, at + 1)?.[0];
  if (!id) return;
  const start = runStart(text, at, floor, REPOSITORY_LETTER);
  const owner = text.slice(start, at);
  const repoName = REPOSITORY.test(owner) ? owner : null;
  return { start, end: at + 1 + id.length, entity: { kind: "commit", id, repoName } };
}

/** Only GitHub knows which ids are commits. Those that look like something else are shown whole. */
function hash(text: string, start: number): FoundEntity {
  const isOther = BEFORE_OTHER_HASH.test(text.slice(Math.max(0, start - 20), start));
  const id = isOther ? undefined : matchAt(COMMIT_ID, text, start)?.[0];
  const entity: Entity = id ? { kind: "commit", id, repoName: null } : { kind: "hash" };
  return { start, end: start + 40, entity };
}

function entityAt(text: string, at: number, floor: number): FoundEntity | undefined {
  switch (text[at]) {
    case ":": {
      const start = schemeStart(text, at);
      return start >= floor ? url(text, start, at + 3) : emoji(text, at, floor);
    }
    case "@":
      if (!followsWord(text, at)) return mention(text, at);
      return ownedCommit(text, at, floor) ?? mailAddress(text, at, floor);
    case "#":
      return hashReference(text, at, floor);
    case "g":
    case "G":
      return followsWord(text, at) ? undefined : reference(text, at, at + 3, null);
    case "w":
    case "W":
      return /[\w./@-]/.test(text.charAt(at - 1)) ? undefined : url(text, at, at + 4, "http://");
    default:
      return hash(text, at);
  }
}

/** The bare addresses, issue references, mentions, commit ids and emoji shortcodes of some prose, in order. */
export function findEntities(text: string): FoundEntity[] {
  const entities: FoundEntity[] = [];
  let floor = 0;
  for (let trigger = matchAt(TRIGGER, text, 0); trigger;) {
    const found = entityAt(text, trigger.index, floor);
    if (found) {
      entities.push(found);
      floor = found.end;
    }
    trigger = matchAt(TRIGGER, text, Math.max(floor, trigger.index + 1));
  }
  return entities;
}
