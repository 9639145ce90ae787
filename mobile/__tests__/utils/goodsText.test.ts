import { describeMatchedItem } from '../../src/utils/goodsText';
import { buildGoodsItem } from '../support/builders';

const NOW = new Date('2027-06-05T10:30');
const ITEM = buildGoodsItem({ name: 'Sweet corn', stockUpdatedAt: '2027-06-05T08:30' });

test('describes an item in stock with the age of its flag', () => {
  expect(describeMatchedItem(ITEM, NOW)).toEqual({
    text: 'Sweet corn · in stock 2 hours ago',
    color: 'success',
  });
});

test('describes an item that is out of stock', () => {
  expect(describeMatchedItem({ ...ITEM, inStock: false }, NOW)).toEqual({
    text: 'Sweet corn · out of stock 2 hours ago',
    color: 'danger',
  });
});

test('ignores the stock flag of an item that is out of season', () => {
  const item = { ...ITEM, seasonStart: '2000-07-15', seasonEnd: '2000-09-30' };

  expect(describeMatchedItem(item, NOW).text).toBe('Sweet corn · Back in July');
});
