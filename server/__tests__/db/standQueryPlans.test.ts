import { findStandDetail } from '../../src/db/standDetail';
import { parseStandSearch } from '../../src/routes/standSearchParsing';
import { listClusters, listStands } from '../../src/services/standSearch';
import { createTestStands, PEACHAM } from '../support/builders';
import { countStandRowsRead } from '../support/queryPlans';
import { queryRows, setUpTestServer } from '../support/testServer';

setUpTestServer();

const STAND_COUNT = 500;
const PAGE = { limit: 10 };
const MAX_ROWS_READ = 20;

let stands;

beforeEach(async () => {
  stands = await createTestStands(
    Array.from({ length: STAND_COUNT }, (_, index) => ({
      lat: 40 + index / 100,
      lng: -75 + (index % 20) / 4,
    })),
  );
  await queryRows('ANALYZE');
});

test.each([
  {},
  { goods: 'eggs' },
  { goods: 'maple' },
  { q: 'birch' },
  { hoursUnknown: 'true' },
  { openNow: 'true', localTime: '2027-06-05T03:00' },
])('a list with %j reads little more than one page of stands', async (query) => {
  const rowCount = await countStandRowsRead((db) =>
    listStands(db, parseStandSearch(query), PEACHAM, PAGE),
  );

  expect(rowCount).toBeLessThan(MAX_ROWS_READ);
});

test('clusters read no stand that is far from the border of bbox', async () => {
  const search = parseStandSearch({ bbox: '-125,24,-66,50' });

  expect(await countStandRowsRead((db) => listClusters(db, search))).toBe(0);
});

test('the detail does not scan other stands', async () => {
  const rowCount = await countStandRowsRead((db) => findStandDetail(db, stands[0].id));

  expect(rowCount).toBeGreaterThan(0);
  expect(rowCount).toBeLessThan(MAX_ROWS_READ);
});
