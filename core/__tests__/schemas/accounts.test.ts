import * as v from 'valibot';
import { codeVerificationSchema, emailSchema, userPatchSchema } from '../../src';
import { getErrors, getInvalidPaths } from '../support/schemas';

const EMAIL = 'ann@example.com';

describe('emailSchema', () => {
  test('trims the address and converts it to lowercase', () => {
    expect(v.parse(emailSchema, ' Ann@Example.COM ')).toBe(EMAIL);
  });

  test.each(["o'brien@example.com", 'ann+eggs@mail.example.com'])('accepts %s', (email) => {
    expect(v.is(emailSchema, email)).toBe(true);
  });

  test.each(['ann', 'ann@example', 'ann@example.com, bo@example.com'])('rejects %s', (email) => {
    expect(v.is(emailSchema, email)).toBe(false);
  });
});

describe('codeVerificationSchema', () => {
  test.each(['012 345', '012-345'])('removes the separator from %p', (code) => {
    expect(v.parse(codeVerificationSchema, { email: EMAIL, code }).code).toBe('012345');
  });

  test.each(['12345', '1234567', '12345a'])('rejects the code %p', (code) => {
    expect(getErrors(codeVerificationSchema, { email: EMAIL, code })).toEqual({
      code: 'Enter the 6-digit code.',
    });
  });
});

describe('userPatchSchema', () => {
  test('adds no omitted field', () => {
    expect(v.parse(userPatchSchema, { notifyUpdates: true })).toStrictEqual({
      notifyUpdates: true,
    });
  });

  test.each([
    ['role', 'moderator'],
    ['displayName', 'A'],
  ])('rejects %s: %p', (field, value) => {
    expect(getInvalidPaths(userPatchSchema, { [field]: value })).toEqual([field]);
  });
});
