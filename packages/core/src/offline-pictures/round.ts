import { z } from "zod";

import type { Attachments } from "../contract/replies";
import { issueKey } from "../contract/issue";
import { replyNamed } from "../markdown/links";
import { DAY, HOUR } from "../scheduling/clock";
import { createPacer } from "../scheduling/pacer";
import type { Session } from "../session/client";
import { readJson } from "../storage/persisted";
import { download, LARGEST_PICTURE, type Fetch } from "./download";
import type { Shelf } from "./shelf";
import { wantedPictures, type WantedPicture } from "./wanted";
import { logFault } from "../faults";

export interface Round {
  session: Session;
  shelf: Shelf;
  fetch: Fetch;
  budget: number;
  signal: AbortSignal;
}

export interface RoundResult {
  /** Pictures of open items that are not on the device. */
  missing: number;
  isFull: boolean;
}

/** When each picture that did not come may be asked for again. */
const RETRIES_KEY = "offline-pictures.retries";
const retriesSchema = z.record(z.string(), z.number());
const RETRY_AFTER = { failed: HOUR, refused: 7 * DAY };
/** After as many failures in a row, a host is left alone for the rest of the round. */
const HOST_FAILURES = 3;
/** A signature takes a request of the hourly quota, which sync and the user need more. */
const SIGNINGS = 40;

/** Gives the address to fetch a picture from, or undefined if it has to wait for another round. */
function createSigner({ api, cache, sync }: Session) {
  let left = SIGNINGS;
  // They expire within minutes, so only those of the present post are kept.
  let last: { post: string; attachments: Attachments | undefined } | undefined;
  return async ({ url, ref, post: postKey, attachmentId }: WantedPicture) => {
    if (attachmentId === undefined || !cache.repository(ref.repoId)?.private) return url;
    const post = `${issueKey(ref)} ${postKey}`;
    if (last?.post !== post) {
      if (left-- <= 0 || sync.state$.peek().pausedUntil !== null) return;
      const { id, kind } = replyNamed(postKey) ?? {};
      last = {
        post,
        attachments: await api
          .attachments(ref, id, kind)
          .catch((error) => logFault("signing an image", error)),
      };
    }
    const { attachments } = last;
    return attachments && (attachments.find(({ id }) => id === attachmentId)?.signedUrl ?? url);
  };
}

/** Brings the shelf in line with the open items: the most wanted pictures, as many as fit. */
export async function runRound(round: Round): Promise<RoundResult> {
  const { session, shelf, fetch, budget, signal } = round;
  const { cache, clock } = session;
  const pace = createPacer(clock).begin(signal);
  const wanted = await wantedPictures(session, pace);
  const names = new Set(wanted.map(({ name }) => name));
  for (const name of shelf.names()) if (!names.has(name)) await shelf.remove(name);

  const waits = Object.entries(readJson(cache.extras, RETRIES_KEY, retriesSchema) ?? {});
  const retries = new Map(waits.filter(([name, time]) => names.has(name) && time > clock.now()));
  const failures = new Map<string, number>();
  const sign = createSigner(session);

  async function fetchPicture(picture: WantedPicture) {
    const { host } = new URL(picture.url);
    const failed = failures.get(host) ?? 0;
    const address = failed < HOST_FAILURES ? await sign(picture) : undefined;
    if (address === undefined || signal.aborted) return;
    const result = await download(address, { fetch, clock, signal });
    if (signal.aborted) return;
    failures.set(host, result.status === "failed" ? failed + 1 : 0);
    if (result.status === "done") return result;
    retries.set(picture.name, clock.now() + RETRY_AFTER[result.status]);
    cache.extras.set(RETRIES_KEY, JSON.stringify(Object.fromEntries(retries)));
  }

  const leastWantedLast = Array.from(names);
  /** What the pictures before the present one take. They never make way for it. */
  let kept = 0;
  let isFull = false;
  for (const picture of wanted) {
    await pace.breathe();
    const { name } = picture;
    if (shelf.bytesOf(name) === undefined && !retries.has(name)) {
      // A picture that might not fit would be fetched again in every round.
      isFull = kept + LARGEST_PICTURE > budget;
      if (isFull) break;
      const fetched = await fetchPicture(picture);
      if (!fetched) continue;
      while (shelf.usage().bytes + fetched.content.byteLength > budget) {
        await shelf.remove(leastWantedLast.pop()!);
      }
      await shelf.put(name, fetched.content, fetched.mediaType);
    }
    kept += shelf.bytesOf(name) ?? 0;
  }
  return { missing: wanted.length - shelf.usage().count, isFull };
}
