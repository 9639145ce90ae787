import { getBoundsSpan, isInBounds } from '@wayside/core';
import { readDataFile } from '../../src/geo/dataFiles';
import { loadGazetteer } from '../../src/geo/gazetteer';

const PEACHAM = { lat: 44.33, lng: -72.17 };
const gazetteer = loadGazetteer();

function findLabels(query, origin = null) {
  return gazetteer.geocodeQuery(query, origin).map((result) => result.label);
}

function findBounds(query) {
  return gazetteer.geocodeQuery(query, null)[0].bbox;
}

describe('geocodeQuery', () => {
  test.each([
    'Peacham',
    'peacham vt',
    '  PEACHAM ,  Vermont ',
    'Peacham, VT, USA',
    'Peacham, United States',
    'Near Peacham, VT',
    '643 Bayley Hazen Rd, Peacham, VT',
    'Peacham, VT 00000',
  ])('finds a hamlet from %p', (query) => {
    expect(findLabels(query)[0]).toBe('Peacham, VT');
  });

  test.each([
    'Peacha',
    'Peacham, V',
    'Peacham, Verm',
    'Peacham, VT 058',
    'Peacham, VT, U',
    'peac vt',
  ])('finds a hamlet from the incomplete query %p', (query) => {
    expect(findLabels(query)[0]).toBe('Peacham, VT');
  });

  test.each([
    ['Montréal QC', 'Montréal, QC'],
    ['montreal, quebec, canada', 'Montréal, QC'],
    ['Saint Louis', 'St. Louis, MO'],
    ['St. Paul MN', 'Saint Paul, MN'],
    ['St John’s', "St. John's, NL"],
    ['Sault St Marie ON', 'Sault Ste. Marie, ON'],
    ['Mt Vernon', 'Mount Vernon, NY'],
    ['Ft. Worth', 'Fort Worth, TX'],
    ['S Burlington', 'South Burlington, VT'],
    ['De Kalb, IL', 'DeKalb, IL'],
    ['Washington, D.C.', 'Washington, DC'],
    ['Bozeman MT', 'Bozeman, MT'],
    ['Charlottetown PEI', 'Charlottetown, PE'],
    ['New York, NY', 'New York, NY'],
    ['NYC', 'New York, NY'],
    ['Lancaster County, PA', 'Lancaster County, PA'],
  ])('resolves the name %p to %p', (query, expected) => {
    expect(findLabels(query)[0]).toBe(expected);
  });

  test.each([
    ['05862', 'Peacham, VT 05862'],
    ['05862-1234', 'Peacham, VT 05862'],
    ['Burlington, VT 05401, USA', 'Burlington, VT 05401'],
    ['n0b 2n0', 'N0B, ON'],
    ['N0B2N0', 'N0B, ON'],
    ['n0b 2', 'N0B, ON'],
    ['K0K 2T0', 'K0K, ON'],
  ])('resolves the postal code in %p to %p', (query, expected) => {
    expect(findLabels(query)[0]).toBe(expected);
  });

  test('prefers a named town to the area of a Canadian postal code', () => {
    expect(findLabels('St. Jacobs, ON N0B 2N0')[0]).toBe('St. Jacobs, ON');
  });

  test('uses the Canadian postal code when the named town is unknown', () => {
    expect(findLabels('Zzyzzx, ON N0B 2N0')).toEqual(['N0B, ON']);
  });

  test('completes a ZIP code', () => {
    expect(findLabels('0586')).toContain('Peacham, VT 05862');
  });

  test.each(['name', 'code'])('ranks every region first for its %s', (field) => {
    const { regions } = readDataFile('gazetteer');

    const labels = regions.map((region) => findLabels(region[field], PEACHAM)[0]);

    expect(labels).toEqual(regions.map((region) => region.name));
  });

  test('ranks every town first for its own label', () => {
    const labels = readDataFile('gazetteer').towns.map(
      ([name, regionCode]) => `${name}, ${regionCode}`,
    );

    expect(labels.filter((label) => findLabels(label, PEACHAM)[0] !== label)).toEqual([]);
  });

  test('ranks equal names by population without an origin', () => {
    expect(findLabels('Portland').slice(0, 2)).toEqual(['Portland, OR', 'Portland, ME']);
  });

  test('ranks equal names by distance from the origin', () => {
    expect(findLabels('Portland', PEACHAM).slice(0, 2)).toEqual(['Portland, ME', 'Portland, CT']);
  });

  test('ranks a nearby completion above a larger distant one', () => {
    expect(findLabels('burl', PEACHAM)[0]).toBe('Burlington, VT');
  });

  test('ranks an exact name above a larger completion', () => {
    expect(findLabels('Jackson')[0]).toBe('Jackson, MS');
  });

  test('completes "st" both literally and as "Saint"', () => {
    expect(findLabels('st')).toEqual(expect.arrayContaining(['Stockton, CA', 'Saint Paul, MN']));
  });

  test('lists a region once when its code and its name match', () => {
    expect(findLabels('ca').filter((label) => label === 'California')).toHaveLength(1);
  });

  test.each(['Springfield', 'sa', '0'])('limits the results for %p to 8', (query) => {
    expect(findLabels(query)).toHaveLength(8);
  });

  test.each(['', ' , ', 'zzyzzx', '00000', 'Peacham, TX', 'constructor'])(
    'finds nothing for %p',
    (query) => {
      expect(findLabels(query)).toEqual([]);
    },
  );

  test.each(['Peacham', '05862', 'Caledonia County', 'Vermont'])(
    'returns a bbox for %p that contains the village of Peacham',
    (query) => {
      expect(isInBounds(PEACHAM, findBounds(query))).toBe(true);
    },
  );

  test.each([
    ['Chicago', 'Peacham'],
    ['Illinois', 'Chicago'],
    ['N0B', 'M5V'],
  ])('returns a larger bbox for %p than for %p', (largerQuery, smallerQuery) => {
    expect(getBoundsSpan(findBounds(largerQuery)).latSpan).toBeGreaterThan(
      getBoundsSpan(findBounds(smallerQuery)).latSpan,
    );
  });
});

describe('reverseGeocode', () => {
  test.each([
    ['Near Peacham, VT', PEACHAM],
    ['Near Elora, ON', { lat: 43.68, lng: -80.44 }],
  ])('returns %p', (expected, coordinates) => {
    expect(gazetteer.reverseGeocode(coordinates)).toBe(expected);
  });

  test('returns null far from every town of a supported country', () => {
    expect(gazetteer.reverseGeocode({ lat: 48.86, lng: 2.35 })).toBeNull();
  });
});
