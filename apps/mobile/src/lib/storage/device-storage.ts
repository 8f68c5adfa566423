import type { DeviceStorage } from "@issue-client/core/storage/storage";

import { bulkStore, destroyBulkStores } from "./bulk";
import { destroyInstances, instance, put } from "./instances";

export const deviceStorage: DeviceStorage = {
  small: (name) => ({
    get: (key) => instance(name).getString(key),
    set: (key, value) => put(instance(name), key, value),
    delete: (key) => void instance(name).remove(key),
    keys: () => instance(name).getAllKeys(),
  }),
  bulk: bulkStore,
  async destroy(prefix) {
    destroyInstances(prefix);
    await destroyBulkStores(prefix);
  },
};
