import type { PictureFolder } from "@issue-client/core/offline-pictures/folder";
import { Directory, File, Paths } from "expo-file-system";

/** Neither iOS nor Android backs up the cache directory. */
const root = () => new Directory(Paths.cache, "pictures");
/** Each folder that is in use, with its last write. */
const open = new Map<string, { writing: Promise<unknown> }>();

/** Keeps a second copy out of the system's HTTP cache, which Sign out does not reach. */
export const UNCACHED: RequestInit = { headers: { "cache-control": "no-store" } };

export function pictureFolder(folderName: string): PictureFolder {
  const directory = new Directory(root(), folderName);
  const use = { writing: Promise.resolve() as Promise<unknown> };
  open.set(folderName, use);
  return {
    // A file's name holds its size, since asking thousands of files for theirs would block a launch.
    list: async () =>
      (directory.exists ? directory.list() : []).map(({ name: fileName, uri }) => {
        const [name = "", bytes] = fileName.split("_");
        return { name, bytes: Number(bytes) || 0, uri };
      }),
    async write(name, content) {
      if (open.get(folderName) !== use) throw new Error("The pictures have been wiped.");
      directory.create({ intermediates: true, idempotent: true });
      const file = new File(directory, `${name}_${content.byteLength}`);
      await (use.writing = file.write(content));
      return { name, bytes: content.byteLength, uri: file.uri };
    },
    async remove({ uri }) {
      const file = new File(uri);
      if (file.exists) file.delete();
    },
  };
}

export async function destroyPictureFolders(prefix: string): Promise<void> {
  for (const [name, { writing }] of open) {
    if (name.startsWith(prefix) && open.delete(name)) await Promise.allSettled([writing]);
  }
  for (const folder of root().exists ? root().list() : []) {
    if (folder.name.startsWith(prefix)) folder.delete();
  }
}
