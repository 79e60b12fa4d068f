import { expect, it } from 'vitest';
import { parseConfig } from '../src/config.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://cuspline@127.0.0.1/cuspline',
  PORT: '3000',
  PUBLIC_URL: 'https://api.example.com',
  TOKEN_SECRET: 'x'.repeat(32),
  FILE_DIRECTORY: 'files',
};

it('names each missing variable', () => {
  expect(() =>
    parseConfig({ ...ENVIRONMENT, PORT: undefined, TOKEN_SECRET: undefined }),
  ).toThrow('PORT: is required\nTOKEN_SECRET: is required');
});

it('rejects a TOKEN_SECRET under 32 bytes', () => {
  expect(() => parseConfig({ ...ENVIRONMENT, TOKEN_SECRET: 'short' })).toThrow(
    'TOKEN_SECRET: must be at least 32',
  );
});

it.each([
  ['PUBLIC_URL', 'http://api.example.com'],
  ['SMS_GATEWAY_URL', 'http://sms.example.com'],
  ['SMTP_URL', 'smtp://mail.example.com'],
  ['DATABASE_URL', 'postgres://db.example.com/cuspline'],
])('rejects a remote %s without TLS', (name, url) => {
  expect(() => parseConfig({ ...ENVIRONMENT, [name]: url })).toThrow(
    `${name}: must use TLS`,
  );
});

it('applies the documented defaults', () => {
  expect(parseConfig(ENVIRONMENT)).toMatchObject({
    HOST: '127.0.0.1',
    TRUST_PROXY: 0,
    RATE_LIMIT_PER_MINUTE: 600,
  });
});
