/** Keyed by ISO 3166-1 alpha-2 code. `names` are the forms that may end a search query. */
export const SUPPORTED_COUNTRIES = {
  US: { alpha3Code: 'USA', names: ['US', 'USA', 'United States', 'United States of America'] },
  CA: { alpha3Code: 'CAN', names: ['Canada'] },
};

export type CountryCode = keyof typeof SUPPORTED_COUNTRIES;

export function isSupportedCountry(countryCode: string | null): countryCode is CountryCode {
  return countryCode !== null && countryCode in SUPPORTED_COUNTRIES;
}
