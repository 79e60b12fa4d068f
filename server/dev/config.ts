import { fileURLToPath } from 'node:url';
import dotenv from 'dotenv';
import { parseConfig, type Config } from '../src/config.js';

/** Reads the environment and server/.env over the defaults for development. */
export function loadDevConfig(overrides: NodeJS.ProcessEnv = {}): Config {
  dotenv.config({
    path: fileURLToPath(new URL('../.env', import.meta.url)),
    quiet: true,
  });
  const port = process.env.PORT ?? '3000';
  return parseConfig({
    DATABASE_URL: 'postgres://postgres:postgres@127.0.0.1:5432/cuspline_dev',
    PORT: port,
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    TOKEN_SECRET: 'a-secret-for-development-only-0123456789',
    FILE_DIRECTORY: fileURLToPath(new URL('../.files', import.meta.url)),
    TRUST_PROXY: '0',
    // Every development client shares the loopback address.
    CODES_PER_IP_PER_HOUR: '100000',
    ...process.env,
    // The development secret is public, so the server must not be reachable from the network.
    HOST: '127.0.0.1',
    ...overrides,
  });
}
