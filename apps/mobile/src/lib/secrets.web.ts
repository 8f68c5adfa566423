import type { SecretStore } from "@issue-client/core/storage/storage";

const KEY = "grant";

/** A browser has no keychain, so the grant lives only as long as the tab. */
export const secrets: SecretStore = {
  read: async () => sessionStorage.getItem(KEY),
  write: async (secret) => sessionStorage.setItem(KEY, secret),
  clear: async () => sessionStorage.removeItem(KEY),
};
