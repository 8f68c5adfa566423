import type { Clock } from "../scheduling/clock";
import type { Listing } from "./ast";
import { GRAMMARS } from "./grammars";
import type { ColorRun, lineColorer } from "./shiki";
import { logFault } from "../faults";

interface Coloring {
  colorLine: Awaited<ReturnType<typeof lineColorer>>;
  runs: ColorRun[];
  /** Where the first line without colours starts. */
  next: number;
}

/** Each request waits for the one before it, since a line's colours depend on all lines above. */
const colorings = new WeakMap<Listing, Promise<Coloring>>();

/**
 * The colours of a listing from `start` to `end`, both in the listing's text. None for a language
 * that is not a common one, or whose grammar could not be loaded or run.
 */
export async function colorsOf(
  listing: Listing,
  { start, end }: { start: number; end: number },
  clock: Clock,
): Promise<ColorRun[]> {
  const grammar = GRAMMARS.get(listing.language);
  if (!grammar) return [];
  const begin = async (): Promise<Coloring> => {
    const shiki = await import("./shiki");
    return { colorLine: await shiki.lineColorer(grammar, clock), runs: [], next: 0 };
  };
  const extend = async (coloring: Coloring) => {
    const { text } = listing;
    while (coloring.next < end) {
      const lineEnd = text.indexOf("\n", coloring.next);
      const line = text.slice(coloring.next, lineEnd < 0 ? undefined : lineEnd);
      for (const run of await coloring.colorLine(line, coloring.next)) {
        if (run.color !== coloring.runs[coloring.runs.length - 1]?.color) coloring.runs.push(run);
      }
      coloring.next += line.length + 1;
    }
    return coloring;
  };

  const coloring = (colorings.get(listing) ?? begin()).then(extend);
  colorings.set(listing, coloring);
  try {
    const { runs } = await coloring;
    return runs.filter((run, at) => run.start < end && (runs[at + 1]?.start ?? end) > start);
  } catch (error) {
    logFault("colouring code", error);
    colorings.delete(listing);
    return [];
  }
}
