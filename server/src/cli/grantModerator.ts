import { emailSchema } from '@wayside/core';
import * as v from 'valibot';
import { grantModeratorRole } from '../db/users';
import { type Command, getOnlyPositional } from './command';

function parseEmail(text: string): string {
  const result = v.safeParse(emailSchema, text);
  if (!result.success) {
    throw new Error(`<email> must be an email address; received "${text}"`);
  }
  return result.output;
}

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
