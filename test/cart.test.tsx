import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  catalogueProduct,
  deliveredOrder,
  orderLine,
  store,
} from './support/fixtures/store';
import { fillField, pressButton, renderApp, server } from './support/renderApp';
import {
  openSuppliersSegment,
  renderSuppliersSegment,
} from './support/suppliers';

function setItems(operationId, ...items) {
  server.setResponse(operationId, { items, nextCursor: null });
}

/** Lists one delivered order, and answers a search by cartKey with `cartOrders`. */
function setCartOrders(...cartOrders) {
  server.setResponse('listOrders', ({ query }) => ({
    items: query.cartKey ? cartOrders : [deliveredOrder],
    nextCursor: null,
  }));
}

async function placeOrder() {
  await pressButton(/^Place order/);
  await screen.findByText('Order #1001');
}

beforeEach(() => {
  setCartOrders();
  setItems('listPartners', store);
  setItems('listCatalogueProducts', catalogueProduct);
  server.setResponse('getPartner', store);
  server.setResponse('createOrder', deliveredOrder);
  server.setResponse('getOrder', deliveredOrder);
});

describe('a product added from the catalogue', () => {
  beforeEach(async () => {
    await renderSuppliersSegment('Orders');
    await pressButton('New order');
    await pressButton(store.city);
    await pressButton('Add Nitrile gloves');
  });

  it('takes a quantity in Arabic-Indic digits', async () => {
    await fillField('Quantity of Nitrile gloves', '١٢');

    expect(await screen.findByText('EGP 1,200')).toBeVisible();
  });

  it("announces the cart's new total to VoiceOver", async () => {
    await fillField('Quantity of Nitrile gloves', '3');

    expect(
      AccessibilityInfo.announceForAccessibilityWithOptions,
    ).toHaveBeenLastCalledWith(expect.stringMatching(/EGP\s300/), {
      queue: true,
    });
  });

  it('stays in the cart while its quantity field is cleared', async () => {
    await fillField('Quantity of Nitrile gloves', '');

    expect(screen.getByText('1 product')).toBeVisible();
  });

  it('can be removed', async () => {
    await pressButton('Remove Nitrile gloves');

    expect(screen.queryByText('View cart')).toBeNull();
  });

  it('stays in the cart after the catalogue is closed', async () => {
    await pressButton('Back');

    expect(
      await screen.findByText('Your cart at Cairo Dental Supply'),
    ).toBeVisible();
  });
});

describe('a repeated order', () => {
  async function repeatOrder() {
    await renderSuppliersSegment('Orders');
    await pressButton('Order again');
  }

  it('cannot be placed until a changed price is accepted', async () => {
    setItems('listCatalogueProducts', { ...catalogueProduct, price: '120.00' });

    await repeatOrder();

    expect(
      await screen.findByText('The price changed from EGP 100 to EGP 120.'),
    ).toBeVisible();
    expect(screen.queryByText(/^Place order/)).toBeNull();
  });

  it('sends the accepted price as expectedUnitPrice', async () => {
    setItems('listCatalogueProducts', { ...catalogueProduct, price: '120.00' });
    await repeatOrder();

    await pressButton('Accept changes');
    await placeOrder();

    expect(server.getRequests('createOrder')[0].body.lines).toEqual([
      { productId: 'product-1', qty: 2, expectedUnitPrice: '120.00' },
    ]);
  });

  it.each([
    ['before', null],
    ['after', 'product-2'],
  ])(
    'names a product that was deleted %s the order was loaded',
    async (_, productId) => {
      const deletedLine = { ...orderLine, productId, sku: 'BUR', name: 'Burs' };
      setItems('listOrders', {
        ...deliveredOrder,
        lines: [orderLine, deletedLine],
      });

      await repeatOrder();

      expect(
        await screen.findByText('Burs is no longer sold, so it is left out.'),
      ).toBeVisible();
    },
  );

  it('is retried with the same idempotency key after a 503', async () => {
    server.setFailure('createOrder', { status: 503, code: 'unavailable' });
    await repeatOrder();
    await pressButton(/^Place order/);
    await screen.findByText(/^Cuspline is unavailable/);
    server.clearFailure('createOrder');

    await placeOrder();

    const keys = server
      .getRequests('createOrder')
      .map(({ headers }) => headers['idempotency-key']);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });

  it('cannot be placed at a store that is no longer listed', async () => {
    server.setFailure('listCatalogueProducts', {
      status: 404,
      code: 'not_found',
    });

    await repeatOrder();

    expect(
      await screen.findByText('This store no longer takes orders on Cuspline.'),
    ).toBeVisible();
    expect(screen.queryByText(/^Place order/)).toBeNull();
  });

  it('is removed by Empty cart, after a confirmation', async () => {
    await repeatOrder();
    await pressButton('Empty cart');
    await screen.findByText(/^Every product will be removed/);

    await pressButton('Empty cart');

    expect(await screen.findByText('Your cart is empty.')).toBeVisible();
  });

  it('leaves no cart once it is placed', async () => {
    await repeatOrder();

    await placeOrder();

    await pressButton('Back');
    await screen.findByText('New order');
    expect(screen.queryByText('Your cart at Cairo Dental Supply')).toBeNull();
  });
});

describe('a cart whose order got no response before a restart', () => {
  beforeEach(async () => {
    server.setFailure('createOrder', 'timeout');
    await renderSuppliersSegment('Orders');
    await pressButton('Order again');
    await pressButton(/^Place order/);
    await waitFor(() =>
      expect(server.getRequests('createOrder')).toHaveLength(1),
    );
    await screen.unmountAsync();
    server.clearFailure('createOrder');
  });

  async function restartAtOrders() {
    renderApp();
    await openSuppliersSegment('Orders');
  }

  it('is removed when the server has its order', async () => {
    setCartOrders(deliveredOrder);

    await restartAtOrders();

    await screen.findByText('Order #1001 sent to the store');
    expect(screen.queryByText(/^Your cart at/)).toBeNull();
  });

  it('says "Not ordered yet" when the server has no order for it', async () => {
    await restartAtOrders();

    expect(await screen.findByText(/Not ordered yet/)).toBeVisible();
  });

  it('says that it may be ordered until the server answers', async () => {
    server.setResponse('listOrders', ({ query }) =>
      query.cartKey
        ? new Promise(() => undefined)
        : { items: [], nextCursor: null },
    );

    await restartAtOrders();

    expect(await screen.findByText(/May already be ordered/)).toBeVisible();
  });

  it('is sent again with the same cartKey', async () => {
    await restartAtOrders();
    await pressButton(/Your cart at/);

    await placeOrder();

    const keys = server
      .getRequests('createOrder')
      .map(({ body }) => body.cartKey);
    expect(keys).toEqual([expect.any(String), keys[0]]);
  });
});
