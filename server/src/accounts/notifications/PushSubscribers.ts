import type { PushListener, PushPayload } from '../../changes/pushGateway.js';

/** The long polls that wait in this process, by user. */
export class PushSubscribers {
  private readonly listenersByUserId = new Map<string, Set<PushListener>>();

  /** Returns the function that removes `listener`. */
  addListener(userId: string, listener: PushListener): () => void {
    const listeners = this.listenersByUserId.get(userId) ?? new Set();
    this.listenersByUserId.set(userId, listeners.add(listener));
    return () => {
      if (listeners.delete(listener) && listeners.size === 0) {
        this.listenersByUserId.delete(userId);
      }
    };
  }

  wakeUser(userId: string, payload: PushPayload): void {
    for (const listener of this.listenersByUserId.get(userId) ?? []) {
      listener(payload);
    }
  }

  wakeAllUsers(): void {
    for (const userId of this.listenersByUserId.keys()) {
      this.wakeUser(userId, 'inbox_changed');
    }
  }
}
