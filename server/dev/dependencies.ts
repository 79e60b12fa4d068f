import { createSecretKey } from 'node:crypto';
import type { Config } from '../src/config.js';
import type { Dependencies } from '../src/context.js';
import { createPool } from '../src/db/pool.js';
import { createLogger } from '../src/logger.js';
import { InMemoryPushGateway } from './InMemoryPushGateway.js';
import { printingCodeSender } from './printingCodeSender.js';

export function createDevDependencies(config: Config): Dependencies {
  const logger = createLogger('error');
  return {
    config,
    logger,
    codeSender: printingCodeSender,
    pushGateway: new InMemoryPushGateway(),
    pool: createPool(config.DATABASE_URL, logger),
    clock: { now: () => new Date() },
    secretKey: createSecretKey(config.TOKEN_SECRET, 'utf8'),
  };
}
