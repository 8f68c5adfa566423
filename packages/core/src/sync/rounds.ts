import { isUnanswered, messageOf } from "../api/error";
import { MINUTE } from "../scheduling/clock";
import { eachLimited } from "../scheduling/concurrency";
import type { Backlog } from "./backlog";
import { hasBegun, isSettled } from "./checkpoint";
import { isFeedDue, readNewPosts } from "./feeds";
import { stopsEverything } from "./job";
import type { Ledger } from "./ledger";
import { readNewIssues } from "./listings";
import { syncRepositoryList } from "./repository-list";
import { takeTurn } from "./rotation";
import type { SyncStatus } from "./status";
import { includedRepositories, jobFor, WORKERS, type SyncParts } from "./sync-parts";

/** Every repository; those whose turn it is; or only those that earlier rounds left undone. */
export type Scope = "all" | "timed" | "owed";

/** The list's first rows are known once this many of the most active repositories were visited. */
const LEADING_VISITS = 50;

/** A round lists the repositories and visits them. A visit is short, and leaves the rest as backlog. */
export function createRounds(
  parts: SyncParts,
  ledger: Ledger,
  backlog: Backlog,
  status: SyncStatus,
) {
  const { apis, checkpoints, clock, directory, monitor, settings } = parts;
  /** They stay wanted until a round has listed the repositories. */
  const wanted = new Set<Scope>();

  /** Throws unless the known repositories are worth visiting. */
  async function list() {
    let answered = false;
    try {
      const listing = await syncRepositoryList(parts, () => (answered = true));
      Object.assign(ledger.listing, listing, { at: clock.now() });
      ledger.run.error = null;
    } catch (error) {
      if (stopsEverything(error) || (isUnanswered(error) && !answered)) throw error;
      ledger.listing.openCounts = {};
      ledger.run.error = `Could not list all of your repositories. ${messageOf(error)}`;
    }
  }

  function choose(): number[] {
    const included = includedRepositories(parts);
    const sinceVisit = (id: number) => Math.abs(clock.now() - (ledger.syncedAt.get(id) ?? 0));
    const interval = settings.get().syncMinutes * MINUTE;
    const inTurn = wanted.has("timed") ? takeTurn(included, sinceVisit, interval) : [];
    const asked = new Set((wanted.has("all") ? included : inTurn).map(({ id }) => id));
    wanted.clear();

    const isDue = (id: number) =>
      asked.has(id) ||
      ledger.owed.has(id) ||
      !ledger.syncedAt.has(id) ||
      !isSettled(checkpoints.find(id));
    const due = included.map(({ id }) => id).filter(isDue);
    ledger.owed.clear();
    due.forEach(ledger.owe);
    // Last, so that a few repositories that always hang cannot pass for a lost connection.
    const hasFailed = (id: number) => ledger.failures.has(id);
    return [...due.filter((id) => !hasFailed(id)), ...due.filter(hasFailed)];
  }

  async function visit(repoId: number) {
    const isFirst = !hasBegun(checkpoints.find(repoId));
    await checkpoints.begin(repoId);
    const job = jobFor(parts, repoId, isFirst ? "backlog" : "news", ledger.proceed);
    await readNewIssues(job);
    if (isFirst) status.update(repoId);
    if (isFeedDue(job.checkpoint.get().comments, monitor.serverNow())) {
      await readNewPosts(job, "comments");
    }
    ledger.markVisited(repoId);
    backlog.add(repoId);
  }

  function visitAll(repoIds: number[]) {
    return eachLimited(repoIds, WORKERS, async (repoId) => {
      // A refresh starts again from the most active repositories, and the others stay owed.
      if (ledger.isHalted() || wanted.has("all")) return;
      await ledger.attempt(repoId, () => visit(repoId));
    });
  }

  return {
    want: (scope: Scope) => void wanted.add(scope),
    /** A round was asked for, and could not even begin. */
    isWanted: () => wanted.size > 0,

    /** Never rejects. */
    async run(): Promise<void> {
      ledger.beginRound();
      try {
        await checkpoints.loaded;
        await list();
        void directory.refreshAccount(apis.backlog);
        const due = choose();
        status.activity.listing = false;
        status.update();
        backlog.hold();
        await visitAll(due.slice(0, LEADING_VISITS)).finally(backlog.release);
        await visitAll(due.slice(LEADING_VISITS));
      } catch (cause) {
        ledger.halt(cause);
      }
      status.update();
    },
  };
}
