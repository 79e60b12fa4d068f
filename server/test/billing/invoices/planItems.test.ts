import { beforeEach, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { countStatuses, sendConcurrently } from '../../support/client.js';
import {
  createDraftInvoice,
  createIssuedInvoice,
  createTestPatient,
  postInvoice,
} from '../../support/clinicRecords.js';
import { createTestPlanItem } from '../../support/patientRecords.js';

let clinic;
let line;
let invoiceFields;

beforeEach(async () => {
  clinic = await createTestClinic();
  const patient = await createTestPatient(clinic);
  const planItem = await createTestPlanItem(clinic, patient);
  line = {
    description: 'Crown',
    qty: 1,
    unitPrice: '500',
    planItemId: planItem.id,
  };
  invoiceFields = { patientId: patient.id, lines: [line] };
});

it('bills a plan item once when several invoices are created concurrently', async () => {
  const responses = await sendConcurrently(4, () =>
    postInvoice(clinic, invoiceFields),
  );

  expect(countStatuses(responses)).toEqual({ 201: 1, 409: 3 });
});

it('bills a plan item again after its invoice is voided', async () => {
  const invoice = await createIssuedInvoice(clinic, invoiceFields);
  await clinic.post(`/invoices/${invoice.id}/void`);

  expect((await postInvoice(clinic, invoiceFields)).status).toBe(201);
});

it('keeps a plan item on its line through an edit', async () => {
  const { id } = await createDraftInvoice(clinic, invoiceFields);

  const response = await clinic.patch(`/invoices/${id}`, {
    lines: [{ ...line, unitPrice: '450' }],
  });

  expect(response.body.lines[0].planItemId).toBe(line.planItemId);
});

it('returns 422 for a plan item on two lines', async () => {
  const response = await postInvoice(clinic, {
    ...invoiceFields,
    lines: [line, line],
  });

  expect(response.body.errors).toEqual([
    { field: 'lines.1.planItemId', code: 'plan_item_not_billable' },
  ]);
});

it("returns 422 for another patient's plan item", async () => {
  expect((await postInvoice(clinic, { lines: [line] })).status).toBe(422);
});
