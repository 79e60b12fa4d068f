import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { listNotificationCodes } from '../../support/notifications.js';
import {
  createReturningUser,
  createTestRequest,
  getProposedSlot,
  listItems,
  postRequest,
} from '../../support/patientView.js';
import { clock, runJob } from '../../support/server.js';

let clinic;
let user;
let request;
let slot;

beforeEach(async () => {
  clinic = await createTestClinic();
  user = await createReturningUser(clinic);
  request = await createTestRequest(user, clinic, {
    preferredDate: '2027-02-10',
  });
  slot = await getProposedSlot(clinic, request);
});

it('keeps a request pending until 48 hours have passed', async () => {
  clock.advanceTime({ hours: 47, minutes: 59 });

  await runJob('expireBookingRequests');

  expect(await listItems(clinic, '/booking-requests')).toMatchObject([
    { id: request.id },
  ]);
});

describe('after 48 hours', () => {
  beforeEach(() => {
    clock.advanceTime({ hours: 48 });
  });

  it('notifies the requester once, however often the job runs', async () => {
    await Promise.all([
      runJob('expireBookingRequests'),
      runJob('expireBookingRequests'),
    ]);

    expect(await listNotificationCodes(user)).toEqual([
      'booking_request_expired',
    ]);
  });

  it('has the status expired before the job runs', async () => {
    expect(await listItems(user, '/me/booking-requests')).toMatchObject([
      { status: 'expired' },
    ]);
  });

  it('is not counted on Today before the job runs', async () => {
    expect((await clinic.get('/today')).body.pendingRequestCount).toBe(0);
  });

  it('cannot be accepted before the job runs', async () => {
    const response = await clinic.post(
      `/booking-requests/${request.id}/accept`,
      slot,
    );

    expect(response.body.code).toBe('illegal_transition');
  });

  it('allows a new request before the job runs', async () => {
    expect((await postRequest(user, clinic)).status).toBe(201);
  });
});
