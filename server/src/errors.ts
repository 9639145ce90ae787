import type { ErrorCode } from '@wayside/core';

/** An expected failure. The error middleware sends `code` and `message` to the client. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterSeconds: number | undefined;

  constructor(
    code: ErrorCode,
    message: string,
    options: ErrorOptions & { retryAfterSeconds?: number } = {},
  ) {
    super(message, options);
    this.code = code;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

/** Also used for a resource that exists but that the caller may not see. */
export function createNotFoundError(resourceType: string, id: string): ApiError {
  return new ApiError('not_found', `${resourceType} ${id} was not found`);
}
