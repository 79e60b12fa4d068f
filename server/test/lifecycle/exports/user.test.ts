import { expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createDraftInvoice,
  createIssuedInvoice,
  createTestAppointment,
  createTestPayment,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import {
  downloadExport,
  getAllText,
  readTable,
} from '../../support/exports.js';
import { createTestRefund } from '../../support/money.js';
import { attachTestFile, putVisitNote } from '../../support/patientRecords.js';
import {
  createLinkablePatient,
  linkOwnAccount,
  listItems,
  unlinkAccount,
} from '../../support/patientView.js';

async function createLinkedUser() {
  const clinic = await createTestClinic();
  const patient = await createLinkablePatient(clinic);
  return { clinic, patient, user: await linkOwnAccount(clinic, patient) };
}

it('holds the account', async () => {
  const { user } = await createLinkedUser();

  expect(readTable(await downloadExport(user), 'account')).toMatchObject([
    { id: user.id, phone: `\t${user.destination}` },
  ]);
});

it("writes an appointment's time in its clinic's time zone", async () => {
  const { clinic, patient, user } = await createLinkedUser();
  await createTestAppointment(clinic, {
    patientId: patient.id,
    start: getCairoInstant('11:00'),
  });

  expect(readTable(await downloadExport(user), 'appointments')).toMatchObject([
    { starts_at: '2027-02-01 11:00:00', time_zone: 'Africa/Cairo' },
  ]);
});

it("includes the files of a linked record's health file", async () => {
  const { clinic, patient, user } = await createLinkedUser();
  const file = await attachTestFile(clinic, patient);

  expect(Object.keys(await downloadExport(user))).toContain(
    `files/${file.id}/${file.name}`,
  );
});

it("holds only the linked record's issued invoices", async () => {
  const { clinic, patient, user } = await createLinkedUser();
  const { id } = await createIssuedInvoice(clinic, { patientId: patient.id });
  await createDraftInvoice(clinic, { patientId: patient.id });
  await createIssuedInvoice(clinic);

  expect(readTable(await downloadExport(user), 'invoices')).toMatchObject([
    { id },
  ]);
});

it('holds no visit note or refund reason', async () => {
  const { clinic, patient, user } = await createLinkedUser();
  const appointment = await createTestAppointment(clinic, {
    patientId: patient.id,
  });
  await readBody(putVisitNote(clinic, appointment, 'Internal note'));
  const invoice = await createIssuedInvoice(clinic, { patientId: patient.id });
  await createTestPayment(clinic, invoice, { amount: '300' });
  await createTestRefund(clinic, invoice, {
    amount: '100',
    reason: 'Internal reason',
  });

  expect(getAllText(await downloadExport(user))).not.toContain('Internal');
});

it('omits a record whose link has ended', async () => {
  const { clinic, patient, user } = await createLinkedUser();
  await createIssuedInvoice(clinic, { patientId: patient.id });
  await unlinkAccount(clinic, user.link);

  expect(getAllText(await downloadExport(user))).not.toContain(patient.id);
});

it("holds none of the patients of a member's clinic", async () => {
  const { clinic, patient } = await createLinkedUser();
  await createTestAppointment(clinic, { patientId: patient.id });

  expect(getAllText(await downloadExport(clinic.user))).not.toContain(
    patient.name,
  );
});

it("is recorded in the linked clinic's audit log", async () => {
  const { clinic, patient, user } = await createLinkedUser();

  await downloadExport(user);

  expect(
    await listItems(clinic, '/audit-log', { category: 'data' }),
  ).toMatchObject([{ action: 'user_data_exported', patientId: patient.id }]);
});
