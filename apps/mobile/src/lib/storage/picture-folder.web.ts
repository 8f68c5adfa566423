import type { PictureFolder } from "@issue-client/core/offline-pictures/folder";
import { createStore, del, delMany, getMany, keys, set } from "idb-keyval";

const database = createStore("github-issue-client-pictures", "pictures");
/** Each folder that is in use, with the addresses that it has handed out. */
const open = new Map<string, string[]>();

const keysFrom = async (prefix: string) =>
  (await keys<string>(database)).filter((key) => key.startsWith(prefix));

/** Keeps a second copy out of the browser's cache, which Sign out does not reach. */
export const UNCACHED: RequestInit = { cache: "no-store" };

export function pictureFolder(folderName: string): PictureFolder {
  const prefix = `${folderName}/`;
  const uris: string[] = [];
  open.set(folderName, uris);
  const fileOf = (name: string, blob: Blob) => {
    const uri = URL.createObjectURL(blob);
    uris.push(uri);
    return { name, bytes: blob.size, uri };
  };
  return {
    async list() {
      const found = await keysFrom(prefix);
      const blobs = await getMany<Blob>(found, database);
      return blobs.flatMap((blob, at) =>
        blob ? fileOf(found[at]!.slice(prefix.length), blob) : [],
      );
    },
    async write(name, content, type) {
      if (open.get(folderName) !== uris) throw new Error("The pictures have been wiped.");
      const blob = new Blob([content], { type });
      await set(prefix + name, blob, database);
      return fileOf(name, blob);
    },
    remove({ name, uri }) {
      URL.revokeObjectURL(uri);
      return del(prefix + name, database);
    },
  };
}

export async function destroyPictureFolders(prefix: string): Promise<void> {
  for (const [name, uris] of open) {
    if (name.startsWith(prefix) && open.delete(name)) uris.forEach(URL.revokeObjectURL);
  }
  await delMany(await keysFrom(prefix), database);
}
