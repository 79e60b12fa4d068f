import { createSecretKey } from 'node:crypto';
import dotenv from 'dotenv';
import { parseConfig, runEntryPoint } from './config.js';
import { createPool } from './db/pool.js';
import { createLogger } from './logger.js';
import { createCodeSender } from './modules/auth/codeSender.js';
import { startServer, waitForStopSignal } from './server.js';

await runEntryPoint(async () => {
  dotenv.config({ quiet: true });
  const config = parseConfig(process.env);
  const logger = createLogger();
  const server = await startServer({
    config,
    logger,
    codeSender: createCodeSender(config),
    pool: createPool(config.DATABASE_URL, logger),
    clock: { now: () => new Date() },
    secretKey: createSecretKey(config.TOKEN_SECRET, 'utf8'),
  });
  logger.info({ host: config.HOST, port: server.port }, 'listening');

  await waitForStopSignal();
  await server.stop();
});
