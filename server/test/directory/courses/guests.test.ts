import readExcelFile from 'read-excel-file/node';
import { beforeEach, describe, expect, it } from 'vitest';
import { signInUser } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  COURSE_START,
  createTestAcademy,
  createTestCourse,
  enrolNewUsers,
  listEnrolmentStatuses,
  postCancellation,
  postEnrolment,
} from '../../support/courses.js';
import { downloadDocument } from '../../support/money.js';
import { listNotificationCodes } from '../../support/notifications.js';
import { listItems } from '../../support/patientView.js';
import { clock } from '../../support/server.js';

let academy;
let course;
let listPath;

beforeEach(async () => {
  academy = await createTestAcademy();
  course = await createTestCourse(academy);
  listPath = `/courses/${course.id}/enrolments`;
});

function postGuest(fields = {}) {
  return academy.post(listPath, {
    name: 'Dr. Rehab Fouad',
    phone: '01005550077',
    ...fields,
  });
}

describe('a participant whom the academy adds', () => {
  it('takes a free seat', async () => {
    await readBody(postGuest());

    expect(await listEnrolmentStatuses(await enrolNewUsers(course, 1))).toEqual(
      ['waitlisted'],
    );
  });

  it('joins the waitlist of a full course', async () => {
    await enrolNewUsers(course, 1);

    expect(await readBody(postGuest())).toMatchObject({
      userId: null,
      phone: '+201005550077',
      waitlistPosition: 1,
    });
  });

  it('is promoted when a seat is freed', async () => {
    const [student] = await enrolNewUsers(course, 1);
    const { id } = await readBody(postGuest());

    await readBody(postCancellation(student));

    expect(
      await listItems(academy, listPath, { status: 'enrolled' }),
    ).toMatchObject([{ id }]);
  });

  it('is reported to the academy when promoted', async () => {
    const [student] = await enrolNewUsers(course, 1);
    await readBody(postGuest());

    await readBody(postCancellation(student));

    expect(await listNotificationCodes(academy.user)).toContain(
      'enrolment_guest_promoted',
    );
  });

  it('cannot have the phone of another participant', async () => {
    const [student] = await enrolNewUsers(course, 1);

    const response = await postGuest({ phone: student.destination });

    expect(response.body.errors).toEqual([
      { field: 'phone', code: 'already_participant' },
    ]);
  });

  it('can be added again after a cancellation', async () => {
    const { id } = await readBody(postGuest());
    await readBody(academy.patch(`${listPath}/${id}`, { status: 'cancelled' }));

    expect(await readBody(postGuest())).toMatchObject({
      id,
      status: 'enrolled',
    });
  });

  it('cannot be added once the course has started', async () => {
    clock.setTime(COURSE_START);

    expect((await postGuest()).body.code).toBe('course_started');
  });

  it('keeps their seat when they enrol in the app with that phone', async () => {
    const user = await signInUser();
    const { id } = await readBody(postGuest({ phone: user.destination }));

    expect(await readBody(postEnrolment(user, course))).toMatchObject({
      id,
      status: 'enrolled',
    });
  });

  it('does not prevent the notification of a new venue to the others', async () => {
    await readBody(postGuest());
    const [student] = await enrolNewUsers(course, 1);

    await readBody(academy.patch(`/courses/${course.id}`, { venue: 'Hall 2' }));

    expect(await listNotificationCodes(student)).toEqual(['course_relocated']);
  });
});

it('shares users and guests as a spreadsheet', async () => {
  const [student] = await enrolNewUsers(course, 1);
  await readBody(postGuest());

  const [{ data }] = await readExcelFile(
    await downloadDocument(academy, `${listPath}/xlsx`),
  );

  expect(data.map(row => row.slice(0, 6))).toEqual([
    ['Name', 'Phone', 'Email', 'Status', 'Fee (EGP)', 'Paid'],
    ['Dr. Karim Adel', student.destination, null, 'Enrolled', 1500, 'No'],
    ['Dr. Rehab Fouad', '+201005550077', null, 'Waitlisted', 1500, 'No'],
  ]);
});
