import { z } from "zod";

/** Where an issue went that takes no more writes. */
export const departureSchema = z.discriminatedUnion("status", [
  z.object({ status: z.literal("deleted") }),
  z.object({ status: z.literal("transferred"), repoName: z.string(), number: z.number() }),
]);
export type Departure = z.infer<typeof departureSchema>;

export function describeDeparture(departure: Departure): string {
  return departure.status === "deleted"
    ? "This issue was deleted on GitHub."
    : `This issue was transferred to ${departure.repoName}#${departure.number}.`;
}
