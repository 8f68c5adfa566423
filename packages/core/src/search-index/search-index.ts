import type { IssueRef } from "../contract/issue";
import type { Bits } from "./bits";
import { MatchMemory } from "./match-memory";
import { RecentlyUsed } from "./memo";
import type { RowSegment } from "./row-segment";
import { RowSet } from "./row-set";
import { WordSet, type WaitingText } from "./word-set";

/** What a write did to one item's text. */
export interface TextChange {
  ref: IssueRef;
  /** The item's earlier text is void. */
  rewritten: boolean;
  /** The searched text of each new part. */
  texts: string[];
}

/** The items that met a condition at one version of the rows. */
export interface KnownCondition {
  version: number;
  /** The version of whatever else it reads, such as the read marks. */
  basis: number;
  bits: Bits;
}

/** All that a search needs in memory. */
export class SearchIndex {
  readonly rows = new RowSet();
  readonly words = new WordSet();
  readonly matches = new MatchMemory();
  readonly conditions = new RecentlyUsed<KnownCondition>(96);

  /** `segment` holds a new row for each of the changes, in their order. */
  put(changes: TextChange[], segment: RowSegment): void {
    if (changes.length === 0) return;
    const refs = changes.map(({ ref }) => ref);
    const firstNew = this.rows.slotCount;
    const slots = this.rows.slotsFor(refs);
    this.rows.remove(refs);
    this.rows.add(segment, slots);

    const voided: number[] = [];
    const added: WaitingText[] = [];
    changes.forEach(({ rewritten, texts }, at) => {
      const slot = slots[at]!;
      if (rewritten && slot < firstNew) voided.push(slot);
      for (const text of texts) added.push({ slot, text });
    });
    this.changeText(voided, added);
  }

  remove(refs: IssueRef[]): void {
    const slots = refs.flatMap((ref) => this.rows.slotOf(ref) ?? []);
    this.rows.remove(refs);
    this.changeText(slots, []);
  }

  private changeText(voided: number[], added: WaitingText[]) {
    if (voided.length + added.length === 0) return;
    const { slotCount } = this.rows;
    this.words.change(voided, added, slotCount);
    this.matches.doubt(voided.concat(added.map(({ slot }) => slot)), slotCount);
  }
}
