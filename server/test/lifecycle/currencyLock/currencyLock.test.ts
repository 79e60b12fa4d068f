import { beforeEach, expect, it } from 'vitest';
import {
  createTestClinic,
  createTestOrganisation,
} from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createDraftInvoice,
  createTestPatient,
} from '../../support/clinicRecords.js';
import { createTestCourse } from '../../support/courses.js';
import { createTestExpense } from '../../support/money.js';
import { createTestProduct } from '../../support/storeRecords.js';

const FILLING = { procedure: 'Filling', price: '500' };

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
});

function createPriceListItem(organisation) {
  return readBody(organisation.post('/price-list-items', FILLING));
}

async function createPlanItem(organisation) {
  const patient = await createTestPatient(organisation);
  return readBody(
    organisation.post(`/patients/${patient.id}/plan-items`, FILLING),
  );
}

it('changes with its fraction digits while no amount exists', async () => {
  const response = await clinic.patch('', { currency: 'KWD' });

  expect(response.body).toMatchObject({ currency: 'KWD', fractionDigits: 3 });
});

it.each([
  ['an invoice', 'clinic', createDraftInvoice],
  ['an expense', 'clinic', createTestExpense],
  ['a price list item', 'clinic', createPriceListItem],
  ['a plan item', 'clinic', createPlanItem],
  ['a product', 'store', createTestProduct],
  ['a course', 'academy', createTestCourse],
])('is fixed by %s', async (_description, type, createRecord) => {
  const organisation = await createTestOrganisation({ type });
  await createRecord(organisation);

  const response = await organisation.patch('', { currency: 'USD' });

  expect(response.body).toMatchObject({
    status: 409,
    code: 'currency_fixed',
  });
});

it('can be sent unchanged once it is fixed', async () => {
  await createDraftInvoice(clinic);

  const response = await clinic.patch('', {
    name: 'Nile Dental',
    currency: 'EGP',
  });

  expect(response.body).toMatchObject({
    name: 'Nile Dental',
    isCurrencyFixed: true,
  });
});
