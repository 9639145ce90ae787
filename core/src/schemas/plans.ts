import * as v from 'valibot';
import { MAX_PLAN_STOPS } from '../limits';
import { booleanSchema, idSchema } from './fields';

const STOP_COUNT_MESSAGE = `must have at most ${MAX_PLAN_STOPS} entries`;
const UNIQUE_STANDS_MESSAGE = 'must not repeat a stand';

function areValuesUnique(values: string[]): boolean {
  return new Set(values).size === values.length;
}

/** Body of `PUT /plans/:date`. Stops are sorted by `order` and then numbered from 0. */
export const planReplacementSchema = v.object({
  stops: v.pipe(
    v.array(
      v.object({
        standId: idSchema,
        order: v.pipe(v.number('must be an integer'), v.safeInteger('must be an integer')),
        visited: v.optional(booleanSchema, false),
      }),
      'must be an array',
    ),
    v.maxLength(MAX_PLAN_STOPS, STOP_COUNT_MESSAGE),
    v.check((stops) => areValuesUnique(stops.map((stop) => stop.standId)), UNIQUE_STANDS_MESSAGE),
  ),
});
export type PlanReplacement = v.InferOutput<typeof planReplacementSchema>;

/** Body of `POST /plan/route`. */
export const routeRequestSchema = v.object({
  standIds: v.pipe(
    v.array(idSchema, 'must be an array'),
    v.maxLength(MAX_PLAN_STOPS, STOP_COUNT_MESSAGE),
    v.check(areValuesUnique, UNIQUE_STANDS_MESSAGE),
  ),
  optimizeOrder: v.optional(booleanSchema, false),
});
export type RouteRequest = v.InferOutput<typeof routeRequestSchema>;
