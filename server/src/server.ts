import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app.js';
import { jobs } from './areas/index.js';
import type { Dependencies } from './context.js';
import { startJobRunner } from './jobs/startJobRunner.js';

export interface RunningServer {
  port: number;
  /** Finishes the running requests and jobs, then closes the database connections. */
  stop(): Promise<void>;
}

export async function startServer(
  dependencies: Dependencies,
): Promise<RunningServer> {
  const { config, pool } = dependencies;
  const jobRunner = await startJobRunner(jobs, dependencies);
  const httpServer = createServer(createApp(dependencies)).listen(
    config.PORT,
    config.HOST,
  );
  await once(httpServer, 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      httpServer.close();
      await Promise.all([once(httpServer, 'close'), jobRunner.stop()]);
      await pool.end();
    },
  };
}

export async function waitForStopSignal(): Promise<void> {
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
}
