import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { createDraftInvoice } from '../../support/clinicRecords.js';
import {
  createInvoiceWithPayment,
  createTestDeposit,
  getPatientAccount,
  postPatientRefund,
  postWriteOff,
  putInstalments,
  readPdfText,
} from '../../support/money.js';
import {
  createLinkablePatient,
  linkOwnAccount,
  listItems,
} from '../../support/patientView.js';
import { clock } from '../../support/server.js';

let clinic;
let patient;
let invoice;

beforeEach(async () => {
  clinic = await createTestClinic();
  patient = await createLinkablePatient(clinic);
  invoice = await createInvoiceWithPayment(clinic, {
    patientId: patient.id,
    total: '300',
    paid: '100',
  });
  clock.advanceTime({ minutes: 1 });
});

/** Returns the type, amount and balance of each entry, earliest first. */
async function listEntries() {
  const entries = await listItems(clinic, `/patients/${patient.id}/statement`);
  return entries
    .reverse()
    .map(({ type, amount, balance }) => [type, amount, balance]);
}

it('keeps a running balance', async () => {
  await postWriteOff(clinic, invoice, '50');

  expect(await listEntries()).toEqual([
    ['invoice', '300.00', '300.00'],
    ['payment', '-100.00', '200.00'],
    ['write_off', '-50.00', '150.00'],
  ]);
});

it('keeps a deposit out of the balance until it is applied', async () => {
  await createTestDeposit(clinic, patient.id, '500');
  await clinic.post(`/invoices/${invoice.id}/apply-deposit`);
  await postPatientRefund(clinic, patient.id, '300');

  expect((await listEntries()).slice(2)).toEqual([
    ['deposit', '500.00', null],
    ['deposit_applied', '-200.00', '0.00'],
    ['deposit_refund', '-300.00', null],
  ]);
});

it('shows a void invoice as the money that it keeps', async () => {
  await clinic.post(`/invoices/${invoice.id}/void`);

  expect(await listEntries()).toEqual([
    ['kept_on_void', '100.00', '100.00'],
    ['payment', '-100.00', '0.00'],
  ]);
});

it('leaves out a draft', async () => {
  await createDraftInvoice(clinic, { patientId: patient.id });

  expect(await listEntries()).toHaveLength(2);
});

it('prints the entries and what is still due', async () => {
  expect(
    await readPdfText(clinic, `/patients/${patient.id}/statement/pdf`),
  ).toContain(
    [
      '1 February 2027 Invoice 1 · Filling 300.00 300.00',
      '1 February 2027 Payment · Cash · Receipt 1 -100.00 200.00',
      'Still due EGP 200.00',
    ].join('\n'),
  );
});

describe('a linked patient', () => {
  let user;
  let recordPath;

  beforeEach(async () => {
    user = await linkOwnAccount(clinic, patient);
    recordPath = `/me/patient-links/${user.link.id}`;
  });

  it("sees the clinic's figures", async () => {
    await createTestDeposit(clinic, patient.id);

    expect(await readBody(user.get(`${recordPath}/account`))).toMatchObject(
      await getPatientAccount(clinic, patient.id),
    );
  });

  it('sees the dates of the unpaid instalments', async () => {
    await putInstalments(clinic, invoice, ['100', '100', '100']);

    expect(
      (await user.get(`${recordPath}/account`)).body.instalments,
    ).toMatchObject([
      { number: 2, dueDate: '2027-02-01' },
      { number: 3, dueDate: '2027-03-01' },
    ]);
  });

  it('does not see the reason for a write-off', async () => {
    await postWriteOff(clinic, invoice);

    const [latestEntry] = await listItems(user, `${recordPath}/statement`);

    expect(latestEntry).toMatchObject({ type: 'write_off', note: '' });
  });
});
