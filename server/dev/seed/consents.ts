import {
  renderConsent,
  saveConsent,
} from '../../src/records/consents/consents.service.js';
import { createConsentTemplate } from '../../src/records/consentTemplates/consentTemplates.service.js';
import { pickItem } from './actors.js';
import type { DemoClinic } from './clinics.js';

const SIGNATURE =
  'M90 210L120 90L150 180L185 85L205 205L240 160L262 195L290 155L315 195L350 150L380 190L470 140M130 235L460 205';

/** The text is neither medical nor legal, because each clinic writes its own. */
export async function seedConsents({
  owner,
  patients,
}: DemoClinic): Promise<void> {
  const patient = pickItem(patients, 1);
  const template = await createConsentTemplate(owner, {
    title: 'Sample form',
    text: 'This sample shows how a form is read and signed.\nA clinic writes its own text under More > Consent forms.',
  });
  const rendered = await renderConsent(owner, patient.id, {
    templateId: template.id,
    signerName: patient.name,
    signerRole: 'patient',
    signature: SIGNATURE,
    locale: 'en',
  });
  await saveConsent(owner, patient.id, rendered);
}
