import { DAY } from "../scheduling/clock";

export interface RepositoryActivity {
  /** Of its items. */
  total: number;
  /** The latest update of any of them, in epoch milliseconds. */
  updatedAt: number;
}

const QUIET_AFTER = 30 * DAY;
/** So many are in view however quiet they are, since folding them would save nothing. */
const FEW = 5;

/**
 * The most recently active first. The quiet and the empty ones are set apart to be folded, except
 * one that the list shows.
 */
export function byActivity<Item extends RepositoryActivity & { isShown: boolean }>(
  repositories: Item[],
  now: number,
) {
  const sorted = [...repositories].sort((one, other) => other.updatedAt - one.updatedAt);
  const stays = ({ total, updatedAt, isShown }: Item, at: number) =>
    isShown || sorted.length <= FEW || (total > 0 && (at < FEW || now - updatedAt < QUIET_AFTER));
  return { active: sorted.filter(stays), quiet: sorted.filter((it, at) => !stays(it, at)) };
}
