import { grantModeratorRole } from '../db/users';
import { type Command, getOnlyPositional, parseEmail } from './command';

export const grantModeratorCommand: Command = {
  name: 'grant-moderator',
  parameters: '<email>',

  prepareOperation(args) {
    const email = parseEmail(getOnlyPositional(args, '<email>'));
    return async (database) => {
      // Creating the account would give the role to whoever owns a mistyped address.
      if (!(await grantModeratorRole(database.privileged, email))) {
        throw new Error(`no user has the email ${email}; sign in to the app with it first`);
      }
      return `${email} is now a moderator.`;
    };
  },
};
