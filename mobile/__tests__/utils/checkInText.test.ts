import { describeCheckIn, isRecentCheckIn } from '../../src/utils/checkInText';

const NOW = new Date('2027-06-15T10:30');

test.each([
  ['A visitor saw eggs 2 hours ago', true, ['eggs']],
  ['A visitor saw baked goods and other goods 2 hours ago', true, ['baked_goods', 'other']],
  ['A visitor found it open 2 hours ago', true, []],
  ['A visitor found it closed 2 hours ago', false, []],
])('says "%s" when isOpen is %s and categories is %j', (expected, isOpen, categories) => {
  expect(describeCheckIn({ isOpen, categories, createdAt: '2027-06-15T08:30' }, NOW)).toBe(
    expected,
  );
});

test('treats a check-in as recent until it is 14 days old', () => {
  expect(isRecentCheckIn({ createdAt: '2027-06-01T10:31' }, NOW)).toBe(true);
  expect(isRecentCheckIn({ createdAt: '2027-06-01T10:30' }, NOW)).toBe(false);
});
