import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createApp } from './app.js';
import { createContext, type Dependencies } from './context.js';
import { assertCurrentSchema } from './db/assertCurrentSchema.js';
import { jobs } from './domains.js';
import { createHttpServer } from './http/createHttpServer.js';
import { prepareGracefulClose } from './http/gracefulClose.js';
import { startJobRunner } from './jobs/startJobRunner.js';
import { prepareFileDirectory } from './platform/index.js';

// Node's default of 5 minutes would abort a 300 MB upload on a slow connection.
const REQUEST_TIMEOUT_MS = 60 * 60_000;
// Longer than the usual 60 seconds of a proxy, which would otherwise reuse a connection as it closes.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

interface RunningServer {
  port: number;
  /** Ends the long polls, finishes the running requests and jobs, then closes the database connections. */
  stop(): Promise<void>;
}

export async function startServer(
  dependencies: Dependencies,
): Promise<RunningServer> {
  const { config, pool, genericPlanPool, pushGateway } = dependencies;
  await assertCurrentSchema(pool);
  await prepareFileDirectory(createContext(dependencies));
  const jobRunner = await startJobRunner(jobs, dependencies);
  const httpServer = createHttpServer(
    {
      requestTimeout: REQUEST_TIMEOUT_MS,
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
    },
    createApp(dependencies),
  ).listen(config.PORT, config.HOST);
  const closeHttpServer = prepareGracefulClose(httpServer);
  await once(httpServer, 'listening');

  return {
    port: (httpServer.address() as AddressInfo).port,
    async stop() {
      await Promise.all([
        closeHttpServer(),
        pushGateway.close(),
        jobRunner.stop(),
      ]);
      await Promise.all([pool.end(), genericPlanPool.end()]);
    },
  };
}

export async function waitForStopSignal(): Promise<void> {
  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
}
