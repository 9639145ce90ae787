import { formatAddress } from '../../src/cli/standFile/address';
import { parseDegrees } from '../../src/cli/standFile/coordinates';
import { parseGoods } from '../../src/cli/standFile/goods';
import { parseStandFile } from '../../src/cli/standFile/rows';

const HEADER = 'name,lat,lng,address,goods';
const ROW = 'Érablière Côté,44.3287,-72.1687,12 Mill Road,eggs';
const SEMICOLON_TABLE =
  'name;lat;lng;address;goods\nÉrablière Côté;44,3287;-72,1687;12 Mill Road;eggs';
const EXPECTED_STAND = {
  name: 'Érablière Côté',
  lat: 44.3287,
  lng: -72.1687,
  address: '12 Mill Road',
  categories: ['eggs'],
  otherGoods: 'Eggs',
};

function parseText(text) {
  return parseStandFile(Buffer.from(text));
}

describe('parseStandFile', () => {
  test.each([
    ['commas', `${HEADER}\n${ROW}`],
    ['a byte order mark and CRLF', `\ufeff${HEADER}\r\n${ROW}\r\n`],
    ['mixed line endings', `${HEADER}\r${ROW}\n`],
    ['tabs', `${HEADER}\n${ROW}`.replaceAll(',', '\t')],
    ['semicolons and decimal commas', SEMICOLON_TABLE],
    ['title rows', `sep=;\nStands, by name, 2026;;\n\n${SEMICOLON_TABLE}`],
    ['blank rows', `\n${HEADER}\n,,,,\n${ROW}\n \n`],
    ['padded, capitalized headers', ` NAME , Latitude,Longitude ,Address,Categories\n${ROW}`],
    ['x and y columns', `name,y,x,street,tags\n${ROW}`],
    ['projected x and y beside lat and lng', `x,y,${HEADER}\n-8033782,5516452,${ROW}`],
    ['other columns', `id,${HEADER},,\n7,${ROW},,`],
  ])('reads a file with %s', (_, text) => {
    expect(parseText(text)).toMatchObject({
      validRows: [{ stand: EXPECTED_STAND }],
      invalidRows: [],
    });
  });

  test('counts titles, blank lines and quoted line breaks in line numbers', () => {
    const text = ['Title', HEADER, '', `"Birch\r\nHollow",44,-72,,eggs`, ROW].join('\r\n');

    expect(parseText(text).validRows.map((row) => row.line)).toEqual([4, 6]);
  });

  test.each([
    ['Birch Hollow,44,-72,,', 'no goods'],
    ['Birch Hollow,,-72,,eggs', 'lat is blank'],
    ['Birch Hollow,44,n/a,,eggs', 'lng must be in decimal degrees; received "n/a"'],
    ['Birch Hollow,-116,34,,eggs', 'between -90 and 90'],
    ['B,44,-72,,eggs', 'name is invalid'],
    ['Birch\0Hollow,44,-72,,eggs', 'name is invalid'],
    ['Birch Hollow,44,-72,12 Mill Road, Peacham,eggs', '6 values for 5 columns'],
  ])('skips the row %j', (row, expectedReason) => {
    expect(parseText(`${HEADER}\n${row}`).invalidRows).toMatchObject([
      { line: 2, reason: expect.stringContaining(expectedReason) },
    ]);
  });

  test.each(HEADER.split(','))('names the missing column %s', (column) => {
    expect(() => parseText(`${HEADER.replace(column, 'notes')}\n${ROW}`)).toThrow(
      `missing column: ${column}`,
    );
  });

  test('refuses a repeated column', () => {
    expect(() => parseText(`${HEADER},Name\n${ROW},Hazel`)).toThrow(
      'more than one column is named name',
    );
  });

  test('names the line of an unbalanced quote', () => {
    expect(() => parseText(`${HEADER}\n"${ROW}\n${ROW}`)).toThrow('line 2 has an unbalanced quote');
  });

  test('refuses an empty file', () => {
    expect(() => parseText('\n')).toThrow('empty');
  });

  test.each(['latin1', 'utf16le'])('names the fix for a %s file', (encoding) => {
    expect(() => parseStandFile(Buffer.from(`${HEADER}\n${ROW}`, encoding))).toThrow('CSV UTF-8');
  });
});

describe('parseDegrees', () => {
  test.each(['-72.5', '-72,5', '−72.5', '(72.5)', '-72.5°', '72.5° W', '72.5w', '-7.25E+01'])(
    'reads the longitude %s',
    (text) => {
      expect(parseDegrees(text, 'lng')).toBe(-72.5);
    },
  );

  test.each(['', '72.5 N', '-72.5 W', '-72.168.700', '72°10′'])(
    'refuses the longitude %j',
    (text) => {
      expect(parseDegrees(text, 'lng')).toBeNull();
    },
  );
});

describe('formatAddress', () => {
  const PARTS = { address: '12 Peacham Road', city: 'Peacham', state: 'vt', zip: '05862' };

  test.each([
    ['05862', '05862'],
    ['5862', '05862'],
    ['5862.0', '05862'],
    ['58621234', '05862-1234'],
    ['n0b 2n0', 'N0B 2N0'],
  ])('writes the ZIP code %s as %s', (zip, expectedZip) => {
    expect(formatAddress({ ...PARTS, zip })).toBe(`12 Peacham Road, Peacham, VT ${expectedZip}`);
  });

  test('omits blank parts', () => {
    expect(formatAddress({ ...PARTS, address: '', zip: '' })).toBe('Peacham, VT');
  });

  test.each(['12 Mill Road, Peacham, VT', '12 Mill Road, Peacham, VT 05862'])(
    'repeats no part of %j',
    (address) => {
      expect(formatAddress({ ...PARTS, address })).toBe('12 Mill Road, Peacham, VT 05862');
    },
  );
});

describe('parseGoods', () => {
  test.each([
    ['Eggs; HONEY | Firewood', ['eggs', 'honey', 'firewood']],
    ['eggs honey maple', ['eggs', 'honey', 'maple']],
    ['baked_goods', ['baked_goods']],
    ['sweet corn, strawberries, tomatoes', ['produce']],
    ['eggplant', ['produce']],
    ['maple syrup', ['maple']],
    ['apple pies', ['baked_goods']],
    ['apples and cider', ['produce', 'other']],
    ['birdhouses & eggs', ['eggs', 'other']],
    ['candy', ['other']],
    ['cut-flowers fresh-vegetables soap body-care', ['produce', 'flowers', 'other']],
    ['-', []],
  ])('maps %j to %j', (cell, expectedCategories) => {
    expect(parseGoods([cell]).categories).toEqual(expectedCategories);
  });

  test.each([
    ['sweet corn;apple pies; sweet corn', 'Sweet corn, apple pies'],
    ['baked-goods dry beans soap body-care', 'Baked goods, dry beans, soap or body care'],
  ])('lists %j as %j', (cell, expectedText) => {
    expect(parseGoods([cell]).otherGoods).toBe(expectedText);
  });
});
