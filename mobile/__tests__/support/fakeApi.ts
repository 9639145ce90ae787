import { randomUUID } from 'node:crypto';
import { HTTP_STATUS_BY_ERROR_CODE } from '@wayside/core';
import { buildPage } from './builders';

export function buildErrorResponse(code, headers = {}) {
  const body = JSON.stringify({ error: { code, message: code } });
  return new Response(body, { status: HTTP_STATUS_BY_ERROR_CODE[code], headers });
}

export function dropConnection() {
  throw new TypeError('Network request failed');
}

/** A handler whose request stays open until it is aborted. */
export function withholdResponse() {
  return new Promise(() => {});
}

function matchesRoute(route, { method, path }) {
  return new RegExp(`^${route.replace(/:\w+/g, '[\\da-f-]+')}$`).test(`${method} ${path}`);
}

// Without a handler, a read is an empty collection and a write succeeds.
function respondByDefault({ method, path, body }) {
  if (method === 'GET') {
    return buildPage();
  }
  if (path === '/stands/availability') {
    return { unlistedStandIds: [] };
  }
  return body ? { id: randomUUID(), ...body } : null;
}

function convertToResponse(result) {
  if (result instanceof Response) {
    return result.clone();
  }
  return result === null ? new Response(null, { status: 204 }) : Response.json(result);
}

function rejectOnAbort(signal) {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('Request was aborted')));
  });
}

/** Replaces the global `fetch` with an API that a test scripts. A route is like 'GET /stands/:id'. */
export function createFakeApi() {
  const handlers = [];
  const requests = [];

  async function handleRequest(request) {
    const { response = respondByDefault } =
      handlers.find(({ route }) => matchesRoute(route, request)) ?? {};
    return convertToResponse(typeof response === 'function' ? await response(request) : response);
  }

  globalThis.fetch = (url, { method, headers, body, signal }) => {
    const { pathname: path, searchParams } = new URL(url);
    const query = Object.fromEntries(searchParams);
    const request = { method, path, query, headers, body: body && JSON.parse(body) };
    requests.push(request);
    return Promise.race([handleRequest(request), rejectOnAbort(signal)]);
  };

  function getRequests(route) {
    return requests.filter((request) => matchesRoute(route, request));
  }

  return {
    /**
     * `response` is a JSON body, null for 204, a `Response`, or a function of the request that
     * returns one of these. The latest call for a route wins.
     */
    setResponse(route, response) {
      handlers.unshift({ route, response });
    },
    /** Like `setResponse`, with lower precedence than any call to it. */
    setDefaultResponse(route, response) {
      handlers.push({ route, response });
    },
    getRequests,
    getRequestBodies: (route) => getRequests(route).map((request) => request.body),
    getLastRequest: (route) => getRequests(route).at(-1),
  };
}
