/** FNV-1a: a stable number for a text, from which ids and colours are made. */
export function hash(text: string, seed = 0x811c9dc5): number {
  let value = seed;
  for (let index = 0; index < text.length; index++) {
    value = Math.imul(value ^ text.charCodeAt(index), 0x01000193);
  }
  return value >>> 0;
}

/** Hex digits that look like a commit id. */
export function hexDigest(text: string, length: number): string {
  let digits = "";
  for (let value = hash(text); digits.length < length; value = hash(digits, value)) {
    digits += value.toString(16).padStart(8, "0");
  }
  return digits.slice(0, length);
}
