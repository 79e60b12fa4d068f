import { beforeEach, describe, expect, it } from 'vitest';
import {
  addTestMember,
  createTestClinic,
  signInUser,
} from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createTestAppointment,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import { listNotificationCodes } from '../../support/notifications.js';
import {
  createLinkablePatient,
  createReturningUser,
  getRequest,
  linkOwnAccount,
  listItems,
  postAcceptance,
  PREFERRED_DATE,
} from '../../support/patientView.js';
import { clock } from '../../support/server.js';

const BOOKED_START = getCairoInstant('10:00', '2027-02-02');
const NEW_START = getCairoInstant('14:00', PREFERRED_DATE);

let clinic;
let user;
let appointment;
let request;

function postMoveRequest(client = user) {
  return client.post(`/me/appointments/${appointment.id}/move-requests`, {
    preferredDate: PREFERRED_DATE,
    preferredStart: NEW_START,
  });
}

beforeEach(async () => {
  clinic = await createTestClinic();
  const patient = await createLinkablePatient(clinic);
  appointment = await createTestAppointment(clinic, {
    patientId: patient.id,
    start: BOOKED_START,
    durationMin: 60,
  });
  user = await linkOwnAccount(clinic, patient);
  request = await readBody(postMoveRequest());
});

describe('a request to move a visit', () => {
  it('keeps the visit booked while it is pending', async () => {
    expect(await listItems(user, '/me/appointments')).toMatchObject([
      { start: BOOKED_START, status: 'confirmed', isMoveRequested: true },
    ]);
  });

  it('notifies the clinic', async () => {
    expect(await listNotificationCodes(clinic.user)).toEqual([
      'move_request_received',
    ]);
  });

  it('moves the same appointment with its duration when it is accepted', async () => {
    await readBody(postAcceptance(clinic, request));

    expect(await listItems(user, '/me/appointments')).toMatchObject([
      { id: appointment.id, start: NEW_START, durationMin: 60 },
    ]);
  });

  it('is reported as accepted with one notification', async () => {
    await readBody(postAcceptance(clinic, request));

    expect((await getRequest(clinic, request)).status).toBe('confirmed');
    expect(await listNotificationCodes(user)).toEqual(['appointment_moved']);
  });

  it('keeps the visit and notifies the patient when it is declined', async () => {
    await readBody(clinic.post(`/booking-requests/${request.id}/decline`));

    expect(await listItems(user, '/me/appointments')).toMatchObject([
      { start: BOOKED_START, isMoveRequested: false },
    ]);
    expect(await listNotificationCodes(user)).toEqual([
      'move_request_declined',
    ]);
  });

  it.each([
    { status: 'cancelled' },
    { start: getCairoInstant('12:00', '2027-02-05') },
  ])(
    'is withdrawn when the clinic changes the visit with %j',
    async changes => {
      await readBody(clinic.patch(`/appointments/${appointment.id}`, changes));

      expect((await getRequest(clinic, request)).status).toBe('cancelled');
    },
  );

  it('is proposed with the dentist to whom the visit has been reassigned', async () => {
    const dentistUserId = (await addTestMember(clinic, 'dentist')).user.id;

    await readBody(
      clinic.patch(`/appointments/${appointment.id}`, { dentistUserId }),
    );

    expect((await getRequest(clinic, request)).proposedSlot).toMatchObject({
      dentistUserId,
    });
  });

  it('expires when the visit starts', async () => {
    clock.setTime(BOOKED_START);

    expect((await getRequest(clinic, request)).status).toBe('expired');
  });

  it('cannot be sent twice', async () => {
    expect((await postMoveRequest()).body.code).toBe('booking_request_pending');
  });

  it('returns 404 to a user who does not follow the visit', async () => {
    expect((await postMoveRequest(await signInUser())).status).toBe(404);
  });

  it('lets a patient read the free times before their first visit', async () => {
    const response = await user.get(
      `/me/rebookable-clinics/${clinic.id}/free-times`,
      { date: PREFERRED_DATE },
    );

    expect(response.status).toBe(200);
  });
});

describe('a time that overlaps the visit to move', () => {
  const preferredDate = '2027-02-02';
  const preferredStart = getCairoInstant('10:30', preferredDate);

  function getFreeTimes(client) {
    return client.get(`/me/rebookable-clinics/${clinic.id}/free-times`, {
      date: preferredDate,
      durationMin: 60,
      movedAppointmentId: appointment.id,
    });
  }

  it('is listed as free', async () => {
    const { items } = await readBody(getFreeTimes(user));

    expect(items).toContainEqual({ start: preferredStart });
  });

  it("is not listed when it is the visit's own start", async () => {
    const { items } = await readBody(getFreeTimes(user));

    expect(items).not.toContainEqual({ start: BOOKED_START });
  });

  it('is not revealed to a user who does not follow the visit', async () => {
    const otherUser = await createReturningUser(clinic);

    const { items } = await readBody(getFreeTimes(otherUser));

    expect(items).not.toContainEqual({ start: preferredStart });
  });

  it('can be requested', async () => {
    await readBody(user.post(`/me/booking-requests/${request.id}/cancel`));

    const { status } = await user.post(
      `/me/appointments/${appointment.id}/move-requests`,
      { preferredDate, preferredStart },
    );

    expect(status).toBe(201);
  });

  it('is booked by accepting the proposal', async () => {
    await readBody(
      user.patch(`/me/booking-requests/${request.id}`, {
        preferredDate,
        preferredStart,
      }),
    );

    const { start } = await readBody(postAcceptance(clinic, request));

    expect(start).toBe(preferredStart);
  });
});
