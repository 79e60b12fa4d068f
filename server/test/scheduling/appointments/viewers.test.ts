import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { collectChanges } from '../../support/changes.js';
import {
  countStatuses,
  readBody,
  sendConcurrently,
} from '../../support/client.js';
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
  linkGuardian,
  linkOwnAccount,
  unlinkAccount,
} from '../../support/patientView.js';
import { clock, runJob } from '../../support/server.js';

const START = getCairoInstant('10:00', '2027-02-03');
const MOVED_START = getCairoInstant('09:00', '2027-02-03');

let clinic;
let patient;
let user;
let appointment;

beforeEach(async () => {
  clinic = await createTestClinic();
  patient = await createLinkablePatient(clinic);
  appointment = await createTestAppointment(clinic, {
    patientId: patient.id,
    start: START,
  });
  user = await linkOwnAccount(clinic, patient);
});

function changeAppointment(changes) {
  return readBody(clinic.patch(`/appointments/${appointment.id}`, changes));
}

function postViewerAction(action) {
  return user.post(`/me/appointments/${appointment.id}/${action}`);
}

describe("the clinic's change", () => {
  it('notifies the patient of the new time', async () => {
    await changeAppointment({ start: MOVED_START });

    expect(await listNotifications(user)).toMatchObject([
      {
        code: 'appointment_moved',
        recordId: appointment.id,
        params: { start: MOVED_START, timeZone: 'Africa/Cairo' },
      },
    ]);
  });

  it('resets the confirmation on a move', async () => {
    await readBody(postViewerAction('confirm'));

    const moved = await changeAppointment({ start: MOVED_START });

    expect(moved.patientConfirmed).toBe(false);
  });

  it("names the dependant to a guardian, not the clinic's record", async () => {
    const guardian = await linkGuardian(clinic, patient);

    await changeAppointment({ status: 'cancelled' });

    expect(await listNotifications(guardian)).toMatchObject([
      { code: 'appointment_cancelled', params: { personName: 'Laila Hassan' } },
    ]);
  });

  it('notifies the patient when a cancellation is undone', async () => {
    await changeAppointment({ status: 'cancelled' });

    await changeAppointment({ status: 'confirmed' });

    expect(await listNotificationCodes(user)).toEqual([
      'appointment_restored',
      'appointment_cancelled',
    ]);
  });

  it('replaces earlier notifications on deletion', async () => {
    await changeAppointment({ start: MOVED_START });

    await clinic.delete(`/appointments/${appointment.id}`);

    expect(await listNotificationCodes(user)).toEqual(['appointment_deleted']);
  });

  it('sends nothing for a new reason', async () => {
    await changeAppointment({ reason: 'Filling' });

    expect(await listNotifications(user)).toEqual([]);
  });

  it('sends nothing for a past appointment', async () => {
    clock.advanceTime({ days: 3 });

    await changeAppointment({ status: 'cancelled' });

    expect(await listNotifications(user)).toEqual([]);
  });

  it('is no longer readable by a user whose link has ended', async () => {
    await changeAppointment({ start: MOVED_START });

    await unlinkAccount(clinic, user.link);

    expect(await listNotificationCodes(user)).not.toContain(
      'appointment_moved',
    );
  });
});

describe("the patient's action", () => {
  it("refreshes the clinic's open apps on a confirmation", async () => {
    const changes = await collectChanges(clinic.user, () =>
      postViewerAction('confirm'),
    );

    expect(changes).toHaveProperty('appointments');
  });

  it('notifies the front desk of a cancellation', async () => {
    const frontDesk = await addTestMember(clinic, 'frontdesk');

    await postViewerAction('cancel');

    expect(await listNotifications(frontDesk.user)).toMatchObject([
      {
        code: 'appointment_cancelled_by_patient',
        organisationId: clinic.id,
        params: { patientName: 'Mona Hassan' },
      },
    ]);
  });

  it('notifies only the other viewers of a cancellation', async () => {
    const guardian = await linkGuardian(clinic, patient);

    await postViewerAction('cancel');

    expect(await listNotificationCodes(guardian)).toEqual([
      'appointment_cancelled',
    ]);
    expect(await listNotifications(user)).toEqual([]);
  });

  it('cancels once on concurrent requests', async () => {
    const responses = await sendConcurrently(5, () =>
      postViewerAction('cancel'),
    );

    expect(countStatuses(responses)[409]).toBe(4);
  });
});

describe('the reminder', () => {
  function sendRemindersAt(time) {
    clock.setTime(getCairoInstant(time, '2027-02-02'));
    return runJob('sendAppointmentReminders');
  }

  it('is not sent more than a day before', async () => {
    await sendRemindersAt('09:55');

    expect(await listNotifications(user)).toEqual([]);
  });

  it('is sent once by concurrent jobs', async () => {
    await sendConcurrently(3, () => sendRemindersAt('10:05'));

    expect(await listNotificationCodes(user)).toEqual(['appointment_reminder']);
  });

  it('is not repeated by a later job', async () => {
    await sendRemindersAt('10:05');

    await sendRemindersAt('10:10');

    expect(await listNotificationCodes(user)).toEqual(['appointment_reminder']);
  });

  it('is sent again after a move', async () => {
    await sendRemindersAt('10:05');
    await changeAppointment({ start: getCairoInstant('15:00', '2027-02-03') });

    await sendRemindersAt('15:05');

    expect(await listNotificationCodes(user)).toEqual([
      'appointment_reminder',
      'appointment_moved',
      'appointment_reminder',
    ]);
  });

  it('is not sent for a cancelled appointment', async () => {
    await changeAppointment({ status: 'cancelled' });

    await sendRemindersAt('10:05');

    expect(await listNotificationCodes(user)).toEqual([
      'appointment_cancelled',
    ]);
  });
});
