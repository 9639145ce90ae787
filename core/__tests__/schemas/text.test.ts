import * as v from 'valibot';
import { createLineSchema, createOptionalSchema, createTextSchema } from '../../src';
import { getErrors } from '../support/schemas';

const textSchema = createTextSchema({ maxLength: 5 });

describe('createTextSchema', () => {
  test.each([
    ['trims whitespace', ' eggs\n', 'eggs'],
    ['converts line endings', 'a\r\nb\rc', 'a\nb\nc'],
    ['composes accents', 'e\u0301', '\u00e9'],
    ['removes zero-width spaces', 'a\u200bb', 'ab'],
    ['counts an emoji as one character', '🌽🌽🌽🌽🌽', '🌽🌽🌽🌽🌽'],
  ])('%s', (_behavior, input, expected) => {
    expect(v.parse(textSchema, input)).toBe(expected);
  });

  test('rejects text longer than maxLength', () => {
    expect(getErrors(textSchema, 'apples')).toEqual({ '': 'Use 5 characters or fewer.' });
  });

  test('applies minLength after trimming', () => {
    const schema = createTextSchema({ maxLength: 5, minLength: 2, minLengthMessage: 'Too short.' });

    expect(getErrors(schema, ' a ')).toEqual({ '': 'Too short.' });
  });

  test.each([
    ['a NUL character', 'a\0'],
    ['an escape character', 'a\u001b'],
    ['a lone surrogate', 'a\ud800'],
    ['a number', 12],
  ])('rejects %s', (_description, input) => {
    expect(v.is(textSchema, input)).toBe(false);
  });
});

describe('createLineSchema', () => {
  test('replaces each run of whitespace with one space', () => {
    expect(v.parse(createLineSchema({ maxLength: 5 }), 'a \n\t b')).toBe('a b');
  });
});

describe('createOptionalSchema', () => {
  test.each([
    [undefined, undefined],
    [null, null],
    ['  ', null],
    ['eggs', 'eggs'],
  ])('maps %p to %p', (input, expected) => {
    expect(v.parse(createOptionalSchema(textSchema), input)).toBe(expected);
  });
});
