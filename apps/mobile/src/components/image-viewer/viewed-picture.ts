import type { ImageProps } from "expo-image";
import { router } from "expo-router";

type ViewedPicture = Pick<ImageProps, "source" | "cachePolicy"> & { accessibilityLabel: string };

/**
 * Handed over in memory rather than in the route: a signed address must not reach the browser's
 * history, and a link to the viewer must not be able to load a stranger's image.
 */
let handedOver: ViewedPicture | undefined;

export function viewPicture(picture: ViewedPicture): void {
  handedOver = picture;
  router.push("/image-viewer");
}

export const viewedPicture = () => handedOver;

export function forgetViewedPicture(): void {
  handedOver = undefined;
}
