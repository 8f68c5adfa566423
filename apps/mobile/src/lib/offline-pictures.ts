import { openOfflinePictures } from "@issue-client/core/offline-pictures/offline-pictures";
import { cachePrefix } from "@issue-client/core/session/account-storage";
import { perSession } from "@issue-client/core/session/per-session";
import NetInfo from "@react-native-community/netinfo";

import { pictureFolder, UNCACHED } from "./storage/picture-folder";

/** Its folder is named as the cache's stores are, so whatever wipes those wipes it. */
export const offlinePicturesOf = perSession((session) =>
  openOfflinePictures(session, {
    folder: pictureFolder(`${cachePrefix(session.account)}pictures`),
    async fetch(url, init) {
      // Android sends no event when Wi-Fi turns metered. A refresh does, which aborts this request.
      await NetInfo.refresh();
      return fetch(url, { ...init, ...UNCACHED });
    },
  }),
);
