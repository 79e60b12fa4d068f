import { beforeEach, describe, expect, it } from 'vitest';
import {
  addTestMember,
  createTestClinic,
  createTestOrganisation,
} from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createTestAppointment,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import { clock } from '../../support/server.js';
import {
  buildDaysOff,
  buildShift,
  createTestDaysOff,
  setClinicHours,
  setDentistHours,
} from '../../support/workingHours.js';

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
});

function getWorkingHours(organisation = clinic) {
  return readBody(organisation.get('/working-hours'));
}

describe('weekly hours', () => {
  it('are 09:00 to 17:00 daily until edited', async () => {
    const { shifts } = await getWorkingHours();

    expect(shifts).toEqual(
      [1, 2, 3, 4, 5, 6, 7].map(weekday =>
        buildShift('09:00', '17:00', weekday),
      ),
    );
  });

  it('are returned in order', async () => {
    const shifts = [
      buildShift('09:00', '13:00'),
      buildShift('17:00', '21:00'),
      buildShift('08:00', '12:00', 2),
    ];

    await setClinicHours(clinic, ...shifts.toReversed());

    expect(await getWorkingHours()).toMatchObject({ shifts });
  });

  it('can be set by a lab', async () => {
    const lab = await createTestOrganisation({ type: 'lab' });
    const shifts = [buildShift('08:00', '15:00')];

    await lab.put('/working-hours', { shifts });

    expect(await getWorkingHours(lab)).toEqual({
      shifts,
      version: 1,
      dentists: [],
      daysOff: [],
    });
  });

  it.each([
    [
      'on one day',
      [buildShift('09:00', '13:00'), buildShift('12:00', '17:00')],
    ],
    [
      'past midnight',
      [buildShift('20:00', '02:00'), buildShift('01:00', '05:00', 2)],
    ],
    [
      'from Sunday into Monday',
      [buildShift('20:00', '02:00', 7), buildShift('01:00', '05:00')],
    ],
  ])('cannot overlap %s', async (_, shifts) => {
    const response = await clinic.put('/working-hours', { shifts });

    expect(response.body.errors).toEqual([
      { field: 'shifts', code: 'shifts_overlap' },
    ]);
  });

  it('cannot be edited by a dentist', async () => {
    const dentist = await addTestMember(clinic, 'dentist');

    const response = await dentist.put('/working-hours', { shifts: [] });

    expect(response.status).toBe(403);
  });

  it("cannot be set for another clinic's dentist", async () => {
    const { user } = await createTestClinic();

    const response = await clinic.put(`/members/${user.id}/working-hours`, {
      shifts: [],
    });

    expect(response.status).toBe(404);
  });

  it('of a dentist can be deleted', async () => {
    await setDentistHours(clinic, clinic.user.id, buildShift('10:00', '12:00'));

    await clinic.delete(`/members/${clinic.user.id}/working-hours`);

    expect(await getWorkingHours()).toMatchObject({
      dentists: [{ shifts: null }],
    });
  });

  it('appear in the day schedule, including a shift that started on the previous day', async () => {
    await setClinicHours(
      clinic,
      buildShift('20:00', '02:00', 7),
      buildShift('09:00', '13:00'),
      buildShift('09:00', '13:00', 7),
    );

    const { dentists } = await readBody(
      clinic.get('/appointments', { date: '2027-02-01' }),
    );

    expect(dentists[0].workingPeriods).toEqual([
      { start: '2027-01-31T20:00', end: '2027-02-01T02:00' },
      { start: '2027-02-01T09:00', end: '2027-02-01T13:00' },
    ]);
  });
});

describe('days off', () => {
  it('count the appointments that are still booked on them', async () => {
    await createTestAppointment(clinic);
    await createTestAppointment(clinic, {
      start: getCairoInstant('00:00', '2027-02-02'),
    });
    await createTestAppointment(await addTestMember(clinic, 'dentist'));

    const daysOff = await createTestDaysOff(clinic, {
      dentistUserId: clinic.user.id,
    });

    expect(daysOff.appointmentCount).toBe(1);
  });

  it('can be edited', async () => {
    const { id } = await createTestDaysOff(clinic);
    const changes = { endDate: '2027-02-03', note: 'Eid' };

    await clinic.put(`/days-off/${id}`, buildDaysOff(changes));

    expect(await getWorkingHours()).toMatchObject({ daysOff: [changes] });
  });

  it('can be deleted', async () => {
    const { id } = await createTestDaysOff(clinic);

    await clinic.delete(`/days-off/${id}`);

    expect(await getWorkingHours()).toMatchObject({ daysOff: [] });
  });

  it('are omitted from the list once they have ended', async () => {
    await createTestDaysOff(clinic);

    clock.advanceTime({ days: 1 });

    expect(await getWorkingHours()).toMatchObject({ daysOff: [] });
  });

  it.each([
    ['before_first_day', { startDate: '2027-02-02' }],
    ['in_past', { startDate: '2027-01-30', endDate: '2027-01-31' }],
  ])('get the error %s for %o', async (code, fields) => {
    const response = await clinic.post('/days-off', buildDaysOff(fields));

    expect(response.body.errors).toEqual([{ field: 'endDate', code }]);
  });

  it("cannot name another clinic's dentist", async () => {
    const { user } = await createTestClinic();

    const response = await clinic.post(
      '/days-off',
      buildDaysOff({ dentistUserId: user.id }),
    );

    expect(response.body.errors).toEqual([
      { field: 'dentistUserId', code: 'not_a_dentist' },
    ]);
  });

  it.each(['put', 'delete'])(
    'of another clinic get 404 on %s',
    async method => {
      const { id } = await createTestDaysOff(await createTestClinic());

      const response = await clinic[method](`/days-off/${id}`, buildDaysOff());

      expect(response.status).toBe(404);
    },
  );
});
