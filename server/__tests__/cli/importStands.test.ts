import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { importStandFile, importStandsCommand } from '../../src/cli/importStands';
import { parseStandFile } from '../../src/cli/standFile/rows';
import { createHiddenStand, createTestStand, offsetNorth, PEACHAM } from '../support/builders';
import { countRows } from '../support/storedData';
import {
  dependencies,
  queryRows,
  requestAsGuest,
  runCommand,
  setUpTestServer,
} from '../support/testServer';

const REPOSITORY_ROOT = path.join(__dirname, '../../..');
const IMPORT_ARGS = ['stands.csv', '--updated-at', '2020-09-16'];

setUpTestServer();

let workingDirectory;

beforeAll(async () => {
  workingDirectory = await mkdtemp(path.join(tmpdir(), 'wayside-import-'));
});

afterAll(() => rm(workingDirectory, { recursive: true }));

function buildRow({
  name = 'Birch Hollow Farm',
  lat = PEACHAM.lat,
  lng = PEACHAM.lng,
  goods = 'eggs',
} = {}) {
  return `${name},${lat},${lng},,${goods}`;
}

function buildCsv(rows) {
  return Buffer.from(['name,lat,lng,address,goods', ...rows].join('\n'));
}

function writeStandFile(rows) {
  return writeFile(path.join(workingDirectory, 'stands.csv'), buildCsv(rows));
}

async function runImportCommand(rows, extraArgs = []) {
  await writeStandFile(rows);
  return runCommand(importStandsCommand, [...IMPORT_ARGS, ...extraArgs], workingDirectory);
}

// Faster than runImportCommand, which loads the gazetteer and the land polygons again.
function importRows(rows) {
  const options = { updatedAt: new Date(), attribution: null, isDryRun: false };
  return importStandFile(dependencies, parseStandFile(buildCsv(rows)), options);
}

async function fetchImportedStand() {
  const [{ id }] = await queryRows('SELECT id FROM stands');
  return (await requestAsGuest().get(`/stands/${id}`).expect(200)).body;
}

function buildDistantRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) =>
    buildRow(offsetNorth({ lat: 38, lng: -101.5 }, 60 * index)),
  );
}

describe('import-stands', () => {
  test('publishes a row with its goods, attribution and a gazetteer address', async () => {
    await runImportCommand(
      [buildRow({ goods: 'eggs; wool socks' })],
      ['--attribution', 'County list'],
    );

    expect(await fetchImportedStand()).toMatchObject({
      name: 'Birch Hollow Farm',
      ...PEACHAM,
      address: 'Near Peacham, VT',
      categories: ['eggs', 'other'],
      otherGoods: 'Eggs, wool socks',
      attribution: 'County list',
    });
  });

  test.each(['Pacific/Honolulu', 'America/St_Johns'])(
    'keeps the source’s date in %s',
    async (timeZone) => {
      await runImportCommand([buildRow()]);

      const { updatedAt } = await fetchImportedStand();

      expect(new Date(updatedAt).toLocaleDateString('en-US', { timeZone })).toBe('9/16/2020');
    },
  );

  test('reports each skipped row in line order, then the totals', async () => {
    const report = await importRows([
      buildRow(),
      buildRow({ name: 'BIRCH HOLLOW', ...offsetNorth(PEACHAM, 45) }),
      buildRow({ lat: 0, lng: 0 }),
      buildRow({ name: 'Fuck off' }),
      buildRow({ goods: '' }),
    ]);

    expect(report.split('\n')).toEqual([
      expect.stringMatching(/^line 3: skipped .* duplicate of "Birch Hollow Farm" \(line 2\)/),
      expect.stringMatching(/^line 4: skipped .* on land/),
      expect.stringMatching(/^line 5: skipped .* language/),
      expect.stringMatching(/^line 6: skipped .* no goods/),
      '5 rows: 1 imported, 0 held for a moderator, 4 skipped.',
    ]);
  });

  test('holds a row with uncertain wording for a moderator', async () => {
    await importRows([buildRow({ name: 'Kick Ass Peppers' })]);

    expect(await queryRows('SELECT status, held_at FROM stands')).toEqual([
      { status: 'pending', held_at: expect.any(String) },
    ]);
  });

  test('imports different names at one position', async () => {
    await importRows([buildRow(), buildRow({ name: 'Yoder’s Farm' })]);

    expect(await countRows('stands')).toBe(2);
  });

  test('skips a row near a stand hidden as private', async () => {
    await createHiddenStand({ name: 'Yoder’s Farm', isHiddenAsPrivate: true });

    expect(await importRows([buildRow()])).toMatch(/line 2: skipped .* private/);
  });

  test('skips a row at a position that already has 100 stands', async () => {
    await Promise.all(Array.from({ length: 100 }, () => createTestStand({ name: 'Yoder’s Farm' })));

    expect(await importRows([buildRow()])).toMatch(/line 2: skipped .* check the coordinates/);
  });

  test.each(['approved', 'pending', 'hidden', 'rejected'])(
    'does not add again a stand that is now %s',
    async (status) => {
      await importRows([buildRow()]);
      await queryRows('UPDATE stands SET status = $1', [status]);

      await importRows([buildRow()]);

      expect(await countRows('stands')).toBe(1);
    },
  );

  test('does not add again a stand that was merged into a distant one', async () => {
    await importRows([buildRow()]);
    const target = await createTestStand({ name: 'Hilltop Orchard', ...offsetNorth(PEACHAM, 900) });
    await queryRows(`UPDATE stands SET status = 'merged', merged_into = $1 WHERE id <> $1`, [
      target.id,
    ]);

    expect(await importRows([buildRow()])).toContain(' 0 imported');
  });

  test('adds each stand once when two runs of several batches overlap', async () => {
    const rows = buildDistantRows(1001);

    await Promise.all([importRows(rows), importRows(rows)]);

    expect(await countRows('stands')).toBe(1001);
  });

  test('writes nothing when a later batch fails', async () => {
    await queryRows(
      `ALTER TABLE stands ADD CONSTRAINT failing_insert CHECK (name <> 'Failing Row')`,
    );

    const result = importRows([...buildDistantRows(1000), buildRow({ name: 'Failing Row' })]);

    await expect(result).rejects.toThrow('failing_insert');
    expect(await countRows('stands')).toBe(0);
  });

  test('reports the totals but writes nothing with --dry-run', async () => {
    const report = await runImportCommand([buildRow(), buildRow()], ['--dry-run']);

    expect(report).toContain('1 imported, 0 held for a moderator, 1 skipped');
    expect(await countRows('stands')).toBe(0);
  });

  test.each([
    ['stands.csv', '--updated-at <YYYY-MM-DD> is required'],
    ['stands.csv --updated-at 9/16/2020', 'received "9/16/2020"'],
    ['stands.csv --updated-at 2020-02-30', 'received "2020-02-30"'],
    ['stands.csv --updated-at 2999-01-01', 'today or an earlier date'],
    ['stands.csv --updated-at 2020-09-16 --dryrun', '--dryrun'],
    ['--updated-at 2020-09-16', '<file.csv>'],
    ['missing.csv --updated-at 2020-09-16', 'missing.csv'],
  ])('refuses the arguments %j', async (args, expectedMessage) => {
    await expect(
      runCommand(importStandsCommand, args.split(' '), workingDirectory),
    ).rejects.toThrow(expectedMessage);
  });
});

describe('npm run admin', () => {
  function runAdminScript(args) {
    const { PATH, HOME } = process.env;
    return promisify(execFile)(
      'npm',
      ['--prefix', REPOSITORY_ROOT, 'run', 'admin', '--', ...args],
      {
        cwd: workingDirectory,
        env: {
          PATH,
          HOME,
          npm_config_update_notifier: 'false',
          DATABASE_URL: dependencies.config.databaseUrl,
        },
      },
    );
  }

  test('imports a path relative to the caller with only DATABASE_URL configured', async () => {
    await writeStandFile([buildRow()]);

    const { stdout } = await runAdminScript(['import-stands', ...IMPORT_ARGS]);

    expect(stdout).toContain('1 imported');
  });

  test('exits with 1 and the usage for an unknown command', async () => {
    await expect(runAdminScript(['import'])).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('Usage:'),
    });
  });
});
