import type { AxiosInstance } from 'axios';
import { getLanguage } from '../../utils/language/i18n';
import { buildApiPath } from '../api/buildApiPath';
import type {
  DeviceRegistration,
  NotificationBatch,
  PollNotificationsApiArg,
  RegisterDeviceApiArg,
} from '../api/generated';
import type { DeviceServices } from '../device/DeviceServices';
import {
  getPushToken,
  readRegistration,
  updateRegistration,
  type Registration,
} from './registrationStorage';

// Below the 30 seconds after which many proxies close an idle connection.
const WAIT_SECONDS = 25;
const RESPONSE_TIMEOUT_MS = 15_000;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
// The pause after a change, so that the rest of a burst arrives as one batch.
const COALESCING_DELAY_MS = 400;

type MessageCallback = (batch: NotificationBatch) => void;

function waitForDelay(delayMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, delayMs));
}

/** Jitter prevents the clients of a restarted server from reconnecting simultaneously. */
function getRetryDelay(failureCount: number): number {
  const delayMs = Math.min(
    MIN_RETRY_DELAY_MS * 2 ** failureCount,
    MAX_RETRY_DELAY_MS,
  );
  return delayMs * (0.5 + Math.random() / 2);
}

/** The client of the notification long poll. It bypasses the query cache, which the background task lacks. */
export class PushGateway {
  /** The position in the change feed. Without one, the server answers `needsRefetch`. */
  private changeCursor?: string;

  constructor(
    private readonly httpClient: AxiosInstance,
    private readonly device: Pick<DeviceServices, 'identity' | 'storage'>,
  ) {}

  /** Creates or updates the Device record of this session. */
  async register(token: string): Promise<void> {
    const { identity, storage } = this.device;
    const body: RegisterDeviceApiArg['body'] = {
      ...identity,
      pushToken: token,
    };
    const { data } = await this.httpClient.post<DeviceRegistration>(
      buildApiPath('registerDevice', {}),
      body,
    );
    await updateRegistration(storage, previous => ({
      deviceId: data.id,
      cursor: previous?.deviceId === data.id ? previous.cursor : data.cursor,
      language: getLanguage(),
    }));
  }

  /** Registers, then calls `callback` with each batch until the returned function is called. */
  onMessage(callback: MessageCallback): () => void {
    const controller = new AbortController();
    this.pollUntilAborted(callback, controller.signal);
    return () => controller.abort();
  }

  /** Returns the notifications that this phone has not received, and advances the cursor past them. */
  async fetchBatch(
    { waitSeconds = 0, unreadCount, changeCursor }: PollNotificationsApiArg,
    signal?: AbortSignal,
  ): Promise<NotificationBatch> {
    const { storage } = this.device;
    const registration = await readRegistration(storage);
    if (!registration) {
      throw new Error('fetchBatch must be called after register');
    }
    const { deviceId, cursor } = registration;
    const { data: batch } = await this.httpClient.get<NotificationBatch>(
      buildApiPath('pollNotifications', {}),
      {
        params: { cursor, changeCursor, waitSeconds, unreadCount },
        timeout: waitSeconds * 1000 + RESPONSE_TIMEOUT_MS,
        signal,
      },
    );

    // Of two overlapping requests, only the one that advances the cursor delivers.
    function isUnchanged(stored: Registration | null) {
      return stored?.deviceId === deviceId && stored.cursor === cursor;
    }
    const previous = await updateRegistration(storage, stored =>
      isUnchanged(stored)
        ? { ...registration, cursor: batch.nextCursor }
        : stored,
    );
    return isUnchanged(previous) ? batch : { ...batch, items: [] };
  }

  private async pollUntilAborted(
    callback: MessageCallback,
    signal: AbortSignal,
  ): Promise<void> {
    let isRegistered = false;
    let failureCount = 0;
    // The first request does not wait, so that the unread count is known at once.
    let query: PollNotificationsApiArg = {};
    while (!signal.aborted) {
      try {
        if (!isRegistered) {
          await this.register(await getPushToken(this.device.storage));
          isRegistered = true;
        }
        const batch = await this.fetchBatch(
          { ...query, changeCursor: this.changeCursor },
          signal,
        );
        callback(batch);
        this.changeCursor = batch.nextChangeCursor;
        query = { waitSeconds: WAIT_SECONDS, unreadCount: batch.unreadCount };
        failureCount = 0;
        if (batch.changes.length > 0) {
          await waitForDelay(COALESCING_DELAY_MS);
        }
      } catch {
        if (!signal.aborted) {
          await waitForDelay(getRetryDelay(failureCount++));
        }
      }
    }
  }
}
