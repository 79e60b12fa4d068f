import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { countStatuses } from '../../support/client.js';
import {
  createTestAppointment,
  getCairoInstant,
} from '../../support/clinicRecords.js';
import { listNotifications } from '../../support/notifications.js';

let clinic;

beforeEach(async () => {
  clinic = await createTestClinic();
});

it('refuses the next request of a removed member', async () => {
  const frontDesk = await addTestMember(clinic, 'frontdesk');
  await clinic.delete(`/members/${frontDesk.user.id}`);

  const response = await frontDesk.get('/patients');

  expect(response.status).toBe(403);
});

it('notifies a removed member', async () => {
  const { user } = await addTestMember(clinic, 'frontdesk');

  await clinic.delete(`/members/${user.id}`);

  expect(await listNotifications(user)).toMatchObject([
    { code: 'member_removed', recordId: clinic.id },
  ]);
});

it('does not notify a member who leaves', async () => {
  const frontDesk = await addTestMember(clinic, 'frontdesk');

  await frontDesk.post('/leave');

  expect(await listNotifications(frontDesk.user)).toEqual([]);
});

describe('the last owner', () => {
  it('cannot leave', async () => {
    const response = await clinic.post('/leave');

    expect(response.body).toMatchObject({ status: 409, code: 'last_owner' });
  });

  it('cannot take another role', async () => {
    const response = await clinic.patch(`/members/${clinic.user.id}`, {
      role: 'dentist',
    });

    expect(response.body).toMatchObject({ status: 409, code: 'last_owner' });
  });

  it('remains when two owners leave concurrently', async () => {
    const secondOwner = await addTestMember(clinic, 'owner');

    const responses = await Promise.all([
      clinic.post('/leave'),
      secondOwner.post('/leave'),
    ]);

    expect(countStatuses(responses)).toEqual({ 204: 1, 409: 1 });
  });
});

describe('a dentist who stops treating patients', () => {
  let dentist;

  beforeEach(async () => {
    dentist = await addTestMember(clinic, 'dentist');
  });

  it('keeps their name on past appointments', async () => {
    const past = await createTestAppointment(dentist, {
      start: getCairoInstant('08:00'),
    });

    await dentist.post('/leave');

    expect(
      (await clinic.get(`/appointments/${past.id}`)).body.dentistName,
    ).toBe('Dr. Salma Nour');
  });

  it('keeps their name on a visit that was attended ahead of its time', async () => {
    const { id } = await createTestAppointment(dentist);
    await clinic.patch(`/appointments/${id}`, { status: 'attended' });

    await dentist.post('/leave');

    expect((await clinic.get(`/appointments/${id}`)).body.dentistName).toBe(
      'Dr. Salma Nour',
    );
  });

  it('leaves future appointments listed for reassignment', async () => {
    const future = await createTestAppointment(dentist);

    await dentist.post('/leave');

    expect(
      (await clinic.get('/unassigned-appointments')).body.items,
    ).toMatchObject([{ id: future.id, dentistUserId: null }]);
  });

  it('is unassigned from future appointments on a role change', async () => {
    const future = await createTestAppointment(dentist);

    await clinic.patch(`/members/${dentist.user.id}`, { role: 'staff' });

    expect(
      (await clinic.get(`/appointments/${future.id}`)).body.dentistUserId,
    ).toBeNull();
  });
});
