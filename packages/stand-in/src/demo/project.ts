/** One part of a product, with phrases that make sense in any combination. */
export interface Area {
  name: string;
  /** Whole clauses: "The cursor jumps to the top". */
  symptoms: string[];
  /** What follows "when" or "after": "pasting a table". */
  actions: string[];
  /** What follows "an option to": "fold sections". */
  wishes: string[];
  /** What follows "the": "undo stack". */
  parts: string[];
}

export interface Project {
  areas: Area[];
  /** Where something happens: "on Windows". */
  settings: string[];
  dependencies: string[];
  /** A few lines of what it prints when it fails in this part. */
  trace(part: string, line: number): string;
}

/** Phrases are listed with bars between them, which keeps each list to a few lines. */
export const phrases = (text: string) =>
  text.split("|").map((phrase) => phrase.trim().replace(/\s+/g, " "));

export function area(name: string, lists: Record<Exclude<keyof Area, "name">, string>): Area {
  return {
    name,
    symptoms: phrases(lists.symptoms),
    actions: phrases(lists.actions),
    wishes: phrases(lists.wishes),
    parts: phrases(lists.parts),
  };
}

export const fence = (language: string, code: string) => `\`\`\`${language}\n${code}\n\`\`\``;
