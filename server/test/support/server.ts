// Importing this module gives a test file its own database, file directory and server.
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeEach, inject, vi } from 'vitest';
import { loadDevConfig } from '../../dev/config.js';
import {
  createDatabaseIfMissing,
  dropDatabase,
  generateDatabaseUrl,
} from '../../dev/databases.js';
import { createDevDependencies } from '../../dev/dependencies.js';
import { createApp } from '../../src/app.js';
import { createContext } from '../../src/context.js';
import { jobs } from '../../src/domains.js';
import { bindFileDirectory } from '../../src/platform/files/directoryBinding.service.js';
import { addTime } from '../../src/shared/time.js';

/** Monday 1 February 2027, 09:00 in Cairo. Every test starts at this instant. */
export const START_TIME = '2027-02-01T07:00:00.000Z';

let currentTime = new Date(START_TIME);

export const clock = {
  now: () => currentTime,
  setTime(instant) {
    currentTime = new Date(instant);
  },
  advanceTime(duration) {
    currentTime = addTime(currentTime, duration);
  },
};

export const codeSender = {
  channels: ['phone', 'whatsapp', 'email'],
  send: vi.fn(async () => undefined),
};

const templateUrl = inject('templateUrl');
const config = loadDevConfig({
  DATABASE_URL: generateDatabaseUrl(templateUrl, 'cuspline_test'),
  FILE_DIRECTORY: await mkdtemp(join(tmpdir(), 'cuspline-files-')),
  RATE_LIMIT_PER_MINUTE: '1000000',
});
await createDatabaseIfMissing(config.DATABASE_URL, templateUrl);

export const dependencies = {
  ...createDevDependencies(config),
  clock,
  codeSender,
};

await bindFileDirectory(createContext(dependencies));

const httpServers = [];

/** Starts another instance on this file's database. */
export async function startTestServer(overrides = {}) {
  const httpServer = createApp({ ...dependencies, ...overrides }).listen(
    0,
    '127.0.0.1',
  );
  await once(httpServer, 'listening');
  httpServers.push(httpServer);
  return httpServer;
}

export const server = await startTestServer();

export async function queryDatabase(text, values = []) {
  const { rows } = await dependencies.pool.query(text, values);
  return rows;
}

export function runJob(name, payload = undefined) {
  return jobs
    .find(job => job.name === name)
    .run(createContext(dependencies), payload);
}

beforeEach(() => {
  clock.setTime(START_TIME);
});

afterAll(async () => {
  for (const httpServer of httpServers) {
    httpServer.closeAllConnections();
    httpServer.close();
  }
  await dependencies.pool.end();
  await dependencies.genericPlanPool.end();
  await dropDatabase(config.DATABASE_URL);
  await rm(config.FILE_DIRECTORY, { recursive: true });
});
