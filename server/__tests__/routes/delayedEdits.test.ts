import { createFollower, createOwnedStand, createTestGoodsItem } from '../support/builders';
import { TWO_DAY_DELAY_HEADERS } from '../support/dates';
import { dependencies, requestAs, runJobs, setUpTestServer } from '../support/testServer';

setUpTestServer();

let stand;
let owner;

beforeEach(async () => {
  ({ stand, owner } = await createOwnedStand());
});

function sendPatch(subpath, body, headers = {}) {
  return requestAs(owner).patch(`/stands/${stand.id}${subpath}`).set(headers).send(body);
}

test('a delayed edit does not override a newer value of its field', async () => {
  await sendPatch('', { accessNote: 'Gate open' });

  const response = await sendPatch('', { accessNote: 'Gate locked' }, TWO_DAY_DELAY_HEADERS);

  expect(response.body.accessNote).toBe('Gate open');
});

test('a delayed edit applies when only another field has a newer value', async () => {
  await sendPatch('', { accessNote: 'Gate open' });

  const response = await sendPatch('', { parkingNote: 'By the barn' }, TWO_DAY_DELAY_HEADERS);

  expect(response.body.parkingNote).toBe('By the barn');
});

test('a delayed edit does not override a newer note of a goods item', async () => {
  const itemPath = `/goods/${(await createTestGoodsItem(stand)).id}`;
  await sendPatch(itemPath, { inStock: true, note: '$5 a dozen' });

  const response = await sendPatch(
    itemPath,
    { inStock: false, note: 'Sold out' },
    TWO_DAY_DELAY_HEADERS,
  );

  expect(response.body).toMatchObject({ inStock: true, note: '$5 a dozen' });
});

test('the notification of a delayed update states its age', async () => {
  await createFollower(stand);

  await requestAs(owner)
    .post(`/stands/${stand.id}/updates`)
    .set(TWO_DAY_DELAY_HEADERS)
    .send({ text: 'Sold out' });
  await runJobs();

  const [[, payload]] = dependencies.pushService.send.mock.calls;
  expect(payload.title).toBe('News from Birch Hollow Farm, written 2 days ago');
});
