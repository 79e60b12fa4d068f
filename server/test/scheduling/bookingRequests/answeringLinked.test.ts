import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import {
  countStatuses,
  readBody,
  sendConcurrently,
} from '../../support/client.js';
import {
  createTestAppointment,
  createTestPatient,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import {
  listNotificationCodes,
  listNotifications,
} from '../../support/notifications.js';
import {
  createReturningUser,
  createTestRequest,
  getProposedSlot,
  listItems,
  postAcceptance,
  PREFERRED_DATE,
} from '../../support/patientView.js';

let clinic;
let user;
let request;
let requestPath;

beforeEach(async () => {
  clinic = await createTestClinic();
  user = await createReturningUser(clinic);
  request = await createTestRequest(user, clinic);
  requestPath = `/booking-requests/${request.id}`;
});

describe("a linked patient's request", () => {
  it('becomes a confirmed appointment in exactly the given slot', async () => {
    const slot = {
      dentistUserId: clinic.user.id,
      start: getCairoInstant('15:15', PREFERRED_DATE),
      durationMin: 45,
    };

    const response = await clinic.post(`${requestPath}/accept`, slot);

    expect(response.body).toMatchObject({
      ...slot,
      status: 'confirmed',
      patientId: user.link.patientId,
      reason: 'Toothache',
    });
  });

  it('refers to its appointment once accepted', async () => {
    const { id } = await readBody(postAcceptance(clinic, request));

    expect(await listItems(user, '/me/booking-requests')).toMatchObject([
      { status: 'confirmed', appointmentId: id },
    ]);
  });

  it('notifies the requester of its acceptance', async () => {
    const { id, start } = await readBody(postAcceptance(clinic, request));

    expect(await listNotifications(user)).toMatchObject([
      { code: 'booking_request_accepted', recordId: id, params: { start } },
    ]);
  });

  it('notifies the requester when it is declined', async () => {
    await clinic.post(`${requestPath}/decline`);

    expect(await listNotificationCodes(user)).toEqual([
      'booking_request_declined',
    ]);
  });

  it('is accepted by one of several concurrent answers', async () => {
    const responses = await sendConcurrently(5, index =>
      clinic.post(`${requestPath}/accept`, {
        dentistUserId: clinic.user.id,
        start: getCairoInstant(`1${index}:00`, PREFERRED_DATE),
        durationMin: 30,
      }),
    );

    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 4 });
  });

  it('is either accepted or declined by two concurrent requests', async () => {
    const slot = await getProposedSlot(clinic, request);

    const responses = await Promise.all([
      clinic.post(`${requestPath}/accept`, slot),
      clinic.post(`${requestPath}/decline`),
    ]);

    expect(responses.filter(response => response.ok)).toHaveLength(1);
  });

  it('gets a new proposal after a conflict on its slot', async () => {
    const slot = await getProposedSlot(clinic, request);
    await createTestAppointment(clinic, slot);

    const response = await clinic.post(`${requestPath}/accept`, slot);

    expect(response.body.code).toBe('appointment_conflict');
    expect((await getProposedSlot(clinic, request)).start).toBe(
      getCairoInstant('09:30', PREFERRED_DATE),
    );
  });

  it('cannot be booked in the past', async () => {
    const response = await postAcceptance(clinic, request, {
      start: getCairoInstant('08:00'),
    });

    expect(response.body.errors).toEqual([{ field: 'start', code: 'in_past' }]);
  });

  it('cannot be booked on another record', async () => {
    const { id } = await createTestPatient(clinic);

    expect(
      (await postAcceptance(clinic, request, { patientId: id })).status,
    ).toBe(422);
  });

  it.each([
    ['frontdesk', 201],
    ['dentist', 201],
    ['staff', 403],
  ])(
    'responds to an acceptance by the role %s with %i',
    async (role, status) => {
      const member = await addTestMember(clinic, role);

      expect((await postAcceptance(member, request)).status).toBe(status);
    },
  );

  it('returns 404 to another clinic', async () => {
    const otherClinic = await createTestClinic();
    const slot = await getProposedSlot(clinic, request);

    const responses = await Promise.all([
      otherClinic.get(requestPath),
      otherClinic.post(`${requestPath}/accept`, slot),
      otherClinic.post(`${requestPath}/decline`),
    ]);

    expect(countStatuses(responses)).toEqual({ 404: 3 });
  });
});
