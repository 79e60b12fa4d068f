import { readFile } from 'node:fs/promises';
import Big from 'big.js';
import { describe, expect, it } from 'vitest';
import { migrateDatabase } from '../../src/db/migrateDatabase.js';
import { createMemberClient, signInUser } from '../support/accounts.js';
import { readBody } from '../support/client.js';
import { createTestPayment } from '../support/clinicRecords.js';
import {
  createTestRefund,
  getInvoice,
  postCheckout,
} from '../support/money.js';
import { queryDatabase } from '../support/server.js';
import { createReleasedDatabase, databaseUrl } from './releasedDatabase.js';

await createReleasedDatabase();
await queryDatabase(
  await readFile(new URL('moneyAt0330.sql', import.meta.url), 'utf8'),
);

// The released definitions of a day's income and of a patient's balance.
const releasedDays = await queryDatabase(`
  SELECT (paid_at AT TIME ZONE 'Africa/Cairo')::date AS date, sum(amount) AS income FROM payments GROUP BY 1 ORDER BY 1`);
const releasedPatients = await queryDatabase(`
  SELECT patient_id AS id, name, sum(total - paid_total) AS balance
  FROM invoices JOIN patients ON patients.id = patient_id
  WHERE status NOT IN ('draft', 'void') GROUP BY 1, 2 ORDER BY 2`);
const releasedInvoices = await queryDatabase('SELECT * FROM invoices');

const INDEX_QUERY =
  "SELECT indexname FROM pg_indexes WHERE tablename IN ('invoices', 'payments')";
const releasedIndexes = await queryDatabase(INDEX_QUERY);

await migrateDatabase(databaseUrl);
const clinic = createMemberClient(
  releasedInvoices[0].clinic_id,
  await signInUser({ destination: '+201000000001' }),
);

function findReleasedInvoice(number) {
  return releasedInvoices.find(invoice => invoice.number === number);
}

function getNumberedInvoice(number) {
  return getInvoice(clinic, findReleasedInvoice(number));
}

async function getBalance(patientId) {
  return (await readBody(clinic.get(`/patients/${patientId}`))).balance;
}

describe('the upgrade', () => {
  it.each(releasedDays)(
    'keeps the income of $date at $income',
    async ({ date, income }) => {
      expect(
        await readBody(clinic.get('/reports/daily', { date })),
      ).toMatchObject({ income });
    },
  );

  it.each(releasedPatients)(
    'keeps the balance of $name at $balance',
    async ({ id, balance }) => {
      expect(await getBalance(id)).toBe(balance);
    },
  );

  it("covers the patient's next invoice with an excess", async () => {
    expect(await getNumberedInvoice(3)).toMatchObject({
      status: 'paid',
      paidTotal: '200.00',
    });
  });

  it('covers the earliest instalments with an excess', async () => {
    const { instalments } = await getNumberedInvoice(11);

    expect(instalments.map(({ amountDue }) => amountDue)).toEqual([
      '0.00',
      '0.00',
      '70.00',
    ]);
  });

  it("turns a refund's added discount into a write-off", async () => {
    expect(await getNumberedInvoice(5)).toMatchObject({
      discount: '20.00',
      writeOffs: [{ amount: '100.00', reason: 'Goodwill' }],
    });
  });

  it("limits that write-off to the invoice's present discount", async () => {
    expect(await getNumberedInvoice(6)).toMatchObject({
      discount: '0.00',
      writeOffTotal: '40.00',
    });
  });

  it('keeps the excess of a void invoice on it', async () => {
    expect((await getNumberedInvoice(8)).paidTotal).toBe('350.00');
  });

  it("gives a deleted patient's payments no patient", async () => {
    expect((await getNumberedInvoice(10)).payments).toMatchObject([
      { patientId: null },
      { patientId: null },
    ]);
  });

  it('keeps every index of the invoices and payments', async () => {
    expect(await queryDatabase(INDEX_QUERY)).toEqual(
      expect.arrayContaining(releasedIndexes),
    );
  });

  it('marks a recent visit with an invoice as checked out', async () => {
    const invoice = findReleasedInvoice(7);

    const response = await clinic.get(
      `/appointments/${invoice.appointment_id}`,
    );

    expect(response.body.checkedOutAt).toBe(invoice.issued_at);
  });
});

// These tests write, so they follow those that read the upgraded rows.
describe('the upgraded ledger', () => {
  it('numbers the next receipt after the released payments', async () => {
    const [{ count }] = await queryDatabase(
      'SELECT count(*)::integer FROM payments WHERE amount > 0',
    );

    expect(
      (await createTestPayment(clinic, findReleasedInvoice(9))).receiptNumber,
    ).toBe(count + 1);
  });

  it('takes an increase of a refund from the remaining credit', async () => {
    const { id, patientId, payments } = await getNumberedInvoice(4);

    await clinic.patch(`/invoices/${id}/refunds/${payments[1].id}`, {
      amount: '40',
    });

    expect(await getBalance(patientId)).toBe('-60.00');
  });

  it('deletes a refund with its write-off', async () => {
    const { id, payments } = await getNumberedInvoice(5);

    await clinic.delete(`/invoices/${id}/refunds/${payments[1].id}`);

    expect(await getNumberedInvoice(5)).toMatchObject({
      total: '280.00',
      paidTotal: '280.00',
    });
  });

  it('refunds the void invoice of a deleted patient', async () => {
    await createTestRefund(clinic, findReleasedInvoice(10), { amount: '250' });

    expect((await getNumberedInvoice(10)).isRefunded).toBe(true);
  });

  it.each(releasedPatients)('takes a checkout for $name', async ({ id }) => {
    const balance = await getBalance(id);

    await postCheckout(clinic, id, {
      lines: [{ description: 'Crown', qty: 1, unitPrice: '1000' }],
      payments: [{ method: 'cash', amount: '400' }],
    });

    expect(await getBalance(id)).toBe(new Big(balance).plus(600).toFixed(2));
  });
});
