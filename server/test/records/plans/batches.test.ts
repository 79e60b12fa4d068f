import { beforeEach, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { createLinkablePatient, listItems } from '../../support/patientView.js';

let clinic;
let patient;

beforeEach(async () => {
  clinic = await createTestClinic();
  patient = await createLinkablePatient(clinic);
});

const FILLING = { procedure: 'Filling', price: '500' };

function postBatch(items) {
  return clinic.post(`/patients/${patient.id}/plan-items/batch`, { items });
}

function listPlan() {
  return listItems(clinic, `/patients/${patient.id}/plan-items`);
}

it('adds the items in order, with their phases and surfaces', async () => {
  await readBody(
    postBatch([
      { ...FILLING, tooth: 24, surfaces: ['M', 'O'] },
      { ...FILLING, tooth: 16, phase: 2 },
    ]),
  );

  expect(await listPlan()).toMatchObject([
    { tooth: 24, surfaces: ['M', 'O'], phase: 1 },
    { tooth: 16, surfaces: [], phase: 2 },
  ]);
});

it('adds no item when one has surfaces without a tooth', async () => {
  const response = await postBatch([FILLING, { ...FILLING, surfaces: ['O'] }]);

  expect(response.status).toBe(422);
  expect(await listPlan()).toEqual([]);
});
