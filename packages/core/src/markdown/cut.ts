const isLowSurrogate = (code: number) => (code & 0xfc00) === 0xdc00;

/** Where a part of at most `length` characters best ends: after a line, a sentence or a word. */
export function cutPoint(text: string, start: number, length: number): number {
  const end = start + length;
  if (end >= text.length) return text.length;
  const part = text.slice(start, end);
  for (const boundary of ["\n", ". ", " "]) {
    const at = part.lastIndexOf(boundary);
    if (at >= length / 4) return start + at + boundary.length;
  }
  return isLowSurrogate(text.charCodeAt(end)) ? end + 1 : end;
}

export function cutIntoParts(text: string, length: number): string[] {
  const parts: string[] = [];
  for (let start = 0; start < text.length;) {
    const end = cutPoint(text, start, length);
    parts.push(text.slice(start, end));
    start = end;
  }
  return parts;
}
