import { REQUEST_TIMEOUT_MS } from '../../src/lib/apiClient';
import { buildSession } from '../support/builders';
import { createDeferred } from '../support/deferred';
import { buildErrorResponse, dropConnection, withholdResponse } from '../support/fakeApi';
import { advanceClock } from '../support/fixedClock';
import { buildStandWrite } from '../support/queuedWrites';
import { startTestServices } from '../support/testServices';

let app;

beforeEach(async () => {
  app = await startTestServices();
});

function getSentNames() {
  return app.api.getRequests('POST /stands').map((request) => request.body.name);
}

function acceptStands() {
  app.api.setResponse('POST /stands', ({ body }) => body);
}

test('removes a write after a 2xx response with its resource', async () => {
  await app.enqueueWrites(buildStandWrite());

  expect(getSentNames()).toHaveLength(1);
  expect(app.getEntries()).toEqual([]);
});

test('sends nothing while offline', async () => {
  app.adapters.connectivity.setOnline(false);

  await app.enqueueWrites(buildStandWrite());

  expect(getSentNames()).toEqual([]);
});

test('sends oldest first on reconnect', async () => {
  app.adapters.connectivity.setOnline(false);
  await app.enqueueWrites(buildStandWrite({ name: 'First' }), buildStandWrite({ name: 'Second' }));

  app.adapters.connectivity.setOnline(true);
  await advanceClock();

  expect(getSentNames()).toEqual(['First', 'Second']);
});

test('sends one write at a time', async () => {
  app.api.setResponse('POST /stands', withholdResponse);

  await app.enqueueWrites(buildStandWrite({ name: 'First' }), buildStandWrite({ name: 'Second' }));

  expect(getSentNames()).toEqual(['First']);
});

test('sends the time in the queue as Queue-Delay-Seconds', async () => {
  app.adapters.connectivity.setOnline(false);
  await app.enqueueWrites(buildStandWrite());
  await advanceClock(90_000);

  app.adapters.connectivity.setOnline(true);

  expect(app.api.getRequests('POST /stands')[0].headers['Queue-Delay-Seconds']).toBe('90');
});

test.each([
  ['no connection', dropConnection],
  ['a timeout', withholdResponse],
  ['408', new Response('', { status: 408 })],
  ['429', buildErrorResponse('rate_limited')],
  ['500', buildErrorResponse('internal_error')],
  ['503', buildErrorResponse('service_unavailable')],
  ['a captive portal’s 200 page', new Response('<html>Accept the terms</html>')],
  ['a captive portal’s 200 JSON', { captive: true }],
  ['a captive portal’s 403 page', new Response('<html>Forbidden</html>', { status: 403 })],
])('retries a write after %s', async (_failure, response) => {
  app.api.setResponse('POST /stands', response);
  await app.enqueueWrites(buildStandWrite());

  acceptStands();
  await advanceClock(REQUEST_TIMEOUT_MS + 2000);

  expect(getSentNames()).toHaveLength(2);
  expect(app.getEntries()).toEqual([]);
});

test('doubles the delay after each failure', async () => {
  app.api.setResponse('POST /stands', dropConnection);
  await app.enqueueWrites(buildStandWrite());

  await advanceClock(14_000);

  const requests = app.api.getRequests('POST /stands');
  expect(requests.map(({ headers }) => headers['Queue-Delay-Seconds'])).toEqual([
    '0',
    '2',
    '6',
    '14',
  ]);
});

test('waits for Retry-After even when the connection returns earlier', async () => {
  app.api.setResponse('POST /stands', buildErrorResponse('rate_limited', { 'Retry-After': '120' }));
  await app.enqueueWrites(buildStandWrite());

  app.adapters.connectivity.setOnline(false);
  app.adapters.connectivity.setOnline(true);
  await advanceClock(120_000);

  const requests = app.api.getRequests('POST /stands');
  expect(requests.map(({ headers }) => headers['Queue-Delay-Seconds'])).toEqual(['0', '120']);
});

test('keeps only the last waiting edit of a plan', async () => {
  app.adapters.connectivity.setOnline(false);
  const write = { type: 'replace_plan', date: '2027-06-05', stops: [] };
  await app.enqueueWrites({ ...write, stops: [{ standId: 'removed', order: 0, visited: false }] });

  await app.enqueueWrites(write);

  expect(app.getEntries()).toMatchObject([{ write }]);
});

test('treats the deletion of a photo that never arrived as sent', async () => {
  app.api.setResponse('DELETE /photos/:id', buildErrorResponse('not_found'));

  await app.enqueueWrites({
    type: 'delete_photo',
    stand: buildStandWrite().stand,
    photoId: 'ab-12',
  });

  expect(app.getEntries()).toEqual([]);
});

describe('a 4xx rejection', () => {
  beforeEach(async () => {
    app.api.setResponse('POST /stands', ({ body }) =>
      body.name === 'Refused' ? buildErrorResponse('quota_exceeded') : body,
    );
    await app.enqueueWrites(
      buildStandWrite({ name: 'Refused' }),
      buildStandWrite({ name: 'Next' }),
    );
  });

  test('drops the write and continues with the next', async () => {
    await advanceClock(120_000);

    expect(getSentNames()).toEqual(['Refused', 'Next']);
  });

  test('tells the user what was refused and why', () => {
    expect(app.interfaceStore.getState().toast.message).toBe(
      'Not sent: New stand “Refused”. You’ve reached today’s limit. Try again tomorrow.',
    );
  });

  test('keeps the reason across a restart', async () => {
    app = await app.restartApp();

    expect(app.getEntries()).toMatchObject([{ status: 'rejected', errorCode: 'quota_exceeded' }]);
  });
});

describe('a 401 response', () => {
  beforeEach(async () => {
    app.api.setResponse('POST /stands', buildErrorResponse('unauthenticated'));
    await app.enqueueWrites(buildStandWrite());
    acceptStands();
  });

  test('keeps the write and pauses the queue', async () => {
    await advanceClock(120_000);

    expect(getSentNames()).toHaveLength(1);
    expect(app.getEntries()).toMatchObject([{ status: 'waiting' }]);
  });

  test('resumes when the same user signs in', async () => {
    const { user, startSession } = app.sessionStore.getState();

    await startSession(buildSession(user));
    await advanceClock();

    expect(app.getEntries()).toEqual([]);
  });

  test('stays paused when another user signs in', async () => {
    await app.sessionStore.getState().startSession(buildSession());
    await advanceClock(120_000);

    expect(getSentNames()).toHaveLength(1);
  });
});

describe('when another user signs in during a request', () => {
  let firstResponse;
  let nextSession;

  beforeEach(async () => {
    firstResponse = createDeferred();
    app.api.setResponse('POST /stands', () => firstResponse.promise);
    await app.enqueueWrites(
      buildStandWrite({ name: 'First' }),
      buildStandWrite({ name: 'Second' }),
    );
    nextSession = buildSession();
    await app.sessionStore.getState().endSession();
    await app.sessionStore.getState().startSession(nextSession);
  });

  test('the remaining write stays unsent in the first user’s queue', async () => {
    firstResponse.resolve({ id: 'first' });
    await advanceClock(120_000);

    expect(getSentNames()).toEqual(['First']);
    expect(app.getEntries()).toMatchObject([{ write: { stand: { name: 'Second' } } }]);
  });

  test('a 401 response does not expire the new session', async () => {
    firstResponse.resolve(buildErrorResponse('unauthenticated'));
    await advanceClock();

    expect(app.sessionStore.getState().token).toBe(nextSession.token);
  });

  test('a rejection is not shown to the new user', async () => {
    firstResponse.resolve(buildErrorResponse('forbidden'));
    await advanceClock();

    expect(app.interfaceStore.getState().toast).toBeNull();
  });
});
