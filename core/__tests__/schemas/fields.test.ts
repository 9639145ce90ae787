import * as v from 'valibot';
import { createEnumSchema, dateSchema, idSchema, latitudeSchema, longitudeSchema } from '../../src';
import { getErrors } from '../support/schemas';

describe('createEnumSchema', () => {
  test('lists the accepted values in its message', () => {
    expect(getErrors(createEnumSchema(['a', 'b']), 'c')).toEqual({ '': 'must be one of a, b' });
  });
});

describe('idSchema', () => {
  test('converts a UUID to lowercase', () => {
    const id = 'abcdef00-0000-4000-8000-000000000000';

    expect(v.parse(idSchema, id.toUpperCase())).toBe(id);
  });

  test('rejects other text', () => {
    expect(v.is(idSchema, '12')).toBe(false);
  });
});

describe('coordinate schemas', () => {
  test.each([-90, 90])('accept the latitude %p', (lat) => {
    expect(v.is(latitudeSchema, lat)).toBe(true);
  });

  test.each([90.1, NaN, '44', null])('reject the latitude %p', (lat) => {
    expect(v.is(latitudeSchema, lat)).toBe(false);
  });

  test.each([-180.1, Infinity])('reject the longitude %p', (lng) => {
    expect(v.is(longitudeSchema, lng)).toBe(false);
  });
});

describe('dateSchema', () => {
  test('accepts February 29 of a leap year', () => {
    expect(v.is(dateSchema, '2028-02-29')).toBe(true);
  });

  test.each(['2027-02-29', '2027-13-01', '0000-01-01', '2027-6-5', '2027-06-05T10:00'])(
    'rejects %s',
    (date) => {
      expect(v.is(dateSchema, date)).toBe(false);
    },
  );
});
