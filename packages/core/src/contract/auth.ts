import { z } from "zod";

export const deviceCodeSchema = z.object({
  deviceCode: z.string(),
  userCode: z.string(),
  verificationUri: z.string(),
  /** Seconds, as is `expiresIn`. */
  interval: z.number(),
  expiresIn: z.number(),
});
export type DeviceCode = z.infer<typeof deviceCodeSchema>;

export const grantSchema = z.object({
  token: z.string(),
  /** Null for a token that does not expire. */
  refreshToken: z.string().nullable(),
  scopes: z.array(z.string()),
});
export type Grant = z.infer<typeof grantSchema>;

export const pollResultSchema = z.discriminatedUnion("status", [
  z.object({ status: z.literal("approved"), grant: grantSchema }),
  /** `interval` is there when GitHub asked for slower polling. */
  z.object({ status: z.literal("pending"), interval: z.number().optional() }),
  z.object({ status: z.literal("denied") }),
  z.object({ status: z.literal("expired") }),
]);
export type PollResult = z.infer<typeof pollResultSchema>;

export const pollRequestSchema = z.object({ deviceCode: z.string().min(1).max(200) });
export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(500) });

const modeSchema = z.enum(["demo", "github"]);
export type Mode = z.infer<typeof modeSchema>;

/** Raise it when the app starts to need a route or a field that the last release's backend lacks. */
export const API_VERSION = 2;

/** The backend of version 1 names none. */
export const healthSchema = z.object({ mode: modeSchema, apiVersion: z.number().default(1) });
export type Health = z.infer<typeof healthSchema>;

export const viewerSchema = z.object({
  mode: modeSchema,
  id: z.number(),
  login: z.string(),
  avatarUrl: z.string(),
  /** GitHub's page for granting this app access to an organisation. */
  accessUrl: z.string(),
});
export type Viewer = z.infer<typeof viewerSchema>;
