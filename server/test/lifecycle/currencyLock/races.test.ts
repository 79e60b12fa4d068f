import { describe, expect, it } from 'vitest';
import { createCourse } from '../../../src/directory/courses/courses.service.js';
import { createExpense } from '../../../src/billing/expenses/expenses.service.js';
import { createInvoice } from '../../../src/billing/invoices/invoices.service.js';
import { createPlanItem } from '../../../src/records/plans/plans.service.js';
import { createPriceListItem } from '../../../src/records/priceList/priceList.service.js';
import { insertProducts } from '../../../src/partners/products/productImport.repository.js';
import { createProduct } from '../../../src/partners/products/products.service.js';
import { createTestOrganisation } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { createTestPatient } from '../../support/clinicRecords.js';
import { COURSE_END, COURSE_START } from '../../support/courses.js';
import { runBlockingTransaction } from '../../support/deletion.js';
import { runTestTransaction } from '../../support/notifications.js';
import { queryDatabase } from '../../support/server.js';

const FILLING = { procedure: 'Filling', price: '500', status: 'planned' };
const LINES = [{ description: 'Filling', qty: 1, unitPrice: '300' }];
const RENT = { category: 'rent', amount: '50', date: '2027-02-01' };
const GLOVES = {
  sku: 'GLV',
  name: 'Gloves',
  price: '100.00',
  stock: 1,
  lowStockThreshold: 0,
};
const COURSE = {
  title: 'Veneers',
  start: COURSE_START,
  end: COURSE_END,
  seats: 1,
  fee: '1500',
};

describe.each([
  [
    'invoice',
    'clinic',
    (context, patientId) => createInvoice(context, { patientId, lines: LINES }),
  ],
  [
    'plan item',
    'clinic',
    (context, patientId) => createPlanItem(context, patientId, FILLING),
  ],
  ['expense', 'clinic', context => createExpense(context, RENT)],
  [
    'price list item',
    'clinic',
    context => createPriceListItem(context, FILLING),
  ],
  ['product', 'store', context => createProduct(context, GLOVES)],
  [
    'imported product',
    'store',
    ({ db, organisation }) => insertProducts(db, organisation, [GLOVES]),
  ],
  ['course', 'academy', context => createCourse(context, COURSE)],
])('the first %s', (_recordType, type, createRecord) => {
  /** Returns a member client, and a write that has read the organisation's current currency. */
  async function prepareWrite() {
    const member = await createTestOrganisation({ type });
    const patient = type === 'clinic' ? await createTestPatient(member) : {};
    const organisation = await readBody(member.get(''));
    return {
      member,
      writeAmount: context =>
        createRecord(
          { ...context, organisation, role: 'owner', userId: member.user.id },
          patient.id,
        ),
    };
  }

  it('fails when the currency has changed since its request read it', async () => {
    const { member, writeAmount } = await prepareWrite();
    await readBody(member.patch('', { currency: 'USD' }));

    await expect(runTestTransaction(writeAmount)).rejects.toMatchObject({
      constraint: expect.stringMatching(/currency_fkey$/),
    });
  });

  it('makes a currency change that started before its commit return 409', async () => {
    const { member, writeAmount } = await prepareWrite();

    const response = await runBlockingTransaction(writeAmount, () =>
      member.patch('', { currency: 'USD' }),
    );

    expect(response.status).toBe(409);
  });
});

it('stores a currency with every amount whose parent record has none', async () => {
  const tables = await queryDatabase(`
    SELECT table_name FROM information_schema.columns
    WHERE table_name IN (SELECT tablename FROM pg_tables WHERE schemaname = 'public')
    GROUP BY table_name
    HAVING bool_or(data_type = 'numeric') AND NOT bool_or(column_name LIKE '%currency')
    ORDER BY table_name`);

  expect(tables.map(table => table.table_name)).toEqual([
    'allocations',
    'audit_entries',
    // Its number is a percentage.
    'commission_terms',
    'enrolments',
    'estimate_lines',
    'instalments',
    'invoice_lines',
    'lab_case_events',
    'order_lines',
    // Their writes lock the organisation whose currency the account has.
    'partner_accounts',
    'partner_entries',
    'partner_payments',
    'patient_accounts',
    'write_offs',
  ]);
});
