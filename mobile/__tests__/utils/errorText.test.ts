import { RequestError } from '../../src/lib/requestError';
import { describeError, describeErrorCode } from '../../src/utils/errorText';

test('describes an API error by its code instead of its message', () => {
  const error = new RequestError('code has expired', { status: 401, code: 'invalid_code' });

  expect(describeError(error)).toBe('Code not valid.');
});

test('describes an error without a code as a connection problem', () => {
  expect(describeError(new RequestError('GET /stands received no response'))).toMatch(
    /Check your connection/,
  );
});

test('describes an unknown code as a server problem', () => {
  expect(describeErrorCode('future_code')).toBe(describeErrorCode('internal_error'));
});
