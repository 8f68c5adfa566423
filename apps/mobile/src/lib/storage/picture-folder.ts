import type { PictureFolder } from "@issue-client/core/offline-pictures/folder";
import { StorageFullError } from "@issue-client/core/storage/storage";
import { Directory, File, Paths } from "expo-file-system";

/** Neither iOS nor Android backs up the cache directory. */
const root = () => new Directory(Paths.cache, "pictures");
const UNFINISHED = "unfinished";
/** In bytes. Pictures never take the last of a disk, which drafts and sync need. */
const ROOM_FOR_TEXT = 200_000_000;
/** Each folder that is in use, with its last write. */
const open = new Map<string, { writing: Promise<unknown> }>();

/** Keeps a second copy out of the system's HTTP cache, which Sign out does not reach. */
export const UNCACHED: RequestInit = { headers: { "cache-control": "no-store" } };

/** A picture gets its name only once it is whole, since half of one would show without an error. */
async function writeWhole(directory: Directory, fileName: string, content: ArrayBuffer) {
  directory.create({ intermediates: true, idempotent: true });
  const file = new File(directory, UNFINISHED);
  await file.write(content);
  file.rename(fileName);
  return file.uri;
}

export function pictureFolder(folderName: string): PictureFolder {
  const directory = new Directory(root(), folderName);
  const use = { writing: Promise.resolve() as Promise<unknown> };
  open.set(folderName, use);
  return {
    async list() {
      const unfinished = new File(directory, UNFINISHED);
      if (unfinished.exists) unfinished.delete();
      // A file's name holds its size, since asking thousands of files for theirs would block a launch.
      return (directory.exists ? directory.list() : []).map(({ name: fileName, uri }) => {
        const [name = "", bytes] = fileName.split("_");
        return { name, bytes: Number(bytes) || 0, uri };
      });
    },
    async write(name, content) {
      if (open.get(folderName) !== use) throw new Error("The pictures have been wiped.");
      if (Paths.availableDiskSpace < ROOM_FOR_TEXT) throw new StorageFullError();
      const bytes = content.byteLength;
      const writing = (use.writing = writeWhole(directory, `${name}_${bytes}`, content));
      return { name, bytes, uri: await writing };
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
