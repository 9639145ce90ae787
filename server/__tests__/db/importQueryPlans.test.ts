import { randomUUID } from 'node:crypto';
import { findUnlistedStandIds } from '../../src/db/standAvailability';
import { importStands } from '../../src/services/standImport';
import { PEACHAM } from '../support/builders';
import { countStandRowsRead } from '../support/queryPlans';
import { dependencies, setUpTestServer } from '../support/testServer';

setUpTestServer();

const ROWS = Array.from({ length: 300 }, (_, index) => ({
  line: index + 2,
  stand: { ...PEACHAM, lat: 44 + index / 1000, name: 'Birch Hollow Farm', categories: ['eggs'] },
}));
const OPTIONS = { updatedAt: new Date(), attribution: null, isDryRun: false };

test('an import replaces a plan that was cached while there were no stands', async () => {
  const findUnknownStand = (db) => findUnlistedStandIds(db, [randomUUID()]);
  await findUnknownStand(dependencies.database.guest);

  await importStands(dependencies, ROWS, OPTIONS);

  expect(await countStandRowsRead(findUnknownStand)).toBe(0);
});
