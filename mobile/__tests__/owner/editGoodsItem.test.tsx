import { screen } from '@testing-library/react-native';
import { MAX_GOODS_ITEMS } from '@wayside/core';
import { buildGoodsItem, buildOwnedStand } from '../support/builders';
import { enterText, pressButton, pressByRole, setOnline } from '../support/interactions';
import { renderAsOwner } from './renderAsOwner';

function renderExistingItem() {
  const item = buildGoodsItem();
  const stand = buildOwnedStand({ goods: [item] });
  return renderAsOwner('EditGoodsItem', stand, { standId: stand.id, itemId: item.id });
}

test('adds an item', async () => {
  const { api } = await renderAsOwner('EditGoodsItem', buildOwnedStand());
  await enterText('Name', 'Comb honey');
  await pressByRole('radio', 'Honey');
  await enterText('Note (optional)', '$12');

  await pressButton('Save item');

  expect(api.getRequestBodies('POST /stands/:id/goods')).toMatchObject([
    { name: 'Comb honey', category: 'honey', note: '$12', inStock: true },
  ]);
});

test('lists an item that was added offline', async () => {
  const { adapters } = await renderAsOwner('EditStand', buildOwnedStand());
  await setOnline(adapters, false);
  await pressButton('Add an item');
  await enterText('Name', 'Duck eggs');

  await pressButton('Save item');

  expect(await screen.findByRole('button', { name: /Duck eggs/ })).toBeOnTheScreen();
});

test('requires a name', async () => {
  await renderAsOwner('EditGoodsItem', buildOwnedStand());

  await pressButton('Save item');

  expect(await screen.findByText(/^Enter a name/)).toBeOnTheScreen();
});

test('offers no new item at the limit', async () => {
  const goods = Array.from({ length: MAX_GOODS_ITEMS }, () => buildGoodsItem());
  await renderAsOwner('EditStand', buildOwnedStand({ goods }));

  expect(await screen.findByText(/up to 100 goods/)).toBeOnTheScreen();
  expect(screen.queryByText('Add an item')).toBeNull();
});

test('renames an item without sending its stock flag', async () => {
  const { api } = await renderExistingItem();
  await enterText('Name', 'Duck eggs');

  await pressButton('Save item');

  expect(api.getRequestBodies('PATCH /stands/:id/goods/:itemId')).toEqual([{ name: 'Duck eggs' }]);
});

test.each([
  ['removes an item when the user confirms', true, 1],
  ['keeps an item when the user cancels', false, 0],
])('%s', async (_, isConfirmed, expectedRequestCount) => {
  const { api, adapters } = await renderExistingItem();
  adapters.dialogs.requestConfirmation.mockResolvedValue(isConfirmed);

  await pressButton('Remove item');

  expect(api.getRequestBodies('DELETE /stands/:id/goods/:itemId')).toHaveLength(
    expectedRequestCount,
  );
});
