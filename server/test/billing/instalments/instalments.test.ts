import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createDraftInvoice,
  createIssuedInvoice,
  createTestPayment,
} from '../../support/clinicRecords.js';
import {
  buildSchedule,
  createTestRefund,
  getInvoice,
  putInstalments,
} from '../../support/money.js';
import { clock } from '../../support/server.js';

let clinic;
let invoice;

beforeEach(async () => {
  clinic = await createTestClinic();
  invoice = await createIssuedInvoice(clinic, { total: '300' });
  await putInstalments(clinic, invoice, ['100', '100', '100']);
});

async function listInstalmentValues(field) {
  const { instalments } = await getInvoice(clinic, invoice);
  return instalments.map(instalment => instalment[field]);
}

describe('a schedule', () => {
  it('returns 422 unless it sums to the total', async () => {
    const response = await putInstalments(clinic, invoice, ['150', '100']);

    expect(response.body.errors).toEqual([
      { field: 'instalments', code: 'instalment_sum_mismatch' },
    ]);
  });

  it('is sorted by due date', async () => {
    const instalments = buildSchedule(['50', '250']).reverse();

    await clinic.put(`/invoices/${invoice.id}/instalments`, { instalments });

    expect(await listInstalmentValues('amount')).toEqual(['50.00', '250.00']);
  });

  it('is removed by an empty list', async () => {
    const response = await putInstalments(clinic, invoice, []);

    expect(response.body.instalments).toEqual([]);
  });

  it('returns 409 when it was edited from an earlier version', async () => {
    const response = await clinic.put(`/invoices/${invoice.id}/instalments`, {
      version: invoice.version,
      instalments: buildSchedule(['150', '150']),
    });

    expect(response.body.code).toBe('stale_version');
  });
});

describe('payments', () => {
  it('cover the oldest instalment first, and the next in part', async () => {
    await createTestPayment(clinic, invoice, { amount: '130' });

    expect(await listInstalmentValues('amountDue')).toEqual([
      '0.00',
      '70.00',
      '100.00',
    ]);
  });

  it("set an instalment's paidAt from the payment that completed it", async () => {
    await createTestPayment(clinic, invoice, { amount: '60' });
    clock.advanceTime({ hours: 1 });
    const { paidAt } = await createTestPayment(clinic, invoice, {
      amount: '60',
    });
    clock.advanceTime({ hours: 1 });

    await createTestPayment(clinic, invoice, { amount: '10' });

    expect(await listInstalmentValues('paidAt')).toEqual([paidAt, null, null]);
  });

  it('reopen an instalment after a refund that is still owed', async () => {
    await createTestPayment(clinic, invoice, { amount: '100' });

    await createTestRefund(clinic, invoice, { amount: '40', stillOwed: true });

    expect(await listInstalmentValues('amountDue')).toEqual([
      '40.00',
      '100.00',
      '100.00',
    ]);
  });

  it.each([
    ['EGP', '100.00', ['33.34', '33.33', '33.33']],
    ['KWD', '10.000', ['3.334', '3.333', '3.333']],
  ])(
    'settle %s %s in three rounded parts',
    async (currency, total, amounts) => {
      const owner = await createTestClinic({ currency });
      const splitInvoice = await createIssuedInvoice(owner, { total });
      await readBody(putInstalments(owner, splitInvoice, amounts));

      for (const amount of amounts) {
        await createTestPayment(owner, splitInvoice, { amount });
      }

      expect((await getInvoice(owner, splitInvoice)).status).toBe('paid');
    },
  );
});

describe('a change to the total', () => {
  function correctTotal(unitPrice, fields = {}) {
    return clinic.patch(`/invoices/${invoice.id}`, {
      lines: [{ description: 'Filling', qty: 1, unitPrice }],
      ...fields,
    });
  }

  it.each([
    ['350', ['100.00', '100.00', '150.00']],
    ['170', ['100.00', '70.00']],
    ['0', []],
  ])('to %s adjusts the last instalments', async (total, expectedAmounts) => {
    await correctTotal(total);

    expect(await listInstalmentValues('amount')).toEqual(expectedAmounts);
  });

  it('can include a new schedule', async () => {
    await correctTotal('400', { instalments: buildSchedule(['200', '200']) });

    expect(await listInstalmentValues('amount')).toEqual(['200.00', '200.00']);
  });

  it('is not saved when its schedule is invalid', async () => {
    await correctTotal('400', { instalments: buildSchedule(['200']) });

    expect((await getInvoice(clinic, invoice)).total).toBe('300.00');
  });

  it('by a refund shortens the schedule', async () => {
    await createTestPayment(clinic, invoice, { amount: '300' });

    await createTestRefund(clinic, invoice, { amount: '150' });

    expect(await listInstalmentValues('amount')).toEqual(['100.00', '50.00']);
  });
});

describe('the due list', () => {
  async function listDueDates(query = {}) {
    const { items } = await readBody(clinic.get('/instalments', query));
    return items.map(instalment => instalment.dueDate);
  }

  it.each([
    ['overdue', ['2027-01-01']],
    ['upcoming', ['2027-02-01', '2027-03-01']],
  ])('filters the %s instalments', async (status, expectedDates) => {
    expect(await listDueDates({ status })).toEqual(expectedDates);
  });

  it('starts with the amount due of the oldest unpaid instalment', async () => {
    await createTestPayment(clinic, invoice, { amount: '130' });

    const { items } = await readBody(clinic.get('/instalments'));

    expect(items[0]).toMatchObject({
      number: 2,
      instalmentCount: 3,
      amountDue: '70.00',
      patientName: 'Mona Hassan',
    });
  });

  it('continues after a cursor', async () => {
    const { nextCursor } = await readBody(
      clinic.get('/instalments', { limit: 2 }),
    );

    expect(await listDueDates({ cursor: nextCursor })).toEqual(['2027-03-01']);
  });

  it('omits a void invoice', async () => {
    await clinic.post(`/invoices/${invoice.id}/void`);

    expect(await listDueDates()).toEqual([]);
  });

  it('omits a draft', async () => {
    await readBody(
      putInstalments(clinic, await createDraftInvoice(clinic), ['300']),
    );

    expect(await listDueDates()).toHaveLength(3);
  });
});
