import type { Picture, Span } from "./ast";
import { isSmall } from "./pictures";

export type Stretch = { spans: Span[] } | { pictures: Picture[] };

const pictureIn = ({ entity }: Span) => (entity?.kind === "picture" ? entity.picture : undefined);
const isBlank = (span: Span) => !pictureIn(span) && span.text.trim() === "";

/** Without the blank lines and spaces at either end. */
export function trimSpans(spans: Span[]): Span[] {
  let start = 0;
  let end = spans.length;
  while (start < end && isBlank(spans[start]!)) start++;
  while (end > start && isBlank(spans[end - 1]!)) end--;
  const kept = spans.slice(start, end);
  const [first, last] = [kept[0], kept[kept.length - 1]];
  if (first?.formats.includes("verbatim") === false) first.text = first.text.trimStart();
  if (last) last.text = last.text.trimEnd();
  return kept;
}

/** Lifts pictures out of the prose. Only badges and icons that stand among words stay in the line. */
export function separatePictures(spans: Span[]): Stretch[] {
  const stretches: Stretch[] = [];
  let prose: Span[] = [];

  const addPictures = (pictures: Picture[]) => {
    const last = stretches[stretches.length - 1];
    if (!last || "spans" in last) stretches.push({ pictures });
    else for (const picture of pictures) last.pictures.push(picture);
  };
  const endProse = () => {
    const kept = trimSpans(prose);
    prose = [];
    if (kept.some((span) => !pictureIn(span) && !isBlank(span))) stretches.push({ spans: kept });
    else if (kept.length > 0) addPictures(kept.flatMap((span) => pictureIn(span) ?? []));
  };

  for (const span of spans) {
    const picture = pictureIn(span);
    if (picture && !isSmall(picture)) {
      endProse();
      addPictures([picture]);
    } else {
      prose.push(span);
    }
  }
  endProse();
  return stretches;
}
