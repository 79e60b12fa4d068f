import { createOrganisation } from './support/api';
import {
  createGroupBuy,
  createProduct,
  createStore,
  openSuppliersSegment,
} from './support/storeRecords';
import { expect, test } from './support/test';

async function openGroupBuy(app, clinic, store) {
  await openSuppliersSegment(app, clinic, 'Group buys');
  await app.pressButton(new RegExp(store.name));
}

async function joinGroupBuy(app, qty) {
  await app.pressButton('Join group buy');
  await app.fillField('Quantity', String(qty));
  await app.pressButton('Join');
  await expect(app.getText('Your quantity')).toBeVisible();
}

async function createJoinedGroupBuy(qty) {
  const store = await createStore();
  const clinic = await createOrganisation();
  const groupBuy = await createGroupBuy(store, await createProduct(store));
  await clinic.post(`/group-buys/${groupBuy.id}/joins`, { qty });
  return { store, clinic };
}

test('acceptance 8: a group buy with a minimum of 10 is reached when clinics join with 6 and 4', async ({
  openApp,
}) => {
  const store = await createStore();
  await createProduct(store);
  const storeApp = await openApp();
  await storeApp.signIn(store.user);
  await storeApp.selectTab('Group Buys');
  await storeApp.pressButton('New group buy');
  await storeApp.pressButton('Product: Choose');
  await storeApp.pressButton(/^Nitrile gloves/);
  await storeApp.fillField('Group price per unit', '80');
  await storeApp.fillField('Minimum quantity', '10');
  await storeApp.pressButton('Start group buy');
  await storeApp.getText('0 of 10').click();
  const firstApp = await openApp();
  await openGroupBuy(firstApp, await createOrganisation(), store);
  const secondApp = await openApp();
  await openGroupBuy(
    secondApp,
    await createOrganisation({ name: 'Maadi Dental' }),
    store,
  );

  await joinGroupBuy(firstApp, 6);
  await joinGroupBuy(secondApp, 4);

  for (const app of [storeApp, firstApp, secondApp]) {
    await expect(app.getText('Reached')).toBeVisible();
  }
  await expect(storeApp.getText('Maadi Dental')).toBeVisible();
});

test('closing a reached group buy gives the clinic an order at the group price', async ({
  openApp,
}) => {
  const { store, clinic } = await createJoinedGroupBuy(10);
  const clinicApp = await openApp();
  await openGroupBuy(clinicApp, clinic, store);
  const storeApp = await openApp();
  await storeApp.signIn(store.user);
  await storeApp.selectTab('Group Buys');
  await storeApp.pressButton(/^Nitrile gloves/);

  await storeApp.pressButton('Close and create orders');
  await storeApp.confirmDialog('Close and create orders');

  await clinicApp.pressButton('View order');
  await expect(clinicApp.getText('10 × 80 · GLV-M')).toBeVisible();
});

test('a clinic changes its quantity in an open group buy', async ({ app }) => {
  const { store, clinic } = await createJoinedGroupBuy(6);
  await openGroupBuy(app, clinic, store);

  await app.pressButton('Change quantity');
  await app.fillField('Quantity', '8');
  await app.pressButton('Save');

  await expect(app.getText('8 of 10 · 1 clinic')).toBeVisible();
});

test('a clinic withdraws from an open group buy', async ({ app }) => {
  const { store, clinic } = await createJoinedGroupBuy(6);
  await openGroupBuy(app, clinic, store);

  await app.pressButton('More actions');
  await app.pressButton('Withdraw');
  await app.confirmDialog('Withdraw');

  await expect(app.getText('0 of 10')).toBeVisible();
});

test.describe('a group buy that nobody has joined', () => {
  test.beforeEach(async ({ app }) => {
    const store = await createStore();
    await createGroupBuy(store, await createProduct(store));
    await app.signIn(store.user);
    await app.selectTab('Group Buys');
    await app.pressButton(/^Nitrile gloves/);
  });

  test('can be edited', async ({ app }) => {
    await app.pressButton('Edit');
    await app.fillField('Group price per unit', '70');
    await app.pressButton('Save');

    await expect(app.getText('Save 30%')).toBeVisible();
  });

  test('can be deleted', async ({ app }) => {
    await app.pressButton('More actions');
    await app.pressButton('Delete');
    await app.confirmDialog('Delete');

    await expect(
      app.getText('Offer a lower price when several clinics order together.'),
    ).toBeVisible();
  });
});
