import { describePayment } from '../../src/utils/paymentText';
import { describeIntervals, describeSeason } from '../../src/utils/standDetail/scheduleText';

test('describes a missing weekday as closed', () => {
  expect(describeIntervals(undefined)).toBe('Closed');
});

test('describes 00:00 to 24:00 as 24 hours', () => {
  expect(describeIntervals([{ open: '00:00', close: '24:00' }])).toBe('24 hours');
});

test('puts each interval of split hours on its own line', () => {
  const text = describeIntervals([
    { open: '08:30', close: '11:00' },
    { open: '14:00', close: '18:00' },
  ]);

  expect(text).toMatch(/^8:30\sAM – 11\sAM\n2\sPM – 6\sPM$/);
});

test('describes a season without its year', () => {
  const season = { seasonStart: '2026-11-01', seasonEnd: '2027-03-31' };

  expect(describeSeason(season)).toBe('November 1 to March 31');
});

test('returns null for a year-round season', () => {
  expect(describeSeason({ seasonStart: null, seasonEnd: null })).toBeNull();
});

test('lists payment methods in a fixed order', () => {
  expect(describePayment(['honor_box', 'app', 'cash'])).toBe('Cash, payment app, honor box');
});

test('says when no payment method is listed', () => {
  expect(describePayment([])).toBe('Payment methods not listed');
});
