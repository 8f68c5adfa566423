import { DAY, HOUR, MINUTE } from "@issue-client/core/scheduling/clock";
import type { IssueLink } from "@issue-client/core/contract/issue";
import { formatCount, plural } from "@issue-client/core/text/numbers";

export { formatCount, plural };

const UNITS = [
  { ms: 365 * DAY, short: "y", long: "year" },
  { ms: 30 * DAY, short: "mo", long: "month" },
  { ms: DAY, short: "d", long: "day" },
  { ms: HOUR, short: "h", long: "hour" },
  { ms: MINUTE, short: "m", long: "minute" },
];

const unitOf = (elapsed: number) => UNITS.find((unit) => elapsed >= unit.ms);

/** "3d", where room is short. */
export function shortAge(time: number, now: number): string {
  const unit = unitOf(now - time);
  return unit ? `${Math.floor((now - time) / unit.ms)}${unit.short}` : "now";
}

/** "3 days ago". */
export function timeAgo(time: number, now: number): string {
  const unit = unitOf(now - time);
  return unit ? `${plural(Math.floor((now - time) / unit.ms), unit.long)} ago` : "just now";
}

/** "HH:mm" in the device's time zone. */
export function clockTime(time: number): string {
  return new Date(time).toTimeString().slice(0, 5);
}

/** "#12" within the repository `here`, and "acme/tool#12" from any other. */
export function shortReference({ repoName, number }: IssueLink, here: string | undefined): string {
  return `${repoName === here ? "" : repoName}#${number}`;
}

/** One of GitHub's codes as words: "OFF_TOPIC" gives "off topic". */
export function humanize(code: string): string {
  return code.toLowerCase().replaceAll("_", " ");
}

/** "5 Jan 2026, 14:03", as the device's language writes it. */
export function fullDate(time: number): string {
  return new Date(time).toLocaleString(undefined, { dateStyle: "medium", timeStyle: "short" });
}
