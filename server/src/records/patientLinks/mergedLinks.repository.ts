import { queryRows, sql, type Database } from '../../db/query.js';
import type { PatientMerge } from '../../domain.js';

export interface MergedLink {
  id: string;
  patientId: string;
  userId: string;
  isGuardian: boolean;
}

export function listMergedLinks(
  db: Database,
  { patientId, duplicateId }: PatientMerge,
): Promise<MergedLink[]> {
  return queryRows(
    db,
    sql`
      SELECT id, patient_id, user_id, dependant_id IS NOT NULL AS is_guardian
      FROM active_patient_links WHERE patient_id IN (${patientId}, ${duplicateId})`,
  );
}
