import { extractText } from 'unpdf';
import { expect, it } from 'vitest';
import { createLogger } from '../../../src/logger.js';
import { createWorkerRenderer } from '../../../src/platform/rendering/workerRenderer.js';

const EMPTY_TABLE = { columns: [], rows: [] };
const EXITING_WORKER_URL = new URL('data:text/javascript,process.exit(1)');

const logger = createLogger('silent');
const renderPdf = createWorkerRenderer(
  logger,
  new URL('../../support/pdfWorker.js', import.meta.url),
);

function buildContent(title) {
  return {
    locale: 'en',
    title,
    status: 'Issued',
    isVoid: false,
    clinicName: 'Nile Smile Clinic',
    clinicDetails: [],
    fields: [],
    lines: EMPTY_TABLE,
    totals: [],
    payments: EMPTY_TABLE,
    instalments: EMPTY_TABLE,
  };
}

async function renderText(title) {
  const pdf = await renderPdf(buildContent(title));
  return (await extractText(new Uint8Array(pdf), { mergePages: true })).text;
}

it('returns its own document to each concurrent call', async () => {
  const texts = await Promise.all([
    renderText('Invoice 1'),
    renderText('Invoice 2'),
  ]);

  expect(texts).toEqual([
    expect.stringContaining('Invoice 1'),
    expect.stringContaining('Invoice 2'),
  ]);
});

it('rejects content that cannot be rendered', async () => {
  await expect(renderPdf({})).rejects.toThrow(TypeError);
});

it('rejects each call whose worker exits, instead of waiting for it', async () => {
  const renderAndExit = createWorkerRenderer(logger, EXITING_WORKER_URL);

  await expect(renderAndExit(buildContent('Invoice 1'))).rejects.toThrow(
    'exited',
  );
  await expect(renderAndExit(buildContent('Invoice 2'))).rejects.toThrow(
    'exited',
  );
});
