import { parseConfig } from '../src/config';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://wayside@127.0.0.1/wayside',
  SMTP_URL: 'smtp://127.0.0.1:25',
  MAIL_FROM: 'Wayside <hello@wayside.test>',
  AUTH_SECRET: 's'.repeat(32),
  MEDIA_DIRECTORY: 'media',
  PUBLIC_URL: 'https://wayside.test/',
};

test('defaults to loopback and to trusting no proxy', () => {
  expect(parseConfig(ENVIRONMENT)).toMatchObject({ host: '127.0.0.1', port: 3000, trustProxy: 0 });
});

test('removes the trailing slash of PUBLIC_URL', () => {
  expect(parseConfig(ENVIRONMENT).publicUrl).toBe('https://wayside.test');
});

test.each([
  ['1', 1],
  ['loopback, 127.0.0.0/8', 'loopback, 127.0.0.0/8'],
])('parses TRUST_PROXY=%s', (value, expected) => {
  expect(parseConfig({ ...ENVIRONMENT, TRUST_PROXY: value }).trustProxy).toBe(expected);
});

test.each(Object.keys(ENVIRONMENT))('names %s when it is blank', (name) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: '' })).toThrow(`${name} is required`);
});

test.each([
  ['DATABASE_URL', 'mysql://127.0.0.1/wayside'],
  ['MAIL_FROM', 'Wayside'],
  ['AUTH_SECRET', 'short'],
  ['PORT', '70000'],
  ['TRUST_PROXY', 'true'],
  ['LOG_LEVEL', 'loud'],
])('names %s when it is %s', (name, value) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: value })).toThrow(`${name} must`);
});
