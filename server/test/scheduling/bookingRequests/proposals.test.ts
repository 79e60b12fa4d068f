import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createTestAppointment,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import {
  createLinkablePatient,
  createLinkCode,
  createReturningUser,
  createTestDependant,
  createTestRequest,
  getProposedSlot,
  getRequest,
  listItems,
  postLink,
  postRequest,
  PREFERRED_DATE,
} from '../../support/patientView.js';
import { clock } from '../../support/server.js';

let clinic;
let lastDentistId;
let otherDentistId;
let user;

beforeEach(async () => {
  clinic = await createTestClinic();
  otherDentistId = clinic.user.id;
  lastDentistId = (await addTestMember(clinic, 'dentist')).user.id;
  user = await createReturningUser(clinic, { dentistUserId: lastDentistId });
});

function getStart(time) {
  return getCairoInstant(time, PREFERRED_DATE);
}

function bookDentist(dentistUserId, time) {
  return createTestAppointment(clinic, {
    dentistUserId,
    start: getStart(time),
  });
}

function addDayOff(dentistUserId) {
  return readBody(
    clinic.post('/days-off', {
      dentistUserId,
      startDate: PREFERRED_DATE,
      endDate: PREFERRED_DATE,
      note: '',
    }),
  );
}

it('proposes the chosen time with the last dentist', async () => {
  const request = await createTestRequest(user, clinic, {
    preferredStart: getStart('14:00'),
  });

  expect(await getProposedSlot(clinic, request)).toMatchObject({
    dentistUserId: lastDentistId,
    start: getStart('14:00'),
    durationMin: 30,
  });
});

it('keeps the chosen time with another dentist when the last one is busy', async () => {
  await bookDentist(lastDentistId, '14:00');
  const request = await createTestRequest(user, clinic, {
    preferredStart: getStart('14:00'),
  });

  expect(await getProposedSlot(clinic, request)).toMatchObject({
    dentistUserId: otherDentistId,
    start: getStart('14:00'),
  });
});

it('proposes the first free time once the chosen one is taken', async () => {
  const request = await createTestRequest(user, clinic, {
    preferredStart: getStart('14:00'),
  });
  await bookDentist(lastDentistId, '14:00');
  await bookDentist(otherDentistId, '14:00');

  expect((await getProposedSlot(clinic, request)).start).toBe(
    getStart('09:00'),
  );
});

it('prefers the last dentist to an earlier time on the same day', async () => {
  await bookDentist(lastDentistId, '09:00');
  const request = await createTestRequest(user, clinic);

  expect(await getProposedSlot(clinic, request)).toMatchObject({
    dentistUserId: lastDentistId,
    start: getStart('09:30'),
  });
});

it('keeps the preferred date when the last dentist has that day off', async () => {
  await addDayOff(lastDentistId);
  const request = await createTestRequest(user, clinic);

  expect(await getProposedSlot(clinic, request)).toMatchObject({
    dentistUserId: otherDentistId,
    start: getStart('09:00'),
  });
});

it('moves to the next day when the clinic is closed', async () => {
  await addDayOff(null);
  const request = await createTestRequest(user, clinic);

  expect((await getProposedSlot(clinic, request)).start).toBe(
    getCairoInstant('09:00', '2027-02-04'),
  );
});

it('proposes a time today at least an hour from now', async () => {
  const request = await createTestRequest(user, clinic, {
    preferredDate: '2027-02-01',
  });

  expect((await getProposedSlot(clinic, request)).start).toBe(
    getCairoInstant('10:00'),
  );
});

it('proposes nothing when the clinic has no working hours', async () => {
  await readBody(clinic.put('/working-hours', { shifts: [] }));
  const request = await createTestRequest(user, clinic);

  expect(await getProposedSlot(clinic, request)).toBeNull();
});

it('lists requests oldest first, each with a proposal for its own date', async () => {
  await createTestRequest(user, clinic, { preferredDate: '2027-12-01' });
  clock.advanceTime({ minutes: 1 });
  await createTestRequest(user, clinic, {
    dependantId: (await createTestDependant(user)).id,
  });

  const requests = await listItems(clinic, '/booking-requests');

  expect(requests.map(request => request.proposedSlot.start)).toEqual([
    getCairoInstant('09:00', '2027-12-01'),
    getStart('09:00'),
  ]);
});

describe('a request that names a dentist', () => {
  it('waits for that dentist after their day off', async () => {
    await addDayOff(otherDentistId);

    const request = await createTestRequest(user, clinic, {
      dentistUserId: otherDentistId,
    });

    expect(await getProposedSlot(clinic, request)).toMatchObject({
      dentistUserId: otherDentistId,
      start: getCairoInstant('09:00', '2027-02-04'),
    });
  });

  it('gets another dentist once that one has left', async () => {
    const request = await createTestRequest(user, clinic, {
      dentistUserId: lastDentistId,
    });

    await readBody(clinic.delete(`/members/${lastDentistId}`));

    expect((await getProposedSlot(clinic, request)).dentistUserId).toBe(
      otherDentistId,
    );
  });

  it("can change to another dentist's free time once that one has left", async () => {
    const { id } = await createTestRequest(user, clinic, {
      dentistUserId: lastDentistId,
    });
    await readBody(clinic.delete(`/members/${lastDentistId}`));

    const { body } = await user.patch(`/me/booking-requests/${id}`, {
      preferredStart: getStart('11:00'),
    });

    expect(body.preferredStart).toBe(getStart('11:00'));
  });

  it('is refused for a member who treats no patients', async () => {
    const frontDesk = await addTestMember(clinic, 'frontdesk');

    const response = await postRequest(user, clinic, {
      dentistUserId: frontDesk.user.id,
    });

    expect(response.body.errors).toEqual([
      { field: 'dentistUserId', code: 'not_a_dentist' },
    ]);
  });
});

describe("the patient's own visit", () => {
  it('is not overlapped although another dentist is free', async () => {
    await createTestAppointment(clinic, {
      patientId: user.link.patientId,
      start: getStart('09:00'),
    });

    const request = await createTestRequest(user, clinic);

    expect((await getProposedSlot(clinic, request)).start).toBe(
      getStart('09:30'),
    );
  });

  it('is avoided but not shown when it is at another clinic', async () => {
    const otherClinic = await createTestClinic();
    const patient = await createLinkablePatient(otherClinic);
    await readBody(postLink(user, await createLinkCode(otherClinic, patient)));
    await createTestAppointment(otherClinic, {
      patientId: patient.id,
      start: getStart('09:00'),
    });

    const request = await createTestRequest(user, clinic);

    expect(await getRequest(clinic, request)).toMatchObject({
      proposedSlot: { start: getStart('09:30') },
      bookedVisits: [],
    });
  });
});
