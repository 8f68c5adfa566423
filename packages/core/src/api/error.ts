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
