// A migration must not reject, because redux-persist would then start the app signed out.
import type { PersistedState } from 'redux-persist';
import type {
  ListPatientsApiResponse as PatientPage,
  Patient,
} from '../../services/api/generated';
import type { KeyValueStorage } from '../../services/device/storage';
import type { CacheCipher } from '../../services/offline/cacheCipher';
import { generateRowKey, getRowKey } from '../../services/offline/cacheStorage';
import {
  buildSearchText,
  type SearchablePatient,
} from '../../services/offline/searchDirectory';
import { listPhoneSearchKeys } from '../../utils/phone';
import type { CacheEntry } from './offlineCacheSlice';
import { createEmptyCopy, type ClinicCopy } from './offlineCopiesSlice';

export interface MigrationServices {
  storage: KeyValueStorage;
  cacheCipher: CacheCipher;
}

type StateWithEntries<Entry> = NonNullable<PersistedState> & {
  offlineCache: { entries: Entry[] };
};

type Version1State = StateWithEntries<{
  key: string;
  savedAt: number;
  ciphertext: string;
}>;
type Version2State = StateWithEntries<CacheEntry>;
type Version3State = Version2State & {
  offlineCopies: Record<string, ClinicCopy>;
};

const VERSION_2_DIRECTORY_KEY =
  /^\/organisations\/([^/]+)\/patients\?(page=\d+|complete)$/;

// Version 2 stored these responses without `allowedActions`, which their screens read.
const VERSION_2_OUTDATED_KEY =
  /(\/appointments\/[^/]+|\/plan-items|^\/me\/appointments|^\/me\/booking-requests)\?/;

/** Moves the offline cache's ciphertexts from the state to their own rows. */
async function migrateToVersion2(
  state: Version1State,
  { storage }: MigrationServices,
): Promise<Version2State> {
  const { entries } = state.offlineCache;
  // A row that fails to save is a cache miss.
  await Promise.allSettled(
    entries.map(entry => storage.setItem(getRowKey(entry), entry.ciphertext)),
  );
  return {
    ...state,
    offlineCache: {
      entries: entries.map(({ ciphertext, ...entry }) => ({
        ...entry,
        ciphertextLength: ciphertext.length,
      })),
    },
  };
}

function addSearchText(patient: Patient): SearchablePatient {
  const phoneKeys = patient.phone ? listPhoneSearchKeys(patient.phone) : [];
  return { ...patient, searchText: buildSearchText(patient, phoneKeys) };
}

/** The copy has no cursor, so the first synchronisation replaces these parts, which are not ranges of ids. */
async function convertDirectoryPages(
  copy: ClinicCopy,
  entries: CacheEntry[],
  { storage, cacheCipher }: MigrationServices,
): Promise<void> {
  for (let pageIndex = 0; !copy.isDirectoryComplete; pageIndex += 1) {
    const pageKey = `/organisations/${copy.clinicId}/patients?page=${pageIndex}`;
    const entry = entries.find(({ key }) => key === pageKey);
    const ciphertext = entry && (await storage.getItem(getRowKey(entry)));
    const page = ciphertext && (await cacheCipher.decryptValue(ciphertext));
    if (!page) {
      return;
    }
    const { items, nextCursor } = page as PatientPage;
    const rowKey = generateRowKey();
    await storage.setItem(
      rowKey,
      await cacheCipher.encryptValue(items.map(addSearchText)),
    );
    copy.directory[pageIndex] = { rowKey };
    copy.isDirectoryComplete = nextCursor === null;
  }
}

/** Moves the pages of each patient list from the cache entries to a clinic copy. */
async function migrateToVersion3(
  state: Version2State,
  services: MigrationServices,
): Promise<Version3State> {
  const { entries } = state.offlineCache;
  const offlineCopies: Version3State['offlineCopies'] = {};
  for (const { key, savedAt } of entries) {
    const [, clinicId, query] = VERSION_2_DIRECTORY_KEY.exec(key) ?? [];
    if (clinicId && query === 'page=0') {
      const copy = createEmptyCopy(clinicId, savedAt);
      await convertDirectoryPages(copy, entries, services).catch(console.error);
      offlineCopies[clinicId] = copy;
    }
  }
  return {
    ...state,
    offlineCache: {
      entries: entries.filter(
        ({ key }) =>
          !VERSION_2_DIRECTORY_KEY.test(key) &&
          !VERSION_2_OUTDATED_KEY.test(key),
      ),
    },
    offlineCopies,
  };
}

export async function migrateStoredState(
  state: PersistedState,
  services: MigrationServices,
): Promise<PersistedState> {
  switch (state?._persist.version) {
    case 1:
      return migrateToVersion3(
        await migrateToVersion2(state as Version1State, services),
        services,
      );
    case 2:
      return migrateToVersion3(state as Version2State, services);
    default:
      return state;
  }
}
