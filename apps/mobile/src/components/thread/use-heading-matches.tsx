import { findMatches } from "@issue-client/core/text/fold";
import { HEADING } from "@issue-client/core/thread/find";
import type { Destination } from "@issue-client/core/thread/position";

import { MatchMarker } from "@/components/markdown/match-marker";
import type { Matches } from "@/components/ui/marked-text";

import { useThreadContext } from "./thread-context";

/** Find's matches outside Markdown: in the title, an author's name, or a conversation's head. */
export function useHeadingMatches(postKey: string, text: string, part = HEADING): Matches {
  const { marks, destination, setMarker } = useThreadContext();
  const { spot, unmarked, termsIn } = marks;
  const holds = (place: Destination | undefined) =>
    place?.postKey === postKey && place.blockKey === part;
  return {
    matches: findMatches(text, termsIn(postKey)),
    unmarked,
    current: holds(spot) ? spot?.match : undefined,
    marker: holds(destination) && <MatchMarker ref={setMarker} />,
  };
}
