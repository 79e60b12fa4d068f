import { addMember, createOrganisation, createUser } from './support/api';
import {
  createAppointment,
  createPatient,
  getCairoDate,
  getCairoInstant,
} from './support/clinicRecords';
import { uploadFile } from './support/files';
import {
  createLabCase,
  createPartner,
  openSuppliers,
} from './support/labCases';
import {
  createGroupBuy,
  createProduct,
  createStore,
  openSuppliersSegment,
} from './support/storeRecords';
import { expect, test } from './support/test';

async function addColleague(organisation, role = 'frontdesk') {
  return addMember(organisation, role, await createUser('Reem Fathy'));
}

async function submitStaleForm(app, name) {
  await app.pressButton(name);
  await expect(app.getText(/^Not saved yet/)).toBeVisible();
}

/** The first save is refused and merged, and the second succeeds. */
async function saveTwice(app, successMessage = 'Saved') {
  await submitStaleForm(app, 'Save');
  await app.pressButton('Save');
  await expect(app.getText(successMessage)).toBeVisible();
}

test("a note keeps a colleague's move of the appointment", async ({ app }) => {
  const clinic = await createOrganisation();
  const colleague = await addColleague(clinic);
  const path = `/appointments/${(await createAppointment(clinic)).id}`;
  const start = getCairoInstant(3, '10:00');
  await app.signIn(clinic.user);
  await app.selectTab('Schedule');
  await app.pickDateTime('Go to date', getCairoDate(1));
  await app.pressButton(/Mona Hassan/);
  await app.pressButton('Move or edit');
  await app.fillField('Preparation notes', 'Bring the X-ray.');
  await colleague.patch(path, { start });

  await saveTwice(app);

  expect(await clinic.get(path)).toMatchObject({
    start,
    prepNotes: 'Bring the X-ray.',
  });
});

test("a plan item's price keeps a colleague's tooth and status", async ({
  app,
}) => {
  const clinic = await createOrganisation();
  const colleague = await addColleague(clinic);
  const path = `/patients/${(await createPatient(clinic)).id}/plan-items`;
  const item = await clinic.post(path, {
    tooth: 16,
    procedure: 'Filling',
    price: '900',
  });
  await app.signIn(clinic.user);
  await app.selectTab('Patients');
  await app.pressButton(/^Mona Hassan/);
  await app.selectTab('Plans');
  await app.pressButton(/^16 Filling/);
  await app.fillField('Price', '950');
  await colleague.patch(`${path}/${item.id}`, { tooth: 26, status: 'done' });

  await saveTwice(app);

  expect((await clinic.get(path)).items).toMatchObject([
    { tooth: 26, status: 'done', price: '950.00' },
  ]);
});

test("a case's due date keeps a colleague's shade and scan", async ({
  app,
}) => {
  const clinic = await createOrganisation();
  const colleague = await addColleague(clinic);
  const labCase = await createLabCase(clinic, await createPartner());
  const path = `/lab-cases/${labCase.id}`;
  const scan = await uploadFile(colleague);
  await openSuppliers(app, clinic);
  await app.pressButton(/Zirconia crown/);
  await app.pressButton('More actions');
  await app.pressButton('Edit case');
  await app.pickDateTime('Due date', getCairoDate(9));
  await colleague.patch(path, { shade: 'B1', attachmentFileIds: [scan.id] });

  await saveTwice(app);

  expect(await clinic.get(path)).toMatchObject({
    shade: 'B1',
    attachments: [{ id: scan.id }],
    dueDate: getCairoDate(9),
  });
});

test("a patient's name keeps a colleague's phone number", async ({ app }) => {
  const clinic = await createOrganisation();
  const colleague = await addColleague(clinic);
  const path = `/patients/${(await createPatient(clinic)).id}`;
  await app.signIn(clinic.user);
  await app.selectTab('Patients');
  await app.pressButton(/^Mona Hassan/);
  await app.pressButton('More actions');
  await app.pressButton('Edit patient');
  await app.fillField('Full name', 'Mona H. Kamel');
  await colleague.patch(path, { phone: '+201005550001' });

  await saveTwice(app);

  expect(await clinic.get(path)).toMatchObject({
    name: 'Mona H. Kamel',
    phone: '+201005550001',
  });
});

test("a product's name keeps a colleague's price and photo", async ({
  app,
}) => {
  const store = await createStore();
  const colleague = await addColleague(store, 'staff');
  const path = `/products/${(await createProduct(store)).id}`;
  const photo = await uploadFile(colleague);
  await app.signIn(store.user);
  await app.selectTab('Products');
  await app.pressButton(/^Nitrile gloves/);
  await app.fillField('Name', 'Nitrile gloves, medium');
  await colleague.patch(path, { price: '120', photoFileId: photo.id });

  await saveTwice(app, 'Product saved');

  expect(await store.get(path)).toMatchObject({
    name: 'Nitrile gloves, medium',
    price: '120.00',
    photoFileId: photo.id,
  });
});

test("closing Friday keeps a colleague's hours for Monday", async ({ app }) => {
  const clinic = await createOrganisation();
  const colleague = await addColleague(clinic);
  const monday = { weekday: 1, start: '12:00', end: '20:00' };
  const friday = { weekday: 5, start: '09:00', end: '17:00' };
  await clinic.put('/working-hours', { shifts: [friday] });
  await app.signIn(clinic.user);
  await app.selectTab('More');
  await app.pressButton('Working hours');
  await app.pressButton('Edit hours');
  await app.getControl('switch', 'Friday').click();
  await colleague.put('/working-hours', { shifts: [monday, friday] });

  await saveTwice(app);

  expect((await clinic.get('/working-hours')).shifts).toEqual([monday]);
});

test('a bio does not republish a page that was hidden on another phone', async ({
  app,
}) => {
  const { user } = await createOrganisation();
  const path = '/me/dentist-profile';
  const profile = { slug: `dr-${user.id}`, bio: '', skills: [] };
  await user.put(path, { ...profile, published: true });
  await app.signIn(user);
  await app.selectTab('More');
  await app.pressButton('Public Page');
  await app.pressButton('Edit');
  await app.fillField('About you', 'Endodontist.');
  await user.put(path, { ...profile, published: false });

  await saveTwice(app);

  expect(await user.get(path)).toMatchObject({
    bio: 'Endodontist.',
    published: false,
  });
});

test('a quote is not sent for a request that the clinic has edited', async ({
  app,
}) => {
  const clinic = await createOrganisation();
  const lab = await createPartner();
  const { id, comparisonId } = await clinic.post('/price-requests', {
    toOrgId: lab.id,
    description: '2 veneers',
  });
  await app.signIn(lab.user);
  await app.selectTab('Quotes');
  await app.pressButton('Reply with a quote');
  await app.fillField('Price', '2000');
  await app.fillField('Lead time (days)', '5');
  await clinic.patch(`/price-comparisons/${comparisonId}`, {
    description: '20 veneers',
  });

  await submitStaleForm(app, 'Send quote');

  await expect(app.page.getByRole('dialog')).toContainText('20 veneers');
  expect(await clinic.get(`/price-requests/${id}`)).toMatchObject({
    status: 'open',
  });
});

test('End without orders creates none when the minimum is reached under its dialog', async ({
  app,
}) => {
  const store = await createStore();
  const clinic = await createOrganisation();
  const { id } = await createGroupBuy(store, await createProduct(store));
  await clinic.post(`/group-buys/${id}/joins`, { qty: 4 });
  await app.signIn(store.user);
  await app.selectTab(/^Group buys/i);
  await app.pressButton(/^Nitrile gloves/);
  await app.pressButton('More actions');
  await app.pressButton('End without orders');
  await expect(app.page.getByRole('alertdialog')).toBeVisible();
  await clinic.post(`/group-buys/${id}/joins`, { qty: 10 });
  await expect(app.getText('Close and create orders')).toBeVisible();

  await app.confirmDialog('End without orders');

  await expect(app.getText(/^Someone changed this/)).toBeVisible();
  expect((await store.get('/orders')).items).toEqual([]);
});

test('a join is refused when a lowered minimum would make it final', async ({
  app,
}) => {
  const store = await createStore();
  const clinic = await createOrganisation();
  const { id } = await createGroupBuy(store, await createProduct(store));
  await openSuppliersSegment(app, clinic, 'Group buys');
  await app.pressButton(new RegExp(store.name));
  await app.pressButton('Join group buy');
  await app.fillField('Quantity', '2');
  await store.patch(`/group-buys/${id}`, { minQty: 2 });

  await submitStaleForm(app, 'Join');

  await expect(app.getText(/cannot change it or withdraw/)).toBeVisible();
  expect(await clinic.get(`/group-buys/${id}`)).toMatchObject({ ownQty: null });
});
