import { createSecretKey } from 'node:crypto';
import dotenv from 'dotenv';
import { createCodeSender, PostgresPushGateway } from './accounts/index.js';
import { parseConfig, runEntryPoint } from './config.js';
import { createGenericPlanPool } from './db/genericPlanPool.js';
import { createPool } from './db/pool.js';
import { createLogger } from './logger.js';
import { createWorkerRenderer } from './platform/index.js';
import { createQueues } from './queues/queues.js';
import { startServer, waitForStopSignal } from './server.js';
import { deriveEncryptionKey } from './shared/encryption.js';

await runEntryPoint(async () => {
  dotenv.config({ quiet: true });
  const config = parseConfig(process.env);
  const logger = createLogger();
  const pool = createPool(config.DATABASE_URL, logger);
  const server = await startServer({
    config,
    logger,
    pool,
    genericPlanPool: createGenericPlanPool(config.DATABASE_URL, logger),
    codeSender: createCodeSender(config),
    pushGateway: new PostgresPushGateway(pool, logger),
    queues: createQueues(),
    renderPdf: createWorkerRenderer(
      logger,
      new URL('platform/pdf/pdfWorker.js', import.meta.url),
    ),
    renderWorkbook: createWorkerRenderer(
      logger,
      new URL('platform/workbooks/workbookWorker.js', import.meta.url),
    ),
    clock: { now: () => new Date() },
    secretKey: createSecretKey(config.TOKEN_SECRET, 'utf8'),
    encryptionKey: deriveEncryptionKey(config.TOKEN_SECRET),
  });
  logger.info({ host: config.HOST, port: server.port }, 'listening');

  await waitForStopSignal();
  await server.stop();
});
