import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClinic, signInUser } from '../../support/accounts.js';
import { readBody } from '../../support/client.js';
import {
  COURSE_END,
  COURSE_START,
  createTestAcademy,
  createTestCourse,
  enrolNewUsers,
  listEnrolmentStatuses,
  postCancellation,
  postCourse,
} from '../../support/courses.js';
import { listNotificationCodes } from '../../support/notifications.js';
import { clock } from '../../support/server.js';

let academy;

beforeEach(async () => {
  academy = await createTestAcademy();
});

function createCourseOn(date) {
  return createTestCourse(academy, {
    title: date,
    start: `${date}T07:00:00Z`,
    end: `${date}T14:00:00Z`,
  });
}

/** Follows the cursors, one course per page. */
async function listTitles(client, path, query = {}) {
  const { items, nextCursor } = await readBody(
    client.get(path, { ...query, limit: 1 }),
  );
  const laterTitles = nextCursor
    ? await listTitles(client, path, { ...query, cursor: nextCursor })
    : [];
  return [...items.map(course => course.title), ...laterTitles];
}

describe('creating', () => {
  it("stores the fee in the academy's currency", async () => {
    const course = await createTestCourse(academy, { fee: '1500.5' });

    expect(course).toMatchObject({ fee: '1500.50', currency: 'EGP' });
  });

  it.each([
    ['start', '2027-01-31T07:00:00Z', 'in_past'],
    ['end', COURSE_START, 'course_ends_before_start'],
    ['seats', 0, 'too_small'],
    ['fee', '10.005', 'too_many_fraction_digits'],
  ])('returns 422 when %s is %s', async (field, value, code) => {
    const response = await postCourse(academy, { [field]: value });

    expect(response.body.errors).toEqual([{ field, code }]);
  });

  it('returns 403 to a clinic', async () => {
    const response = await postCourse(await createTestClinic());

    expect(response.status).toBe(403);
  });
});

describe('listing', () => {
  it.each([
    ['upcoming', ['2027-02-07', '2027-02-09']],
    ['past', ['2027-02-04', '2027-02-02']],
  ])(
    'pages through the %s courses in order',
    async (period, expectedTitles) => {
      await Promise.all(
        ['2027-02-09', '2027-02-02', '2027-02-07', '2027-02-04'].map(
          createCourseOn,
        ),
      );
      clock.setTime('2027-02-05T00:00:00Z');

      expect(await listTitles(academy, '/courses', { period })).toEqual(
        expectedTitles,
      );
    },
  );

  it('shows other users only the courses that have not started', async () => {
    await Promise.all(
      ['2027-02-09', '2027-02-02', '2027-02-07'].map(createCourseOn),
    );
    clock.setTime('2027-02-02T07:00:00Z');

    const titles = await listTitles(await signInUser(), '/explore/courses', {
      academyId: academy.id,
    });

    expect(titles).toEqual(['2027-02-07', '2027-02-09']);
  });

  it("defaults to the courses in the user's country", async () => {
    await createTestCourse(academy);
    await createTestCourse(await createTestAcademy({ country: 'JO' }), {
      title: 'In Amman',
    });
    const user = await signInUser();
    await user.patch('/me', { country: 'JO' });

    expect(await listTitles(user, '/explore/courses')).toEqual(['In Amman']);
  });

  it('lists no course of an unpublished academy', async () => {
    await createTestCourse(academy);
    await academy.patch('', { published: false });

    const titles = await listTitles(await signInUser(), '/explore/courses', {
      academyId: academy.id,
    });

    expect(titles).toEqual([]);
  });

  it("shows an unpublished academy's course only to its participants", async () => {
    const course = await createTestCourse(academy);
    const [participant] = await enrolNewUsers(course, 1);
    const otherUser = await signInUser();
    await academy.patch('', { published: false });

    const responses = await Promise.all(
      [participant, otherUser].map(user =>
        user.get(`/explore/courses/${course.id}`),
      ),
    );

    expect(responses.map(response => response.status)).toEqual([200, 404]);
  });
});

describe('updating', () => {
  it('gives added seats to the earliest waitlisted users', async () => {
    const course = await createTestCourse(academy);
    const users = await enrolNewUsers(course, 4);

    await academy.patch(`/courses/${course.id}`, { seats: 3 });

    expect(await listEnrolmentStatuses(users)).toEqual([
      'enrolled',
      'enrolled',
      'enrolled',
      'waitlisted',
    ]);
  });

  it('returns 422 when seats is below the number enrolled', async () => {
    const course = await createTestCourse(academy, { seats: 3 });
    await enrolNewUsers(course, 2);

    const response = await academy.patch(`/courses/${course.id}`, { seats: 1 });

    expect(response.body).toMatchObject({
      errors: [{ field: 'seats', code: 'below_enrolled_count' }],
      params: { enrolledCount: 2 },
    });
  });

  it.each([
    [{ start: '2027-02-10T08:00:00Z' }, ['course_rescheduled']],
    [{ end: '2027-02-11T14:00:00Z' }, ['course_rescheduled']],
    [{ venue: 'Hall 2' }, ['course_relocated']],
    [{ title: 'Endodontics', start: '2027-02-10T09:00:00+02:00' }, []],
  ])(
    'after the change %j, sends enrolled and waitlisted users the notifications %j',
    async (changes, expectedCodes) => {
      const course = await createTestCourse(academy);
      const users = await enrolNewUsers(course, 2);

      await academy.patch(`/courses/${course.id}`, changes);

      expect(await Promise.all(users.map(listNotificationCodes))).toEqual([
        expectedCodes,
        expectedCodes,
      ]);
    },
  );
});

describe('deleting', () => {
  it('notifies everyone who has not cancelled', async () => {
    const course = await createTestCourse(academy);
    const users = await enrolNewUsers(course, 3);
    await postCancellation(users[2]);

    await academy.delete(`/courses/${course.id}`);

    expect(await Promise.all(users.map(listNotificationCodes))).toEqual([
      ['course_deleted'],
      ['course_deleted'],
      [],
    ]);
  });

  it('notifies nobody once the course has ended', async () => {
    const course = await createTestCourse(academy);
    const [user] = await enrolNewUsers(course, 1);
    clock.setTime(COURSE_END);

    await readBody(academy.delete(`/courses/${course.id}`));

    expect(await listNotificationCodes(user)).toEqual([]);
  });
});

it.each([
  ['get', ''],
  ['patch', ''],
  ['delete', ''],
  ['get', '/enrolments'],
])(
  'returns 404 for %s /courses/{id}%s of another academy',
  async (method, suffix) => {
    const course = await createTestCourse(await createTestAcademy());

    const response = await academy[method](`/courses/${course.id}${suffix}`);

    expect(response.status).toBe(404);
  },
);
