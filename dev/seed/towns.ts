import type { Coordinates } from '@wayside/core';

/** Approximate village centers in and next to Caledonia County, Vermont. */
export const TOWNS = {
  Barnet: { lat: 44.297, lng: -72.0493 },
  Cabot: { lat: 44.4014, lng: -72.3123 },
  Concord: { lat: 44.4281, lng: -71.889 },
  Danville: { lat: 44.4112, lng: -72.1395 },
  'East Burke': { lat: 44.5884, lng: -71.9459 },
  'East Hardwick': { lat: 44.5214, lng: -72.3079 },
  Groton: { lat: 44.2106, lng: -72.1954 },
  Hardwick: { lat: 44.5048, lng: -72.3682 },
  Lyndonville: { lat: 44.5337, lng: -72.0032 },
  Marshfield: { lat: 44.3509, lng: -72.3523 },
  'McIndoe Falls': { lat: 44.262, lng: -72.0623 },
  'North Danville': { lat: 44.4587, lng: -72.0948 },
  Passumpsic: { lat: 44.3784, lng: -72.027 },
  Peacham: { lat: 44.3292, lng: -72.1701 },
  Ryegate: { lat: 44.2087, lng: -72.1037 },
  Sheffield: { lat: 44.6009, lng: -72.1145 },
  'St. Johnsbury': { lat: 44.4192, lng: -72.0151 },
  Walden: { lat: 44.4506, lng: -72.2223 },
  Waterford: { lat: 44.3548, lng: -71.9076 },
  'West Barnet': { lat: 44.3112, lng: -72.1373 },
  Wheelock: { lat: 44.5878, lng: -72.0851 },
} satisfies Record<string, Coordinates>;

export type TownName = keyof typeof TOWNS;
