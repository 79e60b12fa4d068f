import { screen, waitFor } from '@testing-library/react-native';
import { buildAccount, buildMembership } from './support/fixtures/accounts';
import { deliveredOrder, store } from './support/fixtures/store';
import {
  device,
  pressButton,
  renderSignedInApp,
  server,
} from './support/renderApp';
import { renderSuppliersSegment } from './support/suppliers';

function renderOrders(status, allowedActions) {
  const order = { ...deliveredOrder, status, allowedActions };
  server.setResponse('getOrderCounts', { new: 0, confirmed: 0, shipped: 0 });
  server.setResponse('listOrders', { items: [order], nextCursor: null });
  server.setResponse('getOrder', order);
  return renderSignedInApp({
    account: buildAccount(
      buildMembership('owner', { id: store.id, type: 'store' }),
    ),
  });
}

it("disables the next step's button just after a step", async () => {
  const confirmedOrder = {
    ...deliveredOrder,
    status: 'confirmed',
    allowedActions: ['ship', 'cancel'],
  };
  server.setResponse('changeOrderStatus', () => {
    server.setResponse('getOrder', confirmedOrder);
    return confirmedOrder;
  });
  await renderOrders('new', ['confirm', 'cancel']);
  await pressButton(/#1001/);
  await screen.findByText('Order #1001');

  await pressButton('Confirm order');

  expect(
    await screen.findByRole('button', { name: 'Mark shipped' }),
  ).toBeDisabled();
});

it('opens directions to the clinic of a shipped order', async () => {
  await renderOrders('shipped', ['deliver']);
  await pressButton(/#1001/);

  await pressButton('Directions');

  await waitFor(() =>
    expect(device.links.openUrl).toHaveBeenCalledWith(
      expect.stringContaining('12%20El%20Nasr%20Street%2C%20Cairo'),
    ),
  );
});

it("does not offer to repeat a deleted store's order", async () => {
  const order = {
    ...deliveredOrder,
    store: { ...deliveredOrder.store, deleted: true },
  };
  server.setResponse('listOrders', { items: [order], nextCursor: null });
  server.setResponse('getOrder', order);
  await renderSuppliersSegment('Orders');

  await pressButton(/#1001/);

  await screen.findByText('This store has left Cuspline.');
  expect(screen.queryByText('Order again')).toBeNull();
});
