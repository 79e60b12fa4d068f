import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createTestAppointment,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import {
  listNotificationCodes,
  listNotifications,
} from '../../support/notifications.js';
import {
  createLinkablePatient,
  createTestRequest,
  linkGuardian,
  postAcceptance,
} from '../../support/patientView.js';

const START = getCairoInstant('10:00', '2027-02-03');

let clinic;
let patient;
let guardian;

beforeEach(async () => {
  clinic = await createTestClinic();
  patient = await createLinkablePatient(clinic);
  guardian = await linkGuardian(clinic, patient);
});

function bookPatient(start = START) {
  return createTestAppointment(clinic, { patientId: patient.id, start });
}

it('notifies a linked user of a booking, with the name of the family member', async () => {
  const { id } = await bookPatient();

  expect(await listNotifications(guardian)).toMatchObject([
    {
      code: 'appointment_booked',
      recordId: id,
      params: { personName: 'Laila Hassan', start: START },
    },
  ]);
});

function bookSeries(starts) {
  return readBody(
    clinic.post('/appointment-series', {
      patientId: patient.id,
      dentistUserId: clinic.user.id,
      durationMin: 30,
      starts,
    }),
  );
}

it('sends one notification for a series', async () => {
  await bookSeries([START, getCairoInstant('10:00', '2027-02-10')]);

  expect(await listNotificationCodes(guardian)).toEqual(['appointment_booked']);
});

it('notifies of the next visit of a series that starts in the past', async () => {
  await bookSeries([getCairoInstant('10:00', '2027-01-27'), START]);

  expect(await listNotifications(guardian)).toMatchObject([
    { code: 'appointment_booked', params: { start: START } },
  ]);
});

it('sends nothing for a walk-in', async () => {
  await readBody(clinic.post('/walk-ins', { patientId: patient.id }));

  expect(await listNotifications(guardian)).toEqual([]);
});

it('sends nothing for a booking in the past', async () => {
  await bookPatient(getCairoInstant('10:00', '2027-01-04'));

  expect(await listNotifications(guardian)).toEqual([]);
});

it('notifies of new preparation notes without their text', async () => {
  const { id } = await bookPatient();

  await readBody(
    clinic.patch(`/appointments/${id}`, { prepNotes: 'Do not eat.' }),
  );

  const [notification] = await listNotifications(guardian);
  expect(notification.code).toBe('appointment_notes_changed');
  expect(JSON.stringify(notification)).not.toContain('Do not eat');
});

it('notifies the second guardian of the visit that the first one requested', async () => {
  await bookPatient(getCairoInstant('10:00', '2027-01-04'));
  const requester = await linkGuardian(clinic, patient);
  const request = await createTestRequest(requester, clinic, {
    dependantId: requester.link.dependantId,
  });

  await readBody(postAcceptance(clinic, request));

  expect(await listNotificationCodes(guardian)).toEqual(['appointment_booked']);
  expect(await listNotificationCodes(requester)).toEqual([
    'booking_request_accepted',
  ]);
});

describe('deleting the record', () => {
  it('sends one notification of the booked visits', async () => {
    await bookPatient(getCairoInstant('10:00', '2027-02-10'));
    await bookPatient();

    await readBody(clinic.delete(`/patients/${patient.id}`));

    expect(await listNotifications(guardian)).toMatchObject([
      {
        code: 'appointment_record_deleted',
        params: { start: START, laterVisitCount: 1 },
      },
    ]);
  });

  it('sends nothing when no visit is booked', async () => {
    await readBody(clinic.delete(`/patients/${patient.id}`));

    expect(await listNotifications(guardian)).toEqual([]);
  });
});
