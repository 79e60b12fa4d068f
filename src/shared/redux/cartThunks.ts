import { v4 as generateUuid } from 'uuid';
import { cartChanged, type Cart } from './cartsSlice';
import type { AppThunk } from './store';

/** Returns the cart's key once it is in storage, so that it survives a restart during the request. */
export function assignCartKey(cart: Cart): AppThunk<string> {
  return async (dispatch, _getState, { flushStorage }) => {
    const cartKey = cart.cartKey ?? generateUuid();
    dispatch(cartChanged({ ...cart, cartKey }));
    await flushStorage();
    return cartKey;
  };
}
