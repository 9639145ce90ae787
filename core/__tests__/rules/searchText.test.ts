import { normalizeSearchText } from '../../src';

describe('normalizeSearchText', () => {
  it.each([
    ['case', 'PEACHAM', 'peacham'],
    ['accents', 'Érablière', 'erabliere'],
    ['ligatures', 'Œufs', 'oeufs'],
    ['punctuation', 'St.-Jean, QC', 'st jean qc'],
    ['extra spaces', '  sweet \t corn ', 'sweet corn'],
  ])('normalizes %s', (_feature, text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });

  it.each(["'", '’', 'ʻ', '`', '´'])('removes the apostrophe %s', (apostrophe) => {
    expect(normalizeSearchText(`O${apostrophe}Brien`)).toBe('obrien');
  });

  it('keeps digits and letters of other scripts', () => {
    expect(normalizeSearchText('農場 12')).toBe('農場 12');
  });

  it('returns an empty string for only symbols', () => {
    expect(normalizeSearchText('%_ 🌽')).toBe('');
  });
});
