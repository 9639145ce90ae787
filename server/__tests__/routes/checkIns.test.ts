import { randomUUID } from 'node:crypto';
import { QUEUE_DELAY_HEADER } from '@wayside/core';
import { addHours, differenceInMinutes, subDays } from 'date-fns';
import {
  createHiddenStand,
  createMergedStand,
  createTestCheckIn,
  createTestStand,
  createTestUser,
} from '../support/builders';
import { formatUtcDate } from '../support/dates';
import { fetchStand } from '../support/requests';
import { queryRows, requestAs, setUpTestServer } from '../support/testServer';

setUpTestServer();

const PAST_DATE = formatUtcDate(-4);
const OPEN = { isOpen: true, categories: ['eggs'] };
const CLOSED = { isOpen: false, categories: [] };

let user;
let stand;

beforeEach(async () => {
  user = await createTestUser();
  stand = await createTestStand();
});

/** Returns the time `hours` after the start of `PAST_DATE` at the default stand, in Vermont. */
function getStandTime(hours) {
  return addHours(new Date(`${PAST_DATE}T00:00-05:00`), hours);
}

function postCheckIn(body, { standId = stand.id, effectiveAt = new Date() } = {}) {
  return requestAs(user)
    .post(`/stands/${standId}/check-ins`)
    .set(QUEUE_DELAY_HEADER, String((Date.now() - effectiveAt.getTime()) / 1000))
    .send(body);
}

describe('POST /stands/:id/check-ins', () => {
  test('returns the check-in with its id', async () => {
    const id = randomUUID();

    const response = await postCheckIn({ id, ...OPEN }).expect(201);

    expect(response.body).toEqual({ id, ...OPEN, createdAt: expect.any(String) });
  });

  test('publishes the check-in without its id or author', async () => {
    const { createdAt } = (await postCheckIn(OPEN)).body;

    const { recentCheckIns, latestCheckIn } = await fetchStand(stand);

    expect(recentCheckIns).toEqual([{ ...OPEN, createdAt }]);
    expect(latestCheckIn).toEqual({ ...OPEN, createdAt });
  });

  test('dates a queued check-in at the time of the visit', async () => {
    const effectiveAt = getStandTime(9);

    const response = await postCheckIn(OPEN, { effectiveAt });

    expect(differenceInMinutes(response.body.createdAt, effectiveAt)).toBe(0);
  });

  test('accepts a check-in that waited 15 days without publishing it', async () => {
    await postCheckIn(OPEN, { effectiveAt: subDays(new Date(), 15) }).expect(201);

    expect((await fetchStand(stand)).recentCheckIns).toEqual([]);
  });

  test('drops the categories of a closed check-in', async () => {
    const response = await postCheckIn({ isOpen: false, categories: ['eggs'] });

    expect(response.body).toMatchObject(CLOSED);
  });

  test("leaves the stand's freshness unchanged", async () => {
    const { updatedAt, lastUpdateAt } = await fetchStand(stand);

    await postCheckIn(OPEN).expect(201);

    expect(await fetchStand(stand)).toMatchObject({ updatedAt, lastUpdateAt });
  });

  test('returns 200 for the replay of a check-in that has been replaced', async () => {
    const { body: checkIn } = await postCheckIn(OPEN, { effectiveAt: getStandTime(9) });
    await postCheckIn(CLOSED, { effectiveAt: getStandTime(10) });

    await postCheckIn({ id: checkIn.id, ...OPEN }).expect(200, checkIn);
  });

  test('adds a check-in at a merged stand to the target stand', async () => {
    await postCheckIn(OPEN, { standId: (await createMergedStand(stand)).id });

    expect((await fetchStand(stand)).recentCheckIns).toMatchObject([OPEN]);
  });

  test('returns 404 for a hidden stand', async () => {
    await postCheckIn(OPEN, { standId: (await createHiddenStand()).id }).expect(404);
  });

  test('returns 400 for an unknown category', async () => {
    await postCheckIn({ isOpen: true, categories: ['tractors'] }).expect(400);
  });
});

describe('one check-in per user, stand and day', () => {
  test("replaces the morning's check-in with the evening's, across midnight UTC", async () => {
    await postCheckIn(OPEN, { effectiveAt: getStandTime(8) });
    await postCheckIn(CLOSED, { effectiveAt: getStandTime(21) });

    expect((await fetchStand(stand)).recentCheckIns).toMatchObject([CLOSED]);
  });

  test('keeps the later check-in when the earlier one arrives last', async () => {
    await postCheckIn(CLOSED, { effectiveAt: getStandTime(17) });
    await postCheckIn(OPEN, { effectiveAt: getStandTime(8) }).expect(201);

    expect(await fetchStand(stand)).toMatchObject({
      recentCheckIns: [CLOSED],
      latestCheckIn: CLOSED,
    });
  });

  test('counts an evening and the next morning, which share a UTC date', async () => {
    await postCheckIn(CLOSED, { effectiveAt: getStandTime(21) });
    await postCheckIn(OPEN, { effectiveAt: getStandTime(24 + 7) });

    expect((await fetchStand(stand)).recentCheckIns).toMatchObject([OPEN, CLOSED]);
  });

  test('counts each user', async () => {
    await createTestCheckIn(stand, await createTestUser());
    await postCheckIn(OPEN);

    expect((await fetchStand(stand)).recentCheckIns).toHaveLength(2);
  });

  test('counts one of several concurrent check-ins', async () => {
    const options = { effectiveAt: getStandTime(9) };

    await Promise.all(Array.from({ length: 5 }, () => postCheckIn(OPEN, options).expect(201)));

    expect((await fetchStand(stand)).recentCheckIns).toHaveLength(1);
  });

  test("counts the later one after a merge moves a duplicate's check-ins", async () => {
    const duplicate = await createTestStand();
    await createTestCheckIn(stand, user, { ...OPEN, effectiveAt: getStandTime(9) });
    await createTestCheckIn(duplicate, user, { ...CLOSED, effectiveAt: getStandTime(10) });

    await queryRows('UPDATE check_ins SET stand_id = $1', [stand.id]);

    expect(await fetchStand(stand)).toMatchObject({
      recentCheckIns: [CLOSED],
      latestCheckIn: CLOSED,
    });
  });
});
