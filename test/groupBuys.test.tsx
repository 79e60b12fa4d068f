import { screen } from '@testing-library/react-native';
import { openGroupBuy } from './support/fixtures/store';
import { fillField, pressButton, server } from './support/renderApp';
import { renderSuppliersSegment } from './support/suppliers';

async function renderGroupBuy(fields = {}) {
  const groupBuy = { ...openGroupBuy, ...fields };
  server.setResponse('listGroupBuys', { items: [groupBuy], nextCursor: null });
  server.setResponse('getGroupBuy', groupBuy);
  await renderSuppliersSegment('Group buys');
  await pressButton(/^Nitrile gloves/);
  await screen.findByText('Deadline');
}

it('shows the progress, the saving and the time left', async () => {
  await renderGroupBuy();

  expect(screen.getByText('6 of 10 · 1 clinic')).toBeVisible();
  expect(screen.getByText('Save 20%')).toBeVisible();
  expect(screen.getByText('Ends in 3 days')).toBeVisible();
});

it('claims no saving when the catalogue price has dropped to the group price', async () => {
  await renderGroupBuy({ listPrice: '80.00' });

  expect(screen.queryByText(/^Save /)).toBeNull();
});

it('offers no join after the deadline, while the status is still open', async () => {
  await renderGroupBuy({ deadline: '2027-02-01T06:59:30.000Z' });

  expect(screen.queryByText('Join group buy')).toBeNull();
});

it("offers a clinic that has joined Withdraw in the header's menu", async () => {
  await renderGroupBuy({
    ownQty: 4,
    allowedActions: ['changeQty', 'withdraw'],
  });

  await pressButton('More actions');

  expect(await screen.findByText('Withdraw')).toBeOnTheScreen();
});

it('offers no withdrawal once the minimum is reached', async () => {
  await renderGroupBuy({
    status: 'reached',
    joinedQty: 10,
    ownQty: 4,
    allowedActions: [],
  });

  expect(screen.queryByLabelText('More actions')).toBeNull();
});

it.each([
  [9, 'The minimum was not reached, so nothing was ordered.'],
  [10, 'The store left Cuspline, so nothing was ordered.'],
])('explains a failure at %i of 10', async (joinedQty, expectedHint) => {
  await renderGroupBuy({ status: 'failed', joinedQty });

  expect(screen.getByText(expectedHint)).toBeVisible();
});

it('shows a catalogue price below the group price in the join sheet', async () => {
  await renderGroupBuy({ listPrice: '70.00' });

  await pressButton('Join group buy');

  expect(await screen.findByText('EGP 70')).toBeVisible();
});

describe('joining', () => {
  beforeEach(async () => {
    await renderGroupBuy();
    await pressButton('Join group buy');
  });

  it('warns that a quantity which meets the minimum is final', async () => {
    await fillField('Quantity', '4');

    expect(screen.getByText(/cannot change it or withdraw/)).toBeVisible();
  });

  it('shows a price that changed while the sheet was open', async () => {
    server.setResponse('getGroupBuy', {
      ...openGroupBuy,
      unitPrice: '90.00',
      version: 2,
    });
    server.setFailure('joinGroupBuy', { status: 409, code: 'stale_version' });
    await fillField('Quantity', '2');

    await pressButton('Join');

    expect(
      await screen.findByText('The price changed from EGP 80 to EGP 90.'),
    ).toBeVisible();
  });
});
