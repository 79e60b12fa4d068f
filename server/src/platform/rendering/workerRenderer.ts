import pLimit from 'p-limit';
import type { Logger } from 'pino';
import { Piscina } from 'piscina';

// The running total of the queues `pdfs` and `reports`.
const MAX_THREAD_COUNT = 2;
const IDLE_TIMEOUT_MS = 5 * 60_000;
// Aborting a running task ends its thread, and another tenant's task can then wait seconds for a new
// one. Letting it finish uses only its own tenant's slot.
const ABORT_DELAY_MS = 15_000;

/** Aborting `signal` stops a rendering that has not finished after `abortDelayMs`, and rejects the promise. */
export type Renderer<Content> = (
  content: Content,
  signal?: AbortSignal,
) => Promise<Buffer>;

function delayAbort(signal: AbortSignal, delayMs: number): AbortSignal {
  signal.throwIfAborted();
  const controller = new AbortController();
  signal.addEventListener('abort', () =>
    setTimeout(() => controller.abort(), delayMs).unref(),
  );
  return controller.signal;
}

/**
 * Calls the default export of `workerUrl` on a worker thread, because rendering would block the event loop.
 * A thread starts when needed and stops after `IDLE_TIMEOUT_MS`, to keep the memory of an idle server small.
 */
export function createWorkerRenderer<Content>(
  logger: Logger,
  workerUrl: URL,
  abortDelayMs = ABORT_DELAY_MS,
): Renderer<Content> {
  const pool = new Piscina<Content, Uint8Array>({
    filename: workerUrl.href,
    minThreads: 0,
    maxThreads: MAX_THREAD_COUNT,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  pool.on('error', (error: unknown) => {
    logger.error({ err: error }, 'render worker failed');
    // Rejects the task that waits for a thread which failed to start. The next task starts a new thread.
    void pool.destroy();
  });
  // With minThreads 0, Piscina replaces an aborted or crashed thread only on the next call to
  // `run`, and its queued tasks would wait until then. Tasks are therefore queued here.
  const limitConcurrency = pLimit(MAX_THREAD_COUNT);

  return (content, signal) =>
    limitConcurrency(async () =>
      Buffer.from(
        await pool.run(content, {
          signal: signal && delayAbort(signal, abortDelayMs),
        }),
      ),
    );
}
