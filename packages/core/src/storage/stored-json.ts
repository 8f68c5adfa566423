import { tryJson } from "../json";
import type { BulkValue } from "./storage";

/**
 * Reads what the cache itself wrote; undefined when it is missing or damaged. Checking each value
 * against a schema would cost several times as much as parsing it.
 */
export function parseStored<Value>(stored: BulkValue | undefined): Value | undefined {
  return typeof stored === "string" ? (tryJson(stored) as Value | undefined) : undefined;
}
