import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import {
  countStatuses,
  readBody,
  sendConcurrently,
} from '../../support/client.js';
import {
  createDraftInvoice,
  createIssuedInvoice,
  createTestPayment,
  postInvoice,
} from '../../support/clinicRecords.js';
import {
  createInvoiceWithPayment,
  createTestRefund,
  listMoneyAuditEntries,
} from '../../support/money.js';

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
});

function correctInvoice({ id, version }, changes = { discount: '50' }) {
  return clinic.patch(`/invoices/${id}`, { version, ...changes });
}

describe('a correction', () => {
  it('keeps the number and the payments', async () => {
    const invoice = await createInvoiceWithPayment(clinic, {
      total: '300',
      paid: '300',
    });

    const response = await correctInvoice(invoice, { discount: '50' });

    expect(response.body).toMatchObject({
      number: invoice.number,
      payments: [{ id: invoice.payments[0].id, amount: '300.00' }],
      amountDue: '0.00',
    });
  });

  it('is accepted from only one of two people who edited the same version', async () => {
    const invoice = await createIssuedInvoice(clinic);

    const responses = await sendConcurrently(2, () => correctInvoice(invoice));

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
  });

  it('does not overwrite the write-off of a concurrent refund', async () => {
    const invoice = await createInvoiceWithPayment(clinic);
    await createTestRefund(clinic, invoice);

    expect((await correctInvoice(invoice)).body.code).toBe('stale_version');
  });

  it('returns 409 after a concurrent payment', async () => {
    const invoice = await createIssuedInvoice(clinic);
    await createTestPayment(clinic, invoice);

    expect((await correctInvoice(invoice)).body.code).toBe('stale_version');
  });

  it('returns 409 for a void invoice', async () => {
    const invoice = await createIssuedInvoice(clinic);
    await clinic.post(`/invoices/${invoice.id}/void`);

    expect((await correctInvoice(invoice)).body.code).toBe(
      'illegal_transition',
    );
  });
});

describe('the audit log', () => {
  it('holds the old and new totals of a correction', async () => {
    await correctInvoice(await createIssuedInvoice(clinic, { total: '300' }), {
      discount: '50',
    });

    expect(await listMoneyAuditEntries(clinic)).toMatchObject([
      {
        action: 'invoice_corrected',
        invoiceNumber: 1,
        oldAmount: '300.00',
        newAmount: '250.00',
      },
    ]);
  });

  it('holds the total of a voided invoice', async () => {
    const invoice = await createIssuedInvoice(clinic, { total: '300' });

    await clinic.post(`/invoices/${invoice.id}/void`);

    expect(await listMoneyAuditEntries(clinic)).toMatchObject([
      { action: 'invoice_voided', oldAmount: '300.00' },
    ]);
  });

  it('omits an edit to a draft', async () => {
    await readBody(correctInvoice(await createDraftInvoice(clinic)));

    expect(await listMoneyAuditEntries(clinic)).toEqual([]);
  });
});

describe('the treating dentist', () => {
  it('is named on the invoice', async () => {
    const invoice = await createDraftInvoice(clinic, {
      dentistUserId: clinic.user.id,
    });

    expect(invoice.dentistName).toBe('Dr. Karim Adel');
  });

  it('gets 422 when from another clinic', async () => {
    const otherClinic = await createTestClinic();

    const response = await postInvoice(clinic, {
      dentistUserId: otherClinic.user.id,
    });

    expect(response.body.errors).toEqual([
      { field: 'dentistUserId', code: 'not_a_dentist' },
    ]);
  });

  it('stays on a corrected invoice after leaving the clinic', async () => {
    const { user } = await addTestMember(clinic, 'dentist');
    const invoice = await createIssuedInvoice(clinic, {
      dentistUserId: user.id,
    });
    await readBody(clinic.delete(`/members/${user.id}`));

    const response = await correctInvoice(invoice, {
      dentistUserId: user.id,
      discount: '50',
    });

    expect(response.body.dentistUserId).toBe(user.id);
  });
});
