import { randomUUID } from 'node:crypto';
import { calculateRouteTotals, MAX_PLAN_STOPS, QUEUE_DELAY_HEADER } from '@wayside/core';
import {
  createHiddenStand,
  createMergedStand,
  createTestStand,
  createTestUser,
  insertRow,
} from '../support/builders';
import { formatUtcDate } from '../support/dates';
import { requestAs, setUpTestServer } from '../support/testServer';

setUpTestServer();

let user;
let south;
let middle;
let north;

beforeEach(async () => {
  user = await createTestUser();
  south = await createTestStand({ lat: 44.1, payment: ['cash'] });
  middle = await createTestStand({ lat: 44.2 });
  north = await createTestStand({ lat: 44.3 });
});

const TODAY = formatUtcDate();

function buildStops(stands) {
  return stands.map((stand, order) => ({ standId: stand.id, order, visited: false }));
}

function putPlan(stops, { date = TODAY, delaySeconds = 0 } = {}) {
  return requestAs(user)
    .put(`/plans/${date}`)
    .set(QUEUE_DELAY_HEADER, String(delaySeconds))
    .send({ stops });
}

async function fetchPlan(date = TODAY) {
  return (await requestAs(user).get(`/plans/${date}`).expect(200)).body;
}

function insertPlan(date) {
  return insertRow('plan_stops', { userId: user.id, date, standId: south.id, stopOrder: 0 });
}

describe('GET /plans/:date', () => {
  test('returns an empty plan for a date without one', async () => {
    expect(await fetchPlan()).toEqual({
      id: `${user.id}:${TODAY}`,
      userId: user.id,
      date: TODAY,
      stops: [],
      totalMeters: 0,
      totalSeconds: 0,
    });
  });

  test('returns a past plan', async () => {
    const { date } = await insertPlan(formatUtcDate(-3));

    expect((await fetchPlan(date)).stops).toMatchObject(buildStops([south]));
  });

  test("returns each stop's stand with its payment methods", async () => {
    await insertPlan(TODAY);

    expect((await fetchPlan()).stops[0].stand).toMatchObject({
      name: south.name,
      payment: ['cash'],
    });
  });

  test("does not return another user's plan", async () => {
    await insertPlan(TODAY);

    const response = await requestAs(await createTestUser()).get(`/plans/${TODAY}`);

    expect(response.body.stops).toEqual([]);
  });

  test('leaves a hidden stand out of the totals', async () => {
    await putPlan(buildStops([south, await createHiddenStand({ lat: 40 }), north]));

    const { totalMeters, totalSeconds } = calculateRouteTotals([south, north]);
    expect(await fetchPlan()).toMatchObject({ totalMeters, totalSeconds });
  });

  test.each(['2027-02-30', '0000-01-01', 'today'])('returns 400 for the date %s', async (date) => {
    await requestAs(user).get(`/plans/${date}`).expect(400);
  });
});

describe('PUT /plans/:date', () => {
  test('sorts the stops by order and numbers them from 0', async () => {
    const response = await putPlan([
      { standId: south.id, order: 2 ** 40 },
      { standId: north.id, order: -3 },
    ]);

    expect(response.body.stops).toMatchObject(buildStops([north, south]));
  });

  test('replaces the previous stops', async () => {
    await putPlan(buildStops([south, middle]));
    const stops = [{ standId: middle.id, order: 0, visited: true }];

    await putPlan(stops);

    expect((await fetchPlan()).stops).toMatchObject(stops);
  });

  test.each([
    [200, MAX_PLAN_STOPS],
    [400, MAX_PLAN_STOPS + 1],
  ])('returns %i for %i stops', async (status, length) => {
    const stands = await Promise.all(Array.from({ length }, () => createTestStand()));

    await putPlan(buildStops(stands)).expect(status);
  });

  test.each([
    [400, '2025-06-04T09:55:00Z'],
    [200, '2025-06-04T10:05:00Z'],
    [200, '2025-06-06T11:55:00Z'],
    [409, '2025-06-06T12:05:00Z'],
  ])('returns %i for an edit of 2025-06-05 that was made at %s', async (status, editTime) => {
    const delaySeconds = (Date.now() - Date.parse(editTime)) / 1000;

    await putPlan(buildStops([south]), { date: '2025-06-05', delaySeconds }).expect(status);
  });

  test('ignores a delayed edit that is older than the stored plan', async () => {
    await putPlan(buildStops([north]));

    const response = await putPlan(buildStops([south]), { delaySeconds: 600 }).expect(200);

    expect(response.body.stops).toMatchObject(buildStops([north]));
  });

  test('keeps a plan empty when an older edit arrives', async () => {
    await putPlan([]);

    await putPlan(buildStops([south]), { delaySeconds: 600 });

    expect((await fetchPlan()).stops).toEqual([]);
  });

  test('applies an edit that was queued while the previous one was in transit', async () => {
    await putPlan(buildStops([north]));

    await putPlan(buildStops([north, south]), { delaySeconds: 10 });

    expect((await fetchPlan()).stops).toMatchObject(buildStops([north, south]));
  });

  test('keeps a stop at a hidden stand without disclosing the stand', async () => {
    const stop = { standId: (await createHiddenStand()).id, order: 0, visited: true };

    const response = await putPlan([stop]);

    expect(response.body.stops).toEqual([{ ...stop, stand: null }]);
  });

  test('moves a stop at a merged stand to the target stand', async () => {
    const response = await putPlan(buildStops([await createMergedStand(north), south]));

    expect(response.body.stops).toMatchObject(buildStops([north, south]));
  });

  test('combines stops at one surviving stand and keeps the visit', async () => {
    const stops = buildStops([await createMergedStand(north), south, north]);
    stops[0].visited = true;

    const response = await putPlan(stops);

    expect(response.body.stops).toMatchObject([
      { standId: north.id, order: 0, visited: true },
      { standId: south.id, order: 1, visited: false },
    ]);
  });

  test('returns 404 and keeps the plan when a stand does not exist', async () => {
    await putPlan(buildStops([south]));

    await putPlan(buildStops([north, { id: randomUUID() }])).expect(404);

    expect((await fetchPlan()).stops).toMatchObject(buildStops([south]));
  });

  test('serializes concurrent edits', async () => {
    const edits = [
      [south, middle],
      [middle, north],
      [north, south],
      [middle, south],
    ].map(buildStops);

    const responses = await Promise.all(edits.map((stops) => putPlan(stops)));

    expect(responses.map((response) => response.body.stops)).toMatchObject(edits);
    expect(responses.map((response) => response.body)).toContainEqual(await fetchPlan());
  });
});

describe('GET /plans', () => {
  test('pages from the newest plan', async () => {
    const pastPlan = await insertPlan(formatUtcDate(-6));
    await insertPlan(TODAY);

    const { body: firstPage } = await requestAs(user).get('/plans?limit=1');
    const { body: secondPage } = await requestAs(user).get(`/plans?cursor=${firstPage.nextCursor}`);

    expect(firstPage.items).toEqual([await fetchPlan()]);
    expect(secondPage).toMatchObject({ items: [{ date: pastPlan.date }], nextCursor: null });
  });

  test('omits a plan that is past the retention period', async () => {
    await insertPlan(formatUtcDate(-9));

    await requestAs(user).get('/plans').expect(200, { items: [], nextCursor: null });
  });
});

describe('POST /plan/route', () => {
  async function fetchRoute(stands, options = {}) {
    const body = { standIds: stands.map((stand) => stand.id), ...options };
    return (await requestAs(user).post('/plan/route').send(body).expect(200)).body;
  }

  function buildRoute(stands) {
    return { standIds: stands.map((stand) => stand.id), ...calculateRouteTotals(stands) };
  }

  test('keeps the given order by default', async () => {
    expect(await fetchRoute([south, north, middle])).toEqual(buildRoute([south, north, middle]));
  });

  test('returns the shortest order from the first stop with optimizeOrder', async () => {
    const route = await fetchRoute([south, north, middle], { optimizeOrder: true });

    expect(route).toEqual(buildRoute([south, middle, north]));
  });

  test('omits hidden and unknown stands', async () => {
    const route = await fetchRoute([south, await createHiddenStand(), { id: randomUUID() }, north]);

    expect(route).toEqual(buildRoute([south, north]));
  });

  test('visits the target of a merged stand once', async () => {
    const route = await fetchRoute([await createMergedStand(north), south, north]);

    expect(route).toEqual(buildRoute([north, south]));
  });

  test('returns zero totals without stops', async () => {
    const route = await fetchRoute([], { optimizeOrder: true });

    expect(route).toEqual({ standIds: [], totalMeters: 0, totalSeconds: 0, legs: [] });
  });
});
