import type { z } from "zod";

/** Undefined when `text` is missing or is not JSON. */
export function tryJson(text: string | null | undefined): unknown {
  if (!text) return undefined;
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** Undefined too when the value does not fit `schema`. */
export function parseJson<Value>(
  text: string | null | undefined,
  schema: z.ZodType<Value>,
): Value | undefined {
  return schema.safeParse(tryJson(text)).data;
}
