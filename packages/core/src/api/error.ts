import type { ApiErrorCode, ErrorReply } from "../contract/replies";

/** Every failure of an `Api` call, whether the backend named it or never answered. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly field: string | undefined;
  readonly retryAfter: number | undefined;

  constructor({ code, message, field, retryAfter }: ErrorReply["error"]) {
    super(message);
    this.name = "ApiError";
    this.code = code;
    this.field = field;
    this.retryAfter = retryAfter;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** The call may or may not have reached GitHub. */
export function isUnanswered(error: unknown): boolean {
  return hasErrorCode(error, "unreachable", "timeout");
}

/** GitHub said no, and would say so again. */
export function isRefusal(error: unknown): boolean {
  return hasErrorCode(
    error,
    "forbidden",
    "sso_required",
    "organization_restricted",
    "not_found",
    "gone",
  );
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
