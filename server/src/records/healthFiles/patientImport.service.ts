import type { Context } from '../../context.js';
import { insertPatients } from '../patients/patientImport.repository.js';
import type { Patient } from '../patients/patients.schemas.js';
import { insertAllergies } from './healthFileImport.repository.js';

/** `allergies` is null for a patient who has not been asked. */
export async function createImportedPatients(
  context: Context & { userId: string },
  clinicId: string,
  patients: (Omit<Patient, 'clinicId' | 'version'> & {
    allergies: string[] | null;
  })[],
): Promise<void> {
  await insertPatients(context.db, clinicId, patients, context.now);
  await insertAllergies(context.db, clinicId, patients, context);
}
