import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createTestAppointment,
  createTestPatient,
  getCairoInstant,
  postAppointment,
} from '../../support/clinicRecords.js';
import { clock, START_TIME } from '../../support/server.js';

let clinic;
let patient;

beforeEach(async () => {
  clinic = await createTestClinic();
  patient = await createTestPatient(clinic);
});

function postWalkIn(fields = {}) {
  return clinic.post('/walk-ins', { patientId: patient.id, ...fields });
}

describe('a walk-in for a named dentist', () => {
  function addWalkIn() {
    return readBody(postWalkIn({ dentistUserId: clinic.user.id }));
  }

  it('waits from now', async () => {
    const { id } = await addWalkIn();

    expect(await readBody(clinic.get('/today'))).toMatchObject({
      nextAppointment: null,
      waitingAppointments: [{ id, isWalkIn: true, arrivedAt: START_TIME }],
    });
  });

  it('is accepted while the dentist is booked', async () => {
    await createTestAppointment(clinic, { start: START_TIME });

    expect(await addWalkIn()).toMatchObject({ dentistUserId: clinic.user.id });
  });

  it('does not block a booking at its time', async () => {
    await addWalkIn();

    const response = await postAppointment(clinic, { start: START_TIME });

    expect(response.status).toBe(201);
  });

  it('leaves its time available', async () => {
    await addWalkIn();

    const { items } = await readBody(
      clinic.get('/available-slots', { date: '2027-02-01' }),
    );

    expect(items[0].start).toBe(START_TIME);
  });

  it('reserves its time once it is moved', async () => {
    const { id } = await addWalkIn();
    await readBody(
      clinic.patch(`/appointments/${id}`, { start: getCairoInstant('10:00') }),
    );

    expect((await postAppointment(clinic)).status).toBe(409);
  });

  it('gets a 422 for a member who does not treat patients', async () => {
    const frontDesk = await addTestMember(clinic, 'frontdesk');

    const response = await postWalkIn({ dentistUserId: frontDesk.user.id });

    expect(response.body.errors).toEqual([
      { field: 'dentistUserId', code: 'not_a_dentist' },
    ]);
  });

  it('waits for any dentist after that one has left', async () => {
    const dentist = await addTestMember(clinic, 'dentist');
    const { id } = await readBody(
      postWalkIn({ dentistUserId: dentist.user.id }),
    );

    await readBody(dentist.post('/leave'));

    expect(
      (await clinic.get(`/appointments/${id}`)).body.dentistUserId,
    ).toBeNull();
  });
});

describe('a walk-in for any dentist', () => {
  let path;

  beforeEach(async () => {
    path = `/appointments/${(await readBody(postWalkIn())).id}`;
  });

  it('is not listed for reassignment', async () => {
    clock.advanceTime({ minutes: -1 });

    expect((await clinic.get('/unassigned-appointments')).body.items).toEqual(
      [],
    );
  });

  it('can be called in to a dentist who is booked', async () => {
    await createTestAppointment(clinic, { start: START_TIME });

    const response = await clinic.patch(path, {
      seated: true,
      dentistUserId: clinic.user.id,
    });

    expect(response.body).toMatchObject({
      dentistUserId: clinic.user.id,
      seatedAt: START_TIME,
    });
  });

  it('is assigned to the dentist who calls it in', async () => {
    const dentist = await addTestMember(clinic, 'dentist');

    const response = await dentist.patch(path, { seated: true });

    expect(response.body.dentistUserId).toBe(dentist.user.id);
  });

  it('is assigned to the only dentist when the front desk calls it in', async () => {
    const frontDesk = await addTestMember(clinic, 'frontdesk');

    const response = await frontDesk.patch(path, { seated: true });

    expect(response.body.dentistUserId).toBe(clinic.user.id);
  });

  it('needs the front desk to choose among several dentists', async () => {
    await addTestMember(clinic, 'dentist');
    const frontDesk = await addTestMember(clinic, 'frontdesk');

    const response = await frontDesk.patch(path, { seated: true });

    expect(response.body.errors).toEqual([
      { field: 'dentistUserId', code: 'required' },
    ]);
  });

  it('waits for any dentist again when calling in is undone', async () => {
    await readBody(clinic.patch(path, { seated: true }));

    const response = await clinic.patch(path, {
      seated: false,
      dentistUserId: null,
    });

    expect(response.body).toMatchObject({
      dentistUserId: null,
      arrivedAt: START_TIME,
    });
  });
});

it('returns 422 for removing the dentist of a booked appointment', async () => {
  const { id } = await createTestAppointment(clinic);

  const response = await clinic.patch(`/appointments/${id}`, {
    dentistUserId: null,
  });

  expect(response.body.errors).toEqual([
    { field: 'dentistUserId', code: 'required' },
  ]);
});
