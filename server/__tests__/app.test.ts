import { createTestUser } from './support/builders';
import {
  logLines,
  queryRows,
  requestAs,
  requestAsGuest,
  setUpTestServer,
} from './support/testServer';

setUpTestServer();

test.each(['get', 'head'])('%s /health returns 200', async (method) => {
  await requestAsGuest()[method]('/health').expect(200);
});

describe('error responses', () => {
  test('returns not_found for an unknown route', async () => {
    const response = await requestAsGuest().get('/unknown').expect(404);

    expect(response.body.error.code).toBe('not_found');
  });

  test('returns malformed_request for invalid JSON', async () => {
    const response = await requestAsGuest().post('/auth/code').type('json').send('{"email":');

    expect([response.status, response.body.error.code]).toEqual([400, 'malformed_request']);
  });

  test('returns 413 for a JSON body over 100 KB', async () => {
    await requestAsGuest()
      .post('/auth/code')
      .send({ email: 'x'.repeat(110_000) })
      .expect(413);
  });
});

describe('authentication', () => {
  test('returns 401 for an unknown token on a public route', async () => {
    await requestAs({ token: 'unknown' }).get('/geocode?q=Peacham').expect(401);
  });

  test('returns 401 for a session unused for more than 180 days', async () => {
    const user = await createTestUser();
    await queryRows(`UPDATE sessions SET last_used_at = now() - interval '181 days'`);

    await requestAs(user).get('/geocode?q=Peacham').expect(401);
  });

  test('renews a session when it is used', async () => {
    const user = await createTestUser();
    await queryRows(`UPDATE sessions SET last_used_at = now() - interval '179 days'`);

    await requestAs(user).get('/geocode?q=Peacham');

    const recentSessions = await queryRows(
      `SELECT FROM sessions WHERE last_used_at > now() - interval '1 day'`,
    );
    expect(recentSessions).toHaveLength(1);
  });
});

describe('request log', () => {
  test('records the route and the status', async () => {
    await requestAsGuest().get('/reverse?lat=44.3287&lng=-72.1687');

    expect(JSON.parse(logLines[0])).toMatchObject({ route: '/reverse', status: 200 });
  });

  test('omits the token and the location', async () => {
    const user = await createTestUser();

    await requestAs(user).get('/reverse?lat=44.3287&lng=-72.1687');

    expect(logLines[0]).not.toMatch(new RegExp(`${user.token}|44\\.3287|72\\.1687`));
  });
});
