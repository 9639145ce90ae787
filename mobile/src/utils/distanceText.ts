export type DistanceUnit = 'miles' | 'kilometers';

const SCALES = {
  miles: { symbol: 'mi', meters: 1609.344, shortSymbol: 'ft', shortMeters: 0.3048 },
  kilometers: { symbol: 'km', meters: 1000, shortSymbol: 'm', shortMeters: 1 },
};

const WHOLE_NUMBER_FORMAT = new Intl.NumberFormat(undefined, { maximumFractionDigits: 0 });
const ONE_DECIMAL_FORMAT = new Intl.NumberFormat(undefined, { maximumFractionDigits: 1 });

export function formatDistance(meters: number, unit: DistanceUnit): string {
  const scale = SCALES[unit];
  const distance = meters / scale.meters;
  if (distance < 0.1) {
    return `${WHOLE_NUMBER_FORMAT.format(meters / scale.shortMeters)} ${scale.shortSymbol}`;
  }
  const numberFormat = distance < 10 ? ONE_DECIMAL_FORMAT : WHOLE_NUMBER_FORMAT;
  return `${numberFormat.format(distance)} ${scale.symbol}`;
}
