import type { ErrorCode } from '@wayside/core';
import * as v from 'valibot';
import type { HttpResponse } from '../adapters';
import { RequestError } from './requestError';

const jsonObjectSchema = v.pipe(v.string(), v.parseJson(), v.looseObject({}));
const errorBodySchema = v.object({ error: v.object({ code: v.string(), message: v.string() }) });

// Retry-After is either a number of seconds or an HTTP date.
function parseRetryAfterMs(header: string | null): number | undefined {
  if (header === null) {
    return undefined;
  }
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return Number.isNaN(delayMs) ? undefined : delayMs;
}

/** Returns the JSON body, or null for 204. Throws `RequestError` for any other response. */
export function parseApiResponse({ status, retryAfter, bodyText }: HttpResponse): object | null {
  if (status === 204) {
    return null;
  }
  const body = v.safeParse(jsonObjectSchema, bodyText);
  if (status < 300 && body.success) {
    return body.output;
  }
  const details = { status, retryAfterMs: parseRetryAfterMs(retryAfter) };
  if (v.is(errorBodySchema, body.output)) {
    const { code, message } = body.output.error;
    throw new RequestError(message, { ...details, code: code as ErrorCode });
  }
  throw new RequestError(`the body of the ${status} response is not the API's`, details);
}
