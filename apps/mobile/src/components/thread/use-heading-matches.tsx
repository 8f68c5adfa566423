import { findMatches } from "@issue-client/core/text/fold";
import { HEADING } from "@issue-client/core/thread/find";
import type { Destination } from "@issue-client/core/thread/position";

import { MatchMarker } from "@/components/markdown/match-marker";
import type { Matches } from "@/components/ui/marked-text";

import { useThreadContext } from "./thread-context";

/** Find's matches in the title, or in the name of a post's author. */
export function useHeadingMatches(postKey: string, text: string): Matches {
  const { marks, destination, setMarker } = useThreadContext();
  const { spot, unmarked, termsIn } = marks;
  const holds = (place: Destination | undefined) =>
    place?.postKey === postKey && place.blockKey === HEADING;
  return {
    matches: findMatches(text, termsIn(postKey)),
    unmarked,
    current: holds(spot) ? spot?.match : undefined,
    marker: holds(destination) && <MatchMarker ref={setMarker} />,
  };
}
