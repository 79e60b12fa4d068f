import { beforeEach, describe, expect, it } from 'vitest';
import { addTestMember, createTestClinic } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  createTestPatient,
  postAppointment,
} from '../../support/clinicRecords.js';
import {
  createTestAcademy,
  createTestCourse,
  enrolNewUsers,
  postCancellation,
} from '../../support/courses.js';
import {
  deleteAccount,
  runErasureJobs,
  signInAgain,
} from '../../support/deletion.js';
import {
  listNotificationCodes,
  listNotifications,
} from '../../support/notifications.js';
import {
  createReturningUser,
  createTestRequest,
  listItems,
  PREFERRED_DATE,
} from '../../support/patientView.js';

describe('a waitlisted user who asked for deletion', () => {
  let academy;
  let course;
  let student;
  let leavingUser;

  beforeEach(async () => {
    academy = await createTestAcademy();
    course = await createTestCourse(academy);
    [student, leavingUser] = await enrolNewUsers(course, 2);
    await deleteAccount(leavingUser);
  });

  function listEnrolled() {
    return listItems(academy, `/courses/${course.id}/enrolments`, {
      status: 'enrolled',
    });
  }

  it('is skipped when a seat is freed', async () => {
    const [nextUser] = await enrolNewUsers(course, 1);

    await readBody(postCancellation(student));

    expect(await listEnrolled()).toMatchObject([{ userId: nextUser.id }]);
  });

  it('gets a seat that is still free after signing in again', async () => {
    await readBody(postCancellation(student));

    await signInAgain(leavingUser);

    expect(await listEnrolled()).toMatchObject([{ userId: leavingUser.id }]);
  });
});

describe('a dentist who asked for deletion', () => {
  let clinic;
  let dentist;

  beforeEach(async () => {
    clinic = await createTestClinic();
    dentist = (await addTestMember(clinic, 'dentist')).user;
    await deleteAccount(dentist);
  });

  function listDentistSlots() {
    return listItems(clinic, '/available-slots', {
      date: PREFERRED_DATE,
      dentistUserId: dentist.id,
    });
  }

  async function postWalkIn(fields = {}) {
    const { id: patientId } = await createTestPatient(clinic);
    return clinic.post('/walk-ins', { patientId, ...fields });
  }

  it('has no free slots', async () => {
    expect(await listDentistSlots()).toEqual([]);
  });

  it('has no working time in the schedule', async () => {
    const { dentists } = await readBody(
      clinic.get('/appointments', { date: PREFERRED_DATE }),
    );

    expect(dentists).toContainEqual(
      expect.objectContaining({ userId: dentist.id, workingPeriods: [] }),
    );
  });

  it('cannot be booked', async () => {
    const response = await postAppointment(clinic, {
      dentistUserId: dentist.id,
    });

    expect(response.body.errors).toEqual([
      { field: 'dentistUserId', code: 'not_a_dentist' },
    ]);
  });

  it('takes no new walk-in', async () => {
    const { body } = await postWalkIn({ dentistUserId: dentist.id });

    expect(body.errors).toEqual([
      { field: 'dentistUserId', code: 'not_a_dentist' },
    ]);
  });

  it('cannot be assigned a waiting walk-in', async () => {
    const { id } = await readBody(postWalkIn());

    const { body } = await clinic.patch(`/appointments/${id}`, {
      dentistUserId: dentist.id,
    });

    expect(body.errors).toEqual([
      { field: 'dentistUserId', code: 'not_a_dentist' },
    ]);
  });

  it('can be named on an attended walk-in', async () => {
    const { id } = await readBody(postWalkIn());

    const { body } = await clinic.patch(`/appointments/${id}`, {
      status: 'attended',
      dentistUserId: dentist.id,
    });

    expect(body.dentistUserId).toBe(dentist.id);
  });

  it('leaves a walk-in whom the front desk seats to the only other dentist', async () => {
    const frontDesk = await addTestMember(clinic, 'frontdesk');
    const { id } = await readBody(postWalkIn());

    const { body } = await frontDesk.patch(`/appointments/${id}`, {
      seated: true,
    });

    expect(body.dentistUserId).toBe(clinic.user.id);
  });

  it('is marked in the team', async () => {
    expect(await listItems(clinic, '/members')).toContainEqual(
      expect.objectContaining({ userId: dentist.id, isLeaving: true }),
    );
  });

  it('is reported to the clinic', async () => {
    expect(await listNotifications(clinic.user)).toMatchObject([
      { code: 'member_leaving', params: { name: 'Dr. Salma Nour' } },
    ]);
  });

  it('has free slots again after signing in', async () => {
    await signInAgain(dentist);

    expect(await listDentistSlots()).not.toEqual([]);
  });

  it('is reported as staying after signing in', async () => {
    await signInAgain(dentist);

    expect(await listNotificationCodes(clinic.user)).toEqual([
      'member_staying',
    ]);
  });

  it("is erased from the clinic's notifications", async () => {
    await runErasureJobs();

    expect(await listNotifications(clinic.user)).toEqual([]);
  });
});

describe('a linked patient who asked for deletion', () => {
  let clinic;

  beforeEach(async () => {
    clinic = await createTestClinic();
    const user = await createReturningUser(clinic);
    await createTestRequest(user, clinic);
    await deleteAccount(user);
  });

  it('has their pending request withdrawn', async () => {
    expect(
      await listItems(clinic, '/booking-requests', { state: 'closed' }),
    ).toMatchObject([{ status: 'cancelled' }]);
  });

  it('is reported to the clinic', async () => {
    expect(await listNotificationCodes(clinic.user)).toContain(
      'linked_account_leaving',
    );
  });
});
