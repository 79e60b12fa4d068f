import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import {
  afterAll,
  beforeAll,
  expect,
  inject,
  it,
  onTestFinished,
} from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  generateDatabaseUrl,
} from '../dev/databases.js';

const runCommand = promisify(execFile);

const environment = {
  DATABASE_URL: generateDatabaseUrl(
    inject('templateUrl'),
    'cuspline_production',
  ),
  PORT: '0',
  PUBLIC_URL: 'https://api.example.com',
  TOKEN_SECRET: 'x'.repeat(32),
  FILE_DIRECTORY: '.files',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'codes@example.com',
};

beforeAll(async () => {
  // The build's rootDir is src/, so it fails on any import from dev/.
  await runCommand('npm', ['run', 'build']);
  await createDatabaseIfMissing(environment.DATABASE_URL);
  await runCommand(process.execPath, ['dist/migrate.js'], { env: environment });
}, 300_000);

afterAll(() => dropDatabase(environment.DATABASE_URL));

it('serves the migrated database from the production build', async () => {
  const server = spawn(process.execPath, ['dist/main.js'], {
    env: environment,
  });
  onTestFinished(() => server.kill());
  const [logLine] = await once(server.stdout, 'data');

  const response = await fetch(
    `http://127.0.0.1:${JSON.parse(logLine).port}/health`,
  );

  expect(response.status).toBe(200);
});

it('exits naming an invalid variable', async () => {
  const result = runCommand(process.execPath, ['dist/main.js'], {
    env: { ...environment, TOKEN_SECRET: 'short' },
  });

  await expect(result).rejects.toMatchObject({
    code: 1,
    stderr: 'TOKEN_SECRET: must be at least 32 bytes long\n',
  });
});
