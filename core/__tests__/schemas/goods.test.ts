import * as v from 'valibot';
import { goodsItemPatchSchema, newGoodsItemSchema } from '../../src';
import { createId, getInvalidPaths } from '../support/schemas';

const GOODS_ITEM = { name: 'Sweet corn', category: 'produce' };

describe('newGoodsItemSchema', () => {
  test('defaults to in stock', () => {
    expect(v.parse(newGoodsItemSchema, GOODS_ITEM).inStock).toBe(true);
  });

  test('rejects a blank name', () => {
    expect(getInvalidPaths(newGoodsItemSchema, { ...GOODS_ITEM, name: ' ' })).toEqual(['name']);
  });

  test('rejects a season with one date', () => {
    expect(
      getInvalidPaths(newGoodsItemSchema, { ...GOODS_ITEM, seasonStart: '2027-07-15' }),
    ).toEqual(['seasonEnd']);
  });
});

describe('goodsItemPatchSchema', () => {
  test('does not default inStock', () => {
    expect(v.parse(goodsItemPatchSchema, { name: 'Corn' })).toStrictEqual({ name: 'Corn' });
  });

  test('rejects a change of stand', () => {
    expect(getInvalidPaths(goodsItemPatchSchema, { standId: createId() })).toEqual(['standId']);
  });
});
