import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import {
  createAcceptedEstimate,
  createTestEstimate,
  getEstimatePath,
  patchPlanItem,
  postEstimate,
  postEstimateAcceptance,
} from '../../support/charts.js';
import {
  countStatuses,
  readBody,
  sendConcurrently,
} from '../../support/client.js';
import {
  createTestAppointment,
  createTestPatient,
} from '../../support/clinicRecords.js';
import { getPatientAccount } from '../../support/money.js';
import {
  createTestPlanItem,
  invoicePlanItem,
} from '../../support/patientRecords.js';
import {
  createLinkablePatient,
  linkOwnAccount,
  listItems,
} from '../../support/patientView.js';

let clinic;
let patient;
let items;

beforeEach(async () => {
  clinic = await createTestClinic();
  patient = await createLinkablePatient(clinic);
  items = [
    await createTestPlanItem(clinic, patient, { price: '600' }),
    await createTestPlanItem(clinic, patient, { price: '400' }),
  ];
});

async function listDiscounts() {
  const planItems = await listItems(
    clinic,
    `/patients/${patient.id}/plan-items`,
  );
  return planItems.map(item => item.discount);
}

function listEstimates() {
  return listItems(clinic, `/patients/${patient.id}/estimates`);
}

it('rounds a percentage half up', async () => {
  const estimate = await createTestEstimate(clinic, items, {
    discountPercent: '0.0005',
  });

  expect(estimate).toMatchObject({ discount: '0.01', total: '999.99' });
});

it.each([
  [{ discount: '1000.01' }, 'discount'],
  [{ discount: '0.001' }, 'discount'],
  [{ discountPercent: '101' }, 'discountPercent'],
  [{ discount: '10', discountPercent: '10' }, 'discountPercent'],
])('returns 422 for %j', async (fields, field) => {
  const response = await postEstimate(clinic, items, fields);

  expect(response.body).toMatchObject({ status: 422, errors: [{ field }] });
});

it("returns 422 for another patient's item", async () => {
  const otherItem = await createTestPlanItem(
    clinic,
    await createTestPatient(clinic),
  );

  const response = await postEstimate(clinic, [items[0], otherItem]);

  expect(response.body.errors).toEqual([
    { field: 'planItemIds', code: 'plan_item_unavailable' },
  ]);
});

it('discounts no item before acceptance', async () => {
  await createTestEstimate(clinic, items, { discount: '100' });

  expect(await listDiscounts()).toEqual(['0.00', '0.00']);
});

it('accepts once when two members record it concurrently', async () => {
  const estimate = await createTestEstimate(clinic, items);

  const responses = await sendConcurrently(2, () =>
    postEstimateAcceptance(clinic, estimate),
  );

  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 1 });
});

describe.each([
  ['repriced', item => patchPlanItem(clinic, item, { price: '700' })],
  ['cancelled', item => patchPlanItem(clinic, item, { status: 'cancelled' })],
  [
    'deleted',
    item => clinic.delete(`/patients/${patient.id}/plan-items/${item.id}`),
  ],
  ['invoiced', item => invoicePlanItem(clinic, item)],
])('an open estimate whose item is %s', (_title, changeItem) => {
  let estimate;

  beforeEach(async () => {
    estimate = await createTestEstimate(clinic, items, { discount: '100' });
    await changeItem(items[0]);
  });

  it('is outdated and keeps its lines', async () => {
    expect(await listEstimates()).toMatchObject([
      { status: 'outdated', lines: [{ price: '600.00' }, { price: '400.00' }] },
    ]);
  });

  it('cannot be accepted', async () => {
    const response = await postEstimateAcceptance(clinic, estimate);

    expect(response.body.code).toBe('estimate_outdated');
  });
});

it('takes the current prices and keeps the percentage on an edit', async () => {
  const estimate = await createTestEstimate(clinic, items, {
    discountPercent: '10',
  });
  await readBody(patchPlanItem(clinic, items[0], { price: '700' }));

  const response = await clinic.patch(getEstimatePath(estimate), {
    version: 1,
  });

  expect(response.body).toMatchObject({ status: 'open', total: '990.00' });
});

describe('an accepted estimate of 600 and 400 with 100 off', () => {
  let estimate;

  beforeEach(async () => {
    estimate = await createAcceptedEstimate(clinic, items, { discount: '100' });
  });

  it('spreads its discount over the items', async () => {
    expect(await listDiscounts()).toEqual(['60.00', '40.00']);
  });

  it('leaves nothing owed', async () => {
    expect(await getPatientAccount(clinic, patient.id)).toMatchObject({
      amountDue: '0.00',
    });
  });

  it('has its items offered at 540 and 360 at checkout', async () => {
    const { id } = await createTestAppointment(clinic, {
      patientId: patient.id,
      reason: 'Filling',
    });

    const response = await clinic.get(`/appointments/${id}/checkout`);

    expect(response.body.suggestedLines).toMatchObject([
      { price: '540.00' },
      { price: '360.00' },
    ]);
  });

  it('cannot be edited', async () => {
    const response = await clinic.patch(getEstimatePath(estimate), {
      discount: '200',
    });

    expect(response.body.code).toBe('illegal_transition');
  });

  it("limits an item's discount to its lowered price", async () => {
    await readBody(patchPlanItem(clinic, items[0], { price: '50' }));

    expect(await listDiscounts()).toEqual(['50.00', '40.00']);
  });

  it("has an item's discount replaced by a later accepted estimate", async () => {
    await createAcceptedEstimate(clinic, [items[0]], { discount: '30' });

    expect(await listDiscounts()).toEqual(['30.00', '40.00']);
  });

  it('is superseded by a later accepted estimate', async () => {
    await createAcceptedEstimate(clinic, [items[0]]);

    expect(await listEstimates()).toMatchObject([
      { status: 'accepted' },
      { status: 'superseded' },
    ]);
  });

  it('removes its discount when it is deleted', async () => {
    await readBody(clinic.delete(getEstimatePath(estimate)));

    expect(await listDiscounts()).toEqual(['0.00', '0.00']);
  });

  it('cannot be deleted once an item is invoiced', async () => {
    await invoicePlanItem(clinic, items[0]);

    const response = await clinic.delete(getEstimatePath(estimate));

    expect(response.body.code).toBe('estimate_invoiced');
  });

  it('is listed for a linked account, without actions', async () => {
    const user = await linkOwnAccount(clinic, patient);

    expect(
      await listItems(user, `/me/patient-links/${user.link.id}/estimates`),
    ).toMatchObject([{ total: '900.00', allowedActions: [] }]);
  });

  it("returns 404 to the linked account of another of the clinic's patients", async () => {
    const user = await linkOwnAccount(
      clinic,
      await createLinkablePatient(clinic),
    );

    const response = await user.get(
      `/me/patient-links/${user.link.id}/estimates/${estimate.id}/pdf`,
    );

    expect(response.status).toBe(404);
  });
});
