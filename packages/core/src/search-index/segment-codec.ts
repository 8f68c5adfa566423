import type { BulkValue } from "../storage/storage";
import { ARRAY_TYPES, type NumberArray } from "./number-array";
import {
  NARROW_COLUMNS,
  ORDERED_COLUMNS,
  WIDE_COLUMNS,
  type Columns,
  type RowSegment,
} from "./row-segment";
import type { Segment } from "./segment-set";
import { NON_ASCII } from "./strings";
import type { TermTable } from "./term-table";
import type { WordSegment } from "./word-set";

/** A segment is stored as three values. ASCII is kept apart, so that it loads at a byte a character. */
export const SEGMENT_PARTS = ["numbers", "ascii", "text"] as const;

export interface Codec<Of extends Segment> {
  encode(segment: Of): BulkValue[];
  /** Undefined when a part is missing or cut short. */
  decode(parts: (BulkValue | undefined)[]): Of | undefined;
}

/** Gives back what was packed, in the same order. */
interface Reader {
  array(): NumberArray;
  strings(count: number): string[];
}

const COLUMNS = [...WIDE_COLUMNS, ...NARROW_COLUMNS];

export const ROW_CODEC: Codec<RowSegment> = {
  encode: ({ columns, orders, names, strings }) =>
    pack(
      [
        ...COLUMNS.map((name) => columns[name]),
        ...ORDERED_COLUMNS.map((name) => orders[name]),
        ...tableArrays(names),
        ...strings.map(({ starts }) => starts),
      ],
      [...names.sections, ...strings.map(({ text }) => text)],
    ),
  decode(parts) {
    const read = unpack(parts);
    if (!read) return undefined;
    const arrays = (names: readonly string[]) =>
      Object.fromEntries(names.map((name) => [name, read.array()]));
    const pool = () => ({ text: read.strings(1)[0]!, starts: read.array() });
    const columns = arrays(COLUMNS) as Columns;
    return {
      size: columns.number.length,
      columns,
      orders: arrays(ORDERED_COLUMNS) as RowSegment["orders"],
      names: readTable(read),
      strings: [pool(), pool()],
    };
  },
};

export const WORD_CODEC: Codec<WordSegment> = {
  encode: ({ size, characters, words }) =>
    pack([Float64Array.of(size, characters), ...tableArrays(words)], words.sections),
  decode(parts) {
    const read = unpack(parts);
    if (!read) return undefined;
    const [size, characters] = read.array();
    return { size: size!, characters: characters!, words: readTable(read) };
  },
};

function tableArrays(table: TermTable): NumberArray[] {
  return [table.sectionStarts, table.termOffsets, table.postingStarts, table.postings];
}

function readTable(read: Reader): TermTable {
  const sectionStarts = read.array();
  return {
    sections: read.strings(sectionStarts.length - 1),
    sectionStarts,
    termOffsets: read.array(),
    postingStarts: read.array(),
    postings: read.array(),
  };
}

function pack(arrays: NumberArray[], strings: string[]): BulkValue[] {
  const isWide = strings.map((text) => NON_ASCII.test(text));
  const lengths = Uint32Array.from(strings.map((text, at) => text.length * 2 + Number(isWide[at])));
  const joined = (wide: boolean) => strings.filter((_, at) => isWide[at] === wide).join("");
  return [packArrays([lengths, ...arrays]), joined(false), joined(true)];
}

function unpack([numbers, ascii, text]: (BulkValue | undefined)[]): Reader | undefined {
  if (typeof numbers !== "object" || typeof ascii !== "string" || typeof text !== "string") return;
  if (numbers.byteLength < 8 || new Float64Array(numbers, 0, 1)[0] !== numbers.byteLength) return;
  const array = arrayReader(numbers);
  const strings = cutStrings(array(), ascii, text);
  return strings && { array, strings: (count) => strings.splice(0, count) };
}

/** The buffer's size, then each array behind its type and length, all on multiples of eight bytes. */
function packArrays(arrays: NumberArray[]): ArrayBuffer {
  const size = arrays.reduce((sum, array) => sum + 8 + padded(array.byteLength), 8);
  const buffer = new ArrayBuffer(size);
  new Float64Array(buffer)[0] = size;
  let offset = 8;
  for (const array of arrays) {
    const type = ARRAY_TYPES.findIndex((Type) => array instanceof Type);
    new Uint32Array(buffer, offset).set([type, array.length]);
    const bytes = new Uint8Array(array.buffer, array.byteOffset, array.byteLength);
    new Uint8Array(buffer).set(bytes, offset + 8);
    offset += 8 + padded(array.byteLength);
  }
  return buffer;
}

function arrayReader(buffer: ArrayBuffer): () => NumberArray {
  let offset = 8;
  return () => {
    const [type, length] = new Uint32Array(buffer, offset, 2);
    const array = new ARRAY_TYPES[type!]!(buffer, offset + 8, length);
    offset += 8 + padded(array.byteLength);
    return array;
  };
}

function padded(byteLength: number): number {
  return (byteLength + 7) & ~7;
}

/** Each entry is twice a string's length, plus one if it lies in `wide`. */
function cutStrings(entries: NumberArray, ascii: string, wide: string): string[] | undefined {
  const strings: string[] = [];
  let asciiAt = 0;
  let wideAt = 0;
  for (let at = 0; at < entries.length; at++) {
    const length = entries[at]! >> 1;
    if (entries[at]! & 1) strings.push(wide.slice(wideAt, (wideAt += length)));
    else strings.push(ascii.slice(asciiAt, (asciiAt += length)));
  }
  return asciiAt === ascii.length && wideAt === wide.length ? strings : undefined;
}
