import type { Context } from '../../context.js';
import { requireFound } from '../../http/errors.js';
import { getLocalDate } from '../../shared/time.js';
import {
  findPatientAccount,
  listUnpaidInstalments,
} from './patientAccounts.repository.js';
import type {
  AccountClinic,
  PatientAccount,
  PatientInstalment,
} from './patientAccounts.schemas.js';

/** The caller checks that the user may read the patient's money. */
export async function getPatientAccount(
  { db, now }: Context,
  clinic: AccountClinic,
  patientId: string,
): Promise<PatientAccount> {
  const today = getLocalDate(now, clinic.timeZone);
  return requireFound(
    await findPatientAccount(db, clinic, patientId, today),
    'patient',
  );
}

/** The caller checks that the user may read the patient's money. */
export function listPatientInstalments(
  { db }: Context,
  patientId: string,
): Promise<PatientInstalment[]> {
  return listUnpaidInstalments(db, patientId);
}
