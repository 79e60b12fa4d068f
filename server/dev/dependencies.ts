import { createSecretKey } from 'node:crypto';
import type { Config } from '../src/config.js';
import type { Dependencies } from '../src/context.js';
import { createPool } from '../src/db/pool.js';
import { createLogger } from '../src/logger.js';
import type { PdfContent } from '../src/billing/invoicePdf/pdfContent.js';
import { writeReportWorkbook } from '../src/reporting/reports/reportWorkbook.js';
import { InMemoryPushGateway } from './InMemoryPushGateway.js';
import { printingCodeSender } from './printingCodeSender.js';

/** Renders on the main thread, because a worker thread cannot load the TypeScript sources. */
async function renderPdf(content: PdfContent): Promise<Buffer> {
  const { renderInvoicePdf } =
    await import('../src/platform/pdf/PdfDocument.js');
  return renderInvoicePdf(content);
}

export function createDevDependencies(config: Config): Dependencies {
  const logger = createLogger('error');
  return {
    config,
    logger,
    codeSender: printingCodeSender,
    pushGateway: new InMemoryPushGateway(),
    renderPdf,
    renderWorkbook: writeReportWorkbook,
    pool: createPool(config.DATABASE_URL, logger),
    clock: { now: () => new Date() },
    secretKey: createSecretKey(config.TOKEN_SECRET, 'utf8'),
  };
}
