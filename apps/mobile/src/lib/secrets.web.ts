import type { SecretStore } from "@issue-client/core/storage/storage";

const KEY = "grant";

// Tabs share one cache, which has room for one writer, so the latest to be signed in takes over.
// A tab that wipes an account stops the others too, or they would write it back.
const signedInTabs = new BroadcastChannel("signed-in");
signedInTabs.onmessage = () => {
  if (sessionStorage.getItem(KEY) === null) return;
  sessionStorage.removeItem(KEY);
  location.reload();
};

/** A browser has no keychain, so the grant lives only as long as the tab. */
export const secrets: SecretStore = {
  async read() {
    const secret = sessionStorage.getItem(KEY);
    if (secret !== null) signedInTabs.postMessage(null);
    return secret;
  },
  async write(secret) {
    sessionStorage.setItem(KEY, secret);
    signedInTabs.postMessage(null);
  },
  async clear() {
    sessionStorage.removeItem(KEY);
    signedInTabs.postMessage(null);
  },
};
