import { allBits, clearBit, noBits, resized, setBit, type Bits } from "./bits";
import { RecentlyUsed } from "./memo";
import type { Term } from "./term";
import type { Piece } from "./words";

/** What is known so far of the items that hold a term. It narrows with each look-up and reading. */
export interface TextMatch {
  readonly term: Term;
  /** How often any text had changed when it was handed out. */
  readonly changes: number;
  sure: Bits;
  /** Includes `sure`, and is the same array where nothing can be in doubt. */
  maybe: Bits;
  /** How many texts were read to learn this. */
  reads: number;
  /** The pieces that are yet to be looked up; undefined before the first try. */
  deferred?: Piece[];
  /** The pair filters have been applied. */
  sieved?: boolean;
  /** The version of the text at which the backlog was scanned. */
  scannedAt?: number;
}

/** The part of a match that outlasts changes of the text, and launches. */
export type Verdicts = Pick<TextMatch, "sure" | "maybe" | "reads">;

/** What took this many readings is worth keeping. */
const MANY_READS = 200;

/** The matches of recent terms, so that counting one again reads only the texts that changed. */
export class MatchMemory {
  /** Rises when there is more worth storing. */
  version = 0;
  /** Called whenever `version` rises. */
  onKeep = () => {};
  private changes = 0;
  private readonly recent = new RecentlyUsed<TextMatch>(24);
  private readonly kept = new RecentlyUsed<Verdicts>(48);

  matchOf(term: Term, slotCount: number): TextMatch {
    const kept = this.kept.get(term.key);
    let match = this.recent.get(term.key);
    if (!match) {
      const maybe = kept?.maybe.slice() ?? allBits(slotCount);
      const sure = kept?.sure.slice() ?? (term.folded === "" ? maybe : noBits(slotCount));
      match = { term, changes: this.changes, sure, maybe, reads: kept?.reads ?? 0 };
      this.recent.set(term.key, match);
    }
    return match;
  }

  /** Keeps a match if it was costly, unless the text has changed since it was handed out. */
  keep(match: TextMatch): void {
    const { term, sure, maybe, reads } = match;
    if (reads < MANY_READS || match.changes !== this.changes) return;
    if (reads <= (this.kept.entries.get(term.key)?.reads ?? 0)) return;
    this.kept.set(term.key, { sure: sure.slice(), maybe: maybe.slice(), reads });
    this.version++;
    this.onKeep();
  }

  /** The text of these items has changed. Running searches go on with the matches that they have. */
  doubt(slots: number[], slotCount: number): void {
    for (const match of this.recent.entries.values()) this.keep(match);
    this.recent.entries.clear();
    this.changes++;
    for (const verdicts of this.kept.entries.values()) {
      const sure = (verdicts.sure = resized(verdicts.sure, slotCount));
      const maybe = (verdicts.maybe = resized(verdicts.maybe, slotCount));
      for (const slot of slots) {
        clearBit(sure, slot);
        setBit(maybe, slot);
      }
    }
  }

  /** By the term's key, the least recently used first. */
  all(): [string, Verdicts][] {
    return Array.from(this.kept.entries);
  }

  restore(key: string, verdicts: Verdicts): void {
    this.kept.set(key, verdicts);
  }
}
