import type { Config } from '../src/config.js';
import { startServer, waitForStopSignal } from '../src/server.js';
import { createDevDependencies } from './dependencies.js';

/** Runs the server with the development fakes until SIGTERM or SIGINT. */
export async function runDevServer(config: Config): Promise<void> {
  const server = await startServer(createDevDependencies(config));
  console.log(`API: http://${config.HOST}:${server.port}`);
  await waitForStopSignal();
  await server.stop();
}
