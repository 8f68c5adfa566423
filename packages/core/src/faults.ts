import { observable } from "@legendapp/state";
import { z } from "zod";

import { framesOf } from "./stack-frames";

const MOST_FAULTS = 40;
const MOST_FRAMES = 4;

export const faultSchema = z.object({
  where: z.string(),
  kind: z.string(),
  frames: z.array(z.string()),
  count: z.number(),
  /** When it last happened, in epoch milliseconds. */
  at: z.number(),
});
export type Fault = z.infer<typeof faultSchema>;

/** What went wrong in the background, oldest first. It leaves the device only if the user copies it. */
export const faults$ = observable<Fault[]>([]);

/**
 * Notes a failure that no screen reports. `where` is a fixed phrase. The error's message is left
 * out, since it can quote a token or an issue.
 */
export function logFault(where: string, error: unknown): undefined {
  const kind = kindOf(error);
  if (kind === "AbortError") return;
  const faults = faults$.peek();
  const same = faults.find((fault) => fault.where === where && fault.kind === kind);
  const frames = framesOf(error).slice(0, MOST_FRAMES);
  const fault = { where, kind, frames, count: (same?.count ?? 0) + 1, at: Date.now() };
  faults$.set([...faults.filter((other) => other !== same), fault].slice(-MOST_FAULTS));
}

function kindOf(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  return "code" in error ? `${error.name} ${String(error.code)}` : error.name;
}

export function describeFaults(faults: Fault[]): string {
  return faults
    .flatMap(({ where, kind, frames, count, at }) => [
      `${new Date(at).toISOString()} ${where}: ${kind}${count > 1 ? ` (${count} times)` : ""}`,
      ...frames,
    ])
    .join("\n");
}
