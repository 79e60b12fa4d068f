import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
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

const workingDirectory = await mkdtemp(join(tmpdir(), 'cuspline-production-'));
const environment = {
  DATABASE_URL: generateDatabaseUrl(
    inject('templateUrl'),
    'cuspline_production',
  ),
  PORT: '0',
  PUBLIC_URL: 'https://api.example.com',
  TRUST_PROXY: '1',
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

afterAll(async () => {
  await dropDatabase(environment.DATABASE_URL);
  await rm(workingDirectory, { recursive: true });
});

/** Returns the origin. The working directory is not server/, because no path may depend on it. */
async function startBuiltServer() {
  const server = spawn(process.execPath, [resolve('dist/main.js')], {
    cwd: workingDirectory,
    env: environment,
  });
  onTestFinished(() => server.kill());
  const [logLine] = await once(server.stdout, 'data');
  return `http://127.0.0.1:${JSON.parse(logLine).port}`;
}

it('serves the migrated database from the production build', async () => {
  const origin = await startBuiltServer();

  const response = await fetch(`${origin}/health`);

  expect(response.status).toBe(200);
});

it('renders a public page template in the production build', async () => {
  const origin = await startBuiltServer();

  const response = await fetch(`${origin}/d/unknown-dentist`);

  expect(await response.text()).toContain('href="/assets/page.css"');
});

it('serves the public page font from the production build', async () => {
  const origin = await startBuiltServer();

  const response = await fetch(`${origin}/assets/Cairo-Regular.ttf`);

  const { size } = await stat('assets/fonts/Cairo-Regular.ttf');
  expect(await response.blob()).toMatchObject({ type: 'font/ttf', size });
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

it('exits naming the command when the database is not migrated', async () => {
  const DATABASE_URL = generateDatabaseUrl(
    environment.DATABASE_URL,
    'cuspline_empty',
  );
  await createDatabaseIfMissing(DATABASE_URL);
  onTestFinished(() => dropDatabase(DATABASE_URL));

  const result = runCommand(process.execPath, [resolve('dist/main.js')], {
    cwd: workingDirectory,
    env: { ...environment, DATABASE_URL },
  });

  await expect(result).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('npm run migrate'),
  });
});
