import moment from 'moment-timezone';
import { createOrganisation, createUser } from './support/api';
import { expect, test } from './support/test';

const TITLE = 'Rotary endodontics';
const COURSE_DATE = moment().add(10, 'days').format('YYYY-MM-DD');

function createAcademy(fields = {}) {
  return createOrganisation({
    type: 'academy',
    name: 'Cairo Dental Academy',
    published: true,
    ...fields,
  });
}

/** Returns a course whose only seat is taken by `seatHolder`. */
async function createFullCourse(title) {
  const academy = await createAcademy();
  const course = await academy.post('/courses', {
    title,
    start: `${COURSE_DATE}T07:00:00Z`,
    end: `${COURSE_DATE}T14:00:00Z`,
    seats: 1,
    fee: '1500',
  });
  const seatHolder = await createUser('Dr. Laila Hamdy');
  await seatHolder.post('/me/enrolments', { courseId: course.id });
  return { academy, course, seatHolder };
}

async function openPatientView(app, user) {
  await app.signIn(user);
  await app.pressButton(/^Continue as a patient/);
}

test('acceptance 9: a cancellation gives the seat to the waitlisted user', async ({
  openApp,
}) => {
  const { seatHolder } = await createFullCourse(TITLE);
  const [firstApp, secondApp] = [await openApp(), await openApp()];
  await openPatientView(secondApp, await createUser('Dr. Peter Hanna'));
  await secondApp.selectTab('Explore');
  await secondApp.selectTab('Courses');
  await secondApp.pressButton(new RegExp(`^${TITLE}`));
  await secondApp.pressButton('Join the waitlist');
  await expect(
    secondApp.getText(
      'Cairo Dental Academy will see your name and contact details.',
    ),
  ).toBeVisible();
  await secondApp.pressButton('Join the waitlist');
  await expect(
    secondApp.getText(/^You are number 1 on the waitlist/),
  ).toBeVisible();

  await openPatientView(firstApp, seatHolder);
  await firstApp.selectTab('More');
  await firstApp.pressButton('My courses');
  await firstApp.pressButton(new RegExp(`^${TITLE}`));
  await firstApp.pressButton('More actions');
  await firstApp.pressButton('Cancel enrolment');
  await firstApp.confirmDialog('Cancel enrolment');

  await expect(secondApp.getText('You have a seat')).toBeVisible();
  await expect(secondApp.getText('Enrolled')).toBeVisible();
});

test('a course leads to its academy, also without a phone number', async ({
  app,
}) => {
  const { seatHolder } = await createFullCourse('Occlusion');
  await openPatientView(app, seatHolder);
  await app.selectTab('More');
  await app.pressButton('My courses');
  await app.pressButton(/^Occlusion/);

  await app.pressButton(/^Cairo Dental Academy/);

  await expect(app.getControl('button', 'Directions')).toBeVisible();
});

test('an academy creates a course and publishes itself', async ({ app }) => {
  const academy = await createAcademy({ published: false });
  await app.signIn(academy.user);

  await app.pressButton('New course');
  await app.fillField('Title', 'Digital impressions');
  await app.pickDateTime('First day', COURSE_DATE);
  await app.fillField('Seats', '12');
  await app.fillField('Fee', '3200');
  await app.pressButton('Save');
  await expect(app.getText(/0 of 12 seats$/)).toBeVisible();
  await app.pressButton('Publish');

  await expect(app.getControl('button', 'Publish')).toBeHidden();
  const { items } = await academy.user.get(
    `/explore/courses?academyId=${academy.id}`,
  );
  expect(items).toMatchObject([
    {
      title: 'Digital impressions',
      start: moment.tz(`${COURSE_DATE}T09:00`, 'Africa/Cairo').toISOString(),
      end: moment.tz(`${COURSE_DATE}T17:00`, 'Africa/Cairo').toISOString(),
      fee: '3200.00',
    },
  ]);
});

test('an academy marks a participant as paid', async ({ app }) => {
  const { academy } = await createFullCourse('Composite layering');
  await app.signIn(academy.user);
  await app.selectTab('Enrolments');

  await app.getControl('checkbox', 'Paid').click();

  await expect(app.getControl('checkbox', 'Paid')).toBeChecked();
});

test('an academy adds a seat, which empties the waitlist', async ({ app }) => {
  const { academy, course } = await createFullCourse('Implant planning');
  const waitingUser = await createUser('Dr. Peter Hanna');
  await waitingUser.post('/me/enrolments', { courseId: course.id });
  await app.signIn(academy.user);
  await app.pressButton(/^Implant planning/);

  await app.pressButton('Edit course');
  await app.fillField('Seats', '2');
  await app.pressButton('Save');

  await expect(app.getText('Seats taken: 2 of 2')).toBeVisible();
});

test('an academy deletes a course', async ({ app }) => {
  const { academy } = await createFullCourse('Clear aligners');
  await app.signIn(academy.user);
  await app.pressButton(/^Clear aligners/);

  await app.pressButton('More actions');
  await app.pressButton('Delete course');
  await app.confirmDialog('Delete');

  await expect(app.getText(/^No upcoming courses/)).toBeVisible();
});

test('an academy adds a participant to a full course and shares the list', async ({
  app,
}) => {
  const { academy } = await createFullCourse('Smile design');
  await app.signIn(academy.user);
  await app.selectTab('Enrolments');

  await app.pressButton('Add participant');
  await app.fillField('Name', 'Dr. Rehab Fouad');
  await app.fillField('Mobile number', '01005550077');
  await app.pressButton('Save');

  await expect(
    app.getControl('button', /^Dr. Rehab Fouad.*No. 1$/),
  ).toBeVisible();
  expect(
    await app.captureSharedFileName('Share the list as a spreadsheet'),
  ).toBe(`participants-${COURSE_DATE}.xlsx`);
});
