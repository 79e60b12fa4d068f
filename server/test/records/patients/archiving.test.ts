import { beforeEach, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createTestAppointment,
  createTestPatient,
} from '../../support/clinicRecords.js';

let clinic;
let patient;

beforeEach(async () => {
  clinic = await createTestClinic();
  await createTestPatient(clinic, { name: 'Omar Hassan' });
  patient = await createTestPatient(clinic, { name: 'Mona Hassan' });
  await createTestAppointment(clinic, { patientId: patient.id });
  await readBody(clinic.patch(`/patients/${patient.id}`, { archived: true }));
});

async function listNames(query = {}) {
  const { items } = await readBody(clinic.get('/patients', query));
  return items.map(item => item.name);
}

it('hides an archived patient from search', async () => {
  expect(await listNames({ query: 'hassan' })).toEqual(['Omar Hassan']);
});

it('lists archived patients on request', async () => {
  expect(await listNames({ status: 'archived' })).toEqual(['Mona Hassan']);
});

it("keeps an archived patient's visits", async () => {
  const response = await clinic.get(`/patients/${patient.id}/visits`);

  expect(response.body.items).toMatchObject([{ status: 'confirmed' }]);
});

it('offers an archived patient as a duplicate', async () => {
  const response = await clinic.get('/patient-duplicates', {
    name: 'Mona Hassan',
  });

  expect(response.body.items).toMatchObject([
    { id: patient.id, archived: true },
  ]);
});

it('keeps a patient archived through an edit', async () => {
  const response = await clinic.patch(`/patients/${patient.id}`, {
    fileNumber: '7',
  });

  expect(response.body.archived).toBe(true);
});

it('lists a restored patient again', async () => {
  await readBody(clinic.patch(`/patients/${patient.id}`, { archived: false }));

  expect(await listNames()).toEqual(['Mona Hassan', 'Omar Hassan']);
});
