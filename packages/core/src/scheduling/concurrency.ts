/** Like `Promise.all`, but fails only once nothing is running any more. */
export async function finishAll(tasks: (Promise<unknown> | undefined)[]): Promise<void> {
  for (const result of await Promise.allSettled(tasks)) {
    if (result.status === "rejected") throw result.reason;
  }
}

/** Works on `limit` items at a time, in order. After a failure no further item is begun. */
export function eachLimited<Item>(
  items: Item[],
  limit: number,
  work: (item: Item) => Promise<void>,
): Promise<void> {
  let position = 0;
  async function worker() {
    try {
      while (position < items.length) await work(items[position++]!);
    } finally {
      position = items.length;
    }
  }
  return finishAll(Array.from({ length: Math.min(limit, items.length) }, worker));
}

export type InTurn = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs each task once those before it have ended, however they ended. */
export function takeTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.catch(() => {});
    return result;
  };
}
