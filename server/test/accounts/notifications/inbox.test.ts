import { describe, expect, it } from 'vitest';
import {
  notifyMembers,
  notifyUsers,
} from '../../../src/accounts/notifications/notifications.service.js';
import {
  addTestMember,
  createTestClinic,
  signInUser,
} from '../../support/accounts.js';
import { readBody, sendConcurrently } from '../../support/client.js';
import { createTestPatient } from '../../support/clinicRecords.js';
import {
  buildNotification,
  listNotifications,
  runTestTransaction,
  sendTestNotification,
} from '../../support/notifications.js';
import { clock, runJob, START_TIME } from '../../support/server.js';

function notifyClinic(clinic, permission) {
  return runTestTransaction(context =>
    notifyMembers(context, clinic.id, permission, buildNotification()),
  );
}

describe('sending', () => {
  it('notifies only the members who hold the permission', async () => {
    const clinic = await createTestClinic();
    const dentist = await addTestMember(clinic, 'dentist');

    await notifyClinic(clinic, 'money.manage');

    expect(await listNotifications(clinic.user)).toMatchObject([
      { organisationId: clinic.id },
    ]);
    expect(await listNotifications(dentist.user)).toEqual([]);
  });

  it('stores nothing when the transaction of the event fails', async () => {
    const user = await signInUser();

    const result = runTestTransaction(async context => {
      await notifyUsers(context, [user.id], buildNotification());
      throw new Error('the event failed');
    });

    await expect(result).rejects.toThrow('the event failed');
    expect(await listNotifications(user)).toEqual([]);
  });

  it('does not deadlock when transactions notify two users in opposite orders', async () => {
    const users = [await signInUser(), await signInUser()];

    await sendConcurrently(20, index =>
      runTestTransaction(async context => {
        for (const user of index % 2 ? users : users.toReversed()) {
          await notifyUsers(context, [user.id], buildNotification());
        }
      }),
    );

    expect(await listNotifications(users[0])).toHaveLength(20);
  });
});

describe('reading', () => {
  it('pages newest first through notifications of the same instant', async () => {
    const user = await signInUser();
    for (const code of ['first', 'second', 'third']) {
      await sendTestNotification(user, code);
    }

    const firstPage = await readBody(
      user.get('/me/notifications', { limit: 2 }),
    );
    const secondPage = await readBody(
      user.get('/me/notifications', { cursor: firstPage.nextCursor }),
    );

    expect(firstPage.items).toMatchObject([
      { params: { label: 'third' } },
      { params: { label: 'second' } },
    ]);
    expect(secondPage.items).toMatchObject([{ params: { label: 'first' } }]);
  });

  it('marks one notification as read', async () => {
    const user = await signInUser();
    await sendConcurrently(2, () => sendTestNotification(user));
    const [newest] = await listNotifications(user);

    await user.post(`/me/notifications/${newest.id}/read`);

    expect(await listNotifications(user)).toMatchObject([
      { readAt: START_TIME },
      { readAt: null },
    ]);
  });

  it("marks all of the user's own notifications as read", async () => {
    const clinic = await createTestClinic();
    const dentist = await addTestMember(clinic, 'dentist');
    await notifyClinic(clinic, 'records.read');

    await clinic.user.post('/me/notifications/read');

    expect(await listNotifications(clinic.user)).toMatchObject([
      { readAt: START_TIME },
    ]);
    expect(await listNotifications(dentist.user)).toMatchObject([
      { readAt: null },
    ]);
  });

  it("returns 404 for another user's notification", async () => {
    const user = await signInUser();
    const otherUser = await signInUser();
    await sendTestNotification(user);
    const [{ id }] = await listNotifications(user);

    const response = await otherUser.post(`/me/notifications/${id}/read`);

    expect(response.status).toBe(404);
  });
});

describe('removal', () => {
  it("removes a clinic's notifications from a member who leaves", async () => {
    const clinic = await createTestClinic();
    const dentist = await addTestMember(clinic, 'dentist');
    await notifyClinic(clinic, 'records.read');
    await sendTestNotification(dentist.user, 'personal');

    await dentist.post('/leave');

    expect(await listNotifications(dentist.user)).toMatchObject([
      { params: { label: 'personal' } },
    ]);
  });

  it('removes the notifications about a deleted patient', async () => {
    const clinic = await createTestClinic();
    const patient = await createTestPatient(clinic);
    await sendTestNotification(clinic.user, 'about_patient', {
      patientId: patient.id,
    });

    await clinic.delete(`/patients/${patient.id}`);

    expect(await listNotifications(clinic.user)).toEqual([]);
  });

  it('keeps notifications for 90 days', async () => {
    const user = await signInUser();
    clock.advanceTime({ days: -91 });
    await sendTestNotification(user, 'expired');
    clock.advanceTime({ days: 2 });
    await sendTestNotification(user, 'recent');
    clock.setTime(START_TIME);

    await runJob('deleteOldNotifications');

    expect(await listNotifications(user)).toMatchObject([
      { params: { label: 'recent' } },
    ]);
  });
});
