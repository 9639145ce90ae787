import { MAX_QUEUE_DELAY_SECONDS, QUEUE_DELAY_HEADER } from '@wayside/core';
import fc from 'fast-check';

const UNKNOWN_ID = '00000000-0000-0000-0000-000000000000';
const NESTING_DEPTH = 10_000;

const NUMBER_TEXTS = [
  ...['0', '-0', '-1', '0.5', '90', '-180', '2147483648', '9007199254740993'],
  ...['1e308', '1e999', '-1e999', '1e-200', '5e-324'],
];

const TEXTS = [
  ...NUMBER_TEXTS,
  ...['', ' ', '\0', 'a\0b', '\ud800', 'a\udfffb', '\r\n', '\u200b', '\u202e', '\u{10ffff}'],
  ...['𝔞'.repeat(80), 'ﷺ'.repeat(80), 'ﬃ'.repeat(100), `e${'\u0301'.repeat(50)}`, 'a'.repeat(5000)],
  ...["'", '"', '\\', 'a\\', '\\u0000', '%_', '{a,b}', 'a:* & !(', '$1', 'NaN', 'Infinity'],
  ...['__proto__', 'constructor', 'toString', 'true', 'null', UNKNOWN_ID],
  ...['0000-01-01', '2027-02-29', '2028-02-29', '9999-12-31', '24:00', '9999-12-31T23:59'],
  ...['0000-01-01T00:00:00.000Z', '9999-12-31T23:59:59.999Z', '+275760-09-13T00:00:00.000Z'],
  ...['0,0,0,0', '180,-90,-180,90', '-180,90,180,90', '0,0,5e-324,5e-324', ',,,'],
];

const JSON_TEXTS = [
  ...NUMBER_TEXTS,
  ...['null', 'true', '[]', '{}', '[null]', '[[]]', '{"length":1e9}'],
  ...['{"__proto__":{"a":1}}', '{"constructor":null}', '{"toString":1,"valueOf":1}'],
  `${'['.repeat(NESTING_DEPTH)}${']'.repeat(NESTING_DEPTH)}`,
  `${'{"a":'.repeat(NESTING_DEPTH)}1${'}'.repeat(NESTING_DEPTH)}`,
];

const TEXTS_BY_HEADER = {
  [QUEUE_DELAY_HEADER]: [...NUMBER_TEXTS, String(MAX_QUEUE_DELAY_SECONDS)],
  Authorization: ['Bearer', 'Bearer ÿ', 'Basic YTpi'],
  'Content-Type': [
    ...['application/json; charset=utf-16', 'application/json; charset=none', 'application/json;;'],
    ...['text/plain', 'application/x-www-form-urlencoded', 'multipart/form-data; boundary=a'],
  ],
  'Content-Encoding': ['gzip', 'br', 'deflate'],
  'Accept-Encoding': ['identity;q=0', '*'],
  'If-None-Match': ['*', '"'],
};

export const textArbitrary = fc.oneof(
  { arbitrary: fc.constantFrom(...TEXTS), weight: 5 },
  fc.string({ unit: 'binary' }),
);

/** JSON source text, because JSON.stringify cannot produce some of these values. */
export const jsonArbitrary = fc.oneof(
  fc.constantFrom(...JSON_TEXTS),
  textArbitrary.map((text) => JSON.stringify(text)),
);

/** Percent-encoded, sometimes with invalid escapes or invalid UTF-8. */
export const urlComponentArbitrary = fc.oneof(
  { arbitrary: textArbitrary.map((text) => encodeURIComponent(text.toWellFormed())), weight: 5 },
  fc.constantFrom('%', '%E0%A4%A', '%ED%A0%80', '%FF'),
);

/** An empty array omits the parameter, and a longer one repeats it. */
export const queryArbitrary = fc.oneof(
  { arbitrary: urlComponentArbitrary, weight: 3 },
  fc.array(urlComponentArbitrary, { maxLength: 2 }),
);

export const headersArbitrary = fc.oneof(
  ...Object.entries(TEXTS_BY_HEADER).map(([name, texts]) =>
    fc.oneof(fc.constantFrom(...texts), urlComponentArbitrary).map((text) => ({ [name]: text })),
  ),
);

/** The shapes of the collections' sort keys, each with one malformed part. */
export const cursorArbitrary = jsonArbitrary
  .chain((json) =>
    fc.constantFrom(
      json,
      `[${json},"${UNKNOWN_ID}"]`,
      `[0,${json},"${UNKNOWN_ID}"]`,
      `["2027-01-01T00:00:00.000Z",${json}]`,
    ),
  )
  .map((json) => Buffer.from(json).toString('base64url'))
  // Node refuses a longer request line before any route sees it.
  .filter((cursor) => cursor.length < 10_000);
