import type { NotificationBatch } from '../api/generated';
import { convertToApiError, isServerUnavailable } from '../axios/apiError';
import type { PendingChanges } from './pendingChanges';

// Lets the visible screen refetch first, and the rest of a burst arrive.
const COALESCING_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 10 * 60_000;

type SyncFunction = (
  pending: PendingChanges,
  signal: AbortSignal,
) => Promise<void>;

/** Collects the change feed's batches, and runs one synchronisation at a time. */
export class SyncScheduler {
  private readonly controller = new AbortController();
  private pending?: PendingChanges;
  /** Set from when a run is scheduled until it ends. */
  private timer?: ReturnType<typeof setTimeout>;
  /** The changes before the first run, and those of a failed run, are unknown. */
  private needsFullSync = true;
  private failureCount = 0;

  constructor(private readonly syncData: SyncFunction) {}

  /** An empty batch schedules a run too. It retries a failed one, or confirms that the copy is current. */
  addBatch({ changes, needsRefetch }: NotificationBatch): void {
    this.pending = {
      changes: [...(this.pending?.changes ?? []), ...changes],
      needsRefetch: needsRefetch || (this.pending?.needsRefetch ?? false),
      receivedAt: Date.now(),
    };
    this.scheduleRun();
  }

  stop(): void {
    this.controller.abort();
    clearTimeout(this.timer);
  }

  private scheduleRun(): void {
    if (this.pending && !this.controller.signal.aborted) {
      const delayMs = Math.min(
        COALESCING_DELAY_MS * 2 ** this.failureCount,
        MAX_RETRY_DELAY_MS,
      );
      this.timer ??= setTimeout(() => this.runSync(), delayMs);
    }
  }

  private async runSync(): Promise<void> {
    const { pending } = this;
    if (!pending) {
      return;
    }
    this.pending = undefined;
    const needsRefetch = pending.needsRefetch || this.needsFullSync;
    try {
      await this.syncData({ ...pending, needsRefetch }, this.controller.signal);
      this.needsFullSync = false;
      this.failureCount = 0;
    } catch (error) {
      this.needsFullSync = true;
      // A lost connection needs no backoff, because no batch arrives until it returns.
      if (!isServerUnavailable(convertToApiError(error))) {
        this.failureCount += 1;
      }
    }
    this.timer = undefined;
    this.scheduleRun();
  }
}
