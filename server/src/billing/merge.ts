import type { MemberContext } from '../context.js';
import { executeStatements, sql } from '../db/query.js';
import type { PatientMerge } from '../domain.js';
import { settlePatientAccount } from './ledger/ledger.service.js';

export async function mergePatients(
  context: MemberContext,
  { patientId, duplicateId }: PatientMerge,
): Promise<void> {
  await executeStatements(context.db, [
    sql`UPDATE invoices SET patient_id = ${patientId} WHERE patient_id = ${duplicateId}`,
    sql`UPDATE payments SET patient_id = ${patientId} WHERE patient_id = ${duplicateId}`,
  ]);
  // One file's credit covers the other's dues from now on, so that Outstanding stays the same for earlier dates.
  await settlePatientAccount(context, patientId, context.now.toISOString());
}
