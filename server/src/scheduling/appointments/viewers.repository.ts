import {
  queryOptionalRow,
  queryPreparedRows,
  sql,
  type Database,
} from '../../db/query.js';

/** A user who follows an appointment, with the fields that their notifications may contain. */
interface AppointmentViewer {
  userId: string;
  appointmentId: string;
  patientId: string;
  /** The user's or their dependant's name. A viewer may have no right to the name on the clinic's record. */
  personName: string;
  clinicName: string;
  start: string;
  timeZone: string;
}

function listAppointmentViewers(
  db: Database,
  appointmentId: string,
): Promise<AppointmentViewer[]> {
  return queryPreparedRows(
    db,
    sql`
      SELECT viewers.user_id, viewers.appointment_id, appointments.patient_id,
        coalesce(dependants.name, users.display_name) AS person_name,
        clinics.name AS clinic_name, appointments.starts_at AS start, clinics.time_zone
      FROM appointment_viewers viewers
      JOIN appointments ON appointments.id = viewers.appointment_id
      JOIN organisations clinics ON clinics.id = appointments.clinic_id
      JOIN users ON users.id = viewers.user_id
      LEFT JOIN dependants ON dependants.id = viewers.dependant_id
      WHERE viewers.appointment_id = ${appointmentId}`,
  );
}

export async function listViewers(
  db: Database,
  appointmentIds: string[],
): Promise<AppointmentViewer[]> {
  const viewers: AppointmentViewer[] = [];
  for (const id of appointmentIds) {
    viewers.push(...(await listAppointmentViewers(db, id)));
  }
  return viewers;
}

/** Returns the clinic of an appointment that `userId` follows. */
export function findViewedClinic(
  db: Database,
  userId: string,
  appointmentId: string,
): Promise<{ id: string; timeZone: string } | undefined> {
  return queryOptionalRow(
    db,
    sql`
      SELECT clinics.id, clinics.time_zone FROM appointment_viewers viewers
      JOIN appointments ON appointments.id = viewers.appointment_id
      JOIN organisations clinics ON clinics.id = appointments.clinic_id
      WHERE viewers.appointment_id = ${appointmentId} AND viewers.user_id = ${userId}`,
  );
}
