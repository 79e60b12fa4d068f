import type { PersistedState } from 'redux-persist';
import { cartsSlice } from './cartsSlice';
import { offlineCacheSlice } from './offlineCacheSlice';
import { offlineCopiesSlice } from './offlineCopiesSlice';
import { offlineReadsSlice } from './offlineReadsSlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';
import {
  migrateStoredState,
  type MigrationServices,
} from './storageMigrations';

export function createPersistConfig(services: MigrationServices) {
  return {
    key: 'root',
    version: 3,
    storage: services.storage,
    whitelist: [
      cartsSlice.name,
      offlineCacheSlice.name,
      offlineCopiesSlice.name,
      offlineReadsSlice.name,
      preferencesSlice.name,
      sessionSlice.name,
    ],
    // The default timeout would start the app signed out when storage is slow.
    timeout: 0,
    migrate: (state: PersistedState) => migrateStoredState(state, services),
  };
}
