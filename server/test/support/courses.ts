import { createTestOrganisation, signInUser } from './accounts.js';
import { readBody } from './client.js';

export const COURSE_START = '2027-02-10T07:00:00.000Z';
export const COURSE_END = '2027-02-10T14:00:00.000Z';

export function createTestAcademy(fields = {}) {
  return createTestOrganisation({
    type: 'academy',
    name: 'Cairo Dental Academy',
    published: true,
    ...fields,
  });
}

/** The course has one seat unless `fields` overrides that. */
export function postCourse(academy, fields = {}) {
  return academy.post('/courses', {
    title: 'Rotary endodontics',
    start: COURSE_START,
    end: COURSE_END,
    seats: 1,
    fee: '1500',
    ...fields,
  });
}

export function createTestCourse(academy, fields = {}) {
  return readBody(postCourse(academy, fields));
}

export function postEnrolment(user, course) {
  return user.post('/me/enrolments', { courseId: course.id });
}

/** Enrols new users one after another, and returns their clients, each with its `enrolmentId`. */
export async function enrolNewUsers(course, userCount) {
  const users = [];
  for (let index = 0; index < userCount; index += 1) {
    const user = await signInUser();
    const enrolment = await readBody(postEnrolment(user, course));
    users.push({ ...user, enrolmentId: enrolment.id });
  }
  return users;
}

export function postCancellation(user) {
  return user.post(`/me/enrolments/${user.enrolmentId}/cancel`);
}

export function getEnrolment(user) {
  return readBody(user.get(`/me/enrolments/${user.enrolmentId}`));
}

export async function listEnrolmentStatuses(users) {
  const enrolments = await Promise.all(users.map(getEnrolment));
  return enrolments.map(enrolment => enrolment.status);
}
