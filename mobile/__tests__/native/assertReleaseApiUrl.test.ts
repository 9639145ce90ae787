import { assertReleaseApiUrl } from '../../scripts/assertReleaseApiUrl';

test.each(['https://api.wayside.example', 'https://wayside.example:8443/api/'])(
  'accepts %s',
  (apiUrl) => {
    expect(() => assertReleaseApiUrl(apiUrl)).not.toThrow();
  },
);

test.each([
  undefined,
  '',
  'api.wayside.example',
  'http://api.wayside.example',
  'https://',
  'https://api.wayside.example ',
  'https://api.wayside.example?version=1',
  'https://user@api.wayside.example',
])('rejects %p with a message that names the variable', (apiUrl) => {
  expect(() => assertReleaseApiUrl(apiUrl)).toThrow('EXPO_PUBLIC_API_URL');
});
