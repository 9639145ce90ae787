import { createTestUser } from '../support/builders';
import { dependencies, queryRows, requestAs, setUpTestServer } from '../support/testServer';

setUpTestServer();

function patchProfile(user, patch) {
  return requestAs(user).patch('/me').send(patch);
}

describe('GET /me', () => {
  test.each([
    [200, 179],
    [401, 181],
  ])('returns %i for a session last used %i days ago', async (expectedStatus, dayCount) => {
    const user = await createTestUser();
    await queryRows('UPDATE sessions SET last_used_at = now() - make_interval(days => $1)', [
      dayCount,
    ]);

    await requestAs(user).get('/me').expect(expectedStatus);
  });
});

describe('PATCH /me', () => {
  test('saves the display name without extra spaces', async () => {
    const user = await createTestUser();

    await patchProfile(user, { displayName: '  Zoë   O’Brien ' });

    expect((await requestAs(user).get('/me')).body.displayName).toBe('Zoë O’Brien');
  });

  test('leaves an omitted field unchanged', async () => {
    const user = await createTestUser({ notifyUpdates: true });

    const response = await patchProfile(user, { notifyUpdates: false });

    expect(response.body).toMatchObject({ displayName: user.displayName, notifyUpdates: false });
  });

  test('passes pushToken to the push service', async () => {
    await patchProfile(await createTestUser(), { pushToken: 'device-1' });

    expect(dependencies.pushService.register).toHaveBeenCalledWith('device-1');
  });

  test('clears pushToken with null', async () => {
    const user = await createTestUser({ pushToken: 'device-1' });

    await patchProfile(user, { pushToken: null });

    expect(await queryRows('SELECT push_token FROM users')).toEqual([{ push_token: null }]);
  });

  test('returns 422 for a severe word in the display name', async () => {
    const response = await patchProfile(await createTestUser(), { displayName: 'Fuck off' }).expect(
      422,
    );

    expect(response.body.error.code).toBe('inappropriate_text');
  });

  test('accepts a display name that a check would only hold', async () => {
    await patchProfile(await createTestUser(), { displayName: 'Dick' }).expect(200);
  });

  test('returns 400 for a change of role', async () => {
    await patchProfile(await createTestUser(), { role: 'moderator' }).expect(400);
  });
});
