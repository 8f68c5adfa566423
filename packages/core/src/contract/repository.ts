import { z } from "zod";

export const repositorySchema = z.object({
  id: z.number(),
  fullName: z.string(),
  description: z.string().nullable(),
  private: z.boolean(),
  visibility: z.enum(["public", "private", "internal"]),
  archived: z.boolean(),
  hasIssues: z.boolean(),
  language: z.string().nullable(),
  defaultBranch: z.string(),
  canPush: z.boolean(),
  pushedAt: z.string().nullable(),
  htmlUrl: z.string(),
});
export type Repository = z.infer<typeof repositorySchema>;

/** An issue names its milestone by title, which is unique within the repository. */
export const milestoneSchema = z.object({
  number: z.number(),
  title: z.string(),
  state: z.enum(["open", "closed"]),
  /** A day, as `2027-01-31`. */
  dueOn: z.string().nullable(),
  /** Issues and pull requests together, as is `closedCount`. */
  openCount: z.number(),
  closedCount: z.number(),
});
export type Milestone = z.infer<typeof milestoneSchema>;

export const readmeSchema = z.object({
  /** Where the file lies in the repository; its extension says whether it is Markdown. */
  path: z.string(),
  text: z.string(),
  /** The file's page and its raw address, against which relative links and images resolve. */
  htmlUrl: z.string(),
  rawUrl: z.string(),
});
export type Readme = z.infer<typeof readmeSchema>;
