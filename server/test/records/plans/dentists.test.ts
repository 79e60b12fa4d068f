import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { patchPlanItem } from '../../support/charts.js';
import { readBody } from '../../support/client.js';
import {
  createTestAppointment,
  createDraftInvoice,
} from '../../support/clinicRecords.js';
import {
  createTestPlanItem,
  invoicePlanItem,
  listPatientAuditEntries,
  postPlanItem,
} from '../../support/patientRecords.js';
import { createLinkablePatient } from '../../support/patientView.js';

let clinic;
let patient;

beforeEach(async () => {
  clinic = await createTestClinic();
  patient = await createLinkablePatient(clinic);
});

function markDone(member, item, fields = {}) {
  return readBody(patchPlanItem(member, item, { status: 'done', ...fields }));
}

it('gives a planned item no dentist by default', async () => {
  const item = await createTestPlanItem(clinic, patient);

  expect(item.dentistUserId).toBeNull();
});

it("records the clinic's only dentist when the front desk marks an item done", async () => {
  const frontDesk = await addTestMember(clinic, 'frontdesk');

  const item = await markDone(
    frontDesk,
    await createTestPlanItem(clinic, patient),
  );

  expect(item.dentistName).toBe('Dr. Karim Adel');
});

it('returns 422 for a member who does not treat patients', async () => {
  const staff = await addTestMember(clinic, 'staff');

  const response = await postPlanItem(clinic, patient, {
    dentistUserId: staff.user.id,
  });

  expect(response.body.errors).toEqual([
    { field: 'dentistUserId', code: 'not_a_dentist' },
  ]);
});

it('accepts the dentist of a past visit who has left the clinic', async () => {
  const { user } = await addTestMember(clinic, 'dentist');
  await createTestAppointment(clinic, {
    patientId: patient.id,
    dentistUserId: user.id,
    start: '2027-02-01T06:00:00.000Z',
  });
  await readBody(clinic.delete(`/members/${user.id}`));

  const item = await createTestPlanItem(clinic, patient, {
    status: 'done',
    dentistUserId: user.id,
  });

  expect(item.dentistUserId).toBe(user.id);
});

describe('with a second dentist', () => {
  let dentist;
  let dentistUserId;

  beforeEach(async () => {
    dentist = await addTestMember(clinic, 'dentist');
    dentistUserId = dentist.user.id;
  });

  function createOwnerInvoice(lineFields) {
    return createDraftInvoice(clinic, {
      patientId: patient.id,
      dentistUserId: clinic.user.id,
      lines: [
        { description: 'Filling', qty: 1, unitPrice: '500', ...lineFields },
      ],
    });
  }

  it("records the dentist who marks a colleague's item done", async () => {
    const item = await createTestPlanItem(clinic, patient, {
      dentistUserId: clinic.user.id,
    });

    expect(await markDone(dentist, item)).toMatchObject({ dentistUserId });
  });

  it('keeps the assigned dentist when the owner marks the item done', async () => {
    const item = await createTestPlanItem(clinic, patient, { dentistUserId });

    expect(await markDone(clinic, item)).toMatchObject({ dentistUserId });
  });

  it('records the owner in place of an assigned dentist who has left', async () => {
    const item = await createTestPlanItem(clinic, patient, { dentistUserId });
    await readBody(clinic.delete(`/members/${dentistUserId}`));

    expect(await markDone(clinic, item)).toMatchObject({
      dentistUserId: clinic.user.id,
    });
  });

  it('records the dentist whom the request names', async () => {
    const item = await createTestPlanItem(clinic, patient);

    expect(await markDone(clinic, item, { dentistUserId })).toMatchObject({
      dentistUserId,
    });
  });

  it('gives an invoice line the dentist who did its item, even after they leave', async () => {
    const item = await createTestPlanItem(dentist, patient, { status: 'done' });
    await readBody(clinic.delete(`/members/${dentistUserId}`));

    const invoice = await createOwnerInvoice({ planItemId: item.id });

    expect(invoice.lines).toMatchObject([
      { dentistUserId, dentistName: 'Dr. Salma Nour' },
    ]);
  });

  it("leaves the line of a planned item to the invoice's dentist", async () => {
    const item = await createTestPlanItem(clinic, patient, { dentistUserId });

    const invoice = await createOwnerInvoice({ planItemId: item.id });

    expect(invoice.lines).toMatchObject([{ dentistUserId: null }]);
  });

  it('gives the line of a planned item its dentist when the invoice has none', async () => {
    const item = await createTestPlanItem(clinic, patient, { dentistUserId });

    const invoice = await invoicePlanItem(clinic, item);

    expect(invoice.lines).toMatchObject([{ dentistUserId }]);
  });

  it('updates the line of an item that is done after it was invoiced', async () => {
    const item = await createTestPlanItem(clinic, patient);
    const { id } = await invoicePlanItem(clinic, item);

    await markDone(dentist, item);

    const invoice = await readBody(clinic.get(`/invoices/${id}`));
    expect(invoice.lines).toMatchObject([{ dentistUserId }]);
  });

  it('audits the move of an invoiced item to another dentist', async () => {
    const item = await createTestPlanItem(clinic, patient, { status: 'done' });
    await invoicePlanItem(clinic, item);

    await readBody(patchPlanItem(dentist, item, { dentistUserId }));

    expect(await listPatientAuditEntries(clinic, patient)).toMatchObject([
      { action: 'invoice_corrected', actorUserId: dentistUserId },
    ]);
  });

  it("audits the move of a line that belonged to the invoice's dentist", async () => {
    const item = await createTestPlanItem(clinic, patient);
    await createOwnerInvoice({ planItemId: item.id });

    await readBody(patchPlanItem(dentist, item, { dentistUserId }));

    expect(await listPatientAuditEntries(clinic, patient)).toMatchObject([
      { action: 'invoice_corrected', actorUserId: dentistUserId },
    ]);
  });

  it('accepts a dentist on a line without an item', async () => {
    const invoice = await createOwnerInvoice({ dentistUserId });

    expect(invoice.lines).toMatchObject([{ dentistUserId }]);
  });
});
