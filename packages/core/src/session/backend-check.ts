import { ApiError } from "../api/error";
import { createHttpApi } from "../api/http-api";
import type { Transport } from "../api/transport";
import { API_VERSION, type Mode } from "../contract/auth";

/** Resolves to the backend's mode, and rejects if it lacks routes that this app needs. */
export async function checkBackend(transport: Transport): Promise<Mode> {
  const { mode, apiVersion } = await createHttpApi(transport).health();
  if (apiVersion >= API_VERSION) return mode;
  throw new ApiError({
    code: "misconfigured",
    message: "The server is older than this app, and needs an update.",
  });
}

/** Holds calls back until `check` has passed once. While it fails, each call fails with it. */
export function afterCheck(transport: Transport, check: () => Promise<void>): Transport {
  let checking: Promise<void> | null = null;
  function begin() {
    const started = check();
    started.catch(() => (checking = null));
    return started;
  }
  checking = begin();
  return async (call) => {
    await (checking ??= begin());
    return transport(call);
  };
}
