export const PUSH_PAYLOADS = ['inbox_changed', 'data_changed'] as const;

/** The type of a change. A push has no payload, because the long poll reads the database. */
export type PushPayload = (typeof PUSH_PAYLOADS)[number];

export type PushListener = (payload: PushPayload) => void;

/** Wakes the long polls of a user. */
export interface PushGateway {
  readonly isClosed: boolean;
  send(userId: string, payload: PushPayload): Promise<void>;
  /** Returns the function that unsubscribes. */
  subscribe(userId: string, listener: PushListener): () => void;
  /** Sets `isClosed` and wakes every subscriber. */
  close(): Promise<void>;
}
