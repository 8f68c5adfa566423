import { DAY, MINUTE, SECOND } from "../scheduling/clock";
import type { Bounds } from "../filter/filter";
import { QueryProblem } from "./problem";

/** Reads one point as the span that it covers: a day is all of its milliseconds. */
type ReadPoint = (text: string) => Bounds;

const COMPARISON = /^(>=|<=|>|<|=|≥|≤)(.*)$/;

/** NFKC turns full-width digits into plain ones, and an ellipsis into three dots. */
export const plainDigits = (text: string): string =>
  text.normalize("NFKC").replace(/[–−]/g, "-").trim();

export const exactly = (value: number): Bounds => ({ min: value, max: value });
export const above = ({ max }: Bounds, step = 1): Bounds => ({ min: max + step, max: Infinity });
export const below = ({ min }: Bounds, step = 1): Bounds => ({ min: -Infinity, max: min - step });

/** `n`, `>n`, `>=n`, `<n`, `<=n`, `a..b`, `a..*` and `*..b`. `step` is the least difference. */
export function readRange(written: string, readPoint: ReadPoint, step = 1): Bounds {
  const text = plainDigits(written);
  if (/[^.]\.$/.test(text)) throw new QueryProblem("A range has two dots, as in 1..5.", true);
  const [, operator, operand = ""] = COMPARISON.exec(text) ?? [];
  if (operator) {
    const point = readPoint(operand);
    if (operator === ">") return above(point, step);
    if (operator === "<") return below(point, step);
    if (operator === "=") return point;
    return /[>≥]/.test(operator) ? { ...point, max: Infinity } : { ...point, min: -Infinity };
  }
  const [from = "", to, ...more] = text.split(/\.{2,3}/);
  const isOpen = (end: string) => end === "*" || end === "";
  if (to === undefined && from === "*") return { min: -Infinity, max: Infinity };
  if (to === undefined || more.length > 0) return readPoint(text);
  const min = isOpen(from) ? -Infinity : readPoint(from).min;
  const max = isOpen(to) ? Infinity : readPoint(to).max;
  if (min <= max) return { min, max };
  // `5..1` is on the way to `5..10`.
  const unfinished = to.length < from.length || /^\d{1,3}$/.test(to);
  throw new QueryProblem("The range ends before it starts.", unfinished);
}

export function readCount(text: string): Bounds {
  // "000" is what a comma list leaves of "1,000".
  if (/^(0|[1-9]\d{0,14})$/.test(text)) return exactly(Number(text));
  throw new QueryProblem("Use a whole number or a range, such as 5, >10 or 1..20.", text === "");
}

export function readDecimal(text: string): Bounds {
  if (/^-?\d{1,15}(\.\d+)?$/.test(text)) return exactly(Number(text));
  throw new QueryProblem("Use a number or a date.", true);
}

const CALENDAR_DATE = /^(\d{4})(?:[-/.](\d\d?)(?:[-/.](\d\d?))?)?$/;
const TIME = /^(.+)[t ](\d\d?):(\d\d)(?::(\d\d)(?:\.\d+)?)?(z|[+-]\d\d(?::?\d\d)?)?$/;
const RELATIVE_DATE = /^@?(today|yesterday)(?:([+-]\d{1,4})([dwmy]?))?$/;
const YEAR_LAST = /^\d\d?[-/.]\d\d?([-/.]\d{2,4})?$/;
const DATE_BEGUN =
  /^(\d{0,3}|\d{4}([-/.]\d\d?)?[-/.]0?|\d{4}([-/.]\d\d?){2}t[\d:+-]*|@?today[+-])$/;

/** Midnight at the start of a calendar day, whose month counts from 0 and may overflow. */
type Midnight = (year: number, month: number, day: number) => number;
const deviceMidnight: Midnight = (year, month, day) => new Date(year, month, day).getTime();

const daysInMonth = (year: number, month: number) =>
  new Date(Date.UTC(year, month + 1, 0)).getUTCDate();

function wholeDay(midnight: Midnight, year: number, month: number, day: number): Bounds {
  return { min: midnight(year, month, day), max: midnight(year, month, day + 1) - 1 };
}

function readRelativeDay(match: string[], now: number, midnight: Midnight): Bounds {
  const [, anchor, amount = "0", unit] = match;
  const today = new Date(now);
  const year = today.getFullYear();
  const day = today.getDate() - (anchor === "yesterday" ? 1 : 0);
  if (unit === "m" || unit === "y") {
    const month = today.getMonth() + Number(amount) * (unit === "y" ? 12 : 1);
    return wholeDay(midnight, year, month, Math.min(day, daysInMonth(year, month)));
  }
  return wholeDay(midnight, year, today.getMonth(), day + Number(amount) * (unit === "w" ? 7 : 1));
}

function readCalendar(text: string): [year: number, month?: number, day?: number] | undefined {
  const [, yearText, monthText, dayText] = CALENDAR_DATE.exec(text) ?? [];
  if (!yearText) return undefined;
  const year = Number(yearText);
  const month = Number(monthText ?? 1) - 1;
  const day = Number(dayText ?? 1);
  if (year < 1000 || month < 0 || month > 11 || day < 1 || day > daysInMonth(year, month)) {
    throw new QueryProblem(`The calendar has no ${text}.`, DATE_BEGUN.test(text));
  }
  return [year, monthText ? month : undefined, dayText ? day : undefined];
}

function readTime(match: string[]): Bounds | undefined {
  const [, date = "", hourText, minuteText, secondText, zone] = match;
  const [year, month, day] = readCalendar(date) ?? [];
  if (year === undefined || month === undefined || day === undefined) return undefined;
  const [hour, minute, second] = [Number(hourText), Number(minuteText), Number(secondText ?? 0)];
  if (hour > 23 || minute > 59 || second > 59) throw new QueryProblem("A day has no such time.");
  const min = zone
    ? Date.UTC(year, month, day, hour, minute, second) - zoneOffset(zone)
    : new Date(year, month, day, hour, minute, second).getTime();
  return { min, max: min + (secondText ? SECOND : MINUTE) - 1 };
}

function zoneOffset(zone: string): number {
  const digits = zone.replace(/\D/g, "");
  const minutes = Number(digits.slice(0, 2)) * 60 + Number(digits.slice(2));
  if (minutes * MINUTE >= DAY) throw new QueryProblem("There is no such time zone.");
  return (zone.startsWith("-") ? -minutes : minutes) * MINUTE;
}

/** A year, month, day, time or relative day. Without a zone, it is the device's. */
export function readDate(written: string, now: number, midnight = deviceMidnight): Bounds {
  const text = written.toLowerCase();
  const relative = RELATIVE_DATE.exec(text);
  if (relative) return readRelativeDay(relative, now, midnight);

  const [year, month, day] = readCalendar(text) ?? [];
  if (year !== undefined) {
    if (month !== undefined && day !== undefined) return wholeDay(midnight, year, month, day);
    return { min: midnight(year, month ?? 0, 1), max: midnight(year, (month ?? 11) + 1, 1) - 1 };
  }

  const time = TIME.exec(text);
  const moment = time && readTime(time);
  if (moment) return moment;

  if (YEAR_LAST.test(text)) {
    throw new QueryProblem("That date is ambiguous. Write the year first, as in 2026-01-05.");
  }
  throw new QueryProblem(
    "Use a date such as 2026-01-05 or @today-7d.",
    DATE_BEGUN.test(text) || "@today".startsWith(text) || "@yesterday".startsWith(text),
  );
}
