import { DAY } from "@issue-client/core/scheduling/clock";

import { shortAge, timeAgo } from "@/lib/format";

const WEEK = 7 * DAY;

// Made once: creating a formatter is slow on Hermes.
const dayFormat = new Intl.DateTimeFormat(undefined, { dateStyle: "medium" });

/** "3 days ago" within a week, and then "5 Jan 2020", as the device's language writes it. */
export function postDate(time: number, now: number): string {
  return now - time < WEEK ? timeAgo(time, now) : dayFormat.format(time);
}

/** The same, with "3d" for a recent one. */
export function eventDate(time: number, now: number): string {
  return now - time < WEEK ? shortAge(time, now) : dayFormat.format(time);
}
