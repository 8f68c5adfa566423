import { hasErrorCode } from "../api/error";
import { mayReadProjects } from "../contract/facts";
import { syncFacts } from "./facts";
import { Abandoned, includedRepositories, requireIncluded, type SyncParts } from "./sync-parts";
import { isRelistDue, relistRepository } from "./visit";

/** However quiet they are, this many repositories are kept ready for composing offline. */
const ALWAYS_READY = 20;

/** The work that follows a sync and that "Synced" does not wait for. Never rejects. */
export async function doChores(parts: SyncParts, isClosed: () => boolean): Promise<void> {
  const { apis, cache, checkpoints, directory, monitor, scopes } = parts;
  const repositories = includedRepositories(parts);
  const repoIds = repositories.map(({ id }) => id);
  function proceed() {
    if (isClosed()) throw new Abandoned();
  }

  async function refreshDirectory() {
    const ready = repositories.filter(({ quiet }, rank) => !quiet || rank < ALWAYS_READY);
    for (const { id } of ready) {
      proceed();
      if (!monitor.answering() || monitor.pausedUntil("core") !== null) return;
      await directory.refreshRepository(apis.chores, id);
    }
  }

  async function relist() {
    for (const repoId of repoIds) {
      if (!isRelistDue(checkpoints.find(repoId), monitor.serverNow())) continue;
      if (!monitor.hasSpareQuota()) return;
      await relistRepository({
        repoId,
        cache,
        checkpoints,
        monitor,
        issuesApi: apis.chores,
        commentsApi: apis.chores,
        walks: { count: 0 },
        proceed() {
          requireIncluded(parts, repoId);
          if (!monitor.hasSpareQuota()) throw new Abandoned();
        },
      }).catch((error) => {
        if (hasErrorCode(error, "rate_limited", "unauthorized", "unreachable")) throw error;
      });
    }
  }

  const { serverNow } = monitor;
  const withProjects = mayReadProjects(scopes);
  const facts = () =>
    syncFacts({ api: apis.chores, cache, withProjects, serverNow, proceed }, repoIds);

  // What fails here is tried again after the next sync, which also reports any lasting cause.
  for (const chore of [refreshDirectory, relist, facts]) await chore().catch(() => {});
}
