import { decodeBase64Url, encodeBase64Url } from "hono/utils/encode";
import { z } from "zod";

/** Packs a position in a list into a value that the app hands back unread. */
export function toToken(position: Record<string, string>): string {
  const bytes = new TextEncoder().encode(new URLSearchParams(position).toString());
  return encodeBase64Url(bytes.buffer).replaceAll("=", "");
}

export const valuesIn = (query: string) => Object.fromEntries(new URLSearchParams(query));

/** Unpacks a token, which can hold no more than `position` allows. */
export const tokenSchema = <Position>(position: z.ZodType<Position>) =>
  z.string().transform((token, context) => {
    try {
      return position.parse(valuesIn(new TextDecoder().decode(decodeBase64Url(token))));
    } catch {
      context.addIssue("Expected the `next` value of an earlier page");
      return z.NEVER;
    }
  });
