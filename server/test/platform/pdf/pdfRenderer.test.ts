import { extractText } from 'unpdf';
import { expect, it } from 'vitest';
import { createLogger } from '../../../src/logger.js';
import { createWorkerRenderer } from '../../../src/platform/rendering/workerRenderer.js';

const logger = createLogger('silent');
const renderPdf = createWorkerRenderer(
  logger,
  new URL('../../support/pdfWorker.js', import.meta.url),
);

function buildContent(title) {
  return {
    locale: 'en',
    title,
    issuer: { name: 'Nile Smile Clinic', address: '', city: '', phone: null },
    sections: [],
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
