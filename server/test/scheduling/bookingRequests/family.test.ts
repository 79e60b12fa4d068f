import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createTestAppointment,
  createTestPatient,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import { listNotifications } from '../../support/notifications.js';
import {
  createReturningUser,
  createTestDependant,
  getProposedSlot,
  getRequest,
  listItems,
  postAcceptance,
  postRequest,
  PREFERRED_DATE,
} from '../../support/patientView.js';
import { clock, runJob } from '../../support/server.js';

const CHILD_NAMES = ['Laila Hassan', 'Omar Hassan', 'Ali Hassan'];

let clinic;
let mother;
let childIds;
let request;

function getStart(time) {
  return getCairoInstant(time, PREFERRED_DATE);
}

function postFamilyRequest([dependantId, ...companionDependantIds]) {
  return postRequest(mother, clinic, { dependantId, companionDependantIds });
}

async function listProposedStarts() {
  const { companions, ...firstPerson } = await getRequest(clinic, request);
  return [firstPerson, ...companions].map(person => person.proposedSlot.start);
}

beforeEach(async () => {
  clinic = await createTestClinic();
  mother = await createReturningUser(clinic);
  childIds = [];
  for (const name of CHILD_NAMES) {
    childIds.push((await createTestDependant(mother, { name })).id);
  }
  request = await readBody(postFamilyRequest(childIds));
});

describe('a request for three children', () => {
  it('lists the family as one request', async () => {
    expect(await listItems(clinic, '/booking-requests')).toMatchObject([
      {
        patientName: 'Laila Hassan',
        companions: [
          { patientName: 'Omar Hassan' },
          { patientName: 'Ali Hassan' },
        ],
      },
    ]);
  });

  it('counts the family once on Today', async () => {
    expect((await clinic.get('/today')).body.pendingRequestCount).toBe(1);
  });

  it('notifies the clinic once', async () => {
    expect(await listNotifications(clinic.user)).toMatchObject([
      { params: { patientName: 'Laila Hassan', companionCount: 2 } },
    ]);
  });

  it('proposes consecutive times in the first gap that holds everyone', async () => {
    await createTestAppointment(clinic, { start: getStart('10:00') });

    expect(await listProposedStarts()).toEqual(
      ['10:30', '11:00', '11:30'].map(getStart),
    );
  });

  it('books everyone with one acceptance', async () => {
    await readBody(postAcceptance(clinic, request));

    expect(await listItems(mother, '/me/appointments')).toMatchObject([
      { dependantName: 'Laila Hassan', start: getStart('09:00') },
      { dependantName: 'Omar Hassan', start: getStart('09:30') },
      { dependantName: 'Ali Hassan', start: getStart('10:00') },
    ]);
  });

  it('notifies the requester once of the acceptance', async () => {
    await readBody(postAcceptance(clinic, request));

    expect(await listNotifications(mother)).toMatchObject([
      {
        code: 'booking_request_accepted',
        params: { personName: 'Laila Hassan', companionCount: 2 },
      },
    ]);
  });

  it('books nobody when the last time has been taken', async () => {
    const slot = await getProposedSlot(clinic, request);
    await createTestAppointment(clinic, { start: getStart('10:00') });

    const response = await postAcceptance(clinic, request, slot);

    expect(response.body.code).toBe('appointment_conflict');
    expect(await listItems(mother, '/me/appointments')).toEqual([]);
  });

  it('books a companion on the chosen record', async () => {
    const record = await createTestPatient(clinic, { name: 'Omar Fathy' });

    await readBody(
      postAcceptance(clinic, request, {
        companions: [{ id: request.companions[0].id, patientId: record.id }],
      }),
    );

    expect(
      await listItems(clinic, `/patients/${record.id}/visits`),
    ).toMatchObject([{ start: getStart('09:30') }]);
  });

  it('refuses one record for two people', async () => {
    const { id: patientId } = await createTestPatient(clinic);

    const response = await postAcceptance(clinic, request, {
      patientId,
      companions: [{ id: request.companions[0].id, patientId }],
    });

    expect(response.body.code).toBe('patient_chosen_twice');
  });

  it('refuses a request that includes someone whose request is pending', async () => {
    const response = await postFamilyRequest([null, childIds[2]]);

    expect(response.body.code).toBe('booking_request_pending');
    expect(await listItems(mother, '/me/booking-requests')).toHaveLength(1);
  });

  it('allows a new request for every member once it is declined', async () => {
    await readBody(clinic.post(`/booking-requests/${request.id}/decline`));

    expect((await postFamilyRequest(childIds)).status).toBe(201);
  });

  it('names the first member in one notification of its expiry', async () => {
    clock.advanceTime({ hours: 48 });

    await runJob('expireBookingRequests');

    expect(await listNotifications(mother)).toMatchObject([
      {
        code: 'booking_request_expired',
        params: { personName: 'Laila Hassan' },
      },
    ]);
  });

  it('stays pending for the others when the first member is removed from the family', async () => {
    await readBody(mother.delete(`/me/dependants/${childIds[0]}`));

    expect(await listItems(clinic, '/booking-requests')).toMatchObject([
      {
        patientName: 'Omar Hassan',
        companions: [{ patientName: 'Ali Hassan' }],
      },
    ]);
  });

  it('refuses an acceptance from before a member was renamed', async () => {
    await readBody(
      mother.patch(`/me/dependants/${childIds[1]}`, { name: 'Youssef Hassan' }),
    );

    const { body } = await postAcceptance(clinic, request, {
      version: request.version,
    });

    expect(body.code).toBe('stale_version');
  });

  it('lists only the free times that hold everyone', async () => {
    const times = await listItems(
      mother,
      `/me/rebookable-clinics/${clinic.id}/free-times`,
      { date: PREFERRED_DATE, personCount: 3 },
    );

    expect(times.at(-1).start).toBe(getStart('15:30'));
  });
});
