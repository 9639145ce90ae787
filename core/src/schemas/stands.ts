import * as v from 'valibot';
import { PAYMENT_METHODS } from '../api/stands';
import {
  MAX_ADDRESS_LENGTH,
  MAX_OTHER_GOODS_LENGTH,
  MAX_STAND_NAME_LENGTH,
  MIN_NAME_LENGTH,
} from '../limits';
import {
  booleanSchema,
  categorySchema,
  createEnumSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  optionalNoteSchema,
} from './fields';
import {
  hoursSchema,
  INCOMPLETE_SEASON_MESSAGE,
  isSeasonComplete,
  seasonEntries,
} from './schedule';
import { createLineSchema, createOptionalSchema } from './text';

function createUniqueListSchema<Value>(schema: v.GenericSchema<Value>): v.GenericSchema<Value[]> {
  return v.pipe(
    v.array(schema, 'must be an array'),
    v.transform((values) => [...new Set(values)]),
  );
}

const standCategoriesSchema = v.pipe(
  createUniqueListSchema(categorySchema),
  v.minLength(1, 'Choose at least one kind of goods.'),
);

const optionalStandEntries = {
  address: createOptionalSchema(createLineSchema({ maxLength: MAX_ADDRESS_LENGTH })),
  otherGoods: createOptionalSchema(createLineSchema({ maxLength: MAX_OTHER_GOODS_LENGTH })),
  hours: v.nullish(hoursSchema),
  accessNote: optionalNoteSchema,
};

/** Body of `POST /stands`. */
export const newStandSchema = v.object({
  id: v.optional(idSchema),
  name: createLineSchema({
    maxLength: MAX_STAND_NAME_LENGTH,
    minLength: MIN_NAME_LENGTH,
    minLengthMessage: `Enter a name of at least ${MIN_NAME_LENGTH} characters.`,
  }),
  lat: latitudeSchema,
  lng: longitudeSchema,
  categories: standCategoriesSchema,
  ...optionalStandEntries,
});
export type NewStand = v.InferOutput<typeof newStandSchema>;

/** Body of `PATCH /stands/:id`. An omitted field is unchanged and null clears it. */
export const standPatchSchema = v.pipe(
  v.strictObject({
    ...optionalStandEntries,
    ...seasonEntries,
    categories: v.optional(standCategoriesSchema),
    payment: v.optional(createUniqueListSchema(createEnumSchema(PAYMENT_METHODS))),
    selfServe: v.optional(booleanSchema),
    parkingNote: optionalNoteSchema,
  }),
  v.forward(
    v.check((patch) => isSeasonComplete(patch), INCOMPLETE_SEASON_MESSAGE),
    ['seasonEnd'],
  ),
);
export type StandPatch = v.InferOutput<typeof standPatchSchema>;

/** Body of `POST /stands/:id/check-ins`. */
export const newCheckInSchema = v.object({
  id: v.optional(idSchema),
  isOpen: booleanSchema,
  categories: v.optional(createUniqueListSchema(categorySchema), []),
});
export type NewCheckIn = v.InferOutput<typeof newCheckInSchema>;
