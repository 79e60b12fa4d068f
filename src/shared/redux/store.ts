import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type { AxiosInstance } from 'axios';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';
import { api } from '../../services/api/generated';
import { createHttpClient } from '../../services/axios/httpClient';
import type { DeviceServices } from '../../services/device/DeviceServices';
import {
  createCacheCipher,
  type CacheCipher,
} from '../../services/offline/cacheCipher';
import { createRowCleanupMiddleware } from '../../services/offline/cacheStorage';
import { accessMiddleware } from './accessListeners';
import { cartsSlice } from './cartsSlice';
import { connectionSlice } from './connectionSlice';
import { offlineCacheSlice } from './offlineCacheSlice';
import { offlineCopiesSlice } from './offlineCopiesSlice';
import { offlineReadsSlice } from './offlineReadsSlice';
import { createPersistConfig } from './persistConfig';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';
import { endSession } from './sessionThunks';

/** The extra argument of thunks. */
interface StoreServices {
  device: DeviceServices;
  httpClient: AxiosInstance;
  cacheCipher: CacheCipher;
  flushStorage(): Promise<unknown>;
}

const rootReducer = combineSlices(
  api,
  cartsSlice,
  connectionSlice,
  offlineCacheSlice,
  offlineCopiesSlice,
  offlineReadsSlice,
  preferencesSlice,
  sessionSlice,
);

export function createAppStore(device: DeviceServices) {
  const services: StoreServices = {
    device,
    httpClient: createHttpClient(device, (): void => {
      store.dispatch(endSession());
    }),
    cacheCipher: createCacheCipher(device.cacheKeyStorage),
    flushStorage: () => persistor.flush(),
  };
  const store = configureStore({
    reducer: persistReducer(
      createPersistConfig({
        storage: device.storage,
        cacheCipher: services.cacheCipher,
      }),
      rootReducer,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both checks walk every cached page on each action.
        serializableCheck: false,
        immutableCheck: false,
      }).concat(
        api.middleware,
        accessMiddleware,
        createRowCleanupMiddleware(device.storage, services.flushStorage),
      ),
    // The default renders inside an animation frame, which makes a scrolling list drop it.
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'timer', timeout: 0 } }),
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
