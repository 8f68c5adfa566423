import { FIELD_RULES } from "@issue-client/core/list-criteria/conditions";
import type { Choice, NameFacet } from "@issue-client/core/list-criteria/facets";
import { milestoneTitle } from "@issue-client/core/list-results/milestones";
import { withEmoji } from "@issue-client/core/markdown/emoji";
import type { Session } from "@issue-client/core/session/client";

export const facetName = (facet: NameFacet): string => FIELD_RULES[facet].label;

export function valueName(session: Session, facet: NameFacet, value: Choice["value"]): string {
  if (value === null) return `No ${facet}`;
  return withEmoji(facet === "milestone" ? milestoneTitle(session, value) : value);
}
