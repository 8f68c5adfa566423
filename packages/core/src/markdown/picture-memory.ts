import { observable } from "@legendapp/state";
import { v5 } from "uuid";
import { z } from "zod";

import { perSession } from "../session/per-session";
import { parseJson } from "../json";
import { ignoreFullDisk } from "../storage/storage";

const sizeSchema = z.object({ width: z.number(), height: z.number() });
const sizesSchema = z.array(z.tuple([z.uuid(), sizeSchema]));

type Size = z.infer<typeof sizeSchema>;

const KEY = "picture-sizes";
const REMEMBERED_SIZES = 300;

/** An address may name a private repository, and sizes outlast the access to it. */
export const digestOf = (url: string): string => v5(url, v5.URL);

/** The sizes of pictures seen before, so that text does not move as they load again. */
export const pictureMemoryOf = perSession(({ cache }) => {
  const sizes = new Map<string, Size>(parseJson(cache.extras.get(KEY), sizesSchema));
  const allowed = new Set<string>();
  const revision$ = observable(0);
  const changed = () => revision$.set((revision) => revision + 1);

  return {
    sizeOf(url: string): Size | undefined {
      revision$.get();
      return sizes.get(digestOf(url));
    },

    rememberSize(url: string, { width, height }: Size): void {
      const key = digestOf(url);
      const known = sizes.get(key);
      // A phone reports the size that it decoded, which shrinks with the frame.
      if (!(width > 0 && height > 0) || (known && isSameShape(known, { width, height }))) return;
      sizes.set(key, { width, height });
      if (sizes.size > REMEMBERED_SIZES) sizes.delete(sizes.keys().next().value!);
      changed();
      try {
        cache.extras.set(KEY, JSON.stringify(Array.from(sizes)));
      } catch (error) {
        ignoreFullDisk(error);
      }
    },

    /** A tap allows a stranger's host for one text only, and until the app is closed. */
    isAllowed(textId: string, host: string): boolean {
      revision$.get();
      return allowed.has(`${textId} ${host}`);
    },
    allow(textId: string, host: string): void {
      allowed.add(`${textId} ${host}`);
      changed();
    },
  };
});

const isSameShape = (a: Size, b: Size) =>
  Math.abs(a.width / a.height / (b.width / b.height) - 1) < 0.02;
