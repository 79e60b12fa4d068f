import { readBody } from './client.js';

export function postMerge(clinic, patient, duplicate, fields = {}) {
  return clinic.post(`/patients/${patient.id}/merge`, {
    duplicatePatientId: duplicate.id,
    ...fields,
  });
}

/** Returns the detail of the merged patient. */
export function mergeTestPatients(clinic, patient, duplicate, fields = {}) {
  return readBody(postMerge(clinic, patient, duplicate, fields));
}
