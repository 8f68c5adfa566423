import type { BulkValue } from "../storage/storage";

/**
 * Reads what the cache itself wrote; undefined when it is missing or damaged. Checking each value
 * against a schema would cost several times as much as parsing it.
 */
export function parseStored<Value>(stored: BulkValue | undefined): Value | undefined {
  if (typeof stored !== "string") return undefined;
  try {
    return JSON.parse(stored) as Value;
  } catch {
    return undefined;
  }
}
