import type { Comment } from "../contract/issue";
import { tryJson } from "../json";
import type { Work } from "../scheduling/pacer";
import type { BulkValue } from "../storage/storage";
import { foldText } from "../text/fold";
import { foldReversibly, unfold, type Corrections } from "../text/reversible-fold";
import { POST_LAYOUTS } from "./layouts";
import { eachList, POST_LISTS, type Posts } from "./posts";

/** The text that one write added to an item. A stored part never changes. */
export interface TextPart extends Posts {
  /** Only one part of an item has it. */
  opening: { title: string; body: string } | null;
}

/** All of a part but its folded text. In place of each body stand its corrections. */
type Header = { body?: Corrections } & Partial<Record<keyof Posts, unknown[][]>>;

/** Shows that the value is whole. */
const END = "\nEND";

export interface EncodedPart {
  /** The header's length, a space, the header as JSON, the searched text, and `END`. */
  value: string;
  /** The folded title, the folded body, then each folded post: a line each. */
  searchedText: string;
}

export function* encodePart(part: TextPart): Work<EncodedPart> {
  const opening = part.opening && foldReversibly(part.opening.body);
  const header: Header = { body: opening?.corrections };
  const lines = part.opening ? [foldText(part.opening.title), opening!.folded] : ["", ""];
  for (const list of POST_LISTS) {
    for (const post of part[list]) {
      yield;
      const { folded, corrections } = foldReversibly(post.body);
      const values = POST_LAYOUTS[list].pack(post);
      values[0] = corrections;
      (header[list] ??= []).push(values);
      lines.push(folded);
    }
  }
  const json = JSON.stringify(header);
  const searchedText = `${lines.join("\n")}\n`;
  return { value: [json.length, " ", json, searchedText, END].join(""), searchedText };
}

/** Undefined when the value is missing or cut short. */
export function searchedTextOf(value: BulkValue | undefined): string | undefined {
  if (typeof value !== "string" || !value.endsWith(END)) return undefined;
  const space = value.indexOf(" ");
  return value.slice(space + 1 + Number(value.slice(0, space)), -END.length);
}

/** The title is not given back, since the item's head has it. Undefined when the value is damaged. */
export function* decodePart(
  value: BulkValue | undefined,
): Work<(Posts & { body: string | undefined }) | undefined> {
  const text = searchedTextOf(value);
  if (text === undefined || typeof value !== "string") return undefined;
  const json = value.slice(value.indexOf(" ") + 1, -text.length - END.length);
  const header = tryJson(json) as Header | undefined;
  if (!header) return undefined;

  const lines = text.split("\n");
  const part = { body: header.body && unfold(lines[1]!, header.body), ...eachList(() => []) };
  let line = 2;
  for (const list of POST_LISTS) {
    const posts: Comment[] = part[list];
    for (const values of header[list] ?? []) {
      yield;
      values[0] = unfold(lines[line++]!, values[0] as Corrections);
      posts.push(POST_LAYOUTS[list].unpack(values));
    }
  }
  return part;
}
