import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  isRejectedWithValue,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import { registerCacheTags } from '../../services/api/cacheTags';
import { api } from '../../services/api/generated';
import { isApiError } from '../../services/axios/apiError';
import { createHttpClient } from '../../services/axios/httpClient';
import type { DeviceServices } from '../../services/device/DeviceServices';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';
import { endSession } from './sessionThunks';

/** The extra argument of thunks and of the base query. */
export interface StoreServices {
  device: DeviceServices;
  httpClient: AxiosInstance;
  flushStorage(): Promise<unknown>;
}

const rootReducer = combineSlices(api, preferencesSlice, sessionSlice);

registerCacheTags();

/** A 403 can mean that a membership or a role has changed, so the account is read again. */
function createForbiddenListener() {
  const listener = createListenerMiddleware();
  listener.startListening({
    predicate: action =>
      isRejectedWithValue(action) &&
      isApiError(action.payload) &&
      action.payload.status === 403 &&
      !api.endpoints.getAccount.matchRejected(action),
    effect(_action, { dispatch }) {
      dispatch(
        api.endpoints.getAccount.initiate(undefined, {
          subscribe: false,
          forceRefetch: true,
        }),
      );
    },
  });
  return listener.middleware;
}

export function createAppStore(device: DeviceServices) {
  const services: StoreServices = {
    device,
    httpClient: createHttpClient(device, (): void => {
      store.dispatch(endSession());
    }),
    flushStorage: () => persistor.flush(),
  };
  const persistConfig = {
    key: 'root',
    version: 1,
    storage: device.storage,
    whitelist: [preferencesSlice.name, sessionSlice.name],
    // The default timeout would start the app signed out when storage is slow.
    timeout: 0,
  };
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk every cached page on each action.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(api.middleware, createForbiddenListener()),
  });
  const persistor: Persistor = persistStore(store);
  return { store, persistor };
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ReturnType<
  typeof createAppStore
>['store']['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  StoreServices,
  UnknownAction
>;
