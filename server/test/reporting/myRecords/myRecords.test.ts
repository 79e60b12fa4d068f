import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createDraftInvoice,
  createIssuedInvoice,
  createTestPayment,
} from '../../support/clinicRecords.js';
import {
  createLinkablePatient,
  linkOwnAccount,
  listItems,
} from '../../support/patientView.js';

let clinic;
let patientId;
let user;
let recordPath;

beforeEach(async () => {
  clinic = await createTestClinic();
  user = await linkOwnAccount(clinic, await createLinkablePatient(clinic));
  patientId = user.link.patientId;
  recordPath = `/me/patient-links/${user.link.id}`;
});

it('lists the treatment plan', async () => {
  await clinic.post(`/patients/${patientId}/plan-items`, {
    tooth: 36,
    procedure: 'Root canal',
    price: '2500',
  });

  expect(await listItems(user, `${recordPath}/plan-items`)).toMatchObject([
    { tooth: 36, procedure: 'Root canal', price: '2500.00' },
  ]);
});

it('returns the health file', async () => {
  await readBody(
    clinic.patch(`/patients/${patientId}/health-file`, {
      version: 0,
      allergies: ['Penicillin'],
    }),
  );

  expect((await user.get(`${recordPath}/health-file`)).body.allergies).toEqual([
    'Penicillin',
  ]);
});

it('lists an issued invoice with its lines', async () => {
  await createIssuedInvoice(clinic, { patientId });

  expect(await listItems(user, `${recordPath}/invoices`)).toMatchObject([
    { total: '300.00', lines: [{ description: 'Filling' }] },
  ]);
});

it('downloads an issued invoice as a PDF', async () => {
  const { id } = await createIssuedInvoice(clinic, { patientId });

  const response = await user.get(`${recordPath}/invoices/${id}/pdf`);

  expect(response.type).toBe('application/pdf');
});

async function createVoidInvoice() {
  const { id } = await createIssuedInvoice(clinic, { patientId });
  return readBody(clinic.post(`/invoices/${id}/void`));
}

describe.each([
  ['a draft', () => createDraftInvoice(clinic, { patientId })],
  ['a void invoice', createVoidInvoice],
  ["another patient's invoice", () => createIssuedInvoice(clinic)],
])('%s', (_name, createInvoice) => {
  it('is not listed', async () => {
    await createInvoice();

    expect(await listItems(user, `${recordPath}/invoices`)).toEqual([]);
  });

  it('cannot be downloaded', async () => {
    const { id } = await createInvoice();

    expect((await user.get(`${recordPath}/invoices/${id}/pdf`)).status).toBe(
      404,
    );
  });
});

it('returns the balance', async () => {
  await createTestPayment(
    clinic,
    await createIssuedInvoice(clinic, { patientId }),
  );

  expect((await user.get(recordPath)).body.balance).toBe('200.00');
});
