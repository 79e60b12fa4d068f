import type { UserContext } from '../../context.js';
import { getPatientLink } from '../patientLinks/patientLinks.service.js';
import type { PatientKey } from '../patients/patients.schemas.js';
import { getBalance } from './myRecords.repository.js';
import type { MyRecord } from './myRecords.schemas.js';

/** Throws a 404 unless `linkId` is a current link of the user. */
export async function getLinkedPatient(
  context: UserContext,
  linkId: string,
): Promise<PatientKey> {
  const { patientId, clinic } = await getPatientLink(context, linkId);
  return { id: patientId, clinicId: clinic.id };
}

export async function getMyRecord(
  context: UserContext,
  linkId: string,
): Promise<MyRecord> {
  const link = await getPatientLink(context, linkId);
  return { ...link, ...(await getBalance(context.db, link)) };
}
