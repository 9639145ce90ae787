import { emailSchema } from '@wayside/core';
import * as v from 'valibot';
import type { Database } from '../db/database';

/** Resolves to the text that the command prints. */
export type Operation = (database: Database) => Promise<string>;

export interface Command {
  name: string;
  /** Shown in the usage text. */
  parameters: string;
  /** Validates the arguments and input files, before anything connects to the database. */
  prepareOperation(args: string[], workingDirectory: string): Operation | Promise<Operation>;
}

export function getOnlyPositional(positionals: string[], name: string): string {
  const [value] = positionals;
  if (value === undefined || positionals.length > 1) {
    throw new Error(`expected one ${name} argument; received ${JSON.stringify(positionals)}`);
  }
  return value;
}

export function parseEmail(text: string): string {
  const result = v.safeParse(emailSchema, text);
  if (!result.success) {
    throw new Error(`<email> must be an email address; received "${text}"`);
  }
  return result.output;
}
