import { createTestUser } from '../support/builders';
import { getSortedStatuses } from '../support/requests';
import {
  dependencies,
  logLines,
  queryRows,
  requestAs,
  requestAsGuest,
  setUpTestServer,
} from '../support/testServer';

const EMAIL = 'robin@wayside.test';

setUpTestServer();

function requestCode(email = EMAIL) {
  return requestAsGuest().post('/auth/code').send({ email });
}

async function receiveCode(email = EMAIL) {
  await requestCode(email).expect(204);
  return /\d{6}/.exec(dependencies.mailer.sendMail.mock.lastCall[0].text)[0];
}

function verifyCode(code, email = EMAIL) {
  return requestAsGuest().post('/auth/verify').send({ email, code });
}

function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

async function sendInParallel(requestCount, sendRequest) {
  const responses = await Promise.all(Array.from({ length: requestCount }, () => sendRequest()));
  return getSortedStatuses(responses);
}

describe('POST /auth/code', () => {
  test('mails a six-digit code to the address', async () => {
    await requestCode().expect(204);

    expect(dependencies.mailer.sendMail.mock.calls).toMatchObject([
      [{ to: EMAIL, text: expect.stringMatching(/\b\d{6}\b/) }],
    ]);
  });

  test('responds identically for a known and an unknown address', async () => {
    const user = await createTestUser();

    const knownResponse = await requestCode(user.email);
    const unknownResponse = await requestCode();

    expect([knownResponse.status, knownResponse.text]).toEqual([
      unknownResponse.status,
      unknownResponse.text,
    ]);
  });

  test.each([
    'robin',
    'robin@localhost',
    'a@wayside.test, b@wayside.test',
    'a@wayside.test\r\nBcc: b@wayside.test',
    'a\0@wayside.test',
    7,
  ])('returns 400 for the email %j', async (email) => {
    await requestCode(email).expect(400);
  });

  test('accepts an address of the maximum length', async () => {
    await requestCode('@wayside.test'.padStart(254, 'a')).expect(204);
  });

  test('stores no readable code', async () => {
    const code = await receiveCode();

    const [row] = await queryRows('SELECT code_hash FROM sign_in_codes');

    expect(row.code_hash.includes(code)).toBe(false);
  });

  test('accepts five of eight parallel requests for one address', async () => {
    expect(await sendInParallel(8, requestCode)).toEqual([204, 204, 204, 204, 204, 429, 429, 429]);
  });

  test('sends Retry-After with a 429', async () => {
    await sendInParallel(5, requestCode);

    await requestCode()
      .expect(429)
      .expect('Retry-After', /^[1-9]\d{0,2}$/);
  });

  test('accepts the address again after the rate limit window', async () => {
    await sendInParallel(6, requestCode);
    await queryRows('UPDATE rate_limits SET expire = expire - 15 * 60 * 1000');

    await requestCode().expect(204);
  });

  test('returns 429 for the 301st request from one IP address', async () => {
    await requestCode();
    await queryRows('UPDATE rate_limits SET points = 299');
    await requestCode('second@wayside.test').expect(204);

    await requestCode('third@wayside.test').expect(429);
  });

  test('returns 503 when the mail is not accepted', async () => {
    dependencies.mailer.sendMail.mockRejectedValue(new Error('connect ECONNREFUSED'));

    const response = await requestCode().expect(503);

    expect(response.body.error.code).toBe('mail_unavailable');
  });

  test('does not count failed deliveries toward the limit of the address', async () => {
    dependencies.mailer.sendMail.mockRejectedValue(new Error('connect ECONNREFUSED'));
    await sendInParallel(12, requestCode);
    dependencies.mailer.sendMail.mockResolvedValue();

    expect(await sendInParallel(6, requestCode)).toEqual([204, 204, 204, 204, 204, 429]);
  });

  test('keeps a delivered code valid after a failed delivery', async () => {
    const code = await receiveCode();
    dependencies.mailer.sendMail.mockRejectedValue(new Error('connect ECONNREFUSED'));
    await requestCode();

    await verifyCode(code).expect(200);
  });

  test('has no open transaction while it waits for the mail server', async () => {
    let openTransactions;
    dependencies.mailer.sendMail.mockImplementation(async () => {
      openTransactions = await queryRows(
        `SELECT FROM pg_stat_activity
         WHERE datname = current_database() AND state = 'idle in transaction'`,
      );
    });

    await requestCode();

    expect(openTransactions).toEqual([]);
  });
});

describe('POST /auth/verify', () => {
  test('creates a visitor without a display name at the first sign-in', async () => {
    const response = await verifyCode(await receiveCode());

    expect(response.body.user).toMatchObject({
      email: EMAIL,
      displayName: null,
      role: 'visitor',
      notifyUpdates: false,
    });
  });

  test('returns a token that authenticates the user', async () => {
    const { body: session } = await verifyCode(await receiveCode());

    await requestAs(session).get('/me').expect(200, session.user);
  });

  test('ignores the case and surrounding spaces of the email', async () => {
    const user = await createTestUser({ email: EMAIL });

    const response = await verifyCode(
      await receiveCode(' Robin@Wayside.test '),
      'ROBIN@wayside.test',
    );

    expect(response.body.user.id).toBe(user.id);
  });

  test('accepts a pasted code with spaces', async () => {
    const code = await receiveCode();

    await verifyCode(` ${code.slice(0, 3)} ${code.slice(3)}\n`).expect(200);
  });

  test('returns 401 invalid_code for a wrong code', async () => {
    const response = await verifyCode(getWrongCode(await receiveCode())).expect(401);

    expect(response.body.error.code).toBe('invalid_code');
  });

  test('returns 401 for the code of another address', async () => {
    await verifyCode(await receiveCode(), 'other@wayside.test').expect(401);
  });

  test('returns 401 after ten minutes', async () => {
    const code = await receiveCode();
    await queryRows(`UPDATE sign_in_codes SET expires_at = expires_at - interval '601 seconds'`);

    await verifyCode(code).expect(401);
  });

  test('returns 401 for a code that a newer one replaced', async () => {
    const oldCode = await receiveCode();
    await receiveCode();

    await verifyCode(oldCode).expect(401);
  });

  test('accepts a code once among parallel requests', async () => {
    const code = await receiveCode();

    expect(await sendInParallel(4, () => verifyCode(code))).toEqual([200, 401, 401, 401]);
  });

  test.each([
    [200, 4],
    [401, 5],
  ])(
    'returns %i for the right code after %i wrong attempts',
    async (expectedStatus, attemptCount) => {
      const code = await receiveCode();
      await sendInParallel(attemptCount, () => verifyCode(getWrongCode(code)));

      await verifyCode(code).expect(expectedStatus);
    },
  );

  test('compares only five of twenty parallel attempts', async () => {
    const code = await receiveCode();

    await sendInParallel(20, () => verifyCode(getWrongCode(code)));

    expect(await queryRows('SELECT failed_attempt_count FROM sign_in_codes')).toEqual([
      { failed_attempt_count: 5 },
    ]);
  });

  test('allows new attempts for a new code', async () => {
    const code = await receiveCode();
    await sendInParallel(5, () => verifyCode(getWrongCode(code)));

    await verifyCode(await receiveCode()).expect(200);
  });

  test('omits a mistyped code from the error message', async () => {
    const code = await receiveCode();

    const response = await verifyCode(`${code}.`).expect(400);

    expect(response.text).not.toContain(code);
  });

  test('logs neither the code, the token nor the email', async () => {
    const code = await receiveCode();

    const { body: session } = await verifyCode(code);

    expect(logLines.join()).not.toMatch(new RegExp(`\\b${code}\\b|${session.token}|${EMAIL}`));
  });
});

describe('DELETE /auth/session', () => {
  test('revokes the token', async () => {
    const user = await createTestUser();

    await requestAs(user).delete('/auth/session').expect(204);

    await requestAs(user).get('/me').expect(401);
  });

  test('keeps the other sessions of the user', async () => {
    const user = await createTestUser({ email: EMAIL });
    const { body: otherSession } = await verifyCode(await receiveCode());

    await requestAs(user).delete('/auth/session').expect(204);

    await requestAs(otherSession).get('/me').expect(200);
  });

  test('lets a suspended user sign out', async () => {
    const user = await createTestUser({ suspendedAt: new Date() });

    await requestAs(user).delete('/auth/session').expect(204);
  });
});
