import { finishAll } from "@issue-client/core/scheduling/concurrency";
import type { DeviceStorage } from "@issue-client/core/storage/storage";

import { bulkStore, destroyBulkStores } from "./bulk";
import { destroyInstances, instance, put, remove, scrubFile } from "./instances";
import { destroyPictureFolders } from "./picture-folder";

export const deviceStorage: DeviceStorage = {
  small: (name, salvage) => ({
    get: (key) => instance(name, salvage).getString(key),
    set: (key, value) => put(instance(name, salvage), key, value),
    delete: (key) => remove(instance(name, salvage), key),
    keys: () => instance(name, salvage).getAllKeys(),
    scrub: () => scrubFile(instance(name, salvage), "blank"),
  }),
  bulk: bulkStore,
  destroy: (prefix) =>
    finishAll([destroyInstances(prefix), destroyBulkStores(prefix), destroyPictureFolders(prefix)]),
};
