import { describeWrite } from '../../src/utils/writeText';

const stand = { name: 'Birch Hollow Farm' };
const item = { name: 'Brown eggs' };

test.each([
  ['New stand “Birch Hollow Farm”', { type: 'create_stand', stand }],
  [
    'Brown eggs out of stock at Birch Hollow Farm',
    { type: 'patch_goods_item', stand, item, patch: { inStock: false } },
  ],
  [
    'Changes to Brown eggs at Birch Hollow Farm',
    { type: 'patch_goods_item', stand, item, patch: { note: 'Large' } },
  ],
  [
    'Save Birch Hollow Farm',
    { type: 'set_membership', stand, listName: 'favorites', isMember: true },
  ],
  [
    'Unfollow Birch Hollow Farm',
    { type: 'set_membership', stand, listName: 'follows', isMember: false },
  ],
  ['Block a member', { type: 'create_block', displayName: null }],
])('titles a write "%s"', (expected, write) => {
  expect(describeWrite(write)).toBe(expected);
});
