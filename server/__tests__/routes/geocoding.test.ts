import { PEACHAM } from '../support/builders';
import { requestAsGuest, setUpTestServer } from '../support/testServer';

setUpTestServer();

describe('GET /geocode', () => {
  test('returns the matching town first', async () => {
    const response = await requestAsGuest().get('/geocode').query({ q: 'peacham vt' });

    expect(response.body.items[0].label).toBe('Peacham, VT');
  });

  test('ranks equal names by distance from lat and lng', async () => {
    const response = await requestAsGuest()
      .get('/geocode')
      .query({ q: 'Danville', ...PEACHAM });

    expect(response.body.items[0].label).toBe('Danville, VT');
  });

  test('returns 400 that names a missing q', async () => {
    const response = await requestAsGuest().get('/geocode').expect(400);

    expect(response.body.error.message).toBe('q is required');
  });

  test('returns 400 that names a limit above the maximum', async () => {
    const response = await requestAsGuest().get('/geocode?q=a&limit=999').expect(400);

    expect(response.body.error.message).toBe('limit must be between 1 and 200; received 999');
  });
});

describe('GET /reverse', () => {
  test('returns the nearest town', async () => {
    const response = await requestAsGuest().get('/reverse').query(PEACHAM);

    expect(response.body).toEqual({ address: 'Near Peacham, VT' });
  });

  test('returns 400 that names an out-of-range lat', async () => {
    const response = await requestAsGuest().get('/reverse?lat=91&lng=0').expect(400);

    expect(response.body.error.message).toBe('lat must be between -90 and 90; received 91');
  });
});
