import { withEmoji } from "../markdown/emoji";
import { readAll } from "../api/pages";
import { logFault } from "../faults";
import type { Session } from "../session/client";
import type { DraftContent } from "./draft";

/** The labels and assignees of a new issue, or those that a repository offers. */
export type Choices = Pick<DraftContent, "labels" | "assignees">;

/** What `offered` has of `chosen`, in its spelling, and a phrase that names the rest. */
export function keepOffered(
  chosen: Choices,
  offered: Choices,
): { kept: Choices; missing: string | null } {
  const missing: string[] = [];
  const keep = (field: keyof Choices, describe: (name: string) => string) =>
    chosen[field].flatMap((name) => {
      const same = offered[field].find((other) => other.toLowerCase() === name.toLowerCase());
      if (same === undefined) missing.push(describe(name));
      return same ?? [];
    });
  const kept = {
    labels: keep("labels", (name) => `the label “${withEmoji(name)}”`),
    assignees: keep("assignees", (login) => `the assignee @${login}`),
  };
  return { kept, missing: missing.join(", ") || null };
}

/** Asks GitHub, and only for a list that something was chosen from. */
export async function fetchOffered(
  { api }: Session,
  repoId: number,
  chosen: Choices,
): Promise<Choices> {
  const [labels, people] = await Promise.all([
    chosen.labels.length > 0 ? readAll((options) => api.labels(repoId, options)) : [],
    chosen.assignees.length > 0 ? readAll((options) => api.collaborators(repoId, options)) : [],
  ]);
  return { labels: labels.map(({ name }) => name), assignees: people.map(({ login }) => login) };
}

/** As `fetchOffered`, but from the device when GitHub does not answer. Never rejects. */
export async function bestKnownOffered(
  session: Session,
  repoId: number,
  chosen: Choices,
): Promise<Choices> {
  const { cache, directory } = session;
  if (!cache.repository(repoId)?.canPush) return { labels: [], assignees: [] };
  try {
    return await fetchOffered(session, repoId, chosen);
  } catch (error) {
    logFault("reading labels and assignees", error);
    await directory.freshen(repoId);
    const labels = directory.labels(repoId).map(({ name }) => name);
    const logins = directory.collaborators(repoId).map(({ login }) => login);
    // An empty list may never have been downloaded. Sending checks again.
    return {
      labels: labels.length > 0 ? labels : chosen.labels,
      assignees: logins.length > 0 ? logins : chosen.assignees,
    };
  }
}
