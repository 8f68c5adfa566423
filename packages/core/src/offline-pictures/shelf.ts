import { observable } from "@legendapp/state";

import { fileNameOf, type PictureFile, type PictureFolder } from "./folder";

export type Shelf = ReturnType<typeof openShelf>;

/** The files of a folder, for reading at once. A selector follows `isListed`, `uriOf` and `usage`. */
export function openShelf(folder: PictureFolder) {
  const files = new Map<string, PictureFile>();
  const revision$ = observable(0);
  const listed$ = observable(false);
  let bytes = 0;

  function note(name: string, file: PictureFile | undefined) {
    bytes += (file?.bytes ?? 0) - (files.get(name)?.bytes ?? 0);
    if (file) files.set(name, file);
    else files.delete(name);
  }
  const changed = () => revision$.set((revision) => revision + 1);

  async function remove(name: string): Promise<void> {
    const file = files.get(name);
    if (!file) return;
    note(name, undefined);
    changed();
    await folder.remove(file);
  }

  return {
    async load(): Promise<void> {
      try {
        for (const file of await folder.list()) note(file.name, file);
        changed();
      } finally {
        listed$.set(true);
      }
    },
    isListed: () => listed$.get(),
    names: () => Array.from(files.keys()),
    bytesOf: (name: string) => files.get(name)?.bytes,
    async put(name: string, content: ArrayBuffer, mediaType: string): Promise<void> {
      note(name, await folder.write(name, content, mediaType));
      changed();
    },
    remove,

    uriOf(url: string): string | undefined {
      revision$.get();
      return files.size === 0 ? undefined : files.get(fileNameOf(url))?.uri;
    },
    usage(): { count: number; bytes: number } {
      revision$.get();
      return { count: files.size, bytes };
    },
  };
}
