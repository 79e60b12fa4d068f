import {
  MessageChannel,
  parentPort,
  Worker,
  type MessagePort,
} from 'node:worker_threads';
import type { Logger } from 'pino';

export type Renderer<Content> = (content: Content) => Promise<Buffer>;

interface RenderRequest<Content> {
  content: Content;
  /** Receives the document's bytes, or the error. */
  replyPort: MessagePort;
}

function receiveDocument(port: MessagePort): Promise<Buffer> {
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
      reject(new Error('the render worker exited before it replied')),
    );
  });
}

/**
 * Renders on a worker thread, because a document would block every other request.
 * The thread starts on first use, to keep the memory of an idle server small.
 */
export function createWorkerRenderer<Content>(
  logger: Logger,
  workerUrl: URL,
): Renderer<Content> {
  let runningWorker: Worker | undefined;

  function startWorker(): Worker {
    const worker = new Worker(workerUrl);
    worker.on('error', error =>
      logger.error({ err: error }, 'render worker failed'),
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
    const request: RenderRequest<Content> = { content, replyPort };
    runningWorker ??= startWorker();
    runningWorker.postMessage(request, [replyPort]);
    return receiveDocument(port1);
  };
}

/** Answers the requests of `createWorkerRenderer`, on the worker thread. */
export function serveRenderRequests<Content>(render: Renderer<Content>): void {
  parentPort?.on(
    'message',
    ({ content, replyPort }: RenderRequest<Content>) => {
      render(content).then(
        document => replyPort.postMessage(document),
        (error: unknown) => replyPort.postMessage(error),
      );
    },
  );
}
