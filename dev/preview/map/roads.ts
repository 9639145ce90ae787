import type { MultiLineString } from 'geojson';
import { type TownName, TOWNS } from '../../seed/towns';

const ROUTES: TownName[][] = [
  ['Marshfield', 'Danville', 'St. Johnsbury', 'Concord'],
  [
    'Ryegate',
    'McIndoe Falls',
    'Barnet',
    'Passumpsic',
    'St. Johnsbury',
    'Lyndonville',
    'East Burke',
  ],
  ['Danville', 'Walden', 'Hardwick', 'East Hardwick', 'Wheelock'],
  ['Groton', 'Peacham', 'Danville', 'North Danville', 'St. Johnsbury', 'Waterford'],
  ['Peacham', 'West Barnet', 'Barnet'],
  ['Ryegate', 'Groton', 'Marshfield', 'Cabot', 'Walden'],
  ['Lyndonville', 'Wheelock', 'Sheffield'],
  ['Cabot', 'Peacham'],
];

/** Schematic roads: straight lines between the towns of the seed data. */
export const ROADS: MultiLineString = {
  type: 'MultiLineString',
  coordinates: ROUTES.map((route) => route.map((name) => [TOWNS[name].lng, TOWNS[name].lat])),
};
