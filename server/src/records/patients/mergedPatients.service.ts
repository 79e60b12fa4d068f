import type { MemberContext } from '../../context.js';
import type { PatientMerge } from '../../domain.js';
import { eraseStoredResponses } from '../../http/idempotency.js';
import { getLocalDate } from '../../shared/time.js';
import { deleteDuplicate } from './mergedPatients.repository.js';
import { getPatientValues, updatePatient } from './patients.repository.js';
import type { PatientValues } from './patients.schemas.js';

/** Keeps the values of `patient`, fills its empty ones from `duplicate`, and keeps both notes. */
function combineValues(
  patient: PatientValues,
  duplicate: PatientValues,
): PatientValues {
  const birthDate = patient.birthDate ?? duplicate.birthDate;
  const estimatedBirthDate =
    patient.estimatedBirthDate ?? duplicate.estimatedBirthDate;
  const notes = [...new Set([patient.note, duplicate.note])].filter(Boolean);
  return {
    name: patient.name,
    phone: patient.phone ?? duplicate.phone,
    birthDate,
    estimatedBirthDate: birthDate ? null : estimatedBirthDate,
    fileNumber: patient.fileNumber ?? duplicate.fileNumber,
    sex: patient.sex ?? duplicate.sex,
    address: patient.address ?? duplicate.address,
    nationalId: patient.nationalId ?? duplicate.nationalId,
    note: notes.join('\n') || null,
    archived: patient.archived && duplicate.archived,
  };
}

/** Replaces the two rows of `patients` with one. Call it after every domain has moved the duplicate's records. */
export async function combinePatientRows(
  context: MemberContext,
  merge: PatientMerge,
): Promise<void> {
  const { db, now, organisation } = context;
  const values = combineValues(
    await getPatientValues(db, merge.patientId),
    await getPatientValues(db, merge.duplicateId),
  );
  await deleteDuplicate(db, merge);
  await updatePatient(
    db,
    merge.patientId,
    values,
    getLocalDate(now, organisation.timeZone),
  );
  // A later erasure of the patient would not find the responses that have the duplicate's id.
  await eraseStoredResponses(context, [merge.duplicateId]);
}
