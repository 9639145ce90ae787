import { deleteAccountCommand } from '../../src/cli/deleteAccount';
import { createTestUser } from '../support/builders';
import { queryRows, runCommand, setUpTestServer } from '../support/testServer';

setUpTestServer();

describe('delete-account', () => {
  test('deletes only the account with the email, ignoring case', async () => {
    await createTestUser({ email: 'robin@wayside.test' });
    const otherUser = await createTestUser();

    await runCommand(deleteAccountCommand, ['Robin@Wayside.test']);

    expect(await queryRows('SELECT id FROM users')).toEqual([{ id: otherUser.id }]);
  });

  test.each([
    [['nobody@wayside.test'], 'no user has the email nobody@wayside.test'],
    [['%'], '<email> must be an email address'],
    [[], 'expected one <email> argument'],
  ])('rejects the arguments %j', async (args, expectedMessage) => {
    await expect(runCommand(deleteAccountCommand, args)).rejects.toThrow(expectedMessage);
  });
});
