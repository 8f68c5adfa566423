import type { Context } from "hono";
import { HTTPException } from "hono/http-exception";
import type { ContentfulStatusCode } from "hono/utils/http-status";
import type { z } from "zod";

interface Details {
  headers?: Record<string, string>;
  fields?: object;
}

/** An error reply as GitHub words it, to be thrown from a route. */
export function refusal(status: ContentfulStatusCode, message: string, details: Details = {}) {
  const body = {
    message,
    ...details.fields,
    documentation_url: "https://docs.github.com/rest",
    status: `${status}`,
  };
  const headers = { "content-type": "application/json; charset=utf-8", ...details.headers };
  return new HTTPException(status, {
    res: new Response(JSON.stringify(body), { status, headers }),
  });
}

export const notFound = () => refusal(404, "Not Found");

export function moved(method: string, url: string) {
  const details = { headers: { location: url }, fields: { url } };
  return refusal(method === "GET" ? 301 : 307, "Moved Permanently", details);
}

export function validated<Schema extends z.ZodType>(
  resource: string,
  schema: Schema,
  input: unknown,
): z.infer<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const errors = result.error.issues.map(({ path, message }) => ({
    resource,
    field: path.join("."),
    code: "invalid",
    message,
  }));
  throw refusal(422, "Validation Failed", { fields: { errors } });
}

export const readJson = (c: Context) =>
  c.req.json<unknown>().catch(() => Promise.reject(refusal(400, "Problems parsing JSON")));
