import { expect, it } from 'vitest';
import { parseConfig } from '../src/config.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://cuspline@127.0.0.1/cuspline',
  PORT: '3000',
  PUBLIC_URL: 'https://api.example.com',
  TRUST_PROXY: '1',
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
    RATE_LIMIT_PER_MINUTE: 600,
  });
});

it.each([undefined, ''])(
  'rejects TRUST_PROXY %j with a remote PUBLIC_URL',
  value => {
    expect(() => parseConfig({ ...ENVIRONMENT, TRUST_PROXY: value })).toThrow(
      'TRUST_PROXY: is required',
    );
  },
);

it('accepts an explicit TRUST_PROXY of 0', () => {
  expect(parseConfig({ ...ENVIRONMENT, TRUST_PROXY: '0' }).TRUST_PROXY).toBe(0);
});

it('defaults TRUST_PROXY to 0 with a loopback PUBLIC_URL', () => {
  const config = parseConfig({
    ...ENVIRONMENT,
    PUBLIC_URL: 'http://127.0.0.1:3000',
    TRUST_PROXY: undefined,
  });

  expect(config.TRUST_PROXY).toBe(0);
});
