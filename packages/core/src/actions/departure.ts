import { z } from "zod";

import { goneReasonSchema, type GoneReason } from "../contract/replies";

/** Where an issue went that takes no more writes. */
export const departureSchema = z.discriminatedUnion("status", [
  z.object({ status: z.literal("deleted"), reason: goneReasonSchema }),
  z.object({ status: z.literal("transferred"), repoName: z.string(), number: z.number() }),
]);
export type Departure = z.infer<typeof departureSchema>;

export const GONE_WORDS: Record<GoneReason, string> = {
  deleted: "This issue was deleted on GitHub",
  moved: "This issue moved to a repository that GitHub does not show you",
  issues_off: "Issues are turned off in this repository",
  unknown: "GitHub no longer shows you this issue",
};

export function describeDeparture(departure: Departure): string {
  return departure.status === "deleted"
    ? `${GONE_WORDS[departure.reason]}.`
    : `This issue was transferred to ${departure.repoName}#${departure.number}.`;
}
