import { PushSubscribers } from '../src/accounts/notifications/PushSubscribers.js';
import type {
  PushGateway,
  PushListener,
  PushPayload,
} from '../src/changes/pushGateway.js';

/** Delivers pushes only to the long polls of this process. */
export class InMemoryPushGateway implements PushGateway {
  isClosed = false;
  private readonly subscribers = new PushSubscribers();

  async send(userId: string, payload: PushPayload): Promise<void> {
    this.subscribers.wakeUser(userId, payload);
  }

  subscribe(userId: string, listener: PushListener): () => void {
    return this.subscribers.addListener(userId, listener);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.subscribers.wakeAllUsers();
  }
}
