import * as v from 'valibot';
import { newBlockSchema, newPhotoSchema, newStandUpdateSchema } from '../../src';
import { createId, getInvalidPaths } from '../support/schemas';

describe('newStandUpdateSchema', () => {
  test.each([
    [0, false],
    [500, true],
    [501, false],
  ])('validates a text of %i characters as %p', (length, expected) => {
    expect(v.is(newStandUpdateSchema, { text: 'a'.repeat(length) })).toBe(expected);
  });
});

describe('newPhotoSchema', () => {
  test.each([
    [140, true],
    [141, false],
  ])('validates a caption of %i characters as %p', (length, expected) => {
    expect(v.is(newPhotoSchema, { standId: createId(), caption: 'a'.repeat(length) })).toBe(
      expected,
    );
  });

  test('rejects a photo for both an update and a claim', () => {
    const photo = { standId: createId(1), updateId: createId(2), claimId: createId(3) };

    expect(getInvalidPaths(newPhotoSchema, photo)).toEqual(['claimId']);
  });
});

describe('newBlockSchema', () => {
  test('rejects a stand as the target', () => {
    expect(getInvalidPaths(newBlockSchema, { targetType: 'stand', targetId: createId() })).toEqual([
      'targetType',
    ]);
  });
});
