import {
  createRangeSchema,
  dateSchema,
  DEFAULT_PAGE_SIZE,
  idSchema,
  MAX_PAGE_SIZE,
  MAX_QUEUE_DELAY_SECONDS,
  QUEUE_DELAY_HEADER,
} from '@wayside/core';
import type { Request } from 'express';
import * as v from 'valibot';
import type { PageRequest } from '../db/pagination';
import { ApiError } from '../errors';
import { requireUser } from '../middleware/authentication';
import type { WriteContext } from '../services/writeContext';

const MAX_QUOTED_LENGTH = 60;

function describeIssue(issue: v.GenericIssue, inputName: string): string {
  const name = v.getDotPath(issue) ?? inputName;
  if (issue.input === undefined) {
    return `${name} is required`;
  }
  if (issue.expected === 'never') {
    return `${name} is not a writable field`;
  }
  // A schema shared with the app's forms has a sentence for users instead of a "must" clause.
  const problem = issue.message.startsWith('must')
    ? issue.message
    : `is invalid (${issue.message})`;
  return `${name} ${problem}; received ${issue.received.slice(0, MAX_QUOTED_LENGTH)}`;
}

/** Throws `validation_failed` with a message that names the first invalid field and its value. */
export function parseInput<Output>(
  schema: v.GenericSchema<unknown, Output>,
  input: unknown,
  inputName = 'body',
): Output {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (!result.success) {
    throw new ApiError('validation_failed', describeIssue(result.issues[0], inputName));
  }
  return result.output;
}

export function parseIdParameter(request: Request, name = 'id'): string {
  return parseInput(idSchema, request.params[name], name);
}

/** Converts the text of a query parameter or header, then applies `numberSchema`. */
export function createNumericTextSchema(
  numberSchema: v.GenericSchema<number>,
): v.GenericSchema<string, number> {
  const message = 'must be a number';
  return v.pipe(
    v.string(message),
    v.trim(),
    v.nonEmpty(message),
    v.toNumber(message),
    numberSchema,
  );
}

const queueDelaySchema = createNumericTextSchema(createRangeSchema(0, MAX_QUEUE_DELAY_SECONDS));

/** Refuses a guest or a suspended user, and reads `Queue-Delay-Seconds`. */
export function parseWriteContext(request: Request): WriteContext {
  const user = requireUser(request);
  const header = request.get(QUEUE_DELAY_HEADER) ?? '0';
  const delaySeconds = parseInput(queueDelaySchema, header, QUEUE_DELAY_HEADER);
  return { userId: user.id, effectiveAt: new Date(Date.now() - delaySeconds * 1000) };
}

/** An ISO 8601 timestamp in the exact form that the API returns. */
export const timestampSchema = v.pipe(
  v.string(),
  v.check((text) => v.is(dateSchema, text.slice(0, 10)) && new Date(text).toJSON() === text),
);

/** Returns the schema of `limit` and `cursor`; `cursorSchema` describes the decoded sort key. */
export function createPageSchema<Cursor>(
  cursorSchema: v.GenericSchema<unknown, Cursor>,
): v.GenericSchema<unknown, PageRequest<Cursor>> {
  const limitSchema = v.pipe(createRangeSchema(1, MAX_PAGE_SIZE), v.integer('must be an integer'));
  const encodedCursorSchema = v.pipe(
    v.string(),
    v.transform((cursor) => Buffer.from(cursor, 'base64url').toString()),
    v.parseJson(),
    cursorSchema,
  );
  return v.object({
    limit: v.optional(createNumericTextSchema(limitSchema), String(DEFAULT_PAGE_SIZE)),
    cursor: v.optional(v.message(encodedCursorSchema, 'must be a nextCursor of this collection')),
  });
}

const timestampPageSchema = createPageSchema(v.tuple([timestampSchema, idSchema]));

/** Reads `limit` and `cursor` of a collection that is ordered by a timestamp and then by id. */
export function parsePageRequest(request: Request): PageRequest {
  return parseInput(timestampPageSchema, request.query);
}
