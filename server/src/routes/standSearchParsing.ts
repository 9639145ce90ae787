import {
  type Bounds,
  categorySchema,
  type Coordinates,
  createEnumSchema,
  createLineSchema,
  createRangeSchema,
  dateSchema,
  getBoundsCenter,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  MAX_SEARCH_LENGTH,
  parseLocalTime,
  WORLD_BOUNDS,
} from '@wayside/core';
import * as v from 'valibot';
import type { DistanceCursor } from '../db/nearestStands';
import type { PageRequest } from '../db/pagination';
import { ApiError } from '../errors';
import type { StandSearch } from '../services/standSearch';
import { createNumericTextSchema, createPageSchema, parseInput } from './requestParsing';

// Unit vectors are at most 2 apart, plus rounding error.
const MAX_CURSOR_DISTANCE = 2.1;
const BBOX_MESSAGE = 'must be west,south,east,north';
const LOCAL_TIME_MESSAGE = 'must be a date and time in YYYY-MM-DDTHH:MM format';

const latitudeTextSchema = createNumericTextSchema(latitudeSchema);
const longitudeTextSchema = createNumericTextSchema(longitudeSchema);

const boundsSchema = v.pipe(
  v.string(BBOX_MESSAGE),
  v.regex(/^[^,]*(,[^,]*){3}$/, BBOX_MESSAGE),
  v.transform((text) => text.split(',')),
  v.tuple([longitudeTextSchema, latitudeTextSchema, longitudeTextSchema, latitudeTextSchema]),
  v.rawCheck(({ dataset, addIssue }) => {
    if (dataset.typed && dataset.value[1] > dataset.value[3]) {
      addIssue({ message: 'must have south <= north', received: dataset.value.join() });
    }
  }),
);

const categoriesSchema = v.pipe(
  v.string('must be a comma-separated list of categories'),
  v.toLowerCase(),
  v.transform((text) => [...new Set(text.split(/[\s,]+/).filter(Boolean))]),
  v.array(categorySchema),
);

const flagSchema = v.pipe(
  createEnumSchema(['true', 'false']),
  v.transform((text) => text === 'true'),
);

const localTimeSchema = v.pipe(
  v.string(LOCAL_TIME_MESSAGE),
  v.regex(/^.{10}T([01]\d|2[0-3])(:[0-5]\d){1,2}$/, LOCAL_TIME_MESSAGE),
  v.check((text) => v.is(dateSchema, text.slice(0, 10)), LOCAL_TIME_MESSAGE),
);

const searchSchema = v.object({
  bbox: v.optional(boundsSchema),
  goods: v.optional(categoriesSchema),
  openNow: v.optional(flagSchema),
  hoursUnknown: v.optional(flagSchema),
  localTime: v.optional(localTimeSchema),
  q: v.optional(createLineSchema({ maxLength: MAX_SEARCH_LENGTH })),
});

const originSchema = v.object({ lat: latitudeTextSchema, lng: longitudeTextSchema });
const pageSchema = createPageSchema(v.tuple([createRangeSchema(0, MAX_CURSOR_DISTANCE), idSchema]));

function getHoursFilter({
  openNow,
  hoursUnknown,
  localTime,
}: v.InferOutput<typeof searchSchema>): StandSearch['hours'] {
  if (!openNow) {
    return hoursUnknown ? 'unknown' : 'any';
  }
  if (hoursUnknown) {
    throw new ApiError('validation_failed', 'openNow and hoursUnknown cannot both be true');
  }
  if (localTime === undefined) {
    throw new ApiError('validation_failed', 'localTime is required when openNow is true');
  }
  return 'open_now';
}

/** Without `localTime`, seasons are compared with the current date in UTC. */
export function parseStandSearch(query: object): StandSearch {
  const nonEmptyEntries = Object.entries(query).filter(([, value]) => value !== '');
  const parameters = parseInput(searchSchema, Object.fromEntries(nonEmptyEntries));
  return {
    bounds: parameters.bbox ?? WORLD_BOUNDS,
    categories: parameters.goods ?? [],
    hours: getHoursFilter(parameters),
    localTime: parseLocalTime(parameters.localTime ?? new Date().toISOString().slice(0, 16)),
    text: parameters.q ?? '',
  };
}

export function parseOrigin(query: object, bounds: Bounds): Coordinates {
  const hasOrigin = 'lat' in query || 'lng' in query;
  return hasOrigin ? parseInput(originSchema, query) : getBoundsCenter(bounds);
}

export function parseDistancePageRequest(query: object): PageRequest<DistanceCursor> {
  return parseInput(pageSchema, query);
}
