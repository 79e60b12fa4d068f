import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app.js';
import { jobs } from './areas/index.js';
import type { Dependencies } from './context.js';
import { startJobRunner } from './jobs/startJobRunner.js';

// Node's default of 5 minutes would cut off a 300 MB upload on a slow link.
const REQUEST_TIMEOUT_MS = 60 * 60_000;
const IDLE_CHECK_INTERVAL_MS = 50;

export interface RunningServer {
  port: number;
  /** Ends the long polls, finishes the running requests and jobs, then closes the database connections. */
  stop(): Promise<void>;
}

/** `close` alone would wait for the clients whose keep-alive connections are in use. */
async function closeHttpServer(httpServer: Server): Promise<void> {
  httpServer.prependListener('request', (_request, response) => {
    response.setHeader('Connection', 'close');
  });
  const timer = setInterval(
    () => httpServer.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  await once(httpServer.close(), 'close');
  clearInterval(timer);
}

export async function startServer(
  dependencies: Dependencies,
): Promise<RunningServer> {
  const { config, pool, pushGateway } = dependencies;
  const jobRunner = await startJobRunner(jobs, dependencies);
  const httpServer = createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS },
    createApp(dependencies),
  ).listen(config.PORT, config.HOST);
  await once(httpServer, 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      await Promise.all([
        closeHttpServer(httpServer),
        pushGateway.close(),
        jobRunner.stop(),
      ]);
      await pool.end();
    },
  };
}

export async function waitForStopSignal(): Promise<void> {
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
}
