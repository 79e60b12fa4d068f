import { beforeEach, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createTestAppointment,
  createTestPatient,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import {
  listNotificationCodes,
  listNotifications,
} from '../../support/notifications.js';

const TOMORROW = getCairoInstant('23:30', '2027-02-02');
const IN_TWO_DAYS = getCairoInstant('00:00', '2027-02-03');

let clinic;
let dentist;

beforeEach(async () => {
  clinic = await createTestClinic();
  dentist = await addTestMember(clinic, 'dentist');
});

function changeVisit({ id }, changes, member = clinic) {
  return readBody(member.patch(`/appointments/${id}`, changes));
}

it.each([
  [TOMORROW, ['dentist_visit_booked']],
  [IN_TWO_DAYS, []],
])("a colleague's booking at %s sends %j", async (start, expectedCodes) => {
  await createTestAppointment(clinic, {
    dentistUserId: dentist.user.id,
    start,
  });

  expect(await listNotificationCodes(dentist.user)).toEqual(expectedCodes);
});

it.each([
  [{ arrived: true }, ['patient_arrived']],
  [{ start: IN_TWO_DAYS }, ['dentist_visit_moved']],
  [{ status: 'cancelled' }, ['dentist_visit_cancelled']],
  [{ status: 'attended' }, []],
  [{ reason: 'Scaling' }, []],
])(
  "a colleague's change %j of today's visit sends %j",
  async (changes, expectedCodes) => {
    await changeVisit(await createTestAppointment(dentist), changes);

    expect(await listNotificationCodes(dentist.user)).toEqual(expectedCodes);
  },
);

it('reports a later visit that is moved to tomorrow', async () => {
  const visit = await createTestAppointment(dentist, { start: IN_TWO_DAYS });

  await changeVisit(visit, { start: TOMORROW });

  expect(await listNotifications(dentist.user)).toMatchObject([
    {
      code: 'dentist_visit_moved',
      organisationId: clinic.id,
      params: { patientName: 'Mona Hassan', start: TOMORROW },
    },
  ]);
});

it("does not report the dentist's own change", async () => {
  await changeVisit(
    await createTestAppointment(dentist),
    { arrived: true },
    dentist,
  );

  expect(await listNotificationCodes(dentist.user)).toEqual([]);
});

it('reports a repeated arrival once', async () => {
  const visit = await changeVisit(await createTestAppointment(dentist), {
    arrived: true,
  });

  await changeVisit(visit, { arrived: true });

  expect(await listNotificationCodes(dentist.user)).toEqual([
    'patient_arrived',
  ]);
});

it('retracts an arrival that is undone', async () => {
  const visit = await changeVisit(await createTestAppointment(dentist), {
    arrived: true,
  });

  await changeVisit(visit, { arrived: false });

  expect(await listNotificationCodes(dentist.user)).toEqual([]);
});

it('reports a walk-in as an arrival', async () => {
  const patient = await createTestPatient(clinic);

  await readBody(
    clinic.post('/walk-ins', {
      patientId: patient.id,
      dentistUserId: dentist.user.id,
    }),
  );

  expect(await listNotificationCodes(dentist.user)).toEqual([
    'patient_arrived',
  ]);
});

it('reports a visit that is given to another dentist', async () => {
  await changeVisit(await createTestAppointment(dentist), {
    dentistUserId: clinic.user.id,
  });

  expect(await listNotificationCodes(dentist.user)).toEqual([
    'dentist_visit_removed',
  ]);
});

it('reports a deleted visit', async () => {
  const { id } = await createTestAppointment(dentist);

  await readBody(clinic.delete(`/appointments/${id}`));

  expect(await listNotificationCodes(dentist.user)).toEqual([
    'dentist_visit_removed',
  ]);
});

it("reports a deleted patient's visit without their name", async () => {
  const { patientId, start } = await createTestAppointment(dentist);

  await readBody(clinic.delete(`/patients/${patientId}`));

  const notifications = await listNotifications(dentist.user);
  expect(notifications).toMatchObject([
    { code: 'dentist_visit_erased', params: { start } },
  ]);
  expect(JSON.stringify(notifications)).not.toContain('Mona');
});
