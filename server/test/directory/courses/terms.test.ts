import { beforeEach, describe, expect, it } from 'vitest';
import { readBody } from '../../support/client.js';
import {
  COURSE_END,
  createTestAcademy,
  createTestCourse,
  enrolNewUsers,
  getEnrolment,
  postCancellation,
  postEnrolment,
} from '../../support/courses.js';
import { clock } from '../../support/server.js';

let academy;
let course;
let student;
let waitingUser;

beforeEach(async () => {
  academy = await createTestAcademy();
  course = await createTestCourse(academy);
  [student, waitingUser] = await enrolNewUsers(course, 2);
});

function changeCourse(changes) {
  return readBody(academy.patch(`/courses/${course.id}`, changes));
}

describe('after the fee is raised', () => {
  beforeEach(async () => {
    await changeCourse({ fee: '4000' });
  });

  it('keeps the fee of an earlier enrolment', async () => {
    expect((await getEnrolment(student)).fee).toBe('1500.00');
  });

  it('charges the new fee to someone who cancels and enrols again', async () => {
    await readBody(postCancellation(student));

    expect((await postEnrolment(student, course)).body.fee).toBe('4000.00');
  });

  it('keeps the fee of a cancelled enrolment that is still marked as paid', async () => {
    await readBody(
      academy.patch(`/courses/${course.id}/enrolments/${student.enrolmentId}`, {
        paid: true,
        status: 'cancelled',
      }),
    );

    expect((await postEnrolment(student, course)).body).toMatchObject({
      fee: '1500.00',
      paid: true,
    });
  });
});

it('keeps the length of a course whose start moves', async () => {
  const { end } = await changeCourse({ start: '2027-02-08T08:00:00.000Z' });

  expect(end).toBe('2027-02-08T15:00:00.000Z');
});

it('gives no waitlist position in an ended course', async () => {
  clock.setTime(COURSE_END);

  expect((await getEnrolment(waitingUser)).waitlistPosition).toBeNull();
});

it('gives a participant the contact details of an unpublished academy', async () => {
  await readBody(
    academy.patch('', { published: false, phone: '+20233370031' }),
  );

  expect(
    await readBody(student.get(`/explore/courses/${course.id}`)),
  ).toMatchObject({
    isAcademyPublished: false,
    academyPhone: '+20233370031',
    academyAddress: '12 El Nasr Street',
  });
});
