import { beforeEach, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { createTestPatient } from '../../support/clinicRecords.js';
import {
  createTestPlanItem,
  createTestPriceListItem,
} from '../../support/patientRecords.js';

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
});

async function listProcedures(client) {
  const { items } = await readBody(client.get('/price-list-items'));
  return items.map(item => item.procedure);
}

it('lists procedures alphabetically whatever their case', async () => {
  for (const procedure of ['Scaling', 'crown', 'Bridge']) {
    await createTestPriceListItem(clinic, { procedure });
  }

  expect(await listProcedures(clinic)).toEqual(['Bridge', 'crown', 'Scaling']);
});

it("stores a price with the currency's fraction digits", async () => {
  const kuwaitClinic = await createTestClinic({ currency: 'KWD' });

  const item = await createTestPriceListItem(kuwaitClinic, { price: '12.5' });

  expect(item.price).toBe('12.500');
});

it('returns 422 for another spelling of a listed procedure', async () => {
  await createTestPriceListItem(clinic, { procedure: 'Check-up' });

  const response = await clinic.post('/price-list-items', {
    procedure: 'checkup',
    price: '1',
  });

  expect(response.body.errors).toEqual([
    { field: 'procedure', code: 'already_listed' },
  ]);
});

it('changes the price alone', async () => {
  const item = await createTestPriceListItem(clinic);

  const response = await clinic.patch(`/price-list-items/${item.id}`, {
    price: '600',
  });

  expect(response.body).toEqual({ ...item, price: '600.00', version: 2 });
});

it('deletes an item', async () => {
  const item = await createTestPriceListItem(clinic);

  await readBody(clinic.delete(`/price-list-items/${item.id}`));

  expect(await listProcedures(clinic)).toEqual([]);
});

it('lets staff read the list', async () => {
  await createTestPriceListItem(clinic);
  const staff = await addTestMember(clinic, 'staff');

  expect(await listProcedures(staff)).toEqual(['Filling']);
});

it.each([
  ['frontdesk', 201],
  ['dentist', 403],
])('answers a new item from the role %s with %i', async (role, status) => {
  const member = await addTestMember(clinic, role);

  const response = await member.post('/price-list-items', {
    procedure: 'Crown',
    price: '1',
  });

  expect(response.status).toBe(status);
});

it.each(['patch', 'delete'])(
  "returns 404 for a %s of another clinic's item",
  async method => {
    const item = await createTestPriceListItem(await createTestClinic());

    const response = await clinic[method](`/price-list-items/${item.id}`);

    expect(response.status).toBe(404);
  },
);

it('offers 8 frequent procedures, choosing used and then marked ones', async () => {
  for (const procedure of 'ABCDEFGHZ') {
    await createTestPriceListItem(clinic, { procedure });
  }
  await createTestPriceListItem(clinic, { procedure: 'Y', mark: 'crown' });
  await createTestPlanItem(clinic, await createTestPatient(clinic), {
    procedure: 'Z',
  });

  const { items } = await readBody(clinic.get('/price-list-items/frequent'));

  expect(items.map(item => item.procedure).join('')).toBe('ABCDEFYZ');
});
