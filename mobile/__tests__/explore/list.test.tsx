import { screen } from '@testing-library/react-native';
import {
  buildCheckIn,
  buildGoodsItem,
  buildPage,
  buildStand,
  buildStandDetail,
  buildUser,
  BURLINGTON,
} from '../support/builders';
import { DEFAULT_POSITION } from '../support/fakeAdapters';
import { pressByTestId, scrollToEnd } from '../support/interactions';
import {
  EGG_STAND,
  getLastListQuery,
  HONEY_STAND,
  panMap,
  pressAndSettle,
  renderExplore,
  settleRequests,
  submitSearch,
} from './renderExplore';

async function renderList(options) {
  const app = await renderExplore(options);
  await pressAndSettle('Show list');
  return app;
}

test('invites the user to add a stand in an empty area', async () => {
  await renderList({ stands: [] });

  expect(screen.getByText('No stands here yet — add one.')).toBeOnTheScreen();
});

test('asks a guest to sign in before adding a stand', async () => {
  await renderList();

  await pressAndSettle('Add stand');

  expect(screen.getByTestId('email-input')).toBeOnTheScreen();
});

test('orders stands from the user, wherever the map is', async () => {
  const { api } = await renderExplore();

  await panMap(BURLINGTON);

  expect(getLastListQuery(api).lng).toBe(String(DEFAULT_POSITION.lng));
});

test('loads the next page at the end of the list', async () => {
  const getPage = ({ query }) =>
    query.cursor === 'next' ? buildPage([HONEY_STAND]) : buildPage([EGG_STAND], 'next');
  await renderList({ responses: { 'GET /stands': getPage } });

  await scrollToEnd('stand-list');

  expect(await screen.findByText(HONEY_STAND.name)).toBeOnTheScreen();
});

test('marks a sold-out category', async () => {
  await renderList({ stands: [buildStand({ soldOutCategories: ['eggs'] })] });

  expect(screen.getByText('Eggs · sold out')).toBeOnTheScreen();
});

test('shows the latest check-in', async () => {
  const latestCheckIn = buildCheckIn({ categories: ['eggs'], ageHours: 2 });

  await renderList({ stands: [buildStand({ latestCheckIn })] });

  expect(screen.getByText('A visitor saw eggs 2 hours ago')).toBeOnTheScreen();
});

test('shows the stock of the item that a search matched', async () => {
  const matchedItem = buildGoodsItem({ name: 'Sweet corn', inStock: false });
  await renderList({ stands: [buildStand({ matchedItem })] });

  await submitSearch('corn');

  expect(screen.getByText('Sweet corn · out of stock just now')).toBeOnTheScreen();
});

test('re-renders no row when a favorite is saved', async () => {
  const responses = { 'GET /stands/:id': buildStandDetail(EGG_STAND) };
  const { api } = await renderList({ user: buildUser(), responses });
  await pressAndSettle(/Hilltop Eggs/);
  // A render gives the row's host element a new props object.
  const getRowProps = () =>
    screen.getAllByTestId('stand-card', { includeHiddenElements: true }).map((row) => row.props);
  const previousProps = getRowProps();
  api.setResponse('GET /favorites', buildPage([EGG_STAND]));

  await pressByTestId('save-toggle');
  await settleRequests();

  expect(api.getRequests('PUT /favorites/:id')).toHaveLength(1);
  expect(getRowProps().map((props) => previousProps.includes(props))).toEqual([true, true]);
});
