import type { Api } from "../api/api";
import { hasErrorCode } from "../api/error";
import { SECOND, sleep, type Clock } from "../scheduling/clock";
import type { DeviceCode, Grant, PollResult } from "../contract/auth";

const DENIED = "The request was denied on GitHub.";
const EXPIRED = "The code expired before it was approved.";

interface DeviceFlowOptions {
  api: Api;
  clock: Clock;
  signal: AbortSignal;
  onCode(code: DeviceCode): void;
}

/** Resolves to null once aborted, and rejects with a sentence to show. */
export async function runDeviceFlow(options: DeviceFlowOptions): Promise<Grant | null> {
  const { api, clock, signal, onCode } = options;
  const code = await api.startDeviceFlow();
  if (signal.aborted) return null;
  onCode(code);

  const deadline = clock.now() + code.expiresIn * SECOND;
  let { interval } = code;
  for (;;) {
    await sleep(clock, interval * SECOND, signal);
    if (signal.aborted) return null;
    const result = await api.pollDeviceFlow(code.deviceCode).catch((error): PollResult => {
      // The connection often drops while the user is away in the browser.
      if (!isPassing(error)) throw error;
      return { status: "pending", interval: Math.max(interval, error.retryAfter ?? 0) };
    });
    if (result.status === "approved") return result.grant;
    if (result.status === "denied") throw new Error(DENIED);
    if (result.status === "expired" || clock.now() >= deadline) throw new Error(EXPIRED);
    interval = result.interval ?? interval;
  }
}

export function isPassing(error: unknown) {
  return hasErrorCode(error, "unreachable", "timeout", "upstream", "rate_limited");
}
