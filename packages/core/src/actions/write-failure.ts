import { hasErrorCode, isRefusal, messageOf } from "../api/error";

export const NO_PERMISSION = "No permission";

/** Whether GitHub answered and said no. After any other failure the write may have been applied. */
export function wasRefused(error: unknown): boolean {
  return isRefusal(error) || hasErrorCode(error, "rate_limited", "invalid", "too_large");
}

/** `result` follows the cause when no answer came, as in "Offline – saved as draft". */
export function describeWriteFailure(error: unknown, result: string): string {
  if (hasErrorCode(error, "forbidden")) return NO_PERMISSION;
  if (hasErrorCode(error, "unreachable")) return `Offline – ${result}`;
  if (hasErrorCode(error, "timeout")) return `GitHub did not answer – ${result}`;
  return messageOf(error);
}
