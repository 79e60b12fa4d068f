import { createSlice, isFulfilled } from '@reduxjs/toolkit';

/** What the base query attaches to a response that came from the offline cache. */
export interface ResponseMeta {
  savedAt?: number;
}

interface ConnectionState {
  isServerReachable: boolean;
  /** When each response that came from the offline cache had been stored. */
  savedAtByRequestId: Record<string, number>;
}

const initialState: ConnectionState = {
  isServerReachable: true,
  savedAtByRequestId: {},
};

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionFailed(state) {
      state.isServerReachable = false;
    },
    connectionRestored(state) {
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
    selectIsOffline: state => !state.isServerReachable,
    selectSavedAt: (state, requestId: string | undefined) =>
      state.savedAtByRequestId[requestId ?? ''],
  },
});

export const { connectionFailed, connectionRestored } = connectionSlice.actions;
export const { selectIsOffline, selectSavedAt } = connectionSlice.selectors;
