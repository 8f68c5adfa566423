import { isUnanswered } from "../api/error";
import type { IssueDigest } from "../cache/cache";
import { mayReadProjects } from "../contract/facts";
import { logFault } from "../faults";
import { planDetails } from "./details";
import { Abandoned, stopsEverything, type Job } from "./job";
import { checkLineCommentCounts, readNewLineComments, readOlderPosts } from "./line-comments";
import { planRereading, relistIfDue } from "./reread";
import { includedRepositories, jobFor, type SyncParts } from "./sync-parts";

/** However quiet they are, this many repositories are kept ready for composing offline. */
const ALWAYS_READY = 20;

interface ChoreControls {
  /** Repositories that GitHub refuses to show. */
  refused: ReadonlySet<number>;
  /** Throws when the chores should go no further. */
  proceed(): void;
  onStored(repoId: number): void;
  /** Names the repositories in which a changed item's details could not be fetched. */
  onBehind(repoIds: number[]): void;
}

/**
 * The work that follows a sync and that "Synced" does not wait for, most urgent first. Each chore
 * goes on where it stopped, so what fails is left to the next time. Never rejects.
 */
export async function doChores(parts: SyncParts, controls: ChoreControls): Promise<void> {
  const { cache, directory, monitor } = parts;
  const repositories = includedRepositories(parts).filter(({ id }) => !controls.refused.has(id));
  const repoIds = repositories.map(({ id }) => id);

  /** A repository that fails holds up no other. */
  async function forEach(
    ids: number[],
    where: string,
    work: (job: Job) => Promise<boolean | void>,
  ) {
    for (const repoId of ids) {
      if (!monitor.answering() || monitor.pausedUntil("core") !== null) return;
      try {
        const job = jobFor(parts, repoId, "chores", controls.proceed);
        job.proceed();
        if (job.checkpoint.find() && (await work(job))) controls.onStored(repoId);
      } catch (error) {
        note(where, error);
        if (stopsEverything(error) || isUnanswered(error)) return;
      }
    }
  }

  const ready = repoIds.filter((_, rank) => rank < ALWAYS_READY || !repositories[rank]!.quiet);
  await forEach(ready, "fetching labels and people", ({ api, repoId }) =>
    directory.refreshRepository(api, repoId),
  );
  await forEach(repoIds, "listing all issues again", async (job) => {
    await planRereading(job);
    return relistIfDue(job);
  });
  await forEach(repoIds, "fetching new line comments", readNewLineComments);

  const noteDetails = (error: unknown) => note("fetching reviews and events", error);
  try {
    const items: IssueDigest[][] = [];
    for (const repoId of repoIds) items.push(await cache.digests(repoId));
    const details = planDetails(detailsJob(parts, controls), items.flat());
    const isAnswering = await details.current().then(() => true, noteDetails);
    const reportBehind = () => controls.onBehind(details.behind());
    reportBehind();
    // These two draw on different quotas.
    await Promise.all([
      isAnswering && details.archive().catch(noteDetails).then(reportBehind),
      forEach(repoIds, "fetching older posts", readOlderPosts),
    ]);
    await forEach(repoIds, "counting line comments", checkLineCommentCounts);
  } catch (error) {
    noteDetails(error);
  }
}

function detailsJob({ apis, cache, monitor, scopes }: SyncParts, controls: ChoreControls) {
  return {
    api: apis.chores,
    cache,
    withProjects: mayReadProjects(scopes),
    serverNow: monitor.serverNow,
    onStored: controls.onStored,
    proceed() {
      controls.proceed();
      if (monitor.reservedUntil("graphql") !== null) throw new Abandoned();
    },
  };
}

function note(where: string, error: unknown) {
  if (!(error instanceof Abandoned)) logFault(where, error);
}
