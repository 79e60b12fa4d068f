// Foreign keys delete an appointment's note, follow-up contacts and grant with the appointment.
import {
  deleteSelectedRecordNotifications,
  getAccount,
} from '../accounts/index.js';
import type { Context, MemberContext } from '../context.js';
import { deleteInBatches } from '../db/deleteInBatches.js';
import { executeStatement, executeStatements, sql } from '../db/query.js';
import { unassignFutureAppointments } from './appointments/appointments.service.js';

export function erasePatient(
  { db, organisation }: MemberContext,
  patientId: string,
): Promise<void> {
  return executeStatements(db, [
    sql`
      DELETE FROM booking_requests
      WHERE clinic_id = ${organisation.id}
        AND appointment_id IN (SELECT id FROM appointments WHERE patient_id = ${patientId})`,
    sql`DELETE FROM appointments WHERE patient_id = ${patientId}`,
  ]);
}

export async function eraseOrganisation(
  { db }: Context,
  id: string,
): Promise<void> {
  await executeStatements(db, [
    sql`DELETE FROM booking_requests WHERE clinic_id = ${id}`,
    sql`DELETE FROM weekly_hours WHERE organisation_id = ${id}`,
    sql`DELETE FROM days_off WHERE clinic_id = ${id}`,
  ]);
  await deleteInBatches(db, sql`appointments`, sql`clinic_id = ${id}`);
}

export async function eraseUser(context: Context, id: string): Promise<void> {
  const { memberships } = await getAccount(context, id);
  for (const { orgId } of memberships) {
    await unassignFutureAppointments(context, orgId, id);
  }
  // A clinic's notification of a request names the user or a dependant.
  await deleteSelectedRecordNotifications(
    context,
    sql`SELECT id FROM active_booking_requests WHERE user_id = ${id}`,
  );
  await executeStatement(
    context.db,
    sql`DELETE FROM booking_requests WHERE user_id = ${id}`,
  );
}
