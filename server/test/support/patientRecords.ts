import { readBody } from './client.js';
import { createDraftInvoice } from './clinicRecords.js';
import { uploadTestFile } from './files.js';

export function createTestPriceListItem(clinic, fields = {}) {
  return readBody(
    clinic.post('/price-list-items', {
      procedure: 'Filling',
      price: '500',
      ...fields,
    }),
  );
}

export function postPlanItem(clinic, patient, fields = {}) {
  return clinic.post(`/patients/${patient.id}/plan-items`, {
    tooth: 36,
    procedure: 'Filling',
    price: '500',
    ...fields,
  });
}

export function createTestPlanItem(clinic, patient, fields = {}) {
  return readBody(postPlanItem(clinic, patient, fields));
}

export function invoicePlanItem(clinic, { id, patientId, procedure, price }) {
  return createDraftInvoice(clinic, {
    patientId,
    lines: [
      { planItemId: id, description: procedure, qty: 1, unitPrice: price },
    ],
  });
}

/** Edits a health file that has never been saved, unless `fields` has a `version`. */
export function patchHealthFile(clinic, patient, fields) {
  return clinic.patch(`/patients/${patient.id}/health-file`, {
    version: 0,
    ...fields,
  });
}

/** Returns the file's summary, and the `path` that serves it under the clinic. */
export async function attachTestFile(clinic, patient, fields = {}) {
  const file = await uploadTestFile(clinic, fields);
  const filesPath = `/patients/${patient.id}/health-file/files`;
  await readBody(clinic.post(filesPath, { fileId: file.id }));
  return { ...file, path: `${filesPath}/${file.id}` };
}

export function putVisitNote(clinic, appointment, text, version = 0) {
  return clinic.put(`/appointments/${appointment.id}/note`, { text, version });
}

/** Returns the audit entries about `patient`, newest first. */
export async function listPatientAuditEntries(clinic, patient) {
  const { items } = await readBody(clinic.get('/audit-log'));
  return items.filter(entry => entry.patientId === patient.id);
}
