import * as v from 'valibot';

export function createId(index = 0) {
  return `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;
}

/** Returns the first message for each invalid field, keyed by its dot path ('' for the root). */
export function getErrors(schema, input) {
  const { issues = [] } = v.safeParse(schema, input, { abortPipeEarly: true });
  return Object.fromEntries(issues.map((issue) => [v.getDotPath(issue) ?? '', issue.message]));
}

export function getInvalidPaths(schema, input) {
  return Object.keys(getErrors(schema, input));
}
