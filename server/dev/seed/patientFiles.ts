import { updateHealthFile } from '../../src/records/healthFiles/healthFiles.service.js';
import { createPatient } from '../../src/records/patients/patients.service.js';
import type { DemoClinics } from './clinics.js';

/** Adds a patient with every detail and health alert, and a second file of his that the owner can merge. */
export async function seedPatientFiles({
  nileSmile: { owner },
}: DemoClinics): Promise<void> {
  const phone = '+201115550190';
  const patient = await createPatient(owner, {
    name: 'عبد الله السيد',
    phone,
    birthDate: '1961-07-02',
    fileNumber: '412',
    sex: 'male',
    address: '٩ شارع الجمهورية، عابدين',
    nationalId: '26107020000000',
    note: 'Prefers mornings. His son brings him.',
  });
  await updateHealthFile(owner, patient, {
    version: 0,
    allergies: [],
    conditions: ['Hepatitis C'],
    medications: ['Warfarin'],
  });
  const duplicate = await createPatient(owner, {
    name: 'عبدالله السيد محمود',
    phone,
    age: 65,
    fileNumber: '987',
  });
  await updateHealthFile(owner, duplicate, {
    version: 0,
    allergies: ['Sulfa'],
  });
}
