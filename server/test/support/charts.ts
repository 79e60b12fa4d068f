import { readBody } from './client.js';

export const SIGNATURE = 'M90 210L120 90L205 205M130 235L460 205';

export function postFinding(clinic, patient, fields = {}) {
  return clinic.post(`/patients/${patient.id}/tooth-findings`, {
    tooth: 36,
    type: 'filling',
    ...fields,
  });
}

export function createTestFinding(clinic, patient, fields = {}) {
  return readBody(postFinding(clinic, patient, fields));
}

export function postEstimate(clinic, items, fields = {}) {
  return clinic.post(`/patients/${items[0].patientId}/estimates`, {
    planItemIds: items.map(item => item.id),
    ...fields,
  });
}

export function createTestEstimate(clinic, items, fields = {}) {
  return readBody(postEstimate(clinic, items, fields));
}

export function getEstimatePath({ id, patientId }) {
  return `/patients/${patientId}/estimates/${id}`;
}

export function postEstimateAcceptance(clinic, estimate) {
  return clinic.post(`${getEstimatePath(estimate)}/accept`);
}

export async function createAcceptedEstimate(clinic, items, fields = {}) {
  const estimate = await createTestEstimate(clinic, items, fields);
  return readBody(postEstimateAcceptance(clinic, estimate));
}

export function patchPlanItem(clinic, { id, patientId }, changes) {
  return clinic.patch(`/patients/${patientId}/plan-items/${id}`, changes);
}

export function createTestConsentTemplate(clinic, fields = {}) {
  return readBody(
    clinic.post('/consent-templates', {
      title: 'Sample form',
      text: 'First paragraph.\nSecond paragraph.',
      ...fields,
    }),
  );
}

export function postConsent(
  clinic,
  patient,
  template,
  fields = {},
  headers = {},
) {
  return clinic.post(
    `/patients/${patient.id}/consents`,
    {
      templateId: template.id,
      version: template.version,
      signerName: 'Hoda Kamel',
      signerRole: 'guardian',
      signature: SIGNATURE,
      ...fields,
    },
    headers,
  );
}

/** Signs a new template. */
export async function createTestConsent(clinic, patient, fields = {}) {
  const template = await createTestConsentTemplate(clinic);
  return readBody(postConsent(clinic, patient, template, fields));
}
