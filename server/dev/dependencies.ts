import { createSecretKey } from 'node:crypto';
import type { Config } from '../src/config.js';
import type { Dependencies } from '../src/context.js';
import { createGenericPlanPool } from '../src/db/genericPlanPool.js';
import { createPool } from '../src/db/pool.js';
import { createLogger } from '../src/logger.js';
import type { PdfContent } from '../src/platform/pdf/pdfContent.js';
import { writeWorkbook } from '../src/platform/workbooks/writeWorkbook.js';
import { createQueues } from '../src/queues/queues.js';
import { deriveEncryptionKey } from '../src/shared/encryption.js';
import { InMemoryPushGateway } from './InMemoryPushGateway.js';
import { printingCodeSender } from './printingCodeSender.js';

/** Renders on the main thread, because a worker thread cannot load the TypeScript sources. */
async function renderPdf(content: PdfContent): Promise<Buffer> {
  const { renderPdfDocument } =
    await import('../src/platform/pdf/PdfDocument.js');
  return renderPdfDocument(content);
}

export function createDevDependencies(config: Config): Dependencies {
  const logger = createLogger('error');
  return {
    config,
    logger,
    codeSender: printingCodeSender,
    pushGateway: new InMemoryPushGateway(),
    queues: createQueues(),
    renderPdf,
    // The clone rejects content that could not be sent to the worker thread of production.
    renderWorkbook: content => writeWorkbook(structuredClone(content)),
    pool: createPool(config.DATABASE_URL, logger),
    genericPlanPool: createGenericPlanPool(config.DATABASE_URL, logger),
    clock: { now: () => new Date() },
    secretKey: createSecretKey(config.TOKEN_SECRET, 'utf8'),
    encryptionKey: deriveEncryptionKey(config.TOKEN_SECRET),
  };
}
