import pg from 'pg';
import type { Logger } from 'pino';
import {
  PUSH_PAYLOADS,
  type PushGateway,
  type PushListener,
  type PushPayload,
} from '../../changes/pushGateway.js';
import { executeStatement, sql } from '../../db/query.js';
import { PushSubscribers } from './PushSubscribers.js';

const CHANNEL = 'cuspline_push';
const RECONNECT_DELAY_MS = 500;
// Every write sends a push to each reader, so the pushes of this interval share one statement.
const BATCH_INTERVAL_MS = 15;

/** Delivers pushes to the long polls of every instance through LISTEN and NOTIFY, on one dedicated connection. */
export class PostgresPushGateway implements PushGateway {
  isClosed = false;
  private readonly subscribers = new PushSubscribers();
  private client: pg.Client;
  private reconnectTimer?: NodeJS.Timeout;
  private readonly queuedMessages = new Set<string>();
  private batchTimer?: NodeJS.Timeout;

  constructor(
    private readonly pool: pg.Pool,
    private readonly logger: Logger,
  ) {
    this.client = this.openConnection();
  }

  async send(userId: string, payload: PushPayload): Promise<void> {
    this.queuedMessages.add(`${userId} ${payload}`);
    this.batchTimer ??= setTimeout(
      () => void this.sendQueuedMessages(),
      BATCH_INTERVAL_MS,
    );
  }

  subscribe(userId: string, listener: PushListener): () => void {
    return this.subscribers.addListener(userId, listener);
  }

  async close(): Promise<void> {
    this.isClosed = true;
    clearTimeout(this.reconnectTimer);
    this.subscribers.wakeAllUsers();
    await this.sendQueuedMessages();
    await this.client.end();
  }

  /** A lost push delays a reader until its poll times out, and loses no data. */
  private async sendQueuedMessages(): Promise<void> {
    const messages = [...this.queuedMessages];
    this.queuedMessages.clear();
    clearTimeout(this.batchTimer);
    this.batchTimer = undefined;
    if (messages.length === 0) {
      return;
    }
    try {
      await executeStatement(
        this.pool,
        sql`SELECT pg_notify(${CHANNEL}, unnest(${messages}::text[]))`,
      );
    } catch (error) {
      this.logger.warn(`NOTIFY failed: ${String(error)}`);
    }
  }

  private openConnection(): pg.Client {
    const client = new pg.Client(this.pool.options);
    const handleFailure = (error: unknown) => {
      this.logger.warn(`LISTEN connection failed: ${String(error)}`);
      void client.end();
    };
    client.on('error', handleFailure);
    client.once('end', () => this.scheduleReconnect());
    client.on('notification', ({ payload }) => this.deliverMessage(payload));
    this.startListening(client).catch(handleFailure);
    return client;
  }

  private async startListening(client: pg.Client): Promise<void> {
    await client.connect();
    await client.query(`LISTEN ${CHANNEL}`);
    // PostgreSQL discards a NOTIFY that has no listener, so subscribers may have missed a push.
    this.subscribers.wakeAllUsers();
  }

  private scheduleReconnect(): void {
    if (!this.isClosed) {
      this.reconnectTimer = setTimeout(() => {
        this.client = this.openConnection();
      }, RECONNECT_DELAY_MS);
    }
  }

  private deliverMessage(message = ''): void {
    const [userId, payloadName] = message.split(' ');
    const payload = PUSH_PAYLOADS.find(name => name === payloadName);
    if (userId && payload) {
      this.subscribers.wakeUser(userId, payload);
    }
  }
}
