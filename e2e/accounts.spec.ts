import { addMember, createOrganisation, createUser } from './support/api';
import { createPatient } from './support/clinicRecords';
import {
  createLabCase,
  createPartner,
  deliverLabCase,
  openSuppliers,
} from './support/labCases';
import { expect, test } from './support/test';

test("a clinic's payment lowers both statements once the lab confirms it", async ({
  app,
  openApp,
}) => {
  const clinic = await createOrganisation();
  const lab = await createPartner();
  const labCase = await createLabCase(clinic, lab);
  await lab.patch(`/lab-cases/${labCase.id}`, { price: '1200' });
  await deliverLabCase(lab, labCase);
  const labApp = await openApp();
  await labApp.signIn(lab.user);
  await labApp.selectTab('Accounts');
  await labApp.pressButton(/^Nile Smile Clinic/);
  await openSuppliers(app, clinic);
  await app.pressButton('Accounts');
  await app.pressButton(/^Delta Dental Lab/);

  await app.pressButton('Record a payment');
  await app.fillField('Amount', '1000');
  await app.pressButton('Save');
  await labApp.pressButton('Confirm');

  await expect(labApp.getLabelled('Owed to you (EGP): 200')).toBeVisible();
  await expect(app.getLabelled('You owe (EGP): 200')).toBeVisible();
});

test('a dentist sees their earnings once the owner has set terms', async ({
  app,
  openApp,
}) => {
  const clinic = await createOrganisation();
  const dentist = await createUser('Dr. Salma Nour');
  await addMember(clinic, 'dentist', dentist);
  const invoice = await clinic.post('/invoices', {
    patientId: (await createPatient(clinic)).id,
    dentistUserId: dentist.id,
    lines: [{ description: 'Bridge', qty: 1, unitPrice: '9000' }],
    issue: true,
  });
  await clinic.post(`/invoices/${invoice.id}/payments`, {
    amount: '9000',
    method: 'cash',
  });
  const dentistApp = await openApp();
  await dentistApp.signIn(dentist);
  await app.signIn(clinic.user);
  await app.selectTab('More');
  await app.pressButton('Team');
  await app.pressButton(/^Commission/);
  await app.pressButton(/^Dr. Salma Nour/);

  await app.pressButton('Set commission');
  await app.fillField('Percentage of the money collected', '40');
  await app.pressButton('Save');
  await dentistApp.selectTab('Earnings');

  await expect(
    dentistApp.getLabelled('Owed to you (EGP): 3,600'),
  ).toBeVisible();
});
