/** How many blanks all lines that hold code begin with. They alone could fill a phone's width. */
export function sharedIndent(lines: string[]): number {
  const starts = lines.map((line) => line.search(/\S/)).filter((start) => start >= 0);
  return starts.length === 0 ? 0 : starts.reduce((least, start) => Math.min(least, start));
}
