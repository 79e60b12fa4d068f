import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import getPort from 'get-port';

const ROOT_DIRECTORY = path.join(__dirname, '../..');

async function startApiServer(logPath) {
  const port = await getPort({ host: '127.0.0.1' });
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/temporaryServer.ts'],
    {
      cwd: path.join(ROOT_DIRECTORY, 'server'),
      env: {
        ...process.env,
        PORT: String(port),
        PUBLIC_URL: `http://127.0.0.1:${port}`,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exitEvent = once(child, 'exit');
  child.stdout.pipe(createWriteStream(logPath));
  // The server's first output is its address.
  await Promise.race([once(child.stdout, 'data'), exitEvent]);
  if (child.exitCode !== null) {
    throw new Error(`the API server exited with code ${child.exitCode}`);
  }
  return {
    url: `http://127.0.0.1:${port}`,
    async stop() {
      child.kill();
      await exitEvent;
    },
  };
}

async function startPreviewServer(outputDirectory) {
  const { build, preview } = await import('vite');
  const config = {
    configFile: path.join(ROOT_DIRECTORY, 'dev/vite.config.mts'),
    logLevel: 'error',
    build: { outDir: outputDirectory },
    preview: { port: await getPort({ host: '127.0.0.1' }) },
  };
  await build(config);
  return preview(config);
}

/** Starts the real server on a temporary database, and serves a build of the preview. */
export default async function startServers() {
  const workDirectory = await mkdtemp(path.join(tmpdir(), 'cuspline-e2e-'));
  process.env.SERVER_LOG_PATH = path.join(workDirectory, 'server.log');
  const apiServer = await startApiServer(process.env.SERVER_LOG_PATH);
  process.env.PREVIEW_API_URL = apiServer.url;
  const previewServer = await startPreviewServer(
    path.join(workDirectory, 'preview'),
  ).catch(async error => {
    await apiServer.stop();
    throw error;
  });
  process.env.PREVIEW_URL = previewServer.resolvedUrls.local[0];

  return async () => {
    await previewServer.close();
    await apiServer.stop();
    await rm(workDirectory, { recursive: true });
  };
}
