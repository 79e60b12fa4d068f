// One user keeps a screen open while another, signed in through the API, changes its record.
import { addMember, createOrganisation, createUser } from './support/api';
import {
  createAppointment,
  createIssuedInvoice,
  getCairoInstant,
} from './support/clinicRecords';
import { PNG_FILE, uploadFile } from './support/files';
import {
  createLabCase,
  createPartner,
  openSuppliers,
} from './support/labCases';
import { createLinkedUser, signInAsPatient } from './support/patientView';
import {
  createGroupBuy,
  createProduct,
  createStore,
  openSuppliersSegment,
} from './support/storeRecords';
import { expect, test } from './support/test';

let clinic;

test.beforeEach(async () => {
  clinic = await createOrganisation();
});

test.describe('a dentist', () => {
  let appointment;

  test.beforeEach(async ({ app }) => {
    const dentist = await createUser('Dr. Salma Nour');
    await addMember(clinic, 'dentist', dentist);
    appointment = await createAppointment(clinic, {
      dentistUserId: dentist.id,
    });
    await app.signIn(dentist);
    await app.selectTab('My Bookings');
  });

  test('sees a new allergy on the open appointment', async ({ app }) => {
    const path = `/patients/${appointment.patientId}/health-file`;
    const { version } = await clinic.patch(path, { version: 0, allergies: [] });
    await app.pressButton(/^Mona Hassan/);
    await expect(app.getText('No known allergies')).toBeVisible();

    await clinic.patch(path, { version, allergies: ['Lidocaine'] });

    await expect(app.getText('Allergies: Lidocaine')).toBeVisible();
  });

  test('sees a new reason in My Bookings', async ({ app }) => {
    await expect(app.getText('Nile Smile Clinic · Check-up')).toBeVisible();

    await clinic.patch(`/appointments/${appointment.id}`, {
      reason: 'Root canal',
    });

    await expect(app.getText('Nile Smile Clinic · Root canal')).toBeVisible();
  });
});

test('Team shows a member who joins', async ({ app }) => {
  await app.signIn(clinic.user);
  await app.selectTab('More');
  await app.pressButton('Team');
  await expect(app.getText(/^Owner · .*You$/)).toBeVisible();

  await addMember(clinic, 'staff', await createUser('Reem Fathy'));

  await expect(app.getText('Reem Fathy')).toBeVisible();
});

test.describe('a linked patient', () => {
  let user;

  test.beforeEach(async () => {
    user = await createLinkedUser(clinic);
  });

  test('sees a new time on My Visit', async ({ app }) => {
    const { id } = await createAppointment(clinic, {
      patientId: user.patientId,
    });
    await signInAsPatient(app, user);
    await expect(app.getText(/day, 10:00$/)).toBeVisible();

    await clinic.patch(`/appointments/${id}`, {
      start: getCairoInstant(1, '12:00'),
    });

    await expect(app.getText(/day, 12:00$/)).toBeVisible();
  });

  test('sees their balance fall after a payment', async ({ app }) => {
    const invoice = await createIssuedInvoice(clinic, '300', user.patientId);
    await createIssuedInvoice(clinic, '450', user.patientId);
    await signInAsPatient(app, user);
    await app.selectTab('Family');
    await app.pressButton(/^Nile Smile Clinic/);
    await app.selectTab('Invoices');
    await expect(app.getLabelled('To pay (EGP): 750')).toBeVisible();

    await clinic.post(`/invoices/${invoice.id}/payments`, {
      amount: '100',
      method: 'cash',
    });

    await expect(app.getLabelled('To pay (EGP): 650')).toBeVisible();
  });
});

test.describe('an open case', () => {
  let lab, casePath;

  test.beforeEach(async ({ app }) => {
    lab = await createPartner();
    casePath = `/lab-cases/${(await createLabCase(clinic, lab)).id}`;
    await openSuppliers(app, clinic);
    await app.pressButton(/Zirconia crown/);
  });

  async function addResult(name) {
    const file = await uploadFile(lab, { ...PNG_FILE, name });
    await lab.post(`${casePath}/results`, { fileId: file.id });
  }

  test('shows an edited comment', async ({ app }) => {
    const { id } = await lab.post(`${casePath}/comments`, {
      text: 'Shade A2?',
    });
    await expect(app.getText('Shade A2?')).toBeVisible();

    await lab.patch(`${casePath}/comments/${id}`, { text: 'Shade B1?' });

    await expect(app.getText('Shade B1?')).toBeVisible();
  });

  test('shows a second result', async ({ app }) => {
    await addResult('first.png');
    await expect(app.getControl('button', /first\.png/)).toBeVisible();

    await addResult('second.png');

    await expect(app.getControl('button', /second\.png/)).toBeVisible();
  });
});

test.describe('an open group buy', () => {
  let store, joinsPath;

  test.beforeEach(async () => {
    store = await createStore();
    const { id } = await createGroupBuy(store, await createProduct(store));
    joinsPath = `/group-buys/${id}/joins`;
  });

  test('shows the store a clinic that joins', async ({ app }) => {
    await app.signIn(store.user);
    await app.selectTab('Group Buys');
    await app.pressButton(/^Nitrile gloves/);
    await expect(app.getControl('button', 'Edit')).toBeVisible();

    await clinic.post(joinsPath, { qty: 6 });

    await expect(app.getText('Nile Smile Clinic')).toBeVisible();
  });

  test('shows its progress to a clinic that has not joined', async ({
    app,
  }) => {
    await openSuppliersSegment(app, await createOrganisation(), 'Group buys');
    await app.pressButton(new RegExp(store.name));
    await expect(app.getControl('button', 'Join group buy')).toBeVisible();

    await clinic.post(joinsPath, { qty: 6 });

    await expect(app.getText('6 of 10 · 1 clinic')).toBeVisible();
  });
});
