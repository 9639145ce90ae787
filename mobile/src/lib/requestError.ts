import type { ErrorCode } from '@wayside/core';

interface RequestErrorDetails extends ErrorOptions {
  status?: number;
  code?: ErrorCode;
  retryAfterMs?: number;
}

export class RequestError extends Error {
  /** Undefined when no response arrived. */
  readonly status: number | undefined;
  /** Undefined when the response is not the API's, as from a proxy or a captive portal. */
  readonly code: ErrorCode | undefined;
  readonly retryAfterMs: number | undefined;

  constructor(message: string, details: RequestErrorDetails = {}) {
    super(message, details);
    this.status = details.status;
    this.code = details.code;
    this.retryAfterMs = details.retryAfterMs;
  }
}

export function getErrorCode(error: unknown): ErrorCode | undefined {
  return error instanceof RequestError ? error.code : undefined;
}

// These statuses concern the session or the timing, so the same request can succeed later.
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** True when the API refused the request itself, so that repeating it cannot succeed. */
export function isRejection(error: unknown): error is RequestError & { code: ErrorCode } {
  if (!(error instanceof RequestError) || error.code === undefined || error.status === undefined) {
    return false;
  }
  return error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}
