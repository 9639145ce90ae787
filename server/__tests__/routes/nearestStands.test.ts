import { calculateDistanceMeters } from '@wayside/core';
import fc from 'fast-check';
import { encodeCursor } from '../../src/db/pagination';
import { createHiddenStand, createTestStand, createTestStands, PEACHAM } from '../support/builders';
import { fetchIdsOfAllPages } from '../support/requests';
import { fetchStandNames, fetchStands } from '../support/standSearch';
import { queryRows, requestAsGuest, setUpTestServer } from '../support/testServer';

setUpTestServer();

test('returns a page of summaries', async () => {
  const fields = {
    name: 'O’Brien\'s "Top", Farm: \\ 🌽',
    categories: ['eggs', 'honey'],
    hours: { 6: [{ open: '09:00', close: '17:00' }] },
    seasonStart: '2027-05-01',
    seasonEnd: '2027-10-31',
    updatedAt: '2027-06-01T12:00:00.000Z',
  };
  const { id } = await createTestStand(fields);

  const response = await requestAsGuest().get('/stands?bbox=-73,44,-72,45');

  expect(response.body).toEqual({
    items: [{ id, ...PEACHAM, ...fields, lastUpdateAt: null }],
    nextCursor: null,
  });
});

test('omits stands that are not approved', async () => {
  await createTestStand({ status: 'pending' });
  await createTestStand({ status: 'rejected' });
  await createHiddenStand();

  expect(await fetchStands()).toEqual([]);
});

describe('area', () => {
  test('omits a stand outside bbox', async () => {
    await createTestStand();

    expect(await fetchStands({ bbox: '-72,44,-71,45' })).toEqual([]);
  });

  test('includes a stand on the corner of bbox', async () => {
    await createTestStand({ lat: 45, lng: -71 });

    expect(await fetchStands({ bbox: '-72,44,-71,45' })).toHaveLength(1);
  });

  test('merges both sides of the antimeridian by distance', async () => {
    await createTestStands([178, -179, 179.5, 0].map((lng) => ({ lat: 52, lng })));

    const stands = await fetchStands({ bbox: '170,50,-170,54' });

    expect(stands.map((stand) => stand.lng)).toEqual([179.5, -179, 178]);
  });
});

describe('order', () => {
  test('uses great-circle distance from lat and lng', async () => {
    await createTestStand({ name: '111 km north', lat: 66, lng: -148 });
    await createTestStand({ name: '94 km east', lat: 65, lng: -146 });

    expect(await fetchStandNames({ lat: 65, lng: -148 })).toEqual(['94 km east', '111 km north']);
  });

  test('equals the haversine order across pages', async () => {
    const position = fc.record({
      lat: fc.integer({ min: 25e4, max: 70e4 }).map((value) => value / 1e4),
      lng: fc.integer({ min: -170e4, max: -55e4 }).map((value) => value / 1e4),
    });
    const stands = await createTestStands(
      fc.sample(fc.noBias(position), { seed: 1, numRuns: 500 }),
    );
    stands.sort(
      (a, b) => calculateDistanceMeters(PEACHAM, a) - calculateDistanceMeters(PEACHAM, b),
    );

    expect(await fetchIdsOfAllPages(requestAsGuest(), '/stands', PEACHAM)).toEqual(
      stands.map((stand) => stand.id),
    );
  });
});

describe('paging', () => {
  test('returns each of 250 stands at one coordinate exactly once', async () => {
    const stands = await createTestStands(Array(250).fill(PEACHAM));

    const ids = await fetchIdsOfAllPages(requestAsGuest(), '/stands', {
      bbox: '-73,44,-72,45',
      limit: 40,
    });

    expect(ids).toEqual(stands.map((stand) => stand.id).sort());
  });

  test('has no nextCursor when the stands exactly fill the page', async () => {
    await createTestStands([PEACHAM, PEACHAM]);

    const response = await requestAsGuest().get('/stands?limit=2');

    expect(response.body.nextCursor).toBeNull();
  });

  test('skips nothing when a stand of the previous page is deleted', async () => {
    await createTestStands([PEACHAM, PEACHAM]);
    const { body } = await requestAsGuest().get('/stands?limit=1');
    await queryRows('DELETE FROM stands WHERE id = $1', [body.items[0].id]);

    expect(await fetchStands({ cursor: body.nextCursor })).toHaveLength(1);
  });
});

describe('goods', () => {
  test.each(['eggs,honey', ' Eggs, honey,eggs,'])('combines %j with OR', async (goods) => {
    await createTestStand({ name: 'Both', categories: ['eggs', 'honey'] });
    await createTestStand({ name: 'Honey', categories: ['honey'] });
    await createTestStand({ name: 'Maple', categories: ['maple'], otherGoods: 'eggs' });

    expect((await fetchStandNames({ goods })).sort()).toEqual(['Both', 'Honey']);
  });
});

describe('openNow', () => {
  const SATURDAY_DAYTIME = { 6: [{ open: '09:00', close: '17:00' }] };
  const SATURDAY_NIGHT = { 6: [{ open: '22:00', close: '02:00' }] };

  test.each([
    ['at opening time', SATURDAY_DAYTIME, '2027-06-05T09:00', 1],
    ['in the last open minute', SATURDAY_DAYTIME, '2027-06-05T16:59', 1],
    ['at closing time', SATURDAY_DAYTIME, '2027-06-05T17:00', 0],
    ['on another weekday', SATURDAY_DAYTIME, '2027-06-04T10:00', 0],
    ['after midnight of an overnight interval', SATURDAY_NIGHT, '2027-06-06T01:00', 1],
    ['without hours', null, '2027-06-05T10:00', 0],
    ['without an open day', {}, '2027-06-05T10:00', 0],
  ])('evaluates a stand %s', async (_title, hours, localTime, expectedCount) => {
    await createTestStand({ hours });

    expect(await fetchStands({ openNow: true, localTime })).toHaveLength(expectedCount);
  });

  test.each([
    ['2028-01-01T10:00', 1],
    ['2027-06-05T10:00', 0],
  ])('applies a November to March season at %s', async (localTime, expectedCount) => {
    await createTestStand({
      hours: SATURDAY_DAYTIME,
      seasonStart: '2026-11-01',
      seasonEnd: '2027-03-31',
    });

    expect(await fetchStands({ openNow: true, localTime })).toHaveLength(expectedCount);
  });
});

test('hoursUnknown returns only in-season stands without hours', async () => {
  await createTestStand({ name: 'Unknown' });
  await createTestStand({ name: 'Never open', hours: {} });
  await createTestStand({ name: 'Mondays', hours: { 1: [{ open: '09:00', close: '17:00' }] } });
  await createTestStand({ name: 'Winter', seasonStart: '2026-11-01', seasonEnd: '2027-03-31' });

  const names = await fetchStandNames({ hoursUnknown: true, localTime: '2027-06-05T10:00' });

  expect(names).toEqual(['Unknown']);
});

describe('validation', () => {
  test.each([
    ['bbox=1,2,3', 'bbox'],
    ['bbox=1,2,3,4,5', 'bbox'],
    ['bbox=1,,3,4', 'bbox'],
    ['bbox=0,50,1,40', 'bbox'],
    ['bbox=0,0,1,91', 'bbox'],
    ['bbox=NaN,0,1,1', 'bbox'],
    ['goods=gold', 'goods'],
    ['openNow=yes', 'openNow'],
    ['openNow=true', 'localTime'],
    ['openNow=true&localTime=2027-02-30T10:00', 'localTime'],
    ['openNow=true&localTime=2027-06-05T25:00', 'localTime'],
    ['openNow=true&hoursUnknown=true&localTime=2027-06-05T10:00', 'hoursUnknown'],
    ['lat=44', 'lng'],
    ['limit=999', 'limit'],
    ['cursor=abc', 'cursor'],
    [`cursor=${encodeCursor([0.5, 'not-a-uuid'])}`, 'cursor'],
    ['q=%00', 'q'],
    ['q=a&q=b', 'q'],
    [`q=${'a'.repeat(101)}`, 'q'],
  ])('returns 400 for %s and names %s', async (query, parameterName) => {
    const response = await requestAsGuest().get(`/stands?${query}`).expect(400);

    expect(response.body.error.message).toContain(parameterName);
  });

  test.each([
    'lat=89.99999&lng=1e-320',
    'bbox=-5e-324,-5e-324,5e-324,5e-324',
    'bbox=180,90,-180,90',
  ])('accepts the extreme coordinates %s', async (query) => {
    await createTestStand();

    await requestAsGuest().get(`/stands?${query}`).expect(200);
  });
});
