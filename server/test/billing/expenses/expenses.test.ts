import { beforeEach, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createTestExpense,
  listMoneyAuditEntries,
  postExpense,
} from '../../support/money.js';

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
});

async function listExpenses(query = {}) {
  return (await readBody(clinic.get('/expenses', query))).items;
}

it('lists expenses with the latest date first', async () => {
  const later = await createTestExpense(clinic, { date: '2027-01-20' });
  const earlier = await createTestExpense(clinic, { date: '2027-01-05' });

  expect(await listExpenses()).toEqual([later, earlier]);
});

it('filters expenses by category', async () => {
  await createTestExpense(clinic, { category: 'rent' });
  const labExpense = await createTestExpense(clinic, { category: 'lab' });

  expect(await listExpenses({ category: 'lab' })).toEqual([labExpense]);
});

it('returns an expense by its id', async () => {
  const expense = await createTestExpense(clinic);

  expect(await readBody(clinic.get(`/expenses/${expense.id}`))).toEqual(
    expense,
  );
});

it('changes only the fields that are sent', async () => {
  const expense = await createTestExpense(clinic, { note: 'January' });

  const response = await clinic.patch(`/expenses/${expense.id}`, {
    amount: '75.5',
  });

  expect(response.body).toEqual({ ...expense, amount: '75.50', version: 2 });
});

it("returns 409 for the version before a colleague's change", async () => {
  const frontDesk = await addTestMember(clinic, 'frontdesk');
  const { id, version } = await createTestExpense(clinic);
  await frontDesk.patch(`/expenses/${id}`, { amount: '75', version });

  const response = await clinic.patch(`/expenses/${id}`, {
    note: 'January',
    version,
  });

  expect(response.body.code).toBe('stale_version');
});

it.each([
  [
    'patch',
    { action: 'expense_changed', oldAmount: '50.00', newAmount: '75.00' },
  ],
  ['delete', { action: 'expense_deleted', oldAmount: '50.00' }],
])('writes a %s to the audit log', async (method, expectedEntry) => {
  const { id } = await createTestExpense(clinic);

  await clinic[method](`/expenses/${id}`, { amount: '75' });

  expect(await listMoneyAuditEntries(clinic)).toMatchObject([expectedEntry]);
});

it('deletes an expense', async () => {
  const { id } = await createTestExpense(clinic);

  await clinic.delete(`/expenses/${id}`);

  expect(await listExpenses()).toEqual([]);
});

it('merges categories that differ only in case', async () => {
  for (const category of ['Laundry', 'LAUNDRY', 'Rent']) {
    await createTestExpense(clinic, { category });
  }

  expect((await clinic.get('/expense-categories')).body.items).toEqual([
    'Laundry',
    'rent',
  ]);
});

it.each(['0', '1.005'])('returns 422 for the amount %s', async amount => {
  expect((await postExpense(clinic, { amount })).body.errors[0].field).toBe(
    'amount',
  );
});

it.each(['get', 'patch', 'delete'])(
  "returns 404 for a %s of another clinic's expense",
  async method => {
    const { id } = await createTestExpense(await createTestClinic());

    expect((await clinic[method](`/expenses/${id}`)).status).toBe(404);
  },
);

it('returns 403 to a dentist', async () => {
  const dentist = await addTestMember(clinic, 'dentist');

  expect((await dentist.get('/expenses')).status).toBe(403);
});
