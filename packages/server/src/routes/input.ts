import { ApiError } from "@issue-client/core/api/error";
import type { IssueRef } from "@issue-client/core/contract/issue";
import type { Context } from "hono";
import { z } from "zod";

const ID = String.raw`[1-9]\d{0,14}`;

export const idSchema = z
  .string()
  .regex(new RegExp(`^${ID}$`), "Expected a positive whole number")
  .transform(Number);

const issueRefSchema = z
  .string()
  .regex(new RegExp(`^${ID}-${ID}$`), "Expected a repository id and an issue number, as in 42-7")
  .transform((key): IssueRef => {
    const [repoId, number] = key.split("-");
    return { repoId: Number(repoId), number: Number(number) };
  });

/** Rejects with the first fault, under the name of its field, or under `name` if it has none. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  name: string,
): Output {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [fault] = result.error.issues;
  const field = String(fault?.path[0] ?? name);
  // The contract's own rules come with a sentence that names the field.
  const isSentence = fault?.code === "custom" && name === "request" && fault.path.length > 0;
  const message = isSentence ? fault.message : `${field}: ${fault?.message}`;
  throw new ApiError({ code: "invalid", message, field });
}

export const repoIdOf = (c: Context) => parseInput(idSchema, c.req.param("id"), "id");

export const issueRefOf = (c: Context) => parseInput(issueRefSchema, c.req.param("id"), "id");

export function queryValueOf<Output>(c: Context, name: string, schema: z.ZodType<Output>) {
  return parseInput(schema.optional(), c.req.query(name) || undefined, name);
}

export async function bodyOf<Output>(c: Context, schema: z.ZodType<Output>): Promise<Output> {
  const body: unknown = await c.req.json().catch(() => {
    throw new ApiError({ code: "invalid", message: "request: Expected JSON", field: "request" });
  });
  return parseInput(schema, body, "request");
}
