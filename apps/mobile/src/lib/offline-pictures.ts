import { openOfflinePictures } from "@issue-client/core/offline-pictures/offline-pictures";
import { cachePrefix } from "@issue-client/core/session/account-storage";
import { perSession } from "@issue-client/core/session/per-session";

import { pictureFolder, UNCACHED } from "./storage/picture-folder";

/** Its folder is named as the cache's stores are, so whatever wipes those wipes it. */
export const offlinePicturesOf = perSession((session) =>
  openOfflinePictures(session, {
    folder: pictureFolder(`${cachePrefix(session.account)}pictures`),
    fetch: (url, init) => fetch(url, { ...init, ...UNCACHED }),
  }),
);
