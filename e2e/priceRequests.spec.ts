import { createOrganisation } from './support/api';
import { createPatient } from './support/clinicRecords';
import { createPartner, openSuppliers } from './support/labCases';
import { expect, test } from './support/test';

const DESCRIPTION = 'Six veneers';

let clinic;

test.beforeEach(async () => {
  clinic = await createOrganisation();
});

function createPriceRequest(partner) {
  return clinic.post('/price-requests', {
    toOrgId: partner.id,
    description: DESCRIPTION,
  });
}

async function sendQuote(partner, quotePrice) {
  const { items } = await partner.get('/price-requests');
  await partner.patch(`/price-requests/${items[0].id}`, {
    quotePrice,
    leadDays: 5,
  });
}

async function openQuote(app) {
  const lab = await createPartner();
  await createPriceRequest(lab);
  await sendQuote(lab, '1200');
  await openSuppliers(app, clinic);
  await app.selectTab('Quotes');
  await app.pressButton(/^Six veneers/);
}

test('asks two labs with one form and compares their quotes', async ({
  app,
}) => {
  const firstLab = await createPartner({ name: 'Lotus Lab East' });
  const secondLab = await createPartner({ name: 'Lotus Lab West' });
  await openSuppliers(app, clinic);
  await app.selectTab('Quotes');

  await app.pressButton('Ask for a price');
  await app.fillField('What do you need?', DESCRIPTION);
  await app.pressButton('Choose partners');
  await app.fillField('Search by name or city', 'lotus lab');
  await app.getControl('checkbox', /^Lotus Lab East/).click();
  await app.getControl('checkbox', /^Lotus Lab West/).click();
  await app.pressButton('Done');
  await app.pressButton('Send');
  await expect(app.getText('Price request sent')).toBeVisible();
  await sendQuote(firstLab, '1400');
  await sendQuote(secondLab, '900');

  await expect(app.getText('EGP 1,400')).toBeVisible();
  await expect(app.getText('EGP 900')).toBeVisible();
});

test('a store replies with a price, a lead time and a note', async ({
  app,
}) => {
  const store = await createPartner({ type: 'store', name: 'Zenith Supplies' });
  const request = await createPriceRequest(store);
  await app.signIn(store.user);
  await app.selectTab('Quotes');

  await app.pressButton('Reply with a quote');
  await app.fillField('Price', '1,200');
  await app.fillField('Lead time (days)', '3');
  await app.fillField('Note', 'Free delivery');
  await app.pressButton('Send quote');

  await expect(app.getText('Quote sent')).toBeVisible();
  expect(await clinic.get(`/price-requests/${request.id}`)).toMatchObject({
    quotePrice: '1200.00',
    leadDays: 3,
    note: 'Free delivery',
  });
});

test("accepting a lab's quote opens a case form that lacks only the patient", async ({
  app,
}) => {
  await createPatient(clinic);
  await openQuote(app);

  await app.pressButton('Accept');
  await app.selectPatient('Mona Hassan');
  await app.pressButton('Send');

  await expect(app.getText('Case #1001')).toBeVisible();
  const { items } = await clinic.get('/lab-cases');
  expect(items).toMatchObject([
    { instructions: DESCRIPTION, price: '1200.00' },
  ]);
});

test('declines a quote', async ({ app }) => {
  await openQuote(app);

  await app.pressButton('Decline');
  await app.confirmDialog('Decline');

  await expect(app.getText('Declined')).toBeVisible();
});
