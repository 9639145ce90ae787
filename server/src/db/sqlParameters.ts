/** Adds `value` to a statement's parameters and returns its placeholder, such as `$2`. */
export type BindParameter = (value: unknown) => string;

/** Returns the `sql` and `values` arguments of a statement that has optional parts. */
export function buildStatement(
  buildSql: (bindParameter: BindParameter) => string,
): [sql: string, values: unknown[]] {
  const values: unknown[] = [];
  return [buildSql((value) => `$${values.push(value)}`), values];
}
