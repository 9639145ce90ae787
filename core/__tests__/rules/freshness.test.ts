import { getFreshness } from '../../src';

const NOW = new Date('2027-07-31T00:05');

function buildStand(updatedLocalTime, lastUpdateLocalTime = null) {
  return {
    updatedAt: new Date(updatedLocalTime).toISOString(),
    lastUpdateAt: lastUpdateLocalTime && new Date(lastUpdateLocalTime).toISOString(),
  };
}

describe('getFreshness', () => {
  test.each([
    ['2027-07-31T00:00', 'updated today'],
    ['2027-07-30T23:59', 'updated 1 day ago'],
    ['2027-07-01T00:00', 'updated 30 days ago'],
  ])('labels an edit at %s as "%s"', (localTime, label) => {
    expect(getFreshness(buildStand(localTime), NOW)).toEqual({ label, isStale: false });
  });

  test('is stale after 30 calendar days', () => {
    expect(getFreshness(buildStand('2027-06-30T23:59'), NOW)).toEqual({
      label: 'may be out of date',
      isStale: true,
    });
  });

  test.each([
    ['updatedAt', buildStand('2027-07-29T12:00', '2027-01-01T12:00')],
    ['lastUpdateAt', buildStand('2027-01-01T12:00', '2027-07-29T12:00')],
  ])('counts from %s when it is the later time', (_field, stand) => {
    expect(getFreshness(stand, NOW).label).toBe('updated 2 days ago');
  });

  test('treats a time after the device’s clock as today', () => {
    expect(getFreshness(buildStand('2027-08-02T12:00'), NOW).label).toBe('updated today');
  });
});
