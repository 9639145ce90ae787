import {
  createLineSchema,
  type GeocodeResult,
  latitudeSchema,
  longitudeSchema,
  MAX_SEARCH_LENGTH,
  type Page,
  type ReverseGeocodeResult,
} from '@wayside/core';
import type { Router } from 'express';
import * as v from 'valibot';
import type { Dependencies } from '../dependencies';
import { createNumericTextSchema, parseInput, parsePageRequest } from './requestParsing';

const coordinatesQuerySchema = v.object({
  lat: createNumericTextSchema(latitudeSchema),
  lng: createNumericTextSchema(longitudeSchema),
});

const geocodeQuerySchema = v.object({
  q: createLineSchema({ maxLength: MAX_SEARCH_LENGTH }),
});

export function registerGeocodingRoutes(router: Router, { gazetteer }: Dependencies): void {
  router.get('/geocode', (request, response) => {
    const { query } = request;
    const { q } = parseInput(geocodeQuerySchema, query);
    const hasOrigin = 'lat' in query || 'lng' in query;
    const origin = hasOrigin ? parseInput(coordinatesQuerySchema, query) : null;
    const items = gazetteer.geocodeQuery(q, origin).slice(0, parsePageRequest(request).limit);
    response.json({ items, nextCursor: null } satisfies Page<GeocodeResult>);
  });

  router.get('/reverse', (request, response) => {
    const address = gazetteer.reverseGeocode(parseInput(coordinatesQuerySchema, request.query));
    response.json({ address } satisfies ReverseGeocodeResult);
  });
}
