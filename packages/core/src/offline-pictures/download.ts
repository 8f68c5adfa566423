import { MINUTE, type Clock } from "../scheduling/clock";

/** GitHub accepts no larger image as an upload. */
export const LARGEST_PICTURE = 10_000_000;
const TIMEOUT = MINUTE;

export type Fetch = (url: string, init: RequestInit) => Promise<Response>;

export type Download =
  | { status: "done"; content: ArrayBuffer; mediaType: string }
  /** Gone, too large or no image: asking again would give the same. */
  | { status: "refused" }
  | { status: "failed" };

/** It carries neither the token nor a cookie. */
export async function download(
  url: string,
  { fetch, clock, signal }: { fetch: Fetch; clock: Clock; signal: AbortSignal },
): Promise<Download> {
  const request = new AbortController();
  const abort = () => request.abort();
  const cancelTimer = clock.after(TIMEOUT, abort);
  signal.addEventListener("abort", abort);
  try {
    const response = await fetch(url, { signal: request.signal, credentials: "omit" });
    if (response.status === 429 || response.status >= 500) return { status: "failed" };
    const mediaType = response.headers.get("content-type") ?? "";
    const isTooLarge = Number(response.headers.get("content-length")) > LARGEST_PICTURE;
    if (!response.ok || !mediaType.startsWith("image/") || isTooLarge) return { status: "refused" };
    const content = await response.arrayBuffer();
    if (content.byteLength > LARGEST_PICTURE) return { status: "refused" };
    return { status: "done", content, mediaType };
  } catch {
    return { status: "failed" };
  } finally {
    cancelTimer();
    signal.removeEventListener("abort", abort);
    // Ends the transfer of a body that was not read.
    abort();
  }
}
