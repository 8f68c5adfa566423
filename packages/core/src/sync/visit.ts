import { DAY } from "../scheduling/clock";
import { CheckpointLostError, isSettled, type Checkpoint } from "./checkpoint";
import { isFeedDue, readCommentFeed } from "./comment-feed";
import { walkIssues } from "./issue-walk";
import { reconcile } from "./reconcile";
import { asWalk, type VisitContext } from "./visit-context";

const RELIST_EVERY = 7 * DAY;

/** Brings one repository's issues and comments up to date. `onPage` follows each page of issues. */
export async function visitRepository(context: VisitContext, onPage: () => void): Promise<void> {
  try {
    await visit(context, onPage);
  } catch (error) {
    if (!(error instanceof CheckpointLostError)) throw error;
    await visit(context, onPage);
  }
}

async function visit(context: VisitContext, onPage: () => void): Promise<void> {
  const { repoId, checkpoints } = context;
  context.proceed();
  await checkpoints.begin(repoId);
  const { walk, feedWalk } = checkpoints.get(repoId);
  // A resumed walk knows nothing of what changed after it began, so a fresh one follows it.
  if (walk || feedWalk) await readFeeds(context, onPage);
  await readFeeds(context, onPage);
  if (checkpoints.get(repoId).countsDue) await reconcile(context);
}

/** The first page of issues tells whether comments are worth asking for; then both go on at once. */
async function readFeeds(context: VisitContext, onPage: () => void): Promise<void> {
  const { repoId, checkpoints, monitor } = context;
  const readComments = async () => {
    if (isFeedDue(checkpoints.get(repoId), monitor.serverNow())) await readCommentFeed(context);
  };
  let comments: Promise<PromiseSettledResult<void>[]> | undefined;
  try {
    await asWalk(context, () =>
      walkIssues(context, "walk", () => {
        comments ??= Promise.allSettled([readComments()]);
        onPage();
      }),
    );
  } finally {
    await comments;
  }
  const [result] = (await comments) ?? [];
  if (result?.status === "rejected") throw result.reason;
}

export function isRelistDue(checkpoint: Checkpoint | undefined, serverNow: number): boolean {
  return isSettled(checkpoint) && serverNow - checkpoint.listedAt! >= RELIST_EVERY;
}

/** Reads every issue again, for the deletions, renames and reactions that move no update time. */
export async function relistRepository(context: VisitContext): Promise<void> {
  await walkIssues(context, "relist");
  await reconcile(context);
}
