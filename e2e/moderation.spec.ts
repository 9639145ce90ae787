import { submitStand } from './support/addStand';
import { expect, test } from './support/fixtures';
import { confirmDecision, openQueueCard } from './support/moderatorQueue';
import { confirmDialog, goBack } from './support/navigation';
import { offsetPosition } from './support/positions';
import { closeStand, openStand } from './support/standDetail';

test('a stand 20 m from an approved one of the same name is held in the queue', async ({
  api,
  builders,
  emptyPosition,
  openApp,
}) => {
  const { name } = await builders.createStand({ name: 'Juniper Knoll Farm' });
  const user = await api.createUser();
  const position = offsetPosition(emptyPosition, { northMeters: 20 });

  await submitStand(await openApp({ user, position }), { name });

  await expect
    .poll(() => api.fetchSubmissions(user))
    .toMatchObject([{ status: 'pending', heldAt: expect.any(String) }]);
  const moderatorPage = await openApp({ user: await api.createUser({ role: 'moderator' }) });
  await expect(await openQueueCard(moderatorPage, 'held', name)).toContainText('66 ft apart');
});

test('merging a reported duplicate moves its favorites to the surviving stand', async ({
  api,
  builders,
  openApp,
}) => {
  const target = await builders.createStand({ name: 'Sorrel Creek Farm' });
  const duplicate = await builders.createStand({ name: 'Sorrel Creek Eggs' });
  const user = await api.createUser();
  await api.fetchJson('PUT', `/favorites/${duplicate.id}`, { user });
  await api.fetchJson('POST', '/reports', {
    user,
    body: {
      targetType: 'stand',
      targetId: duplicate.id,
      reason: 'duplicate',
      duplicateOfId: target.id,
    },
  });
  const page = await openApp({ user: await api.createUser({ role: 'moderator' }) });

  await confirmDecision(await openQueueCard(page, 'reports', duplicate.name), 'Merge');

  expect(await api.fetchJson('GET', '/favorites', { user })).toMatchObject({
    items: [{ id: target.id }],
  });
});

test('a stand merged from its own page leaves Explore', async ({
  api,
  builders,
  emptyPosition,
  openApp,
}) => {
  const target = await builders.createStand({ name: 'Plover Hill Farm' });
  const duplicate = await builders.createStand({ name: 'Plover Hill Eggs' });
  const user = await api.createUser({ role: 'moderator' });
  const page = await openApp({ user, position: emptyPosition });
  await openStand(page, duplicate.name);
  await page.getByRole('button', { name: 'Moderate' }).tap();

  await page.getByRole('button', { name: 'Merge' }).tap();
  await page.getByRole('radio', { name: target.name }).tap();
  await page.getByTestId('submit-decision-button').tap();
  await confirmDialog(page, 'Merge');

  await expect(page.getByTestId('stand-tools')).toContainText(target.name);
  await goBack(page);
  await closeStand(page);
  await expect(page.getByTestId('stand-card')).toHaveText([new RegExp(target.name)]);
});
