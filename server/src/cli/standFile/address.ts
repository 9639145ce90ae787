import { normalizeSearchText } from '@wayside/core';

interface AddressParts {
  /** A street, or a whole address. */
  address: string;
  city: string;
  state: string;
  zip: string;
}

/** A spreadsheet reads a ZIP code as a number and saves 05862 as 5862 or 5862.0. */
function restoreZipCode(zip: string): string {
  const [, code, extension] = /^(\d{3,5})(?:-?(\d{4}))?(?:\.0+)?$/.exec(zip) ?? [];
  if (code === undefined) {
    return zip.toUpperCase();
  }
  return [code.padStart(5, '0'), extension].filter(Boolean).join('-');
}

function containsWords(text: string, words: string): boolean {
  return ` ${normalizeSearchText(text)} `.includes(` ${normalizeSearchText(words)} `);
}

/** Returns an address such as "12 Mill Road, Peacham, VT 05862", without blank or repeated parts. */
export function formatAddress({ address, city, state, zip }: AddressParts): string {
  const zipCode = restoreZipCode(zip);
  // The city alone is not evidence of a whole address: "12 Peacham Road" is only a street.
  const isWholeAddress = city && state && containsWords(address, `${city} ${state}`);
  if (isWholeAddress) {
    return containsWords(address, zipCode) ? address : `${address} ${zipCode}`.trim();
  }
  const region = `${state.length === 2 ? state.toUpperCase() : state} ${zipCode}`.trim();
  return [address, city, region]
    .map((part) => part.replace(/,$/, ''))
    .filter(Boolean)
    .join(', ');
}
