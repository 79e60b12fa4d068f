import { createOrganisation } from './api';
import { createPatient, getCairoDate } from './clinicRecords';

/** Returns a client for the owner of a published partner, a lab by default. */
export function createPartner(fields = {}) {
  return createOrganisation({
    type: 'lab',
    name: 'Delta Dental Lab',
    published: true,
    ...fields,
  });
}

/** Sends a zirconia crown for a new patient, unless `fields` says otherwise. */
export async function createLabCase(clinic, lab, fields = {}) {
  return clinic.post('/lab-cases', {
    kind: 'lab_case',
    providerOrgId: lab.id,
    patientId: fields.patientId ?? (await createPatient(clinic)).id,
    workType: 'crown',
    material: 'zirconia',
    dueDate: getCairoDate(5),
    ...fields,
  });
}

/** Refers a new patient for a panoramic X-ray. */
export function createReferral(clinic, centre) {
  return createLabCase(clinic, centre, {
    kind: 'imaging_referral',
    studyType: 'panoramic',
    workType: null,
    material: null,
  });
}

export async function deliverLabCase(lab, labCase) {
  for (const status of ['in_work', 'ready', 'delivered']) {
    await lab.patch(`/lab-cases/${labCase.id}`, { status });
  }
}

export async function openSuppliers(app, clinic) {
  await app.signIn(clinic.user);
  await app.selectTab('More');
  await app.pressButton('Suppliers & Labs');
}
