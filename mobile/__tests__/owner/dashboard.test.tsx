import { screen } from '@testing-library/react-native';
import { buildCheckIn, buildGoodsItem, buildOwnedStand, buildUser } from '../support/builders';
import { buildErrorResponse } from '../support/fakeApi';
import { NOW } from '../support/fixedClock';
import { pressButton, pressByRole, setOnline } from '../support/interactions';
import { renderScreen } from '../support/renderScreen';
import { renderAsOwner } from './renderAsOwner';

const ITEM_ROUTE = 'PATCH /stands/:id/goods/:itemId';

function renderDashboard(standFields = {}) {
  return renderAsOwner(
    'OwnerDashboard',
    buildOwnedStand({ goods: [buildGoodsItem()], ...standFields }),
  );
}

async function renderOfflineDashboard(standFields = {}) {
  const app = await renderDashboard(standFields);
  await setOnline(app.adapters, false);
  return app;
}

function buildManyGoods() {
  return Array.from({ length: 100 }, (_, index) => buildGoodsItem({ name: `Item ${index}` }));
}

test('shows the follower count and freshness', async () => {
  await renderDashboard({ followerCount: 38 });

  expect(await screen.findByText('38 followers · updated today')).toBeOnTheScreen();
});

test('explains how to claim a stand when the user owns none', async () => {
  await renderScreen('OwnerDashboard', { user: buildUser() });

  expect(await screen.findByText('No stands to look after')).toBeOnTheScreen();
});

test('shows correction notes', async () => {
  const correctionNotes = [{ id: '1', note: 'Closes at 5.', createdAt: NOW.toISOString() }];
  await renderDashboard({ correctionNotes });

  expect(await screen.findByText(/Closes at 5\./)).toBeOnTheScreen();
});

test('shows recent check-ins', async () => {
  const recentCheckIns = [buildCheckIn({ categories: ['eggs'], ageHours: 0 })];
  await renderDashboard({ recentCheckIns });

  expect(await screen.findByText('A visitor saw eggs just now')).toBeOnTheScreen();
});

test('"Everything is still correct" refreshes a stale stand offline', async () => {
  await renderOfflineDashboard({ updatedAt: '2026-01-01T00:00:00Z' });

  await pressButton('Everything is still correct');

  expect(await screen.findByText('updated today')).toBeOnTheScreen();
});

describe('stock switch', () => {
  test('sends the stock flag after one tap', async () => {
    const { api } = await renderDashboard();

    await pressByRole('switch', /Brown eggs/);

    expect(api.getRequestBodies(ITEM_ROUTE)).toEqual([{ inStock: false }]);
  });

  test('is marked as waiting offline', async () => {
    await renderOfflineDashboard();

    await pressByRole('switch', /Brown eggs/);

    expect(await screen.findByText('Out of stock · waiting to send')).toBeOnTheScreen();
  });

  test('sends the previous flag on Undo', async () => {
    const { api } = await renderDashboard();
    await pressByRole('switch', /Brown eggs/);

    await pressButton('Undo');

    expect(api.getRequestBodies(ITEM_ROUTE)).toEqual([{ inStock: false }, { inStock: true }]);
  });

  test('returns to the server’s flag when the change is refused', async () => {
    const { api, adapters } = await renderOfflineDashboard();
    api.setResponse(ITEM_ROUTE, buildErrorResponse('forbidden'));
    await pressByRole('switch', /Brown eggs/);

    await setOnline(adapters, true);

    expect(
      await screen.findByRole('switch', { name: /Brown eggs/, checked: true }),
    ).toBeOnTheScreen();
  });

  test('re-renders no other row', async () => {
    await renderOfflineDashboard({ goods: [buildGoodsItem(), buildGoodsItem({ name: 'Honey' })] });
    const initialProps = screen.getByText('Honey').props;

    await pressByRole('switch', /Brown eggs/);

    expect(screen.getByText('Honey').props).toBe(initialProps);
  });
});

describe('a stand with 100 goods', () => {
  test('starts with 12 rows', async () => {
    await renderDashboard({ goods: buildManyGoods() });

    expect(screen.getAllByTestId('stock-switch')).toHaveLength(12);
  });

  test('mounts only a window of rows after "Show all"', async () => {
    await renderDashboard({ goods: buildManyGoods() });

    await pressButton('Show all 100 goods');

    expect(screen.getByText('Item 12')).toBeOnTheScreen();
    expect(screen.queryByText('Item 99')).toBeNull();
  });
});

describe('restock offer', () => {
  const goods = ['Brown eggs', 'Honey'].map((name) => buildGoodsItem({ name, inStock: false }));

  test('posts one update for several restocked items', async () => {
    const { api, adapters } = await renderOfflineDashboard({ goods });
    await pressByRole('switch', /Brown eggs/);
    await pressByRole('switch', /Honey/);

    await pressButton('Post');
    await setOnline(adapters, true);

    expect(api.getRequestBodies('POST /stands/:id/updates')).toMatchObject([
      { text: 'Back in stock: Brown eggs and Honey' },
    ]);
  });

  test.each(['Post', 'Not now', 'Undo'])('closes after "%s"', async (label) => {
    await renderOfflineDashboard({ goods });
    await pressByRole('switch', /Honey/);
    const prompt = await screen.findByTestId('restock-prompt');

    await pressButton(label);

    expect(prompt).not.toBeOnTheScreen();
  });

  test('is not made when "out of stock" is undone', async () => {
    await renderOfflineDashboard();
    await pressByRole('switch', /Brown eggs/);

    await pressButton('Undo');

    expect(screen.queryByTestId('restock-prompt')).toBeNull();
  });
});
