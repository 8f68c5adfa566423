import type { IssueEvent } from "../contract/issue";
import type { ThreadRow } from "./rows";

/**
 * The latest events, except that those between the rows in view stay as they are shown, so that
 * no text moves. It is `shown` itself when nothing else has changed.
 */
export function steadyEvents(
  latest: IssueEvent[],
  shown: IssueEvent[],
  inView: ThreadRow[],
): IssueEvent[] {
  const times = inView.flatMap((row) => ("at" in row ? row.at : []));
  const [from = "", to = ""] = [times[0], times.at(-1)];
  const isBetween = ({ createdAt }: IssueEvent) => createdAt >= from && createdAt < to;
  const kept = shown.filter(isBetween);
  if (kept.length === latest.filter(isBetween).length) return latest;
  const steady = [
    ...latest.filter(({ createdAt }) => createdAt < from),
    ...kept,
    ...latest.filter(({ createdAt }) => createdAt >= to),
  ];
  return steady.length === shown.length ? shown : steady;
}
