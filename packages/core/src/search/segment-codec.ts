import type { BulkValue } from "../storage/storage";
import { NARROW_COLUMNS, WIDE_COLUMNS, type Columns, type Segment } from "./segment";
import type { TermTable } from "./term-table";
import { NON_ASCII_SECTION } from "./words";

/**
 * A segment is stored as three values. ASCII is kept apart from other text because one wide
 * character doubles the size of a whole string in memory.
 */
export const SEGMENT_PARTS = ["numbers", "ascii", "text"] as const;

type NumberArray = Float64Array | Uint32Array | Uint16Array;

export function encodeSegment(segment: Segment): BulkValue[] {
  const { columns, words, names } = segment;
  const strings = [...words.sections, ...names.sections, segment.strings];
  const numbers = packArrays([
    new Uint32Array(strings.map((text) => text.length)),
    ...[...WIDE_COLUMNS, ...NARROW_COLUMNS].map((name) => columns[name]),
    segment.stringStarts,
    segment.byUpdate,
    ...[words, names].flatMap((table) => [
      table.sectionStarts,
      table.termOffsets,
      table.postingStarts,
      table.postings,
    ]),
  ]);
  const ascii = strings.slice(0, NON_ASCII_SECTION).join("");
  return [numbers, ascii, strings.slice(NON_ASCII_SECTION).join("")];
}

/** Undefined when a part is missing or cut short. */
export function decodeSegment(parts: (BulkValue | undefined)[]): Segment | undefined {
  const [numbers, ascii, text] = parts;
  if (typeof numbers !== "object" || typeof ascii !== "string" || typeof text !== "string") return;
  if (numbers.byteLength < 8 || new Float64Array(numbers, 0, 1)[0] !== numbers.byteLength) return;

  const next = arrayReader(numbers);
  const lengths = next(Uint32Array);
  const asciiStrings = cut(ascii, lengths.subarray(0, NON_ASCII_SECTION));
  const otherStrings = cut(text, lengths.subarray(NON_ASCII_SECTION));
  if (!asciiStrings || !otherStrings) return;
  const strings = asciiStrings.concat(otherStrings);

  function nextTable(): TermTable {
    const sectionStarts = next(Uint32Array);
    return {
      sections: strings.splice(0, sectionStarts.length - 1),
      sectionStarts,
      termOffsets: next(Uint32Array),
      postingStarts: next(Uint32Array),
      postings: next(Uint16Array),
    };
  }

  const columns = Object.fromEntries([
    ...WIDE_COLUMNS.map((name) => [name, next(Float64Array)]),
    ...NARROW_COLUMNS.map((name) => [name, next(Uint32Array)]),
  ]) as Columns;
  return {
    size: columns.number.length,
    columns,
    stringStarts: next(Uint32Array),
    byUpdate: next(Uint16Array),
    words: nextTable(),
    names: nextTable(),
    strings: strings[0]!,
  };
}

/** The buffer's size, then each array behind its length, all on multiples of eight bytes. */
function packArrays(arrays: NumberArray[]): ArrayBuffer {
  const size = arrays.reduce((sum, array) => sum + 8 + padded(array.byteLength), 8);
  const cells = new Float64Array(size / 8);
  const bytes = new Uint8Array(cells.buffer);
  cells[0] = size;
  let offset = 8;
  for (const array of arrays) {
    cells[offset / 8] = array.length;
    bytes.set(new Uint8Array(array.buffer, array.byteOffset, array.byteLength), offset + 8);
    offset += 8 + padded(array.byteLength);
  }
  return cells.buffer;
}

function arrayReader(buffer: ArrayBuffer) {
  const cells = new Float64Array(buffer);
  let offset = 8;
  return <Values extends NumberArray>(
    Type: new (buffer: ArrayBuffer, offset: number, length: number) => Values,
  ): Values => {
    const array = new Type(buffer, offset + 8, cells[offset / 8]!);
    offset += 8 + padded(array.byteLength);
    return array;
  };
}

function padded(byteLength: number): number {
  return (byteLength + 7) & ~7;
}

function cut(text: string, lengths: Uint32Array): string[] | undefined {
  const pieces: string[] = [];
  let offset = 0;
  for (let at = 0; at < lengths.length; at++) {
    pieces.push(text.slice(offset, (offset += lengths[at]!)));
  }
  return offset === text.length ? pieces : undefined;
}
