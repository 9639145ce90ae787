import { screen } from '@testing-library/react-native';
import { buildUser } from '../support/builders';
import { pressButton } from '../support/interactions';
import { renderStand } from '../support/renderScreen';

const RESTRICTED_LABELS = ['Edit stand', 'Post update', 'Moderate'];

test.each([
  ['a guest', undefined, false, []],
  ['a visitor', buildUser(), false, []],
  ['an owner', buildUser(), true, ['Edit stand', 'Post update']],
  ['a moderator', buildUser({ role: 'moderator' }), false, ['Moderate']],
])('offers %s only the actions of their role', async (_role, user, isOwner, expectedLabels) => {
  await renderStand({ hasOwner: true, isOwner }, { user });

  expect(RESTRICTED_LABELS.filter((label) => screen.queryByText(label))).toEqual(expectedLabels);
});

test('does not offer an owner a claim', async () => {
  await renderStand({ hasOwner: true, isOwner: true }, { user: buildUser() });

  expect(screen.queryByText('I own this stand')).toBeNull();
});

test.each(['Save', 'Follow', 'Check in', 'Add photo', 'Report this stand', 'I own this stand'])(
  'asks a guest to sign in for "%s"',
  async (label) => {
    await renderStand();

    await pressButton(label);

    expect(await screen.findByRole('heading', { name: 'Sign in' })).toBeOnTheScreen();
  },
);
