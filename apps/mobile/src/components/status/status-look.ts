import type { StatusSnapshot } from "@issue-client/core/contract/service";

import type { Tone } from "@/constants/theme";

export const INDICATOR_LOOKS: Record<StatusSnapshot["indicator"], { text: string; tone: Tone }> = {
  none: { text: "Normal", tone: "mint" },
  minor: { text: "Minor", tone: "amber" },
  major: { text: "Major", tone: "red" },
  critical: { text: "Critical", tone: "red" },
  maintenance: { text: "Maintenance", tone: "blue" },
};

const COMPONENT_TONES = new Map<string, Tone>([
  ["operational", "mint"],
  ["major_outage", "red"],
  ["under_maintenance", "blue"],
]);

export const componentTone = (status: string): Tone => COMPONENT_TONES.get(status) ?? "amber";

/** "Partial outage" for the feed's `partial_outage`. */
export function statusText(status: string): string {
  return status.charAt(0).toUpperCase() + status.slice(1).replaceAll("_", " ");
}

const MOST_NAMED = 3;

/** A sentence to follow the status's description, or nothing. */
export function affectedServices({ components }: StatusSnapshot): string {
  const names = components.flatMap(({ name, status }) => (status === "operational" ? [] : name));
  if (names.length === 0) return "";
  const more = names.length > MOST_NAMED ? ` and ${names.length - MOST_NAMED} more` : "";
  return `. Affects ${names.slice(0, MOST_NAMED).join(", ")}${more}.`;
}
