import { MINUTE, SECOND, type Clock } from "../scheduling/clock";
import type { Scope } from "./rounds";
import type { Runner } from "./runner";
import type { Activity } from "./status";
import type { SyncParts } from "./sync-parts";

const FIRST_RETRY = 5 * SECOND;
/** Nothing but a request tells that the backend is back. */
const SLOWEST_OFFLINE_RETRY = MINUTE;

/** One timer, which each `set` replaces. */
export function createAlarm(clock: Clock) {
  let cancel = () => {};
  return {
    clear: () => cancel(),
    set(ms: number, task: () => void) {
      cancel();
      cancel = clock.after(ms, task);
    },
  };
}

/** Decides when the next sync begins, while the app is in the foreground and connected. */
export function createTimetable(
  { clock, monitor, settings }: SyncParts,
  runner: Runner,
  activity: Activity,
) {
  const alarm = createAlarm(clock);
  let foreground = false;
  /** When the last sync of this launch began that was not a mere retry. */
  let startedAt: number | null = null;

  const interval = () => settings.get().syncMinutes * MINUTE;

  function start(scope: Scope): Promise<void> {
    alarm.clear();
    const done = runner.start(scope);
    if (scope !== "owed") startedAt = clock.now();
    void runner.roundsEnded()?.then(() => {
      // Where visiting takes most of the interval, the next sync waits, so that chores get a turn.
      if (scope !== "owed") startedAt = Math.max(startedAt!, clock.now() - interval() / 2);
      plan();
    });
    return done;
  }

  function retryDelay(): number {
    if (activity.running) return Infinity;
    const backedOff = FIRST_RETRY * 2 ** Math.max(runner.runsWithoutProgress() - 1, 0);
    if (!monitor.answering()) return Math.min(backedOff, SLOWEST_OFFLINE_RETRY);
    return runner.isComplete() || monitor.reservedUntil() !== null ? Infinity : backedOff;
  }

  /** With `obstacleGone`, what is left undone is tried at once. */
  function plan(obstacleGone = false) {
    alarm.clear();
    if (!foreground || !activity.connected || startedAt === null) return;
    if (runner.roundsEnded() !== null || monitor.pausedUntil("core") !== null) return;
    const untilTimed = Math.min(startedAt + interval() - clock.now(), interval());
    const untilRetry = retryDelay();
    if (untilTimed <= 0) void start("timed");
    else if (obstacleGone && untilRetry < Infinity) void start("owed");
    else if (untilRetry < untilTimed) alarm.set(untilRetry, () => start("owed"));
    else alarm.set(untilTimed, () => start("timed"));
  }

  return {
    start,
    plan,
    setForeground(value: boolean) {
      foreground = value;
      if (foreground && startedAt === null) void start("all");
      else plan(true);
    },
  };
}
