import type { DeviceStorage } from "@issue-client/core/storage/storage";

import { bulkStore, destroyBulkStores } from "./bulk";
import { destroyInstances, instance, put } from "./instances";

export const deviceStorage: DeviceStorage = {
  small: (name, salvage) => ({
    get: (key) => instance(name, salvage).getString(key),
    set: (key, value) => put(instance(name, salvage), key, value),
    delete: (key) => void instance(name, salvage).remove(key),
    keys: () => instance(name, salvage).getAllKeys(),
  }),
  bulk: bulkStore,
  async destroy(prefix) {
    destroyInstances(prefix);
    await destroyBulkStores(prefix);
  },
};
