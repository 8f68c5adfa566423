import type { Client } from "@issue-client/core/session/client";
import { createClient } from "@issue-client/core/session/create-client";

import { backendUrl } from "./backend-url";
import { deviceClock } from "./device-clock";
import { secrets } from "./secrets";
import { deviceStorage } from "./storage/device-storage";

let client: Client | undefined;

/** The core, wired to this device. */
export function deviceClient(): Client {
  const baseUrl = backendUrl();
  if (!baseUrl)
    throw new Error("This build has no backend. Set EXPO_PUBLIC_API_URL and build it again.");
  client ??= createClient({
    baseUrl,
    fetch: (url, init) => fetch(url, init),
    storage: deviceStorage,
    secrets,
    clock: deviceClock,
  });
  return client;
}
