import { hasErrorCode, isRefusal, isUnanswered, messageOf } from "../api/error";

export const NO_PERMISSION = "No permission";

/** Whether GitHub answered and said no. After any other failure the write may have been applied. */
export function wasRefused(error: unknown): boolean {
  return isRefusal(error) || hasErrorCode(error, "rate_limited", "invalid", "too_large");
}

export function describeWriteFailure(error: unknown, whenOffline: string): string {
  if (hasErrorCode(error, "forbidden")) return NO_PERMISSION;
  if (isUnanswered(error)) return whenOffline;
  return messageOf(error);
}
