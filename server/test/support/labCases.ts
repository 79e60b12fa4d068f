import { createTestOrganisation } from './accounts.js';
import { readBody } from './client.js';
import { createTestPatient } from './clinicRecords.js';

const STEPS = ['in_work', 'ready', 'delivered'];

/** Returns the member client of the owner of a published partner, a lab by default. */
export function createTestPartner(fields = {}) {
  return createTestOrganisation({
    type: 'lab',
    name: 'Delta Dental Lab',
    published: true,
    ...fields,
  });
}

/** Sends a lab case for a new patient, unless `fields` overrides that. */
export async function postLabCase(clinic, provider, fields = {}) {
  return clinic.post('/lab-cases', {
    kind: 'lab_case',
    providerOrgId: provider?.id,
    patientId: fields.patientId ?? (await createTestPatient(clinic)).id,
    instructions: 'Light occlusal contact.',
    dueDate: '2027-02-10',
    ...fields,
  });
}

export function createTestLabCase(clinic, provider, fields = {}) {
  return readBody(postLabCase(clinic, provider, fields));
}

export function createExternalLabCase(clinic, fields = {}) {
  return createTestLabCase(clinic, undefined, {
    externalProviderName: 'El Amal Lab',
    ...fields,
  });
}

/** Moves a received case through every step up to `targetStatus`. */
export async function moveLabCase(provider, labCase, targetStatus) {
  for (const status of STEPS.slice(0, STEPS.indexOf(targetStatus) + 1)) {
    await readBody(provider.patch(`/lab-cases/${labCase.id}`, { status }));
  }
}

export function getLabCase(member, labCase) {
  return readBody(member.get(`/lab-cases/${labCase.id}`));
}

export async function listLabCaseIds(member, query = {}) {
  const { items } = await readBody(member.get('/lab-cases', query));
  return items.map(labCase => labCase.id);
}

/** Lists a zirconia crown at 1,200 a tooth, unless `fields` overrides that. */
export function postCasePrice(provider, fields = {}) {
  return provider.post('/case-prices', {
    workType: 'crown',
    material: 'zirconia',
    unit: 'tooth',
    price: '1200',
    ...fields,
  });
}

export function createTestCasePrice(provider, fields = {}) {
  return readBody(postCasePrice(provider, fields));
}
