import { formatCount, joinWords } from '../../src/utils/countText';

test.each([
  [0, '0 stops'],
  [1, '1 stop'],
  [2, '2 stops'],
])('formats a count of %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'stop')).toBe(expected);
});

test('uses an irregular plural', () => {
  expect(formatCount(3, 'person', 'people')).toBe('3 people');
});

test.each([
  [[], ''],
  [['eggs'], 'eggs'],
  [['eggs', 'honey'], 'eggs and honey'],
  [['eggs', 'honey', 'maple'], 'eggs, honey and maple'],
])('joins %j as "%s"', (words, expected) => {
  expect(joinWords(words)).toBe(expected);
});
