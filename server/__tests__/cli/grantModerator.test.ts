import { grantModeratorCommand } from '../../src/cli/grantModerator';
import { createTestUser } from '../support/builders';
import { requestAs, runCommand, setUpTestServer } from '../support/testServer';

setUpTestServer();

describe('grant-moderator', () => {
  test('gives the role to a signed-in user, whatever the case of the email', async () => {
    const user = await createTestUser();

    await runCommand(grantModeratorCommand, [user.email.toUpperCase()]);

    expect((await requestAs(user).get('/me')).body.role).toBe('moderator');
  });

  test('refuses an email that has no account', async () => {
    await expect(runCommand(grantModeratorCommand, ['nobody@wayside.test'])).rejects.toThrow(
      'no user has the email nobody@wayside.test',
    );
  });
});
