import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import {
  createDraftInvoice,
  postInvoice,
} from '../../support/clinicRecords.js';
import { createInvoiceWithPayment, getInvoice } from '../../support/money.js';

const refund = { method: 'card', reason: 'Treatment cancelled' };

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
});

it('issues an invoice without a draft', async () => {
  expect((await postInvoice(clinic, { issue: true })).body).toMatchObject({
    status: 'issued',
    number: '1',
  });
});

it('returns 409 when a draft is issued after a colleague changed it', async () => {
  const { id, version } = await createDraftInvoice(clinic);
  await clinic.patch(`/invoices/${id}`, { discount: '50' });

  expect(
    (await clinic.post(`/invoices/${id}/issue`, { version })).body.code,
  ).toBe('stale_version');
});

it.each([
  ['frontdesk', ['edit', 'pay', 'correctPayment', 'void']],
  [
    'owner',
    [
      'edit',
      'pay',
      'refund',
      'correctPayment',
      'writeOff',
      'void',
      'voidAndRefund',
    ],
  ],
])(
  'lists the actions of the role %s on a partly paid invoice',
  async (role, expectedActions) => {
    const invoice = await createInvoiceWithPayment(clinic, { paid: '100' });

    expect(
      (await getInvoice(await addTestMember(clinic, role), invoice))
        .allowedActions,
    ).toEqual(expectedActions);
  },
);

describe('voiding with a refund', () => {
  let invoice;

  beforeEach(async () => {
    invoice = await createInvoiceWithPayment(clinic, { paid: '100' });
  });

  it('refunds what was paid', async () => {
    const response = await clinic.post(`/invoices/${invoice.id}/void`, {
      refund,
    });

    expect(response.body).toMatchObject({
      status: 'void',
      isRefunded: true,
      payments: [{ amount: '100.00' }, { amount: '-100.00', ...refund }],
    });
  });

  it('returns 403 to the front desk', async () => {
    const frontDesk = await addTestMember(clinic, 'frontdesk');

    expect(
      (await frontDesk.post(`/invoices/${invoice.id}/void`, { refund })).status,
    ).toBe(403);
  });

  it('returns 422 together with releasePayments', async () => {
    const response = await clinic.post(`/invoices/${invoice.id}/void`, {
      refund,
      releasePayments: true,
    });

    expect(response.body.errors).toEqual([
      { field: 'refund', code: 'invalid' },
    ]);
  });
});
