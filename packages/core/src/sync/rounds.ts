import { hasErrorCode, isRefusal, isUnanswered, messageOf } from "../api/error";
import { MINUTE } from "../scheduling/clock";
import { eachLimited } from "../scheduling/concurrency";
import { StorageFullError } from "../storage/storage";
import { isSettled } from "./checkpoint";
import { BUSY_WALKS } from "./comment-feed";
import { syncRepositoryList } from "./repository-list";
import { takeTurn } from "./rotation";
import { Abandoned, includedRepositories, requireIncluded, type SyncParts } from "./sync-parts";
import type { SyncStatus } from "./status";
import { visitRepository } from "./visit";

/** Every repository; those whose turn it is; or only those that earlier rounds left undone. */
export type Scope = "all" | "timed" | "owed";

/** A repository this large can be browsed long before its last issue is stored. */
const BROWSABLE_ISSUES = 1000;
/** When more repositories than this in a row are silent, the connection is taken as lost. */
const MOST_UNANSWERED = 5;

export type Rounds = ReturnType<typeof createRounds>;

/** A round lists the repositories and visits them. What it leaves undone is owed to the next. */
export function createRounds(parts: SyncParts, status: SyncStatus) {
  const { apis, cache, checkpoints, clock, directory, monitor, settings } = parts;
  const wantedScopes = new Set<Scope>();
  const owed = new Set<number>();
  const failures = new Map<number, unknown>();

  /** Silence is no repository's fault when the connection as a whole was lost. */
  const reportFailures = (connectionLost: boolean) =>
    status.update({
      failures: [...failures]
        .filter(([, error]) => !(connectionLost && isUnanswered(error)))
        .map(([repoId, error]) => ({ repoId, message: messageOf(error) })),
    });

  /** Returns what kept the list from being complete, if the known repositories are worth visiting. */
  async function list(): Promise<string | null> {
    let answered = false;
    try {
      status.update(await syncRepositoryList(parts, () => (answered = true)));
      return null;
    } catch (error) {
      if (stopsEverything(error) || (isUnanswered(error) && !answered)) throw error;
      return `Could not list all of your repositories. ${messageOf(error)}`;
    }
  }

  function choose(): number[] {
    const included = includedRepositories(parts);
    const sinceVisit = (repoId: number) => Math.abs(clock.now() - (status.visitedAt(repoId) ?? 0));
    const interval = settings.get().syncMinutes * MINUTE;
    if (wantedScopes.has("all")) for (const { id } of included) owed.add(id);
    if (wantedScopes.has("timed")) {
      for (const { id } of takeTurn(included, sinceVisit, interval)) owed.add(id);
    }
    wantedScopes.clear();

    const due = included.flatMap(({ id }) =>
      owed.has(id) || !isSettled(checkpoints.find(id)) ? id : [],
    );
    for (const repoId of failures.keys()) if (!due.includes(repoId)) failures.delete(repoId);
    // Last, so that a few repositories that always hang cannot pass for a lost connection.
    return [...due.filter((id) => !failures.has(id)), ...due.filter((id) => failures.has(id))];
  }

  async function visitAll(repoIds: number[]) {
    const walks = { count: 0 };
    const visiting: number[] = [];
    let unansweredInARow = 0;
    let done = 0;
    const reportProgress = () =>
      status.update({
        done,
        total: repoIds.length,
        current: cache.repository(visiting[0] ?? 0)?.fullName ?? null,
      });
    const visit = (repoId: number) =>
      visitRepository(
        {
          repoId,
          cache,
          checkpoints,
          monitor,
          walks,
          issuesApi: apis.issues,
          commentsApi: apis.comments,
          proceed: () => requireIncluded(parts, repoId),
        },
        () => checkBrowsable(repoId),
      );

    reportProgress();
    await eachLimited(repoIds, BUSY_WALKS, async (repoId) => {
      visiting.push(repoId);
      reportProgress();
      try {
        await visit(repoId);
        owed.delete(repoId);
        failures.delete(repoId);
        status.markVisited(repoId);
        unansweredInARow = 0;
      } catch (error) {
        if (stopsEverything(error)) throw error;
        if (error instanceof Abandoned) failures.delete(repoId);
        else failures.set(repoId, error);
        if (isUnanswered(error) && ++unansweredInARow > MOST_UNANSWERED) throw error;
      } finally {
        visiting.splice(visiting.indexOf(repoId), 1);
      }
      done++;
      reportProgress();
    });
  }

  function checkBrowsable(repoId: number) {
    if (status.get().browsable) return;
    const { total } = cache.issueCounts(repoId);
    const listed = checkpoints.get(repoId).listedAt !== null;
    if (total >= (listed ? 1 : BROWSABLE_ISSUES)) status.update({ browsable: true });
  }

  return {
    want: (scope: Scope) => void wantedScopes.add(scope),
    owe: (repoId: number) => void owed.add(repoId),

    /** Resolves to whether everything that can be read was stored. Never rejects. */
    async run(): Promise<boolean> {
      let complete = false;
      let connectionLost = false;
      let error: string | null = null;
      try {
        await cache.ready;
        error = await list();
        void directory.refreshAccount(apis.comments);
        await visitAll(choose());
        complete = error === null && [...failures.values()].every(isRefusal);
      } catch (cause) {
        connectionLost = isUnanswered(cause);
        // Being offline or paused is told by a state of its own.
        const toldElsewhere = connectionLost || hasErrorCode(cause, "rate_limited", "unauthorized");
        error = toldElsewhere ? null : messageOf(cause);
      }
      reportFailures(connectionLost);
      const hasIssues = () =>
        cache.repositories().some(({ id }) => cache.issueCounts(id).total > 0);
      status.update({
        error,
        current: null,
        browsable: status.get().browsable || complete || hasIssues(),
        ...(complete && { syncedAt: clock.now() }),
      });
      return complete;
    },
  };
}

function stopsEverything(error: unknown): boolean {
  return error instanceof StorageFullError || hasErrorCode(error, "rate_limited", "unauthorized");
}
