import * as v from 'valibot';
import { newCheckInSchema, newStandSchema, standPatchSchema } from '../../src';
import { getErrors, getInvalidPaths } from '../support/schemas';

const STAND = { name: 'Miller’s', lat: 44.33, lng: -72.17, categories: ['eggs'] };

describe('newStandSchema', () => {
  test('requires a category', () => {
    expect(getErrors(newStandSchema, { ...STAND, categories: [] })).toEqual({
      categories: 'Choose at least one kind of goods.',
    });
  });

  test('rejects an unknown category', () => {
    expect(getInvalidPaths(newStandSchema, { ...STAND, categories: ['tractors'] })).toEqual([
      'categories.0',
    ]);
  });

  test('removes repeated categories', () => {
    expect(v.parse(newStandSchema, { ...STAND, categories: ['eggs', 'eggs'] })).toEqual(STAND);
  });

  test.each([
    [1, false],
    [2, true],
    [80, true],
    [81, false],
  ])('validates a name of %i characters as %p', (length, expected) => {
    expect(v.is(newStandSchema, { ...STAND, name: 'a'.repeat(length) })).toBe(expected);
  });

  test('drops a status set by the client', () => {
    expect(v.parse(newStandSchema, { ...STAND, status: 'approved' })).toEqual(STAND);
  });
});

describe('standPatchSchema', () => {
  test('keeps null and adds no omitted field', () => {
    expect(v.parse(standPatchSchema, { hours: null })).toStrictEqual({ hours: null });
  });

  test.each([
    ['status', 'approved'],
    ['name', 'Yoder’s'],
    ['lat', 44],
  ])('rejects the read-only field %s', (field, value) => {
    expect(getInvalidPaths(standPatchSchema, { [field]: value })).toEqual([field]);
  });

  test('rejects a season with one date', () => {
    expect(getInvalidPaths(standPatchSchema, { seasonStart: '2027-05-01' })).toEqual(['seasonEnd']);
  });
});

describe('newCheckInSchema', () => {
  test('defaults to no categories', () => {
    expect(v.parse(newCheckInSchema, { isOpen: false }).categories).toEqual([]);
  });
});
