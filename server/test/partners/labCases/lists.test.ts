import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody, sendConcurrently } from '../../support/client.js';
import { createTestPatient } from '../../support/clinicRecords.js';
import {
  createTestLabCase,
  createTestPartner,
  listLabCaseIds,
  moveLabCase,
} from '../../support/labCases.js';
import { createDeliveredCase } from '../../support/partnerAccounts.js';

let clinic;
let lab;

beforeEach(async () => {
  clinic = await createTestClinic();
  lab = await createTestPartner();
});

describe('the board', () => {
  it('orders a column by due date', async () => {
    const later = await createTestLabCase(clinic, lab, {
      dueDate: '2027-02-20',
    });
    const sooner = await createTestLabCase(clinic, lab, {
      dueDate: '2027-02-03',
    });

    expect(await listLabCaseIds(lab, { status: 'received' })).toEqual([
      sooner.id,
      later.id,
    ]);
  });

  it('counts the cases of each column', async () => {
    for (const status of ['received', 'received', 'ready', 'delivered']) {
      await moveLabCase(lab, await createTestLabCase(clinic, lab), status);
    }

    expect(await readBody(lab.get('/lab-case-counts'))).toEqual({
      received: 2,
      inWork: 0,
      ready: 1,
      deliveredThisMonth: 1,
    });
  });
});

it.each([{}, { status: 'delivered' }, { deliveredMonth: '2027-02' }])(
  'pages through equal sort keys with the query %o',
  async query => {
    await sendConcurrently(3, async () =>
      moveLabCase(lab, await createTestLabCase(clinic, lab), 'delivered'),
    );
    const allIds = await listLabCaseIds(lab, query);
    const { nextCursor } = await readBody(
      lab.get('/lab-cases', { ...query, limit: 2 }),
    );

    const secondPageIds = await listLabCaseIds(lab, {
      ...query,
      cursor: nextCursor,
    });

    expect(secondPageIds).toEqual([allIds[2]]);
  },
);

it("lists one patient's undelivered cases", async () => {
  const openCase = await createTestLabCase(clinic, lab);
  const { patientId } = openCase;
  await moveLabCase(
    lab,
    await createTestLabCase(clinic, lab, { patientId }),
    'delivered',
  );
  await createTestLabCase(clinic, lab);

  expect(
    await listLabCaseIds(clinic, { patientId, status: 'undelivered' }),
  ).toEqual([openCase.id]);
});

it('filters the cases that an external provider delivered in a month', async () => {
  const externalCase = await createDeliveredCase(clinic, undefined, '300');
  await createDeliveredCase(clinic, lab, '900');

  const ids = await listLabCaseIds(clinic, {
    deliveredMonth: '2027-02',
    externalProviderName: 'EL AMAL LAB',
  });

  expect(ids).toEqual([externalCase.id]);
});

describe('the search', () => {
  let labCase;

  beforeEach(async () => {
    const patient = await createTestPatient(clinic, {
      name: 'Chloé أحمد',
      phone: '+201009998887',
      fileNumber: 'F77',
    });
    labCase = await createTestLabCase(clinic, lab, { patientId: patient.id });
    await createTestLabCase(clinic, lab);
  });

  it.each(['1001', '#1001', '١٠٠١', 'احمد CHLOE'])(
    'finds a case by %s',
    async query => {
      expect(await listLabCaseIds(lab, { query })).toEqual([labCase.id]);
    },
  );

  it("follows a change of the patient's name", async () => {
    await readBody(
      clinic.patch(`/patients/${labCase.patientId}`, { name: 'Zoe Martin' }),
    );

    expect(await listLabCaseIds(lab, { query: 'martin' })).toEqual([
      labCase.id,
    ]);
  });

  it("does not keep a deleted patient's name", async () => {
    await readBody(clinic.delete(`/patients/${labCase.patientId}`));

    expect(await listLabCaseIds(lab, { query: 'chloe' })).toEqual([]);
  });

  it('finds a case for the clinic that sent it', async () => {
    expect(await listLabCaseIds(clinic, { query: 'chloe' })).toEqual([
      labCase.id,
    ]);
  });

  it.each([
    ['phone', '9998887'],
    ['file number', 'F77'],
  ])("does not match the patient's %s", async (_field, query) => {
    expect(await listLabCaseIds(lab, { query })).toEqual([]);
  });
});
