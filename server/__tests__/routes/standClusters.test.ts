import { CATEGORIES, createBounds, isInBounds, wrapLongitude } from '@wayside/core';
import fc from 'fast-check';
import {
  createTestGoodsItem,
  createTestStand,
  createTestStands,
  PEACHAM,
} from '../support/builders';
import { fetchClusters, fetchClusterTotal } from '../support/standSearch';
import { dependencies, queryRows, setUpTestServer } from '../support/testServer';

setUpTestServer();

const HIDE_STAND_SQL = `UPDATE stands SET status = 'hidden' WHERE id = $1`;

// Multiples of 1/32 degree, so that many stands and borders lie exactly on the edge of a cell.
function createPositionArbitrary(center) {
  const offset = fc.noBias(fc.integer({ min: -160, max: 160 })).map((value) => value / 32);
  return fc.record({
    lat: offset.map((degrees) => center.lat + degrees),
    lng: offset.map((degrees) => wrapLongitude(center.lng + degrees)),
  });
}

function createRandomStands(center) {
  const stand = fc
    .tuple(createPositionArbitrary(center), fc.subarray([...CATEGORIES], { minLength: 1 }))
    .map(([position, categories]) => ({ ...position, categories }));
  return createTestStands(fc.sample(stand, { seed: 1, numRuns: 2000 }));
}

test('places a cluster at the mean position of its stands', async () => {
  await createTestStands([
    { lat: 44.1, lng: -72.1 },
    { lat: 44.3, lng: -72.5 },
  ]);

  expect(await fetchClusters()).toMatchObject([{ lat: 44.2, lng: -72.3, standCount: 2 }]);
});

test.each(['-180,-90,180,90', '-75,42,-70,46', '-72.17,44.32,-72.16,44.33'])(
  'returns a cluster bbox that contains the stand for %s',
  async (bbox) => {
    await createTestStand();

    const [cluster] = await fetchClusters({ bbox });

    expect(isInBounds(PEACHAM, cluster.bbox)).toBe(true);
  },
);

test.each([
  ['Vermont', { lat: 44, lng: -72 }],
  ['the antimeridian', { lat: 52, lng: 180 }],
])('counts exactly the matching stands of any area around %s', async (_title, center) => {
  const stands = await createRandomStands(center);
  const span = fc.constantFrom(0, 0.0625, 0.3, 1, 2.7, 4, 7.25, 25, 70);
  const bounds = fc
    .tuple(createPositionArbitrary(center), fc.record({ latSpan: span, lngSpan: span }))
    .map(([position, spans]) => createBounds(position, spans));

  await fc.assert(
    fc.asyncProperty(
      bounds,
      fc.subarray([...CATEGORIES], { maxLength: 2 }),
      async (bbox, goods) => {
        const expectedStands = stands
          .filter((stand) => isInBounds(stand, bbox))
          .filter(
            (stand) => goods.length === 0 || goods.some((name) => stand.categories.includes(name)),
          );

        const total = await fetchClusterTotal({ bbox: bbox.join(), goods: goods.join() });

        expect(total).toBe(expectedStands.length);
      },
    ),
    { seed: 1, numRuns: 200 },
  );
});

test('returns at most 100 clusters', async () => {
  await createRandomStands({ lat: 44, lng: -72 });

  expect(await fetchClusters({ bbox: '-77,39,-67.01,48.99' })).toHaveLength(100);
});

test.each(['-5e-324,-5e-324,5e-324,5e-324', '180,90,-180,90', '-180,-90,-180,-90'])(
  'accepts the extreme bbox %s',
  async (bbox) => {
    await createTestStand();

    expect(await fetchClusters({ bbox })).toEqual([]);
  },
);

test.each([
  [{ openNow: true, localTime: '2027-06-05T10:00' }, 1],
  [{ hoursUnknown: true }, 2],
  [{ q: 'rhubarb' }, 1],
  [{ q: 'rhubarb', goods: 'maple' }, 0],
])('applies the filter %j', async (query, expectedTotal) => {
  await createTestStand({ hours: { 6: [{ open: '09:00', close: '17:00' }] } });
  await createTestStand({ categories: ['maple'] });
  await createTestGoodsItem(await createTestStand(), { name: 'Rhubarb' });

  expect(await fetchClusterTotal(query)).toBe(expectedTotal);
});

describe('after a write', () => {
  test('counts a stand once it is approved', async () => {
    await createTestStand({ status: 'pending' });

    await queryRows(`UPDATE stands SET status = 'approved'`);

    expect(await fetchClusterTotal()).toBe(1);
  });

  test('omits a stand once it is hidden', async () => {
    const stand = await createTestStand();

    await queryRows(HIDE_STAND_SQL, [stand.id]);

    expect(await fetchClusters()).toEqual([]);
  });

  test.each([
    ['eggs', 0],
    ['honey', 1],
  ])('recounts %s when categories change', async (goods, expectedTotal) => {
    await createTestStand({ categories: ['eggs'] });

    await queryRows(`UPDATE stands SET categories = '{honey}'`);

    expect(await fetchClusterTotal({ goods })).toBe(expectedTotal);
  });

  test('counts overlapping transactions in one cell without blocking either', async () => {
    const [first, second] = await createTestStands([PEACHAM, PEACHAM, PEACHAM]);

    await dependencies.database.runPrivileged(async (db) => {
      await db.executeStatement(HIDE_STAND_SQL, [first.id]);
      await queryRows(HIDE_STAND_SQL, [second.id]);
    });

    expect(await fetchClusters()).toMatchObject([{ ...PEACHAM, standCount: 1 }]);
  });
});
