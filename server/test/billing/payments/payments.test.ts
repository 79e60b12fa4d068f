import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { countStatuses, sendConcurrently } from '../../support/client.js';
import {
  createDraftInvoice,
  createIssuedInvoice,
  createTestAppointment,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import { START_TIME } from '../../support/server.js';

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
});

describe('a payment on an invoice', () => {
  function postPayment(member, invoice, fields = {}) {
    return member.post(`/invoices/${invoice.id}/payments`, {
      amount: '100',
      method: 'cash',
      ...fields,
    });
  }

  it("is listed among the invoice's payments", async () => {
    const invoice = await createIssuedInvoice(clinic);
    const { body: payment } = await postPayment(clinic, invoice);

    const response = await clinic.get(`/invoices/${invoice.id}/payments`);

    expect(response.body.items).toEqual([payment]);
  });

  it('returns 409 for a draft', async () => {
    const response = await postPayment(
      clinic,
      await createDraftInvoice(clinic),
    );

    expect(response.status).toBe(409);
  });

  it.each(['0', '-5', '1e3', ''])(
    'returns 422 for the amount "%s"',
    async amount => {
      const response = await postPayment(
        clinic,
        await createIssuedInvoice(clinic),
        { amount },
      );

      expect(response.body.errors[0].field).toBe('amount');
    },
  );

  it('returns 422 for a paidAt in the future', async () => {
    const response = await postPayment(
      clinic,
      await createIssuedInvoice(clinic),
      { paidAt: getCairoInstant('12:00') },
    );

    expect(response.body.errors).toEqual([
      { field: 'paidAt', code: 'in_future' },
    ]);
  });

  it('returns 403 when the front desk backdates it', async () => {
    const frontDesk = await addTestMember(clinic, 'frontdesk');
    const paidAt = getCairoInstant('23:59', '2027-01-31');

    const response = await postPayment(
      frontDesk,
      await createIssuedInvoice(clinic),
      { paidAt },
    );

    expect(response.status).toBe(403);
  });
});

describe('a payment on an appointment', () => {
  let appointment;

  beforeEach(async () => {
    appointment = await createTestAppointment(clinic);
  });

  function takePayment(fields = {}) {
    const lines = [{ description: 'Check-up', qty: 1, unitPrice: '300' }];
    return clinic.post(`/appointments/${appointment.id}/payment`, {
      lines,
      method: 'card',
      ...fields,
    });
  }

  it('creates, issues and pays an invoice', async () => {
    const response = await takePayment();

    expect(response.body).toMatchObject({
      patientId: appointment.patientId,
      number: '1',
      status: 'paid',
      payments: [{ amount: '300.00', method: 'card' }],
    });
  });

  it('records that the appointment was checked out', async () => {
    await takePayment();

    expect(
      (await clinic.get(`/appointments/${appointment.id}`)).body.checkedOutAt,
    ).toBe(START_TIME);
  });

  it('leaves no invoice when the payment is invalid', async () => {
    await takePayment({ amount: '0.001' });

    expect((await clinic.get('/invoices')).body.items).toEqual([]);
  });

  it('bills the appointment once when two people take payment concurrently', async () => {
    const responses = await sendConcurrently(2, () => takePayment());

    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 1 });
  });
});
