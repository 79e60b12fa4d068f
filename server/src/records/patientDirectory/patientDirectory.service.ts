// A download returns, in pages by id, the rows that the previous download's snapshot did not see.
// Its own snapshot precedes its first page, so the next download returns whatever commits meanwhile.
import type { MemberContext } from '../../context.js';
import { parseSnapshot } from '../../db/snapshots.js';
import { computeDigest } from '../../shared/digest.js';
import {
  decodeDirectoryCursor,
  encodeDirectoryCursor,
  type DirectoryCursor,
} from './directoryCursor.js';
import {
  getDirectoryState,
  listChangedPatients,
  listDeletedPatientIds,
  type DirectoryState,
} from './patientDirectory.repository.js';
import {
  directoryPatientSchema,
  type DirectoryPage,
  type DirectoryQuery,
} from './patientDirectory.schemas.js';

/** A restore, a table rewrite and a new field all change patients without changing their `transaction_id`. */
function computeEpoch({ fileNode }: DirectoryState): string {
  return computeDigest(
    [fileNode, ...Object.keys(directoryPatientSchema.shape)].join(),
  );
}

function isUsableCursor(
  { epoch, seenSnapshot, startSnapshot }: DirectoryCursor,
  state: DirectoryState,
): boolean {
  const latestSnapshot = startSnapshot ?? seenSnapshot;
  return (
    epoch === computeEpoch(state) &&
    latestSnapshot !== undefined &&
    // A cursor is ahead of the database after a point-in-time recovery.
    parseSnapshot(latestSnapshot).xmax <= parseSnapshot(state.snapshot).xmax
  );
}

export async function getDirectoryPage(
  { db, organisation }: MemberContext,
  query: DirectoryQuery,
): Promise<DirectoryPage> {
  const state = await getDirectoryState(db);
  const epoch = computeEpoch(state);
  const sentCursor = decodeDirectoryCursor(query.cursor);
  const isReset = !sentCursor || !isUsableCursor(sentCursor, state);
  const cursor: DirectoryCursor = isReset ? { epoch } : sentCursor;
  const { startSnapshot = state.snapshot } = cursor;

  const rows = await listChangedPatients(
    db,
    organisation.id,
    cursor,
    query.limit + 1,
  );
  const patients = rows.slice(0, query.limit);
  const hasNextPage = rows.length > query.limit;
  const isFirstPage = cursor.lastId === undefined;
  return {
    isReset,
    patients,
    deletedIds: isFirstPage
      ? await listDeletedPatientIds(db, organisation.id, cursor)
      : [],
    cursor: encodeDirectoryCursor(
      hasNextPage
        ? { ...cursor, startSnapshot, lastId: patients.at(-1)?.id }
        : { epoch, seenSnapshot: startSnapshot },
    ),
    hasNextPage,
  };
}
