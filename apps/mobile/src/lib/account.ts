import type { Account } from "@issue-client/core/session/client";
import { Image } from "expo-image";
import { router } from "expo-router";

import { deviceClient } from "./device-client";

/** Leaves nothing of the account on the device. */
export function signOut(): Promise<void> {
  return replaceSession(() => deviceClient().signOut());
}

/** The same, for an account that is no longer signed in. */
export function removeAccount(account: Account): Promise<void> {
  return deviceClient().removeAccount(account).finally(clearImages);
}

/** Drops all that can be fetched again, and syncs afresh. */
export function clearCache(): Promise<void> {
  return replaceSession(() => deviceClient().clearCache());
}

async function replaceSession(replace: () => Promise<void>): Promise<void> {
  // The next session starts at the list, not on the screen that ended this one.
  router.dismissTo("/");
  try {
    await replace();
  } finally {
    await clearImages();
  }
}

export async function clearImages(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
