import { fireEvent, screen } from '@testing-library/react-native';
import { subHours } from 'date-fns/subHours';
import { buildCheckIn, buildGoodsItem, buildPhoto, buildUpdate } from '../support/builders';
import { NOW } from '../support/fixedClock';
import { renderStand } from '../support/renderScreen';

const TWO_HOURS_EARLIER = subHours(NOW, 2).toISOString();

test('shows the open status and freshness in one line', async () => {
  await renderStand({ hours: { 6: [{ open: '09:00', close: '18:00' }] } });

  expect(screen.getByTestId('stand-status-line')).toHaveTextContent(
    'Open until 6 PM · updated today',
  );
});

test('shows the freshness notice', async () => {
  await renderStand();

  expect(
    screen.getByText('Availability changes quickly — confirm before a special trip'),
  ).toBeOnTheScreen();
});

test('shows an item’s note, stock and the age of its stock flag', async () => {
  const item = buildGoodsItem({ note: '$5 a dozen', stockUpdatedAt: TWO_HOURS_EARLIER });

  await renderStand({ goods: [item] });

  expect(screen.getByTestId('goods-item')).toHaveTextContent(
    /Brown eggs.*\$5 a dozen.*Confirmed 2 hours ago.*In stock/,
  );
});

test('shows the age of an out-of-stock flag', async () => {
  const item = buildGoodsItem({ inStock: false, stockUpdatedAt: TWO_HOURS_EARLIER });

  await renderStand({ goods: [item] });

  expect(screen.getByTestId('goods-item')).toHaveTextContent(/As of 2 hours ago.*Out of stock/);
});

test('replaces the stock flag of an item that is out of season', async () => {
  const item = buildGoodsItem({ seasonStart: '2000-11-01', seasonEnd: '2000-03-31' });

  await renderStand({ goods: [item] });

  expect(screen.getByText('Back in November')).toBeOnTheScreen();
  expect(screen.queryByText('In stock')).toBeNull();
});

test('lists items that are out of season last', async () => {
  const seasonalItem = buildGoodsItem({ seasonStart: '2000-11-01', seasonEnd: '2000-03-31' });

  await renderStand({ goods: [seasonalItem, buildGoodsItem({ name: 'Rhubarb' })] });

  expect(screen.getAllByTestId('goods-item')[0]).toHaveTextContent(/Rhubarb/);
});

test('shows the categories and other goods of a stand without items', async () => {
  await renderStand({ categories: ['honey'], otherGoods: 'Jams, pickles' });

  expect(screen.getByTestId('goods-card')).toHaveTextContent(/Honey.*Jams, pickles/);
});

test('credits the source of an imported stand', async () => {
  await renderStand({ attribution: 'County farm directory' });

  expect(screen.getByText('County farm directory')).toBeOnTheScreen();
});

test('shows what a visitor saw', async () => {
  const checkIn = buildCheckIn({ categories: ['eggs'], ageHours: 2 });

  await renderStand({ recentCheckIns: [checkIn] });

  expect(screen.getByText('A visitor saw eggs 2 hours ago')).toBeOnTheScreen();
});

test('marks today among the weekdays', async () => {
  await renderStand({ hours: { 6: [{ open: '09:00', close: '18:00' }] } });

  expect(screen.getAllByTestId('weekday-hours')[6]).toHaveTextContent(
    /Saturday · today.*9 AM – 6 PM/,
  );
});

test('says when a stand that is out of season is open', async () => {
  await renderStand({ seasonStart: '2000-11-01', seasonEnd: '2000-03-31' });

  expect(screen.getByText('Only open November 1 to March 31')).toBeOnTheScreen();
});

test('shows the visit details', async () => {
  await renderStand({
    payment: ['cash', 'honor_box'],
    selfServe: true,
    parkingNote: 'Gravel pull-off',
    accessNote: 'Two steps up',
    address: '12 Mill Road',
  });

  expect(screen.getByTestId('before-you-go-card')).toHaveTextContent(
    /Cash, honor box · Self-serve.*Gravel pull-off.*Two steps up.*12 Mill Road/,
  );
});

test('shows at most 5 updates', async () => {
  await renderStand({ updates: Array.from({ length: 6 }, () => buildUpdate()) });

  expect(screen.getAllByTestId('stand-update')).toHaveLength(5);
});

test('shows an update’s photo', async () => {
  await renderStand({ updates: [buildUpdate({ photo: buildPhoto({ caption: 'New hens' }) })] });

  expect(screen.getByLabelText('New hens')).toBeOnTheScreen();
});

test('draws an illustration for a stand without photos', async () => {
  await renderStand({ photos: [] });

  expect(
    screen.getByTestId('stand-illustration', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

test('repeats the name in the top bar once the photos have scrolled away', async () => {
  const { stand } = await renderStand();

  fireEvent.scroll(screen.getByTestId('stand-detail'), {
    nativeEvent: { contentOffset: { y: 400 } },
  });

  expect(screen.getAllByText(stand.name, { includeHiddenElements: true })).toHaveLength(2);
});
