import { FIELD_RULES } from "@issue-client/core/list-criteria/conditions";
import type { Choice, NameFacet } from "@issue-client/core/list-criteria/facets";
import { withEmoji } from "@issue-client/core/markdown/emoji";

export const facetName = (facet: NameFacet): string => FIELD_RULES[facet].label;

export function valueName(facet: NameFacet, value: Choice["value"]): string {
  return value === null ? `No ${facet}` : withEmoji(value);
}
