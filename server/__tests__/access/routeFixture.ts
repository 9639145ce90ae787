import { randomUUID } from 'node:crypto';
import {
  addOwner,
  createHiddenStand,
  createMergedStand,
  createOwnedStand,
  createTestClaim,
  createTestGoodsItem,
  createTestModerator,
  createTestPhoto,
  createTestStand,
  createTestUpdate,
  createTestUser,
  insertRow,
} from '../support/builders';
import { formatUtcDate } from '../support/dates';
import { createJpeg } from '../support/images';
import { createOpenReport, HELD } from '../support/moderation';

/** Values that no other row of the fixture has. */
export const STAND_FIELDS = {
  name: 'Quillfeather Orchard',
  address: '77 Thistledown Lane',
  lat: 44.331177,
  lng: -72.171177,
};

const jpegPromise = createJpeg();

/** The suspended user is an owner and a moderator, so only the suspension can refuse a request. */
async function createUsersByRole(stand, owner) {
  const suspended = await createTestUser({
    role: 'moderator',
    suspendedAt: new Date(),
    suspensionReason: 'Spam.',
  });
  await addOwner(stand, suspended);
  return {
    guest: null,
    visitor: await createTestUser(),
    otherOwner: (await createOwnedStand()).owner,
    owner,
    moderator: await createTestModerator(),
    suspended,
  };
}

/** Creates a row for each path parameter in the route table. `user` has `role`; null for a guest. */
export async function createRouteFixture(role) {
  const { stand, owner } = await createOwnedStand(STAND_FIELDS);
  const users = await createUsersByRole(stand, owner);
  const user = users[role];
  const otherUser = await createTestUser();
  return {
    user,
    otherUser,
    owner,
    suspendedUser: users.suspended,
    stand,
    otherStand: await createTestStand(),
    hiddenStand: await createHiddenStand(),
    mergedStand: await createMergedStand(stand),
    item: await createTestGoodsItem(stand),
    photo: await createTestPhoto(stand, owner),
    otherPhoto: await createTestPhoto(stand, otherUser),
    update: await createTestUpdate(stand, owner),
    block: await insertRow('blocks', {
      id: randomUUID(),
      userId: (user ?? owner).id,
      blockedUserId: otherUser.id,
    }),
    queueItems: {
      stands: await createTestStand(HELD),
      photos: await createTestPhoto(stand, owner, HELD),
      updates: await createTestUpdate(stand, owner, HELD),
      claims: await createTestClaim(stand, otherUser),
      reports: await createOpenReport(stand),
    },
    date: formatUtcDate(),
    jpeg: await jpegPromise,
  };
}
