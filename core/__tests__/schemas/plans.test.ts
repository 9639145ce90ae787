import * as v from 'valibot';
import { planReplacementSchema, routeRequestSchema } from '../../src';
import { createId, getErrors } from '../support/schemas';

function createIds(length) {
  return Array.from({ length }, (_, index) => createId(index));
}

function buildPlan(standIds) {
  return { stops: standIds.map((standId, order) => ({ standId, order })) };
}

describe('planReplacementSchema', () => {
  test.each([
    [0, true],
    [15, true],
    [16, false],
  ])('validates %i stops as %p', (stopCount, expected) => {
    expect(v.is(planReplacementSchema, buildPlan(createIds(stopCount)))).toBe(expected);
  });

  test('defaults a stop to not visited', () => {
    expect(v.parse(planReplacementSchema, buildPlan([createId()])).stops[0].visited).toBe(false);
  });

  test('rejects a repeated stand', () => {
    expect(getErrors(planReplacementSchema, buildPlan([createId(1), createId(1)]))).toEqual({
      stops: 'must not repeat a stand',
    });
  });
});

describe('routeRequestSchema', () => {
  test('does not optimize by default', () => {
    expect(v.parse(routeRequestSchema, { standIds: [] }).optimizeOrder).toBe(false);
  });

  test('rejects 16 stands', () => {
    expect(getErrors(routeRequestSchema, { standIds: createIds(16) })).toEqual({
      standIds: 'must have at most 15 entries',
    });
  });

  test('rejects a repeated stand', () => {
    expect(getErrors(routeRequestSchema, { standIds: [createId(1), createId(1)] })).toEqual({
      standIds: 'must not repeat a stand',
    });
  });
});
