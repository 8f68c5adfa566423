import { z } from "zod";

import { DAY, HOUR } from "../scheduling/clock";
import { createPacer, type Pace } from "../scheduling/pacer";
import type { Session } from "../session/client";
import { readJson } from "../storage/persisted";
import { download, LARGEST_PICTURE, type Fetch } from "./download";
import type { Shelf } from "./shelf";
import type { Signer } from "./signer";
import { wantedPictures, type WantedPicture } from "./wanted";

export interface Round {
  session: Session;
  shelf: Shelf;
  fetch: Fetch;
  addressOf: Signer;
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

/** Removes the pictures that no open item has any more, and gives those that are wanted. */
export async function tidy(session: Session, shelf: Shelf, pace: Pace): Promise<WantedPicture[]> {
  const wanted = await wantedPictures(session, pace);
  const names = new Set(wanted.map(({ name }) => name));
  for (const name of shelf.names()) if (!names.has(name)) await shelf.remove(name);
  return wanted;
}

/** Brings the shelf in line with the open items: the most wanted pictures, as many as fit. */
export async function runRound(round: Round): Promise<RoundResult> {
  const { session, shelf, fetch, addressOf, budget, signal } = round;
  const { cache, clock } = session;
  const pace = createPacer(clock).begin(signal);
  const wanted = await tidy(session, shelf, pace);
  const names = new Set(wanted.map(({ name }) => name));

  const waits = Object.entries(readJson(cache.extras, RETRIES_KEY, retriesSchema) ?? {});
  const retries = new Map(waits.filter(([name, time]) => names.has(name) && time > clock.now()));
  const failures = new Map<string, number>();

  async function fetchPicture(picture: WantedPicture) {
    const { host } = new URL(picture.url);
    const failed = failures.get(host) ?? 0;
    if (failed >= HOST_FAILURES) return;
    const address = await addressOf(picture);
    if (address.status === "later" || signal.aborted) return;
    const result =
      address.status === "known" ? await download(address.url, { fetch, clock, signal }) : address;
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
