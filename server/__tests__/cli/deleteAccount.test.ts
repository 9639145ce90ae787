import { deleteAccountCommand } from '../../src/cli/deleteAccount';
import { createTestUser } from '../support/builders';
import { dependencies, queryRows, setUpTestServer } from '../support/testServer';

setUpTestServer();

async function runDeleteAccount(args) {
  return deleteAccountCommand.prepareOperation(args)(dependencies.database);
}

describe('delete-account', () => {
  test('deletes only the account with the email, ignoring case', async () => {
    await createTestUser({ email: 'robin@wayside.test' });
    const otherUser = await createTestUser();

    await runDeleteAccount(['Robin@Wayside.test']);

    expect(await queryRows('SELECT id FROM users')).toEqual([{ id: otherUser.id }]);
  });

  test.each([
    [['nobody@wayside.test'], 'no user has the email nobody@wayside.test'],
    [['%'], '<email> must be an email address'],
    [[], 'expected one <email> argument'],
  ])('rejects the arguments %j', async (args, expectedMessage) => {
    await expect(runDeleteAccount(args)).rejects.toThrow(expectedMessage);
  });
});
