import fc from 'fast-check';
import { createRouteFixture } from '../access/routeFixture';
import { listRouterRoutes } from '../access/routeTable';
import { requestAs, setUpTestServer } from '../support/testServer';
import { buildCompleteRequest, getAuthorizedRole } from './support/completeRequests';
import {
  cursorArbitrary,
  headersArbitrary,
  jsonArbitrary,
  queryArbitrary,
  textArbitrary,
  urlComponentArbitrary,
} from './support/malformedValues';

const SEED = 1;
const RUNS_PER_INPUT = 16;
// For an input that the same code parses on every route.
const RUNS_PER_SHARED_INPUT = 3;
const JSON_PLACEHOLDER = 'JSON_PLACEHOLDER';

// PostgreSQL refuses NUL in any text, so every input gets one whatever the seed.
const NUL_TEXT_BY_PART = {
  parameters: 'a%00b',
  query: 'a%00b',
  body: '"a\\u0000b"',
  fields: 'a\0b',
};

const HEADERS_INPUT = {
  path: ['headers'],
  value: headersArbitrary,
  runCount: RUNS_PER_SHARED_INPUT,
};
const READ_INPUTS = [
  HEADERS_INPUT,
  { path: ['query', 'limit'], value: queryArbitrary, runCount: RUNS_PER_SHARED_INPUT },
  { path: ['query', 'cursor'], value: cursorArbitrary },
];
const WRITE_INPUTS = [
  HEADERS_INPUT,
  {
    path: ['body'],
    value: fc.oneof(jsonArbitrary, textArbitrary),
    runCount: RUNS_PER_SHARED_INPUT,
  },
];

jest.setTimeout(180_000);
setUpTestServer();

/** Returns the path of every property and array element in `value`. */
function listPaths(value, parentPath) {
  const entries = typeof value === 'object' ? Object.entries(value) : [];
  return entries.flatMap(([key, child]) => {
    const path = [...parentPath, key];
    return [path, ...listPaths(child, path)];
  });
}

/** Returns the `path` of each input of `request`, with the arbitrary of its malformed `value`. */
function listInputs(request) {
  const listPartInputs = (part, value) =>
    listPaths(request[part], [part]).map((path) => ({ path, value }));
  const parameterNames = request.pattern.match(/(?<=:)\w+/g) ?? [];
  return [
    ...parameterNames.map((name) => ({ path: ['parameters', name], value: urlComponentArbitrary })),
    ...listPartInputs('query', queryArbitrary),
    ...listPartInputs('body', jsonArbitrary),
    ...listPartInputs('fields', textArbitrary),
    ...(request.method === 'GET' ? READ_INPUTS : WRITE_INPUTS),
  ];
}

/** Replaces one input of `request`, and serializes its body. */
function applyMutation(request, { path, value }) {
  const parent = path.slice(0, -1).reduce((object, key) => object[key], request);
  parent[path.at(-1)] = path[0] === 'body' ? JSON_PLACEHOLDER : value;
  const body = JSON.stringify(request.body)?.replace(`"${JSON_PLACEHOLDER}"`, () => value);
  return { ...request, body };
}

function sendRequest(fixture, { method, pattern, parameters, query, headers, body, fields }) {
  const path = pattern.replace(/:(\w+)/g, (_, name) => parameters[name]);
  const queryText = Object.entries(query)
    .flatMap(([name, values]) => [values].flat().map((value) => `${name}=${value}`))
    .join('&');
  const request = requestAs(fixture.user)[method.toLowerCase()](`${path}?${queryText}`);
  return fields && body === undefined
    ? request.set(headers).field(fields).attach('file', fixture.jpeg, 'stand.jpg')
    : request.type('json').set(headers).send(body);
}

describe.each(listRouterRoutes())('%s', (route) => {
  let fixture;

  async function resetFixture() {
    fixture = await createRouteFixture(getAuthorizedRole(route));
  }

  beforeEach(resetFixture);

  test('passes authorization and validation without a mutation', async () => {
    const response = await sendRequest(fixture, buildCompleteRequest(fixture, route));

    expect([undefined, 'invalid_code']).toContain(response.body.error?.code);
  });

  test('returns no 5xx when one input is malformed', async () => {
    const inputs = listInputs(buildCompleteRequest(fixture, route));
    const examples = inputs
      .filter((input) => input !== HEADERS_INPUT)
      .map(({ path }) => [{ path, value: NUL_TEXT_BY_PART[path[0]] }]);
    const mutations = inputs.map(({ path, value, runCount = RUNS_PER_INPUT }) => ({
      arbitrary: fc.record({ path: fc.constant(path), value }),
      weight: runCount,
    }));

    await fc.assert(
      fc.asyncProperty(fc.oneof(...mutations), async (mutation) => {
        const request = applyMutation(buildCompleteRequest(fixture, route), mutation);

        const { status } = await sendRequest(fixture, request);

        expect(status).toBeLessThan(500);
        // A deletion or a decision has invalidated its row or the session.
        if (status === 204) {
          await resetFixture();
        }
      }),
      {
        seed: SEED + listRouterRoutes().indexOf(route),
        numRuns: mutations.reduce((sum, { weight }) => sum + weight, 0),
        unbiased: true,
        examples,
      },
    );
  });
});
