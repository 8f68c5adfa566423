import type { Api } from "../api/api";
import { createHttpApi } from "../api/http-api";
import { createMonitor } from "../api/monitor";
import { createRequestQueue, type Lane } from "../api/request-queue";
import { withPageRetries } from "../api/retries";
import type { Transport } from "../api/transport";
import type { IssueCache } from "../cache/cache";
import { mayReadProjects } from "../contract/facts";
import type { Clock } from "../scheduling/clock";
import type { Persisted } from "../storage/persisted";
import type { Settings } from "../user/settings";
import { openCheckpoints } from "./checkpoints";
import { openDirectory } from "./directory";
import { Abandoned } from "./job";
import { createLedger, readSavedStatus } from "./ledger";
import { createRunner } from "./runner";
import { openStatus } from "./status";
import type { Directory, Sync } from "./sync";
import { jobFor, type SyncParts } from "./sync-parts";
import { refreshThread } from "./threads";
import { createAlarm, createTimetable } from "./timetable";

interface SyncOptions {
  /** Adds the token. */
  transport: Transport;
  cache: IssueCache;
  clock: Clock;
  scopes: string[];
  settings: Persisted<Settings>;
}

export interface RunningSync {
  /** For what the user asks, which goes ahead of sync. */
  api: Api;
  sync: Sync;
  directory: Directory;
  close(): void;
}

/** Wires the parts together: the timetable starts runs, which note in the ledger what the status shows. */
export function createSync({ transport, ...given }: SyncOptions): RunningSync {
  const { cache, clock, settings } = given;
  const closing = new AbortController();
  const saved = readSavedStatus(cache);
  const { pausedUntil } = saved;
  const monitor = createMonitor({ transport, clock, pausedUntil, onChange: onConnectionChange });
  const queue = createRequestQueue(monitor.transport, clock);
  const backgroundApi = (lane: Lane) => withPageRetries(createHttpApi(queue.lane(lane)), clock);
  const apis = {
    tap: createHttpApi(queue.lane("tap")),
    news: backgroundApi("news"),
    listings: backgroundApi("listings"),
    backlog: backgroundApi("backlog"),
    chores: backgroundApi("chores"),
  };
  const directory = openDirectory(cache, apis.tap, monitor.serverNow);
  const checkpoints = openCheckpoints(cache, clock);
  const parts: SyncParts = { ...given, apis, checkpoints, directory, monitor };

  const ledger = createLedger(parts, saved, (repoId) => status.update(repoId));
  const status = openStatus(parts, ledger, saved);
  const onEnd = () => timetable.plan();
  const runner = createRunner({ parts, ledger, status, queue, closed: closing.signal, onEnd });
  const timetable = createTimetable(parts, runner, status.activity);
  const pauseAlarm = createAlarm(clock);

  function onConnectionChange() {
    if (closing.signal.aborted) return;
    status.update();
    watchPause();
    timetable.plan(monitor.answering());
  }

  function watchPause() {
    const pauseEnd = monitor.pausedUntil("core") ?? monitor.reservedUntil();
    if (pauseEnd === null) pauseAlarm.clear();
    else pauseAlarm.set(pauseEnd - clock.now(), onConnectionChange);
  }

  cache.setExcluded(settings.get().excludedRepoIds);
  const stopWatchingSettings = settings.value$.onChange(({ getPrevious }) => {
    const { excludedRepoIds } = settings.get();
    cache.setExcluded(excludedRepoIds);
    const includedAgain = getPrevious().excludedRepoIds.filter(
      (repoId: number) => !excludedRepoIds.includes(repoId),
    );
    includedAgain.forEach(ledger.owe);
    status.update();
    if (includedAgain.length > 0) void timetable.start("owed");
    else timetable.plan();
  });
  watchPause();

  return {
    api: apis.tap,
    directory,
    sync: {
      state$: status.state$,
      choreRuns$: runner.choreRuns$,
      run() {
        status.activity.refreshes++;
        return timetable.start("all");
      },
      setForeground(foreground) {
        if (closing.signal.aborted) return;
        // Timers stand still while a phone sleeps.
        status.update();
        watchPause();
        timetable.setForeground(foreground);
      },
      setConnected(connected) {
        if (connected === status.activity.connected) return;
        status.activity.connected = connected;
        status.update();
        timetable.plan(true);
      },
      refreshThread: ({ repoId, number }) =>
        refreshThread(jobFor(parts, repoId, "tap"), number, mayReadProjects(parts.scopes)).finally(
          () => status.update(repoId),
        ),
      hasSpareQuota: () => monitor.pausedUntil("core") === null && monitor.hasSpareQuota(),
      lastSyncedAt: (repoId) => ledger.syncedAt.get(repoId) ?? null,
      missingFrom: status.missingFrom,
      missingFromThread: status.missingFromThread,
    },
    close() {
      closing.abort();
      ledger.run.halt = { cause: new Abandoned() };
      timetable.setForeground(false);
      pauseAlarm.clear();
      stopWatchingSettings();
      queue.close();
    },
  };
}
