import { MAX_PAGE_SIZE, type Page, REQUEST_TIMEOUT_SECONDS } from '@wayside/core';
import type { HttpResponse } from '../adapters';
import type { SessionStore } from '../stores/sessionStore';
import { parseApiResponse } from './apiResponse';
import { getErrorCode, RequestError } from './requestError';
import { startTimeout } from './timeout';

export const REQUEST_TIMEOUT_MS = REQUEST_TIMEOUT_SECONDS * 1000;

export interface ApiRequest {
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  /** Undefined and null values are omitted. */
  query?: Record<string, string | number | boolean | null | undefined>;
  body?: object;
  headers?: Record<string, string>;
  signal?: AbortSignal;
}

export interface ApiClient {
  /** Sends the current session's token. Rejects with `RequestError`. */
  sendRequest: <Body>(request: ApiRequest) => Promise<Body>;
}

export function createAuthorizationHeader(token: string | null): Record<string, string> {
  return token === null ? {} : { Authorization: `Bearer ${token}` };
}

function buildUrl(baseUrl: string, { path, query = {} }: ApiRequest): string {
  const parameters = Object.entries(query).flatMap(([name, value]) =>
    value === undefined || value === null ? [] : [`${name}=${encodeURIComponent(value)}`],
  );
  return parameters.length === 0 ? baseUrl + path : `${baseUrl}${path}?${parameters.join('&')}`;
}

async function fetchResponse(baseUrl: string, request: ApiRequest): Promise<HttpResponse> {
  const { method = 'GET', path, body, headers, signal } = request;
  const timeout = startTimeout(REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', timeout.abortNow);
  try {
    const response = await fetch(buildUrl(baseUrl, request), {
      method,
      headers: body ? { ...headers, 'Content-Type': 'application/json' } : headers,
      body: body && JSON.stringify(body),
      signal: timeout.signal,
    });
    const retryAfter = response.headers.get('Retry-After');
    return { status: response.status, retryAfter, bodyText: await response.text() };
  } catch (error) {
    throw new RequestError(`${method} ${path} received no response`, { cause: error });
  } finally {
    timeout.clearTimer();
  }
}

/** Sends `request` with exactly its own headers, independently of the current session. */
export async function sendApiRequest(baseUrl: string, request: ApiRequest): Promise<object | null> {
  return parseApiResponse(await fetchResponse(baseUrl, request));
}

export function createApiClient(baseUrl: string, sessionStore: SessionStore): ApiClient {
  return {
    async sendRequest<Body>(request: ApiRequest) {
      const { token, expireToken } = sessionStore.getState();
      const headers = { ...request.headers, ...createAuthorizationHeader(token) };
      try {
        return (await sendApiRequest(baseUrl, { ...request, headers })) as Body;
      } catch (error) {
        if (token !== null && getErrorCode(error) === 'unauthenticated') {
          expireToken(token);
        }
        throw error;
      }
    },
  };
}

/** For the user's own collections, which are cached whole so that they work offline. */
export async function fetchAllPages<Item>(
  apiClient: ApiClient,
  path: string,
  signal?: AbortSignal,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | null = null;
  do {
    const query: ApiRequest['query'] = { limit: MAX_PAGE_SIZE, cursor };
    const page: Page<Item> = await apiClient.sendRequest({ path, query, signal });
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return items;
}
