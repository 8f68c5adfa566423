import type { RequestListener } from "node:http";
import { constants } from "node:zlib";

import compression from "compression";

/** Its types name Express's request and response, but it needs only Node's. */
type Middleware = (...args: [...Parameters<RequestListener>, next: () => void]) => void;

const compress = compression({
  // Files have packed twins, and may be asked for in ranges, which packing would corrupt.
  filter: (request) => request.url.startsWith("/api/"),
  brotli: {
    params: {
      // A page comes out about as small as with gzip, in under half the time.
      [constants.BROTLI_PARAM_QUALITY]: 2,
      // 256 kB holds a page, and every reply under way has a window of its own.
      [constants.BROTLI_PARAM_LGWIN]: 18,
    },
  },
  // Holds a compressed page, since each chunk waits for a turn of the event loop.
  chunkSize: 128 * 1024,
}) as Middleware;

export function compressed(listener: RequestListener): RequestListener {
  return (request, response) => compress(request, response, () => listener(request, response));
}
