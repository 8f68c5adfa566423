import type { BulkValue } from "../storage/storage";
import { ARRAY_TYPES, type NumberArray } from "./number-array";
import {
  NARROW_COLUMNS,
  ORDERED_COLUMNS,
  WIDE_COLUMNS,
  type Columns,
  type Segment,
} from "./segment";
import { NON_ASCII } from "./strings";
import type { TermTable } from "./term-table";
import { NON_ASCII_SECTION } from "./words";

/**
 * A segment is stored as three values. ASCII is kept apart, so that it loads at a byte a character.
 */
export const SEGMENT_PARTS = ["numbers", "ascii", "text"] as const;

const COLUMNS = [...WIDE_COLUMNS, ...NARROW_COLUMNS];

export function encodeSegment(segment: Segment): BulkValue[] {
  const { columns, words, names } = segment;
  const [asciiPool, widePool] = segment.strings;
  const strings = [...words.sections, ...names.sections, asciiPool.text, widePool.text];
  const isWide = strings.map(
    (text, at) => at >= NON_ASCII_SECTION && text !== asciiPool.text && NON_ASCII.test(text),
  );
  const numbers = packArrays([
    new Uint32Array(strings.map((text, at) => text.length * 2 + Number(isWide[at]))),
    ...COLUMNS.map((name) => columns[name]),
    ...ORDERED_COLUMNS.map((name) => segment.orders[name]),
    ...[words, names].flatMap((table) => [
      table.sectionStarts,
      table.termOffsets,
      table.postingStarts,
      table.postings,
    ]),
    asciiPool.starts,
    widePool.starts,
  ]);
  const joined = (wide: boolean) => strings.filter((_, at) => isWide[at] === wide).join("");
  return [numbers, joined(false), joined(true)];
}

/** Undefined when a part is missing or cut short. */
export function decodeSegment(parts: (BulkValue | undefined)[]): Segment | undefined {
  const [numbers, ascii, text] = parts;
  if (typeof numbers !== "object" || typeof ascii !== "string" || typeof text !== "string") return;
  if (numbers.byteLength < 8 || new Float64Array(numbers, 0, 1)[0] !== numbers.byteLength) return;

  const next = arrayReader(numbers);
  const strings = cutStrings(next(), ascii, text);
  if (!strings) return;

  const nextTable = (): TermTable => {
    const sectionStarts = next();
    const sections = strings.splice(0, sectionStarts.length - 1);
    return {
      sections,
      sectionStarts,
      termOffsets: next(),
      postingStarts: next(),
      postings: next(),
    };
  };
  const columns = Object.fromEntries(COLUMNS.map((name) => [name, next()])) as Columns;
  return {
    size: columns.number.length,
    columns,
    orders: Object.fromEntries(ORDERED_COLUMNS.map((name) => [name, next()])) as Segment["orders"],
    words: nextTable(),
    names: nextTable(),
    strings: [
      { text: strings[0]!, starts: next() },
      { text: strings[1]!, starts: next() },
    ],
  };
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
