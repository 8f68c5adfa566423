import { issueKey } from "../contract/issue";
import type { Attachments } from "../contract/replies";
import { logFault } from "../faults";
import { replyNamed } from "../markdown/links";
import { SIGNATURE_LIFE } from "../markdown/pictures";
import type { Session } from "../session/client";
import type { WantedPicture } from "./wanted";

/** A signature takes a request of the hourly quota, which sync and the user need more. */
const SIGNINGS = 40;

/** `later` leaves the picture to another round. */
type Address = { status: "known"; url: string } | { status: "failed" } | { status: "later" };

export type Signer = ReturnType<typeof createSigner>;

/** Tells, until the next sync, where to fetch each picture from. Signed addresses stay in its memory. */
export function createSigner({ api, cache, clock, sync }: Session) {
  let left = SIGNINGS;
  let last: { post: string; at: number; attachments: Attachments | undefined } | undefined;
  return async ({ url, ref, post: postKey, attachmentId }: WantedPicture): Promise<Address> => {
    if (attachmentId === undefined || !cache.repository(ref.repoId)?.private) {
      return { status: "known", url };
    }
    const post = `${issueKey(ref)} ${postKey}`;
    if (last?.post !== post || clock.now() - last.at > SIGNATURE_LIFE) {
      if (left-- <= 0 || !sync.hasSpareQuota()) return { status: "later" };
      const { id, kind } = replyNamed(postKey) ?? {};
      const attachments = await api
        .attachments(ref, id, kind)
        .catch((error) => logFault("signing an image", error));
      last = { post, at: clock.now(), attachments };
    }
    if (!last.attachments) return { status: "failed" };
    const signed = last.attachments.find(({ id }) => id === attachmentId);
    return { status: "known", url: signed?.signedUrl ?? url };
  };
}
