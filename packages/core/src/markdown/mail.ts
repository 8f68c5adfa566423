/** A reply by mail, cut around the mail that it answers. */
export interface MailReply {
  before: string;
  quoted: string;
  after: string;
}

interface Lines {
  start: number;
  end: number;
}

/** GitHub writes its footer in English for everyone, and mail programs wrap it anywhere. */
const FOOTER = /^[>\s—–-]*(?:Reply to this email directly|You are receiving this because)/;
const FOOTER_PART =
  /view it on|unsubscribe|mute the thread|github\.com\/|Message ID|\*\*\*@|^[>\s.]*$/i;
const RULE = /^[>\s]*(?:(?:[—–]|[-_]{2,})\s*)?$/;
const QUOTE = /^ {0,3}>/;
const FENCE = /^ {0,3}(?:```|~~~)/;
/** GitHub has hidden the addresses in newer replies. */
const ADDRESS = /[\w*]@[\w*-]+\.[\w*]/;
const TIME = /\d[:.h]\d\d|(?:19|20)\d\d/;
/** As in "From: …", in any language. */
const HEADER = /^\**[^\s:：>][^:：]{0,20}[:：]/;
const ORIGINAL = /^\s*-{2,} ?[^\s-].{0,40}?-{2,}\s*$|^_{10,}\s*$/;
const SIGNATURE = /^--\s*$/;
/** Mail programs wrap "On Monday, Ann <ann@example.com> wrote:" over as many lines. */
const ATTRIBUTION_LINES = 3;
const ATTRIBUTION_LENGTH = 250;
/** Its time comes early. */
const TIME_COLUMN = 40;
const HEADER_LINES = 3;

const isBlank = (line: string) => line.trim() === "";

/** "On Monday at 9:14, Ann <ann@example.com> wrote:" in any language, if it starts at `start`. */
function attributionAt(lines: string[], start: number) {
  const timeAt = lines[start]!.search(TIME);
  if (timeAt > TIME_COLUMN) return;
  const last = start + (timeAt < 0 ? 1 : ATTRIBUTION_LINES);
  let text = "";
  for (let at = start; at < last && !isBlank(lines[at] ?? ""); at++) {
    // Then the first line was still the reply.
    if (at > start && TIME.test(lines[at]!)) return;
    text += lines[at]!.trimEnd();
    if (text.length > ATTRIBUTION_LENGTH || !/[:：]$/.test(text)) continue;
    const hasAddress = ADDRESS.test(text);
    if (timeAt >= 0 || hasAddress) return { end: at + 1, isCertain: timeAt >= 0 && hasAddress };
  }
}

function startsHeaders(lines: string[], start: number): boolean {
  const headers = lines.slice(start, start + HEADER_LINES);
  const isRuled = ORIGINAL.test(headers[0]!) && HEADER.test(headers[1] ?? "");
  return isRuled || (headers.every((line) => HEADER.test(line)) && ADDRESS.test(headers.join()));
}

/** The end of the run of quoted lines that `start` is in. A blank line does not end it. */
function quoteEnd(lines: string[], start: number): number {
  let end = start;
  for (let at = start; at < lines.length; at++) {
    if (QUOTE.test(lines[at]!)) end = at + 1;
    else if (!isBlank(lines[at]!)) break;
  }
  return end;
}

function footerAt(lines: string[], line: number): Lines {
  let start = line;
  while (start > 0 && RULE.test(lines[start - 1]!)) start--;
  let end = quoteEnd(lines, line);
  if (end > line) return { start, end };
  while (end < lines.length && (FOOTER.test(lines[end]!) || FOOTER_PART.test(lines[end]!))) end++;
  return { start, end };
}

function endsPost(lines: string[], end: number): boolean {
  let next = end;
  while (next < lines.length && isBlank(lines[next]!)) next++;
  return next === lines.length || SIGNATURE.test(lines[next]!);
}

/**
 * A quote is mail only if it ends in GitHub's footer, or if it has a mail program's attribution and
 * ends the post. A quote that the writer answers beneath is part of what they wrote.
 */
function quotedMail(lines: string[]): Lines | undefined {
  const footerLine = lines.findIndex((line) => FOOTER.test(line));
  const footer = footerLine < 0 ? undefined : footerAt(lines, footerLine);
  const isUnquoted = footer !== undefined && !QUOTE.test(lines[footerLine]!);
  let inFence = false;

  for (let start = 0; start < (footer?.start ?? lines.length); start++) {
    const line = lines[start]!;
    if (FENCE.test(line)) inFence = !inFence;
    if (inFence || (QUOTE.test(line) && start > 0 && QUOTE.test(lines[start - 1]!))) continue;
    const attribution = attributionAt(lines, start);
    const isCertain = attribution?.isCertain;
    if (isUnquoted && (isCertain || startsHeaders(lines, start))) return { ...footer, start };
    if (!attribution) continue;
    const end = quoteEnd(lines, attribution.end);
    if (footer ? end > footerLine : isCertain && end > attribution.end && endsPost(lines, end)) {
      return { start, end };
    }
  }
  return inFence ? undefined : footer;
}

/** Undefined for a post that did not come by mail, or that is nothing but quoted mail. */
export function splitMailReply(text: string): MailReply | undefined {
  const mayBeMail =
    (text.includes("@") && ADDRESS.test(text)) || text.includes("this email directly");
  if (!mayBeMail) return;
  const lines = text.split(/\r?\n/);
  const mail = quotedMail(lines);
  if (!mail) return;
  const part = (start: number, end?: number) => lines.slice(start, end).join("\n");
  const [before, after] = [part(0, mail.start), part(mail.end)];
  if (isBlank(before) && isBlank(after)) return;
  return { before, quoted: part(mail.start, mail.end), after };
}
