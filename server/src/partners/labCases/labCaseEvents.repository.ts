import {
  executeStatement,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import type { LabCaseEvent, LabCaseEventType } from './labCases.schemas.js';

const MAX_LISTED_EVENT_COUNT = 100;

export async function insertEvent(
  db: Database,
  values: {
    caseId: string;
    type: LabCaseEventType;
    oldPrice: string | null;
    newPrice: string | null;
    actorUserId: string;
    createdAt: Date;
  },
): Promise<void> {
  await executeStatement(
    db,
    sql`
      INSERT INTO lab_case_events (case_id, type, old_price, new_price, actor_user_id, created_at)
      VALUES (${values.caseId}, ${values.type}, ${values.oldPrice}, ${values.newPrice}, ${values.actorUserId}, ${values.createdAt})`,
  );
}

/** Returns the latest events, oldest first. */
export async function listEvents(
  db: Database,
  caseId: string,
): Promise<LabCaseEvent[]> {
  const events = await queryRows<LabCaseEvent>(
    db,
    sql`
      SELECT type, old_price, new_price, users.display_name AS actor_name, lab_case_events.created_at
      FROM lab_case_events
      JOIN users ON users.id = actor_user_id
      WHERE case_id = ${caseId}
      ORDER BY sequence_number DESC
      LIMIT ${MAX_LISTED_EVENT_COUNT}`,
  );
  return events.reverse();
}
