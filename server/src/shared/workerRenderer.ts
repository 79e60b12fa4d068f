import { MessageChannel, Worker, type MessagePort } from 'node:worker_threads';
import type { Logger } from 'pino';
import type { PdfContent } from './pdfContent.js';
import type { RenderRequest } from './pdfWorker.js';

export type PdfRenderer = (content: PdfContent) => Promise<Buffer>;

function receivePdf(port: MessagePort): Promise<Buffer> {
  return new Promise((resolve, reject) => {
    port.once('message', (reply: unknown) => {
      if (reply instanceof Uint8Array) {
        resolve(Buffer.from(reply));
      } else {
        reject(reply);
      }
      port.close();
    });
    port.once('close', () =>
      reject(new Error('the PDF worker exited before it replied')),
    );
  });
}

/**
 * Renders on a worker thread, because layout would block every other request.
 * The thread starts on first use, to keep the memory of an idle server small.
 */
export function createPdfRenderer(
  logger: Logger,
  workerUrl = new URL('pdfWorker.js', import.meta.url),
): PdfRenderer {
  let runningWorker: Worker | undefined;

  function startWorker(): Worker {
    const worker = new Worker(workerUrl);
    worker.on('error', error =>
      logger.error({ err: error }, 'PDF worker failed'),
    );
    worker.on('exit', () => {
      runningWorker = undefined;
    });
    // An idle worker must not keep the process alive.
    worker.unref();
    return worker;
  }

  return content => {
    const { port1, port2: replyPort } = new MessageChannel();
    const request: RenderRequest = { content, replyPort };
    runningWorker ??= startWorker();
    runningWorker.postMessage(request, [replyPort]);
    return receivePdf(port1);
  };
}
