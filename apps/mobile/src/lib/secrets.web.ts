import type { SecretStore } from "@issue-client/core/storage/storage";

const KEY = "grant";

// Tabs share one cache, which has room for one writer, so the latest to be signed in takes over.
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
  clear: async () => sessionStorage.removeItem(KEY),
};
