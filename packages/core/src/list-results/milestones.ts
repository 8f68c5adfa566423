import type { Milestone } from "../contract/repository";
import { queryContext, type QuerySession } from "../query-syntax/context";
import { DAY } from "../scheduling/clock";
import type { Directory } from "../sync/sync";
import { foldTerm } from "../text/fold";
import { plural } from "../text/numbers";

/** The title of a chosen milestone, which a pasted address gives by its number. */
export function milestoneTitle(session: QuerySession, written: string): string {
  return queryContext(session).numberedMilestone(written)?.title ?? written;
}

/**
 * Fetches what showing a chosen milestone needs. Sync skips the milestones of quiet repositories,
 * and reads the others' only daily.
 */
export async function fetchMilestone(
  session: QuerySession,
  written: string,
  repoInView: number | null,
): Promise<void> {
  const { cache, directory } = session;
  await cache.ready;
  const numbered = () => queryContext(session).numberedMilestone(written);
  const repoId = numbered()?.repository.id ?? repoInView;
  if (repoId === null) return;
  await directory.freshen(repoId);
  if (numbered() && numbered()?.title === undefined) await directory.refresh(repoId);
}

/** Repositories may share a title. The open milestone that is due first then stands for them all. */
export function findMilestone(
  directory: Directory,
  repoIds: number[],
  title: string,
): Milestone | undefined {
  const wanted = foldTerm(title);
  const urgency = ({ state, dueOn }: Milestone) =>
    `${state === "open" ? 0 : 1} ${dueOn ?? "never"}`;
  return repoIds
    .flatMap((repoId) => directory.milestones(repoId))
    .filter((milestone) => foldTerm(milestone.title) === wanted)
    .sort((one, other) => (urgency(one) < urgency(other) ? -1 : 1))[0];
}

const MONTHS = "Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec".split(" ");

/** "Due 5 Mar 2027", "Due today" or "Due 2 Mar 2027, 3 days ago", by the device's calendar. */
export function dueLine({ state, dueOn }: Milestone, now: number): { text: string; late: boolean } {
  if (state === "closed") return { text: "Closed", late: false };
  if (dueOn === null) return { text: "No due date", late: false };
  const today = new Date(now);
  const due = new Date(dueOn);
  const daysLate =
    (Date.UTC(today.getFullYear(), today.getMonth(), today.getDate()) - due.getTime()) / DAY;
  const date = `${due.getUTCDate()} ${MONTHS[due.getUTCMonth()]} ${due.getUTCFullYear()}`;
  if (daysLate > 0) return { text: `Due ${date}, ${plural(daysLate, "day")} ago`, late: true };
  return { text: daysLate === 0 ? "Due today" : `Due ${date}`, late: false };
}
