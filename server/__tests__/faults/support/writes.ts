import { randomUUID } from 'node:crypto';
import {
  createFollower,
  createOwnedStand,
  createTestStand,
  createTestUser,
  PEACHAM,
} from '../../support/builders';
import { createJpeg } from '../../support/images';

// Each `sendRequest` sends the same id every time, as the app's write queue does on a retry.

export async function prepareStandSubmission({ user = undefined, ...fields } = {}) {
  const submitter = user ?? (await createTestUser());
  const id = randomUUID();
  const body = { id, name: 'Miller’s Farm Stand', ...PEACHAM, categories: ['eggs'], ...fields };
  return {
    id,
    sendRequest: async (server) => server.requestAs(submitter).post('/stands').send(body),
  };
}

export async function preparePhotoUpload({ user = undefined, file = undefined } = {}) {
  const uploader = user ?? (await createTestUser());
  const fileContent = file ?? (await createJpeg({ hasGps: true }));
  const fields = { id: randomUUID(), standId: (await createTestStand()).id };
  return {
    id: fields.id,
    sendRequest: async (server) =>
      server.requestAs(uploader).post('/photos').field(fields).attach('file', fileContent, 'a.jpg'),
    fetchImage: async (server) => server.requestAs(uploader).get(`/photos/${fields.id}/image`),
  };
}

/** Prepares an owner's update of a stand whose followers have notifications on. */
export async function prepareStandUpdate({ followerCount = 1 } = {}) {
  const { stand, owner } = await createOwnedStand();
  const followerEmails = [];
  while (followerEmails.length < followerCount) {
    followerEmails.push((await createFollower(stand)).email);
  }
  const body = { id: randomUUID(), text: 'Sweet corn is in.' };
  return {
    followerEmails,
    sendRequest: async (server) =>
      server.requestAs(owner).post(`/stands/${stand.id}/updates`).send(body),
  };
}
