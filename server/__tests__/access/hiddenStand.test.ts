import { createTestClaim, createTestReport, insertRow } from '../support/builders';
import { applyDecision } from '../support/moderation';
import { queryRows, requestAs, setUpTestServer } from '../support/testServer';
import { createRouteFixture, STAND_FIELDS } from './routeFixture';
import { PROTECTED_ROUTES, PUBLIC_ROUTES, sendRouteRequest } from './routeTable';

// These end the session that the later requests use, and their responses have no body.
const SESSION_ENDING_ROUTES = ['DELETE /me', 'DELETE /auth/session'];

const ROUTES = [
  ...PUBLIC_ROUTES,
  ...PROTECTED_ROUTES.map(([route, , buildRequest]) => [route, buildRequest]),
].filter(([route]) => !SESSION_ENDING_ROUTES.includes(route));

// Reads come first, because the writes remove the user's references to the stand.
const ORDERED_ROUTES = [
  ...ROUTES.filter(([route]) => route.startsWith('GET')),
  ...ROUTES.filter(([route]) => !route.startsWith('GET')),
];

setUpTestServer();

/** Makes the user the stand's submitter, and adds it to each of the user's lists. */
async function insertUserReferences({ user, stand, date }) {
  const key = { userId: user.id, standId: stand.id };
  await queryRows('UPDATE stands SET created_by = $1 WHERE id = $2', [user.id, stand.id]);
  await insertRow('favorites', key);
  await insertRow('follows', key);
  await insertRow('plan_stops', { ...key, date, stopOrder: 0 });
  await createTestClaim(stand, user);
  await createTestReport(stand, user, { status: 'dismissed' });
}

async function createFixture(role) {
  const fixture = await createRouteFixture(role);
  if (fixture.user) {
    await insertUserReferences(fixture);
  }
  return fixture;
}

async function createHiddenFixture(role) {
  const fixture = await createFixture(role);
  await applyDecision(`stands/${fixture.stand.id}/hide`);
  return fixture;
}

/** Returns the routes that respond with the stand's name, address, coordinates or another user's photo. */
async function findDisclosingRoutes(fixture) {
  const { name, address, lat, lng } = STAND_FIELDS;
  const privateTexts = [
    name,
    address,
    lat.toFixed(3),
    lng.toFixed(3),
    `/photos/${fixture.otherPhoto.id}`,
  ];
  const disclosingRoutes = [];
  for (const [route, buildRequest] of ORDERED_ROUTES) {
    const response = await sendRouteRequest(fixture, route, buildRequest);
    // The seconds of a timestamp can equal the latitude.
    const text = response.text?.replace(/T[\d:.]+Z/g, '');
    if (
      response.type === 'image/jpeg' ||
      privateTexts.some((privateText) => text.includes(privateText))
    ) {
      disclosingRoutes.push(route);
    }
  }
  return disclosingRoutes;
}

test('the routes disclose the stand while it is approved', async () => {
  const fixture = await createFixture('owner');

  expect(await findDisclosingRoutes(fixture)).toEqual(
    expect.arrayContaining([
      'GET /stands',
      'GET /stands/clusters',
      'GET /search/suggestions',
      'GET /stands/:id',
      'GET /photos/:id/image',
      'GET /photos/:id/thumbnail',
      'GET /me/submissions',
      'GET /me/reports',
      'GET /me/stands',
      'GET /favorites',
      'GET /follows',
      'GET /feed',
      'GET /plans',
      'GET /plans/:date',
      'PUT /plans/:date',
      'POST /reports',
      'PATCH /stands/:id',
      'POST /stands/:id/confirm',
    ]),
  );
});

describe.each(['guest', 'visitor', 'owner'])('for the role %s', (role) => {
  test('no route discloses a hidden stand', async () => {
    const fixture = await createHiddenFixture(role);

    expect(await findDisclosingRoutes(fixture)).toEqual([]);
  });

  test('no route discloses a hidden stand through the id of a stand merged into it', async () => {
    const fixture = await createHiddenFixture(role);

    expect(await findDisclosingRoutes({ ...fixture, stand: fixture.mergedStand })).toEqual([]);
  });
});

test('POST /plan/route does not disclose the distance to a hidden stand', async () => {
  const { user, stand, otherStand } = await createHiddenFixture('visitor');

  const response = await requestAs(user)
    .post('/plan/route')
    .send({ standIds: [otherStand.id, stand.id] });

  expect(response.body).toMatchObject({ totalMeters: 0, legs: [] });
});
