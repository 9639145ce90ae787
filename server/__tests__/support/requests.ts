import { PEACHAM } from './builders';
import { createJpeg } from './images';
import { requestAs, requestAsGuest } from './testServer';

export function postStand(user, fields = {}) {
  return requestAs(user)
    .post('/stands')
    .send({ name: 'Miller’s Farm Stand', ...PEACHAM, categories: ['eggs'], ...fields });
}

export async function postPhoto(user, { file = undefined, ...fields }) {
  const fileContent = file ?? (await createJpeg());
  return requestAs(user).post('/photos').field(fields).attach('file', fileContent, 'photo.jpg');
}

export function getSortedStatuses(responses) {
  return responses.map((response) => response.status).sort();
}

export function postReport(reporter, fields) {
  return requestAs(reporter)
    .post('/reports')
    .send({ targetType: 'stand', reason: 'incorrect', ...fields });
}

/** Returns the body of `GET /stands/:id`, requested as a guest unless `user` is given. */
export async function fetchStand(stand, user = null) {
  const agent = user ? requestAs(user) : requestAsGuest();
  return (await agent.get(`/stands/${stand.id}`).expect(200)).body;
}

/** Returns one page of `GET /me/submissions`. */
export async function fetchSubmissions(user, query = {}) {
  return (await requestAs(user).get('/me/submissions').query(query).expect(200)).body;
}

export async function fetchIdsOfAllPages(agent, path, query) {
  const ids = [];
  let cursor;
  do {
    const { body } = await agent
      .get(path)
      .query({ ...query, cursor })
      .expect(200);
    ids.push(...body.items.map((item) => item.id));
    cursor = body.nextCursor;
  } while (cursor);
  return ids;
}
