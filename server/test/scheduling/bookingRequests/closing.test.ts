import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import { getCairoInstant } from '../../support/clinicRecords.js';
import { listNotificationCodes } from '../../support/notifications.js';
import {
  createReturningUser,
  createTestDependant,
  createTestRequest,
  listItems,
  postAcceptance,
  unlinkAccount,
} from '../../support/patientView.js';
import { clock } from '../../support/server.js';

let clinic;
let user;
let request;

beforeEach(async () => {
  clinic = await createTestClinic();
  user = await createReturningUser(clinic);
  request = await createTestRequest(user, clinic);
});

it('shows the requester the time that was booked', async () => {
  const start = getCairoInstant('15:00', '2027-02-06');

  await readBody(postAcceptance(clinic, request, { start }));

  expect(await listItems(user, '/me/booking-requests')).toMatchObject([
    { bookedStart: start },
  ]);
});

it("lists the clinic's expired and declined requests, newest first, with the requester's phone", async () => {
  await readBody(clinic.post(`/booking-requests/${request.id}/decline`));
  clock.advanceTime({ minutes: 1 });
  await createTestRequest(user, clinic);
  clock.advanceTime({ hours: 48 });

  expect(
    await listItems(clinic, '/booking-requests', { state: 'closed' }),
  ).toMatchObject([
    { status: 'expired', requesterPhone: user.destination },
    { status: 'declined' },
  ]);
});

it('omits a pending request from the closed ones', async () => {
  expect(
    await listItems(clinic, '/booking-requests', { state: 'closed' }),
  ).toEqual([]);
});

describe('ending the link', () => {
  it('leaves the pending request in the list as withdrawn', async () => {
    await unlinkAccount(clinic, user.link);

    expect(await listItems(user, '/me/booking-requests')).toMatchObject([
      { id: request.id, status: 'cancelled' },
    ]);
  });

  it('notifies the requester when the clinic ends it', async () => {
    await unlinkAccount(clinic, user.link);

    expect(await listNotificationCodes(user)).toEqual([
      'booking_request_unlinked',
    ]);
  });

  it('notifies the requester when the clinic deletes the record', async () => {
    await readBody(clinic.delete(`/patients/${user.link.patientId}`));

    expect(await listNotificationCodes(user)).toEqual([
      'booking_request_unlinked',
    ]);
  });

  it('notifies the clinic when the requester ends it', async () => {
    await readBody(user.delete(`/me/patient-links/${user.link.id}`));

    expect(await listNotificationCodes(clinic.user)).toContain(
      'booking_request_cancelled',
    );
  });

  it('withdraws only that person from a family request', async () => {
    await readBody(user.post(`/me/booking-requests/${request.id}/cancel`));
    const daughter = await createTestDependant(user);
    await createTestRequest(user, clinic, {
      companionDependantIds: [daughter.id],
    });

    await unlinkAccount(clinic, user.link);

    expect(await listItems(clinic, '/booking-requests')).toMatchObject([
      { dependantId: daughter.id, companions: [] },
    ]);
  });
});
