import * as v from 'valibot';
import {
  mergeRequestSchema,
  moderationReasonSchema,
  newClaimSchema,
  newReportSchema,
  ownerRevocationSchema,
} from '../../src';
import { createId, getErrors, getInvalidPaths } from '../support/schemas';

const TARGET = { targetType: 'stand', targetId: createId(1) };

describe('newReportSchema', () => {
  test('accepts a reason without a note', () => {
    expect(v.is(newReportSchema, { ...TARGET, reason: 'unsafe' })).toBe(true);
  });

  test('requires the other stand for a duplicate', () => {
    expect(getErrors(newReportSchema, { ...TARGET, reason: 'duplicate' })).toEqual({
      duplicateOfId: 'Choose the other stand.',
    });
  });

  test('accepts a duplicate with the other stand', () => {
    expect(
      v.is(newReportSchema, { ...TARGET, reason: 'duplicate', duplicateOfId: createId(2) }),
    ).toBe(true);
  });

  test('rejects a note of 501 characters', () => {
    expect(
      getInvalidPaths(newReportSchema, { ...TARGET, reason: 'unsafe', note: 'a'.repeat(501) }),
    ).toEqual(['note']);
  });
});

describe('newClaimSchema', () => {
  test('rejects a blank statement', () => {
    expect(getInvalidPaths(newClaimSchema, { standId: createId(), statement: ' ' })).toEqual([
      'statement',
    ]);
  });
});

describe('moderation action schemas', () => {
  test.each([
    ['reason', moderationReasonSchema, { reason: ' ' }],
    ['targetStandId', mergeRequestSchema, {}],
    ['userId', ownerRevocationSchema, { reason: 'Sold the farm.' }],
  ])('require %s', (field, schema, body) => {
    expect(getInvalidPaths(schema, body)).toEqual([field]);
  });
});
