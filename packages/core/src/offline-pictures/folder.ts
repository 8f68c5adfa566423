import { digestOf } from "../markdown/picture-memory";

export interface PictureFile {
  name: string;
  bytes: number;
  /** Where an image view finds it. */
  uri: string;
}

/** The device's part: files that are never backed up, and that go with the account's cache. */
export interface PictureFolder {
  list(): Promise<PictureFile[]>;
  /** Rejects once the folder has been wiped, so that a late download leaves nothing behind. */
  write(name: string, content: ArrayBuffer, mediaType: string): Promise<PictureFile>;
  remove(file: PictureFile): Promise<void>;
}

/** Nothing of what a stranger wrote reaches a path. */
export const fileNameOf = digestOf;
