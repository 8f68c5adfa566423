import { observable, observe } from "@legendapp/state";
import { z } from "zod";

import { logFault } from "../faults";
import { takeTurns } from "../scheduling/concurrency";
import { createPacer } from "../scheduling/pacer";
import type { Session } from "../session/client";
import { persisted } from "../storage/persisted";
import type { Fetch } from "./download";
import { fileNameOf, type PictureFolder } from "./folder";
import { runRound, tidy, type RoundResult } from "./round";
import { openShelf } from "./shelf";
import { createSigner } from "./signer";
import { forgetFindings } from "./wanted";

export const PICTURE_BUDGET = 200_000_000;

export type PictureProgress =
  | { step: "off" | "no connection" | "after sync" | "fetching" | "failed" }
  | ({ step: "done" } & RoundResult);

export interface PictureDevice {
  folder: PictureFolder;
  fetch: Fetch;
  budget?: number;
}

/** Keeps the pictures of open items on the device. A selector follows each of its reads. */
export function openOfflinePictures(session: Session, device: PictureDevice) {
  const { folder, fetch, budget = PICTURE_BUDGET } = device;
  const { state$, choreRuns$ } = session.sync;
  const shelf = openShelf(folder);
  const enabled = persisted(session.userStore, "offline-pictures", z.boolean(), true);
  const unmetered$ = observable(false);
  const revision$ = observable(0);
  let progress: PictureProgress = { step: "after sync" };

  const inTurn = takeTurns();
  const inBackground = (task: () => Promise<void>) =>
    void inTurn(task).catch((error: unknown) => logFault("offline pictures", error));
  inBackground(shelf.load);

  function report(next: PictureProgress) {
    progress = next;
    revision$.set((revision) => revision + 1);
  }

  async function removeAll() {
    for (const name of shelf.names()) await shelf.remove(name);
    await forgetFindings(session);
  }

  /** A repository's pictures must leave with it, also while none may be fetched. */
  async function removeUnwanted(signal: AbortSignal) {
    await session.cache.ready;
    if (shelf.usage().count === 0) await forgetFindings(session);
    else await tidy(session, shelf, createPacer(session.clock).begin(signal));
  }

  /** Gives the task for the rounds between two syncs. It does nothing while the cache is unchanged. */
  function fetcherUntil(signal: AbortSignal) {
    const { cache } = session;
    const addressOf = createSigner(session);
    let covered: number | undefined;
    return async () => {
      try {
        await cache.ready;
        if (signal.aborted || covered === cache.revision$.peek()) return;
        covered = cache.revision$.peek();
        report({ step: "fetching" });
        const result = await runRound({ session, shelf, fetch, addressOf, budget, signal });
        if (!signal.aborted) report({ step: "done", ...result });
      } catch (error) {
        if (signal.aborted) return;
        report({ step: "failed" });
        throw error;
      }
    };
  }

  function nextStep(): Exclude<PictureProgress["step"], "done" | "failed"> {
    const { offline, running, syncedAt } = state$.get();
    if (!enabled.get()) return "off";
    if (!unmetered$.get()) return "no connection";
    // Text comes first, and what is wanted is known only once it is there.
    return running || offline || syncedAt === null ? "after sync" : "fetching";
  }

  return {
    /** False for a moment after launch, while `uriOf` cannot tell yet. */
    isListed: shelf.isListed,
    /** Where the picture of this address is on the device, if it is. */
    uriOf: shelf.uriOf,
    usage: shelf.usage,
    isEnabled: enabled.get,
    /** Switching off removes what was fetched. */
    setEnabled: enabled.set,
    setUnmetered: (unmetered: boolean) => void unmetered$.set(unmetered),
    /** For a file that cannot be shown, since the system may clear the folder at any time. */
    discard(url: string): void {
      shelf.remove(fileNameOf(url)).catch((error: unknown) => logFault("offline pictures", error));
    },
    progress(): PictureProgress {
      revision$.get();
      // Posts that are yet to come may bring more pictures.
      const isPremature =
        progress.step === "done" && progress.missing === 0 && session.sync.missingFrom().length > 0;
      return isPremature ? { step: "after sync" } : progress;
    },

    /** Runs a round after each sync, and another after its chores. Returns what stops it. */
    start(): () => void {
      let round = new AbortController();
      let fetchAhead: (() => Promise<void>) | undefined;
      const situation = () => `${nextStep()}, syncing: ${state$.get().running}`;
      const stop = observe(situation, () => {
        const step = nextStep();
        round.abort();
        const { signal } = (round = new AbortController());
        fetchAhead = step === "fetching" ? fetcherUntil(signal) : undefined;
        report({ step });
        if (step === "off") inBackground(removeAll);
        else if (fetchAhead) inBackground(fetchAhead);
        else if (!state$.peek().running) inBackground(() => removeUnwanted(signal));
      });
      const stopFollowingChores = choreRuns$.onChange(() => fetchAhead && inBackground(fetchAhead));
      return () => {
        stop();
        stopFollowingChores();
        round.abort();
      };
    },
  };
}
