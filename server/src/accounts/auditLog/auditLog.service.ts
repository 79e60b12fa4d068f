import type { UserContext } from '../../context.js';
import { addTime } from '../../shared/time.js';
import { hasReadHealthFile, insertAuditEntry } from './auditLog.repository.js';
import type { NewAuditEntry } from './auditLog.schemas.js';

// Opening a health file sends several requests, so the reads within this interval share one audit entry.
const READ_WINDOW_MINUTES = 10;

/** A job acts for a user without having a session. */
type ActorContext = Omit<UserContext, 'sessionId'>;

async function isRepeatedRead(
  { db, userId, now }: ActorContext,
  { action, patientId }: NewAuditEntry,
): Promise<boolean> {
  if (action !== 'health_file_read' || !patientId) {
    return false;
  }
  // An offline read is recorded late, so a later entry can already cover it.
  return hasReadHealthFile(db, userId, patientId, {
    start: addTime(now, { minutes: -READ_WINDOW_MINUTES }),
    end: addTime(now, { minutes: READ_WINDOW_MINUTES }),
  });
}

/** Inserts an audit entry with the context's user as its actor, in the context's transaction. */
export async function recordAuditEntry(
  context: ActorContext,
  entry: NewAuditEntry,
): Promise<void> {
  if (await isRepeatedRead(context, entry)) {
    return;
  }
  await insertAuditEntry(context.db, {
    ...entry,
    actorUserId: context.userId,
    createdAt: context.now,
  });
}
