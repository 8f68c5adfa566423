import { observable } from "@legendapp/state";

import type { RequestQueue } from "../api/request-queue";
import { createBacklog } from "./backlog";
import { doChores } from "./chores";
import { Abandoned } from "./job";
import type { Ledger } from "./ledger";
import { repeatable } from "./repeatable";
import { createRounds, type Scope } from "./rounds";
import type { SyncStatus } from "./status";
import { isIncluded, type SyncParts } from "./sync-parts";

interface RunnerOptions {
  parts: SyncParts;
  ledger: Ledger;
  status: SyncStatus;
  queue: RequestQueue;
  closed: AbortSignal;
  onEnd(): void;
}

export type Runner = ReturnType<typeof createRunner>;

/** A run is one or more rounds, and the backlog that they leave. Chores follow it. */
export function createRunner({ parts, ledger, status, queue, closed, onEnd }: RunnerOptions) {
  const backlog = createBacklog(parts, ledger);
  const rounds = createRounds(parts, ledger, backlog, status);
  const roundLoop = repeatable(async () => (closed.aborted ? undefined : rounds.run()));
  const runLoop = repeatable(run);
  const choreRuns$ = observable(0);
  const choreLoop = repeatable(async () => {
    await doChores(parts, {
      refused: ledger.refused,
      proceed: choresProceed,
      onStored: status.update,
      onBehind: status.setBehind,
    });
    if (!closed.aborted) choreRuns$.set((runs) => runs + 1);
  });
  let runsWithoutProgress = 0;

  /** After another sync they start over, so that its changes do not wait behind a long archive. */
  function choresProceed(): void {
    if (closed.aborted || choreLoop.isRequested()) throw new Abandoned();
  }

  const owedCount = () => [...ledger.owed].filter((repoId) => isIncluded(parts, repoId)).length;
  const isComplete = () => !rounds.isWanted() && ledger.run.error === null && owedCount() === 0;

  async function run() {
    const before = { owed: owedCount(), advances: ledger.run.advances };
    await finishWork();
    if (ledger.run.lostCheckpoint && !ledger.isHalted()) {
      void roundLoop.request();
      await finishWork();
    }
    ledger.run.lostCheckpoint = false;
    if (closed.aborted || roundLoop.isRunning()) return;

    const gotFurther = ledger.run.advances > before.advances || owedCount() < before.owed;
    runsWithoutProgress = isComplete() || gotFurther ? 0 : runsWithoutProgress + 1;
    backlog.clear();
    queue.holdChores(false);
    status.activity.running = false;
    status.update();
    onEnd();
    if (parts.monitor.answering() && ledger.run.error === null) void choreLoop.request();
  }

  async function finishWork() {
    do {
      await roundLoop.finished();
      await backlog.drain();
    } while (roundLoop.isRunning());
  }

  return {
    /** Begins a round at once, also beside a backlog. Resolves when the run has ended. */
    start(scope: Scope): Promise<void> {
      if (closed.aborted) return Promise.resolve();
      rounds.want(scope);
      void roundLoop.request();
      if (!status.activity.running) {
        Object.assign(status.activity, { running: true, listing: true });
        queue.holdChores(true);
      }
      status.update();
      return runLoop.request();
    },
    /** Null unless a round is under way. */
    roundsEnded: roundLoop.finished,
    choreRuns$,
    isComplete,
    runsWithoutProgress: () => runsWithoutProgress,
  };
}
