import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

export interface CartLine {
  productId: string;
  name: string;
  qty: number;
  /** The price that the clinic last saw and accepted. */
  unitPrice: string;
}

export interface CartStore {
  id: string;
  name: string;
  currency: string;
  fractionDigits: number;
}

/** A clinic has at most one cart for each store. */
export interface Cart {
  clinicId: string;
  store: CartStore;
  lines: CartLine[];
  /** Set from the first Place order on. The server places at most one order for each key. */
  cartKey?: string;
}

const initialState: Cart[] = [];

export const cartsSlice = createSlice({
  name: 'carts',
  initialState,
  reducers: {
    cartChanged(carts, { payload: cart }: PayloadAction<Cart>) {
      const otherCarts = carts.filter(
        ({ clinicId, store }) =>
          clinicId !== cart.clinicId || store.id !== cart.store.id,
      );
      return cart.lines.length > 0 ? [cart, ...otherCarts] : otherCarts;
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, () => initialState);
  },
});

export const { cartChanged } = cartsSlice.actions;
export const selectCarts = cartsSlice.selectSlice;
