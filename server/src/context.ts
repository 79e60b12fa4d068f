import { randomUUID, type KeyObject } from 'node:crypto';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import type { CodeSender, OrganisationSettings } from './accounts/index.js';
import type { PushGateway } from './changes/pushGateway.js';
import type { Config } from './config.js';
import type { Database } from './db/query.js';
import type {
  PdfContent,
  Renderer,
  WorkbookContent,
} from './platform/index.js';
import type { Queues } from './queues/queues.js';
import type { Role } from './shared/roles.js';

export interface Clock {
  now(): Date;
}

/** The dependencies that an entry point injects into the server. */
export interface Dependencies {
  config: Config;
  pool: Pool;
  /** See `createGenericPlanPool`. */
  genericPlanPool: Pool;
  clock: Clock;
  /** In the context of a request or a job, it adds `requestId` to each line. */
  logger: Logger;
  /** TOKEN_SECRET as a key object, which jsonwebtoken would otherwise rebuild on each call. */
  secretKey: KeyObject;
  /** The result of `deriveEncryptionKey` for TOKEN_SECRET. */
  encryptionKey: Buffer;
  codeSender: CodeSender;
  pushGateway: PushGateway;
  queues: Queues;
  renderPdf: Renderer<PdfContent>;
  renderWorkbook: Renderer<WorkbookContent>;
}

/** The first parameter of every service function. */
export interface Context {
  dependencies: Dependencies;
  /** The pool, or the connection of the enclosing transaction. */
  db: Database;
  now: Date;
  requestId: string;
  /** Whose share of each queue a request uses: its organisation's, or else its user's. Undefined in a job. */
  tenantId?: string;
  /** Aborted when the client disconnects before the response is complete. Undefined in a job. */
  signal?: AbortSignal;
  /** Defers `callback` until the enclosing transaction has committed. */
  afterCommit(callback: () => Promise<void>): void;
  /** Calls `callback` if the work of the enclosing transaction throws. */
  onRollback(callback: () => Promise<void>): void;
}

export interface UserContext extends Context {
  userId: string;
  sessionId: string;
}

export interface MemberContext extends UserContext {
  organisation: OrganisationSettings;
  role: Role;
}

/** The part of a `MemberContext` that a job has when it acts for a member. */
export type ActorContext = Omit<MemberContext, 'sessionId' | 'role'>;

export function createContext(
  dependencies: Dependencies,
  requestId: string = randomUUID(),
): Context {
  return {
    dependencies: {
      ...dependencies,
      logger: dependencies.logger.child({ requestId }),
    },
    db: dependencies.pool,
    now: dependencies.clock.now(),
    requestId,
    afterCommit() {
      throw new Error('afterCommit must be called inside runInTransaction');
    },
    onRollback() {
      throw new Error('onRollback must be called inside runInTransaction');
    },
  };
}
