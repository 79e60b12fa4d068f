import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { createTestPatient } from '../../support/clinicRecords.js';
import {
  createExternalLabCase,
  createTestLabCase,
  createTestPartner,
  getLabCase,
  postLabCase,
} from '../../support/labCases.js';
import { createTestPlanItem } from '../../support/patientRecords.js';
import { clock } from '../../support/server.js';

let clinic;
let lab;

beforeEach(async () => {
  clinic = await createTestClinic();
  lab = await createTestPartner();
});

function getDefaults(query = {}) {
  return readBody(clinic.get('/lab-case-defaults', query));
}

it('proposes no lab and one week for the first case', async () => {
  expect(await getDefaults()).toMatchObject({
    providerName: null,
    dueDate: '2027-02-08',
  });
});

it('proposes the last lab with as many days as its case had', async () => {
  await createTestLabCase(clinic, lab, { dueDate: '2027-02-05' });
  clock.advanceTime({ days: 1 });

  expect(await getDefaults()).toMatchObject({
    providerOrgId: lab.id,
    dueDate: '2027-02-06',
  });
});

it('proposes a lab that has not joined', async () => {
  await createExternalLabCase(clinic);

  expect(await getDefaults()).toMatchObject({
    providerOrgId: null,
    providerName: 'El Amal Lab',
  });
});

it('skips a lab that is no longer published', async () => {
  await createTestLabCase(clinic, lab);
  await readBody(lab.patch('', { published: false }));

  expect(await getDefaults()).toMatchObject({ providerName: null });
});

describe('a plan item', () => {
  let patient;
  let item;

  beforeEach(async () => {
    patient = await createTestPatient(clinic);
    item = await createTestPlanItem(clinic, patient, { tooth: 47 });
  });

  function sendItem() {
    return createTestLabCase(clinic, lab, {
      patientId: patient.id,
      planItemId: item.id,
      workType: 'crown',
    });
  }

  it('gives its patient and tooth', async () => {
    const { planItem } = await getDefaults({ planItemId: item.id });

    expect(planItem).toMatchObject({
      patientId: patient.id,
      teeth: [47],
      workType: null,
    });
  });

  it('gives the work type of the last case for its procedure', async () => {
    await sendItem();
    const nextItem = await createTestPlanItem(clinic, patient, { tooth: 36 });

    const { planItem } = await getDefaults({ planItemId: nextItem.id });

    expect(planItem).toMatchObject({ workType: 'crown', sentCaseNumber: null });
  });

  it('names the case that was already sent for it', async () => {
    const { number } = await sendItem();

    const { planItem } = await getDefaults({ planItemId: item.id });

    expect(planItem.sentCaseNumber).toBe(number);
  });

  it('can be deleted without its case', async () => {
    const labCase = await sendItem();

    await readBody(
      clinic.delete(`/patients/${patient.id}/plan-items/${item.id}`),
    );

    expect(await getLabCase(clinic, labCase)).toMatchObject({
      planItemId: null,
    });
  });

  it("returns 404 on another patient's case", async () => {
    const response = await postLabCase(clinic, lab, { planItemId: item.id });

    expect(response.status).toBe(404);
  });
});
