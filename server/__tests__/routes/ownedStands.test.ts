import { subDays } from 'date-fns';
import {
  addOwner,
  createFollower,
  createMergedStand,
  createOwnedStand,
  createTestGoodsItem,
} from '../support/builders';
import { getAgeHours, TWO_DAY_DELAY_HEADERS } from '../support/dates';
import { applyDecision, createOpenReport } from '../support/moderation';
import { readRow } from '../support/storedData';
import { requestAs, setUpTestServer } from '../support/testServer';

setUpTestServer();

describe('GET /me/stands', () => {
  async function fetchOwnedStands(owner) {
    return (await requestAs(owner).get('/me/stands').expect(200)).body.items;
  }

  test('returns only the stands that the caller owns', async () => {
    const { stand, owner } = await createOwnedStand();
    await createOwnedStand();

    expect(await fetchOwnedStands(owner)).toMatchObject([{ id: stand.id, isOwner: true }]);
  });

  test('omits a hidden stand', async () => {
    const { stand, owner } = await createOwnedStand();
    await applyDecision(`stands/${stand.id}/hide`);

    expect(await fetchOwnedStands(owner)).toEqual([]);
  });

  test('counts followers', async () => {
    const { stand, owner } = await createOwnedStand();
    await createFollower(stand);

    expect(await fetchOwnedStands(owner)).toMatchObject([{ followerCount: 1 }]);
  });

  test('continues from a cursor', async () => {
    const { owner } = await createOwnedStand();
    const { stand: laterStand } = await createOwnedStand();
    await addOwner(laterStand, owner);
    const { nextCursor } = (await requestAs(owner).get('/me/stands?limit=1')).body;

    const response = await requestAs(owner).get(`/me/stands?limit=1&cursor=${nextCursor}`);

    expect(response.body).toMatchObject({ items: [{ id: laterStand.id }], nextCursor: null });
  });

  test('returns the note of an approved incorrect report without its reporter', async () => {
    const { stand, owner } = await createOwnedStand();
    const report = await createOpenReport(stand, { note: 'Closed on Mondays.' });
    await applyDecision(`reports/${report.id}/approve`);

    const [{ correctionNotes }] = await fetchOwnedStands(owner);

    expect(correctionNotes).toEqual([
      { id: report.id, note: 'Closed on Mondays.', createdAt: expect.any(String) },
    ]);
  });

  test.each([
    ['is open', {}],
    ['was dismissed', { status: 'dismissed', decidedAt: new Date() }],
    ['was closed without a decision', { status: 'resolved' }],
    ['was approved 31 days ago', { status: 'resolved', decidedAt: subDays(new Date(), 31) }],
    ['has another reason', { status: 'resolved', decidedAt: new Date(), reason: 'unsafe' }],
  ])('omits the note of a report that %s', async (_, fields) => {
    const { stand, owner } = await createOwnedStand();
    await createOpenReport(stand, { note: 'Closed on Mondays.', ...fields });

    expect(await fetchOwnedStands(owner)).toMatchObject([{ correctionNotes: [] }]);
  });
});

describe('PATCH /stands/:id', () => {
  async function patchNewStand(fields, patch, headers = {}) {
    const { stand, owner } = await createOwnedStand(fields);
    return requestAs(owner).patch(`/stands/${stand.id}`).set(headers).send(patch);
  }

  test('applies every editable field', async () => {
    const patch = {
      address: '4 Orchard Lane',
      categories: ['honey', 'other'],
      otherGoods: 'Soap',
      hours: { 6: [{ open: '08:00', close: '12:00' }] },
      seasonStart: '2027-05-01',
      seasonEnd: '2027-10-31',
      payment: ['cash', 'honor_box'],
      selfServe: true,
      parkingNote: 'Gravel pull-off',
      accessNote: 'One step up',
    };

    const response = await patchNewStand({}, patch);

    expect(response.body).toMatchObject(patch);
  });

  test('keeps an omitted field', async () => {
    const response = await patchNewStand({ parkingNote: 'Gravel pull-off' }, { selfServe: true });

    expect(response.body.parkingNote).toBe('Gravel pull-off');
  });

  test('clears a field that is null', async () => {
    const response = await patchNewStand(
      { parkingNote: 'Gravel pull-off', hours: {} },
      { parkingNote: null, hours: null, address: null },
    );

    expect(response.body).toMatchObject({ parkingNote: null, hours: null, address: '' });
  });

  test('stores the ranges that the open-now filter reads', async () => {
    const hours = { 0: [{ open: '01:00', close: '02:00' }] };

    const response = await patchNewStand(
      {},
      { hours, seasonStart: '2027-01-01', seasonEnd: '2027-01-10' },
    );

    expect(await readRow('stands', response.body.id)).toMatchObject({
      open_minutes: '{[60,120)}',
      season_days: '{[0,10)}',
    });
  });

  test.each([
    { status: 'approved' },
    { name: 'Renamed' },
    { categories: [] },
    { seasonStart: '2027-05-01' },
  ])('returns 400 for %j', async (patch) => {
    const response = await patchNewStand({}, patch);

    expect(response.status).toBe(400);
  });

  test('refuses a severe word', async () => {
    const response = await patchNewStand({}, { accessNote: 'Fuck off' });

    expect(response.body.error.code).toBe('inappropriate_text');
  });

  test('dates a delayed edit to when the owner made it', async () => {
    const updatedAt = subDays(new Date(), 10);

    const response = await patchNewStand({ updatedAt }, { selfServe: true }, TWO_DAY_DELAY_HEADERS);

    expect(getAgeHours(response.body.updatedAt)).toBe(48);
  });

  test('does not move updatedAt backwards', async () => {
    const updatedAt = subDays(new Date(), 1);

    const response = await patchNewStand({ updatedAt }, { selfServe: true }, TWO_DAY_DELAY_HEADERS);

    expect(response.body.updatedAt).toBe(updatedAt.toISOString());
  });

  test('edits the target of a merged stand', async () => {
    const { stand, owner } = await createOwnedStand();
    const mergedStand = await createMergedStand(stand);

    const response = await requestAs(owner)
      .patch(`/stands/${mergedStand.id}`)
      .send({ selfServe: true });

    expect(response.body).toMatchObject({ id: stand.id, selfServe: true });
  });

  test('keeps each of several simultaneous edits to different fields', async () => {
    const { stand, owner } = await createOwnedStand();
    const patches = [{ selfServe: true }, { parkingNote: 'Gravel' }, { payment: ['card'] }];

    await Promise.all(
      patches.map((patch) => requestAs(owner).patch(`/stands/${stand.id}`).send(patch)),
    );

    expect(await readRow('stands', stand.id)).toMatchObject({
      self_serve: true,
      parking_note: 'Gravel',
      payment: ['card'],
    });
  });
});

describe('POST /stands/:id/confirm', () => {
  async function confirmStandOfAge(ageDays, headers = {}) {
    const updatedAt = subDays(new Date(), ageDays);
    const { stand, owner } = await createOwnedStand({ updatedAt });
    await createTestGoodsItem(stand, { inStock: false, updatedAt, stockUpdatedAt: updatedAt });
    return (await requestAs(owner).post(`/stands/${stand.id}/confirm`).set(headers)).body;
  }

  test('refreshes the stand', async () => {
    const stand = await confirmStandOfAge(10);

    expect(getAgeHours(stand.updatedAt)).toBe(0);
  });

  test('refreshes the stock flags', async () => {
    const stand = await confirmStandOfAge(10);

    expect(getAgeHours(stand.goods[0].stockUpdatedAt)).toBe(0);
  });

  test('keeps the values of the stock flags', async () => {
    const stand = await confirmStandOfAge(10);

    expect(stand.goods[0].inStock).toBe(false);
  });

  test('dates a delayed confirmation to when the owner made it', async () => {
    const stand = await confirmStandOfAge(10, TWO_DAY_DELAY_HEADERS);

    expect(getAgeHours(stand.goods[0].stockUpdatedAt)).toBe(48);
  });

  test('does not move stockUpdatedAt backwards', async () => {
    const stand = await confirmStandOfAge(0, TWO_DAY_DELAY_HEADERS);

    expect(getAgeHours(stand.goods[0].stockUpdatedAt)).toBe(0);
  });
});
