import type { IssueRef } from "../contract/issue";
import type { SmallStore } from "../storage/storage";
import type { IssueDigest, ReadMarks } from "./cache";
import { groupBy } from "../group-by";
import { parseStored } from "../storage/stored-json";

const BASELINE = "readBaseline.";
const MARKS = "readMarks.";
/** Issue numbers to a key, so that marking one issue rewrites little. */
const PAGE_SIZE = 512;

/**
 * By issue number: the time of the last activity that was read. It is negative where the user marked
 * the issue unread, and that time is then `-1 - mark`.
 */
type Marks = Map<number, number>;

interface RepositoryMarks {
  /** Infinite until it is set, since what exists at first sync counts as read. */
  baseline: number;
  marks: Marks;
}

/** `byOthers` is the time of the last activity that is known not to be the viewer's. */
type Activity = IssueDigest & { byOthers: number };

/**
 * A change shows at once, but who made it is known only with the next facts, so reading has to cover
 * it in advance. That must not cover a comment which is still to arrive.
 */
function timeSeen({ byOthers, factsAt, updatedAt, commentCount, cachedCommentCount }: Activity) {
  const showsChange = factsAt === null && cachedCommentCount >= commentCount;
  return showsChange ? Math.max(byOthers, updatedAt) : byOthers;
}

/**
 * A mark is kept only for an issue that differs from its repository's baseline. It holds the time of
 * the activity that was read, by GitHub's clock, so that the device's clock cannot disturb it.
 */
export function openReadMarks(
  store: SmallStore,
  activityOf: (ref: IssueRef) => Activity | undefined,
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
    repository = { baseline: parseStored<number>(store.get(BASELINE + repoId)) ?? Infinity, marks };
    repositories.set(repoId, repository);
    return repository;
  }

  function isUnread(repoId: number, number: number, activity: number): boolean {
    const { baseline, marks } = marksOf(repoId);
    return activity > (marks.get(number) ?? baseline);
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

  function mark(refs: IssueRef[], unread: boolean) {
    const changing = refs.flatMap((ref) => {
      const activity = activityOf(ref);
      if (!activity) return [];
      const time = unread ? activity.byOthers : timeSeen(activity);
      const { repoId, number } = ref;
      return isUnread(repoId, number, time) === unread ? [] : { repoId, number, time };
    });
    try {
      for (const [repoId, ofRepository] of groupBy(changing, (ref) => ref.repoId)) {
        const { baseline, marks } = marksOf(repoId);
        const markFor = ({ number, time }: { number: number; time: number }) => {
          if (unread) return -1 - (marks.get(number) ?? 0);
          return time > baseline ? time : undefined;
        };
        const pages = groupBy(ofRepository, ({ number }) => Math.floor(number / PAGE_SIZE));
        for (const [page, onPage] of pages) {
          writePage(repoId, page, new Map(onPage.map((ref) => [ref.number, markFor(ref)])));
        }
      }
    } finally {
      afterChange();
    }
  }

  const readMarks: ReadMarks = {
    readUpTo(ref) {
      const { baseline, marks } = marksOf(ref.repoId);
      const mark = marks.get(ref.number) ?? 0;
      return Math.max(baseline, mark < 0 ? -1 - mark : mark);
    },
    setBaseline(repoId, time) {
      const repository = marksOf(repoId);
      if (repository.baseline !== Infinity) return;
      store.set(BASELINE + repoId, JSON.stringify(time));
      repository.baseline = time;
      version++;
      afterChange();
    },
    markRead: (refs) => mark(refs, false),
    markReadUpTo({ repoId, number }, time) {
      if (time <= readMarks.readUpTo({ repoId, number })) return;
      writePage(repoId, Math.floor(number / PAGE_SIZE), new Map([[number, time]]));
      afterChange();
    },
    markUnread: (refs) => mark(refs, true),
  };

  return { readMarks, isUnread, version: () => version };
}
