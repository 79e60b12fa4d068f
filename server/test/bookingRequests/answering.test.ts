import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../support/accounts.js';
import {
  countStatuses,
  readBody,
  sendConcurrently,
} from '../support/client.js';
import {
  createTestAppointment,
  createTestPatient,
  getCairoInstant,
} from '../support/clinicRecords.js';
import {
  listNotificationCodes,
  listNotifications,
} from '../support/notifications.js';
import {
  createLinkablePatient,
  createLinkCode,
  createReturningUser,
  createTestDependant,
  createTestRequest,
  getProposedSlot,
  listItems,
  postAcceptance,
  postLink,
  PREFERRED_DATE,
  unlinkAccount,
} from '../support/patientView.js';

let clinic;
let user;
let request;

beforeEach(async () => {
  clinic = await createTestClinic();
  user = await createReturningUser(clinic);
});

describe("a linked patient's request", () => {
  let requestPath;

  beforeEach(async () => {
    request = await createTestRequest(user, clinic);
    requestPath = `/booking-requests/${request.id}`;
  });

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

  it('is accepted by one of several simultaneous answers', async () => {
    const responses = await sendConcurrently(5, index =>
      clinic.post(`${requestPath}/accept`, {
        dentistUserId: clinic.user.id,
        start: getCairoInstant(`1${index}:00`, PREFERRED_DATE),
        durationMin: 30,
      }),
    );

    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 4 });
  });

  it('takes one of a simultaneous accept and decline', async () => {
    const slot = await getProposedSlot(clinic, request);

    const responses = await Promise.all([
      clinic.post(`${requestPath}/accept`, slot),
      clinic.post(`${requestPath}/decline`),
    ]);

    expect(responses.filter(response => response.ok)).toHaveLength(1);
  });

  it('gets a new proposal after its slot turns out to be taken', async () => {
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
  ])('answers an accept by the role %s with %i', async (role, status) => {
    const member = await addTestMember(clinic, role);

    expect((await postAcceptance(member, request)).status).toBe(status);
  });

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

describe('a request for a dependant without a link', () => {
  let dependantId;

  beforeEach(async () => {
    dependantId = (await createTestDependant(user)).id;
    request = await createTestRequest(user, clinic, { dependantId });
  });

  it('creates no record when it is declined', async () => {
    await readBody(clinic.post(`/booking-requests/${request.id}/decline`));

    expect(await listItems(clinic, '/patients', { query: 'Laila' })).toEqual(
      [],
    );
  });

  it('creates one record over two accepted requests', async () => {
    await readBody(postAcceptance(clinic, request));
    await readBody(
      postAcceptance(
        clinic,
        await createTestRequest(user, clinic, { dependantId }),
      ),
    );

    expect(
      await listItems(clinic, '/patients', { query: 'Laila' }),
    ).toMatchObject([
      {
        name: 'Laila Hassan',
        birthDate: '2018-04-12',
        phone: user.destination,
      },
    ]);
  });

  it('links the guardian to the new record', async () => {
    const { patientId } = await readBody(postAcceptance(clinic, request));

    expect(await listItems(user, '/me/patient-links')).toContainEqual(
      expect.objectContaining({ patientId, dependantId }),
    );
  });

  it('tells the clinic about a record with the same name', async () => {
    await createTestPatient(clinic, { name: 'laila  hassan' });

    expect(await listItems(clinic, '/booking-requests')).toMatchObject([
      { patientId: null, hasNamesake: true },
    ]);
  });

  it("returns 404 when another clinic's record is picked", async () => {
    const { id } = await createTestPatient(await createTestClinic());

    expect(
      (await postAcceptance(clinic, request, { patientId: id })).status,
    ).toBe(404);
  });

  describe('accepted on an existing record', () => {
    let record;
    let appointment;

    beforeEach(async () => {
      record = await createLinkablePatient(clinic, {
        name: 'Laila Mahmoud Fathy',
      });
      await createTestAppointment(clinic, { patientId: record.id });
      appointment = await readBody(
        postAcceptance(clinic, request, { patientId: record.id }),
      );
    });

    async function linkRecord() {
      return readBody(
        postLink(user, await createLinkCode(clinic, record), { dependantId }),
      );
    }

    it('shows the requester only that appointment', async () => {
      expect(await listItems(user, '/me/appointments')).toMatchObject([
        { id: appointment.id },
      ]);
    });

    it.each(['/me/appointments', '/me/booking-requests', '/me/notifications'])(
      "reveals neither the record's name nor its id in %s",
      async path => {
        const items = await listItems(user, path);

        expect(items).toHaveLength(1);
        expect(JSON.stringify(items)).not.toMatch(
          new RegExp(`${record.name}|${record.id}`),
        );
      },
    );

    it('uses the same record for the next request', async () => {
      const nextRequest = await createTestRequest(user, clinic, {
        dependantId,
      });

      expect((await postAcceptance(clinic, nextRequest)).body.patientId).toBe(
        record.id,
      );
    });

    it('creates a record for the next request when patientId is null', async () => {
      const nextRequest = await createTestRequest(user, clinic, {
        dependantId,
      });

      const response = await postAcceptance(clinic, nextRequest, {
        patientId: null,
      });

      expect(response.body.patientName).toBe('Laila Hassan');
    });

    it('lists each appointment once after the record is linked', async () => {
      await linkRecord();

      expect(await listItems(user, '/me/appointments')).toHaveLength(2);
    });

    it('is erased with that record', async () => {
      await readBody(clinic.delete(`/patients/${record.id}`));

      expect(await listItems(user, '/me/booking-requests')).toEqual([]);
    });

    it('hides the appointment when a later link ends', async () => {
      await unlinkAccount(clinic, await linkRecord());

      expect(await listItems(user, '/me/appointments')).toEqual([]);
    });
  });
});
