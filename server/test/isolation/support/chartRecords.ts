import {
  createTestConsentTemplate,
  createTestEstimate,
  createTestFinding,
  postConsent,
} from '../../support/charts.js';
import { readBody } from '../../support/client.js';
import { createTestPlanItem } from '../../support/patientRecords.js';

export async function createChartRecords({ clinic, user }) {
  const patient = { id: clinic.ids.patient };
  const item = await createTestPlanItem(clinic, patient, {
    tooth: 47,
    procedure: 'Crown',
  });
  const template = await createTestConsentTemplate(clinic);
  const sharedIds = {
    estimate: (await createTestEstimate(clinic, [item], { discount: '50' })).id,
    consent: (await readBody(postConsent(clinic, patient, template))).id,
  };
  Object.assign(user.ids, sharedIds);
  Object.assign(clinic.ids, sharedIds, {
    toothFinding: (await createTestFinding(clinic, patient)).id,
    consentTemplate: template.id,
  });
}
