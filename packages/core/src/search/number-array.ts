export const ARRAY_TYPES = [Uint8Array, Uint16Array, Uint32Array, Float64Array];

export type NumberArray = Uint8Array | Uint16Array | Uint32Array | Float64Array;

/** The smallest array that can hold whole numbers from 0 to `max`. */
export function arrayFor(length: number, max: number): NumberArray {
  return new (max < 1 << 8 ? Uint8Array : max < 1 << 16 ? Uint16Array : Uint32Array)(length);
}

export function narrowed(values: NumberArray): NumberArray {
  let max = 0;
  for (let at = values.length - 1; at >= 0; at--) if (values[at]! > max) max = values[at]!;
  const array = arrayFor(values.length, max);
  array.set(values);
  return array;
}
