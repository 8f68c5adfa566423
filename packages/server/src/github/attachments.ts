import type { Attachments } from "@issue-client/core/contract/replies";
import { Parser } from "htmlparser2";

const ID_IN_PATH = /([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})(?:\.\w+)?$/i;

/**
 * The signed images in HTML that GitHub rendered. Each file's name ends in the UUID of the
 * attachment address that the Markdown holds.
 */
export function signedAttachments(html: string, attachmentsUrl: string): Attachments {
  const signedUrls = new Map<string, string>();
  new Parser({
    onopentag(_tag, { src }) {
      if (!src?.startsWith(`${attachmentsUrl}/`)) return;
      const [path, signature] = src.split("?");
      const id = path?.match(ID_IN_PATH)?.[1];
      if (id && signature) signedUrls.set(id, src);
    },
  }).end(html);
  return Array.from(signedUrls, ([id, signedUrl]) => ({ id, signedUrl }));
}
