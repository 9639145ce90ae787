import { screen } from '@testing-library/react-native';
import { buildPage } from '../support/builders';
import { buildErrorResponse, dropConnection, withholdResponse } from '../support/fakeApi';
import { enterText, pressButton, pressByRole, setOnline } from '../support/interactions';
import {
  buildHeldStand,
  buildHiddenStand,
  buildModerationStand,
  buildQueuedClaim,
  buildQueuedReport,
  buildSuspendedUser,
} from '../support/moderationBuilders';
import { DECISION_ROUTE, getSentDecisions, renderQueue } from './renderAsModerator';

describe.each([
  ['Approve', 'held', buildHeldStand(), 'stands'],
  ['Approve', 'claims', buildQueuedClaim(), 'claims'],
  ['Approve', 'reports', buildQueuedReport(), 'reports'],
  ['Restore', 'hidden', buildHiddenStand(), 'stands'],
  ['Reinstate', 'suspended', buildSuspendedUser(), 'users'],
])('%s on the %s tab', (label, queueName, item, collection) => {
  test('sends the decision', async () => {
    const { api } = await renderQueue(queueName, [item]);

    await pressButton(label);

    expect(getSentDecisions(api)).toEqual([
      { path: `/moderation/${collection}/${item.id}/${label.toLowerCase()}` },
    ]);
  });

  test('removes the card before the list is refetched', async () => {
    const { api } = await renderQueue(queueName, [item]);
    api.setResponse(`GET /moderation/${queueName}`, withholdResponse);

    await pressButton(label);

    expect(screen.queryByTestId('queue-card')).toBeNull();
  });
});

test.each([
  ['Merge', 'held', buildHeldStand({ duplicateOf: buildModerationStand() })],
  ['Approve', 'claims', buildQueuedClaim()],
  ['Approve', 'reports', buildQueuedReport({ reason: 'unsafe' })],
  ['Restore', 'hidden', buildHiddenStand()],
])('%s on the %s tab sends nothing without confirmation', async (label, queueName, item) => {
  const { api, adapters } = await renderQueue(queueName, [item]);
  adapters.dialogs.requestConfirmation.mockResolvedValue(false);

  await pressButton(label);

  expect(getSentDecisions(api)).toEqual([]);
});

test('replaces the card with a message when another moderator decided first', async () => {
  const { api } = await renderQueue('held', [buildHeldStand()]);
  api.setResponse(DECISION_ROUTE, buildErrorResponse('already_decided'));
  api.setResponse('GET /moderation/held', withholdResponse);

  await pressButton('Approve');

  expect(screen.getByText('A moderator has already decided this.')).toBeOnTheScreen();
  expect(screen.queryByTestId('queue-card')).toBeNull();
});

test('keeps the card when the merge target is no longer listed', async () => {
  const { api } = await renderQueue('held', [
    buildHeldStand({ duplicateOf: buildModerationStand() }),
  ]);
  api.setResponse(DECISION_ROUTE, buildErrorResponse('invalid_merge_target'));
  api.setResponse('GET /moderation/held', withholdResponse);

  await pressButton('Merge');

  expect(screen.getByTestId('queue-card')).toBeOnTheScreen();
});

test('a decision and its refetch re-render no other card', async () => {
  const otherItem = buildHeldStand({ name: 'Quarry Road Flowers' });
  const { api } = await renderQueue('held', [
    buildHeldStand({ duplicateOf: buildModerationStand() }),
    otherItem,
  ]);
  const initialProps = screen.getByText('Quarry Road Flowers').props;
  api.setResponse('GET /moderation/held', buildPage([otherItem, buildHeldStand({ name: 'New' })]));

  await pressButton('Merge');
  await screen.findByText('New');

  expect(screen.getByText('Quarry Road Flowers').props).toBe(initialProps);
});

test('suspends the author of an item', async () => {
  const item = buildHeldStand();
  const { api } = await renderQueue('held', [item]);
  await pressButton(/Added by Hazel/);
  await pressButton('Suspend');
  await pressByRole('radio', 'Repeated spam.');

  await pressButton('Suspend account');

  expect(getSentDecisions(api)).toEqual([
    { path: `/moderation/users/${item.author.id}/suspend`, reason: 'Repeated spam.' },
  ]);
});

describe('Reject', () => {
  const item = buildHeldStand();
  const path = `/moderation/stands/${item.id}/reject`;

  async function openReasonScreen() {
    const app = await renderQueue('held', [item]);
    await pressButton('Reject');
    return app;
  }

  test('sends a preset reason', async () => {
    const { api } = await openReasonScreen();
    await pressByRole('radio', 'This is a private home.');

    await pressButton('Reject stand');

    expect(getSentDecisions(api)).toEqual([{ path, reason: 'This is a private home.' }]);
  });

  test('sends a typed reason', async () => {
    const { api } = await openReasonScreen();
    await enterText('Reason', 'It is a supermarket.');

    await pressButton('Reject stand');

    expect(getSentDecisions(api)).toEqual([{ path, reason: 'It is a supermarket.' }]);
  });

  test('requires a reason', async () => {
    await openReasonScreen();

    await pressButton('Reject stand');

    expect(await screen.findByText('Choose or type a reason.')).toBeOnTheScreen();
  });

  test('keeps the reason when the request fails', async () => {
    const { api } = await openReasonScreen();
    api.setResponse(DECISION_ROUTE, dropConnection);
    await enterText('Reason', 'It is a supermarket.');

    await pressButton('Reject stand');
    await screen.findByText(/^Couldn’t reach Wayside/);

    expect(screen.getByLabelText('Reason')).toHaveDisplayValue('It is a supermarket.');
  });

  test('is disabled offline', async () => {
    const { adapters } = await openReasonScreen();

    await setOnline(adapters, false);

    expect(screen.getByRole('button', { name: 'Reject stand' })).toBeDisabled();
  });
});
