import { beforeEach, describe, expect, it } from 'vitest';
import {
  addTestMember,
  createTestClinic,
  signInUser,
} from '../../support/accounts.js';
import {
  countStatuses,
  readBody,
  sendConcurrently,
} from '../../support/client.js';
import {
  createTestAppointment,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import {
  listNotificationCodes,
  listNotifications,
} from '../../support/notifications.js';
import {
  createLinkablePatient,
  createReturningUser,
  createTestDependant,
  createTestRequest,
  linkGuardian,
  listItems,
  postAcceptance,
  postRequest,
  PREFERRED_DATE,
  unlinkAccount,
} from '../../support/patientView.js';
import { clock } from '../../support/server.js';

const PREFERRED_START = getCairoInstant('11:00', PREFERRED_DATE);

let clinic;
let user;

beforeEach(async () => {
  clinic = await createTestClinic();
  user = await createReturningUser(clinic);
});

describe("a clinic with only a dependant's appointment", () => {
  let guardian;
  let appointment;

  beforeEach(async () => {
    const patient = await createLinkablePatient(clinic);
    appointment = await createTestAppointment(clinic, {
      patientId: patient.id,
    });
    guardian = await linkGuardian(clinic, patient);
  });

  it('refuses a request before the appointment', async () => {
    expect((await postRequest(guardian, clinic)).body).toMatchObject({
      status: 403,
      code: 'clinic_not_visited',
    });
  });

  it("accepts the guardian's own request after it", async () => {
    clock.advanceTime({ days: 1 });

    expect((await postRequest(guardian, clinic)).status).toBe(201);
  });

  it('refuses a request when it was cancelled', async () => {
    await clinic.patch(`/appointments/${appointment.id}`, {
      status: 'cancelled',
    });
    clock.advanceTime({ days: 1 });

    expect((await postRequest(guardian, clinic)).status).toBe(403);
  });
});

it('lists only visited clinics as rebookable', async () => {
  await createReturningUser(await createTestClinic());

  expect(await listItems(user, '/me/rebookable-clinics')).toMatchObject([
    { id: clinic.id },
  ]);
});

it('refuses a request after the link has ended', async () => {
  await unlinkAccount(clinic, user.link);

  expect((await postRequest(user, clinic)).status).toBe(403);
});

it('creates one of several concurrent requests for one person', async () => {
  const responses = await sendConcurrently(5, () => postRequest(user, clinic));

  expect(countStatuses(responses)).toEqual({ 201: 1, 409: 4 });
});

it("allows a dependant's request beside the user's", async () => {
  await createTestRequest(user, clinic);
  const { id } = await createTestDependant(user);

  expect((await postRequest(user, clinic, { dependantId: id })).status).toBe(
    201,
  );
});

it("returns 404 for another user's dependant", async () => {
  const { id } = await createTestDependant(await signInUser());

  expect((await postRequest(user, clinic, { dependantId: id })).status).toBe(
    404,
  );
});

it.each([
  ['2027-01-31', 'in_past'],
  ['2028-03-01', 'over_a_year_ahead'],
])('refuses the preferred date %s as %s', async (preferredDate, code) => {
  const response = await postRequest(user, clinic, { preferredDate });

  expect(response.body.errors).toEqual([{ field: 'preferredDate', code }]);
});

it('refuses a preferred time that is taken', async () => {
  await createTestAppointment(clinic, { start: PREFERRED_START });

  const response = await postRequest(user, clinic, {
    preferredStart: PREFERRED_START,
  });

  expect(response.body.errors).toEqual([
    { field: 'preferredStart', code: 'time_not_free' },
  ]);
});

it("lists a day's free times without the dentist", async () => {
  await createTestAppointment(clinic, {
    start: getCairoInstant('09:30', PREFERRED_DATE),
    durationMin: 450,
  });

  const freeTimes = await listItems(
    user,
    `/me/rebookable-clinics/${clinic.id}/free-times`,
    { date: PREFERRED_DATE },
  );

  expect(freeTimes).toEqual([
    { start: getCairoInstant('09:00', PREFERRED_DATE) },
  ]);
});

it('hides the free times of a clinic that was not visited', async () => {
  const { id } = await createTestClinic();

  const response = await user.get(`/me/rebookable-clinics/${id}/free-times`, {
    date: PREFERRED_DATE,
  });

  expect(response.status).toBe(403);
});

it('notifies the clinic without the reason', async () => {
  const request = await createTestRequest(user, clinic);

  expect(await listNotifications(clinic.user)).toEqual([
    expect.objectContaining({
      code: 'booking_request_received',
      recordId: request.id,
      params: { patientName: 'Mona Hassan' },
    }),
  ]);
});

it('does not notify staff, who cannot answer', async () => {
  const staff = await addTestMember(clinic, 'staff');

  await createTestRequest(user, clinic);

  expect(await listNotificationCodes(staff.user)).not.toContain(
    'booking_request_received',
  );
});

describe('a pending request', () => {
  let request;
  let requestPath;

  beforeEach(async () => {
    request = await createTestRequest(user, clinic, {
      preferredStart: PREFERRED_START,
    });
    requestPath = `/me/booking-requests/${request.id}`;
  });

  it('is counted on Today', async () => {
    expect((await clinic.get('/today')).body.pendingRequestCount).toBe(1);
  });

  it('has its preferred time cleared when its date changes', async () => {
    await user.patch(requestPath, { preferredDate: '2027-02-04' });

    expect((await user.get(requestPath)).body).toMatchObject({
      preferredDate: '2027-02-04',
      preferredStart: null,
    });
  });

  it('does not notify the clinic of a save that changes nothing', async () => {
    await readBody(user.patch(requestPath, { reason: 'Toothache' }));

    expect(await listNotificationCodes(clinic.user)).not.toContain(
      'booking_request_changed',
    );
  });

  it("is omitted from the clinic's list once it is withdrawn", async () => {
    await user.post(`${requestPath}/cancel`);

    expect(await listItems(clinic, '/booking-requests')).toEqual([]);
  });

  it.each([
    ['patch', '', 'booking_request_changed'],
    ['post', '/cancel', 'booking_request_cancelled'],
  ])('notifies the clinic of %s {id}%s', async (method, suffix, code) => {
    await user[method](requestPath + suffix, { reason: 'Cleaning' });

    expect(await listNotificationCodes(clinic.user)).toContain(code);
  });

  it('cannot be withdrawn once it is accepted', async () => {
    await readBody(postAcceptance(clinic, request));

    expect((await user.post(`${requestPath}/cancel`)).status).toBe(409);
  });

  it.each([
    ['get', ''],
    ['patch', ''],
    ['post', '/cancel'],
  ])('returns 404 to another user for %s {id}%s', async (method, suffix) => {
    const otherUser = await signInUser();

    expect((await otherUser[method](requestPath + suffix)).status).toBe(404);
  });
});
