import { DateTime } from 'luxon';
import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createTestAppointment,
  getCairoInstant,
  postAppointment,
} from '../../support/clinicRecords.js';
import { clock } from '../../support/server.js';
import {
  buildShift,
  createTestDaysOff,
  setClinicHours,
  setDentistHours,
} from '../../support/workingHours.js';

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
  await setClinicHours(clinic, buildShift('10:00', '11:00'));
});

async function listSlots(query = {}) {
  const { items } = await readBody(
    clinic.get('/available-slots', { date: '2027-02-01', ...query }),
  );
  return items;
}

async function listStartTimes(query = {}) {
  const slots = await listSlots(query);
  return slots.map(({ start }) =>
    DateTime.fromISO(start, { zone: 'Africa/Cairo' }).toFormat('HH:mm'),
  );
}

it('offers each quarter hour at which the duration fits', async () => {
  expect(await listStartTimes()).toEqual(['10:00', '10:15', '10:30']);
});

it('offers no time that has passed', async () => {
  clock.setTime(getCairoInstant('10:07'));

  expect(await listStartTimes()).toEqual(['10:15', '10:30']);
});

it('offers nothing on a past day', async () => {
  expect(await listStartTimes({ date: '2027-01-25' })).toEqual([]);
});

it('starts where an appointment at another clinic ends', async () => {
  await createTestAppointment(await createTestClinic({ owner: clinic.user }), {
    durationMin: 20,
  });

  expect(await listStartTimes()).toEqual(['10:20', '10:30']);
});

it('skips the break of a split shift', async () => {
  await setClinicHours(
    clinic,
    buildShift('10:00', '10:30'),
    buildShift('18:00', '18:30'),
  );

  expect(await listStartTimes()).toEqual(['10:00', '18:00']);
});

it('spans two consecutive shifts across midnight', async () => {
  await setClinicHours(
    clinic,
    buildShift('23:30', '00:00'),
    buildShift('00:00', '00:30', 2),
  );

  expect(await listStartTimes({ durationMin: 60 })).toEqual(['23:30']);
});

it('offers the hours of a shift past midnight on the next day', async () => {
  await setClinicHours(clinic, buildShift('22:00', '00:45'));

  expect(await listStartTimes({ date: '2027-02-02' })).toEqual([
    '00:00',
    '00:15',
  ]);
});

it("uses a dentist's own hours instead of the clinic's", async () => {
  await setDentistHours(clinic, clinic.user.id, buildShift('18:00', '18:30'));

  expect(await listStartTimes()).toEqual(['18:00']);
});

it("offers nothing on the clinic's day off", async () => {
  await createTestDaysOff(clinic);

  expect(await listSlots()).toEqual([]);
});

it("offers only the colleagues on a dentist's day off", async () => {
  const colleague = await addTestMember(clinic, 'dentist');
  await createTestDaysOff(clinic, { dentistUserId: clinic.user.id });

  expect(await listSlots({ durationMin: 60 })).toMatchObject([
    { dentistUserId: colleague.user.id },
  ]);
});

it('follows local time on the day when daylight saving starts', async () => {
  await setClinicHours(clinic, buildShift('10:00', '10:30', 5));

  expect(await listSlots({ date: '2027-04-30' })).toMatchObject([
    { start: '2027-04-30T07:00:00.000Z' },
  ]);
});

describe('booking', () => {
  it('is allowed in closed time', async () => {
    const response = await postAppointment(clinic, {
      start: getCairoInstant('20:00'),
    });

    expect(response.status).toBe(201);
  });

  it('with a conflict proposes the next working day when this one is full', async () => {
    await createTestAppointment(clinic, { durationMin: 45 });

    const response = await postAppointment(clinic);

    expect(response.body.params.nextFreeStart).toBe(
      getCairoInstant('10:00', '2027-02-08'),
    );
  });

  it('with a conflict proposes nothing when the dentist has no hours', async () => {
    await setDentistHours(clinic, clinic.user.id);
    await createTestAppointment(clinic);

    const response = await postAppointment(clinic);

    expect(response.body.code).toBe('appointment_conflict');
    expect(response.body.params).toBeUndefined();
  });
});
