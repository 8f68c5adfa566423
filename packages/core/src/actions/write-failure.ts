import { hasErrorCode } from "../api/error";

export const NO_PERMISSION = "No permission";

/** Whether GitHub answered and said no. After any other failure the write may have been applied. */
export function wasRefused(error: unknown): boolean {
  return hasErrorCode(
    error,
    "forbidden",
    "sso_required",
    "organization_restricted",
    "rate_limited",
    "not_found",
    "gone",
    "invalid",
    "too_large",
  );
}

export function describeWriteFailure(error: unknown, whenOffline: string): string {
  if (hasErrorCode(error, "forbidden")) return NO_PERMISSION;
  if (hasErrorCode(error, "unreachable", "timeout")) return whenOffline;
  return error instanceof Error ? error.message : String(error);
}
