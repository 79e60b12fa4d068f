import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { sessionEnded } from './sessionSlice';

export interface CartLine {
  productId: string;
  name: string;
  qty: number;
  /** The price that the clinic last saw and accepted. */
  unitPrice: string;
}

/** By cart id. A clinic has one cart for each store. */
type CartsState = Record<string, CartLine[]>;

const initialState: CartsState = {};
const NO_LINES: CartLine[] = [];

export const cartsSlice = createSlice({
  name: 'carts',
  initialState,
  reducers: {
    cartChanged(
      state,
      { payload }: PayloadAction<{ cartId: string; lines: CartLine[] }>,
    ) {
      if (payload.lines.length > 0) {
        state[payload.cartId] = payload.lines;
      } else {
        delete state[payload.cartId];
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, () => initialState);
  },
  selectors: {
    selectCartLines: (state, cartId: string) => state[cartId] ?? NO_LINES,
  },
});

export const { cartChanged } = cartsSlice.actions;
export const { selectCartLines } = cartsSlice.selectors;
