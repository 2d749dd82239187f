import type { ErrorCode } from './generated';

/** `offline` is a request without a response, including a timeout. */
export type ApiErrorCode = ErrorCode | 'offline' | 'invalid_response';

type ApiErrorOptions = ErrorOptions & { retryAt?: number };

export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** The end of the `Retry-After` delay on the device's clock, in milliseconds since the epoch. */
  readonly retryAt: number | undefined;

  constructor(code: ApiErrorCode, message: string, options?: ApiErrorOptions) {
    super(message, options);
    this.name = 'ApiError';
    this.code = code;
    this.retryAt = options?.retryAt;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}
