import { beforeEach, expect, it } from 'vitest';
import { createLogger } from '../../../src/logger.js';
import { createWorkerRenderer } from '../../../src/platform/rendering/workerRenderer.js';

const SLOW_CONTENT = { text: 'Report', delayMs: 3_600_000 };

function createRenderer(workerPath, abortDelayMs = 0) {
  return createWorkerRenderer(
    createLogger('silent'),
    new URL(workerPath, import.meta.url),
    abortDelayMs,
  );
}

let renderText;

beforeEach(async () => {
  renderText = createRenderer('echoWorker.js');
  // Starts the thread, so that the next task runs at once.
  await renderText({ text: '' });
});

it('returns the document as a Buffer', async () => {
  expect(await renderText({ text: 'Invoice' })).toStrictEqual(
    Buffer.from('Invoice'),
  );
});

it('rejects a call whose signal is aborted', async () => {
  await expect(
    renderText(SLOW_CONTENT, AbortSignal.timeout(10)),
  ).rejects.toMatchObject({ name: 'AbortError' });
});

it('lets an aborted call finish within abortDelayMs', async () => {
  const renderWithAbortDelay = createRenderer('echoWorker.js', 60_000);

  const document = await renderWithAbortDelay(
    { text: 'Invoice', delayMs: 100 },
    AbortSignal.timeout(10),
  );

  expect(document).toEqual(Buffer.from('Invoice'));
});

it('rejects a call whose thread exits', async () => {
  await expect(renderText({ exitCode: 1 })).rejects.toThrow('exited');
});

it.each([
  ['is aborted', () => renderText(SLOW_CONTENT, AbortSignal.timeout(10))],
  ['ends its thread', () => renderText({ exitCode: 1 })],
])(
  'completes a call that is queued while each running call %s',
  async (_, startFailingCall) => {
    const results = await Promise.allSettled([
      startFailingCall(),
      startFailingCall(),
      renderText({ text: 'Invoice' }),
    ]);

    expect(results).toMatchObject([
      { status: 'rejected' },
      { status: 'rejected' },
      { value: Buffer.from('Invoice') },
    ]);
  },
);

it('rejects each call when the worker module cannot be loaded', async () => {
  const renderWithoutWorker = createRenderer('missingWorker.js');

  const results = await Promise.allSettled([
    renderWithoutWorker({}),
    renderWithoutWorker({}),
  ]);

  expect(results).toMatchObject([
    { status: 'rejected' },
    { status: 'rejected' },
  ]);
});
