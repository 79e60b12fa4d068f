import { beforeEach, describe, expect, it } from 'vitest';
import { signInUser } from '../../support/accounts.js';
import {
  countStatuses,
  readBody,
  sendConcurrently,
} from '../../support/client.js';
import {
  COURSE_END,
  COURSE_START,
  createTestAcademy,
  createTestCourse,
  enrolNewUsers,
  getEnrolment,
  listEnrolmentStatuses,
  postCancellation,
  postEnrolment,
} from '../../support/courses.js';
import { listNotificationCodes } from '../../support/notifications.js';
import { clock } from '../../support/server.js';

let academy;
let course;

beforeEach(async () => {
  academy = await createTestAcademy();
  course = await createTestCourse(academy, { seats: 1 });
});

function getParticipantPath(user) {
  return `/courses/${course.id}/enrolments/${user.enrolmentId}`;
}

async function listParticipants(query = {}) {
  const { items } = await readBody(
    academy.get(`/courses/${course.id}/enrolments`, query),
  );
  return items;
}

describe('enrolling', () => {
  it('numbers the waitlist in the order of the requests', async () => {
    const users = await enrolNewUsers(course, 3);

    expect(await Promise.all(users.map(getEnrolment))).toMatchObject([
      { status: 'enrolled', waitlistPosition: null },
      { status: 'waitlisted', waitlistPosition: 1 },
      { status: 'waitlisted', waitlistPosition: 2 },
    ]);
  });

  it('gives 30 concurrent enrolments exactly 5 seats', async () => {
    await academy.patch(`/courses/${course.id}`, { seats: 5 });
    const users = await sendConcurrently(30, () => signInUser());

    const responses = await sendConcurrently(30, index =>
      postEnrolment(users[index], course),
    );

    expect(countStatuses(responses)).toEqual({ 201: 30 });
    expect(countStatuses(await listParticipants())).toEqual({
      enrolled: 5,
      waitlisted: 25,
    });
  });

  it("accepts one of a user's concurrent requests", async () => {
    const user = await signInUser();

    const responses = await sendConcurrently(5, () =>
      postEnrolment(user, course),
    );

    expect(countStatuses(responses)).toEqual({ 201: 1, 409: 4 });
  });

  it('puts a user who enrols again at the end of the waitlist', async () => {
    const [firstUser] = await enrolNewUsers(course, 3);
    await postCancellation(firstUser);

    const enrolment = await readBody(postEnrolment(firstUser, course));

    expect(enrolment).toMatchObject({
      status: 'waitlisted',
      waitlistPosition: 2,
    });
  });

  it('returns 409 once the course has started', async () => {
    clock.setTime(COURSE_START);

    const response = await postEnrolment(await signInUser(), course);

    expect(response.body).toMatchObject({
      status: 409,
      code: 'course_started',
    });
  });

  it('returns 404 when the academy is unpublished', async () => {
    await academy.patch('', { published: false });

    const response = await postEnrolment(await signInUser(), course);

    expect(response.status).toBe(404);
  });

  it("lists only the user's own enrolments, each with its course", async () => {
    const [, user] = await enrolNewUsers(course, 2);
    await createTestCourse(academy);

    const { items } = await readBody(user.get('/me/enrolments'));

    expect(items).toMatchObject([
      {
        id: user.enrolmentId,
        course: { id: course.id, enrolledCount: 1, waitlistedCount: 1 },
      },
    ]);
  });
});

describe('cancelling', () => {
  it('promotes the earliest waitlisted user', async () => {
    const users = await enrolNewUsers(course, 3);

    await postCancellation(users[0]);

    expect(await listEnrolmentStatuses(users)).toEqual([
      'cancelled',
      'enrolled',
      'waitlisted',
    ]);
  });

  it('notifies only the promoted user', async () => {
    const users = await enrolNewUsers(course, 3);

    await postCancellation(users[0]);

    expect(await Promise.all(users.map(listNotificationCodes))).toEqual([
      [],
      ['enrolment_promoted'],
      [],
    ]);
  });

  it('decrements the later waitlist positions when a waitlisted user cancels', async () => {
    const users = await enrolNewUsers(course, 3);

    await postCancellation(users[1]);

    expect(await getEnrolment(users[2])).toMatchObject({
      status: 'waitlisted',
      waitlistPosition: 1,
    });
  });

  it('refills every seat after concurrent cancellations', async () => {
    await academy.patch(`/courses/${course.id}`, { seats: 4 });
    const users = await enrolNewUsers(course, 10);

    await sendConcurrently(5, index => postCancellation(users[index]));

    const enrolled = await listParticipants({ status: 'enrolled' });
    expect(enrolled.map(({ userId }) => userId)).toEqual(
      users.slice(5, 9).map(user => user.id),
    );
  });

  it('returns 409 for an enrolment that is already cancelled', async () => {
    const [user] = await enrolNewUsers(course, 1);
    await postCancellation(user);

    const response = await postCancellation(user);

    expect(response.body).toMatchObject({
      status: 409,
      code: 'illegal_transition',
    });
  });

  it('returns 409 once the course has ended', async () => {
    const [user] = await enrolNewUsers(course, 1);
    clock.setTime(COURSE_END);

    const response = await postCancellation(user);

    expect(response.body).toMatchObject({ status: 409, code: 'course_ended' });
  });

  it("returns 404 for another user's enrolment", async () => {
    const [firstUser, secondUser] = await enrolNewUsers(course, 2);

    const response = await postCancellation({
      ...secondUser,
      enrolmentId: firstUser.enrolmentId,
    });

    expect(response.status).toBe(404);
  });
});

describe('the academy', () => {
  it("sees each participant's name and contact", async () => {
    const [user] = await enrolNewUsers(course, 1);

    expect(await listParticipants()).toMatchObject([
      { displayName: 'Dr. Karim Adel', phone: user.destination },
    ]);
  });

  it('is notified of enrolments and cancellations', async () => {
    const [user] = await enrolNewUsers(course, 2);

    await postCancellation(user);

    expect(await listNotificationCodes(academy.user)).toEqual([
      'enrolment_cancelled',
      'enrolment_waitlisted',
      'enrolment_created',
    ]);
  });

  it('sets a paid flag that the participant can read', async () => {
    const [user] = await enrolNewUsers(course, 1);

    await academy.patch(getParticipantPath(user), { paid: true });

    expect(await getEnrolment(user)).toMatchObject({
      status: 'enrolled',
      paid: true,
    });
  });

  it('notifies both users when it cancels a seat that another then gets', async () => {
    const users = await enrolNewUsers(course, 2);

    await academy.patch(getParticipantPath(users[0]), { status: 'cancelled' });

    expect(await Promise.all(users.map(listNotificationCodes))).toEqual([
      ['enrolment_cancelled_by_academy'],
      ['enrolment_promoted'],
    ]);
  });

  it('deletes a cancelled enrolment', async () => {
    const [user] = await enrolNewUsers(course, 1);
    await postCancellation(user);

    await academy.delete(getParticipantPath(user));

    expect(await listParticipants()).toEqual([]);
  });

  it('gets 409 for deleting an enrolment that is not cancelled', async () => {
    const [user] = await enrolNewUsers(course, 1);

    const response = await academy.delete(getParticipantPath(user));

    expect(response.status).toBe(409);
  });

  it("gets 404 for an enrolment in another academy's course", async () => {
    const otherCourse = await createTestCourse(await createTestAcademy());
    const [user] = await enrolNewUsers(otherCourse, 1);

    const response = await academy.patch(getParticipantPath(user), {
      paid: true,
    });

    expect(response.status).toBe(404);
  });
});
