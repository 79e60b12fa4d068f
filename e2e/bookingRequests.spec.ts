import { addMember, createOrganisation, createUser } from './support/api';
import {
  createAppointment,
  createPatient,
  getCairoDate,
  getCairoInstant,
} from './support/clinicRecords';
import {
  createDependant,
  createRequest,
  createReturningUser,
  signInAsPatient,
} from './support/patientView';
import { expect, test } from './support/test';

let clinic;
let user;

test.beforeEach(async () => {
  clinic = await createOrganisation();
  user = await createReturningUser(clinic);
});

async function openRequests(app) {
  await app.signIn(clinic.user);
  await app.pressButton(/^Booking requests/);
}

test('acceptance 3: the front desk accepts a rebooking request and the patient is notified', async ({
  openApp,
}) => {
  const frontDesk = await addMember(
    clinic,
    'frontdesk',
    await createUser('Reem Fawzy'),
  );
  const clinicApp = await openApp();
  const patientApp = await openApp();
  await clinicApp.signIn(frontDesk.user);
  await signInAsPatient(patientApp, user);

  await patientApp.selectTab('Book Again');
  await patientApp.selectChip('Toothache');
  await patientApp.pickDateTime('Preferred date', getCairoDate(3));
  await patientApp.selectChip('11:00');
  await patientApp.pressButton('Send request');
  await expect(clinicApp.getText('New booking request')).toBeVisible();
  await expect(clinicApp.getText(/, 11:00$/)).toBeVisible();
  await clinicApp.pressButton('Accept');

  await expect(patientApp.getText('Your visit is booked')).toBeVisible();
  await expect(patientApp.getText(/day, 11:00$/)).toBeVisible();
  const { items } = await clinic.get(`/appointments?date=${getCairoDate(3)}`);
  expect(items).toMatchObject([
    {
      status: 'confirmed',
      patientId: user.patientId,
      start: getCairoInstant(3, '11:00'),
    },
  ]);
});

test('accepts a request with another time', async ({ app }) => {
  await createRequest(user, clinic);
  await openRequests(app);

  await app.pressButton('Change time');
  await app.selectChip('14:30');
  await app.pressButton('Accept with this time');

  await expect(
    app.getText(/^Mona Hassan is booked for .*14:30$/),
  ).toBeVisible();
});

test.describe('when another clinic books the proposed slot', () => {
  let otherClinic;

  test.beforeEach(async ({ app }) => {
    otherClinic = await createOrganisation({ name: 'Maadi Dental' });
    await addMember(otherClinic, 'dentist', clinic.user);
    const frontDesk = await addMember(
      clinic,
      'frontdesk',
      await createUser('Reem Fawzy'),
    );
    await createRequest(user, clinic);
    await app.signIn(frontDesk.user);
    await app.pressButton(/^Booking requests/);
    await expect(app.getText(/, 09:00$/)).toBeVisible();
  });

  function takeProposedSlot() {
    return createAppointment(otherClinic, {
      dentistUserId: clinic.user.id,
      start: getCairoInstant(3, '09:00'),
    });
  }

  test('the open request shows a new proposal', async ({ app }) => {
    await takeProposedSlot();

    await expect(app.getText(/, 09:30$/)).toBeVisible();
  });

  test('a simultaneous Accept is refused with a new proposal', async ({
    app,
  }) => {
    await app.page.route('**/booking-requests/*/accept', async route => {
      await takeProposedSlot();
      await route.continue();
    });

    await app.pressButton('Accept');

    await expect(app.getText(/^That time is no longer free/)).toBeVisible();
    await expect(app.getText(/, 09:30$/)).toBeVisible();
  });
});

test("books a dependant's request on an existing record", async ({ app }) => {
  const record = await createPatient(clinic, {
    name: 'Laila Hassan',
    fileNumber: '77',
  });
  await createRequest(user, clinic, {
    dependantId: (await createDependant(user)).id,
  });
  await openRequests(app);

  await app.pressButton('Choose file');
  await app.pressButton(/File 77/);
  await app.pressButton('Accept');

  await expect(app.getText(/^Laila Hassan is booked/)).toBeVisible();
  const { items } = await clinic.get(`/appointments?date=${getCairoDate(3)}`);
  expect(items).toMatchObject([{ patientId: record.id }]);
});

test('a dentist declines a request from More', async ({ app }) => {
  const dentist = await addMember(
    clinic,
    'dentist',
    await createUser('Dr. Salma Nour'),
  );
  await createRequest(user, clinic);
  await app.signIn(dentist.user);

  await app.selectTab('More');
  await app.pressButton('Booking requests');
  await app.pressButton('Decline');

  await expect(app.getText(/^No requests are waiting/)).toBeVisible();
});

test('a patient changes a pending request', async ({ app }) => {
  await createRequest(user, clinic);
  await signInAsPatient(app, user);

  await app.pressButton(/Toothache/);
  await app.pressButton('Change request');
  await app.selectChip('Cleaning');
  await app.pressButton('Save');

  await expect(app.getControl('button', /Cleaning.*Waiting/)).toBeVisible();
});

test('a patient withdraws a pending request', async ({ app }) => {
  await createRequest(user, clinic);
  await signInAsPatient(app, user);

  await app.pressButton(/Toothache/);
  await app.pressButton('Withdraw request');
  await app.confirmDialog('Withdraw request');

  await expect(app.getText('Waiting for the clinic')).toBeHidden();
});

test('a patient sends a new request after a decline', async ({ app }) => {
  const { id } = await createRequest(user, clinic);
  await clinic.post(`/booking-requests/${id}/decline`);
  await signInAsPatient(app, user);
  await app.selectTab('More');
  await app.pressButton('My requests');

  await app.pressButton(/Declined/);
  await app.pressButton('Request a visit');
  await app.selectChip('Check-up');
  await app.pickDateTime('Preferred date', getCairoDate(5));
  await app.pressButton('Send request');

  await expect(app.getControl('button', /Check-up.*Waiting/)).toBeVisible();
});
