import { MINUTE } from "../scheduling/clock";
import type { Picture } from "./ast";
import { type Place, resolveAddress, websitePath } from "./place";

export interface PictureSource {
  url: string;
  host: string;
  /** Loading it tells nobody but GitHub who is reading. */
  trusted: boolean;
  /** The id under which a private repository's upload gets its signed address. */
  attachmentId?: string;
}

/** GitHub's signed addresses last about five minutes. */
export const SIGNATURE_LIFE = 4 * MINUTE;

/** In pixels: no taller than a line of text with its leading. */
const ICON_SIZE = 32;
const BADGE =
  /\/\/(?:img\.shields\.io|(?:flat\.)?badgen\.net|badge\.fury\.io)\/|\bbadges?(?:\.svg|\/|\?|$)|\.svg\?(?:branch|status)=/i;
const CONTENT_HOST = /^[\w-]+\.(?:githubusercontent|githubassets)\.com$/;
/** Other pages of the website, such as its OAuth ones, can redirect to a stranger's host. */
const WEBSITE_IMAGE =
  /^\/(?:user-attachments\/|[\w-]+\.png$|(?!login\/)[^/]+\/[^/]+\/(?:assets\/|raw\/|blob\/|.+\/badge\.svg$))/;
const ATTACHMENT_ID = /([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})(?:\.\w+)?$/i;

/** A badge or an icon, as far as that can be told before it has loaded. */
export function isSmall({ src, width, height }: Picture): boolean {
  const size = height ?? width;
  return (size !== undefined && size <= ICON_SIZE) || BADGE.test(src.slice(0, 300));
}

/** Undefined for an address that is never loaded, such as a `file:` or `data:` one. */
export function pictureSource(src: string, place: Place): PictureSource | undefined {
  const url = src === "" ? undefined : resolveAddress(src, place, "rawUrl");
  if (url?.protocol !== "https:" && url?.protocol !== "http:") return;

  const path = websitePath(url);
  const isGitHub = CONTENT_HOST.test(url.host) || WEBSITE_IMAGE.test(path ?? "");
  const trusted = isGitHub || url.origin === place.standInOrigin;

  let address = url.href;
  if (isGitHub) address = address.replace(/^http:/, "https:");
  // A file's page is no image, but people link it and the website shows the file.
  if (path && /^\/[^/]+\/[^/]+\/blob\//.test(path)) {
    address = address.replace(path, () => path.replace(/^(\/[^/]+\/[^/]+)\/blob\//, "$1/raw/"));
  }
  const attachmentId = trusted ? ATTACHMENT_ID.exec(url.pathname)?.[1] : undefined;
  return { url: address, host: url.host, trusted, attachmentId };
}

const BADGE_SIZE = { width: 90, height: 20 };
const USUAL_SHAPE = 16 / 10;
const TALLEST = 640;

/** A picture's shape, and its width where it has room. An unknown width takes all the room. */
export function pictureFrame(
  picture: Picture,
  loaded: { width: number; height: number } | undefined,
): { aspectRatio: number; width: number | undefined } {
  const { width, height } = picture;
  const declared = width && height ? { width, height } : undefined;
  const isIcon = isSmall(picture) && (width ?? height) !== undefined;
  const size = loaded ?? declared ?? (isSmall(picture) && !isIcon ? BADGE_SIZE : undefined);
  const aspectRatio = size ? size.width / size.height : isIcon ? 1 : USUAL_SHAPE;
  const wanted = width ?? (height ? height * aspectRatio : size?.width);
  return { aspectRatio, width: wanted && Math.min(wanted, TALLEST * aspectRatio) };
}
