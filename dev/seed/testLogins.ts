/** Accounts of the seed data. Each signs in with the code that `FakeMailer` shows. */
export const TEST_LOGINS = {
  visitor: 'visitor@wayside.test',
  owner: 'owner@wayside.test',
  moderator: 'moderator@wayside.test',
};
