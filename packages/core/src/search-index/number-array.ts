import { STEP, type Work } from "../scheduling/pacer";

export const ARRAY_TYPES = [Uint8Array, Uint16Array, Uint32Array, Float64Array];

export type NumberArray = Uint8Array | Uint16Array | Uint32Array | Float64Array;

/** The smallest array that can hold whole numbers from 0 to `max`. */
function arrayFor(length: number, max: number): NumberArray {
  return new (max < 1 << 8 ? Uint8Array : max < 1 << 16 ? Uint16Array : Uint32Array)(length);
}

/** A copy of whole numbers in the smallest array that holds them. */
export function* narrowed(values: NumberArray): Work<NumberArray> {
  let allBits = 0;
  for (let start = 0; start < values.length; start += 4 * STEP) {
    allBits |= bitsOf(values, start, Math.min(values.length, start + 4 * STEP));
    yield;
  }
  const array = arrayFor(values.length, allBits >>> 0);
  array.set(values);
  return array;
}

function bitsOf(values: NumberArray, start: number, end: number): number {
  let bits = 0;
  for (let at = start; at < end; at++) bits |= values[at]!;
  return bits;
}
