import moment from 'moment-timezone';
import { addMember, createOrganisation, createUser } from './support/api';
import {
  createAppointment,
  createPatient,
  getCairoDate,
  getCairoInstant,
} from './support/clinicRecords';
import { expect, test } from './support/test';

async function openSchedule(app, user, date = getCairoDate(1)) {
  await app.signIn(user);
  await app.selectTab('Schedule');
  await app.pickDateTime('Go to date', date);
}

test('books an existing patient from a free slot', async ({ app }) => {
  const clinic = await createOrganisation();
  await createPatient(clinic);
  await openSchedule(app, clinic.user);

  await app.pressButton('Book Dr. Karim Adel at 11:00');
  await app.selectPatient('Mona Hassan');
  await app.pressButton('Save');

  await expect(
    app.getControl('button', /^Mona Hassan · 11:00 – 11:30/),
  ).toBeVisible();
});

test('adds a new patient while booking', async ({ app }) => {
  await openSchedule(app, (await createOrganisation()).user);

  await app.pressButton('Book Dr. Karim Adel at 11:00');
  await app.pressButton('New');
  await app.fillField('Full name', 'Omar Saleh');
  await app.pressButton('Add patient');
  await app.pressButton('Save');

  await expect(
    app.getControl('button', /^Omar Saleh · 11:00 – 11:30/),
  ).toBeVisible();
});

test('moves an appointment', async ({ app }) => {
  const clinic = await createOrganisation();
  await createAppointment(clinic);
  await openSchedule(app, clinic.user);

  await app.pressButton(/^Mona Hassan/);
  await app.pressButton('Move or edit');
  await app.pickDateTime('Start', '12:15');
  await app.pressButton('Save');
  await app.pressButton('Back');

  await expect(
    app.getControl('button', /^Mona Hassan · 12:15 – 12:45/),
  ).toBeVisible();
});

test("books in the clinic's time zone from a phone in another", async ({
  openApp,
}) => {
  const clinic = await createOrganisation({
    country: 'PK',
    timeZone: 'Asia/Karachi',
  });
  await createPatient(clinic);
  const app = await openApp({ timezoneId: 'Europe/London' });
  const date = getCairoDate(7);
  await openSchedule(app, clinic.user, date);

  await app.pressButton('Book Dr. Karim Adel at 11:00');
  await app.selectPatient('Mona Hassan');
  await app.pressButton('Save');

  await expect(app.getControl('button', /^Mona Hassan · 11:00/)).toBeVisible();
  const { items } = await clinic.get(`/appointments?date=${date}`);
  expect(items[0].start).toBe(`${date}T06:00:00.000Z`);
});

test('books twelve monthly visits, one of them moved off a conflict, in 8 taps from Today', async ({
  app,
}) => {
  const clinic = await createOrganisation();
  const patient = await createPatient(clinic, { name: 'Yara Adel' });
  const firstStart = moment.tz(getCairoInstant(7, '11:00'), 'Africa/Cairo');
  await createAppointment(clinic, {
    start: firstStart.add(2, 'months').toISOString(),
  });
  await app.signIn(clinic.user);

  const tapCount = await app.countTaps(async () => {
    await app.selectTab('Schedule');
    await app.pressButton('Next week');
    await app.pressButton('Book Dr. Karim Adel at 11:00');
    await app.selectPatient('Yara Adel');
    await app.selectChip('Monthly');
    await app.selectChip('12');
    await app.pressButton('Use the nearest');
    await app.pressButton('Book 12 visits');
    await expect(app.getText('Visits booked')).toBeVisible();
  });

  expect(tapCount).toBe(8);
  expect(
    (await clinic.get(`/patients/${patient.id}/visits`)).items,
  ).toHaveLength(12);
});

test.describe('six dentists', () => {
  test.beforeEach(async ({ app }) => {
    const clinic = await createOrganisation();
    for (const name of ['Amr', 'Dina', 'Hala', 'Salma', 'Ziad']) {
      await addMember(clinic, 'dentist', await createUser(`Dr. ${name}`));
    }
    await openSchedule(app, clinic.user);
  });

  async function getCenterX(locator) {
    const { x, width } = await locator.boundingBox();
    return x + width / 2;
  }

  test('get a grid that fits four, on 70% of the height', async ({ app }) => {
    const fourthSlot = app.getControl('button', 'Book Dr. Karim Adel at 10:00');

    await expect(fourthSlot).toBeInViewport({ ratio: 1 });
    const { height } = await app.page.getByTestId('time-grid').boundingBox();
    expect(height / app.page.viewportSize().height).toBeGreaterThanOrEqual(0.7);
  });

  test('keep their names above their columns after a sideways scroll and a return to an opened day', async ({
    app,
  }) => {
    const firstSlot = app.getControl('button', 'Book Dr. Amr at 10:00');
    await expect(firstSlot).toBeVisible();
    await app.pressButton('Next week');
    await app
      .getControl('button', 'Book Dr. Ziad at 10:00')
      .scrollIntoViewIfNeeded();
    await expect(app.getText('Dr. Ziad')).toBeInViewport();

    await app.pressButton('Previous week');

    await expect(firstSlot).toBeInViewport();
    expect(await getCenterX(app.getText('Dr. Amr'))).toBeCloseTo(
      await getCenterX(firstSlot),
      0,
    );
  });
});

test.describe('a dentist at two clinics', () => {
  let dentist;
  let clinicB;
  let dentistAtClinicB;

  test.beforeEach(async () => {
    dentist = await createUser('Dr. Salma Nour');
    const clinicA = await createOrganisation({ owner: dentist });
    clinicB = await createOrganisation({ name: 'Maadi Dental' });
    dentistAtClinicB = await addMember(clinicB, 'dentist', dentist);
    await createAppointment(clinicA, { start: getCairoInstant(1, '10:00') });
  });

  async function bookOverlappingTime(app) {
    await createPatient(clinicB, { name: 'Omar Saleh' });
    await openSchedule(app, clinicB.user);
    await app.pressButton('Book');
    await app.selectPatient('Omar Saleh');
    await app.selectChip('Dr. Salma');
    await app.pickDateTime('Start', '10:15');
    await app.pressButton('Save');
  }

  test('acceptance 2: booking over their time at the other clinic shows a conflict error', async ({
    app,
  }) => {
    await bookOverlappingTime(app);

    await expect(
      app.getText('This dentist is already booked at that time.'),
    ).toBeVisible();
  });

  test('the conflict error offers the next free time', async ({ app }) => {
    await bookOverlappingTime(app);

    await app.pressButton('Use 10:30');
    await app.pressButton('Save');

    await expect(
      app.getControl('button', /^Omar Saleh · 10:30 – 11:00/),
    ).toBeVisible();
  });

  test('the other clinic sees only "Busy elsewhere"', async ({ app }) => {
    await openSchedule(app, clinicB.user);

    await expect(app.getText('Busy elsewhere')).toBeVisible();
    await expect(app.getText('Mona Hassan')).toBeHidden();
  });

  test('My Bookings opens an appointment in its own clinic', async ({
    app,
  }) => {
    await createAppointment(dentistAtClinicB, {
      start: getCairoInstant(1, '12:00'),
    });
    await app.signIn(dentist);
    await app.selectTab('More');
    await app.pressButton('My Bookings');

    await app.pressButton(/12:00 – 12:30.*Maadi Dental/);

    await expect(app.getControl('heading', 'Mona Hassan')).toBeVisible();
    await expect(app.getText('Maadi Dental')).toBeVisible();
  });

  test('the clinic reassigns their appointment after they leave', async ({
    app,
  }) => {
    await createAppointment(dentistAtClinicB, {
      start: getCairoInstant(1, '12:00'),
    });
    await dentistAtClinicB.post('/leave');
    await openSchedule(app, clinicB.user);

    await app.pressButton('Reassign');
    await app.selectChip('Dr. Karim');

    await expect(app.getText('Every appointment has a dentist.')).toBeVisible();
  });
});
