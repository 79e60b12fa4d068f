// A bounded queue whose slots go to the waiting tenants in round-robin order.
import { BusyError } from '../http/errors.js';

export interface QueueLimits {
  running: { total: number; perTenant: number };
  waiting: { total: number; perTenant: number };
  waitTimeoutMs: number;
}

/** Call it exactly once. */
export type ReleaseSlot = () => void;

export class FairQueue {
  private runningCount = 0;
  private waitingCount = 0;
  private readonly runningCounts = new Map<string, number>();
  /** The callbacks that start each tenant's waiting tasks. The key order is the round-robin order. */
  private readonly waitersByTenant = new Map<string, Set<() => void>>();

  constructor(private readonly limits: QueueLimits) {}

  /**
   * Resolves once the tenant has a slot. Rejects with a 429 when the queue is full or
   * `waitTimeoutMs` has passed, and with the reason of `signal` when that is aborted first.
   */
  async acquireSlot(
    tenantId: string,
    signal?: AbortSignal,
  ): Promise<ReleaseSlot> {
    signal?.throwIfAborted();
    if (this.hasFreeSlot(tenantId)) {
      return this.takeSlot(tenantId);
    }
    const { total, perTenant } = this.limits.waiting;
    const tenantWaitingCount = this.waitersByTenant.get(tenantId)?.size ?? 0;
    if (this.waitingCount >= total || tenantWaitingCount >= perTenant) {
      throw new BusyError();
    }
    return this.waitForSlot(tenantId, signal);
  }

  private hasFreeSlot(tenantId: string): boolean {
    const { total, perTenant } = this.limits.running;
    return (
      this.runningCount < total &&
      (this.runningCounts.get(tenantId) ?? 0) < perTenant
    );
  }

  private addToRunningCount(tenantId: string, difference: number): void {
    const count = (this.runningCounts.get(tenantId) ?? 0) + difference;
    if (count === 0) {
      this.runningCounts.delete(tenantId);
    } else {
      this.runningCounts.set(tenantId, count);
    }
    this.runningCount += difference;
  }

  private takeSlot(tenantId: string): ReleaseSlot {
    this.addToRunningCount(tenantId, 1);
    return () => {
      this.addToRunningCount(tenantId, -1);
      this.moveToEnd(tenantId);
      this.startNextWaiter();
    };
  }

  private moveToEnd(tenantId: string): void {
    const waiters = this.waitersByTenant.get(tenantId);
    if (waiters) {
      this.waitersByTenant.delete(tenantId);
      this.waitersByTenant.set(tenantId, waiters);
    }
  }

  private startNextWaiter(): void {
    for (const [tenantId, [startWaiter]] of this.waitersByTenant) {
      if (this.hasFreeSlot(tenantId)) {
        startWaiter?.();
        return;
      }
    }
  }

  private waitForSlot(
    tenantId: string,
    signal?: AbortSignal,
  ): Promise<ReleaseSlot> {
    const waiters = this.waitersByTenant.get(tenantId) ?? new Set();
    return new Promise((resolve, reject) => {
      const stopWaiting = () => {
        clearTimeout(timer);
        signal?.removeEventListener('abort', abortWaiter);
        this.waitingCount -= 1;
        waiters.delete(startWaiter);
        if (waiters.size === 0) {
          this.waitersByTenant.delete(tenantId);
        }
      };
      const startWaiter = () => {
        stopWaiting();
        resolve(this.takeSlot(tenantId));
      };
      const abortWaiter = () => {
        stopWaiting();
        reject(signal?.reason);
      };
      const timer = setTimeout(() => {
        stopWaiting();
        reject(new BusyError());
      }, this.limits.waitTimeoutMs);

      signal?.addEventListener('abort', abortWaiter);
      this.waitingCount += 1;
      this.waitersByTenant.set(tenantId, waiters.add(startWaiter));
    });
  }
}
