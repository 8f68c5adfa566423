import { CONTENT_VERSIONS } from "../records/versions";
import { DAY } from "../scheduling/clock";
import { isSettled, type Checkpoint, type FeedName } from "./checkpoint";
import { Abandoned, type Job } from "./job";
import { finishListing, newListing } from "./listings";
import { reconcile } from "./reconcile";

const RELIST_EVERY = 7 * DAY;

/** What an older release stored may lack a field, so it is fetched again while it stays readable. */
export async function planRereading({ checkpoint, monitor }: Job): Promise<void> {
  const { versions } = checkpoint.get();
  const isOld = (content: keyof typeof versions) => versions[content] < CONTENT_VERSIONS[content];
  if (!isOld("issues") && !isOld("comments") && !isOld("lineComments")) return;

  const everything = { from: null, to: monitor.serverNow(), again: true };
  const feedAgain = (current: Checkpoint, name: FeedName) => {
    const feed = current[name];
    return isOld(name) && feed.inUse ? { ...feed, spans: [...feed.spans, everything] } : feed;
  };
  await checkpoint.update((current) => ({
    versions: CONTENT_VERSIONS,
    comments: feedAgain(current, "comments"),
    lineComments: feedAgain(current, "lineComments"),
    ...(isOld("issues") && {
      listings: [
        ...current.listings.filter(({ kind }) => kind !== "again"),
        newListing(current, "again"),
      ],
    }),
  }));
}

/** Reads every issue again, for the deletions, renames and reactions that move no update time. */
export async function relistIfDue(chore: Job): Promise<boolean> {
  const { checkpoint, monitor } = chore;
  const current = checkpoint.get();
  if (!isSettled(current)) return false;
  const begun = current.listings.find(({ kind }) => kind === "again");
  if (!begun && monitor.serverNow() - current.listedAt! < RELIST_EVERY) return false;
  const job = {
    ...chore,
    proceed() {
      chore.proceed();
      if (!monitor.hasSpareQuota()) throw new Abandoned();
    },
  };
  await finishListing(job, begun ?? newListing(current, "again"));
  await reconcile(job, undefined);
  return true;
}
