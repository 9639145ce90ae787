import { MAX_GOODS_ITEMS, MAX_GOODS_NAME_LENGTH, MAX_NOTE_LENGTH } from '@wayside/core';
import { pickChangedFields } from '../../src/utils/owner/changedFields';
import { composeRestockUpdate, describeOwnedItem } from '../../src/utils/owner/ownerText';
import { formatSeasonDate, parseMonthDay } from '../../src/utils/owner/seasonEditing';
import { buildGoodsItem } from '../support/builders';

describe('pickChangedFields', () => {
  const initialValues = {
    hours: { 1: [{ open: '08:00', close: '18:00' }] },
    parkingNote: 'Gravel',
    seasonStart: '2000-05-01',
    seasonEnd: '2000-10-31',
  };

  test('returns null for a deep copy', () => {
    expect(pickChangedFields(initialValues, JSON.parse(JSON.stringify(initialValues)))).toBeNull();
  });

  test.each([
    ['a cleared field', { parkingNote: null }],
    ['a nested change', { hours: { 1: [{ open: '09:00', close: '18:00' }] } }],
    ['a removed weekday', { hours: {} }],
  ])('returns only %s', (_, changes) => {
    expect(pickChangedFields(initialValues, { ...initialValues, ...changes })).toEqual(changes);
  });

  test('returns both season dates when one changes', () => {
    const values = { ...initialValues, seasonEnd: '2000-09-30' };

    expect(pickChangedFields(initialValues, values)).toEqual({
      seasonStart: '2000-05-01',
      seasonEnd: '2000-09-30',
    });
  });
});

describe('composeRestockUpdate', () => {
  test.each([
    [['Honey'], 'Back in stock: Honey'],
    [['Eggs', 'Honey', 'Kale'], 'Back in stock: Eggs, Honey and Kale'],
  ])('lists %j', (names, expectedText) => {
    expect(composeRestockUpdate(names)).toBe(expectedText);
  });

  test('fits in an update for the most and longest names', () => {
    const names = Array(MAX_GOODS_ITEMS).fill('x'.repeat(MAX_GOODS_NAME_LENGTH));

    expect(composeRestockUpdate(names).length).toBeLessThanOrEqual(MAX_NOTE_LENGTH);
  });
});

test('describeOwnedItem gives the season in place of the stock flag when out of season', () => {
  const item = buildGoodsItem({ seasonStart: '2000-11-01', seasonEnd: '2000-03-31' });

  expect(describeOwnedItem(item, new Date(2027, 5, 5))).toBe('Out of season until November');
});

test('formatSeasonDate clamps February 31 to February 29', () => {
  expect(formatSeasonDate({ monthIndex: 1, dayOfMonth: 31 })).toBe('2000-02-29');
});

test('parseMonthDay ignores the year', () => {
  expect(parseMonthDay('2026-11-01')).toEqual({ monthIndex: 10, dayOfMonth: 1 });
});
