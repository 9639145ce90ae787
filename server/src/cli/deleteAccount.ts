import { deleteAccount } from '../services/accountDeletion';
import { type Command, getOnlyPositional, parseEmail } from './command';

export const deleteAccountCommand: Command = {
  name: 'delete-account',
  parameters: '<email>',

  prepareOperation(args) {
    const email = parseEmail(getOnlyPositional(args, '<email>'));
    return async (database) => {
      if (!(await deleteAccount(database, email))) {
        throw new Error(`no user has the email ${email}`);
      }
      return `Deleted the account ${email}. The server deletes its photo files in the background.`;
    };
  },
};
