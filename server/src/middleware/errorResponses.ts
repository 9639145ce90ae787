import { type ErrorBody, HTTP_STATUS_BY_ERROR_CODE } from '@wayside/core';
import type { ErrorRequestHandler, Request } from 'express';
import type { Logger } from 'pino';
import { ApiError } from '../errors';

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  // Express's router and JSON parser report a malformed request with a 4xx `status`.
  const { status = 500, limit, message } = error as Error & { status?: number; limit?: number };
  if (status === 413) {
    return new ApiError('payload_too_large', `request body must be at most ${limit} bytes`);
  }
  if (status < 500) {
    return new ApiError('malformed_request', `request is malformed: ${message}`);
  }
  return new ApiError('internal_error', 'the server failed to process the request');
}

export function rejectUnknownRoute(request: Request): never {
  throw new ApiError('not_found', `no route matches ${request.method} ${request.path}`);
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const { code, message, retryAfterSeconds } = convertToApiError(error);
    const status = HTTP_STATUS_BY_ERROR_CODE[code];
    if (status >= 500) {
      logger.error({ err: error, method: request.method }, 'request failed');
    }
    if (retryAfterSeconds !== undefined) {
      response.set('Retry-After', String(retryAfterSeconds));
    }
    response.status(status).json({ error: { code, message } } satisfies ErrorBody);
  };
}
