import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { createTestPatient } from '../../support/clinicRecords.js';
import {
  createTestPlanItem,
  createTestPriceListItem,
  invoicePlanItem,
  postPlanItem,
} from '../../support/patientRecords.js';
import { START_TIME, clock } from '../../support/server.js';

let clinic;
let patient;

beforeEach(async () => {
  clinic = await createTestClinic();
  patient = await createTestPatient(clinic);
});

function getItemPath(item) {
  return `/patients/${item.patientId}/plan-items/${item.id}`;
}

async function listItems() {
  const { items } = await readBody(
    clinic.get(`/patients/${patient.id}/plan-items`),
  );
  return items;
}

it('creates a planned item without a tooth', async () => {
  const item = await createTestPlanItem(clinic, patient, { tooth: undefined });

  expect(item).toMatchObject({
    tooth: null,
    price: '500.00',
    status: 'planned',
    invoiceId: null,
  });
});

it.each([11, 28, 48, 51, 65, 85])('accepts the tooth %i', async tooth => {
  const item = await createTestPlanItem(clinic, patient, { tooth });

  expect(item.tooth).toBe(tooth);
});

it.each([0, 8, 19, 20, 49, 56, 86, 91, 111, -11, 11.5])(
  'returns 422 for the tooth %d',
  async tooth => {
    const response = await postPlanItem(clinic, patient, { tooth });

    expect(response.body).toMatchObject({
      status: 422,
      errors: [{ field: 'tooth' }],
    });
  },
);

it('keeps an item at 500 when the list price rises to 600', async () => {
  const { id, procedure, price } = await createTestPriceListItem(clinic, {
    price: '500',
  });
  await createTestPlanItem(clinic, patient, { procedure, price });

  await readBody(clinic.patch(`/price-list-items/${id}`, { price: '600' }));

  expect(await listItems()).toMatchObject([{ price: '500.00' }]);
});

it('lists planned items first, in the order in which they were added', async () => {
  await createTestPlanItem(clinic, patient, { tooth: 11, status: 'cancelled' });
  await createTestPlanItem(clinic, patient, { tooth: 12, status: 'done' });
  await createTestPlanItem(clinic, patient, { tooth: 14 });
  await createTestPlanItem(clinic, patient, { tooth: 13 });

  const items = await listItems();

  expect(items.map(item => item.tooth)).toEqual([14, 13, 12, 11]);
});

describe('doneAt', () => {
  it('is unchanged by a later edit', async () => {
    const item = await createTestPlanItem(clinic, patient, { status: 'done' });
    clock.advanceTime({ hours: 1 });

    const response = await clinic.patch(getItemPath(item), {
      tooth: 37,
      status: 'done',
    });

    expect(response.body.doneAt).toBe(START_TIME);
  });

  it('is cleared when the item is planned again', async () => {
    const item = await createTestPlanItem(clinic, patient, { status: 'done' });

    const response = await clinic.patch(getItemPath(item), {
      status: 'planned',
    });

    expect(response.body.doneAt).toBeNull();
  });
});

it('deletes an item', async () => {
  const item = await createTestPlanItem(clinic, patient);

  await readBody(clinic.delete(getItemPath(item)));

  expect(await listItems()).toEqual([]);
});

describe('an item on an invoice', () => {
  let item;
  let invoice;

  beforeEach(async () => {
    item = await createTestPlanItem(clinic, patient);
    invoice = await invoicePlanItem(clinic, item);
  });

  it('names the invoice', async () => {
    expect(await listItems()).toMatchObject([{ invoiceId: invoice.id }]);
  });

  it('can be marked done', async () => {
    const response = await clinic.patch(getItemPath(item), {
      price: '500',
      status: 'done',
    });

    expect(response.body.status).toBe('done');
  });

  it.each([{ price: '400' }, { status: 'cancelled' }])(
    'refuses the change %o',
    async changes => {
      const response = await clinic.patch(getItemPath(item), changes);

      expect(response.body.code).toBe('plan_item_on_invoice');
    },
  );

  it('cannot be deleted', async () => {
    const response = await clinic.delete(getItemPath(item));

    expect(response.body.code).toBe('plan_item_on_invoice');
  });

  it('is released when the invoice is voided', async () => {
    await readBody(clinic.post(`/invoices/${invoice.id}/issue`));

    await readBody(clinic.post(`/invoices/${invoice.id}/void`));

    expect(await listItems()).toMatchObject([{ invoiceId: null }]);
  });
});

it('either invoices or cancels an item when both are requested concurrently', async () => {
  const item = await createTestPlanItem(clinic, patient);

  const results = await Promise.allSettled([
    invoicePlanItem(clinic, item),
    readBody(clinic.patch(getItemPath(item), { status: 'cancelled' })),
  ]);

  expect(results.map(result => result.status).sort()).toEqual([
    'fulfilled',
    'rejected',
  ]);
});

it('returns 403 when staff add an item', async () => {
  const response = await postPlanItem(
    await addTestMember(clinic, 'staff'),
    patient,
  );

  expect(response.status).toBe(403);
});

it("returns 404 for a new item on another clinic's patient", async () => {
  const response = await postPlanItem(await createTestClinic(), patient);

  expect(response.status).toBe(404);
});

it("returns 404 for the plan of another clinic's patient", async () => {
  const otherClinic = await createTestClinic();

  const response = await otherClinic.get(`/patients/${patient.id}/plan-items`);

  expect(response.status).toBe(404);
});

it.each(['patch', 'delete'])(
  "returns 404 for a %s of another clinic's item",
  async method => {
    const item = await createTestPlanItem(clinic, patient);
    const otherClinic = await createTestClinic();

    const response = await otherClinic[method](getItemPath(item));

    expect(response.status).toBe(404);
  },
);
