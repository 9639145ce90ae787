import { openAddStand } from './support/addStand';
import { expect, test } from './support/fixtures';
import { confirmDialog, openFromProfile } from './support/navigation';
import { readStoredText } from './support/offline';
import { signInAsNewUser } from './support/signIn';

test('a guest who taps Add stand signs in and continues to the form', async ({
  openApp,
  stack,
}) => {
  const page = await openApp();

  await openAddStand(page);
  await signInAsNewUser(page, stack, 'continued-action@wayside.test');

  await expect(page.getByRole('heading', { name: 'Add a stand' })).toBeVisible();
});

test('a new user keeps their session and name after a restart', async ({ openApp, stack }) => {
  const page = await openApp();
  await page.getByTestId('profile-tab').tap();
  await page.getByTestId('sign-in-button').tap();
  await signInAsNewUser(page, stack, 'new-user@wayside.test', 'Juniper');

  await page.reload();
  await page.getByTestId('profile-tab').tap();

  await expect(page.getByTestId('identity-card')).toContainText('Juniper');
});

test('a wrong sign-in code is refused', async ({ openApp, stack }) => {
  const email = 'wrong-code@wayside.test';
  const page = await openApp();
  await openAddStand(page);
  await page.getByTestId('email-input').fill(email);
  await page.getByTestId('send-code-button').tap();
  await page.getByTestId('code-input').waitFor();
  const wrongCode = stack.mailer.getLatestSignInCode(email) === '000000' ? '111111' : '000000';

  await page.getByTestId('code-input').fill(wrongCode);

  await expect(page.getByText('Code not valid.')).toBeVisible();
});

test('signing out revokes the session', async ({ api, openApp }) => {
  const user = await api.createUser();
  const page = await openApp({ user });

  await page.getByTestId('profile-tab').tap();
  await page.getByTestId('sign-out-button').tap();
  await confirmDialog(page, 'Sign out');

  await expect(page.getByTestId('sign-in-button')).toBeVisible();
  await expect.poll(async () => (await api.sendRequest('GET', '/me', { user })).status).toBe(401);
});

test('deleting the account removes it from the server and the device', async ({
  api,
  openApp,
  stack,
}) => {
  const user = await api.createUser();
  const page = await openApp({ user });

  await openFromProfile(page, 'Delete account');
  await page.getByTestId('delete-account-button').tap();
  await confirmDialog(page, 'Delete');

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  expect(
    await stack.database.privileged.queryRows('SELECT id FROM users WHERE id = $1', [user.id]),
  ).toEqual([]);
  await expect.poll(() => readStoredText(page)).not.toContain(user.id);
});
