/**
 * Reduces text to lowercase words separated by single spaces, without accents, apostrophes or
 * punctuation: "  O’Brien's Érablière " becomes "obriens erabliere".
 */
export function normalizeSearchText(text: string): string {
  return text
    .replace(/['‘’‛ʻʼ`´′]/g, '')
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/œ/g, 'oe')
    .replace(/æ/g, 'ae')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
