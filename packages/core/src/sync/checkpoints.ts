import type { IssueCache } from "../cache/cache";
import { parseJson } from "../json";
import type { Clock } from "../scheduling/clock";
import { takeTurns } from "../scheduling/concurrency";
import { createPacer } from "../scheduling/pacer";
import { checkpointSchema, UNVISITED, type Checkpoint } from "./checkpoint";

/** The cache lost data of the repository during a sync, whose place therefore means nothing. */
export class CheckpointLostError extends Error {
  constructor() {
    super("Some of its stored data was damaged, and will be fetched again.");
  }
}

export interface CheckpointHandle {
  find(): Checkpoint | undefined;
  get(): Checkpoint;
  update(change: (current: Checkpoint) => Partial<Checkpoint>): Promise<void>;
}

export type Checkpoints = ReturnType<typeof openCheckpoints>;

export function openCheckpoints(cache: IssueCache, clock: Clock) {
  const inTurn = takeTurns();
  const beginnings = new Map<number, number>();
  const parsed = new Map<number, { json?: string; checkpoint?: Checkpoint }>();

  /** Every round looks at all repositories several times, and parsing is most of that. */
  function find(repoId: number): Checkpoint | undefined {
    const json = cache.checkpoint(repoId);
    if (parsed.get(repoId)?.json !== json) {
      parsed.set(repoId, { json, checkpoint: parseJson(json, checkpointSchema) });
    }
    return parsed.get(repoId)?.checkpoint;
  }

  const put = (repoId: number, checkpoint: Checkpoint) =>
    cache.putCheckpoint(repoId, JSON.stringify(checkpoint));

  async function parseAll() {
    await cache.ready;
    const pace = createPacer(clock).begin();
    for (const { id } of cache.repositories()) {
      await pace.breathe();
      find(id);
    }
  }

  return {
    /** Resolves when the cache is ready, and looking at every checkpoint no longer takes long. */
    loaded: parseAll(),
    find,
    /** Comes before a repository's first page, so that any later loss of data is noticed. */
    begin: (repoId: number) =>
      inTurn(async () => {
        if (find(repoId)) return;
        beginnings.set(repoId, (beginnings.get(repoId) ?? 0) + 1);
        await put(repoId, UNVISITED);
      }),
    /** The handle dies with the checkpoint, so that old work cannot write into a new beginning. */
    of(repoId: number): CheckpointHandle {
      const beginning = beginnings.get(repoId);
      const findOwn = () => (beginnings.get(repoId) === beginning ? find(repoId) : undefined);
      function get() {
        const checkpoint = findOwn();
        if (!checkpoint) throw new CheckpointLostError();
        return checkpoint;
      }
      return {
        find: findOwn,
        get,
        update: (change) =>
          inTurn(async () => {
            const current = get();
            await put(repoId, { ...current, ...change(current) });
          }),
      };
    },
  };
}
