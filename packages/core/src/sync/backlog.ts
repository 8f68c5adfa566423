import { isUnanswered } from "../api/error";
import { MAX_IN_FLIGHT, type Lane } from "../api/request-queue";
import type { IssueRef } from "../contract/issue";
import { logFault } from "../faults";
import { dueListings, hasAllIssues, hasAllPosts, wasFilled, type Checkpoint } from "./checkpoint";
import { readSpan, spanKey } from "./feeds";
import { createFirstThreads } from "./first-threads";
import { stopsEverything } from "./job";
import type { Ledger } from "./ledger";
import { finishListing } from "./listings";
import { isReconcileDue, reconcile } from "./reconcile";
import { jobFor, WORKERS, type SyncParts } from "./sync-parts";
import { refreshComments } from "./threads";
import { createWorkPool, type Task } from "./work-pool";

export type Backlog = ReturnType<typeof createBacklog>;

/** A repository whose visit left work to do. */
interface Entry {
  repoId: number;
  /** The listings and spans that are being read. */
  taken: Set<string>;
  /** Those that wait for the next visit. */
  failed: Set<string>;
}

/** Works off what visits leave: the rest of listings and feeds, and then the check for deletions. */
export function createBacklog(parts: SyncParts, ledger: Ledger) {
  const { cache, checkpoints, monitor } = parts;
  const pool = createWorkPool(WORKERS, nextTask);
  const pickThreads = createFirstThreads(cache);
  /** In the order of their visits, so the most recently active come first. */
  const entries = new Map<number, Entry>();
  const threads = { waiting: [] as IssueRef[], mayBeMore: false, picking: false };
  let listingsUnderWay = 0;
  let isHeld = false;

  const job = (repoId: number, lane: Lane) => jobFor(parts, repoId, lane, ledger.proceed);

  function nextTask(): Task | undefined {
    if (ledger.isHalted()) return undefined;
    const all = [...entries.values()].flatMap((entry) => {
      const checkpoint = checkpoints.find(entry.repoId);
      return checkpoint ? { entry, checkpoint } : [];
    });
    const first = (find: (entry: Entry, checkpoint: Checkpoint) => Task | undefined) => {
      // A few pages of news must not wait behind another repository's first sync.
      for (const isFilled of [true, false]) {
        for (const { entry, checkpoint } of all) {
          const task = wasFilled(checkpoint) === isFilled && find(entry, checkpoint);
          if (task) return task;
        }
      }
      return undefined;
    };
    const finishing = first(finishTask);
    if (finishing || isHeld || monitor.reservedUntil() !== null) return finishing;
    // A listing's pages follow one another, so one listing always runs beside the threads.
    return (
      (listingsUnderWay === 0 ? first(listingTask) : undefined) ??
      threadTask() ??
      (listingsUnderWay < MAX_IN_FLIGHT ? first(listingTask) : undefined) ??
      first(spanTask)
    );
  }

  function take(entry: Entry, key: string, work: () => Promise<void>): Task | undefined {
    if (entry.taken.has(key) || entry.failed.has(key)) return undefined;
    entry.taken.add(key);
    return async () => {
      if (!(await ledger.attempt(entry.repoId, work))) entry.failed.add(key);
      entry.taken.delete(key);
    };
  }

  function finishTask(entry: Entry, checkpoint: Checkpoint): Task | undefined {
    const { repoId } = entry;
    if (!hasAllIssues(checkpoint) || !hasAllPosts(checkpoint.comments)) return undefined;
    const visit = ledger.visitOf(repoId);
    if (!visit || entry.taken.size > 0) return undefined;
    return take(entry, "finish", async () => {
      const openCount = ledger.listing.openCounts[repoId];
      const check = job(repoId, "news");
      if (isReconcileDue(check, openCount)) await reconcile(check, openCount);
      // A visit in the meantime may have left more to do.
      if (ledger.visitOf(repoId) !== visit) return;
      entries.delete(repoId);
      ledger.settle(repoId, visit);
    });
  }

  function listingTask(entry: Entry, checkpoint: Checkpoint): Task | undefined {
    for (const listing of dueListings(checkpoint)) {
      const task = take(entry, `listing ${listing.id}`, () =>
        finishListing(job(entry.repoId, "listings"), listing, () => {
          ledger.advance(entry.repoId);
          threads.mayBeMore ||= listing.kind === "first";
          pool.fill();
        }).finally(() => listingsUnderWay--),
      );
      if (!task) continue;
      listingsUnderWay++;
      return task;
    }
    return undefined;
  }

  function spanTask(entry: Entry, checkpoint: Checkpoint): Task | undefined {
    for (const span of checkpoint.comments.spans.filter(({ again }) => !again)) {
      const task = take(entry, spanKey(span), async () => {
        await readSpan(job(entry.repoId, "backlog"), "comments", span, pool.idleWorkers);
        ledger.advance(entry.repoId);
      });
      if (task) return task;
    }
    return undefined;
  }

  function threadTask(): Task | undefined {
    const ref = threads.waiting.shift();
    if (ref) return () => readThread(ref);
    if (!threads.mayBeMore || threads.picking) return undefined;
    threads.picking = true;
    return pickMoreThreads;
  }

  async function readThread({ repoId, number }: IssueRef) {
    await ledger.attempt(repoId, async () => {
      const threadJob = job(repoId, "backlog");
      threadJob.proceed();
      await refreshComments(threadJob, number).catch((error) => {
        if (stopsEverything(error) || isUnanswered(error)) throw error;
        // No harm is done, since the feed brings these comments too.
        logFault("reading a thread ahead", error);
      });
    });
  }

  async function pickMoreThreads() {
    threads.mayBeMore = false;
    const known = [...entries.keys()].flatMap((repoId) => {
      const checkpoint = checkpoints.find(repoId);
      return checkpoint ? [[repoId, checkpoint] as const] : [];
    });
    try {
      threads.waiting.push(...(await pickThreads(new Map(known))));
    } catch (error) {
      logFault("picking threads to read ahead", error);
    }
    threads.picking = false;
  }

  return {
    /** Takes on a repository that was just visited, and tries again what failed in it. */
    add(repoId: number) {
      const taken = entries.get(repoId)?.taken ?? new Set();
      entries.set(repoId, { repoId, taken, failed: new Set() });
      pool.fill();
    },
    /** Begins no long work until `release`, so that it can be put in order first. */
    hold: () => void (isHeld = pool.idleWorkers() === WORKERS),
    async release() {
      if (isHeld) await pickMoreThreads();
      isHeld = false;
      pool.fill();
    },
    drain: pool.drain,
    /** What is left is stored in the checkpoints, and comes back with the next visits. */
    clear: () => entries.clear(),
  };
}
