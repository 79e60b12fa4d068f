import type { PushGateway } from '../../changes/pushGateway.js';

/** The pushes that one long poll receives, until its timeout or the end of its connection. */
export class PushSubscription {
  private isClosed = false;
  private resolveWakeUp?: () => void;
  private readonly timer: NodeJS.Timeout;
  private readonly unsubscribe: () => void;

  constructor(
    private readonly gateway: PushGateway,
    userId: string,
    timeoutMs: number,
  ) {
    this.timer = setTimeout(() => this.close(), timeoutMs);
    this.unsubscribe = gateway.subscribe(userId, () => this.resolveWakeUp?.());
  }

  get isOpen(): boolean {
    return !this.isClosed && !this.gateway.isClosed;
  }

  /** Resolves at the first push after this call, or when the subscription closes. */
  waitForWakeUp(): Promise<void> {
    return new Promise(resolve => {
      this.resolveWakeUp = resolve;
    });
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.timer);
    this.unsubscribe();
    this.resolveWakeUp?.();
  }
}
