import { z } from "zod";

import { faults$, faultSchema } from "../faults";
import { readJson } from "../storage/persisted";
import type { SmallStore } from "../storage/storage";

const KEY = "faults";

/** Carries the log of faults over restarts, in a store that Sign out wipes. Returns what stops it. */
export function keepFaults(userStore: SmallStore): () => void {
  const ofThisLaunch = faults$.peek();
  const earlier = (readJson(userStore, KEY, z.array(faultSchema)) ?? []).filter(
    ({ where, kind }) => !ofThisLaunch.some((it) => it.where === where && it.kind === kind),
  );
  const stop = faults$.onChange(({ value }) => {
    try {
      userStore.set(KEY, JSON.stringify(value));
    } catch {
      // A full disk is a likely fault itself, and logging this one would loop.
    }
  });
  faults$.set([...earlier, ...ofThisLaunch]);
  return stop;
}
