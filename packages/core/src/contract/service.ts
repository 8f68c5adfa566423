import { z } from "zod";

export const emojiEntrySchema = z.object({ shortcode: z.string(), imageUrl: z.string() });
export type EmojiEntry = z.infer<typeof emojiEntrySchema>;

export const statusSnapshotSchema = z.object({
  indicator: z.enum(["none", "minor", "major", "critical", "maintenance"]),
  description: z.string(),
  components: z.array(z.object({ name: z.string(), status: z.string() })),
  incidents: z.array(
    z.object({
      name: z.string(),
      status: z.string(),
      updatedAt: z.string(),
      latestUpdate: z.string().nullable(),
    }),
  ),
  fetchedAt: z.string(),
});
export type StatusSnapshot = z.infer<typeof statusSnapshotSchema>;
