import { normalizeSearchText } from '../../src';

describe('normalizeSearchText', () => {
  test.each([
    ['case', 'PEACHAM', 'peacham'],
    ['accents', 'Érablière', 'erabliere'],
    ['ligatures', 'Œufs', 'oeufs'],
    ['punctuation', 'St.-Jean, QC', 'st jean qc'],
    ['extra spaces', '  sweet \t corn ', 'sweet corn'],
  ])('normalizes %s', (_feature, text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });

  test.each(["'", '’', 'ʻ', '`', '´'])('removes the apostrophe %s', (apostrophe) => {
    expect(normalizeSearchText(`O${apostrophe}Brien`)).toBe('obrien');
  });

  test('keeps digits and letters of other scripts', () => {
    expect(normalizeSearchText('農場 12')).toBe('農場 12');
  });

  test('returns an empty string for only symbols', () => {
    expect(normalizeSearchText('%_ 🌽')).toBe('');
  });
});
