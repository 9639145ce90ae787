import type { UserRole } from '@wayside/core';
import type { Queryable } from '../../server/src/db/queryable';
import { getPastDate } from './context';
import { insertRow } from './insertRow';
import { TEST_LOGINS } from './testLogins';

const FIRST_NAMES = [
  'Ada',
  'Ben',
  'Carmen',
  'Dev',
  'Elise',
  'Frank',
  'Greta',
  'Hugo',
  'Iris',
  'Jo',
];
const MEMBER_NAMES = ['B.', 'L.', 'M.', 'T.'].flatMap((initial) =>
  FIRST_NAMES.map((firstName) => `${firstName} ${initial}`),
);

export interface SeedUserIds {
  visitor: string;
  owner: string;
  moderator: string;
  /** The other users: owners, followers and reporters. */
  members: string[];
}

async function insertUser(
  db: Queryable,
  email: string,
  displayName: string,
  role: UserRole = 'visitor',
): Promise<string> {
  const user = await insertRow(db, 'users', {
    email,
    display_name: displayName,
    role,
    created_at: getPastDate({ days: 400 }),
  });
  return user.id;
}

export async function insertUsers(db: Queryable): Promise<SeedUserIds> {
  const members: string[] = [];
  for (const [index, name] of MEMBER_NAMES.entries()) {
    members.push(await insertUser(db, `member${index + 1}@wayside.test`, name));
  }
  return {
    visitor: await insertUser(db, TEST_LOGINS.visitor, 'Nora Whitcomb'),
    owner: await insertUser(db, TEST_LOGINS.owner, 'Sam Thayer'),
    moderator: await insertUser(db, TEST_LOGINS.moderator, 'Morgan Reyes', 'moderator'),
    members,
  };
}
