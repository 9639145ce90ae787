import { screen } from '@testing-library/react-native';
import { buildPhoto, buildUser } from '../support/builders';
import { pressButton, scrollToEnd, setOnline } from '../support/interactions';
import {
  buildHeldStand,
  buildModerationStand,
  buildQueuedClaim,
  buildQueuedReport,
} from '../support/moderationBuilders';
import { renderScreen } from '../support/renderScreen';
import { renderQueue } from './renderAsModerator';

test('shows a visitor no queue', async () => {
  await renderScreen('ModeratorQueue', { user: buildUser() });

  expect(await screen.findByText('This is for moderators')).toBeOnTheScreen();
});

test('says that moderation needs a connection when offline', async () => {
  const { adapters } = await renderQueue('held', [buildHeldStand()]);

  await setOnline(adapters, false);

  expect(screen.getByText('Moderation needs a connection')).toBeOnTheScreen();
});

test('shows the count on a tab', async () => {
  await renderQueue('claims', [buildQueuedClaim(), buildQueuedClaim()]);

  expect(await screen.findByRole('tab', { name: 'Claims, 2' })).toBeOnTheScreen();
});

test('shows an empty state', async () => {
  await renderQueue('reports', []);

  expect(await screen.findByText('No open reports')).toBeOnTheScreen();
});

test('shows why an item was held', async () => {
  await renderQueue('held', [buildHeldStand({ checkReason: 'The pin is near water.' })]);

  expect(await screen.findByText('The pin is near water.')).toBeOnTheScreen();
});

test('shows the distance to a possible duplicate', async () => {
  const item = buildHeldStand();
  const duplicateOf = buildModerationStand({ lat: item.stand.lat + 0.0002 });
  await renderQueue('held', [{ ...item, duplicateOf }]);

  expect(await screen.findByText('73 ft apart')).toBeOnTheScreen();
});

test('offers Merge in place of Approve for a duplicate report', async () => {
  const report = buildQueuedReport({ reason: 'duplicate', duplicateOf: buildModerationStand() });
  await renderQueue('reports', [report]);

  expect(await screen.findByText('Merge')).toBeOnTheScreen();
  expect(screen.queryByText('Approve')).toBeNull();
});

test('enlarges a proof photo as a private photo', async () => {
  const proofPhoto = buildPhoto();
  await renderQueue('claims', [buildQueuedClaim({ proofPhoto })]);

  await pressButton('Enlarge proof photo');

  expect(screen.getByTestId('enlarged-photo').props.source).toEqual({
    uri: expect.stringContaining(proofPhoto.url),
    headers: { Authorization: expect.stringMatching(/^Bearer /) },
  });
});

describe('with 200 items', () => {
  const items = Array.from({ length: 200 }, () => buildHeldStand());

  test('mounts only the first cards', async () => {
    await renderQueue('held', items);

    expect(await screen.findAllByTestId('queue-card')).toHaveLength(4);
  });

  test('requests the next page at the end of the list', async () => {
    const { api } = await renderQueue('held', items);

    await scrollToEnd('queue-list');

    const cursors = api.getRequests('GET /moderation/held').map(({ query }) => query.cursor);
    expect(cursors).toEqual([undefined, '50']);
  });
});

test('warns that a held stand is next to one hidden as private', async () => {
  const duplicateOf = buildModerationStand({ status: 'hidden', isHiddenAsPrivate: true });

  await renderQueue('held', [buildHeldStand({ duplicateOf })]);

  expect(await screen.findByText(/hidden as someone’s private home/)).toBeOnTheScreen();
});
