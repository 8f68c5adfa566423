import type { Api } from "../api/api";
import { createHttpApi } from "../api/http-api";
import { createMonitor } from "../api/monitor";
import { createRequestQueue } from "../api/request-queue";
import type { Transport } from "../api/transport";
import type { IssueCache } from "../cache/cache";
import { MINUTE, SECOND, type Clock } from "../scheduling/clock";
import type { Persisted } from "../storage/persisted";
import type { Settings } from "../user/settings";
import { openCheckpoints } from "./checkpoint";
import { doChores } from "./chores";
import { missingFromRepositories, missingFromThread } from "./completeness";
import { openDirectory } from "./directory";
import { createRounds, type Scope } from "./rounds";
import { openStatus } from "./status";
import type { Directory, Sync } from "./sync";
import { includedRepositories, type SyncParts } from "./sync-parts";
import { refreshThread } from "./threads";

const FIRST_RETRY = 5 * SECOND;
/** Nothing but a request tells that the backend is back. */
const SLOWEST_OFFLINE_RETRY = MINUTE;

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

/** Decides when to sync. What a sync does is in `rounds`. */
export function createSync({
  transport,
  cache,
  clock,
  scopes,
  settings,
}: SyncOptions): RunningSync {
  const status = openStatus(cache.extras, clock);
  const { pausedUntil } = status.get();
  const monitor = createMonitor({ transport, clock, pausedUntil, onChange: reportConnection });
  const queue = createRequestQueue(monitor.transport, clock);
  const apis = {
    tap: createHttpApi(queue.lane("tap")),
    issues: createHttpApi(queue.lane("issues")),
    comments: createHttpApi(queue.lane("comments")),
    chores: createHttpApi(queue.lane("chores")),
  };
  const directory = openDirectory(cache, apis.tap, monitor.serverNow);
  const checkpoints = openCheckpoints(cache);
  const parts: SyncParts = {
    apis,
    cache,
    checkpoints,
    clock,
    directory,
    monitor,
    scopes,
    settings,
  };
  const rounds = createRounds(parts, status);

  let closed = false;
  let foreground = false;
  let connected = true;
  let running: { scope: Scope; done: Promise<void> } | null = null;
  let anotherRound = false;
  let chores: "idle" | "running" | "again" = "idle";
  /** When the last sync of this launch began that was not a mere retry. */
  let startedAt: number | null = null;
  let incompleteRounds = 0;
  let cancelTimer = () => {};
  let cancelPauseTimer = () => {};

  function start(scope: Scope): Promise<void> {
    if (closed) return Promise.resolve();
    if (running?.scope === "all" && scope === "all") return running.done;
    rounds.want(scope);
    if (scope !== "owed") startedAt = clock.now();
    anotherRound = true;
    if (running) return running.done;

    const done = Promise.resolve().then(runRounds);
    running = { scope, done };
    cancelTimer();
    queue.holdChores(true);
    status.update({ running: true, done: 0, total: null });
    return done;
  }

  async function runRounds() {
    while (anotherRound && !closed) {
      anotherRound = false;
      incompleteRounds = (await rounds.run()) ? 0 : incompleteRounds + 1;
    }
    running = null;
    if (closed) return;
    queue.holdChores(false);
    schedule();
    status.update({ running: false });
    if (monitor.answering() && status.get().error === null) void runChores();
  }

  async function runChores() {
    const idle = chores === "idle";
    chores = "again";
    if (!idle) return;
    while (chores === "again" && !closed) {
      chores = "running";
      await doChores(parts, () => closed);
    }
    chores = "idle";
  }

  function schedule() {
    cancelTimer();
    if (closed || running || !foreground || !connected) return;
    if (status.get().pausedUntil !== null || startedAt === null) return;
    const interval = settings.get().syncMinutes * MINUTE;
    const untilTimed = Math.min(startedAt + interval - clock.now(), interval);
    const untilRetry = retryDelay();
    if (untilTimed <= 0) void start("timed");
    else if (untilRetry < untilTimed) cancelTimer = clock.after(untilRetry, () => start("owed"));
    else cancelTimer = clock.after(untilTimed, () => start("timed"));
  }

  function retryDelay(): number {
    const backedOff = FIRST_RETRY * 2 ** Math.max(incompleteRounds - 1, 0);
    if (!monitor.answering()) return Math.min(backedOff, SLOWEST_OFFLINE_RETRY);
    return incompleteRounds > 0 ? backedOff : Infinity;
  }

  /** Picks up what is owed as soon as the obstacle has gone. */
  function resume() {
    const interrupted = incompleteRounds > 0 || !monitor.answering();
    if (interrupted && foreground && connected) void start("owed");
    else schedule();
  }

  function reportConnection() {
    if (closed) return;
    const before = status.get();
    const offline = !connected || !monitor.answering();
    const pausedUntil = monitor.pausedUntil("core");
    if (offline === before.offline && pausedUntil === before.pausedUntil) return;
    status.update({ offline, pausedUntil });
    watchPause();
    if (pausedUntil === null && !offline && !running) resume();
    else schedule();
  }

  function watchPause() {
    cancelPauseTimer();
    const pauseEnd = monitor.pausedUntil("core");
    if (pauseEnd === null) return;
    cancelPauseTimer = clock.after(pauseEnd - clock.now(), () => {
      reportConnection();
      // A timer may fire early, and the device's clock may have been set back.
      watchPause();
    });
  }

  let excludedIds = settings.get().excludedRepoIds;
  cache.setExcluded(excludedIds);
  const stopWatchingSettings = settings.value$.onChange(() => {
    const before = excludedIds;
    excludedIds = settings.get().excludedRepoIds;
    cache.setExcluded(excludedIds);
    const includedAgain = before.filter((repoId) => !excludedIds.includes(repoId));
    for (const repoId of includedAgain) rounds.owe(repoId);
    if (includedAgain.length > 0) void start("owed");
    else schedule();
  });
  reportConnection();
  watchPause();

  return {
    api: apis.tap,
    directory,
    sync: {
      state$: status.state$,
      run: () => start("all"),
      setForeground(value) {
        foreground = value;
        // Timers stand still while a phone sleeps.
        reportConnection();
        watchPause();
        if (foreground && startedAt === null) void start("all");
        else if (!running) resume();
      },
      setConnected(value) {
        if (value === connected) return;
        connected = value;
        reportConnection();
        resume();
      },
      refreshThread: (ref) => refreshThread(apis.tap, cache, ref),
      lastSyncedAt: (repoId) => status.visitedAt(repoId) ?? null,
      missingFrom: (repoIds = includedRepositories(parts).map(({ id }) => id)) =>
        missingFromRepositories(checkpoints, repoIds),
      missingFromThread: (ref) => missingFromThread(cache, checkpoints, ref),
    },
    close() {
      closed = true;
      cancelTimer();
      cancelPauseTimer();
      stopWatchingSettings();
      queue.close();
    },
  };
}
