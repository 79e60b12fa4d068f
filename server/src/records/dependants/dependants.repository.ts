import {
  queryOptionalRow,
  queryRow,
  queryRows,
  sql,
  type Database,
} from '../../db/query.js';
import type {
  Dependant,
  DependantChanges,
  NewDependant,
} from './dependants.schemas.js';

const DEPENDANT_COLUMNS = sql`id, name, birth_date, relation, version`;

export function listDependants(
  db: Database,
  userId: string,
): Promise<Dependant[]> {
  return queryRows(
    db,
    sql`SELECT ${DEPENDANT_COLUMNS} FROM dependants WHERE user_id = ${userId} ORDER BY birth_date, id`,
  );
}

export function findDependant(
  db: Database,
  userId: string,
  id: string,
): Promise<Dependant | undefined> {
  return queryOptionalRow(
    db,
    sql`SELECT ${DEPENDANT_COLUMNS} FROM dependants WHERE user_id = ${userId} AND id = ${id}`,
  );
}

export function insertDependant(
  db: Database,
  userId: string,
  { name, birthDate, relation }: NewDependant,
): Promise<Dependant> {
  return queryRow(
    db,
    sql`
      INSERT INTO dependants (user_id, name, birth_date, relation)
      VALUES (${userId}, ${name}, ${birthDate}, ${relation})
      RETURNING ${DEPENDANT_COLUMNS}`,
  );
}

export function updateDependant(
  db: Database,
  userId: string,
  id: string,
  { name, birthDate, relation }: DependantChanges,
): Promise<Dependant | undefined> {
  return queryOptionalRow(
    db,
    sql`
      UPDATE dependants SET
        name = coalesce(${name}, name),
        birth_date = coalesce(${birthDate}, birth_date),
        relation = coalesce(${relation}, relation)
      WHERE user_id = ${userId} AND id = ${id}
      RETURNING ${DEPENDANT_COLUMNS}`,
  );
}

export function deleteDependant(
  db: Database,
  userId: string,
  id: string,
): Promise<{ id: string } | undefined> {
  return queryOptionalRow(
    db,
    sql`DELETE FROM dependants WHERE user_id = ${userId} AND id = ${id} RETURNING id`,
  );
}

export interface FollowedPatient {
  clinicId: string;
  patientId: string;
  isLinked: boolean;
  name: string;
  birthDate: string | null;
}

/** Returns the records that the user follows for this dependant, through a link or a grant. */
export function listFollowedPatients(
  db: Database,
  userId: string,
  id: string,
): Promise<FollowedPatient[]> {
  return queryRows(
    db,
    sql`
      SELECT clinic_id, patient_id, is_linked, name, birth_date
      FROM (
        SELECT patient_id, true AS is_linked FROM active_patient_links
        WHERE user_id = ${userId} AND dependant_id = ${id}
        UNION
        SELECT patient_id, false FROM active_appointment_grants
        JOIN appointments ON appointments.id = appointment_id
        WHERE user_id = ${userId} AND dependant_id = ${id}
      ) followed
      JOIN patients ON patients.id = patient_id`,
  );
}

export function listDependantRequests(
  db: Database,
  userId: string,
  id: string,
): Promise<{ id: string; clinicId: string }[]> {
  return queryRows(
    db,
    sql`SELECT id, clinic_id FROM active_booking_requests WHERE user_id = ${userId} AND dependant_id = ${id}`,
  );
}
