import {
  empty,
  queryRow,
  queryRows,
  sql,
  type Database,
  type Sql,
} from '../../db/query.js';
import { queryColumn } from '../../db/queryColumn.js';
import { buildUnseenCondition } from '../../db/snapshots.js';
import { PATIENT_COLUMNS } from '../patients/patients.repository.js';
import type { DirectoryCursor } from './directoryCursor.js';
import type { DirectoryPatient } from './patientDirectory.schemas.js';

export interface DirectoryState {
  snapshot: string;
  /** Changes when the table is restored from a backup, or rewritten by a migration. */
  fileNode: number;
}

export function getDirectoryState(db: Database): Promise<DirectoryState> {
  return queryRow(
    db,
    sql`SELECT pg_current_snapshot()::text AS snapshot, pg_relation_filenode('patients') AS file_node`,
  );
}

function buildChangeCondition({ seenSnapshot }: DirectoryCursor): Sql {
  return seenSnapshot ? buildUnseenCondition(seenSnapshot) : sql`true`;
}

export function listChangedPatients(
  db: Database,
  clinicId: string,
  cursor: DirectoryCursor,
  limit: number,
): Promise<DirectoryPatient[]> {
  return queryRows(
    db,
    sql`
      SELECT ${PATIENT_COLUMNS}, national_phone, former_file_numbers FROM patients
      WHERE clinic_id = ${clinicId} AND ${buildChangeCondition(cursor)}
        ${cursor.lastId ? sql`AND id > ${cursor.lastId}` : empty}
      ORDER BY id
      LIMIT ${limit}`,
  );
}

export function listDeletedPatientIds(
  db: Database,
  clinicId: string,
  cursor: DirectoryCursor,
): Promise<string[]> {
  return queryColumn(
    db,
    sql`SELECT id FROM deleted_patients WHERE clinic_id = ${clinicId} AND ${buildChangeCondition(cursor)}`,
  );
}
