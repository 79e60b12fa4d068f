import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { routes } from '../../src/domains.js';
import { WORKBOOK_CONTENT_TYPE } from '../../src/platform/workbooks/writeWorkbook.js';
import { FairQueue } from '../../src/queues/FairQueue.js';
import { createTestClinic } from '../support/accounts.js';
import { createIssuedInvoice } from '../support/clinicRecords.js';
import { listOwnedFileIds } from '../support/deletion.js';
import { createImage, postFile } from '../support/files.js';
import { PATIENT_LIST, postImport } from '../support/imports.js';
import { listItems } from '../support/patientView.js';
import { dependencies, server } from '../support/server.js';

const { queues } = dependencies;

/** Replaces the queue with one in which the clinic's only slot is taken. */
async function occupyQueue(queueName, clinic, maxWaitingCount = 0) {
  const originalQueue = queues[queueName];
  onTestFinished(() => {
    queues[queueName] = originalQueue;
  });
  queues[queueName] = new FairQueue({
    running: { total: 2, perTenant: 1 },
    waiting: { total: maxWaitingCount, perTenant: maxWaitingCount },
    waitTimeoutMs: 60_000,
  });
  await queues[queueName].acquireSlot(clinic.id);
}

async function downloadInvoicePdf(clinic) {
  const invoice = await createIssuedInvoice(clinic);
  return clinic.get(`/invoices/${invoice.id}/pdf`);
}

async function postLargeImage(clinic) {
  const content = await createImage({ width: 6000, height: 4000 })
    .jpeg()
    .toBuffer();
  return postFile(clinic, { content });
}

describe.each([
  [
    'a write',
    'transactions',
    clinic => clinic.post('/patients', { name: 'Mona' }),
  ],
  ['an export', 'exports', clinic => clinic.get('/export')],
  ['an export summary', 'reports', clinic => clinic.get('/export/summary')],
  ['a workbook', 'reports', clinic => clinic.get('/reports/monthly/xlsx')],
  ['a PDF', 'pdfs', downloadInvoicePdf],
  [
    'an import preview',
    'importPreviews',
    clinic => postImport(clinic, PATIENT_LIST),
  ],
  ['an image', 'images', clinic => postFile(clinic)],
  ['a 24-megapixel image', 'largeImages', postLargeImage],
])(
  "%s, while one clinic's share of the queue %s is in use,",
  (_title, queueName, sendRequest) => {
    it('gets 429 in that clinic', async () => {
      const clinic = await createTestClinic();
      await occupyQueue(queueName, clinic);

      const response = await sendRequest(clinic);

      expect(response.body).toMatchObject({ status: 429, code: 'busy' });
    });

    it('succeeds in another clinic', async () => {
      await occupyQueue(queueName, await createTestClinic());

      const response = await sendRequest(await createTestClinic());

      expect(response.ok).toBe(true);
    });
  },
);

it('declares a queue on each route that renders a workbook', () => {
  const unqueuedRoutes = routes.filter(
    route => route.responseType === WORKBOOK_CONTENT_TYPE && !route.queue,
  );

  expect(unqueuedRoutes.map(route => route.operationId)).toEqual([]);
});

it('drops a waiting PDF when its client disconnects', async () => {
  const clinic = await createTestClinic();
  const invoice = await createIssuedInvoice(clinic);
  await occupyQueue('pdfs', clinic, 1);
  const acquireSlot = vi.spyOn(queues.pdfs, 'acquireSlot');
  const controller = new AbortController();
  fetch(
    `http://127.0.0.1:${server.address().port}${clinic.basePath}/invoices/${invoice.id}/pdf`,
    {
      headers: { Authorization: `Bearer ${clinic.user.token}` },
      signal: controller.signal,
    },
  ).catch(() => undefined);
  await vi.waitFor(() => expect(acquireSlot).toHaveBeenCalled(), {
    timeout: 20_000,
  });

  controller.abort();

  await expect(acquireSlot.mock.results[0].value).rejects.toMatchObject({
    name: 'AbortError',
  });
});

it('keeps the file of a preview that got 429', async () => {
  const clinic = await createTestClinic();
  await occupyQueue('importPreviews', clinic);

  await postImport(clinic, PATIENT_LIST);

  expect(await listOwnedFileIds(clinic.id)).toHaveLength(1);
});

it('does not audit an export that got 429', async () => {
  const clinic = await createTestClinic();
  await occupyQueue('exports', clinic);

  await clinic.get('/export');

  expect(await listItems(clinic, '/audit-log', { category: 'data' })).toEqual(
    [],
  );
});
