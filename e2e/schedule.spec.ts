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
  await openSchedule(app, clinic.user, '2027-02-02');

  await app.pressButton('Book Dr. Karim Adel at 11:00');
  await app.selectPatient('Mona Hassan');
  await app.pressButton('Save');

  await expect(app.getControl('button', /^Mona Hassan · 11:00/)).toBeVisible();
  const { items } = await clinic.get('/appointments?date=2027-02-02');
  expect(items[0].start).toBe('2027-02-02T06:00:00.000Z');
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

    await expect(app.getControl('heading', 'Appointment')).toBeVisible();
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
