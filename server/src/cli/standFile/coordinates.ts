const HEMISPHERES = {
  lat: { positive: 'N', negative: 'S' },
  lng: { positive: 'E', negative: 'W' },
};

const DEGREES_PATTERN = /^([-+−–]?)\s*(\d+(?:[.,]\d+)?(?:E[-+]?\d+)?)\s*°?\s*([NSEW]?)$/;

/**
 * Reads decimal degrees such as "-72.1687", "-72,1687" or "72.1687° W", or returns null. No valid
 * value has a thousands separator, so a comma is always the decimal mark.
 */
export function parseDegrees(text: string, axis: 'lat' | 'lng'): number | null {
  // A spreadsheet's accounting format writes a negative number in parentheses.
  const signedText = text.toUpperCase().replace(/^\((.*)\)$/, '-$1');
  const [, sign, digits, hemisphere] = DEGREES_PATTERN.exec(signedText) ?? [];
  if (digits === undefined) {
    return null;
  }
  const degrees = Number(digits.replace(',', '.'));
  const direction = `${sign}${hemisphere}`;
  if (['', '+', HEMISPHERES[axis].positive].includes(direction)) {
    return degrees;
  }
  return ['-', '−', '–', HEMISPHERES[axis].negative].includes(direction) ? -degrees : null;
}
