import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createTestAppointment,
  getCairoInstant,
  postAppointment,
} from '../../support/clinicRecords.js';
import {
  createTestAcademy,
  createTestCourse,
  enrolNewUsers,
  listEnrolmentStatuses,
} from '../../support/courses.js';
import { deleteOrganisation, postRestore } from '../../support/deletion.js';
import {
  createTestLabCase,
  createTestPartner,
  listLabCaseIds,
  moveLabCase,
} from '../../support/labCases.js';
import { listNotificationCodes } from '../../support/notifications.js';
import {
  createReturningUser,
  createTestRequest,
  listItems,
} from '../../support/patientView.js';
import { createTestPriceRequest } from '../../support/priceRequests.js';
import {
  createTestGroupBuy,
  createTestOrder,
  createTestProduct,
  createTestStore,
  getGroupBuy,
  getStock,
  joinGroupBuy,
  listOrders,
  moveOrder,
} from '../../support/storeRecords.js';

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
});

describe('bookings', () => {
  it.each([
    ['10:00', 'cancelled'],
    ['08:00', 'confirmed'],
  ])(
    'gives an appointment at %s the status %s when the clinic is deleted at 09:00 and restored',
    async (time, status) => {
      const { id } = await createTestAppointment(clinic, {
        start: getCairoInstant(time),
      });

      await deleteOrganisation(clinic);

      await readBody(postRestore(clinic));
      expect(await readBody(clinic.get(`/appointments/${id}`))).toMatchObject({
        status,
      });
    },
  );

  it("frees the dentist's time for their other clinic", async () => {
    const otherClinic = await createTestClinic({ owner: clinic.user });
    await createTestAppointment(clinic);

    await deleteOrganisation(clinic);

    expect((await postAppointment(otherClinic)).status).toBe(201);
  });

  it('notifies the sender of a pending request', async () => {
    const user = await createReturningUser(clinic);
    await createTestRequest(user, clinic);

    await deleteOrganisation(clinic);

    expect(await listNotificationCodes(user)).toContain(
      'booking_request_cancelled_by_clinic',
    );
  });

  it("cancels the enrolments and the waitlist of an academy's course", async () => {
    const academy = await createTestAcademy();
    const users = await enrolNewUsers(await createTestCourse(academy), 2);

    await deleteOrganisation(academy);

    await readBody(postRestore(academy));
    expect(await listEnrolmentStatuses(users)).toEqual([
      'cancelled',
      'cancelled',
    ]);
    expect(await listNotificationCodes(users[1])).toEqual(['course_deleted']);
  });
});

describe.each(['clinic', 'partner'])('deleting the %s', deletedSide => {
  /** Returns the party that is not deleted. */
  async function deleteSide(partner) {
    await deleteOrganisation(deletedSide === 'clinic' ? clinic : partner);
    return deletedSide === 'clinic' ? partner : clinic;
  }

  it('cancels a case in work, and notifies the other party', async () => {
    const lab = await createTestPartner();
    await moveLabCase(lab, await createTestLabCase(clinic, lab), 'in_work');

    const otherParty = await deleteSide(lab);

    expect(await listItems(otherParty, '/lab-cases')).toMatchObject([
      { status: 'cancelled' },
    ]);
    expect(await listNotificationCodes(otherParty.user)).toEqual([
      'case_cancelled',
    ]);
  });

  it('keeps a delivered case', async () => {
    const lab = await createTestPartner();
    const labCase = await createTestLabCase(clinic, lab);
    await moveLabCase(lab, labCase, 'delivered');

    const otherParty = await deleteSide(lab);

    expect(await listItems(otherParty, '/lab-cases')).toMatchObject([
      { status: 'delivered' },
    ]);
  });

  it("removes the case from the other party's undelivered cases", async () => {
    const lab = await createTestPartner();
    await createTestLabCase(clinic, lab);

    const otherParty = await deleteSide(lab);

    expect(await listLabCaseIds(otherParty, { status: 'undelivered' })).toEqual(
      [],
    );
  });

  it('withdraws an open price request, and notifies the other party', async () => {
    const lab = await createTestPartner();
    await createTestPriceRequest(clinic, lab);

    const otherParty = await deleteSide(lab);

    expect(await listItems(otherParty, '/price-requests')).toEqual([]);
    expect(await listNotificationCodes(otherParty.user)).toEqual([
      'price_request_cancelled',
    ]);
  });

  it('cancels a new order, and notifies the other party', async () => {
    const store = await createTestStore();
    await createTestOrder(clinic, [await createTestProduct(store), 1]);

    const otherParty = await deleteSide(store);

    expect(await listOrders(otherParty)).toMatchObject([
      { status: 'cancelled' },
    ]);
    expect(await listNotificationCodes(otherParty.user)).toEqual([
      'order_cancelled',
    ]);
  });

  it('keeps a shipped order', async () => {
    const store = await createTestStore();
    const order = await createTestOrder(clinic, [
      await createTestProduct(store),
      1,
    ]);
    await moveOrder(store, order, ['confirmed', 'shipped']);

    const otherParty = await deleteSide(store);

    expect(await listOrders(otherParty)).toMatchObject([{ status: 'shipped' }]);
  });
});

it("lets a clinic send a deleted lab's case to another lab", async () => {
  const lab = await createTestPartner();
  const { id, patientId } = await createTestLabCase(clinic, lab);
  await deleteOrganisation(lab);

  const remake = await createTestLabCase(clinic, await createTestPartner(), {
    patientId,
    remakeOfCaseId: id,
  });

  expect(remake).toMatchObject({ status: 'received', remakeOfCaseId: id });
});

describe('a store', () => {
  let store;
  let product;

  beforeEach(async () => {
    store = await createTestStore();
    product = await createTestProduct(store, { stock: 10 });
  });

  it("has the stock of a deleted clinic's confirmed order restored", async () => {
    await moveOrder(store, await createTestOrder(clinic, [product, 4]), [
      'confirmed',
    ]);

    await deleteOrganisation(clinic);

    expect(await getStock(store, product)).toBe(10);
  });

  it("is notified when a deleted clinic's quantity is removed from a group buy", async () => {
    const groupBuy = await createTestGroupBuy(store, product);
    await joinGroupBuy(clinic, groupBuy, 4);

    await deleteOrganisation(clinic);

    expect(await getGroupBuy(store, groupBuy)).toMatchObject({
      status: 'open',
      joinedQty: 0,
    });
    expect(await listNotificationCodes(store.user)).toEqual(['group_buy_left']);
  });

  it('ends a reached group buy without orders when it is deleted, and notifies the clinics', async () => {
    await joinGroupBuy(
      clinic,
      await createTestGroupBuy(store, product, { minQty: 10 }),
      10,
    );

    await deleteOrganisation(store);

    expect(
      await listItems(clinic, '/group-buys', { phase: 'ended' }),
    ).toMatchObject([{ status: 'failed', ownOrderId: null }]);
    expect(await listNotificationCodes(clinic.user)).toEqual([
      'group_buy_cancelled',
    ]);
  });
});
