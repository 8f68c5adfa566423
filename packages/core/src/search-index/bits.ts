/** A set of small whole numbers, a bit each. Nearly all are sets of slots. */
export type Bits = Int32Array;

export function noBits(size: number): Bits {
  return new Int32Array((size + 31) >> 5);
}

export function allBits(size: number): Bits {
  const bits = noBits(size).fill(-1);
  if (size & 31) bits[bits.length - 1] = ~(-1 << size);
  return bits;
}

/** A copy with room for `size` bits. */
export function resized(bits: Bits, size: number): Bits {
  const copy = noBits(size);
  copy.set(bits.subarray(0, copy.length));
  return copy;
}

export function hasBit(bits: Bits, index: number): boolean {
  return (bits[index >> 5]! & (1 << index)) !== 0;
}

export function setBit(bits: Bits, index: number): void {
  bits[index >> 5]! |= 1 << index;
}

export function clearBit(bits: Bits, index: number): void {
  bits[index >> 5]! &= ~(1 << index);
}

export function both(a: Bits, b: Bits): Bits {
  const bits = new Int32Array(a.length);
  for (let at = a.length - 1; at >= 0; at--) bits[at] = a[at]! & b[at]!;
  return bits;
}

export function either(a: Bits, b: Bits): Bits {
  const bits = new Int32Array(a.length);
  for (let at = a.length - 1; at >= 0; at--) bits[at] = a[at]! | b[at]!;
  return bits;
}

export function without(a: Bits, b: Bits): Bits {
  const bits = new Int32Array(a.length);
  for (let at = a.length - 1; at >= 0; at--) bits[at] = a[at]! & ~b[at]!;
  return bits;
}

/** Stops counting once it has passed `enough`. */
export function countBits(bits: Bits, enough = Infinity): number {
  let count = 0;
  for (let at = bits.length - 1; at >= 0 && count <= enough; at--) {
    let word = bits[at]!;
    if (word === 0) continue;
    word -= (word >>> 1) & 0x55555555;
    word = (word & 0x33333333) + ((word >>> 2) & 0x33333333);
    count += Math.imul((word + (word >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
  }
  return count;
}

/** In ascending order. */
export function listBits(bits: Bits): number[] {
  const indexes: number[] = [];
  for (let at = 0, end = bits.length; at < end; at++) {
    for (let word = bits[at]!; word !== 0; word &= word - 1) {
      indexes.push(at * 32 + 31 - Math.clz32(word & -word));
    }
  }
  return indexes;
}
