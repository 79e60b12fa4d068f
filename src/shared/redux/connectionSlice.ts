import { createSlice, isFulfilled, type PayloadAction } from '@reduxjs/toolkit';

/** What the base query attaches to a response that came from the offline cache. */
export interface ResponseMeta {
  savedAt?: number;
}

interface ConnectionState {
  hasNetwork: boolean;
  isServerReachable: boolean;
  /** When each response that came from the offline cache had been stored. */
  savedAtByRequestId: Record<string, number>;
}

const initialState: ConnectionState = {
  hasNetwork: true,
  isServerReachable: true,
  savedAtByRequestId: {},
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    networkChanged(state, { payload: hasNetwork }: PayloadAction<boolean>) {
      state.hasNetwork = hasNetwork;
      state.isServerReachable &&= hasNetwork;
    },
    serverLost(state) {
      state.isServerReachable = false;
    },
    serverReached(state) {
      state.isServerReachable = true;
      state.savedAtByRequestId = {};
    },
  },
  extraReducers: builder => {
    builder.addMatcher(isFulfilled, (state, { meta }) => {
      const savedAt = (meta as { baseQueryMeta?: ResponseMeta }).baseQueryMeta
        ?.savedAt;
      if (savedAt !== undefined) {
        state.savedAtByRequestId[meta.requestId] = savedAt;
      }
    });
  },
  selectors: {
    selectHasNetwork: state => state.hasNetwork,
    selectIsOffline: state => !state.isServerReachable,
    selectSavedAt: (state, requestId: string | undefined) =>
      state.savedAtByRequestId[requestId ?? ''],
  },
});

export const { networkChanged, serverLost, serverReached } =
  connectionSlice.actions;
export const { selectHasNetwork, selectIsOffline, selectSavedAt } =
  connectionSlice.selectors;
