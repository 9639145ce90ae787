import { screen } from '@testing-library/react-native';
import { buildPage, buildStand } from '../support/builders';
import { createFakeApi, withholdResponse } from '../support/fakeApi';
import { enterText, pressButton, pressByRole } from '../support/interactions';
import { buildHiddenStand, buildMember, buildModerationStand } from '../support/moderationBuilders';
import { getSentDecisions, renderAsModerator } from './renderAsModerator';

function renderTools(stand, api = createFakeApi()) {
  api.setResponse('GET /moderation/stands/:id', stand);
  return renderAsModerator('ModerateStand', { api, params: { standId: stand.id } });
}

async function hideStand(reason) {
  await pressButton('Hide');
  await enterText('Reason', reason);
  await pressButton('Hide stand');
}

test('hides a stand with a reason', async () => {
  const stand = buildModerationStand();
  const { api } = await renderTools(stand);

  await hideStand('Closed.');

  expect(getSentDecisions(api)).toEqual([
    { path: `/moderation/stands/${stand.id}/hide`, reason: 'Closed.' },
  ]);
});

test('evicts a hidden stand from the cache', async () => {
  const stand = buildModerationStand();
  const api = createFakeApi();
  api.setResponse(
    'GET /favorites',
    buildPage([stand, buildStand({ name: 'Quarry Road Flowers' })]),
  );
  api.setResponse('GET /stands/:id', withholdResponse);
  await renderTools(stand, api);
  api.setResponse('GET /favorites', withholdResponse);

  await hideStand('Closed.');
  await pressButton('Back');
  await pressButton(/Favorites/);

  expect(await screen.findByText('Quarry Road Flowers')).toBeOnTheScreen();
  expect(screen.queryByText(stand.name)).toBeNull();
});

test('merges into the chosen stand', async () => {
  const stand = buildModerationStand();
  const target = buildStand({ name: 'Quarry Road Flowers' });
  const { api } = await renderTools(stand);
  api.setResponse('GET /stands', buildPage([stand, target]));
  await pressButton('Merge');
  await pressByRole('radio', /Quarry Road Flowers/);

  await pressButton('Merge stands');

  expect(getSentDecisions(api)).toEqual([
    { path: `/moderation/stands/${stand.id}/merge`, targetStandId: target.id },
  ]);
});

test('revokes ownership with a reason', async () => {
  const owner = buildMember();
  const stand = buildModerationStand({ owners: [owner] });
  const { api } = await renderTools(stand);
  await pressButton('Revoke');
  await enterText('Reason', 'Sold the farm.');

  await pressButton('Revoke ownership');

  expect(getSentDecisions(api)).toEqual([
    {
      path: `/moderation/stands/${stand.id}/revoke-owner`,
      userId: owner.id,
      reason: 'Sold the farm.',
    },
  ]);
});

test.each([
  ['moderator', ['Restore']],
  ['reports', ['Restore', 'Merge', 'Keep hidden']],
])('a stand whose hiddenBy is %s offers %j', async (hiddenBy, expectedLabels) => {
  await renderTools(buildHiddenStand({ hiddenBy }));

  const labels = await screen.findAllByText(/^(Restore|Merge|Hide|Keep hidden)$/);

  expect(labels.map((label) => label.props.children)).toEqual(expectedLabels);
});
