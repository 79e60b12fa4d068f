import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createDraftInvoice,
  createIssuedInvoice,
  createTestAppointment,
  createTestPatient,
  createTestPayment,
  postInvoice,
} from '../../support/clinicRecords.js';
import { listTablesContaining } from '../../support/deletion.js';
import {
  attachTestFile,
  createTestPlanItem,
  invoicePlanItem,
  listPatientAuditEntries,
  patchHealthFile,
  putVisitNote,
} from '../../support/patientRecords.js';
import {
  createReturningUser,
  createTestDependant,
  createTestRequest,
  postAcceptance,
} from '../../support/patientView.js';

let clinic;
let patient;

beforeEach(async () => {
  clinic = await createTestClinic();
  patient = await createTestPatient(clinic);
});

function deletePatient(client = clinic) {
  return client.delete(`/patients/${patient.id}`);
}

/** Gives the patient one record of each kind, all of which contain `text`. */
async function createRecordsContaining(text) {
  await readBody(clinic.patch(`/patients/${patient.id}`, { name: text }));
  const appointment = await createTestAppointment(clinic, {
    patientId: patient.id,
    reason: text,
  });
  await readBody(putVisitNote(clinic, appointment, text));
  await readBody(patchHealthFile(clinic, patient, { conditions: [text] }));
  await attachTestFile(clinic, patient, { name: `${text}.png` });
  const planItem = await createTestPlanItem(clinic, patient, {
    procedure: text,
  });
  const invoice = await invoicePlanItem(clinic, planItem);
  await readBody(
    clinic.post(
      `/invoices/${invoice.id}/issue`,
      {},
      { 'Idempotency-Key': 'key-1' },
    ),
  );
  await readBody(clinic.post(`/invoices/${invoice.id}/void`));
}

it("removes the patient's name and clinical text from every table", async () => {
  await createRecordsContaining('Confidential');
  expect(await listTablesContaining('Confidential')).toContain(
    'idempotency_keys',
  );

  await readBody(deletePatient());

  expect(await listTablesContaining('Confidential')).toEqual([]);
});

it("erases a request that was accepted on the patient's record without a link", async () => {
  const guardian = await createReturningUser(clinic);
  const dependant = await createTestDependant(guardian);
  const request = await createTestRequest(guardian, clinic, {
    dependantId: dependant.id,
    reason: 'Abscess',
  });
  await readBody(postAcceptance(clinic, request, { patientId: patient.id }));

  await readBody(deletePatient());

  expect(await listTablesContaining('Abscess')).toEqual([]);
});

it('does not create the patient again on a late retry', async () => {
  const postPatient = () =>
    clinic.post(
      '/patients',
      { name: 'Omar Saleh' },
      { 'Idempotency-Key': 'key-1' },
    );
  const { id } = await readBody(postPatient());
  await readBody(clinic.delete(`/patients/${id}`));

  const response = await postPatient();

  expect(response.body.code).toBe('idempotency_key_reused');
});

it.each([
  ['draft', createDraftInvoice],
  ['issued', createIssuedInvoice],
])(
  'returns 409 while an invoice has the status %s',
  async (_status, createInvoice) => {
    await createInvoice(clinic, { patientId: patient.id });

    const response = await deletePatient();

    expect(response.body).toMatchObject({
      status: 409,
      code: 'patient_has_invoices',
    });
  },
);

describe('with a partly paid invoice that is void', () => {
  let invoice;

  beforeEach(async () => {
    invoice = await createIssuedInvoice(clinic, { patientId: patient.id });
    await createTestPayment(clinic, invoice, { amount: '100' });
    await readBody(clinic.post(`/invoices/${invoice.id}/void`));
    await readBody(deletePatient());
  });

  it('keeps the invoice and its payment without a name', async () => {
    const response = await clinic.get(`/invoices/${invoice.id}`);

    expect(response.body).toMatchObject({
      patientId: null,
      patientName: null,
      payments: [{ amount: '100.00' }],
    });
  });

  it('keeps the income', async () => {
    const response = await clinic.get('/today');

    expect(response.body.monthIncome).toBe('100.00');
  });
});

it('either deletes or invoices a patient when both are requested concurrently', async () => {
  const responses = await Promise.all([
    deletePatient(),
    postInvoice(clinic, { patientId: patient.id }),
  ]);

  expect(responses.map(response => response.statusType).sort()).toEqual([2, 4]);
});

it('records the deletion in the audit log without the name', async () => {
  await readBody(deletePatient());

  expect(await listPatientAuditEntries(clinic, patient)).toMatchObject([
    {
      action: 'patient_deleted',
      actorUserId: clinic.user.id,
      patientName: null,
    },
  ]);
});

it('returns 403 for the front desk', async () => {
  const response = await deletePatient(
    await addTestMember(clinic, 'frontdesk'),
  );

  expect(response.status).toBe(403);
});

it("returns 404 for another clinic's owner", async () => {
  const response = await deletePatient(await createTestClinic());

  expect(response.status).toBe(404);
});
