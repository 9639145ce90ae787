import * as v from 'valibot';

// Lone surrogates, and control characters other than tab and line feed.
const UNSUPPORTED_CHARACTER_PATTERN = /\p{Cs}|[^\P{Cc}\t\n]/u;

type TextSchema = v.GenericSchema<string, string>;

interface TextRules {
  maxLength: number;
  minLength?: number;
  /** Shown to the user when the text is shorter than `minLength`. */
  minLengthMessage?: string;
}

/** Multi-line user text. Lengths count code points, as PostgreSQL's `char_length` does. */
export function createTextSchema({
  maxLength,
  minLength = 0,
  minLengthMessage,
}: TextRules): TextSchema {
  return v.pipe(
    v.string('must be a string'),
    v.transform((text) => text.replace(/\r\n?/g, '\n').replace(/\u200b/g, '')),
    v.normalize('NFC'),
    v.trim(),
    v.check(
      (text) => !UNSUPPORTED_CHARACTER_PATTERN.test(text),
      'This has a hidden character that can’t be saved. Type it again.',
    ),
    v.minCodePoints(minLength, minLengthMessage),
    v.maxCodePoints(maxLength, `Use ${maxLength} characters or fewer.`),
  );
}

/** Single-line user text: each run of whitespace becomes one space. */
export function createLineSchema(rules: TextRules): TextSchema {
  return v.pipe(
    v.string('must be a string'),
    v.transform((text) => text.replace(/\s+/g, ' ')),
    createTextSchema(rules),
  );
}

/** An omitted value stays undefined, and blank text becomes null. */
export function createOptionalSchema(
  schema: TextSchema,
): v.NullishSchema<v.GenericSchema<string, string | null>, undefined> {
  return v.nullish(
    v.pipe(
      schema,
      v.transform((text) => text || null),
    ),
  );
}
