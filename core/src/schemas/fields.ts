import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';
import { MAX_NOTE_LENGTH } from '../limits';
import { CATEGORIES } from '../rules/categories';
import { createOptionalSchema, createTextSchema } from './text';

export function createEnumSchema<const Values extends readonly string[]>(
  values: Values,
): v.PicklistSchema<Values, string> {
  return v.picklist(values, `must be one of ${values.join(', ')}`);
}

export function createRangeSchema(min: number, max: number): v.GenericSchema<number> {
  const message = `must be between ${min} and ${max}`;
  return v.pipe(v.number('must be a number'), v.minValue(min, message), v.maxValue(max, message));
}

export function createRequiredNoteSchema(minLengthMessage: string): v.GenericSchema<string> {
  return createTextSchema({ maxLength: MAX_NOTE_LENGTH, minLength: 1, minLengthMessage });
}

export const idSchema = v.pipe(
  v.string('must be a UUID'),
  v.uuid('must be a UUID'),
  v.toLowerCase(),
);

export const booleanSchema = v.boolean('must be a boolean');
export const latitudeSchema = createRangeSchema(-90, 90);
export const longitudeSchema = createRangeSchema(-180, 180);
export const categorySchema = createEnumSchema(CATEGORIES);

export const optionalNoteSchema = createOptionalSchema(
  createTextSchema({ maxLength: MAX_NOTE_LENGTH }),
);

const DATE_MESSAGE = 'must be a calendar date in YYYY-MM-DD format';

export const dateSchema = v.pipe(
  v.string(DATE_MESSAGE),
  v.regex(/^[1-9]\d{3}-\d{2}-\d{2}$/, DATE_MESSAGE),
  v.check((date) => isValid(parseISO(date)), DATE_MESSAGE),
);
