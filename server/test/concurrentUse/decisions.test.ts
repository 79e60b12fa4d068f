import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../support/accounts.js';
import { readBody } from '../support/client.js';
import {
  createTestAppointment,
  getCairoInstant,
} from '../support/clinicRecords.js';
import {
  createTestAcademy,
  createTestCourse,
  enrolNewUsers,
} from '../support/courses.js';
import { createTestLabCase, createTestPartner } from '../support/labCases.js';
import {
  createLinkablePatient,
  createReturningUser,
  createTestRequest,
  linkOwnAccount,
  postAcceptance,
} from '../support/patientView.js';
import {
  createQuotedPriceRequest,
  createTestPriceRequest,
  QUOTE,
} from '../support/priceRequests.js';
import {
  createTestGroupBuy,
  createTestOrder,
  createTestProduct,
  createTestStore,
  joinGroupBuy,
  listOrders,
  moveOrder,
} from '../support/storeRecords.js';

const STALE_VERSION = { status: 409, code: 'stale_version' };

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
});

it('refuses a quote for a description that the clinic has edited', async () => {
  const lab = await createTestPartner();
  const { id, comparisonId, version } = await createTestPriceRequest(
    clinic,
    lab,
  );
  await readBody(
    clinic.patch(`/price-comparisons/${comparisonId}`, {
      description: '20 veneers',
    }),
  );

  const response = await lab.patch(`/price-requests/${id}`, {
    ...QUOTE,
    version,
  });

  expect(response.body).toMatchObject(STALE_VERSION);
});

it.each(['accept', 'decline'])(
  'refuses to %s a quote that the lab has revised',
  async action => {
    const lab = await createTestPartner();
    const { id, version } = await createQuotedPriceRequest(clinic, lab);
    await readBody(
      lab.patch(`/price-requests/${id}`, { ...QUOTE, quotePrice: '900' }),
    );

    const response = await clinic.post(`/price-requests/${id}/${action}`, {
      version,
    });

    expect(response.body).toMatchObject(STALE_VERSION);
  },
);

describe('a group buy', () => {
  let store;
  let groupBuy;
  let path;

  beforeEach(async () => {
    store = await createTestStore();
    groupBuy = await createTestGroupBuy(store, await createTestProduct(store));
    path = `/group-buys/${groupBuy.id}`;
  });

  it('creates no orders when it reached its minimum after the store chose to end it', async () => {
    const { version } = await joinGroupBuy(clinic, groupBuy, 4);
    await joinGroupBuy(await createTestClinic(), groupBuy, 6);

    const response = await store.post(`${path}/close`, { version });

    expect(response.body).toMatchObject(STALE_VERSION);
    expect(await listOrders(store)).toEqual([]);
  });

  it('refuses a join that a lowered minimum would make final', async () => {
    await readBody(store.patch(path, { minQty: 2 }));

    const response = await clinic.post(`${path}/joins`, {
      qty: 2,
      version: groupBuy.version,
    });

    expect(response.body).toMatchObject(STALE_VERSION);
  });

  it("refuses a join that another clinic's join would make final", async () => {
    await joinGroupBuy(await createTestClinic(), groupBuy, 8);

    const response = await clinic.post(`${path}/joins`, {
      qty: 2,
      version: groupBuy.version,
    });

    expect(response.body).toMatchObject(STALE_VERSION);
  });
});

it('refuses to accept a booking request that the patient has changed', async () => {
  const user = await createReturningUser(clinic);
  const request = await createTestRequest(user, clinic);
  await readBody(
    user.patch(`/me/booking-requests/${request.id}`, {
      preferredDate: '2027-02-10',
    }),
  );

  const response = await postAcceptance(clinic, request, {
    version: request.version,
  });

  expect(response.body).toMatchObject(STALE_VERSION);
});

it.each(['confirm', 'cancel'])(
  'does not let a patient %s a visit that has been moved',
  async action => {
    const patient = await createLinkablePatient(clinic);
    const user = await linkOwnAccount(clinic, patient);
    const { id } = await createTestAppointment(clinic, {
      patientId: patient.id,
    });
    const { version } = await readBody(user.get(`/me/appointments/${id}`));
    await readBody(
      clinic.patch(`/appointments/${id}`, { start: getCairoInstant('15:00') }),
    );

    const response = await user.post(`/me/appointments/${id}/${action}`, {
      version,
    });

    expect(response.body).toMatchObject(STALE_VERSION);
  },
);

it('refuses to start a case whose shade the clinic has changed', async () => {
  const lab = await createTestPartner();
  const { id, version } = await createTestLabCase(clinic, lab);
  await readBody(clinic.patch(`/lab-cases/${id}`, { shade: 'B1' }));

  const response = await lab.patch(`/lab-cases/${id}`, {
    status: 'in_work',
    version,
  });

  expect(response.body).toMatchObject(STALE_VERSION);
});

it('refuses to cancel an order that a colleague has confirmed', async () => {
  const store = await createTestStore();
  const order = await createTestOrder(clinic, [
    await createTestProduct(store),
    1,
  ]);
  await moveOrder(await addTestMember(store, 'staff'), order, ['confirmed']);

  const response = await store.patch(`/orders/${order.id}`, {
    status: 'cancelled',
    version: order.version,
  });

  expect(response.body).toMatchObject(STALE_VERSION);
});

describe('an enrolment', () => {
  let academy;
  let course;

  beforeEach(async () => {
    academy = await createTestAcademy();
    course = await createTestCourse(academy, { seats: 2 });
  });

  function postSeenEnrolment() {
    return clinic.user.post('/me/enrolments', {
      courseId: course.id,
      version: course.version,
    });
  }

  it('is refused when the fee has changed', async () => {
    await readBody(academy.patch(`/courses/${course.id}`, { fee: '3000' }));

    expect((await postSeenEnrolment()).body).toMatchObject(STALE_VERSION);
  });

  it('is accepted when only someone else has enrolled', async () => {
    await enrolNewUsers(course, 1);

    expect((await postSeenEnrolment()).status).toBe(201);
  });
});
