import { createOrganisation } from './support/api';
import {
  createAppointment,
  createIssuedInvoice,
  createPatient,
  getCairoInstant,
} from './support/clinicRecords';
import {
  createOrder,
  createProduct,
  createStore,
  openSuppliersSegment,
} from './support/storeRecords';
import { expect, test } from './support/test';

/** Lets the next request to `urlPattern` reach the server, and drops its response. */
function dropNextResponse(app, urlPattern) {
  return app.page.route(
    urlPattern,
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
}

test('Retry after a lost response records one payment', async ({ app }) => {
  const clinic = await createOrganisation();
  const invoice = await createIssuedInvoice(clinic, '300');
  await app.signIn(clinic.user);
  await app.selectTab('Money');
  await app.pressButton(/^Mona Hassan/);
  await app.pressButton('Add payment');
  await app.fillField('Amount', '100');
  await dropNextResponse(app, /\/payments$/);
  await app.pressButton('Record payment');

  await app.pressButton('Retry');

  await expect(app.getText('Payment recorded')).toBeVisible();
  expect((await clinic.get(`/invoices/${invoice.id}`)).payments).toHaveLength(
    1,
  );
});

test('Retry after a lost response checks a visit out once', async ({ app }) => {
  const clinic = await createOrganisation();
  const { patientId } = await createAppointment(clinic, {
    start: new Date().toISOString(),
  });
  await app.signIn(clinic.user);
  await app.pressButton(/^Next patient/);
  await app.pressButton('Checkout');
  await app.fillField('Price', '350');
  await dropNextResponse(app, /\/patients\/[^/]+\/checkout$/);
  await app.pressButton('Take 350');

  await app.pressButton('Retry');

  await expect(app.getText('Visit finished')).toBeVisible();
  expect(await clinic.get(`/patients/${patientId}/account`)).toMatchObject({
    paidTotal: '350.00',
  });
});

test('Retry after a lost response books a series once', async ({ app }) => {
  const clinic = await createOrganisation();
  const patient = await createPatient(clinic, { name: 'Yara Adel' });
  await createAppointment(clinic, { start: getCairoInstant(14, '11:00') });
  await app.signIn(clinic.user);
  await app.selectTab('Schedule');
  await app.pressButton('Next week');
  await app.pressButton('Book Dr. Karim Adel at 11:00');
  await app.selectPatient('Yara Adel');
  await app.selectChip('Every few weeks');
  await app.pressButton('Use the nearest');
  await dropNextResponse(app, /\/appointment-series$/);
  const refetchedPreview = app.page.waitForResponse(
    /\/appointment-series\/preview/,
  );
  await app.pressButton('Book 4 visits');
  await refetchedPreview;

  await app.pressButton('Retry');

  await expect(app.getText('Visits booked')).toBeVisible();
  expect(
    (await clinic.get(`/patients/${patient.id}/visits`)).items,
  ).toHaveLength(4);
});

test('Retry after a lost connection creates one patient', async ({ app }) => {
  const clinic = await createOrganisation();
  await app.signIn(clinic.user);
  await app.selectTab('Patients');
  await app.pressButton('New patient');
  await app.fillField('Full name', 'Omar Saleh');
  await dropNextResponse(app, /\/patients$/);
  await app.pressButton('Add patient');

  await app.pressButton('Retry');

  await expect(app.getText('Patient added')).toBeVisible();
  expect((await clinic.get('/patients')).items).toHaveLength(1);
});

test('a cart finds its order after a lost response', async ({ app }) => {
  const store = await createStore();
  const clinic = await createOrganisation();
  const order = await createOrder(clinic, await createProduct(store), 4);
  await store.patch(`/orders/${order.id}`, { status: 'confirmed' });
  await openSuppliersSegment(app, clinic, 'Orders');
  await app.pressButton(new RegExp(`^${store.name}`));
  await app.pressButton('Order again');
  await dropNextResponse(app, /\/orders$/);

  await app.pressButton(/^Place order/);

  await expect(
    app.getText('This cart reached the store as order #1002.'),
  ).toBeVisible();
});
