import { isUnanswered } from "../api/error";
import { mayReadProjects } from "../contract/facts";
import { logFault } from "../faults";
import { DAY } from "../scheduling/clock";
import { isSettled } from "./checkpoint";
import { syncFacts } from "./facts";
import { Abandoned, stopsEverything, type Job } from "./job";
import { finishListing, newListing } from "./listings";
import { reconcile } from "./reconcile";
import { includedRepositories, jobFor, type SyncParts } from "./sync-parts";

/** However quiet they are, this many repositories are kept ready for composing offline. */
const ALWAYS_READY = 20;
const RELIST_EVERY = 7 * DAY;

/**
 * The work that follows a sync and that "Synced" does not wait for. What fails is tried again after
 * the next sync. Never rejects.
 */
export async function doChores(
  parts: SyncParts,
  proceed: () => void,
  onChange: (repoId?: number) => void,
): Promise<void> {
  const { apis, cache, directory, monitor, scopes } = parts;
  const repositories = includedRepositories(parts);
  const repoIds = repositories.map(({ id }) => id);

  /** A repository that fails holds up no other. */
  async function forEach(ids: number[], where: string, work: (job: Job) => Promise<void>) {
    for (const repoId of ids) {
      try {
        const job = jobFor(parts, repoId, "chores", proceed);
        job.proceed();
        if (!monitor.answering() || monitor.pausedUntil("core") !== null) return;
        await work(job);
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
  await forEach(repoIds, "the weekly listing", async (job) => {
    if (await relistIfDue(job)) onChange(job.repoId);
  });

  const withProjects = mayReadProjects(scopes);
  const job = { api: apis.chores, cache, withProjects, serverNow: monitor.serverNow };
  await syncFacts(
    {
      ...job,
      proceed() {
        proceed();
        if (monitor.reservedUntil("graphql") !== null) throw new Abandoned();
      },
    },
    repoIds,
  ).catch((error) => note("fetching facts", error));
}

function note(where: string, error: unknown) {
  if (!(error instanceof Abandoned)) logFault(where, error);
}

/** Reads every issue again, for the deletions, renames and reactions that move no update time. */
async function relistIfDue(anyJob: Job): Promise<boolean> {
  const { checkpoint, monitor } = anyJob;
  const current = checkpoint.find();
  if (!isSettled(current) || monitor.serverNow() - current.listedAt! < RELIST_EVERY) return false;
  const job = {
    ...anyJob,
    proceed() {
      anyJob.proceed();
      if (!monitor.hasSpareQuota()) throw new Abandoned();
    },
  };
  const begun = current.listings.find(({ kind }) => kind === "weekly");
  await finishListing(job, begun ?? newListing(current, "weekly"));
  await reconcile(job, undefined);
  return true;
}
