import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createTestAppointment,
  createTestPatient,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import { createTestDaysOff } from '../../support/workingHours.js';

let clinic;
let patient;

beforeEach(async () => {
  clinic = await createTestClinic();
  patient = await createTestPatient(clinic);
});

/** Checks 10:00 to 10:30 with the owner, unless `fields` overrides that. */
async function listWarningCodes(fields = {}) {
  const { items } = await readBody(
    clinic.get('/booking-warnings', {
      patientId: patient.id,
      dentistUserId: clinic.user.id,
      start: getCairoInstant('10:00'),
      durationMin: 30,
      ...fields,
    }),
  );
  return items.map(warning => warning.code);
}

it.each([
  ['16:30', '2027-02-01', []],
  ['16:45', '2027-02-01', ['closed_time']],
  ['10:00', '2027-01-31', ['in_past']],
])('gives %s on %s the warnings %j', async (time, date, expectedCodes) => {
  expect(
    await listWarningCodes({ start: getCairoInstant(time, date) }),
  ).toEqual(expectedCodes);
});

it('warns of a day off', async () => {
  await createTestDaysOff(clinic, { dentistUserId: clinic.user.id });

  expect(await listWarningCodes()).toEqual(['closed_time']);
});

it('warns of a patient who is booked with another dentist then', async () => {
  await createTestAppointment(await addTestMember(clinic, 'dentist'), {
    patientId: patient.id,
  });

  expect(await listWarningCodes()).toEqual(['patient_overlap']);
});

describe('the appointment being moved', () => {
  let appointmentId;

  beforeEach(async () => {
    appointmentId = (
      await createTestAppointment(clinic, { patientId: patient.id })
    ).id;
  });

  it('causes no warning', async () => {
    expect(await listWarningCodes({ appointmentId })).toEqual([]);
  });

  it('leaves its own time available', async () => {
    const { items } = await readBody(
      clinic.get('/available-slots', { date: '2027-02-01', appointmentId }),
    );

    expect(items.map(slot => slot.start)).toContain(getCairoInstant('10:00'));
  });
});

describe("an hour during a colleague's two consecutive visits", () => {
  beforeEach(async () => {
    const dentist = await addTestMember(clinic, 'dentist');
    await createTestAppointment(dentist);
    await createTestAppointment(dentist, { start: getCairoInstant('10:30') });
  });

  it.each([
    [1, ['no_free_chair']],
    [2, []],
    [null, []],
  ])(
    'with a chairCount of %s has the warnings %j',
    async (chairCount, expectedCodes) => {
      await readBody(clinic.patch('', { chairCount }));

      expect(await listWarningCodes({ durationMin: 60 })).toEqual(
        expectedCodes,
      );
    },
  );
});
