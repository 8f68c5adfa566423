import { SECOND, sleep, type Clock } from "../scheduling/clock";
import type { Api, Conditional, ListOptions } from "./api";
import { hasErrorCode } from "./error";
import { PAGE_SIZE } from "./page-size";

/** Most of GitHub's 502s pass at once, but some pages fail until a smaller one is asked for. */
const RETRIES = [
  { wait: 0, pageSize: PAGE_SIZE },
  { wait: SECOND, pageSize: Math.ceil(PAGE_SIZE / 2) },
  { wait: 2 * SECOND, pageSize: Math.ceil(PAGE_SIZE / 4) },
];

/** The same `Api`, except that a page of issues or posts which GitHub fails on is asked for again. */
export function withPageRetries(api: Api, clock: Clock): Api {
  async function retrying<Options extends ListOptions, Data>(
    read: (options?: Options) => Promise<Conditional<Data>>,
    options: Options | undefined,
  ): Promise<Conditional<Data>> {
    async function readSmaller(pageSize: number) {
      // An ETag holds only for the page size that it came with.
      return { ...(await read({ ...options!, pageSize, etag: undefined })), etag: null };
    }
    let reply = read(options);
    for (const { wait, pageSize } of RETRIES) {
      reply = reply.catch(async (error) => {
        if (!hasErrorCode(error, "upstream")) throw error;
        if (wait > 0) await sleep(clock, wait);
        return pageSize < (options?.pageSize ?? PAGE_SIZE) ? readSmaller(pageSize) : read(options);
      });
    }
    return reply;
  }

  const steady =
    <Subject, Options extends ListOptions, Data>(
      read: (subject: Subject, options?: Options) => Promise<Conditional<Data>>,
    ) =>
    (subject: Subject, options?: Options) =>
      retrying((given) => read(subject, given), options);

  return {
    ...api,
    repositories: (options) => retrying(api.repositories, options),
    issues: steady(api.issues),
    comments: steady(api.comments),
    commentFeed: steady(api.commentFeed),
    lineComments: steady(api.lineComments),
    lineCommentFeed: steady(api.lineCommentFeed),
  };
}
