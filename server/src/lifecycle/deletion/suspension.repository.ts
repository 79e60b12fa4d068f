// Hides a deleted organisation by moving the rows that lead users to it into the schema `suspended`.
import {
  executeStatement,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';

/** Each table comes after the tables that it refers to. */
function listRowSets(organisationId: string): { table: Sql; condition: Sql }[] {
  const byOrganisation = sql`organisation_id = ${organisationId}`;
  const byClinic = sql`clinic_id = ${organisationId}`;
  return [
    { table: sql`memberships`, condition: byOrganisation },
    // A dentist's hours and days off would otherwise be deleted with the membership.
    { table: sql`weekly_hours`, condition: byOrganisation },
    { table: sql`days_off`, condition: byClinic },
    { table: sql`patient_links`, condition: byClinic },
    {
      table: sql`appointment_grants`,
      condition: sql`appointment_id IN (SELECT id FROM appointments WHERE ${byClinic})`,
    },
    { table: sql`booking_requests`, condition: byClinic },
    { table: sql`enrolments`, condition: sql`academy_id = ${organisationId}` },
  ];
}

async function moveRows(
  db: Database,
  source: Sql,
  target: Sql,
  condition: Sql,
): Promise<void> {
  await executeStatement(
    db,
    sql`
      WITH moved AS (DELETE FROM ${source} WHERE ${condition} RETURNING *)
      INSERT INTO ${target} OVERRIDING SYSTEM VALUE SELECT * FROM moved`,
  );
}

export async function suspendAccess(
  db: Database,
  organisationId: string,
): Promise<void> {
  for (const { table, condition } of listRowSets(organisationId).reverse()) {
    await moveRows(db, table, sql`suspended.${table}`, condition);
  }
}

export async function restoreAccess(
  db: Database,
  organisationId: string,
): Promise<void> {
  for (const { table, condition } of listRowSets(organisationId)) {
    await moveRows(db, sql`suspended.${table}`, table, condition);
  }
}

/** Lists the members and linked users of a deleted organisation. */
export function listSuspendedUserIds(
  db: Database,
  organisationId: string,
): Promise<string[]> {
  return queryColumn(
    db,
    sql`
      SELECT user_id FROM suspended.memberships WHERE organisation_id = ${organisationId}
      UNION
      SELECT user_id FROM suspended.patient_links WHERE clinic_id = ${organisationId}`,
  );
}
