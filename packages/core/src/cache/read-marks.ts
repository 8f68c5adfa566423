import type { IssueRef, PostKind } from "../contract/issue";
import type { Activity } from "../search-index/fields";
import type { SmallStore } from "../storage/storage";
import type { IssueDigest } from "./rows";
import { logFault } from "../faults";
import { groupBy } from "../group-by";
import { parseStored } from "../storage/stored-json";

/** Times are GitHub's, in epoch milliseconds. */
export interface ReadMarks {
  /** Activity by others after this time is unread. Reviews and line comments may have a later one. */
  readUpTo(ref: IssueRef, kind?: PostKind): number;
  /** Counts a repository's activity up to `time` as read. Only its first call has effect. */
  setBaseline(repoId: number, time: number): void;
  /**
   * The same for reviews and line comments, none of which is unread before this call. They reach an
   * older cache long after its marks were set, and would else make its read threads unread.
   */
  setReviewBaseline(repoId: number, time: number): void;
  /** Returns what undoes it. Before `ready`, it takes effect then. `markUnread` does the same. */
  markRead(refs: IssueRef[]): () => void;
  /** For a thread that was read in part. The mark never moves back. */
  markReadUpTo(ref: IssueRef, time: number): void;
  markUnread(refs: IssueRef[]): () => void;
}

const BASELINE_KEYS = { baseline: "readBaseline.", reviewBaseline: "reviewBaseline." };
const MARKS = "readMarks.";
/** Issue numbers to a key, so that marking one issue rewrites little. */
const PAGE_SIZE = 512;

/**
 * By issue number: the time of the last activity that was read. Marking an issue unread stores
 * `-1 - time`, which is below any activity and still tells how far it had been read.
 */
type Marks = Map<number, number>;

interface RepositoryMarks {
  /** Infinite until it is set, since what exists at first sync counts as read. */
  baseline: number;
  reviewBaseline: number;
  marks: Marks;
}

/** A new mark for an issue; undefined for none. */
type MarkChange = IssueRef & { mark: number | undefined };

/**
 * The time up to which reading an item counts as read. A change of state or labels shows at once,
 * but its author is known only with the next facts, so reading covers it in advance. It does not
 * where the change may be a post that is still to arrive: a missing comment, or a review.
 */
function timeSeen(digest: IssueDigest, byOthers: number): number {
  const { factsAt, isPullRequest, updatedAt, commentCount, cachedCommentCount } = digest;
  const showsChange = factsAt === null && !isPullRequest && cachedCommentCount >= commentCount;
  return showsChange ? Math.max(byOthers, updatedAt) : byOthers;
}

function latestActivity({ reviewBaseline }: RepositoryMarks, activity: number, reviews: number) {
  return reviews > reviewBaseline && reviews > activity ? reviews : activity;
}

/**
 * A mark is kept only for an issue that differs from its repository's baseline. It holds the time of
 * the activity that was read, by GitHub's clock, so that the device's clock cannot disturb it.
 */
export function openReadMarks(
  store: SmallStore,
  activityOf: (ref: IssueRef) => (IssueDigest & Activity) | undefined,
  rows: { ready: Promise<void>; isLoaded(): boolean },
  afterChange: () => void,
) {
  const repositories = new Map<number, RepositoryMarks>();
  let pageKeys: Map<number, string[]> | undefined;
  let version = 0;

  function marksOf(repoId: number): RepositoryMarks {
    let repository = repositories.get(repoId);
    if (repository) return repository;
    pageKeys ??= groupBy(
      store.keys().filter((key) => key.startsWith(MARKS)),
      (key) => parseInt(key.slice(MARKS.length), 10),
    );
    const marks: Marks = new Map();
    for (const key of pageKeys.get(repoId) ?? []) {
      const pairs = parseStored<number[]>(store.get(key)) ?? [];
      for (let at = 0; at < pairs.length; at += 2) marks.set(pairs[at]!, pairs[at + 1]!);
    }
    const stored = (key: string) => parseStored<number>(store.get(key + repoId)) ?? Infinity;
    repository = {
      baseline: stored(BASELINE_KEYS.baseline),
      reviewBaseline: stored(BASELINE_KEYS.reviewBaseline),
      marks,
    };
    repositories.set(repoId, repository);
    return repository;
  }

  function isUnread(repoId: number, number: number, activity: number, reviewActivity = 0): boolean {
    const repository = marksOf(repoId);
    const latest = latestActivity(repository, activity, reviewActivity);
    return latest > (repository.marks.get(number) ?? repository.baseline);
  }

  /** Stores first, so that a refused write throws and changes nothing of that page. */
  function writePage(repoId: number, page: number, changes: Map<number, number | undefined>) {
    const { marks } = marksOf(repoId);
    const pairs: number[] = [];
    for (let number = page * PAGE_SIZE; number < (page + 1) * PAGE_SIZE; number++) {
      const mark = changes.has(number) ? changes.get(number) : marks.get(number);
      if (mark !== undefined) pairs.push(number, mark);
    }
    const key = `${MARKS}${repoId}.${page}`;
    if (pairs.length > 0) store.set(key, JSON.stringify(pairs));
    else store.delete(key);
    changes.forEach((mark, number) =>
      mark === undefined ? marks.delete(number) : marks.set(number, mark),
    );
    version++;
  }

  function write(changes: MarkChange[]) {
    try {
      for (const [repoId, ofRepository] of groupBy(changes, (change) => change.repoId)) {
        const pages = groupBy(ofRepository, ({ number }) => Math.floor(number / PAGE_SIZE));
        for (const [page, onPage] of pages) {
          writePage(repoId, page, new Map(onPage.map(({ number, mark }) => [number, mark])));
        }
      }
    } finally {
      afterChange();
    }
  }

  function setUnread(refs: IssueRef[], unread: boolean): () => void {
    const changes = refs.flatMap(({ repoId, number }) => {
      const item = activityOf({ repoId, number });
      if (!item) return [];
      const repository = marksOf(repoId);
      const byOthers = latestActivity(repository, item.activity, item.reviewActivity);
      const time = unread ? byOthers : timeSeen(item, byOthers);
      if (isUnread(repoId, number, time) === unread) return [];
      const former = repository.marks.get(number);
      const mark = unread ? -1 - (former ?? 0) : time > repository.baseline ? time : undefined;
      return { repoId, number, mark, former };
    });
    write(changes);
    return () =>
      write(
        changes
          .filter(({ repoId, number, mark }) => marksOf(repoId).marks.get(number) === mark)
          .map((change) => ({ ...change, mark: change.former })),
      );
  }

  /** A thread can be read before the rows are loaded, which tell what there is to mark. */
  function setUnreadOnceLoaded(refs: IssueRef[], unread: boolean): () => void {
    if (rows.isLoaded()) return setUnread(refs, unread);
    const report = (error: unknown) => logFault("read marks", error);
    const done = rows.ready.then(() => setUnread(refs, unread)).catch(report);
    return () => void done.then((undo) => undo?.()).catch(report);
  }

  function setOnce(name: keyof typeof BASELINE_KEYS, repoId: number, time: number) {
    const repository = marksOf(repoId);
    if (repository[name] !== Infinity) return;
    store.set(BASELINE_KEYS[name] + repoId, JSON.stringify(time));
    repository[name] = time;
    version++;
    afterChange();
  }

  const readMarks: ReadMarks = {
    readUpTo(ref, kind = "comment") {
      const { baseline, reviewBaseline, marks } = marksOf(ref.repoId);
      const mark = marks.get(ref.number) ?? 0;
      const time = Math.max(baseline, mark < 0 ? -1 - mark : mark);
      return kind === "comment" ? time : Math.max(time, reviewBaseline);
    },
    setBaseline: (repoId, time) => setOnce("baseline", repoId, time),
    setReviewBaseline: (repoId, time) => setOnce("reviewBaseline", repoId, time),
    markRead: (refs) => setUnreadOnceLoaded(refs, false),
    markReadUpTo({ repoId, number }, time) {
      if (time > readMarks.readUpTo({ repoId, number })) write([{ repoId, number, mark: time }]);
    },
    markUnread: (refs) => setUnreadOnceLoaded(refs, true),
  };

  return { readMarks, isUnread, version: () => version };
}
